import { normalizeDegrees } from '../geo/coordinates';
import { getAngleDifference } from './getAngleDifference';
import type { LocalField } from './localField';
import {
  getMagneticHeading,
  getMagnitude,
  getTiltDegrees,
  type SensorReading,
} from './sensorReading';

export type CompassHint = 'calibrate' | 'holdFlat';

export interface CompassOutput {
  /** Whole degrees, clockwise from true north. Null when the sensors give no direction. */
  heading: number | null;
  /** Set while the heading is unreliable. */
  hint: CompassHint | null;
}

const HEADING_TIME_CONSTANT_MS = 250;

/** As a fraction of the expected field strength. */
const MAX_STRENGTH_DEVIATION = 0.25;

/** Near 90° the top edge points at the sky, and has no horizontal direction. */
const MAX_TILT_DEGREES = 75;

/** A hint appears or disappears only after this long, so that it does not flicker at a limit. */
const HINT_DEBOUNCE_MS = 1000;

function findHint(
  reading: SensorReading,
  localField: LocalField,
): CompassHint | null {
  const strengthRatio =
    getMagnitude(reading.magneticField) / localField.strengthMicroteslas;
  if (Math.abs(strengthRatio - 1) > MAX_STRENGTH_DEVIATION) {
    return 'calibrate';
  }
  return getTiltDegrees(reading) > MAX_TILT_DEGREES ? 'holdFlat' : null;
}

/** Exponential smoothing along the shorter arc, so that 359° and 1° average to north. */
function smoothHeading(
  previousHeading: number,
  measuredHeading: number,
  elapsedMs: number,
): number {
  const weight = 1 - Math.exp(-elapsedMs / HEADING_TIME_CONSTANT_MS);
  return (
    previousHeading +
    weight * getAngleDifference(previousHeading, measuredHeading)
  );
}

/** Returns a stateful function that turns successive sensor readings into a smoothed true heading. */
export function createCompassFilter(
  localField: LocalField,
): (reading: SensorReading) => CompassOutput {
  let previousTimestampMs: number | null = null;
  let magneticHeading: number | null = null;
  let hint: CompassHint | null = null;
  let hintMismatchMs = 0;

  return function filterReading(reading) {
    // The timestamps follow the system clock, which can be set back.
    const elapsedMs = Math.abs(
      reading.timestampMs - (previousTimestampMs ?? reading.timestampMs),
    );
    previousTimestampMs = reading.timestampMs;

    const measuredHeading = getMagneticHeading(reading);
    magneticHeading =
      magneticHeading === null || measuredHeading === null
        ? measuredHeading
        : smoothHeading(magneticHeading, measuredHeading, elapsedMs);

    const measuredHint = findHint(reading, localField);
    hintMismatchMs = measuredHint === hint ? 0 : hintMismatchMs + elapsedMs;
    if (hintMismatchMs >= HINT_DEBOUNCE_MS) {
      hint = measuredHint;
      hintMismatchMs = 0;
    }

    const heading =
      magneticHeading === null
        ? null
        : normalizeDegrees(
            Math.round(magneticHeading + localField.declinationDegrees),
          );
    return { heading, hint };
  };
}
