import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  progress: 'Passo {{pageNumber}} de {{pageCount}}',
  welcomeTitle: 'Boas-vindas',
  welcomeMessage: 'Avisos, primeiros socorros e ajuda por perto em Portugal.',
  firstAidNow: 'Primeiros socorros já',
  locationTitle: 'Avisos para onde está',
  locationMessage:
    'O Farol usa a sua localização para mostrar os avisos da sua zona, incêndios próximos e a ajuda mais perto de si. A sua posição em tempo real fica neste telemóvel.',
  chooseManually: 'Escolher um distrito',
  notificationTitle: 'Saiba a tempo',
  notificationMessage:
    'O Farol envia uma notificação por cada aviso novo ou agravado nas zonas que acompanha.',
  allowNotifications: 'Permitir notificações',
  notNow: 'Agora não',
};
