import type { Translation } from '../translation';

export const tabs: Translation['tabs'] = {
  Home: 'Início',
  RiskMap: 'Mapa',
  FirstAid: 'Socorros',
  Nearby: 'Perto',
  Saved: 'Guardados',
};
