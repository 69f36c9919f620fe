import type { Translation } from '../translation';

export const references: Translation['references'] = {
  sources: 'Quellen',
  references: 'Weitere Nachweise',
  undated: 'ohne Datum',
  reviewedAt: 'Mit den Quellen abgeglichen am {{date}}',
  authorship:
    'Ein KI-Modell hat diesen Text verfasst, übersetzt und abgeglichen. Er wurde weder ärztlich noch fachlich geprüft. Anweisungen der 112 und der Behörden haben Vorrang.',
};
