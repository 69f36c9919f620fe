import { getDistrict } from '@farol/core';
import { sql } from 'kysely';
import { seedDevices } from '../../test/seedDevices';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { connectStream, listenOnLoopback } from '../../test/streamClient';
import { waitUntil } from '../../test/waitUntil';
import { NOTIFICATION_QUEUE } from './notificationQueue';
import {
  runNotificationJob,
  startNotificationWorkers,
} from './notificationWorkers';
import { DEVICES_PER_BATCH } from './planBatches';
import { getQueueStatistics } from './queueStatistics';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

const getWorkerContext = () => ({
  ...environment.context,
  pushGateway: driver.gateway,
});
const getStatistics = () => getQueueStatistics(environment.context.database);
const seedCoimbraDevices = deviceCount =>
  seedDevices(environment.context.database, deviceCount, [getDistrict('06')]);

async function fetchJob() {
  const [job] = await environment.context.jobQueue.fetch(
    NOTIFICATION_QUEUE.name,
  );
  return job;
}

async function runWorkersUntilIdle() {
  await startNotificationWorkers(getWorkerContext());
  await waitUntil(
    async () => expect((await getStatistics()).pendingJobCount).toBe(0),
    45_000,
  );
}

test('two workers that run the same fan-out at once send each notification once', async () => {
  const deviceCount = DEVICES_PER_BATCH + 1;
  await seedCoimbraDevices(deviceCount);
  await driver.ingestWarnings([{ level: 'red' }]);
  await sql`
    insert into pgboss.job (name, data, priority) select name, data, priority from pgboss.job
  `.execute(environment.context.database);

  await runWorkersUntilIdle();

  const deviceIds = driver.gateway.sends.map(send => send.deviceId);
  expect([deviceIds.length, new Set(deviceIds).size]).toEqual([
    deviceCount,
    deviceCount,
  ]);
});

test('a red warning is sent to every device before a running yellow fan-out continues', async () => {
  await seedCoimbraDevices(DEVICES_PER_BATCH + 1);
  await driver.ingestWarnings([{ level: 'yellow' }]);
  while (driver.gateway.sends.length === 0) {
    await driver.runNextJob();
  }

  await driver.deliverWarnings([
    { level: 'yellow' },
    { level: 'red', hazard: 'wind' },
  ]);

  const levels = driver.gateway.sends.map(send => send.level);
  expect(levels.filter((level, index) => level !== levels[index - 1])).toEqual([
    'yellow',
    'red',
    'yellow',
  ]);
});

test('a connected device is served first, and once', async () => {
  const offlineDevice = await driver.registerDevice();
  const connectedDevice = await driver.registerDevice();
  await connectStream(
    await listenOnLoopback(driver.server),
    connectedDevice.token,
  );

  await driver.deliverWarnings([{ level: 'red' }]);

  expect(driver.gateway.sends.map(send => send.deviceId)).toEqual([
    connectedDevice.id,
    offlineDevice.id,
  ]);
});

test.each(['refusal', 'timeout'])(
  'after a gateway %s, only the failed send is retried',
  async fault => {
    const failingDevice = await driver.registerDevice();
    const otherDevice = await driver.registerDevice();
    const faults = [fault];
    driver.gateway.getFault = deviceId =>
      (deviceId === failingDevice.id && faults.pop()) || 'none';
    await driver.ingestWarnings([{ level: 'red' }]);

    await runWorkersUntilIdle();

    expect(driver.gateway.sends.map(send => send.deviceId)).toEqual([
      otherDevice.id,
      failingDevice.id,
    ]);
  },
);

describe('when a batch that has sent its notifications is run again', () => {
  let device;
  let batchJob;
  beforeEach(async () => {
    device = await driver.registerDevice();
    await driver.ingestWarnings([{ level: 'red' }]);
    await driver.runNextJob();
    batchJob = await fetchJob();
    await runNotificationJob(getWorkerContext(), batchJob);
  });

  test('an unacknowledged notification is repeated under the same id', async () => {
    await runNotificationJob(getWorkerContext(), batchJob);

    expect(device.sends).toEqual([device.sends[0], device.sends[0]]);
  });

  test('an acknowledged notification is not repeated', async () => {
    await device.acknowledgeNotifications(device.sends);

    await runNotificationJob(getWorkerContext(), batchJob);

    expect(device.sends).toHaveLength(1);
  });

  test('a notification whose warning was withdrawn is not repeated', async () => {
    await driver.ingestWarnings([]);

    await runNotificationJob(getWorkerContext(), batchJob);

    expect(device.sends).toHaveLength(1);
  });
});

test('getQueueStatistics reports a job that has waited for a minute', async () => {
  await driver.ingestWarnings([{ level: 'red' }]);
  await sql`update pgboss.job set created_on = now() - interval '1 minute'`.execute(
    environment.context.database,
  );

  const statistics = await getStatistics();

  expect(statistics).toMatchObject({ pendingJobCount: 1, failedJobCount: 0 });
  expect(statistics.deliveryDelaySeconds).toBeGreaterThanOrEqual(60);
});
