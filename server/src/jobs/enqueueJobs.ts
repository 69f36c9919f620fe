import { CompiledQuery } from 'kysely';
import type PgBoss from 'pg-boss';
import { notifyChannel } from '../database/notifyChannel';
import type { Database } from '../database/schema';

/** NOTIFY channel that carries the name of a queue that has new jobs. */
export const JOBS_ENQUEUED_CHANNEL = 'jobs_enqueued';

/** Inserts jobs and wakes the queue's workers. If `database` is a transaction, both take effect on commit. */
export async function enqueueJobs(
  jobQueue: PgBoss,
  database: Database,
  queueName: string,
  jobs: Omit<PgBoss.JobInsert, 'name'>[],
): Promise<void> {
  if (jobs.length === 0) {
    return;
  }
  const db: PgBoss.Db = {
    executeSql: (text, values) =>
      database.executeQuery(CompiledQuery.raw(text, values)),
  };
  await jobQueue.insert(
    jobs.map(job => ({ ...job, name: queueName })),
    { db },
  );
  await notifyChannel(database, JOBS_ENQUEUED_CHANNEL, queueName);
}
