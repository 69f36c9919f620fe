export const home = {
  tools: {
    title: 'Tools',
    Assistant: 'Assistant',
    Compass: 'Compass',
    Emergency: 'My position',
    SafetyGuides: 'Safety guides',
  },
  lastRefresh: 'Last refresh: {{time}}',
  neverRefreshed: 'No recent refresh',
};
