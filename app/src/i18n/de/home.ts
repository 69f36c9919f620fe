import type { Translation } from '../translation';

export const home: Translation['home'] = {
  tools: {
    title: 'Hilfsmittel',
    Assistant: 'Assistent',
    Compass: 'Kompass',
    Emergency: 'Mein Standort',
    SafetyGuides: 'Ratgeber',
  },
  lastRefresh: 'Zuletzt aktualisiert: {{time}}',
  neverRefreshed: 'Nicht kürzlich aktualisiert',
};
