import { SECOND_MS } from '@farol/core';
import type { ServerContext } from '../context';
import { describeError } from '../describeError';
import { createQueue } from './jobQueue';

export const EVERY_MINUTE = '* * * * *';

interface ScheduledTask {
  name: string;
  cron: string;
  /** After this long, the job of a killed worker no longer blocks the next run. */
  timeoutMs: number;
  runTask(): Promise<void>;
}

/** Runs a task at start-up and then on its schedule, on one worker at a time. A failed run is not retried. */
export async function scheduleTask(
  { jobQueue, database, logger }: ServerContext,
  { name, cron, timeoutMs, runTask }: ScheduledTask,
): Promise<void> {
  // The policy allows one active and one queued job, so a slow task causes no backlog.
  await createQueue(jobQueue, database, {
    name,
    policy: 'stately',
    retryLimit: 0,
    expireInSeconds: Math.ceil(timeoutMs / SECOND_MS),
  });
  await jobQueue.schedule(name, cron);
  await jobQueue.send(name, {});
  await jobQueue.work(name, () =>
    runTask().catch(error =>
      logger.error(
        { taskName: name, reason: describeError(error) },
        'scheduled task failed',
      ),
    ),
  );
}
