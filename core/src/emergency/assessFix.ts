import { getAgeMs, MINUTE_MS } from '../time/durations';

const STALE_AGE_MINUTES = 3;
const MAX_PRECISE_ACCURACY_METRES = 100;

export interface FixAssessment {
  /** Rounded up. 0 if the fix is not earlier than `now`. */
  ageMinutes: number;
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
  const ageMinutes = Math.max(
    0,
    Math.ceil(getAgeMs(measuredAt, now) / MINUTE_MS),
  );
  return {
    ageMinutes,
    accuracyKm: Math.ceil(accuracyMetres / 10) / 100,
    isStale: ageMinutes >= STALE_AGE_MINUTES,
    isApproximate: accuracyMetres > MAX_PRECISE_ACCURACY_METRES,
  };
}
