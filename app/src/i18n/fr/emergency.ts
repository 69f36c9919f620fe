import type { Translation } from '../translation';

export const emergency: Translation['emergency'] = {
  title: 'Urgence',
  callHint:
    'Le 112 est gratuit, jour et nuit, et fonctionne sans données mobiles.',
  firstAid: 'Premiers secours',
  firstAidHint: 'Que faire en attendant les secours',
  position: {
    title: 'Votre position',
    latitude: 'Latitude',
    longitude: 'Longitude',
    municipality: 'Commune',
    municipalityUnknown: 'Inconnue. Donnez les coordonnées à l’opérateur.',
    accuracy: 'Précision : {{distance}}',
    measuredNow: 'À l’instant',
    stale:
      'Cette position n’est pas à jour. Si vous avez bougé depuis, dites-le à l’opérateur.',
    approximate:
      'Cette position n’est qu’approximative. Dites-le à l’opérateur et décrivez ce qui vous entoure.',
    update: 'Actualiser la position',
    locating: 'Recherche de votre position…',
    noFix: 'Votre position est introuvable',
    notPermitted: 'Farol n’a pas accès à votre position',
    describeInstead:
      'Indiquez à l’opérateur la rue ou la route et tout point de repère visible.',
    show: 'Afficher ma position',
  },
  share: {
    position: 'Partager ma position',
    safe: 'Je suis en sécurité',
    hint: 'Vous choisissez qui reçoit le message. Il n’est pas envoyé au 112.',
    safeMessage: 'Je suis en sécurité ({{time}}).',
    positionHeading: 'Ma position ({{time}}) :',
  },
  operator: {
    title: 'Ce que l’opérateur va demander',
    location: 'Où êtes-vous exactement ? Donnez des points de repère.',
    phoneNumber: 'De quel numéro appelez-vous ?',
    event: 'Que s’est-il passé ?',
    casualties:
      'Combien de personnes ont besoin d’aide ? Précisez leur sexe et leur âge apparent.',
    symptoms: 'De quoi souffrent-elles et que voyez-vous ?',
    dangers: 'Y a-t-il un autre danger, comme du gaz ou un feu ?',
    stayOnLine:
      'Raccrochez seulement quand on vous le dit. Si vous avez appelé par erreur, restez en ligne et dites-le.',
  },
  phrases: {
    title: 'Le dire en portugais',
    hint: 'L’opérateur ne parle peut-être pas votre langue. Touchez une phrase pour l’écouter, puis répétez-la ou montrez-la à quelqu’un près de vous.',
    position: 'Mes coordonnées, chiffre par chiffre',
  },
  lines: {
    title: 'Autres numéros',
    purpose: {
      health: 'Conseil de santé, hors urgence',
      poison: 'Centre antipoison',
      social:
        'Urgence sociale : sans-abri, violences domestiques, enfants en danger',
      burningPermit: 'Demandes et questions sur le brûlage',
    },
    unconfirmed: 'Cette ligne n’est peut-être plus en service.',
    englishOption: 'Tapez 9 pour l’anglais.',
    footnote:
      'Si un numéro ne passe pas, utilisez un téléphone portugais. En cas d’urgence, appelez le 112.',
  },
  deaf: {
    title: 'Sourd ou malentendant ? Utilisez MAI112',
    message:
      'Cette application officielle gratuite joint le 112 par texte, ou par vidéo en langue des signes portugaise. Elle nécessite internet.',
  },
};
