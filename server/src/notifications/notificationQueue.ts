import { getLevelRank, type AlertLevel } from '@farol/core';
import type PgBoss from 'pg-boss';
import type { Database, DatabaseTransaction } from '../database/schema';
import { enqueueJobs } from '../jobs/enqueueJobs';

export const NOTIFICATION_QUEUE: PgBoss.Queue = {
  name: 'notifications',
  // The delay doubles from 1 s, so the last retry is about a day later.
  retryLimit: 16,
  retryDelay: 1,
  retryBackoff: true,
  // After this long, the job of a killed worker is retried.
  expireInSeconds: 30,
};

/** Device keys from `firstKey` to `lastKey`, inclusive. Jobs hold no device id, because they outlive a reset. */
export interface DeviceRange {
  firstKey: number;
  lastKey: number;
}

/** Items that changed in one transaction and have the same urgency. */
interface FanOutTask {
  type: 'fanOut';
  itemKeys: number[];
}

export type FanOutBatchType =
  | 'matchConnected'
  | 'matchAll'
  | 'matchWithdrawals';

/** Inserts the notifications for a range of devices and sends them. For `send`, they are already inserted. */
export type BatchTask = { range: DeviceRange } & (
  | {
      type: FanOutBatchType;
      itemKeys: number[];
    }
  | { type: 'matchDeferred' | 'send' }
);

/** Withdrawal notices are the only silent notifications. */
export type Urgency = AlertLevel | 'silent';

export type NotificationJob = (FanOutTask | BatchTask) & { urgency: Urgency };

const TASK_PRIORITIES: Record<NotificationJob['type'], number> = {
  fanOut: 3,
  send: 2,
  matchConnected: 2,
  matchDeferred: 1,
  matchAll: 0,
  matchWithdrawals: 0,
};

/** Orders by urgency, then by task. Workers take the highest value first. */
function getJobPriority({ urgency, type }: NotificationJob): number {
  const urgencyRank = urgency === 'silent' ? 0 : getLevelRank(urgency);
  return urgencyRank * 10 + TASK_PRIORITIES[type];
}

export function enqueueNotificationJobs(
  jobQueue: PgBoss,
  database: Database,
  jobs: (NotificationJob & { id?: string })[],
): Promise<void> {
  return enqueueJobs(
    jobQueue,
    database,
    NOTIFICATION_QUEUE.name,
    jobs.map(({ id, ...data }) => ({
      id,
      data,
      priority: getJobPriority(data),
    })),
  );
}

/** A change and its jobs commit in one transaction, so neither exists without the other. */
export interface EnqueueContext {
  transaction: DatabaseTransaction;
  jobQueue: PgBoss;
  now: Date;
}

export async function enqueueFanOut(
  { jobQueue, transaction }: EnqueueContext,
  urgency: Urgency,
  items: { key: number }[],
): Promise<void> {
  if (items.length > 0) {
    await enqueueNotificationJobs(jobQueue, transaction, [
      { type: 'fanOut', urgency, itemKeys: items.map(item => item.key) },
    ]);
  }
}
