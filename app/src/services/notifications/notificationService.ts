import type { AlertLevel } from '@farol/core';
import type { Notification } from '@farol/core/notifications';
import type { PermissionStatus, Unsubscribe } from '../serviceTypes';

/** Android's notification channels. `connection` holds the foreground service's notification. */
export type ChannelId = AlertLevel | 'withdrawal' | 'connection';

export interface LocalNotification extends Notification {
  /** Shown without sound or vibration. */
  isSilent: boolean;
}

export type NotificationPress = Pick<Notification, 'id' | 'type' | 'itemId'>;

export interface NotificationService {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** A first refusal gives `denied`, also on iOS, because the caller opens the system settings on `blocked`. */
  requestPermission(): Promise<PermissionStatus>;
  /** Creates the channels, or renames them. Must precede `showNotification`. */
  createChannels(names: Record<ChannelId, string>): Promise<void>;
  /** The levels whose channel the user has turned off in the system settings. */
  listBlockedLevels(): Promise<AlertLevel[]>;
  showNotification(notification: LocalNotification): Promise<void>;
  removeNotification(notificationId: string): Promise<void>;
  /** `listener` also receives a press from before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
}
