/** The user's own data. Clearing the cache keeps these. */
export const STORE_KEYS = {
  settings: 'farol.settings',
  currentArea: 'farol.currentArea',
  device: 'farol.device',
  chat: 'farol.chat',
  savedPlaces: 'farol.savedPlaces',
  emergencyKit: 'farol.emergencyKit',
  alertSettings: 'farol.alertSettings',
  watchedAreas: 'farol.watchedAreas',
  receivedNotifications: 'farol.receivedNotifications',
} as const;

/** Prefix of every key that holds server data. */
export const CACHE_KEY_PREFIX = 'farol.cache.';
