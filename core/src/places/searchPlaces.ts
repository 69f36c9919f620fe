import {
  KM_PER_LAT_DEGREE,
  getDistanceKm,
  type Coordinates,
  type NearestItem,
} from '../geo/coordinates';
import type { Place } from './place';

export const DEFAULT_RADIUS_KM = 25;
export const EXTENDED_RADIUS_KM = 50;
export const MAX_RESULT_COUNT = 50;

interface PlaceQuery {
  origin: Coordinates;
  radiusKm: number;
  /** Applied before the limit of `MAX_RESULT_COUNT`. */
  matchesFilters?(place: Place): boolean;
}

/** Keeps `results` sorted and at most `MAX_RESULT_COUNT` long. */
function insertResult(
  results: NearestItem<Place>[],
  result: NearestItem<Place>,
): void {
  const index = results.findIndex(
    ({ distanceKm }) => distanceKm > result.distanceKm,
  );
  results.splice(index === -1 ? results.length : index, 0, result);
  results.splice(MAX_RESULT_COUNT);
}

/** Returns the nearest places within `radiusKm`, sorted by haversine distance. */
export function searchPlaces(
  places: readonly Place[],
  { origin, radiusKm, matchesFilters = () => true }: PlaceQuery,
): NearestItem<Place>[] {
  const results: NearestItem<Place>[] = [];
  // Once `results` is full, this shrinks to the distance of its last entry.
  let maxDistanceKm = radiusKm;
  for (const place of places) {
    // The difference in latitude is a lower bound of the distance, and needs no trigonometry.
    if (Math.abs(place.lat - origin.lat) * KM_PER_LAT_DEGREE > maxDistanceKm) {
      continue;
    }
    const distanceKm = getDistanceKm(origin, place);
    if (distanceKm <= maxDistanceKm && matchesFilters(place)) {
      insertResult(results, { item: place, distanceKm });
      maxDistanceKm = results[MAX_RESULT_COUNT - 1]?.distanceKm ?? radiusKm;
    }
  }
  return results;
}
