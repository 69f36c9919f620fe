import type { Translation } from '../translation';

export const home: Translation['home'] = {
  lastRefresh: 'Zuletzt aktualisiert: {{time}}',
  neverRefreshed: 'Nicht kürzlich aktualisiert',
};
