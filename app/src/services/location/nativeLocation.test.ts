import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

// Only the native module is replaced, so the library's patched JavaScript runs too.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
const { createNativeLocation } = require('./nativeLocation');

const NATIVE_POSITION = {
  coords: { latitude: 40.2, longitude: -8.4, accuracy: 12 },
  timestamp: Date.parse('2026-11-21T12:00:00Z'),
};
const EXPECTED_POSITION = {
  lat: 40.2,
  lon: -8.4,
  accuracyMetres: 12,
  measuredAt: '2026-11-21T12:00:00.000Z',
};

function createIosLocation() {
  jest.replaceProperty(Platform, 'OS', 'ios');
  return createNativeLocation();
}

function createAndroidLocation({ fineResult, coarseResult }) {
  const results = {
    'android.permission.ACCESS_FINE_LOCATION': fineResult,
    'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
  };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission => results[permission] === 'granted');
  return createNativeLocation();
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess(NATIVE_POSITION),
  );
});

describe('on Android', () => {
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['never_ask_again', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'blocked'],
  ])(
    'fine %s and coarse %s give the status %s',
    async (fineResult, coarseResult, expectedStatus) => {
      const location = createAndroidLocation({ fineResult, coarseResult });

      expect(await location.requestPermission()).toBe(expectedStatus);
    },
  );

  test('getPermission returns blocked after a blocked request', async () => {
    const location = createAndroidLocation({
      fineResult: 'never_ask_again',
      coarseResult: 'never_ask_again',
    });

    await location.requestPermission();

    expect(await location.getPermission()).toBe('blocked');
  });

  test('only the fix that follows requestPermission may show the location dialog', async () => {
    const location = createAndroidLocation({
      fineResult: 'granted',
      coarseResult: 'granted',
    });

    await location.getPosition();
    await location.requestPermission();
    await location.getPosition();
    await location.getPosition();

    const dialogOptions = nativeModule.getCurrentPosition.mock.calls.map(
      ([options]) => options.showLocationDialog,
    );
    expect(dialogOptions).toEqual([false, true, false]);
  });
});

describe('on iOS', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['disabled', 'blocked'],
    ['restricted', 'blocked'],
  ])(
    'the authorization %s gives the status %s',
    async (authorization, expectedStatus) => {
      nativeModule.requestAuthorization.mockResolvedValue(authorization);

      expect(await createIosLocation().requestPermission()).toBe(
        expectedStatus,
      );
    },
  );

  test('getPermission returns denied without a prompt when the user has not been asked', async () => {
    nativeModule.getAuthorization.mockResolvedValue('notDetermined');

    expect(await createIosLocation().getPermission()).toBe('denied');
    expect(nativeModule.requestAuthorization).not.toHaveBeenCalled();
  });
});

test('getPosition converts the native fix', async () => {
  expect(await createIosLocation().getPosition()).toEqual(EXPECTED_POSITION);
});

test('getPosition limits the wait and the age of a cached fix', async () => {
  await createIosLocation().getPosition();

  const [options] = nativeModule.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({ timeout: 20_000, maximumAge: 30_000 });
});

test('getPosition rejects with the native error code', async () => {
  nativeModule.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) =>
      onError({ code: 3, message: 'Location request timed out.' }),
  );

  await expect(createIosLocation().getPosition()).rejects.toThrow('code 3');
});

test('watchPosition converts each native fix', () => {
  const listener = jest.fn();
  const unsubscribe = createIosLocation().watchPosition(listener);

  DeviceEventEmitter.emit('geolocationDidChange', NATIVE_POSITION);
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(EXPECTED_POSITION);
});

test('watchPosition requests updates for a stationary phone too', () => {
  const unsubscribe = createIosLocation().watchPosition(jest.fn());
  unsubscribe();

  const [options] = nativeModule.startObserving.mock.lastCall;
  expect(options.distanceFilter).toBe(0);
});

test.each([
  ['drops a fix at the same point after 29 s', 40.2, 29_000, 1],
  ['reports a fix at the same point after 30 s', 40.2, 30_000, 2],
  ['reports a fix 11 m away after 1 s', 40.2001, 1000, 2],
])('watchPosition %s', (_description, latitude, delayMs, expectedCallCount) => {
  const listener = jest.fn();
  const unsubscribe = createIosLocation().watchPosition(listener);
  DeviceEventEmitter.emit('geolocationDidChange', NATIVE_POSITION);

  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { ...NATIVE_POSITION.coords, latitude },
    timestamp: NATIVE_POSITION.timestamp + delayMs,
  });
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('watchPosition restarts the native updates after an error', () => {
  const unsubscribe = createIosLocation().watchPosition(jest.fn());

  DeviceEventEmitter.emit('geolocationError', { code: 2 });
  jest.runAllTimers();
  unsubscribe();

  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
});

test('unsubscribing after an error cancels the restart', () => {
  const unsubscribe = createIosLocation().watchPosition(jest.fn());
  DeviceEventEmitter.emit('geolocationError', { code: 2 });

  unsubscribe();
  jest.runAllTimers();

  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});

test('unsubscribing stops the native updates', () => {
  const unsubscribe = createIosLocation().watchPosition(jest.fn());

  unsubscribe();

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});
