import type { Translation } from '../translation';

export const common: Translation['common'] = {
  call112: 'Appeler le 112',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  continue: 'Continuer',
  save: 'Enregistrer',
  delete: 'Supprimer',
  discardTitle: 'Abandonner les modifications ?',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',
  undo: 'Annuler',
  retry: 'Réessayer',
  refresh: 'Actualiser',
  speak: 'Écouter',
  stop: 'Arrêter',
  clearSearch: 'Effacer la recherche',
  source: 'Source',
  sourceType: {
    official: 'Officiel',
    nonGovernment: 'Non gouvernemental',
  },
  originalLanguage: 'Langue d’origine',
  offlineDataFrom: 'Hors ligne – données : {{time}}',
  offlineNoData: 'Hors ligne – aucune donnée enregistrée',
  dataFrom: 'Données : {{time}}',
  serverNotResponding: 'Le serveur Farol ne répond pas.',
  mayBeOutdated: 'Ces données peuvent être périmées.',
  checkReminder:
    'Vérifiez toujours la source, la zone et l’heure de chaque information.',
  disclaimer:
    'Farol est indépendant. Ce n’est pas un service public et il ne représente aucune administration. Il ne remplace ni les secours, ni un avis médical, ni les consignes des autorités.',
  dialFailed:
    'Cet appareil ne peut pas appeler. Composez le {{phoneNumber}} sur un téléphone.',
  openFailed: 'Aucune application de cet appareil ne peut ouvrir cet élément.',
  saveFailed:
    'Vos modifications n’ont pas pu être enregistrées. Libérez de l’espace, sinon elles seront perdues à la fermeture de Farol.',
  allowLocationInSettings: 'Autoriser la position dans les réglages',
  speechFailure: {
    voiceMissing:
      'Ce téléphone n’a pas de voix pour cette langue. Vous pouvez en ajouter une dans les réglages de synthèse vocale.',
    engineFailed:
      'La lecture à voix haute ne fonctionne pas pour le moment. Lisez le texte à l’écran.',
  },
  crashTitle: 'Cet écran ne fonctionne plus',
  crashMessage: 'Vous pouvez toujours appeler le 112.',
};
