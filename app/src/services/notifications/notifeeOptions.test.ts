import notifee, { AndroidGroupAlertBehavior } from '@notifee/react-native';
import { Platform } from 'react-native';
import { buildNotification } from '../../../test/notificationServer';
import { buildNotifeeNotification, CHANNELS } from './notifeeOptions';

// Only the native module is replaced, so that notifee's own validation runs.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    displayNotification: async () => {},
  };
  return jest.requireActual('@notifee/react-native');
});

function buildForPlatform(platform, overrides = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  return buildNotifeeNotification(
    buildNotification({ isSilent: false, ...overrides }),
  );
}

describe.each(['android', 'ios'])('on %s notifee accepts', platform => {
  test.each([
    ['a red warning', { level: 'red' }],
    ['a silent warning', { isSilent: true }],
    ['a withdrawal', { type: 'withdrawal', isSilent: true }],
  ])('%s', async (_, overrides) => {
    await expect(
      notifee.displayNotification(buildForPlatform(platform, overrides)),
    ).resolves.toBe('notification-1');
  });
});

test('notifee accepts the channels', () => {
  const channels = CHANNELS.map(channel => ({ ...channel, name: channel.id }));

  expect(() => notifee.createChannels(channels)).not.toThrow();
});

test.each([
  ['warning', 'orange'],
  ['withdrawal', 'withdrawal'],
])('on Android an orange %s uses the channel "%s"', (type, expected) => {
  expect(buildForPlatform('android', { type }).android.channelId).toBe(
    expected,
  );
});

test('on Android a silent notification defers its sound to the group summary', () => {
  expect(buildForPlatform('android', { isSilent: true }).android).toMatchObject(
    {
      groupId: 'orange',
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    },
  );
});

test.each([
  ['android', 'Visibility &lt;100 m<br>IPMA'],
  ['ios', 'Visibility <100 m\nIPMA'],
])("on %s a provider's text stays text", (platform, expected) => {
  const { body } = buildForPlatform(platform, {
    body: 'Visibility <100 m\nIPMA',
  });

  expect(body).toBe(expected);
});

test('on iOS red sounds and is time sensitive', () => {
  expect(buildForPlatform('ios', { level: 'red' }).ios).toMatchObject({
    sound: 'default',
    interruptionLevel: 'timeSensitive',
  });
});

test('on iOS a silent notification has no sound', () => {
  expect(buildForPlatform('ios', { isSilent: true }).ios).not.toHaveProperty(
    'sound',
  );
});
