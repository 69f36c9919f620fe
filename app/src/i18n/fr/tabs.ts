import type { Translation } from '../translation';

export const tabs: Translation['tabs'] = {
  Home: 'Accueil',
  RiskMap: 'Carte',
  FirstAid: 'Secours',
  Nearby: 'À proximité',
  Saved: 'Favoris',
};
