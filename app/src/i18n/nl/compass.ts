import type { Translation } from '../translation';

export const compass: Translation['compass'] = {
  title: 'Kompas',
  findingNorth: 'Noorden zoeken…',
  heading: 'Richting: {{direction}}',
  degrees_one: '{{count}} graad',
  degrees_other: '{{count}} graden',
  distance: '{{distance}} hemelsbreed',
  speak: 'Voorlezen',
  speakHint: 'Elke 10 seconden en als u draait',
  unavailable: 'Kompas niet beschikbaar',
  unavailableMessage:
    'Dit apparaat heeft geen werkende magnetische sensor. Farol kan wel de richting en afstand naar een plaats geven.',
  hint: {
    calibrate: {
      title: 'Het kompas kan afwijken',
      message:
        'Ga weg van metaal en magneten en maak met de telefoon een acht in de lucht.',
    },
    holdFlat: {
      title: 'Houd de telefoon plat',
      message: 'Houd het scherm naar boven en richt de bovenkant naar voren.',
    },
  },
  instruction: {
    left: 'Draai naar links',
    right: 'Draai naar rechts',
    ahead: 'Rechtdoor',
    arrived: 'U bent vlakbij',
    imprecise: 'Uw positie is te onnauwkeurig',
    unknown: 'Bestemming',
  },
  chooseDestination: 'Naar een plaats wijzen',
  chooseDestinationHint: 'Richting en afstand',
  changeDestination: 'Bestemming wijzigen',
  clearDestination: 'Bestemming wissen',
  noSavedPlaces:
    'U hebt geen opgeslagen plaatsen. Zoek een plaats in de buurt, open die en kies Kompas.',
  findNearby: 'Zoeken in de buurt',
  locationRequired:
    'Farol heeft uw locatie nodig om de richting en afstand te geven.',
  noFix:
    'Nog geen positie. Controleer of locatie aanstaat en ga naar buiten als dat veilig is.',
  positionDetails: 'Uw positie: {{time}} · ±{{accuracy}}',
  footnote:
    'Richtingen gelden ten opzichte van het ware noorden. Een rechte lijn is niet altijd een veilige route.',
};
