import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { acquireLock } from '../database/acquireLock';
import type { Database } from '../database/schema';
import { NOTIFICATION_QUEUE } from '../notifications/notificationQueue';

/** Creating a queue writes to pg-boss's queue table and then locks it, which deadlocks if two processes do so at once. */
function runWithQueueLock(
  database: Database,
  operation: () => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await acquireLock(transaction, 'create-queue');
    await operation();
  });
}

/** Has no effect if the queue exists. */
export function createQueue(
  jobQueue: PgBoss,
  database: Database,
  queue: PgBoss.Queue,
): Promise<void> {
  return runWithQueueLock(database, () =>
    jobQueue.createQueue(queue.name, queue),
  );
}

export async function startJobQueue(
  config: Config,
  logger: Logger,
  database: Database,
): Promise<PgBoss> {
  const isWorker = config.PROCESS_ROLE !== 'api';
  const jobQueue = new PgBoss({
    connectionString: config.DATABASE_URL,
    max: 3,
    schedule: isWorker,
    supervise: isWorker,
    cronMonitorIntervalSeconds: 10,
    // Maintenance is what releases the jobs of a killed worker.
    maintenanceIntervalSeconds: 10,
    deleteAfterDays: 1,
  });
  jobQueue.on('error', error =>
    logger.error({ reason: error.message }, 'job queue failed'),
  );
  // Starting creates pg-boss's internal queue.
  await runWithQueueLock(database, () => jobQueue.start());
  // Every process can enqueue notifications, and pg-boss silently drops a job whose queue does not exist.
  await createQueue(jobQueue, database, NOTIFICATION_QUEUE);
  return jobQueue;
}
