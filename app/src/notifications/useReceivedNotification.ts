import { useStore } from 'zustand';
import { useStores } from '../runtime/RuntimeContext';
import type { ReceivedNotification } from '../stores/receivedNotificationsStore';

/** Returns the latest notification that this phone has shown for the item. */
export function useReceivedNotification(
  itemId: string,
): ReceivedNotification | undefined {
  return useStore(useStores().receivedNotifications, state =>
    state.notifications.find(notification => notification.itemId === itemId),
  );
}
