import type { Translation } from '../translation';

export const assistant: Translation['assistant'] = {
  title: 'Asistente',
  explain: 'Explicar',
  welcomeTitle: '¿Qué quiere saber?',
  welcomeMessage:
    'Las respuestas son automáticas y citan sus fuentes. Nadie atiende este chat: en una emergencia, llame al 112.',
  inputLabel: 'Su pregunta',
  send: 'Enviar',
  characterCount: '{{length}} de {{maxLength}} caracteres',
  tooLong: 'Acorte el mensaje para enviarlo.',
  userMessage: 'Usted: {{text}}',
  sending: 'Enviando…',
  failed: 'No se ha enviado',
  failedToast:
    'Su mensaje no ha recibido respuesta. Compruebe la conexión y reinténtelo.',
  quotaToast: 'Ya ha usado los {{limit}} mensajes de hoy.',
  quotaTitle: 'Límite diario alcanzado',
  quotaMessage:
    'Podrá volver a preguntar a partir de {{time}}. Los primeros auxilios y las guías de seguridad no tienen límite.',
  emergencyNotice:
    'Puede ser una emergencia. Llame ya al 112, sin esperar la respuesta.',
  conditionalEmergencyNotice: 'Si es una emergencia, llame al 112.',
  attachedItem: 'Información adjunta',
  removeAttachment: 'Quitar adjunto: {{title}}',
  showEarlier: 'Mostrar mensajes anteriores',
  suggestions: {
    meaning: '¿Qué significa esto?',
    endTime: '¿Cuándo termina?',
    advice: '¿Qué debo hacer?',
    warnings: '¿Hay avisos para mañana?',
    fires: '¿Hay algún incendio cerca?',
    barbecue: '¿Puedo hacer una barbacoa hoy?',
    phoneNumber: '¿A qué número llamo?',
  },
};
