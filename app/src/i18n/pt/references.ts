import type { Translation } from '../translation';

export const references: Translation['references'] = {
  sources: 'Fontes',
  references: 'Referências',
  undated: 'sem data',
  reviewedAt: 'Conferido com as fontes a {{date}}',
  authorship:
    'Este texto foi escrito, traduzido e conferido por um modelo de IA. Não foi revisto por médicos nem por outros especialistas. As indicações do 112 e das autoridades têm prioridade.',
};
