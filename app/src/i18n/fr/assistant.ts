import type { Translation } from '../translation';

export const assistant: Translation['assistant'] = {
  title: 'Assistant',
  explain: 'Expliquer',
  welcomeTitle: 'Que voulez-vous savoir ?',
  welcomeMessage:
    'Les réponses sont automatiques et citent leurs sources. Personne ne suit cette conversation : en cas d’urgence, appelez le 112.',
  inputLabel: 'Votre question',
  send: 'Envoyer',
  characterCount: '{{length}} caractères sur {{maxLength}}',
  tooLong: 'Raccourcissez le message pour l’envoyer.',
  userMessage: 'Vous : {{text}}',
  sending: 'Envoi…',
  failed: 'Échec de l’envoi',
  failedToast:
    'Votre message est resté sans réponse. Vérifiez la connexion et réessayez.',
  quotaToast: 'Vous avez utilisé les {{limit}} messages du jour.',
  quotaTitle: 'Limite du jour atteinte',
  quotaMessage:
    'Vous pourrez réessayer à partir de {{time}}. Les premiers secours et les guides de sécurité restent disponibles.',
  emergencyNotice:
    'Il s’agit peut-être d’une urgence. Appelez le 112 sans attendre de réponse.',
  conditionalEmergencyNotice: 'S’il s’agit d’une urgence, appelez le 112.',
  attachedItem: 'Élément joint',
  removeAttachment: 'Retirer l’élément joint : {{title}}',
  showEarlier: 'Afficher les messages précédents',
  suggestions: {
    meaning: 'Qu’est-ce que cela signifie ?',
    endTime: 'Quand cela prend-il fin ?',
    advice: 'Que dois-je faire ?',
    warnings: 'Y a-t-il des vigilances pour demain ?',
    fires: 'Y a-t-il un feu près d’ici ?',
    barbecue: 'Puis-je faire un barbecue aujourd’hui ?',
    phoneNumber: 'Quel numéro dois-je appeler ?',
  },
};
