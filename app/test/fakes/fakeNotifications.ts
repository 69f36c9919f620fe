import type { NotificationService } from '../../src/services/notifications/notificationService';
import type { PermissionStatus } from '../../src/services/serviceTypes';

export interface FakeNotifications extends NotificationService {
  permission: PermissionStatus;
  /** What the user answers when prompted. */
  promptResult: PermissionStatus;
}

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    permission: 'denied',
    promptResult: 'granted',
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'denied') {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
  };
  return notifications;
}
