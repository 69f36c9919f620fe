import type { Translation } from '../translation';

export const tabs: Translation['tabs'] = {
  Home: 'Start',
  RiskMap: 'Karte',
  FirstAid: 'Erste Hilfe',
  Nearby: 'Umgebung',
  Saved: 'Gemerkt',
};
