import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Einstellungen',
  general: 'Allgemein',
  language: 'Sprache',
  theme: 'Darstellung',
  themeModes: {
    system: 'Wie das Telefon',
    light: 'Hell',
    dark: 'Dunkel',
  },
  speechRate: 'Sprechtempo',
  speechRates: {
    slow: 'Langsam',
    normal: 'Normal',
    fast: 'Schnell',
  },
  speechSample: 'Farol spricht in diesem Tempo.',
  data: 'Daten',
  clearCache: 'Cache leeren',
  clearCacheHint: 'Einstellungen und Gemerktes bleiben erhalten',
  clearCacheConfirmation:
    'Dies löscht die geladenen Warnungen, Karten und Orte. Zum erneuten Laden brauchen Sie eine Verbindung.',
  cacheCleared: 'Cache geleert',
  clearCacheFailed:
    'Der Cache konnte nicht geleert werden. Versuchen Sie es erneut.',
  about: 'Über Farol',
  sourcesHint: 'Woher die Informationen stammen',
  disclaimerTitle: 'Wichtiger Hinweis',
};
