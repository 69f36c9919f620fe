import { normalizeDegrees, toDegrees } from '../geo/coordinates';

/** In device axes: x points to the right, y to the top edge and z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface SensorReading {
  /** Calibrated, in microteslas. */
  magneticField: Vector;
  /** In m/s². At rest it points up, so z is +9.81 on a phone that lies face up. */
  acceleration: Vector;
  timestampMs: number;
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

function getCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

/**
 * The horizontal direction of the phone's top edge, clockwise from magnetic north, at any tilt.
 * Null when a vector is zero, as the magnetic field is on iOS until it is calibrated.
 */
export function getMagneticHeading({
  magneticField,
  acceleration,
}: SensorReading): number | null {
  const east = getCrossProduct(magneticField, acceleration);
  if (getMagnitude(east) === 0) {
    return null;
  }
  const up = scaleVector(acceleration, 1 / getMagnitude(acceleration));
  const north = getCrossProduct(up, east);
  return normalizeDegrees(toDegrees(Math.atan2(east.y, north.y)));
}

/** 0° for a phone that lies face up, 90° for an upright one and 180° for one that lies face down. */
export function getTiltDegrees({
  acceleration: { x, y, z },
}: SensorReading): number {
  return toDegrees(Math.atan2(Math.hypot(x, y), z));
}
