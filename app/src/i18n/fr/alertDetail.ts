import type { Translation } from '../translation';

export const alertDetail: Translation['alertDetail'] = {
  title: 'Vigilance',
  active: 'En cours',
  upcoming: 'À venir',
  area: 'Zone',
  start: 'Début',
  end: 'Fin',
  description: 'Description',
  sourceEnglish: 'Anglais, de la source',
  showOriginal: 'Afficher l’original',
  fetchedAt: 'Récupéré : {{time}}',
  issuedAt: 'Émis : {{time}}',
  relayedBy: 'Relayé par {{name}}',
  ended: 'Cette vigilance est terminée ou a été levée',
  endedHint:
    'D’autres vigilances peuvent rester en cours. Consultez votre zone dans Accueil.',
  spokenSummary:
    '{{title}}. {{areaName}}. {{meaning}} Début : {{start}}. Fin : {{end}}. Source : {{sourceName}}.',
};
