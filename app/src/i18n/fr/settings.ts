import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  general: 'Général',
  language: 'Langue',
  theme: 'Thème',
  themeModes: {
    system: 'Comme le téléphone',
    light: 'Clair',
    dark: 'Sombre',
  },
  speechRate: 'Vitesse de lecture',
  speechRates: {
    slow: 'Lente',
    normal: 'Normale',
    fast: 'Rapide',
  },
  speechSample: 'Farol parlera à cette vitesse.',
  data: 'Données',
  clearCache: 'Vider le cache',
  clearCacheHint: 'Vos réglages et favoris sont conservés',
  clearCacheConfirmation:
    'Cela supprime les vigilances, cartes et lieux téléchargés. Il faut une connexion pour les récupérer.',
  cacheCleared: 'Cache vidé',
  clearCacheFailed: 'Impossible de vider le cache. Réessayez.',
  about: 'À propos de Farol',
  sourcesHint: 'D’où viennent les informations',
  disclaimerTitle: 'Avertissement',
};
