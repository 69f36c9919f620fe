import type { Translation } from '../translation';

export const home: Translation['home'] = {
  lastRefresh: 'Dernière actualisation : {{time}}',
  neverRefreshed: 'Aucune actualisation récente',
};
