import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Definições',
  general: 'Geral',
  language: 'Idioma',
  theme: 'Tema',
  themeModes: {
    system: 'Igual ao telemóvel',
    light: 'Claro',
    dark: 'Escuro',
  },
  speechRate: 'Velocidade da voz',
  speechRates: {
    slow: 'Lenta',
    normal: 'Normal',
    fast: 'Rápida',
  },
  speechSample: 'O Farol vai falar a esta velocidade.',
  data: 'Dados',
  clearCache: 'Limpar cache',
  clearCacheHint: 'Mantém as definições e o que guardou',
  clearCacheConfirmation:
    'Isto apaga os avisos, mapas e locais transferidos. Precisa de ligação para os voltar a obter.',
  cacheCleared: 'Cache limpa',
  clearCacheFailed: 'Não foi possível limpar a cache. Tente de novo.',
  about: 'Sobre o Farol',
  sourcesHint: 'De onde vem a informação',
  disclaimerTitle: 'Aviso legal',
};
