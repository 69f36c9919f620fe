import type { Translation } from '../translation';

export const fireRules: Translation['fireRules'] = {
  title: 'Normas sobre el fuego',
  currentRules: 'Normas con este nivel de peligro',
  stricterRules: 'Con peligro muy alto o máximo',
  stricterRulesHint:
    'Las autoridades también pueden imponer estas normas con cualquier nivel inferior.',
  restriction: {
    banned: 'Prohibido',
    permitRequired: 'Requiere autorización',
    restricted: 'Restringido',
  },
  article: 'Artículo {{article}}',
  scope:
    'Resumen del Decreto-Lei 82/2021, aplicable en Portugal continental. «Terreno rural» significa bosque, matorral y tierras agrícolas.',
  openGuide: 'Qué hacer en un incendio forestal',
};
