import type { Translation } from '../translation';

export const home: Translation['home'] = {
  tools: {
    title: 'Outils',
    Assistant: 'Assistant',
    Compass: 'Boussole',
    Emergency: 'Ma position',
    SafetyGuides: 'Guides de sécurité',
  },
  lastRefresh: 'Dernière actualisation : {{time}}',
  neverRefreshed: 'Aucune actualisation récente',
};
