import type { Translation } from '../translation';

export const notifications: Translation['notifications'] = {
  channels: {
    yellow: 'Avisos amarillos',
    orange: 'Avisos naranjas',
    red: 'Avisos rojos e incendios',
    withdrawal: 'Avisos retirados',
    connection: 'Conexión en segundo plano',
  },
  service: {
    title: 'Farol funciona en segundo plano',
    body: 'Así las alertas pueden llegar con la aplicación cerrada.',
    switch: 'Mantener la conexión',
    switchHint:
      'Para alertas rápidas con Farol cerrado. Muestra una notificación permanente.',
  },
  closedApp: {
    title: 'Con Farol cerrado',
    ios: 'En un iPhone, las alertas llegan tarde o no llegan. Abra Farol cuando pueda haber peligro.',
    serviceOff:
      'Las alertas se retrasan de 15 minutos a varias horas. Active «Mantener la conexión» en Ajustes.',
  },
  battery: {
    title: 'El ahorro de batería puede retrasar las alertas',
    hint: 'Desactive la optimización de batería para Farol',
  },
  levels: {
    title: 'Niveles que se notifican',
    footnote: 'Se aplica a todas las zonas que sigue.',
  },
  quietHours: {
    title: 'Horas de silencio',
    hint: 'Solo avisos rojos e incendios',
    footnote:
      'Según la hora de este teléfono. Los demás avisos llegan al acabar las horas de silencio, si siguen vigentes.',
    startTime: 'Desde',
    endTime: 'Hasta',
    nextDay: '{{time}} del día siguiente',
    hour: 'Hora',
    minute: 'Minuto',
    sameTime: 'El inicio y el fin deben ser distintos.',
  },
  status: {
    title: 'Estado de las alertas',
    permission: 'Permiso',
    allowed: 'Concedido',
    notAllowed: 'No concedido',
    registration: 'Registro',
    registered: 'Este teléfono está registrado',
    notRegistered: 'Aún sin registrar',
    lastContact: 'Último contacto con el servidor',
    connected: 'Conectado ahora',
    never: 'Aún ninguno',
  },
  test: {
    send: 'Enviar notificación de prueba',
    sent: 'Prueba enviada. Debería llegar en unos segundos.',
    failed:
      'No se ha podido enviar la prueba. Compruebe la conexión e inténtelo dentro de un minuto.',
  },
  problemTitle: 'Las alertas no pueden llegar',
  partialProblemTitle: 'Algunas alertas no pueden llegar',
  problem: {
    permissionMissing: 'Toque para permitir las notificaciones.',
    areasMuted: 'Están desactivadas en todas sus zonas.',
    offline: 'Este teléfono no tiene conexión.',
    serverFailure: 'Sin contacto con el servidor. Toque para reintentar.',
    channelBlocked: 'Hay un nivel bloqueado en los ajustes del teléfono.',
    levelsOff: 'Los niveles de sus zonas están desactivados en Ajustes.',
    noAreas: 'No sigue ninguna zona.',
  },
  reset: {
    title: 'Restablecer identificador',
    hint: 'Borra sus datos del servidor',
    confirmation:
      'Esto borra las zonas que sigue, su conversación y todo lo que el servidor guarda con su identificador actual. Las alertas cesan hasta que vuelva a seguir una zona. Los lugares guardados y los ajustes se conservan.',
    confirm: 'Restablecer',
    done: 'Tiene un identificador nuevo',
    deletionPending:
      'Sus datos antiguos se borrarán cuando Farol contacte con su servidor',
  },
  appVersion: 'Versión de la aplicación',
  device: 'Dispositivo',
  receivedAt: 'Notificación recibida: {{time}}',
  privacy: {
    title: 'Privacidad',
    hint: 'Qué guarda y envía Farol',
    identifier: {
      title: 'Sin cuenta',
      text: 'Farol nunca le pide su nombre, correo ni teléfono. Asigna a este teléfono un identificador aleatorio y vincula a él sus datos. No tiene publicidad ni recoge estadísticas de uso propias.',
    },
    position: {
      title: 'Su posición',
      text: 'Su posición en tiempo real se queda en este teléfono, salvo que usted la comparta. Si fija un punto para alertas de incendio, se redondea a unos 500 m y se envía al servidor de Farol. No sigue sus desplazamientos.',
    },
    server: {
      title: 'Qué guarda el servidor',
      text: 'Las zonas que sigue, sus lugares guardados con sus notas, su idioma, su zona horaria, sus ajustes de alertas y las notificaciones enviadas. Como cualquier servidor, ve su dirección de Internet cuando la aplicación se conecta.',
    },
    assistant: {
      title: 'El asistente',
      text: 'Sus preguntas se envían al servidor de Farol con su municipio y se guardan allí 30 días con las respuestas. El servidor puede pasarlas a un modelo de lenguaje elegido por su operador. No incluya nombres ni otros datos personales.',
    },
    thirdParties: {
      title: 'Otras empresas',
      text: 'Los mapas son de Google, que ve la zona que consulta y datos técnicos de este teléfono. Las rutas se abren en su aplicación de mapas, que recibe el destino. Las notificaciones llegan directamente del servidor de Farol, sin servicios de otras empresas.',
    },
    deletion: {
      title: 'Borrar sus datos',
      text: '«Restablecer identificador», en Ajustes, borra todo lo que el servidor guarda con su identificador. Sus lugares y ajustes pasan al nuevo, así que elimine antes los lugares que quiera quitar. Tras un año sin contacto, el servidor borra sus datos por sí solo.',
    },
  },
  detailsUnavailable: 'No se han podido cargar los detalles',
  detailsUnavailableHint:
    'La situación puede haber cambiado desde esta notificación. Siga las indicaciones de las autoridades.',
};
