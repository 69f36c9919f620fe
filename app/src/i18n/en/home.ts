export const home = {
  lastRefresh: 'Last refresh: {{time}}',
  neverRefreshed: 'No recent refresh',
};
