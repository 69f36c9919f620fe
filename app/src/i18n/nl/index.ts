import { alertDetail } from './alertDetail';
import { areas } from './areas';
import { assistant } from './assistant';
import { common } from './common';
import { compass } from './compass';
import { emergency } from './emergency';
import { fireRules } from './fireRules';
import { firstAid } from './firstAid';
import { guides } from './guides';
import { home } from './home';
import { maps } from './maps';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { places } from './places';
import { references } from './references';
import { saved } from './saved';
import { settings } from './settings';
import { sources } from './sources';
import { tabs } from './tabs';
import { warnings } from './warnings';
import { weather } from './weather';
import { wildfire } from './wildfire';

export const nl = {
  alertDetail,
  areas,
  assistant,
  common,
  compass,
  emergency,
  fireRules,
  firstAid,
  guides,
  home,
  maps,
  notifications,
  onboarding,
  places,
  references,
  saved,
  settings,
  sources,
  tabs,
  warnings,
  weather,
  wildfire,
};
