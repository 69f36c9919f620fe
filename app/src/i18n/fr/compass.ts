import type { Translation } from '../translation';

export const compass: Translation['compass'] = {
  title: 'Boussole',
  findingNorth: 'Recherche du nord…',
  heading: 'Cap : {{direction}}',
  degrees_one: '{{count}} degré',
  degrees_other: '{{count}} degrés',
  distance: '{{distance}} à vol d’oiseau',
  speak: 'Annonce vocale',
  speakHint: 'Toutes les 10 secondes et quand vous tournez',
  unavailable: 'Boussole indisponible',
  unavailableMessage:
    'Cet appareil n’a pas de capteur magnétique en état de marche. Farol peut quand même indiquer la direction et la distance d’un lieu.',
  hint: {
    calibrate: {
      title: 'La boussole est peut-être faussée',
      message:
        'Éloignez-vous du métal et des aimants, puis dessinez un huit avec le téléphone.',
    },
    holdFlat: {
      title: 'Tenez le téléphone à plat',
      message:
        'Gardez l’écran vers le haut et pointez le bord supérieur devant vous.',
    },
  },
  instruction: {
    left: 'Tournez à gauche',
    right: 'Tournez à droite',
    ahead: 'Tout droit',
    arrived: 'Vous êtes tout près',
    imprecise: 'Votre position est trop imprécise',
    unknown: 'Destination',
  },
  chooseDestination: 'Viser un lieu',
  chooseDestinationHint: 'Direction et distance',
  changeDestination: 'Changer de destination',
  clearDestination: 'Retirer la destination',
  noSavedPlaces:
    'Vous n’avez aucun lieu enregistré. Cherchez un lieu à proximité, ouvrez-le et choisissez Boussole.',
  findNearby: 'Chercher à proximité',
  locationRequired:
    'Farol a besoin de votre position pour indiquer la direction et la distance.',
  noFix:
    'Pas encore de position. Vérifiez que la localisation est activée et sortez si c’est sans danger.',
  positionDetails: 'Votre position : {{time}} · ±{{accuracy}}',
  footnote:
    'Les directions se réfèrent au nord géographique. La ligne droite n’est pas toujours un trajet sûr.',
};
