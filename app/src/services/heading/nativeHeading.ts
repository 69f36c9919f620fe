import { SECOND_MS } from '@farol/core';
import { scaleVector, type Vector } from '@farol/core/compass';
import { Platform } from 'react-native';
import {
  accelerometer,
  magnetometer,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import { SENSOR_INTERVAL_MS, type HeadingService } from './headingService';

const STANDARD_GRAVITY = 9.81;
const FIRST_READING_TIMEOUT_MS = 3 * SECOND_MS;

/** Face up, z is +9.81 m/s² on Android and -1 g on iOS. */
function normalizeAcceleration(sample: Vector): Vector {
  return scaleVector(sample, Platform.OS === 'ios' ? -STANDARD_GRAVITY : 1);
}

// This relies on the react-native-sensors patch: calibrated field values on iOS, and no sensor
// left running when a subscription ends during the library's availability check.
export const nativeHeading: HeadingService = {
  watchSensors({ onReading, onUnavailable }) {
    // Android 12+ throws on the library's default interval, which is 0.
    setUpdateIntervalForType('accelerometer', SENSOR_INTERVAL_MS);
    setUpdateIntervalForType('magnetometer', SENSOR_INTERVAL_MS);

    const firstReadingTimer = setTimeout(
      onUnavailable,
      FIRST_READING_TIMEOUT_MS,
    );
    let acceleration: Vector | null = null;

    const accelerometerSubscription = accelerometer.subscribe({
      next(sample) {
        acceleration = normalizeAcceleration(sample);
      },
      error: onUnavailable,
    });
    const magnetometerSubscription = magnetometer.subscribe({
      next({ timestamp, ...magneticField }) {
        if (acceleration) {
          clearTimeout(firstReadingTimer);
          onReading({ magneticField, acceleration, timestampMs: timestamp });
        }
      },
      error: onUnavailable,
    });

    return () => {
      clearTimeout(firstReadingTimer);
      accelerometerSubscription.unsubscribe();
      magnetometerSubscription.unsubscribe();
    };
  },
};
