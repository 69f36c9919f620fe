import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { NOTIFICATION_QUEUE } from '../notifications/notificationQueue';

export async function startJobQueue(
  config: Config,
  logger: Logger,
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
  await jobQueue.start();
  // Every process can enqueue notifications, and pg-boss silently drops a job whose queue does not exist.
  await jobQueue.createQueue(NOTIFICATION_QUEUE.name, NOTIFICATION_QUEUE);
  return jobQueue;
}
