import {
  EARTH_RADIUS_KM,
  getDistanceKm,
  toDegrees,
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

/** Returns the nearest places within `radiusKm`, sorted by haversine distance. */
export function searchPlaces(
  places: readonly Place[],
  { origin, radiusKm, matchesFilters = () => true }: PlaceQuery,
): NearestItem<Place>[] {
  // The difference in latitude is a lower bound of the distance, and needs no trigonometry.
  const maxLatDifference = toDegrees(radiusKm / EARTH_RADIUS_KM);
  return places
    .filter(place => Math.abs(place.lat - origin.lat) <= maxLatDifference)
    .map(place => ({ item: place, distanceKm: getDistanceKm(origin, place) }))
    .filter(
      ({ item, distanceKm }) => distanceKm <= radiusKm && matchesFilters(item),
    )
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_RESULT_COUNT);
}
