import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeStorage } from './nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../test/fakes/fakeStorage').createFakeStorage(),
);

function delayNextWrite() {
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, 10));
      AsyncStorage.entries.set(key, value);
    });
}

test('a slow write does not overwrite a later one', async () => {
  delayNextWrite();

  nativeStorage.setItem('key', 'earlier');
  nativeStorage.setItem('key', 'later');
  await jest.runAllTimersAsync();

  expect(await nativeStorage.getItem('key')).toBe('later');
});

test('a slow write does not undo a later removal', async () => {
  delayNextWrite();

  nativeStorage.setItem('key', 'earlier');
  nativeStorage.removeItem('key');
  await jest.runAllTimersAsync();

  expect(await nativeStorage.getItem('key')).toBeNull();
});
