import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const PRESS = { id: 'notification-1', type: 'warning', itemId: 'warning-1' };

function emitBackgroundEvent(type, data) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification: { data } } });
}

async function collectPresses(service) {
  const presses = [];
  service.subscribeToPresses(press => presses.push(press));
  await jest.advanceTimersByTimeAsync(0);
  return presses;
}

function setPlatform(platform, version) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function queueAuthorizationStatus(status) {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
}

test.each([
  ['ios', '18.0', 'NOT_DETERMINED', 'denied'],
  ['ios', '18.0', 'DENIED', 'blocked'],
  ['android', 33, 'DENIED', 'denied'],
  ['android', 32, 'DENIED', 'blocked'],
  ['android', 33, 'AUTHORIZED', 'granted'],
])(
  'on %s %s the status %s maps to %s',
  async (platform, version, status, expected) => {
    setPlatform(platform, version);
    queueAuthorizationStatus(status);

    expect(await createNativeNotifications().getPermission()).toBe(expected);
  },
);

test('a prompt that Android no longer shows gives "blocked"', async () => {
  setPlatform('android', 33);
  queueAuthorizationStatus('DENIED');
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('never_ask_again');

  expect(await createNativeNotifications().requestPermission()).toBe('blocked');
});

test('refusing the iOS prompt gives "denied"', async () => {
  setPlatform('ios', '18.0');
  queueAuthorizationStatus('NOT_DETERMINED');
  queueAuthorizationStatus('DENIED');

  expect(await createNativeNotifications().requestPermission()).toBe('denied');
});

test('a prompt that iOS no longer shows gives "blocked"', async () => {
  setPlatform('ios', '18.0');
  queueAuthorizationStatus('DENIED');

  expect(await createNativeNotifications().requestPermission()).toBe('blocked');
});

test('listBlockedLevels returns only the blocked channels of levels', async () => {
  notifee.getChannels.mockResolvedValueOnce([
    { id: 'red', blocked: true },
    { id: 'yellow', blocked: false },
    { id: 'connection', blocked: true },
  ]);

  expect(await createNativeNotifications().listBlockedLevels()).toEqual([
    'red',
  ]);
});

test('a press from before the subscription is delivered', async () => {
  const service = createNativeNotifications();

  await emitBackgroundEvent(EventType.PRESS, PRESS);

  expect(await collectPresses(service)).toEqual([PRESS]);
});

test('the initial notification is delivered as a press', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: PRESS },
  });

  expect(await collectPresses(createNativeNotifications())).toEqual([PRESS]);
});

test('a press that is also the initial notification is delivered once', async () => {
  const service = createNativeNotifications();
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: PRESS },
  });

  await emitBackgroundEvent(EventType.PRESS, PRESS);

  expect(await collectPresses(service)).toHaveLength(1);
});

test.each([
  ['a dismissal', EventType.DISMISSED, PRESS],
  ["a press on the foreground service's notification", EventType.PRESS, {}],
])('%s opens nothing', async (_, eventType, data) => {
  const service = createNativeNotifications();

  await emitBackgroundEvent(eventType, data);

  expect(await collectPresses(service)).toEqual([]);
});
