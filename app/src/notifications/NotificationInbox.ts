import { getLevelRank, partitionItems } from '@farol/core';
import {
  notificationSchema,
  type Notification,
} from '@farol/core/notifications';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { BaseRuntime } from '../runtime/runtime';
import { isRedundant, shouldBeSilent } from './displayRules';
import { downloadItems } from './downloadItems';
import { createChannels } from './systemState';

const responseSchema = z.object({ items: z.array(z.unknown()) });

/** Shows each notification once, whichever paths deliver it, and acknowledges it afterwards. */
export class NotificationInbox {
  // The stream and a fetch can deliver one notification at the same time.
  private readonly runExclusively = pLimit(1);

  constructor(private readonly runtime: BaseRuntime) {}

  async fetchNotifications(): Promise<void> {
    const response = await this.runtime.apiClient.get('/notifications');
    const { items } = responseSchema.parse(response.data);
    await this.receiveNotifications(
      partitionItems(notificationSchema, items).validItems,
    );
  }

  /** A notification that is not shown stays unacknowledged, so the server delivers it again while it is valid. */
  async receiveNotifications(notifications: Notification[]): Promise<void> {
    const { apiClient, services } = this.runtime;
    if (
      notifications.length === 0 ||
      (await services.notifications.getPermission()) !== 'granted'
    ) {
      return;
    }
    await this.runExclusively(() => this.showNewNotifications(notifications));
    await Promise.all([
      apiClient.post('/notifications/ack', {
        notificationIds: notifications.map(({ id }) => id),
      }),
      downloadItems(this.runtime, notifications),
    ]);
  }

  private async showNewNotifications(
    notifications: Notification[],
  ): Promise<void> {
    await createChannels(this.runtime);
    const highestLevelFirst = [...notifications].sort(
      (first, second) => getLevelRank(second.level) - getLevelRank(first.level),
    );
    for (const notification of highestLevelFirst) {
      await this.showNotificationOnce(notification);
    }
  }

  private async showNotificationOnce(
    notification: Notification,
  ): Promise<void> {
    const { services, stores } = this.runtime;
    const { notifications: history, addNotification } =
      stores.receivedNotifications.getState();
    if (isRedundant(notification, history)) {
      return;
    }
    const now = services.clock.now();
    const isSilent = shouldBeSilent(notification, history, now);
    // Shown before it is recorded: after a crash in between, the repeat replaces it under the same id.
    await services.notifications.showNotification({
      ...notification,
      isSilent,
    });
    addNotification({
      ...notification,
      isSilent,
      receivedAt: now.toISOString(),
    });

    const superseded = history.find(
      ({ itemId }) => itemId === notification.itemId,
    );
    if (superseded) {
      await services.notifications.removeNotification(superseded.id);
    }
  }
}
