import { once } from 'node:events';
import http from 'node:http';
import { getDistrict, HOUR_MS } from '@farol/core';
import { buildDeviceState } from '@farol/core/test';
import { sql } from 'kysely';
import { Client } from 'pg';
import { seedDevices } from '../../test/seedDevices';
import {
  spawnServer,
  waitUntilWorkerHasStarted,
} from '../../test/serverProcess';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { connectStream, listenOnLoopback } from '../../test/streamClient';
import { waitUntil } from '../../test/waitUntil';
import { DEVICES_PER_BATCH } from './planBatches';
import { getQueueStatistics } from './queueStatistics';

const PROCESS_TIMEOUT_MS = 90_000;
jest.setTimeout(2 * PROCESS_TIMEOUT_MS);

const processes = [];
// Registered first, so that the processes end before their database is dropped.
afterEach(() =>
  Promise.all(processes.splice(0).map(child => child.stop('SIGKILL'))),
);

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

const DEVICE_COUNT = DEVICES_PER_BATCH + 1;
/** The only device of the last batch. */
let device;

beforeEach(async () => {
  environment.clock.setTime(new Date().toISOString());
  await seedDevices(environment.context.database, DEVICES_PER_BATCH, [
    getDistrict('06'),
  ]);
  device = await driver.registerDevice();
});

function startProcess(role) {
  const child = spawnServer(environment, role);
  processes.push(child);
  return child;
}

function ingestRedWarning() {
  return driver.ingestWarnings([
    {
      level: 'red',
      startTime: new Date().toISOString(),
      endTime: new Date(Date.now() + HOUR_MS).toISOString(),
    },
  ]);
}

async function countNotifications() {
  const { rows } =
    await sql`select count(*)::integer from notification`.execute(
      environment.context.database,
    );
  return rows[0].count;
}

describe('with a worker process in the middle of a fan-out', () => {
  let worker;
  let apiUrl;
  let stream;
  let lockHolder;

  beforeEach(async () => {
    apiUrl = await listenOnLoopback(driver.server);
    stream = await connectStream(apiUrl, device.token);
    await ingestRedWarning();
    // This uncommitted row blocks every batch that contains `device`.
    lockHolder = new Client(environment.context.config.DATABASE_URL);
    await lockHolder.connect();
    await lockHolder.query(`
      begin;
      insert into notification select ${DEVICE_COUNT}, key, level from notification_item
    `);
    worker = startProcess('worker');
    await waitUntilWorkerHasStarted(environment);
    await waitUntil(
      async () => expect(await countNotifications()).toBe(DEVICES_PER_BATCH),
      PROCESS_TIMEOUT_MS,
    );
  });
  afterEach(() => lockHolder.end());

  /** Unblocks the batches, and ages the running jobs so that the test need not wait for their expiry. */
  function resumeFanOut() {
    return lockHolder.query(`
      rollback;
      update pgboss.job set started_on = started_on - expire_in where state = 'active'
    `);
  }

  function waitUntilQueueIsEmpty() {
    return waitUntil(
      async () =>
        expect(
          await getQueueStatistics(environment.context.database),
        ).toMatchObject({ pendingJobCount: 0 }),
      PROCESS_TIMEOUT_MS,
    );
  }

  test('SIGKILL loses nothing, and the phone receives no duplicate', async () => {
    await worker.stop('SIGKILL');
    await resumeFanOut();
    await environment.context.jobQueue.expire();

    startProcess('worker');
    await waitUntilQueueIsEmpty();

    expect(await countNotifications()).toBe(DEVICE_COUNT);
    await waitUntil(() => expect(stream.notifications).toHaveLength(1));
  });

  test('SIGTERM completes the running batches and exits with status 0', async () => {
    const exitCode = worker.stop('SIGTERM');
    await lockHolder.query('rollback');

    expect(await exitCode).toBe(0);
    expect(await countNotifications()).toBe(DEVICE_COUNT);
    await waitUntil(() => expect(stream.notifications).toHaveLength(1));
  });

  test('terminating every PostgreSQL connection loses nothing', async () => {
    await lockHolder.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
    `);
    await stream.closeCode;
    const reconnectedStream = await connectStream(apiUrl, device.token);

    await resumeFanOut();
    await waitUntilQueueIsEmpty();

    expect(await countNotifications()).toBe(DEVICE_COUNT);
    await waitUntil(() =>
      expect(
        new Set(reconnectedStream.notifications.map(({ id }) => id)).size,
      ).toBe(1),
    );
  });
});

test('a phone whose API process is killed gets the notification from another one', async () => {
  const api = startProcess('api');
  const stream = await connectStream(await api.apiUrl, device.token);
  await ingestRedWarning();

  await api.stop('SIGKILL');
  await stream.closeCode;
  await driver.runJobs();

  expect(await device.listNotifications()).toMatchObject([{ level: 'red' }]);
});

test('SIGTERM lets an API process complete a request in flight and exit with status 0', async () => {
  const api = startProcess('api');
  const apiUrl = await api.apiUrl;
  const stream = await connectStream(apiUrl, device.token);
  const request = http.request(`${apiUrl}/device`, {
    method: 'PUT',
    headers: {
      'x-device-id': device.id,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = api.stop('SIGTERM');
  await stream.closeCode;
  const [response] = await once(
    request.end(JSON.stringify(buildDeviceState())),
    'response',
  );

  expect([response.statusCode, await exitCode]).toEqual([204, 0]);
});
