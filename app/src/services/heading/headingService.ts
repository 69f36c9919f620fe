import type { SensorReading } from '@farol/core/compass';
import type { Unsubscribe } from '../serviceTypes';

export const SENSOR_INTERVAL_MS = 100;

export interface SensorObserver {
  onReading(reading: SensorReading): void;
  /** The phone lacks a sensor, or has delivered no reading in time. Readings may still follow. */
  onUnavailable(): void;
}

export interface HeadingService {
  /** Runs the magnetometer and the accelerometer until the returned function is called. */
  watchSensors(observer: SensorObserver): Unsubscribe;
}
