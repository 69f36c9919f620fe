import type { Translation } from '../translation';

export const assistant: Translation['assistant'] = {
  title: 'Assistente',
  explain: 'Explicar',
  welcomeTitle: 'O que quer saber?',
  welcomeMessage:
    'As respostas são automáticas e indicam as fontes. Ninguém acompanha esta conversa: numa emergência, ligue 112.',
  inputLabel: 'A sua pergunta',
  send: 'Enviar',
  characterCount: '{{length}} de {{maxLength}} caracteres',
  tooLong: 'Encurte a mensagem para a enviar.',
  userMessage: 'A sua mensagem: {{text}}',
  sending: 'A enviar…',
  failed: 'Falha no envio',
  failedToast:
    'A sua mensagem ficou sem resposta. Verifique a ligação e tente de novo.',
  quotaToast: 'Já usou as {{limit}} mensagens de hoje.',
  quotaTitle: 'Limite diário atingido',
  quotaMessage:
    'Pode voltar a perguntar a partir de {{time}}. Os primeiros socorros e os guias de segurança não têm limite.',
  emergencyNotice:
    'Isto pode ser uma emergência. Ligue já 112, sem esperar pela resposta.',
  conditionalEmergencyNotice: 'Se for uma emergência, ligue 112.',
  attachedItem: 'Informação anexada',
  removeAttachment: 'Remover anexo: {{title}}',
  showEarlier: 'Mostrar mensagens anteriores',
  suggestions: {
    meaning: 'O que significa isto?',
    endTime: 'Quando termina?',
    advice: 'O que devo fazer?',
    warnings: 'Há avisos para amanhã?',
    fires: 'Há algum incêndio perto de mim?',
    barbecue: 'Posso fazer um churrasco hoje?',
    phoneNumber: 'Para que número devo ligar?',
  },
};
