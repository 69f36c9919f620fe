export const guides = {
  title: 'Safety guides',
  offlineHint: 'Every guide works without a connection.',
  category: {
    disaster: 'Disaster',
    outage: 'Outage',
    weather: 'Weather',
  },
  whatToDo: 'What to do',
  speakSection: 'Read aloud: {{title}}',
  allSections: 'All',
  topActions: 'Most important',
  followAuthorities:
    'Follow the forecast, and the instructions of civil protection and the police.',
  openGuide: 'Open the full guide',
  relatedLinks: 'See also',
  kit: {
    title: 'Emergency kit',
    progress: '{{checkedCount}} of {{itemCount}} packed',
    introduction:
      'Pack enough for at least 3 days without power, water or phone network. Tick what you have.',
    clear: 'Clear all ticks',
    cleared: 'Ticks cleared',
  },
};
