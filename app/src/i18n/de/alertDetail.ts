import type { Translation } from '../translation';

export const alertDetail: Translation['alertDetail'] = {
  title: 'Warnung',
  active: 'Jetzt aktiv',
  upcoming: 'Beginnt später',
  area: 'Gebiet',
  start: 'Beginn',
  end: 'Ende',
  description: 'Beschreibung',
  sourceEnglish: 'Englisch, von der Quelle',
  showOriginal: 'Original anzeigen',
  fetchedAt: 'Abgerufen: {{time}}',
  issuedAt: 'Ausgegeben: {{time}}',
  relayedBy: 'Übermittelt von {{name}}',
  ended: 'Diese Warnung ist abgelaufen oder wurde aufgehoben',
  endedHint:
    'Andere Warnungen können weiter gelten. Prüfen Sie Ihr Gebiet unter Start.',
  spokenSummary:
    '{{title}}. {{areaName}}. {{meaning}} Beginn: {{start}}. Ende: {{end}}. Quelle: {{sourceName}}.',
};
