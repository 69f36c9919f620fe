import type { Translation } from '../translation';

export const onboarding: Translation['onboarding'] = {
  progress: 'Stap {{pageNumber}} van {{pageCount}}',
  welcomeTitle: 'Welkom',
  welcomeMessage: 'Waarschuwingen, eerste hulp en hulp dichtbij in Portugal.',
  firstAidNow: 'Direct naar eerste hulp',
  locationTitle: 'Waarschuwingen voor uw omgeving',
  locationMessage:
    'Farol gebruikt uw locatie om waarschuwingen voor uw gebied, branden in de buurt en de dichtstbijzijnde hulp te tonen. Uw actuele positie blijft op deze telefoon.',
  chooseManually: 'Zelf een district kiezen',
  notificationTitle: 'Op tijd gewaarschuwd',
  notificationMessage:
    'Farol stuurt één melding voor elke nieuwe of verhoogde waarschuwing in de gebieden die u volgt.',
  allowNotifications: 'Meldingen toestaan',
  notNow: 'Niet nu',
};
