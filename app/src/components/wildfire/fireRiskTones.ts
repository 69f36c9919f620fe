import type { FireRiskClass } from '@farol/core/wildfire';
import type { Tone } from '../../theme';

export const FIRE_RISK_TONES: Record<FireRiskClass, Tone> = {
  1: 'green',
  2: 'yellow',
  3: 'orange',
  4: 'red',
  5: 'purple',
};
