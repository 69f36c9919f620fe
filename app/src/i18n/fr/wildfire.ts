import type { Translation } from '../translation';

export const wildfire: Translation['wildfire'] = {
  notPublished: 'Non publié pour cette région',
  age: {
    minutes: 'il y a {{value}} min',
    hours: 'il y a {{value}} h',
    days: 'il y a {{value}} jours',
  },
  fromPosition: 'À {{distance}} de vous, direction {{direction}}',
  fromSeat: 'À {{distance}} de {{name}}, direction {{direction}}',
  risk: {
    title: 'Risque de feu de forêt',
    loading: 'Vérification du risque de feu…',
    classOfFive: 'Niveau {{riskClass}} sur 5',
    showRules: 'Voir les interdictions',
    districtHighest: 'Niveau le plus élevé du district',
    unavailable: 'Risque de feu indisponible',
    unavailableHint:
      'Consultez ipma.pt avant d’utiliser du feu ou des machines en plein air.',
    notPublishedHint:
      'Les données de l’IPMA ne couvrent que le continent. Le risque peut tout de même être élevé ici.',
  },
  fires: {
    title: 'Feux à proximité',
    loading: 'Recherche de feux…',
    none: 'Aucun feu signalé',
    aroundPosition: 'À moins de {{radius}} km de vous',
    aroundSeat: 'À moins de {{radius}} km de {{name}}',
    staleHint: 'Un feu a pu se déclarer depuis.',
    changedHint: 'La situation a pu changer depuis.',
    unavailable: 'Signalements de feux indisponibles',
    unavailableHint:
      'Il peut y avoir des feux que Farol ne peut pas afficher. Si vous voyez de la fumée ou des flammes, appelez le 112.',
    notPublishedHint:
      'L’ANEPC ne couvre que le continent. Suivez le service régional de protection civile.',
  },
  incident: {
    title: 'Intervention',
    started: 'Début {{age}}',
    personnelCount: 'Intervenants : {{value}}',
    stale: 'Signalement ancien, peut-être terminé',
    distance: 'Distance',
    startTime: 'Début',
    response: 'Moyens engagés',
    personnel: 'Intervenants',
    vehicles: 'Véhicules',
    aircraft: 'Moyens aériens',
    pointHint:
      'Le point indique où le feu a été signalé. Les flammes peuvent être bien plus près de vous.',
    loading: 'Chargement de l’intervention…',
    notListed: 'Cette intervention n’est plus répertoriée',
    notListedHint:
      'Cela ne signifie pas que la zone est sûre. Suivez les consignes des autorités.',
    unavailable: 'Impossible de charger cette intervention',
    unavailableHint:
      'Elle est peut-être toujours en cours. En cas de danger, appelez le 112.',
  },
  hotspots: {
    count_one: '{{count}} point chaud',
    count_other: '{{count}} points chauds',
    unconfirmed: 'Détection satellite non confirmée',
    nearest: 'Le plus proche : {{location}}',
    latest: 'Dernière détection {{age}}',
  },
};
