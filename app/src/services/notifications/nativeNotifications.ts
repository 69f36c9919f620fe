import { ALERT_LEVELS } from '@farol/core';
import { notificationSchema } from '@farol/core/notifications';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import type { PermissionStatus } from '../serviceTypes';
import { buildNotifeeNotification, CHANNELS } from './notifeeOptions';
import type { NotificationService } from './notificationService';
import { createPressBuffer } from './pressBuffer';

const ANDROID_13_API_LEVEL = 33;

const pressSchema = notificationSchema.pick({
  id: true,
  type: true,
  itemId: true,
});

function hasAndroidPermissionPrompt(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'denied';
    case AuthorizationStatus.DENIED:
      // Android also reports DENIED before its first prompt.
      return hasAndroidPermissionPrompt() ? 'denied' : 'blocked';
    default:
      return 'granted';
  }
}

async function requestPermission(): Promise<PermissionStatus> {
  const previousPermission = await getPermission();
  if (previousPermission !== 'denied') {
    return previousPermission;
  }
  if (Platform.OS === 'ios') {
    await notifee.requestPermission();
    return (await getPermission()) === 'granted' ? 'granted' : 'denied';
  }
  // Unlike notifee, PermissionsAndroid reports that the system no longer shows the prompt.
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
  );
  return result === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN
    ? 'blocked'
    : getPermission();
}

/** Must be called while the entry point is evaluated, because it registers notifee's background handler. */
export function createNativeNotifications(): NotificationService {
  const pressBuffer = createPressBuffer();
  // The press that launches the app is reported both as an event and as the initial notification.
  const pressedIds = new Set<string>();

  function handlePress(notification: NotifeeNotification | undefined): void {
    const press = pressSchema.safeParse(notification?.data).data;
    if (press && !pressedIds.has(press.id)) {
      pressedIds.add(press.id);
      pressBuffer.emitPress(press);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    createChannels: names =>
      notifee.createChannels(
        CHANNELS.map(channel => ({ ...channel, name: names[channel.id] })),
      ),
    async listBlockedLevels() {
      const channels = await notifee.getChannels();
      return ALERT_LEVELS.filter(level =>
        channels.some(({ id, blocked }) => id === level && blocked),
      );
    },
    async showNotification(notification) {
      await notifee.displayNotification(buildNotifeeNotification(notification));
    },
    removeNotification: notificationId =>
      notifee.cancelDisplayedNotification(notificationId),
    subscribeToPresses(listener) {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
      return pressBuffer.subscribeToPresses(listener);
    },
  };
}
