import type { Translation } from '../translation';

export const tabs: Translation['tabs'] = {
  Home: 'Start',
  RiskMap: 'Kaart',
  FirstAid: 'EHBO',
  Nearby: 'Dichtbij',
  Saved: 'Bewaard',
};
