import { getAgeMs, getLevelRank, SECOND_MS } from '@farol/core';
import type { Notification } from '@farol/core/notifications';
import type { ReceivedNotification } from '../stores/receivedNotificationsStore';

/** The notifications of one publication arrive within seconds, and the feeds are read a minute or more apart. */
export const PUBLICATION_WINDOW_MS = 30 * SECOND_MS;

function hasSameTypeAndAtLeastLevel(
  earlier: Notification,
  { type, level }: Notification,
): boolean {
  return (
    earlier.type === type && getLevelRank(earlier.level) >= getLevelRank(level)
  );
}

/** True for a repeated delivery, and for a level that arrives after a higher level of its item. */
export function isRedundant(
  notification: Notification,
  history: readonly Notification[],
): boolean {
  return history.some(
    earlier =>
      earlier.itemId === notification.itemId &&
      hasSameTypeAndAtLeastLevel(earlier, notification),
  );
}

/** One publication sounds once, but a level never silences a higher one, nor a warning a wildfire. */
export function shouldBeSilent(
  notification: Notification,
  history: readonly ReceivedNotification[],
  now: Date,
): boolean {
  switch (notification.type) {
    case 'withdrawal':
      return true;
    case 'test':
      return false;
    default:
      return history.some(
        earlier =>
          !earlier.isSilent &&
          hasSameTypeAndAtLeastLevel(earlier, notification) &&
          // The age is negative after the clock was set back.
          Math.abs(getAgeMs(earlier.receivedAt, now)) < PUBLICATION_WINDOW_MS,
      );
  }
}
