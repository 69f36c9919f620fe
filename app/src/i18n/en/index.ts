import { alertDetail } from './alertDetail';
import { areas } from './areas';
import { common } from './common';
import { home } from './home';
import { onboarding } from './onboarding';
import { settings } from './settings';
import { sources } from './sources';
import { tabs } from './tabs';
import { warnings } from './warnings';
import { weather } from './weather';

export const en = {
  alertDetail,
  areas,
  common,
  home,
  onboarding,
  settings,
  sources,
  tabs,
  warnings,
  weather,
};
