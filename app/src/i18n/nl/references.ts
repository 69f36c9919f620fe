import type { Translation } from '../translation';

export const references: Translation['references'] = {
  sources: 'Bronnen',
  references: 'Referenties',
  undated: 'zonder datum',
  reviewedAt: 'Vergeleken met de bronnen op {{date}}',
  authorship:
    'Een AI-model heeft deze tekst geschreven, vertaald en gecontroleerd. Geen arts of andere deskundige heeft hem beoordeeld. Aanwijzingen van 112 en de autoriteiten gaan voor.',
};
