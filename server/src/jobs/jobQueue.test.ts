import { sql } from 'kysely';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { waitUntil } from '../../test/waitUntil';
import { createQueue } from './jobQueue';

const environment = setUpEnvironment();

async function listPendingJobTableLocks() {
  const { rows } = await sql`
    select mode from pg_locks join pg_stat_activity using (pid)
    where datname = current_database() and relation = 'pgboss.job'::regclass and not granted
  `.execute(environment.context.database);
  return rows;
}

test('createQueue stores the options of the queue', async () => {
  const { jobQueue, database } = environment.context;
  const queue = {
    name: 'example',
    policy: 'stately',
    retryLimit: 3,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 45,
  } as const;

  await createQueue(jobQueue, database, queue);

  expect(await jobQueue.getQueue('example')).toMatchObject(queue);
});

test('createQueue waits while another connection reads the job table', async () => {
  const { jobQueue, database } = environment.context;
  const reader = await database.startTransaction().execute();
  await sql`select from pgboss.job`.execute(reader);

  const creation = createQueue(jobQueue, database, { name: 'example' });

  try {
    await waitUntil(async () =>
      expect(await listPendingJobTableLocks()).toContainEqual({
        mode: 'AccessExclusiveLock',
      }),
    );
  } finally {
    await reader.commit().execute();
    await creation;
  }
});

test('createQueue does not wait for a reader if the queue exists', async () => {
  const { jobQueue, database } = environment.context;
  await createQueue(jobQueue, database, { name: 'example' });

  await database.transaction().execute(async reader => {
    await sql`select from pgboss.job`.execute(reader);

    await expect(
      createQueue(jobQueue, database, { name: 'example' }),
    ).resolves.toBeUndefined();
  });
});

test('createQueue fails if the job table lock times out', async () => {
  const { jobQueue, database } = environment.context;

  await database.transaction().execute(async reader => {
    await sql`select from pgboss.job`.execute(reader);

    await expect(
      createQueue(jobQueue, database, { name: 'example' }),
    ).rejects.toThrow('pgboss.job could not be locked within 10000 ms');
  });
});
