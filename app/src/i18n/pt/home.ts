import type { Translation } from '../translation';

export const home: Translation['home'] = {
  tools: {
    title: 'Ferramentas',
    Assistant: 'Assistente',
    Compass: 'Bússola',
    Emergency: 'A minha posição',
    SafetyGuides: 'Guias de segurança',
  },
  lastRefresh: 'Última atualização: {{time}}',
  neverRefreshed: 'Sem atualização recente',
};
