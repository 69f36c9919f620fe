import { timestampSchema } from '@farol/core';
import { notificationSchema } from '@farol/core/notifications';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStoredListSchema } from './storedListSchema';

/** A count and not an age, so that a wrong clock cannot discard entries that deduplication needs. */
const MAX_STORED_NOTIFICATION_COUNT = 300;

const receivedNotificationSchema = notificationSchema.extend({
  receivedAt: timestampSchema,
  isSilent: z.boolean(),
});
export type ReceivedNotification = z.infer<typeof receivedNotificationSchema>;

const stateSchema = z.object({
  /** The notifications that were shown, newest first. */
  notifications: createStoredListSchema(receivedNotificationSchema),
});
type ReceivedNotificationsState = z.infer<typeof stateSchema>;

interface ReceivedNotificationsActions {
  addNotification(notification: ReceivedNotification): void;
}

export type ReceivedNotificationsStore = StoreApi<
  ReceivedNotificationsState & ReceivedNotificationsActions
>;

export function createReceivedNotificationsStore(
  storage: StateStorage,
): Promise<ReceivedNotificationsStore> {
  return createPersistedStore<
    ReceivedNotificationsState,
    ReceivedNotificationsActions
  >(storage, {
    key: STORE_KEYS.receivedNotifications,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      addNotification: notification =>
        setState({
          notifications: [notification, ...getState().notifications].slice(
            0,
            MAX_STORED_NOTIFICATION_COUNT,
          ),
        }),
    }),
  });
}
