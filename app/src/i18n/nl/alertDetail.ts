import type { Translation } from '../translation';

export const alertDetail: Translation['alertDetail'] = {
  title: 'Waarschuwing',
  active: 'Nu actief',
  upcoming: 'Begint later',
  area: 'Gebied',
  start: 'Begin',
  end: 'Einde',
  description: 'Omschrijving',
  sourceEnglish: 'Engels, van de bron',
  showOriginal: 'Origineel tonen',
  fetchedAt: 'Opgehaald: {{time}}',
  issuedAt: 'Afgegeven: {{time}}',
  relayedBy: 'Doorgegeven door {{name}}',
  ended: 'Deze waarschuwing is afgelopen of ingetrokken',
  endedHint:
    'Er kunnen nog andere waarschuwingen gelden. Bekijk uw gebied op Start.',
  spokenSummary:
    '{{title}}. {{areaName}}. {{meaning}} Begin: {{start}}. Einde: {{end}}. Bron: {{sourceName}}.',
};
