import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  general: 'General',
  language: 'Idioma',
  theme: 'Tema',
  themeModes: {
    system: 'Igual que el teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  speechRate: 'Velocidad de la voz',
  speechRates: {
    slow: 'Lenta',
    normal: 'Normal',
    fast: 'Rápida',
  },
  speechSample: 'Farol hablará a esta velocidad.',
  data: 'Datos',
  clearCache: 'Borrar caché',
  clearCacheHint: 'Se conservan sus ajustes y lo guardado',
  clearCacheConfirmation:
    'Esto borra los avisos, mapas y lugares descargados. Necesita conexión para recuperarlos.',
  cacheCleared: 'Caché borrada',
  clearCacheFailed: 'No se ha podido borrar la caché. Inténtelo de nuevo.',
  about: 'Acerca de Farol',
  sourcesHint: 'De dónde procede la información',
  disclaimerTitle: 'Aviso legal',
};
