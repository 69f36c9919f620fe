import type { Translation } from '../translation';

export const references: Translation['references'] = {
  sources: 'Fuentes',
  references: 'Referencias',
  undated: 'sin fecha',
  reviewedAt: 'Cotejado con las fuentes el {{date}}',
  authorship:
    'Un modelo de IA ha escrito, traducido y cotejado este texto. Ningún médico ni otro especialista lo ha revisado. Las instrucciones del 112 y de las autoridades tienen prioridad.',
};
