import {
  KM_PER_LAT_DEGREE,
  toRadians,
  type Coordinates,
  type Region,
} from '@farol/core';
import type { MapViewport } from '../../services/map/mapView';

export const REGION_VIEWPORTS: Record<Region, MapViewport> = {
  mainland: { lat: 39.6, lon: -7.9, latSpan: 5.7, lonSpan: 3.8 },
  madeira: { lat: 32.8, lon: -16.75, latSpan: 0.9, lonSpan: 1.3 },
  azores: { lat: 38.35, lon: -28.1, latSpan: 3.2, lonSpan: 7 },
};

const MARGIN_FACTOR = 1.5;

/** Returns a viewport that shows everything within `radiusKm` of `center`. */
export function getViewportAround(
  { lat, lon }: Coordinates,
  radiusKm: number,
): MapViewport {
  const latSpan = (2 * radiusKm) / KM_PER_LAT_DEGREE;
  return { lat, lon, latSpan, lonSpan: latSpan / Math.cos(toRadians(lat)) };
}

/** Returns a viewport that shows all `points` with a margin, and at least `minRadiusKm` around their centre. */
export function getEnclosingViewport(
  points: readonly [Coordinates, ...Coordinates[]],
  minRadiusKm: number,
): MapViewport {
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const viewport = getViewportAround(
    { lat: (south + north) / 2, lon: (west + east) / 2 },
    minRadiusKm,
  );
  return {
    ...viewport,
    latSpan: Math.max(viewport.latSpan, (north - south) * MARGIN_FACTOR),
    lonSpan: Math.max(viewport.lonSpan, (east - west) * MARGIN_FACTOR),
  };
}

/** Whether `point` is visible, or so close to an edge that part of its marker may be. */
export function isNearViewport(
  point: Coordinates,
  viewport: MapViewport,
): boolean {
  return (
    Math.abs(point.lat - viewport.lat) <= viewport.latSpan * 0.6 &&
    Math.abs(point.lon - viewport.lon) <= viewport.lonSpan * 0.6
  );
}
