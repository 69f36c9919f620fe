import type { AlertLevel } from '@farol/core';
import type {
  ChannelId,
  LocalNotification,
  NotificationPress,
  NotificationService,
} from '../../src/services/notifications/notificationService';
import { createPressBuffer } from '../../src/services/notifications/pressBuffer';
import type { PermissionStatus } from '../../src/services/serviceTypes';

export interface FakeNotifications extends NotificationService {
  permission: PermissionStatus;
  /** What the user answers when prompted. */
  promptResult: PermissionStatus;
  channelNames: Record<ChannelId, string> | null;
  blockedLevels: AlertLevel[];
  /** Every call of `showNotification`. */
  shownNotifications: LocalNotification[];
  /** The notifications that have been neither pressed nor removed. */
  visibleNotifications: LocalNotification[];
  pressNotification(press: NotificationPress): void;
}

export function createFakeNotifications(): FakeNotifications {
  const pressBuffer = createPressBuffer();
  const notifications: FakeNotifications = {
    permission: 'denied',
    promptResult: 'granted',
    channelNames: null,
    blockedLevels: [],
    shownNotifications: [],
    visibleNotifications: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'denied') {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    async createChannels(names) {
      notifications.channelNames = names;
    },
    listBlockedLevels: async () => notifications.blockedLevels,
    async showNotification(notification) {
      if (!notifications.channelNames) {
        throw new Error(`channel "${notification.level}" does not exist`);
      }
      notifications.shownNotifications.push(notification);
      notifications.visibleNotifications.push(notification);
    },
    async removeNotification(notificationId) {
      notifications.visibleNotifications =
        notifications.visibleNotifications.filter(
          ({ id }) => id !== notificationId,
        );
    },
    subscribeToPresses: pressBuffer.subscribeToPresses,
    pressNotification(press) {
      notifications.removeNotification(press.id);
      pressBuffer.emitPress(press);
    },
  };
  return notifications;
}
