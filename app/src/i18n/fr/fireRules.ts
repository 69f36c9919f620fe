import type { Translation } from '../translation';

export const fireRules: Translation['fireRules'] = {
  title: 'Règles sur le feu',
  currentRules: 'Règles à ce niveau de danger',
  stricterRules: 'En cas de danger très élevé ou maximal',
  stricterRulesHint:
    'Les autorités peuvent aussi imposer ces règles à tout niveau inférieur.',
  restriction: {
    banned: 'Interdit',
    permitRequired: 'Autorisation requise',
    restricted: 'Réglementé',
  },
  article: 'Article {{article}}',
  scope:
    'Résumé du Decreto-Lei 82/2021, applicable au Portugal continental. La « zone rurale » désigne les forêts, les broussailles et les terres agricoles.',
  openGuide: 'Que faire en cas de feu de forêt',
};
