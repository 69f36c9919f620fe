import type { Translation } from '../translation';

export const assistant: Translation['assistant'] = {
  title: 'Assistent',
  explain: 'Uitleggen',
  welcomeTitle: 'Wat wilt u weten?',
  welcomeMessage:
    'De antwoorden zijn automatisch en noemen hun bronnen. Niemand leest mee, dus bel bij nood 112.',
  inputLabel: 'Uw vraag',
  send: 'Versturen',
  characterCount: '{{length}} van {{maxLength}} tekens',
  tooLong: 'Kort uw bericht in om het te versturen.',
  userMessage: 'U: {{text}}',
  sending: 'Versturen…',
  failed: 'Niet verstuurd',
  failedToast:
    'Uw bericht is niet beantwoord. Controleer uw verbinding en probeer het opnieuw.',
  quotaToast: 'U hebt de {{limit}} berichten van vandaag gebruikt.',
  quotaTitle: 'Daglimiet bereikt',
  quotaMessage:
    'U kunt weer vragen vanaf {{time}}. EHBO en de veiligheidsgidsen hebben geen limiet.',
  emergencyNotice:
    'Dit kan een noodgeval zijn. Bel nu 112 en wacht niet op een antwoord.',
  conditionalEmergencyNotice: 'Bel 112 als dit een noodgeval is.',
  attachedItem: 'Bijgevoegd bericht',
  removeAttachment: 'Bijlage verwijderen: {{title}}',
  showEarlier: 'Eerdere berichten tonen',
  suggestions: {
    meaning: 'Wat betekent dit?',
    endTime: 'Wanneer is het voorbij?',
    advice: 'Wat moet ik doen?',
    warnings: 'Zijn er waarschuwingen voor morgen?',
    fires: 'Is er een brand in de buurt?',
    barbecue: 'Mag ik vandaag barbecueën?',
    phoneNumber: 'Welk nummer moet ik bellen?',
  },
};
