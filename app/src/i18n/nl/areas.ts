import type { Translation } from '../translation';

export const areas: Translation['areas'] = {
  chooseArea: 'Kies uw gebied',
  changeArea: 'Gebied wijzigen',
  search: 'Gemeente of district',
  allDistricts: 'Alle districten en eilanden',
  wholeDistrict: 'Het hele district',
  wholeIsland: 'Het hele eiland',
  districtName: 'District {{districtName}}',
  region: {
    mainland: 'Vasteland',
    madeira: 'Madeira',
    azores: 'Azoren',
  },
  noMatch: 'Geen gebied met die naam',
  noMatchHint:
    'Probeer de dichtstbijzijnde stad, of wis de zoekopdracht en kies een district.',
  useMyLocation: 'Mijn locatie gebruiken',
  confirmTitle: 'Bent u in {{name}}?',
  confirmMessage:
    '{{district}}. Dit is het dichtstbijzijnde gemeentehuis, maar u kunt in een buurgemeente zijn.',
  confirm: 'Ja, dit gebied gebruiken',
  chooseAnother: 'Nee, een ander kiezen',
  locateFailure: {
    denied: 'Farol mag uw locatie niet gebruiken. Kies zelf uw district.',
    noFix:
      'Uw positie is niet gevonden. Kies uw district of probeer het buiten opnieuw.',
    outsidePortugal:
      'U lijkt buiten Portugal te zijn. Kies het gebied dat u wilt volgen.',
    suggestionRejected: 'Zoek uw gemeente of kies uw district.',
  },
};
