import type { Translation } from '../translation';

export const areas: Translation['areas'] = {
  chooseArea: 'Gebiet wählen',
  changeArea: 'Gebiet ändern',
  search: 'Gemeinde oder Distrikt',
  allDistricts: 'Alle Distrikte und Inseln',
  wholeDistrict: 'Ganzer Distrikt',
  wholeIsland: 'Ganze Insel',
  districtName: 'Distrikt {{districtName}}',
  region: {
    mainland: 'Festland',
    madeira: 'Madeira',
    azores: 'Azoren',
  },
  noMatch: 'Kein Gebiet mit diesem Namen',
  noMatchHint:
    'Versuchen Sie die nächste Stadt, oder löschen Sie die Suche und wählen Sie einen Distrikt.',
  useMyLocation: 'Meinen Standort verwenden',
  confirmTitle: 'Sind Sie in {{name}}?',
  confirmMessage:
    '{{district}}. Dort ist das nächste Rathaus, Sie können aber in einer Nachbargemeinde sein.',
  confirm: 'Ja, dieses Gebiet verwenden',
  chooseAnother: 'Nein, ein anderes wählen',
  locateFailure: {
    denied:
      'Farol darf Ihren Standort nicht verwenden. Wählen Sie Ihren Distrikt.',
    noFix:
      'Ihr Standort wurde nicht gefunden. Wählen Sie Ihren Distrikt oder versuchen Sie es im Freien erneut.',
    outsidePortugal:
      'Sie scheinen außerhalb Portugals zu sein. Wählen Sie das Gebiet, das Sie verfolgen möchten.',
    suggestionRejected:
      'Suchen Sie Ihre Gemeinde oder wählen Sie Ihren Distrikt.',
  },
};
