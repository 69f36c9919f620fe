import NetInfo from '@react-native-community/netinfo';
import { createFakeLifecycle } from '../../../test/fakes/fakeDeviceStatus';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function setUpNetwork() {
  jest.clearAllMocks();
  const lifecycle = createFakeLifecycle();
  const network = createNativeNetwork(lifecycle);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return { network, lifecycle, emitState };
}

test.each([
  ['wifi', true, true],
  ['none', false, false],
  ['unknown', false, true],
])(
  'type %s with isConnected %s gives isOnline %s',
  (type, isConnected, expectedValue) => {
    const { network, emitState } = setUpNetwork();

    emitState({ type, isConnected });

    expect(network.isOnline()).toBe(expectedValue);
  },
);

test('a change from Wi-Fi to mobile data does not call the listener', () => {
  const { network, emitState } = setUpNetwork();
  const listener = jest.fn();
  network.subscribe(listener);

  emitState({ type: 'wifi', isConnected: true });
  emitState({ type: 'cellular', isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});

test('the reachability check against a third-party host is disabled', () => {
  setUpNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('the state is refreshed on return to the foreground', () => {
  const { lifecycle } = setUpNetwork();

  lifecycle.setForeground(false);
  lifecycle.setForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
