import type { Translation } from '../translation';

export const areas: Translation['areas'] = {
  chooseArea: 'Choisissez votre zone',
  changeArea: 'Changer de zone',
  search: 'Commune ou district',
  allDistricts: 'Tous les districts et îles',
  wholeDistrict: 'Tout le district',
  wholeIsland: 'Toute l’île',
  districtName: 'District : {{districtName}}',
  region: {
    mainland: 'Continent',
    madeira: 'Madère',
    azores: 'Açores',
  },
  noMatch: 'Aucune zone de ce nom',
  noMatchHint:
    'Essayez la ville la plus proche, ou effacez la recherche et choisissez un district.',
  useMyLocation: 'Utiliser ma position',
  confirmTitle: 'Êtes-vous à {{name}} ?',
  confirmMessage:
    '{{district}}. C’est la mairie la plus proche, mais vous êtes peut-être dans une commune voisine.',
  confirm: 'Oui, utiliser cette zone',
  chooseAnother: 'Non, en choisir une autre',
  locateFailure: {
    denied: 'Farol n’a pas accès à votre position. Choisissez votre district.',
    noFix:
      'Votre position est introuvable. Choisissez votre district ou réessayez à l’extérieur.',
    outsidePortugal:
      'Vous semblez être hors du Portugal. Choisissez la zone à suivre.',
    suggestionRejected:
      'Recherchez votre commune ou choisissez votre district.',
  },
};
