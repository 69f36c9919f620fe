export const assistant = {
  title: 'Assistant',
  explain: 'Explain',
  welcomeTitle: 'What would you like to know?',
  welcomeMessage:
    'Answers are automatic and name their sources. Nobody monitors this chat: in an emergency, call 112.',
  inputLabel: 'Your question',
  send: 'Send',
  characterCount: '{{length}} of {{maxLength}} characters',
  tooLong: 'Shorten your message to send it.',
  userMessage: 'You: {{text}}',
  sending: 'Sending…',
  failed: 'Failed to send',
  failedToast:
    'Your message was not answered. Check your connection and retry.',
  quotaToast: 'You have used today’s {{limit}} messages.',
  quotaTitle: 'Daily limit reached',
  quotaMessage:
    'You can ask again from {{time}}. First aid and the safety guides have no limit.',
  emergencyNotice:
    'This may be an emergency. Call 112 now, without waiting for an answer.',
  conditionalEmergencyNotice: 'If this is an emergency, call 112.',
  attachedItem: 'Attached item',
  removeAttachment: 'Remove attachment: {{title}}',
  showEarlier: 'Show earlier messages',
  suggestions: {
    meaning: 'What does this mean?',
    endTime: 'When does it end?',
    advice: 'What should I do?',
    warnings: 'Are there warnings for tomorrow?',
    fires: 'Is there a fire near me?',
    barbecue: 'May I have a barbecue today?',
    phoneNumber: 'Which number do I call?',
  },
};
