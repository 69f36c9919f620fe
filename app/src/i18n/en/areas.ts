export const areas = {
  chooseArea: 'Choose your area',
  changeArea: 'Change area',
  search: 'Municipality or district',
  allDistricts: 'All districts and islands',
  wholeDistrict: 'Whole district',
  wholeIsland: 'Whole island',
  districtName: '{{districtName}} district',
  region: {
    mainland: 'Mainland',
    madeira: 'Madeira',
    azores: 'Azores',
  },
  noMatch: 'No area with that name',
  noMatchHint:
    'Try the nearest town, or clear the search and choose a district.',
  useMyLocation: 'Use my location',
  confirmTitle: 'Are you in {{name}}?',
  confirmMessage:
    '{{district}}. This is the nearest town hall, but you may be in a neighbouring municipality.',
  confirm: 'Yes, use this area',
  chooseAnother: 'No, choose another',
  locateFailure: {
    denied:
      'Farol has no access to your location. Choose your district instead.',
    noFix:
      'Your position could not be found. Choose your district, or try again outdoors.',
    outsidePortugal:
      'You seem to be outside Portugal. Choose the area that you want to follow.',
    suggestionRejected:
      'Search for your municipality, or choose your district.',
  },
};
