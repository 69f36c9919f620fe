import type { Translation } from '../translation';

export const maps: Translation['maps'] = {
  title: 'Carte des risques',
  unavailable: 'Carte indisponible',
  showMap: 'Afficher la carte',
  showList: 'Afficher la liste',
  nearArea: 'Près de {{name}}',
  outsidePortugal: 'Hors du Portugal',
  showingArea: 'Zone affichée : {{name}}',
  myPosition: 'Ma position',
  goToRegion: 'Afficher une région',
  goToMyPosition: 'Aller à ma position',
  positionUnavailable:
    'Votre position n’est pas disponible. Vérifiez que la localisation est activée et que Farol peut l’utiliser.',
  picker: {
    instruction: 'Touchez la carte pour choisir un point',
    chosenPoint: 'Point choisi',
    confirm: 'Utiliser ce point',
    chooseByName: 'Choisir par nom',
  },
  layer: {
    warnings: 'Vigilances',
    fireRisks: 'Risque de feu',
    incidents: 'Feux et inondations',
    hotspots: 'Points chauds',
    earthquakes: 'Séismes',
    boundaries: 'Limites des communes',
  },
  missingLayers: 'Non affiché, faute de données : {{names}}',
  staleLayers: 'Peut-être périmé : {{names}}',
  legend: {
    title: 'Légende et sources',
    noData: 'Sans données',
    noWarning: 'Aucune',
    inactiveIncident:
      'En voie de maîtrise, en phase finale ou signalement ancien',
  },
  description: {
    warnings:
      'Vigilances météo officielles en vigueur à un moment du jour choisi.',
    hotspots:
      'Chaleur détectée par satellite ces dernières 24 heures. Il peut s’agir d’un feu de forêt, d’un brûlage ou d’une usine. Les satellites ne passent que quelques fois par jour et ne voient pas sous les nuages.',
    fireRisks:
      'Le niveau prévu pour chaque commune du continent. Il n’est pas publié pour les îles.',
    incidents:
      'Signalés par la protection civile, sur le continent uniquement.',
    earthquakes:
      'Ressentis, ou de magnitude 3 ou plus, ces 30 derniers jours. C’est un relevé, pas une alerte précoce.',
  },
  list: {
    loading: 'Chargement…',
    none: 'Aucun signalement',
    unavailable: 'Données indisponibles',
  },
  earthquake: {
    magnitude: 'Magnitude {{magnitude}}',
    depth: '{{depth}} km de profondeur',
    felt: 'Ressenti',
    feltWithIntensity: 'Ressenti, intensité {{intensity}}',
  },
};
