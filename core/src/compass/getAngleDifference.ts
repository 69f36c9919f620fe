import { normalizeDegrees } from '../geo/coordinates';

/** The shortest rotation from `fromDegrees` to `toDegrees`, in [-180, 180). Clockwise is positive. */
export function getAngleDifference(
  fromDegrees: number,
  toDegrees: number,
): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}
