import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { NOTIFICATION_QUEUE } from './notificationQueue';

export interface QueueStatistics {
  /** Jobs that are queued, running or waiting for a retry. */
  pendingJobCount: number;
  /** Jobs that have used all their retries and are not archived yet. */
  failedJobCount: number;
  /** The longest time from enqueue to gateway, over pending jobs and those completed in the last five minutes. */
  deliveryDelaySeconds: number;
}

/** Read from pg-boss's job table, so that any process reports on all workers. */
export function getQueueStatistics(
  database: Database,
): Promise<QueueStatistics> {
  return database
    .selectFrom(sql`pgboss.job`.as('job'))
    .select([
      sql<number>`(count(*) filter (where state < 'completed'))::integer`.as(
        'pendingJobCount',
      ),
      sql<number>`(count(*) filter (where state = 'failed'))::integer`.as(
        'failedJobCount',
      ),
      sql<number>`coalesce(extract(epoch from
        max(coalesce(completed_on, now()) - created_on)
        filter (where coalesce(completed_on, now()) > now() - interval '5 minutes')
      ), 0)::double precision`.as('deliveryDelaySeconds'),
    ])
    .where(sql<boolean>`name = ${NOTIFICATION_QUEUE.name}`)
    .executeTakeFirstOrThrow();
}
