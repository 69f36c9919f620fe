import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  progress: 'Paso {{pageNumber}} de {{pageCount}}',
  welcomeTitle: 'Le damos la bienvenida',
  welcomeMessage: 'Avisos, primeros auxilios y ayuda cercana en Portugal.',
  firstAidNow: 'Primeros auxilios ahora',
  locationTitle: 'Avisos para donde está',
  locationMessage:
    'Farol usa su ubicación para mostrar los avisos de su zona, los incendios cercanos y la ayuda más próxima. Su posición en tiempo real se queda en este teléfono.',
  chooseManually: 'Elegir un distrito',
  notificationTitle: 'Entérese a tiempo',
  notificationMessage:
    'Farol le notifica una vez cada aviso nuevo o agravado en las zonas que sigue.',
  allowNotifications: 'Permitir notificaciones',
  notNow: 'Ahora no',
};
