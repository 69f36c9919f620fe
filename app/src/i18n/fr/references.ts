import type { Translation } from '../translation';

export const references: Translation['references'] = {
  sources: 'Sources',
  references: 'Références',
  undated: 'sans date',
  reviewedAt: 'Comparé aux sources le {{date}}',
  authorship:
    'Un modèle d’IA a rédigé, traduit et vérifié ce texte. Aucun médecin ni autre spécialiste ne l’a relu. Les consignes du 112 et des autorités sont prioritaires.',
};
