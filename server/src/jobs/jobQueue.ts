import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { acquireLock } from '../database/acquireLock';
import type { Database, DatabaseTransaction } from '../database/schema';
import { NOTIFICATION_QUEUE } from '../notifications/notificationQueue';

const JOB_TABLE_LOCK_TIMEOUT_MS = 10_000;

/** Creating a queue writes to pg-boss's queue table and then locks it, which deadlocks if two processes do so at once. */
function runWithQueueLock(
  database: Database,
  operation: (transaction: DatabaseTransaction) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await acquireLock(transaction, 'create-queue');
    await operation(transaction);
  });
}

/**
 * Each queue is a partition of `job`. A connection that reads `job` while a partition is attached can
 * cache the old partition list and never see the queue. `PgBoss.createQueue` cannot take this lock.
 */
async function lockJobTable(transaction: DatabaseTransaction): Promise<void> {
  // Every worker waits behind a pending lock, which must therefore not wait for a whole backup.
  await sql`set local lock_timeout = ${sql.lit(
    JOB_TABLE_LOCK_TIMEOUT_MS,
  )}`.execute(transaction);
  try {
    await sql`lock table only pgboss.job in access exclusive mode`.execute(
      transaction,
    );
  } catch (error) {
    throw new Error(
      `pgboss.job could not be locked within ${JOB_TABLE_LOCK_TIMEOUT_MS} ms; if pg_dump is running, start the server after it ends`,
      { cause: error },
    );
  }
}

/** Has no effect if the queue exists. */
export async function createQueue(
  jobQueue: PgBoss,
  database: Database,
  queue: PgBoss.Queue,
): Promise<void> {
  if (await jobQueue.getQueue(queue.name)) {
    return;
  }
  const options = JSON.stringify({ policy: 'standard', ...queue });
  await runWithQueueLock(database, async transaction => {
    await lockJobTable(transaction);
    await sql`select pgboss.create_queue(${queue.name}, ${options})`.execute(
      transaction,
    );
  });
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
