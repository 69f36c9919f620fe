import type { Translation } from '../translation';

export const home: Translation['home'] = {
  lastRefresh: 'Última actualización: {{time}}',
  neverRefreshed: 'Sin actualización reciente',
};
