import type { Hazard } from '@farol/core';
import type { IconName } from '../common';

export const HAZARD_ICONS: Record<Hazard, IconName> = {
  rain: 'water-drop',
  wind: 'air',
  heat: 'thermostat',
  cold: 'severe-cold',
  fog: 'foggy',
  snow: 'ac-unit',
  coastal: 'waves',
  thunderstorm: 'thunderstorm',
  fire: 'local-fire-department',
  flood: 'flood',
  earthquake: 'vibration',
  other: 'warning-amber',
};
