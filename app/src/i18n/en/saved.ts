export const saved = {
  watchedAreas: 'Watched areas',
  emptyTitle: 'No watched areas yet',
  emptyMessage: 'Watch an area to be notified of its warnings and wildfires.',
  watchArea: 'Watch {{name}}',
  offerMessage: 'Alerts for warnings and fires.',
  positionNote:
    'For fire alerts, this sends your position once, rounded to about 500 m.',
  chooseAnotherArea: 'Choose another area',
  addArea: 'Add an area',
  addResult: {
    added: 'You are now watching {{name}}',
    duplicate: 'You are already watching {{name}}',
    limitReached:
      'You can watch up to {{maxCount}} areas. Delete one to add {{name}}.',
  },
  deleteArea: 'Delete this area',
  deleted: 'Deleted: {{name}}',
  notSynchronized: 'Not synced yet',
  pendingChanges:
    'Your changes are saved on this phone. They apply to alerts once Farol reaches its server.',
  notify: 'Notify me',
  notificationsOff: 'Off',
  preferences: 'Name and alerts',
  editArea: 'Edit {{name}}',
  moreWarnings: '+{{warningCount}} more',
  name: 'Name',
  rename: 'Rename',
  nameHint: 'For example Home or Work',
  invalidName: 'Enter a name of 1 to {{maxLength}} characters.',
  minLevel: {
    yellow: 'Yellow, orange and red',
    orange: 'Orange and red',
    red: 'Red only',
  },
  levelsOffInSettings: 'Turned off for all areas in Settings: {{levelNames}}',
  fire: {
    title: 'Wildfires',
    wholeMunicipality: 'Fires in the whole municipality',
    wholeDistrict: 'Fires in the whole district',
    radius: 'Fires within {{radiusKm}} km',
    off: 'No fire alerts',
    footnote:
      'Active wildfires reported by Civil Protection (ANEPC). These alerts also arrive during quiet hours.',
    notPublished:
      'Wildfires are not published for this region, so Farol cannot notify you of them.',
    point: 'Measured from',
    pointDescription: 'A point {{distance}} from the centre of {{name}}',
    choosePoint: 'Point for fire alerts',
    pointNote:
      'Choose the point to measure from, such as your home. It is rounded to about 500 m before it is sent to the Farol server, and it does not follow you.',
    chooseOnMap: 'Choose on the map',
    pointFailure: {
      denied:
        'Farol has no access to your location. Choose the point on the map.',
      imprecise:
        'Your exact position could not be found. Choose the point on the map.',
      outsideArea:
        'That point is too far from {{name}}. Choose one in this area on the map.',
    },
  },
};
