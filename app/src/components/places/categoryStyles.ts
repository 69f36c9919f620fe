import type { PlaceCategory } from '@farol/core/places';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const CATEGORY_STYLES: Record<
  PlaceCategory,
  { icon: IconName; tone: Tone }
> = {
  hospital: { icon: 'local-hospital', tone: 'primary' },
  pharmacy: { icon: 'local-pharmacy', tone: 'green' },
  vet: { icon: 'pets', tone: 'purple' },
  aed: { icon: 'monitor-heart', tone: 'red' },
  ev: { icon: 'ev-station', tone: 'primary' },
};
