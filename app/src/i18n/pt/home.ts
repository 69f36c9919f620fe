import type { Translation } from '../translation';

export const home: Translation['home'] = {
  lastRefresh: 'Última atualização: {{time}}',
  neverRefreshed: 'Sem atualização recente',
};
