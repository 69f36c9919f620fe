import {
  getBearing,
  getDistanceKm,
  normalizeDegrees,
  type Coordinates,
} from '../geo/coordinates';
import { getAngleDifference } from './getAngleDifference';

export type Guidance =
  /** `bearing` is in whole degrees, clockwise from true north. */
  | { status: 'enRoute'; bearing: number; distanceKm: number }
  /** `imprecise`: the destination lies within the position's accuracy radius, so it has no bearing. */
  | { status: 'arrived' | 'imprecise' };

export type TurnDirection = 'left' | 'right' | 'ahead';

const ARRIVAL_RADIUS_METRES = 30;
const MAX_AHEAD_DEGREES = 15;

export function getGuidance(
  position: Coordinates & { accuracyMetres: number },
  destination: Coordinates,
): Guidance {
  const distanceKm = getDistanceKm(position, destination);
  if (
    distanceKm * 1000 >
    Math.max(position.accuracyMetres, ARRIVAL_RADIUS_METRES)
  ) {
    const bearing = normalizeDegrees(
      Math.round(getBearing(position, destination)),
    );
    return { status: 'enRoute', bearing, distanceKm };
  }
  return {
    status:
      position.accuracyMetres > ARRIVAL_RADIUS_METRES ? 'imprecise' : 'arrived',
  };
}

export function getTurnDirection(
  heading: number,
  bearing: number,
): TurnDirection {
  const turnDegrees = getAngleDifference(heading, bearing);
  if (Math.abs(turnDegrees) <= MAX_AHEAD_DEGREES) {
    return 'ahead';
  }
  return turnDegrees > 0 ? 'right' : 'left';
}
