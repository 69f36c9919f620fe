export const fireRules = {
  title: 'Fire rules',
  currentRules: 'Rules at this danger level',
  stricterRules: 'At very high and maximum danger',
  stricterRulesHint:
    'The authorities can also impose these rules at any lower level.',
  restriction: {
    banned: 'Banned',
    permitRequired: 'Permit required',
    restricted: 'Restricted',
  },
  article: 'Article {{article}}',
  scope:
    'A summary of Decreto-Lei 82/2021, which covers mainland Portugal. “Rural land” means forest, scrub and farmland.',
  openGuide: 'What to do in a wildfire',
};
