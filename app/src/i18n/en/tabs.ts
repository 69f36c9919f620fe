export const tabs = {
  Home: 'Home',
  RiskMap: 'Map',
  FirstAid: 'First aid',
  Nearby: 'Nearby',
  Saved: 'Saved',
};
