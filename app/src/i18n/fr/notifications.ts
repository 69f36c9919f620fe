import type { Translation } from '../translation';

export const notifications: Translation['notifications'] = {
  channels: {
    yellow: 'Vigilances jaunes',
    orange: 'Vigilances orange',
    red: 'Vigilances rouges et feux de forêt',
    withdrawal: 'Vigilances levées',
    connection: 'Connexion en arrière-plan',
  },
  service: {
    title: 'Farol fonctionne en arrière-plan',
    body: 'Les alertes peuvent ainsi arriver quand l’application est fermée.',
    switch: 'Rester connecté',
    switchHint:
      'Pour des alertes rapides quand Farol est fermé. Affiche une notification permanente.',
  },
  closedApp: {
    title: 'Quand Farol est fermé',
    ios: 'Sur iPhone, les alertes arrivent alors en retard, ou pas du tout. Ouvrez Farol en cas de danger possible.',
    serviceOff:
      'Les alertes ont de 15 minutes à plusieurs heures de retard. Activez « Rester connecté » dans Réglages.',
  },
  battery: {
    title: 'L’économie de batterie peut retarder les alertes',
    hint: 'Désactivez l’optimisation de la batterie pour Farol',
  },
  levels: {
    title: 'Niveaux à notifier',
    footnote: 'S’applique à toutes les zones suivies.',
  },
  quietHours: {
    title: 'Heures calmes',
    hint: 'Seulement les vigilances rouges et les feux',
    footnote:
      'À l’heure de ce téléphone. Les autres vigilances arrivent à la fin des heures calmes, si elles restent valables.',
    startTime: 'Début',
    endTime: 'Fin',
    nextDay: '{{time}} le lendemain',
    hour: 'Heure',
    minute: 'Minute',
    sameTime: 'Le début et la fin doivent être différents.',
  },
  status: {
    title: 'État des alertes',
    permission: 'Autorisation',
    allowed: 'Accordée',
    notAllowed: 'Non accordée',
    registration: 'Enregistrement',
    registered: 'Ce téléphone est enregistré',
    notRegistered: 'Pas encore enregistré',
    lastContact: 'Dernier contact avec le serveur',
    connected: 'Connecté actuellement',
    never: 'Aucun pour l’instant',
  },
  test: {
    send: 'Envoyer une notification de test',
    sent: 'Test envoyé. Il devrait arriver dans quelques secondes.',
    failed:
      'Impossible d’envoyer le test. Vérifiez la connexion et réessayez dans une minute.',
  },
  problemTitle: 'Les alertes ne peuvent pas arriver',
  partialProblemTitle: 'Certaines alertes ne peuvent pas arriver',
  problem: {
    permissionMissing: 'Touchez pour autoriser les notifications.',
    areasMuted: 'Elles sont désactivées pour toutes vos zones.',
    offline: 'Ce téléphone n’a pas de connexion.',
    serverFailure: 'Aucun contact avec le serveur. Touchez pour réessayer.',
    channelBlocked: 'Un niveau est bloqué dans les réglages du téléphone.',
    levelsOff: 'Les niveaux de vos zones sont désactivés dans Réglages.',
    noAreas: 'Vous ne suivez aucune zone.',
  },
  reset: {
    title: 'Réinitialiser l’identifiant',
    hint: 'Efface vos données du serveur',
    confirmation:
      'Cela efface vos zones suivies, votre conversation et tout ce que le serveur conserve sous votre identifiant actuel. Les alertes cessent jusqu’à ce que vous suiviez de nouveau une zone. Les lieux enregistrés et les réglages sont conservés.',
    confirm: 'Réinitialiser',
    done: 'Vous avez un nouvel identifiant',
    deletionPending:
      'Vos anciennes données seront effacées dès que Farol joindra son serveur',
  },
  appVersion: 'Version de l’application',
  device: 'Appareil',
  receivedAt: 'Notification reçue : {{time}}',
  privacy: {
    title: 'Confidentialité',
    hint: 'Ce que Farol conserve et envoie',
    identifier: {
      title: 'Pas de compte',
      text: 'Farol ne demande jamais votre nom, votre e-mail ni votre numéro. Il attribue à ce téléphone un identifiant aléatoire, auquel vos données sont liées. Il n’affiche pas de publicité et ne mesure pas lui-même votre usage.',
    },
    position: {
      title: 'Votre position',
      text: 'Votre position en direct reste sur ce téléphone, sauf si vous la partagez. Un point choisi pour les alertes incendie est arrondi à environ 500 m et envoyé au serveur Farol. Il ne suit pas vos déplacements.',
    },
    server: {
      title: 'Ce que le serveur conserve',
      text: 'Vos zones suivies, vos lieux enregistrés et leurs notes, votre langue, votre fuseau horaire, vos réglages d’alerte et les notifications envoyées. Comme tout serveur, il voit votre adresse Internet quand l’application se connecte.',
    },
    assistant: {
      title: 'L’assistant',
      text: 'Vos questions sont envoyées au serveur Farol avec votre commune, et y sont conservées 30 jours avec les réponses. Le serveur peut les transmettre à un modèle de langage choisi par son exploitant. N’indiquez ni nom ni autre donnée personnelle.',
    },
    thirdParties: {
      title: 'Autres entreprises',
      text: 'Les cartes viennent de Google, qui voit la zone consultée et des données techniques de ce téléphone. Les itinéraires s’ouvrent dans votre application de cartes, qui reçoit la destination. Les notifications viennent directement du serveur Farol, sans service tiers.',
    },
    deletion: {
      title: 'Effacer vos données',
      text: '« Réinitialiser l’identifiant », dans Réglages, efface tout ce que le serveur conserve sous votre identifiant. Vos lieux et réglages sont ensuite conservés sous le nouveau : supprimez d’abord les lieux à effacer. Après un an sans contact, le serveur efface vos données de lui-même.',
    },
  },
  detailsUnavailable: 'Impossible de charger les détails',
  detailsUnavailableHint:
    'La situation a pu changer depuis cette notification. Suivez les consignes des autorités.',
};
