export const settings = {
  title: 'Settings',
  general: 'General',
  language: 'Language',
  theme: 'Theme',
  themeModes: {
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  speechRate: 'Speech rate',
  speechRates: {
    slow: 'Slow',
    normal: 'Normal',
    fast: 'Fast',
  },
  speechSample: 'Farol will speak at this speed.',
  data: 'Data',
  clearCache: 'Clear cache',
  clearCacheHint: 'Your settings and saved items stay',
  clearCacheConfirmation:
    'This deletes the downloaded warnings, maps and places. You need a connection to get them back.',
  cacheCleared: 'Cache cleared',
  clearCacheFailed: 'The cache could not be cleared. Try again.',
  about: 'About Farol',
  sourcesHint: 'Where the information comes from',
  disclaimerTitle: 'Disclaimer',
};
