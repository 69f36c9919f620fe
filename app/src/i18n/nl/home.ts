import type { Translation } from '../translation';

export const home: Translation['home'] = {
  tools: {
    title: 'Hulpmiddelen',
    Assistant: 'Assistent',
    Compass: 'Kompas',
    Emergency: 'Mijn positie',
    SafetyGuides: 'Veiligheidsgidsen',
  },
  lastRefresh: 'Laatst vernieuwd: {{time}}',
  neverRefreshed: 'Niet recent vernieuwd',
};
