import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  progress: 'Schritt {{pageNumber}} von {{pageCount}}',
  welcomeTitle: 'Willkommen',
  welcomeMessage: 'Warnungen, Erste Hilfe und Anlaufstellen in Portugal.',
  firstAidNow: 'Sofort zur Ersten Hilfe',
  locationTitle: 'Warnungen für Ihren Standort',
  locationMessage:
    'Farol nutzt Ihren Standort, um Warnungen für Ihr Gebiet, Brände in der Nähe und die nächste Hilfe zu zeigen. Ihre aktuelle Position bleibt auf diesem Telefon.',
  chooseManually: 'Distrikt selbst wählen',
  notificationTitle: 'Rechtzeitig gewarnt',
  notificationMessage:
    'Farol meldet jede neue oder erhöhte Warnung in Ihren beobachteten Gebieten genau einmal.',
  allowNotifications: 'Mitteilungen erlauben',
  notNow: 'Jetzt nicht',
};
