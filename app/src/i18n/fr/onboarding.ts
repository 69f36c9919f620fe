import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  progress: 'Étape {{pageNumber}} sur {{pageCount}}',
  welcomeTitle: 'Bienvenue',
  welcomeMessage:
    'Vigilances, premiers secours et aide à proximité au Portugal.',
  firstAidNow: 'Premiers secours immédiats',
  locationTitle: 'Les vigilances là où vous êtes',
  locationMessage:
    'Farol utilise votre position pour afficher les vigilances de votre zone, les feux proches et l’aide la plus proche. Votre position en temps réel reste sur ce téléphone.',
  chooseManually: 'Choisir un district',
  notificationTitle: 'Soyez prévenu à temps',
  notificationMessage:
    'Farol vous avertit une fois pour chaque vigilance nouvelle ou relevée dans les zones que vous suivez.',
  allowNotifications: 'Autoriser les notifications',
  notNow: 'Pas maintenant',
};
