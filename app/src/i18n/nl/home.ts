import type { Translation } from '../translation';

export const home: Translation['home'] = {
  lastRefresh: 'Laatst vernieuwd: {{time}}',
  neverRefreshed: 'Niet recent vernieuwd',
};
