import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createNativeKeepAwake } from './nativeKeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('acquiring a lock keeps the screen on', () => {
  createNativeKeepAwake().acquireLock();

  expect(activateKeepAwake).toHaveBeenCalled();
});

test('releasing the only lock lets the screen turn off', () => {
  const releaseLock = createNativeKeepAwake().acquireLock();

  releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('the screen stays on while another lock is held', () => {
  const keepAwake = createNativeKeepAwake();
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
