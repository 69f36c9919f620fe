import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@farol/core';
import type { ServerContext } from '../context';
import {
  excludeFromRetry,
  type PendingNotification,
} from './notificationQueries';

const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Passes a job's notifications to the gateway, and rejects if any is refused or times out.
 * Success writes nothing, so the retry of a killed job sends its unacknowledged rows again, under the same ids.
 */
export async function sendNotifications(
  { database, pushGateway }: ServerContext,
  jobId: string,
  pendingNotifications: PendingNotification[],
): Promise<void> {
  const sentNotifications: PendingNotification[] = [];
  let refusal: unknown;

  async function sendNotification(pending: PendingNotification): Promise<void> {
    const { title, body, itemId, ...options } = pending.notification;
    try {
      await pushGateway.send(pending.deviceId, title, body, itemId, options);
      sentNotifications.push(pending);
    } catch (error) {
      refusal = error;
    }
  }

  await Promise.race([
    Promise.all(pendingNotifications.map(sendNotification)),
    sleep(SEND_TIMEOUT_MS, undefined, { ref: false }),
  ]);

  const failedCount = pendingNotifications.length - sentNotifications.length;
  if (failedCount > 0) {
    await excludeFromRetry(database, jobId, sentNotifications);
    throw new Error(
      `${failedCount} of ${pendingNotifications.length} sends failed`,
      {
        cause: refusal ?? `no result within ${SEND_TIMEOUT_MS} ms`,
      },
    );
  }
}
