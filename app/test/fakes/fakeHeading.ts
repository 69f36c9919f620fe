import type { Clock, Coordinates } from '@farol/core';
import { getLocalField } from '@farol/core/compass';
import { simulateSensorReading, type PhoneOrientation } from '@farol/core/test';
import {
  SENSOR_INTERVAL_MS,
  type HeadingService,
} from '../../src/services/heading/headingService';
import { COIMBRA_COORDINATES } from './fakeLocation';

export const MAGNETOMETER_STATES = [
  'calibrated',
  'disturbed',
  'absent',
] as const;

const DISTURBED_STRENGTH_MICROTESLAS = 120;

/** Emits simulated readings of `orientation` at the real sensors' interval. */
export interface FakeHeading extends HeadingService {
  orientation: PhoneOrientation;
  magnetometerState: (typeof MAGNETOMETER_STATES)[number];
  /** Decides the declination of the simulated field. */
  coordinates: Coordinates;
  watcherCount: number;
}

export function createFakeHeading(clock: Clock): FakeHeading {
  const heading: FakeHeading = {
    orientation: { heading: 0 },
    magnetometerState: 'calibrated',
    coordinates: COIMBRA_COORDINATES,
    watcherCount: 0,
    watchSensors({ onReading, onUnavailable }) {
      function emitReading(): void {
        if (heading.magnetometerState === 'absent') {
          onUnavailable();
          return;
        }
        const localField = getLocalField(heading.coordinates, clock.now());
        if (heading.magnetometerState === 'disturbed') {
          localField.strengthMicroteslas = DISTURBED_STRENGTH_MICROTESLAS;
        }
        onReading(
          simulateSensorReading(heading.orientation, localField, Date.now()),
        );
      }

      const timer = setInterval(emitReading, SENSOR_INTERVAL_MS);
      heading.watcherCount += 1;
      return () => {
        clearInterval(timer);
        heading.watcherCount -= 1;
      };
    },
  };
  return heading;
}
