import {
  createCompassFilter,
  getAngleDifference,
  getTiltDegrees,
  scaleVector,
} from '@farol/core/compass';
import { simulateSensorReading } from '@farol/core/test';

const AZORES_FIELD = { declinationDegrees: -7, strengthMicroteslas: 44 };
const ACCELERATION_FACTORS = { android: 1, ios: -1 / 9.81 };

function createSensorModule() {
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    isAvailable: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  };
}

/** Replaces only the native modules, so the library's patched JavaScript runs too. */
function loadAdapter(platform = 'android') {
  // The library caches each sensor's availability.
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  NativeModules.RNSensorsAccelerometer = createSensorModule();
  NativeModules.RNSensorsMagnetometer = createSensorModule();
  const { nativeHeading } = require('./nativeHeading');
  const observer = { onReading: jest.fn(), onUnavailable: jest.fn() };
  return {
    observer,
    accelerometer: NativeModules.RNSensorsAccelerometer,
    magnetometer: NativeModules.RNSensorsMagnetometer,
    watchSensors: () => nativeHeading.watchSensors(observer),
    emitReading({ acceleration, magneticField, timestampMs }) {
      DeviceEventEmitter.emit(
        'RNSensorsAccelerometer',
        scaleVector(acceleration, ACCELERATION_FACTORS[platform]),
      );
      DeviceEventEmitter.emit('RNSensorsMagnetometer', {
        ...magneticField,
        timestamp: timestampMs,
      });
    },
  };
}

function listOrientations(maxTiltDegrees) {
  const angles = [-60, -45, -20, 0, 20, 45, 60];
  return [0, 1, 45, 90, 135, 180, 225, 270, 315, 359]
    .flatMap(heading =>
      angles.flatMap(pitch => angles.map(roll => ({ heading, pitch, roll }))),
    )
    .filter(
      orientation =>
        Math.round(getTiltDegrees(simulateSensorReading(orientation))) <=
        maxTiltDegrees,
    );
}

function addNoise({ x, y, z }, amplitude, sampleIndex) {
  return {
    x: x + amplitude * Math.sin(sampleIndex * 1.7),
    y: y + amplitude * Math.sin(sampleIndex * 2.3),
    z: z + amplitude * Math.sin(sampleIndex * 2.9),
  };
}

/** Sends one second of noisy readings through the adapter and the filter. */
function measureHeadingError({ observer, emitReading }, orientation) {
  observer.onReading.mockImplementation(createCompassFilter(AZORES_FIELD));
  const { acceleration, magneticField } = simulateSensorReading(
    orientation,
    AZORES_FIELD,
  );
  for (let sampleIndex = 0; sampleIndex < 10; sampleIndex++) {
    emitReading({
      acceleration: addNoise(acceleration, 0.1, sampleIndex),
      magneticField: addNoise(magneticField, 1, sampleIndex),
      timestampMs: sampleIndex * 100,
    });
  }
  const { heading } = observer.onReading.mock.results.at(-1).value;
  return Math.abs(getAngleDifference(orientation.heading, heading));
}

test.each(['android', 'ios'])(
  'the heading stays within 3° at up to 60° of tilt on %s',
  async platform => {
    const adapter = loadAdapter(platform);
    adapter.watchSensors();
    await jest.advanceTimersByTimeAsync(0);

    const errors = listOrientations(60).map(orientation =>
      measureHeadingError(adapter, orientation),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(3);
  },
);

test('the interval is set before a sensor starts', () => {
  const { magnetometer, watchSensors } = loadAdapter();

  watchSensors();

  expect(magnetometer.setUpdateInterval).toHaveBeenCalledWith(100);
  expect(magnetometer.startUpdates).not.toHaveBeenCalled();
});

test('a phone without a magnetometer is reported as unavailable', async () => {
  const { magnetometer, observer, watchSensors } = loadAdapter();
  magnetometer.isAvailable.mockRejectedValue(
    new Error('No magnetometer found'),
  );

  watchSensors();
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.onUnavailable).toHaveBeenCalled();
});

test('sensors that deliver nothing for 3 s are reported as unavailable', async () => {
  const { observer, watchSensors } = loadAdapter();

  watchSensors();
  await jest.advanceTimersByTimeAsync(3000);

  expect(observer.onUnavailable).toHaveBeenCalled();
});

test('a reading cancels the timeout', async () => {
  const { observer, watchSensors, emitReading } = loadAdapter();
  watchSensors();
  await jest.advanceTimersByTimeAsync(0);

  emitReading(simulateSensorReading({ heading: 0 }));
  await jest.advanceTimersByTimeAsync(3000);

  expect(observer.onUnavailable).not.toHaveBeenCalled();
});

test('unsubscribing stops both sensors', async () => {
  const { accelerometer, magnetometer, watchSensors } = loadAdapter();
  const unsubscribe = watchSensors();
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();

  expect(accelerometer.stopUpdates).toHaveBeenCalled();
  expect(magnetometer.stopUpdates).toHaveBeenCalled();
});

test('unsubscribing during the availability check starts no sensor', async () => {
  const { magnetometer, watchSensors } = loadAdapter();
  const unsubscribe = watchSensors();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(magnetometer.startUpdates).not.toHaveBeenCalled();
});
