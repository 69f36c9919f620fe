import type { Translation } from '../translation';

export const saved: Translation['saved'] = {
  watchedAreas: 'Zonas que sigue',
  emptyTitle: 'Aún no sigue ninguna zona',
  emptyMessage:
    'Siga una zona para recibir notificaciones de avisos e incendios.',
  watchArea: 'Seguir {{name}}',
  offerMessage: 'Alertas de avisos e incendios.',
  positionNote:
    'Para las alertas de incendio se envía su posición una vez, redondeada a unos 500 m.',
  chooseAnotherArea: 'Elegir otra zona',
  addArea: 'Añadir una zona',
  addResult: {
    added: 'Ahora sigue {{name}}',
    duplicate: 'Ya sigue {{name}}',
    limitReached:
      'Puede seguir hasta {{maxCount}} zonas. Elimine una para añadir {{name}}.',
  },
  deleteArea: 'Eliminar esta zona',
  deleted: 'Zona eliminada: {{name}}',
  notSynchronized: 'Sin sincronizar',
  pendingChanges:
    'Sus cambios están guardados en este teléfono. Se aplicarán a las alertas cuando Farol contacte con su servidor.',
  notify: 'Recibir notificaciones',
  notificationsOff: 'Desactivado',
  preferences: 'Nombre y alertas',
  editArea: 'Editar {{name}}',
  moreWarnings: '{{warningCount}} más',
  name: 'Nombre',
  rename: 'Cambiar el nombre',
  nameHint: 'Por ejemplo, Casa o Trabajo',
  invalidName: 'Escriba un nombre de 1 a {{maxLength}} caracteres.',
  minLevel: {
    yellow: 'Amarillo, naranja y rojo',
    orange: 'Naranja y rojo',
    red: 'Solo rojo',
  },
  levelsOffInSettings:
    'Desactivado para todas las zonas en Ajustes: {{levelNames}}',
  fire: {
    title: 'Incendios',
    wholeMunicipality: 'Incendios en todo el municipio',
    wholeDistrict: 'Incendios en todo el distrito',
    radius: 'Incendios a menos de {{radiusKm}} km',
    off: 'Sin alertas de incendio',
    footnote:
      'Incendios activos comunicados por Protección Civil (ANEPC). Estas alertas llegan también en las horas de silencio.',
    notPublished:
      'Los incendios no se publican para esta región, así que Farol no puede notificarlos.',
    point: 'Medido desde',
    pointDescription: 'Un punto a {{distance}} del centro de {{name}}',
    choosePoint: 'Punto para alertas de incendio',
    pointNote:
      'Elija el punto desde el que medir, como su casa. Se redondea a unos 500 m antes de enviarse al servidor de Farol y no sigue sus desplazamientos.',
    chooseOnMap: 'Elegir en el mapa',
    pointFailure: {
      denied:
        'Farol no tiene acceso a su ubicación. Elija el punto en el mapa.',
      imprecise:
        'No se ha podido obtener su posición exacta. Elija el punto en el mapa.',
      outsideArea:
        'Ese punto está demasiado lejos de {{name}}. Elija uno de esta zona en el mapa.',
    },
  },
};
