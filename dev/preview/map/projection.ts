import type { MapViewport } from '@farol/app/src/services/map/mapView';
import { toDegrees, toRadians, type Coordinates } from '@farol/core';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the projected centre of the map, and `scale` is in pixels per degree of longitude. */
export interface Transform extends Point {
  scale: number;
}

/** Web Mercator, in degrees of longitude, with y pointing south. */
function projectCoordinates({ lat, lon }: Coordinates): Point {
  return { x: lon, y: -toDegrees(Math.asinh(Math.tan(toRadians(lat)))) };
}

export function toPixel(
  coordinates: Coordinates,
  transform: Transform,
  size: Size,
): Point {
  const { x, y } = projectCoordinates(coordinates);
  return {
    x: (x - transform.x) * transform.scale + size.width / 2,
    y: (y - transform.y) * transform.scale + size.height / 2,
  };
}

export function toCoordinates(
  pixel: Point,
  transform: Transform,
  size: Size,
): Coordinates {
  const y = transform.y + (pixel.y - size.height / 2) / transform.scale;
  return {
    lat: toDegrees(Math.atan(Math.sinh(toRadians(-y)))),
    lon: transform.x + (pixel.x - size.width / 2) / transform.scale,
  };
}

export function toTransform(viewport: MapViewport, size: Size): Transform {
  const ySpan = viewport.latSpan / Math.cos(toRadians(viewport.lat));
  return {
    ...projectCoordinates(viewport),
    scale: Math.min(size.width / viewport.lonSpan, size.height / ySpan),
  };
}

export function toViewport(transform: Transform, size: Size): MapViewport {
  const center = toCoordinates(
    { x: size.width / 2, y: size.height / 2 },
    transform,
    size,
  );
  return {
    ...center,
    latSpan: (size.height / transform.scale) * Math.cos(toRadians(center.lat)),
    lonSpan: size.width / transform.scale,
  };
}

/** Returns SVG path data in projected units. */
export function toPathData(rings: number[][][]): string {
  const formatVertex = ([lon = 0, lat = 0]: number[]): string => {
    const { x, y } = projectCoordinates({ lat, lon });
    return `${x.toFixed(4)},${y.toFixed(4)}`;
  };
  return rings.map(ring => `M${ring.map(formatVertex).join('L')}Z`).join('');
}
