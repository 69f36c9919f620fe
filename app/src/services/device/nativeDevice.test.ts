import { createFakeLifecycle } from '../../../test/fakes/fakeDeviceStatus';
import { createNativeDevice } from './nativeDevice';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getModel: () => 'Pixel 8',
  getSystemName: () => 'Android',
  getSystemVersion: () => '16',
}));

test('createUuid builds a version 4 UUID from crypto.getRandomValues', () => {
  const device = createNativeDevice(createFakeLifecycle());
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementationOnce(array => array.fill(0xff));

  expect(device.createUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

test('getDetails returns the app version, the model and the system', () => {
  const device = createNativeDevice(createFakeLifecycle());

  expect(device.getDetails()).toEqual({
    appVersion: '1.2.0',
    model: 'Pixel 8',
    systemName: 'Android',
    systemVersion: '16',
  });
});

test('getTimeZone follows a change made while the app was in the background', () => {
  const lifecycle = createFakeLifecycle();
  const device = createNativeDevice(lifecycle);
  lifecycle.setForeground(false);
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Atlantic/Azores' });

  lifecycle.setForeground(true);

  expect(device.getTimeZone()).toBe('Atlantic/Azores');
});
