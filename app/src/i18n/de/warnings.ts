import type { Translation } from '../translation';

export const warnings: Translation['warnings'] = {
  title: 'Wetterwarnungen',
  active: 'Aktive Warnungen',
  upcoming: 'Kommende Warnungen',
  activeUntil: 'bis {{time}}',
  loading: 'Warnungen werden abgerufen…',
  none: 'Keine Warnungen',
  noneKnownAt: 'Keine bekannt (Stand: {{time}})',
  staleHint: 'Seitdem kann eine Warnung ausgegeben worden sein.',
  unavailable: 'Warnungen nicht verfügbar',
  unavailableHint:
    'Es kann Warnungen geben, die Farol nicht anzeigen kann. Versuchen Sie es erneut oder nutzen Sie ipma.pt oder das Lokalradio.',
  incomplete: 'Eine Warnung könnte fehlen',
  incompleteHint:
    'Farol konnte einen Teil der IPMA-Daten für dieses Gebiet nicht lesen. Prüfen Sie ipma.pt.',
};
