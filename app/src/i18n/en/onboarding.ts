export const onboarding = {
  progress: 'Step {{pageNumber}} of {{pageCount}}',
  welcomeTitle: 'Welcome',
  welcomeMessage: 'Warnings, first aid and nearby help in Portugal.',
  firstAidNow: 'First aid now',
  locationTitle: 'Warnings for where you are',
  locationMessage:
    'Farol uses your location to show your area’s warnings, fires close by and the nearest help. Your live position stays on this phone.',
  chooseManually: 'Choose a district instead',
  notificationTitle: 'Be warned in time',
  notificationMessage:
    'Farol notifies you once for each new or raised warning in the areas that you watch.',
  allowNotifications: 'Allow notifications',
  notNow: 'Not now',
};
