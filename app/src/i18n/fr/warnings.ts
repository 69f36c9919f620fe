import type { Translation } from '../translation';

export const warnings: Translation['warnings'] = {
  title: 'Vigilances météo',
  active: 'Vigilances en cours',
  upcoming: 'Vigilances à venir',
  activeUntil: 'jusqu’à {{time}}',
  loading: 'Recherche des vigilances…',
  none: 'Aucune vigilance',
  noneKnownAt: 'Aucune connue ({{time}})',
  staleHint: 'Une vigilance a pu être émise depuis.',
  unavailable: 'Vigilances indisponibles',
  unavailableHint:
    'Il peut y avoir des vigilances que Farol ne peut pas afficher. Réessayez, ou consultez ipma.pt ou la radio locale.',
  incomplete: 'Une vigilance peut manquer',
  incompleteHint:
    'Farol n’a pas pu lire une partie des données de l’IPMA pour cette zone. Consultez ipma.pt.',
};
