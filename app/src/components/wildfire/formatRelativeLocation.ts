import {
  formatDistance,
  getBearing,
  getCardinalPoint,
  getCardinalPointName,
  getDistanceKm,
  type Coordinates,
  type Language,
} from '@farol/core';
import type { TFunction } from 'i18next';
import type { ReferencePoint } from '../../hooks/useCurrentArea';

/** Formats as "4.2 km south-east of you" or "4.2 km south-east of Coimbra". */
export function formatRelativeLocation(
  point: Coordinates,
  origin: ReferencePoint,
  language: Language,
  t: TFunction,
): string {
  const distance = formatDistance(getDistanceKm(origin, point), language);
  const direction = getCardinalPointName(
    getCardinalPoint(getBearing(origin, point)),
    language,
  );
  return origin.seatName === null
    ? t('wildfire.fromPosition', { distance, direction })
    : t('wildfire.fromSeat', { distance, direction, name: origin.seatName });
}
