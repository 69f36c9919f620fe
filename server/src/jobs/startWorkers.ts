import type PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { DatabaseListener } from '../database/DatabaseListener';
import { describeError } from '../describeError';
import { JOBS_ENQUEUED_CHANNEL } from './enqueueJobs';

interface WorkerOptions<Data> {
  queueName: string;
  workerCount: number;
  runJob(job: PgBoss.Job<Data>): Promise<void>;
}

/** Starts workers that take a job as soon as `enqueueJobs` commits it. pg-boss's polling finds the retries. */
export async function startWorkers<Data>(
  { config, logger, jobQueue, shutdownController }: ServerContext,
  { queueName, workerCount, runJob }: WorkerOptions<Data>,
): Promise<void> {
  const workerIds: string[] = [];
  const wakeWorkers = (): void =>
    workerIds.forEach(workerId => jobQueue.notifyWorker(workerId));

  async function runJobs(jobs: PgBoss.Job<Data>[]): Promise<void> {
    // Unless it is woken, a worker sleeps for the polling interval after each job.
    wakeWorkers();
    try {
      await Promise.all(jobs.map(runJob));
    } catch (error) {
      const reason = describeError(error);
      logger.warn({ queueName, reason }, 'job failed');
      // pg-boss stores every field of the error, and those of a PostgreSQL error can hold row values.
      throw new Error(reason);
    }
  }

  const listener = new DatabaseListener(config.DATABASE_URL, logger);
  listener.addSubscription({
    channel: JOBS_ENQUEUED_CHANNEL,
    onMessage(changedQueueName) {
      if (changedQueueName === queueName) {
        wakeWorkers();
      }
    },
    onReconnect: wakeWorkers,
  });
  shutdownController.signal.addEventListener('abort', () => listener.stop());
  await listener.start();

  while (workerIds.length < workerCount) {
    workerIds.push(await jobQueue.work(queueName, runJobs));
  }
}
