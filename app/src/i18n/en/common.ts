export const common = {
  call112: 'Call 112',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  save: 'Save',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Retry',
  refresh: 'Refresh',
  speak: 'Speak',
  stop: 'Stop',
  clearSearch: 'Clear search',
  source: 'Source',
  sourceType: {
    official: 'Official',
    nonGovernment: 'Non-government',
  },
  originalLanguage: 'Original language',
  offlineDataFrom: 'Offline – data from {{time}}',
  offlineNoData: 'Offline – no data stored',
  dataFrom: 'Data from {{time}}',
  serverNotResponding: 'The Farol server is not responding.',
  mayBeOutdated: 'This data may be outdated.',
  checkReminder: 'Always check the source, area and time of each item.',
  disclaimer:
    'Farol is independent. It is not a government service and represents no government body. It does not replace emergency services, medical advice or instructions from the authorities.',
  dialFailed: 'This device cannot make calls. Dial {{phoneNumber}} on a phone.',
  openFailed: 'No app on this device can open that.',
  saveFailed:
    'Your changes could not be saved on this phone. Free up some space, or they will be lost when Farol closes.',
  allowLocationInSettings: 'Allow location in settings',
  speechFailure: {
    voiceMissing:
      'This phone has no voice for this language. You can add one in its text-to-speech settings.',
    engineFailed:
      'Speech is not working on this phone right now. Please read the text on the screen.',
  },
  crashTitle: 'This screen stopped working',
  crashMessage: 'You can still call 112.',
};
