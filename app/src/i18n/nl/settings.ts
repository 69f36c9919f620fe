import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Instellingen',
  general: 'Algemeen',
  language: 'Taal',
  theme: 'Thema',
  themeModes: {
    system: 'Zoals de telefoon',
    light: 'Licht',
    dark: 'Donker',
  },
  speechRate: 'Spreeksnelheid',
  speechRates: {
    slow: 'Langzaam',
    normal: 'Normaal',
    fast: 'Snel',
  },
  speechSample: 'Farol spreekt met deze snelheid.',
  data: 'Gegevens',
  clearCache: 'Cache wissen',
  clearCacheHint: 'Uw instellingen en opgeslagen items blijven behouden',
  clearCacheConfirmation:
    'Dit wist de gedownloade waarschuwingen, kaarten en plaatsen. U hebt verbinding nodig om ze terug te krijgen.',
  cacheCleared: 'Cache gewist',
  clearCacheFailed: 'De cache kon niet worden gewist. Probeer het opnieuw.',
  about: 'Over Farol',
  sourcesHint: 'Waar de informatie vandaan komt',
  disclaimerTitle: 'Disclaimer',
};
