import { toRadians } from '../src';
import {
  scaleVector,
  type LocalField,
  type SensorReading,
  type Vector,
} from '../src/compass';

/** All angles are in degrees. */
export interface PhoneOrientation {
  /** Clockwise from true north. */
  heading: number;
  /** Raises the top edge. */
  pitch?: number;
  /** Lowers the right edge. */
  roll?: number;
}

export const FIELD_WITHOUT_DECLINATION: LocalField = {
  declinationDegrees: 0,
  strengthMicroteslas: 44,
};

/** The angle of the field below the horizontal in mainland Portugal. */
const INCLINATION_DEGREES = 54;
const GRAVITY_REACTION: Vector = { x: 0, y: 0, z: 9.81 };

function rotateInPlane(
  first: number,
  second: number,
  degrees: number,
): [number, number] {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Converts from world axes (x east, y north, z up). */
function toDeviceAxes(
  { x, y, z }: Vector,
  { heading, pitch = 0, roll = 0 }: PhoneOrientation,
): Vector {
  [x, y] = rotateInPlane(x, y, heading);
  [y, z] = rotateInPlane(y, z, -pitch);
  [z, x] = rotateInPlane(z, x, -roll);
  return { x, y, z };
}

/** What ideal sensors measure on a phone at rest. */
export function simulateSensorReading(
  orientation: PhoneOrientation,
  localField: LocalField = FIELD_WITHOUT_DECLINATION,
  timestampMs: number = 0,
): SensorReading {
  const declination = toRadians(localField.declinationDegrees);
  const inclination = toRadians(INCLINATION_DEGREES);
  const fieldDirection = {
    x: Math.cos(inclination) * Math.sin(declination),
    y: Math.cos(inclination) * Math.cos(declination),
    z: -Math.sin(inclination),
  };
  return {
    magneticField: toDeviceAxes(
      scaleVector(fieldDirection, localField.strengthMicroteslas),
      orientation,
    ),
    acceleration: toDeviceAxes(GRAVITY_REACTION, orientation),
    timestampMs,
  };
}
