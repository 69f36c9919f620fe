import type { Translation } from '../translation';

export const fireRules: Translation['fireRules'] = {
  title: 'Regras de uso do fogo',
  currentRules: 'Regras com este nível de perigo',
  stricterRules: 'Com perigo muito elevado ou máximo',
  stricterRulesHint:
    'As autoridades também podem impor estas regras com qualquer nível inferior.',
  restriction: {
    banned: 'Proibido',
    permitRequired: 'Exige autorização',
    restricted: 'Condicionado',
  },
  article: 'Artigo {{article}}.º',
  scope:
    'Resumo do Decreto-Lei 82/2021, aplicável em Portugal continental. «Território rural» abrange floresta, mato e terrenos agrícolas.',
  openGuide: 'O que fazer num incêndio rural',
};
