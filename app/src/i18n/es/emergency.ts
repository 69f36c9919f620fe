import type { Translation } from '../translation';

export const emergency: Translation['emergency'] = {
  title: 'Emergencia',
  callHint:
    'El 112 es gratuito, de día y de noche, y no necesita datos móviles.',
  firstAid: 'Primeros auxilios',
  firstAidHint: 'Qué hacer hasta que llegue la ayuda',
  position: {
    title: 'Su posición',
    latitude: 'Latitud',
    longitude: 'Longitud',
    municipality: 'Municipio',
    municipalityUnknown: 'Desconocido. Dé las coordenadas al operador.',
    accuracy: 'Precisión de {{distance}}',
    measuredNow: 'Ahora mismo',
    stale:
      'Esta posición no es actual. Si se ha movido desde entonces, dígaselo al operador.',
    approximate:
      'Esta posición es solo aproximada. Dígaselo al operador y describa lo que ve a su alrededor.',
    update: 'Actualizar posición',
    locating: 'Buscando su posición…',
    noFix: 'No se ha podido obtener su posición',
    notPermitted: 'Farol no tiene acceso a su ubicación',
    describeInstead:
      'Diga al operador la calle o la carretera y cualquier punto de referencia que vea.',
    show: 'Mostrar mi posición',
  },
  share: {
    position: 'Compartir mi posición',
    safe: 'Estoy a salvo',
    hint: 'Usted elige quién recibe el mensaje. No se envía al 112.',
    safeMessage: 'Estoy a salvo ({{time}}).',
    positionHeading: 'Mi posición ({{time}}):',
  },
  operator: {
    title: 'Qué le preguntará el operador',
    location: '¿Dónde está exactamente? Dé puntos de referencia.',
    phoneNumber: '¿Desde qué número llama?',
    event: '¿Qué ha pasado?',
    casualties:
      '¿Cuántas personas necesitan ayuda? Indique su sexo y edad aproximada.',
    symptoms: '¿Qué les pasa y qué observa usted?',
    dangers: '¿Hay otro peligro, como gas o fuego?',
    stayOnLine:
      'Cuelgue solo cuando se lo indiquen. Si ha llamado por error, no cuelgue y dígalo.',
  },
  phrases: {
    title: 'Dígalo en portugués',
    hint: 'Puede que el operador no hable su idioma. Toque una frase para oírla y repítala o muéstresela a alguien que esté cerca.',
    position: 'Mis coordenadas, cifra a cifra',
  },
  lines: {
    title: 'Otros números',
    purpose: {
      health: 'Consejo de salud, si no es una emergencia',
      poison: 'Centro de toxicología',
      social:
        'Emergencia social: personas sin hogar, violencia doméstica, menores en riesgo',
      burningPermit: 'Solicitudes y dudas sobre quemas',
    },
    unconfirmed: 'Puede que esta línea ya no esté en servicio.',
    englishOption: 'Pulse 9 para inglés.',
    footnote:
      'Si un número no conecta, use un teléfono portugués. En una emergencia, llame al 112.',
  },
  deaf: {
    title: '¿Sordera o dificultad auditiva? Use MAI112',
    message:
      'Esta aplicación oficial y gratuita contacta con el 112 por texto, o por vídeo en lengua de signos portuguesa. Necesita internet.',
  },
};
