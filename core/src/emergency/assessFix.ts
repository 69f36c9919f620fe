import { getAgeMs, MINUTE_MS } from '../time/durations';

const STALE_AGE_MS = 3 * MINUTE_MS;
const MAX_PRECISE_ACCURACY_METRES = 100;

export interface FixAssessment {
  /** Rounded up to 10 m, so that it never overstates the precision. */
  accuracyKm: number;
  /** The person may have moved since the fix. */
  isStale: boolean;
  /** The coordinates alone will not lead a crew to the person. */
  isApproximate: boolean;
}

export function assessFix(
  {
    accuracyMetres,
    measuredAt,
  }: { accuracyMetres: number; measuredAt: string },
  now: Date,
): FixAssessment {
  return {
    accuracyKm: Math.ceil(accuracyMetres / 10) / 100,
    isStale: getAgeMs(measuredAt, now) >= STALE_AGE_MS,
    isApproximate: accuracyMetres > MAX_PRECISE_ACCURACY_METRES,
  };
}
