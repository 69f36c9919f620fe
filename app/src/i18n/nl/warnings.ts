import type { Translation } from '../translation';

export const warnings: Translation['warnings'] = {
  title: 'Weerwaarschuwingen',
  active: 'Actieve waarschuwingen',
  upcoming: 'Komende waarschuwingen',
  activeUntil: 'tot {{time}}',
  loading: 'Waarschuwingen ophalen…',
  none: 'Geen waarschuwingen',
  noneKnownAt: 'Geen bekend (stand: {{time}})',
  staleHint: 'Er kan sindsdien een waarschuwing zijn afgegeven.',
  unavailable: 'Waarschuwingen niet beschikbaar',
  unavailableHint:
    'Er kunnen waarschuwingen zijn die Farol niet kan tonen. Probeer het opnieuw, of raadpleeg ipma.pt of de lokale radio.',
  incomplete: 'Er kan een waarschuwing ontbreken',
  incompleteHint:
    'Farol kon een deel van de IPMA-gegevens voor dit gebied niet lezen. Kijk op ipma.pt.',
};
