import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@farol/core';
import { insertItem } from './itemQueries';
import { matchActiveWildfires, matchDeferredItems } from './matchQueries';
import {
  enqueueNotificationJobs,
  type EnqueueContext,
} from './notificationQueue';
import { renderTestTexts } from './renderTexts';

const TEST_LEVEL = 'yellow';
const TEST_VALIDITY_MS = 30 * MINUTE_MS;

/** Sends what a device's new settings make due: a burning wildfire that is now in range, or a deferred warning. */
export async function notifyUpdatedDevice(
  { transaction, jobQueue, now }: EnqueueContext,
  deviceKey: number,
): Promise<void> {
  const jobId = randomUUID();
  const range = { firstKey: deviceKey, lastKey: deviceKey };
  const batch = { transaction, range, jobId, now };
  const notificationCount =
    (await matchActiveWildfires(batch)) + (await matchDeferredItems(batch));
  if (notificationCount > 0) {
    await enqueueNotificationJobs(jobQueue, transaction, [
      { id: jobId, type: 'send', urgency: 'red', range },
    ]);
  }
}

/** Goes through the queue and the gateway, so that its arrival proves the whole path. */
export async function enqueueTestNotification(
  { transaction, jobQueue, now }: EnqueueContext,
  deviceKey: number,
): Promise<void> {
  const jobId = randomUUID();
  const itemKey = await insertItem(transaction, 'test', {
    itemId: randomUUID(),
    level: TEST_LEVEL,
    expiresAt: new Date(now.getTime() + TEST_VALIDITY_MS),
    texts: renderTestTexts(),
  });
  await transaction
    .insertInto('notification')
    .values({ deviceKey, itemKey, level: TEST_LEVEL, jobId })
    .execute();
  await enqueueNotificationJobs(jobQueue, transaction, [
    {
      id: jobId,
      type: 'send',
      urgency: TEST_LEVEL,
      range: { firstKey: deviceKey, lastKey: deviceKey },
    },
  ]);
}
