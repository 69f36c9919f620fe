import { AppState } from 'react-native';
import { createNativeLifecycle } from './nativeLifecycle';

function setUpLifecycle(initialStatus) {
  AppState.currentState = initialStatus;
  const lifecycle = createNativeLifecycle();
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  const receivedValues = [];
  lifecycle.subscribe(isForeground => receivedValues.push(isForeground));
  return { lifecycle, emitStatus, receivedValues };
}

test('isForeground is false after a background launch', () => {
  const { lifecycle } = setUpLifecycle('background');

  expect(lifecycle.isForeground()).toBe(false);
});

test('the inactive status counts as foreground', () => {
  const { lifecycle, emitStatus } = setUpLifecycle('active');

  emitStatus('inactive');

  expect(lifecycle.isForeground()).toBe(true);
});

test('the listener is called once for each change of value', () => {
  const { emitStatus, receivedValues } = setUpLifecycle('active');

  ['inactive', 'background', 'inactive', 'active'].forEach(emitStatus);

  expect(receivedValues).toEqual([false, true]);
});
