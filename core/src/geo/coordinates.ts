import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LAT_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any angle to the range [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing in degrees, clockwise from true north. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

export interface NearestItem<Item> {
  item: Item;
  distanceKm: number;
}

export function findNearestItem<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): NearestItem<Item> | null {
  let nearest: NearestItem<Item> | null = null;
  for (const item of items) {
    const distanceKm = getDistanceKm(origin, item);
    if (nearest === null || distanceKm < nearest.distanceKm) {
      nearest = { item, distanceKm };
    }
  }
  return nearest;
}

const PRIVACY_GRID_CELLS_PER_DEGREE = 200;

/** Rounds to a grid of about 500 m. Applied to every position that is sent to the server. */
export function coarsenCoordinates({ lat, lon }: Coordinates): Coordinates {
  const roundToGrid = (degrees: number): number =>
    Math.round(degrees * PRIVACY_GRID_CELLS_PER_DEGREE) /
    PRIVACY_GRID_CELLS_PER_DEGREE;
  return { lat: roundToGrid(lat), lon: roundToGrid(lon) };
}
