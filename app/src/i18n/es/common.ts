import type { Translation } from '../translation';

export const common: Translation['common'] = {
  call112: 'Llamar al 112',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  continue: 'Continuar',
  save: 'Guardar',
  delete: 'Eliminar',
  discardTitle: '¿Descartar los cambios?',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  undo: 'Deshacer',
  retry: 'Reintentar',
  refresh: 'Actualizar',
  speak: 'Escuchar',
  stop: 'Detener',
  clearSearch: 'Borrar búsqueda',
  source: 'Fuente',
  sourceType: {
    official: 'Oficial',
    nonGovernment: 'No gubernamental',
  },
  originalLanguage: 'Idioma original',
  offlineDataFrom: 'Sin conexión – datos de {{time}}',
  offlineNoData: 'Sin conexión – sin datos guardados',
  dataFrom: 'Datos de {{time}}',
  serverNotResponding: 'El servidor de Farol no responde.',
  mayBeOutdated: 'Los datos pueden estar desactualizados.',
  checkReminder:
    'Compruebe siempre la fuente, la zona y la hora de cada información.',
  disclaimer:
    'Farol es independiente. No es un servicio público ni representa a ningún organismo oficial. No sustituye a los servicios de emergencia, el consejo médico ni las instrucciones de las autoridades.',
  dialFailed:
    'Este dispositivo no puede llamar. Marque el {{phoneNumber}} en un teléfono.',
  openFailed: 'Ninguna aplicación de este dispositivo puede abrirlo.',
  saveFailed:
    'No se han podido guardar los cambios. Libere espacio o se perderán al cerrar Farol.',
  allowLocationInSettings: 'Permitir ubicación en ajustes',
  speechFailure: {
    voiceMissing:
      'Este teléfono no tiene voz para este idioma. Puede añadirla en los ajustes de texto a voz.',
    engineFailed:
      'La lectura en voz alta no funciona ahora. Lea el texto en la pantalla.',
  },
  crashTitle: 'Esta pantalla ha dejado de funcionar',
  crashMessage: 'Aún puede llamar al 112.',
};
