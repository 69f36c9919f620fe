import type { Translation } from '../translation';

export const guides: Translation['guides'] = {
  title: 'Guides de sécurité',
  offlineHint: 'Tous les guides fonctionnent sans connexion.',
  category: {
    disaster: 'Catastrophe',
    outage: 'Panne',
    weather: 'Météo',
  },
  whatToDo: 'Que faire',
  speakSection: 'Lire à voix haute : {{title}}',
  allSections: 'Tout',
  topActions: 'L’essentiel',
  followAuthorities:
    'Suivez les prévisions et les consignes de la protection civile et de la police.',
  openGuide: 'Ouvrir le guide complet',
  relatedLinks: 'Voir aussi',
  kit: {
    title: 'Kit d’urgence',
    progress: '{{checkedCount}} sur {{itemCount}} dans le kit',
    introduction:
      'Prévoyez de quoi tenir au moins 3 jours sans électricité, eau ni réseau. Cochez ce que vous avez.',
    clear: 'Tout décocher',
    cleared: 'Liste décochée',
  },
};
