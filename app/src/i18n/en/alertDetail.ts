export const alertDetail = {
  title: 'Warning',
  active: 'Active now',
  upcoming: 'Upcoming',
  area: 'Area',
  start: 'Start',
  end: 'End',
  description: 'Description',
  sourceEnglish: 'English, from the source',
  showOriginal: 'Show the original',
  fetchedAt: 'Fetched: {{time}}',
  issuedAt: 'Issued: {{time}}',
  relayedBy: 'Relayed by {{name}}',
  ended: 'This warning has ended or was withdrawn',
  endedHint: 'Other warnings may still apply. Check Home for your area.',
  spokenSummary:
    '{{title}}. {{areaName}}. {{meaning}} Start: {{start}}. End: {{end}}. Source: {{sourceName}}.',
};
