import type { Translation } from '../translation';

export const assistant: Translation['assistant'] = {
  title: 'Assistent',
  explain: 'Erklären',
  welcomeTitle: 'Was möchten Sie wissen?',
  welcomeMessage:
    'Die Antworten sind automatisch und nennen ihre Quellen. Niemand liest mit: Rufen Sie im Notfall die 112 an.',
  inputLabel: 'Ihre Frage',
  send: 'Senden',
  characterCount: '{{length}} von {{maxLength}} Zeichen',
  tooLong: 'Kürzen Sie die Nachricht zum Senden.',
  userMessage: 'Sie: {{text}}',
  sending: 'Wird gesendet…',
  failed: 'Nicht gesendet',
  failedToast:
    'Ihre Nachricht wurde nicht beantwortet. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  quotaToast: 'Sie haben die {{limit}} Nachrichten für heute verbraucht.',
  quotaTitle: 'Tageslimit erreicht',
  quotaMessage:
    'Ab {{time}} können Sie wieder fragen. Erste Hilfe und die Ratgeber haben kein Limit.',
  emergencyNotice:
    'Das kann ein Notfall sein. Rufen Sie jetzt die 112 an, ohne auf eine Antwort zu warten.',
  conditionalEmergencyNotice:
    'Wenn dies ein Notfall ist, rufen Sie die 112 an.',
  attachedItem: 'Angehängte Meldung',
  removeAttachment: 'Anhang entfernen: {{title}}',
  showEarlier: 'Frühere Nachrichten anzeigen',
  suggestions: {
    meaning: 'Was bedeutet das?',
    endTime: 'Wann endet das?',
    advice: 'Was soll ich tun?',
    warnings: 'Gibt es Warnungen für morgen?',
    fires: 'Gibt es einen Brand in der Nähe?',
    barbecue: 'Darf ich heute grillen?',
    phoneNumber: 'Welche Nummer rufe ich an?',
  },
};
