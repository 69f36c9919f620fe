import type { Translation } from '../translation';

export const saved: Translation['saved'] = {
  watchedAreas: 'Zones suivies',
  emptyTitle: 'Aucune zone suivie',
  emptyMessage:
    'Suivez une zone pour être averti des vigilances et des feux de forêt.',
  watchArea: 'Suivre {{name}}',
  offerMessage: 'Alertes météo et incendie.',
  positionNote:
    'Pour les alertes incendie, votre position est envoyée une fois, arrondie à environ 500 m.',
  chooseAnotherArea: 'Choisir une autre zone',
  addArea: 'Ajouter une zone',
  addResult: {
    added: 'Vous suivez maintenant {{name}}',
    duplicate: 'Vous suivez déjà {{name}}',
    limitReached:
      'Vous pouvez suivre {{maxCount}} zones au maximum. Supprimez-en une pour ajouter {{name}}.',
  },
  deleteArea: 'Supprimer cette zone',
  deleted: 'Zone supprimée : {{name}}',
  notSynchronized: 'Pas encore synchronisé',
  pendingChanges:
    'Vos modifications sont enregistrées sur ce téléphone. Elles s’appliqueront aux alertes dès que Farol joindra son serveur.',
  notify: 'M’avertir',
  notificationsOff: 'Désactivé',
  preferences: 'Nom et alertes',
  editArea: 'Modifier {{name}}',
  moreWarnings: '{{warningCount}} de plus',
  name: 'Nom',
  rename: 'Renommer',
  nameHint: 'Par exemple Maison ou Travail',
  invalidName: 'Saisissez un nom de 1 à {{maxLength}} caractères.',
  minLevel: {
    yellow: 'Jaune, orange et rouge',
    orange: 'Orange et rouge',
    red: 'Rouge uniquement',
  },
  levelsOffInSettings:
    'Désactivé pour toutes les zones dans Réglages : {{levelNames}}',
  fire: {
    title: 'Feux de forêt',
    wholeMunicipality: 'Feux dans toute la commune',
    wholeDistrict: 'Feux dans tout le district',
    radius: 'Feux à moins de {{radiusKm}} km',
    off: 'Pas d’alerte incendie',
    footnote:
      'Feux actifs signalés par la protection civile (ANEPC). Ces alertes arrivent aussi pendant les heures calmes.',
    notPublished:
      'Les feux ne sont pas publiés pour cette région : Farol ne peut pas vous en avertir.',
    point: 'Mesuré depuis',
    pointDescription: 'Un point à {{distance}} du centre ({{name}})',
    choosePoint: 'Point des alertes incendie',
    pointNote:
      'Choisissez le point de départ, par exemple votre domicile. Il est arrondi à environ 500 m avant l’envoi au serveur Farol et ne suit pas vos déplacements.',
    chooseOnMap: 'Choisir sur la carte',
    pointFailure: {
      denied:
        'Farol n’a pas accès à votre position. Choisissez le point sur la carte.',
      imprecise:
        'Votre position exacte est introuvable. Choisissez le point sur la carte.',
      outsideArea:
        'Ce point est trop loin de cette zone ({{name}}). Choisissez-en un autre sur la carte.',
    },
  },
};
