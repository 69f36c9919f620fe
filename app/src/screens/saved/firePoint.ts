import {
  findNearestItem,
  MUNICIPALITIES,
  type AreaCodes,
  type Coordinates,
} from '@farol/core';
import type { Position } from '../../services/location/locationService';

/** Reaches the edge of the largest municipalities from their seats. */
const MAX_SEAT_DISTANCE_KM = 45;
/** An approximate location is off by kilometres, which is too much for a radius of 5 km. */
const MAX_POSITION_ERROR_METRES = 1000;

/** Guards against a point in another part of the country, such as the user's position while they travel. */
export function isPointNearArea(
  point: Coordinates,
  { districtCode, municipalityCode }: AreaCodes,
): boolean {
  const seats = MUNICIPALITIES.filter(municipality =>
    municipalityCode === null
      ? municipality.districtCode === districtCode
      : municipality.code === municipalityCode,
  );
  const nearestSeat = findNearestItem(seats, point);
  return nearestSeat !== null && nearestSeat.distanceKm <= MAX_SEAT_DISTANCE_KM;
}

export function isPositionPrecise({ accuracyMetres }: Position): boolean {
  return accuracyMetres <= MAX_POSITION_ERROR_METRES;
}
