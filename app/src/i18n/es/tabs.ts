import type { Translation } from '../translation';

export const tabs: Translation['tabs'] = {
  Home: 'Inicio',
  RiskMap: 'Mapa',
  FirstAid: 'Auxilios',
  Nearby: 'Cerca',
  Saved: 'Guardados',
};
