import type { GuideCategory, GuideId } from '@farol/core/guides';
import { HAZARD_ICONS } from '../../components/alerts/hazardIcons';
import type { IconName } from '../../components/common';
import type { Tone } from '../../theme';

export const GUIDE_ICONS: Record<GuideId, IconName> = {
  ...HAZARD_ICONS,
  tsunami: 'tsunami',
  powerCut: 'power-off',
};

// Yellow, orange and red would read as a warning level.
export const CATEGORY_TONES: Record<GuideCategory, Tone> = {
  disaster: 'purple',
  outage: 'purple',
  weather: 'primary',
};
