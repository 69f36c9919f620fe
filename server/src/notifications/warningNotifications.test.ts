import { HOUR_MS, MINUTE_MS } from '@farol/core';
import { buildWatchedArea, TEST_TIME } from '@farol/core/test';
import { sql } from 'kysely';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { buildCapEntry, buildIpmaRow } from '../../test/warningWireFormats';
import { closeContext, openContext } from '../context';
import { ingestFeed } from '../feeds/ingestFeed';
import {
  IPMA_WARNINGS_URL,
  ipmaWarningsFeed,
} from '../feeds/ipma/warningsFeed';
import { METEOALARM_WARNINGS_URL } from '../feeds/meteoalarm/warningsFeed';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

const YELLOW = { level: 'yellow' };
const ORANGE = { level: 'orange' };
const RED = { level: 'red' };

async function deliverCapEntry(options) {
  environment.provider.setResponse(METEOALARM_WARNINGS_URL, {
    warnings: [buildCapEntry(options)],
  });
  await environment.ingestFeed('meteoalarm-warnings');
  await driver.runJobs();
}

test('acceptance 4: with minLevel red, an orange item sends nothing and a red item sends exactly one notification', async () => {
  const device = await driver.registerDevice({
    watchedAreas: [buildWatchedArea({ minLevel: 'red' })],
  });

  await driver.deliverWarnings([ORANGE]);
  expect(device.sends).toEqual([]);

  await driver.deliverWarnings([ORANGE, { ...RED, hazard: 'wind' }]);
  expect(device.sends).toMatchObject([RED]);
});

test("a notification refers to the served warning and is in the device's language", async () => {
  const device = await driver.registerDevice({ language: 'de' });

  await driver.deliverWarnings([ORANGE]);

  const [warning] = (await environment.getJson('/warnings')).items;
  expect(device.sends).toMatchObject([
    {
      type: 'warning',
      itemId: warning.id,
      expiresAt: warning.endTime,
      title: 'Warnstufe Orange – Regen',
    },
  ]);
});

test.each([
  [
    'another district',
    {
      watchedAreas: [
        buildWatchedArea({ districtCode: '08', municipalityCode: null }),
      ],
    },
  ],
  ['notify off', { watchedAreas: [buildWatchedArea({ notify: false })] }],
  ['the level off in Settings', { notificationLevels: ['yellow', 'red'] }],
])('a device with %s is not notified', async (_name, state) => {
  const device = await driver.registerDevice(state);

  await driver.deliverWarnings([ORANGE]);

  expect(device.sends).toEqual([]);
});

test("Funchal is notified of its own coast and the mountains, not of Madeira's north coast", async () => {
  const device = await driver.registerDevice({
    watchedAreas: [
      buildWatchedArea({ districtCode: '31', municipalityCode: '3103' }),
    ],
  });

  await driver.deliverWarnings([
    { ...RED, areaCode: 'MCS' },
    { ...ORANGE, areaCode: 'MCN' },
    { ...YELLOW, areaCode: 'MRM' },
  ]);

  expect(device.sends).toMatchObject([RED, YELLOW]);
});

test('a warning is not stored if its job cannot be enqueued', async () => {
  await sql`alter table pgboss.job add check (false)`.execute(
    environment.context.database,
  );
  environment.provider.setResponse(IPMA_WARNINGS_URL, [buildIpmaRow()]);

  await environment.ingestFeed('ipma-warnings');

  expect((await environment.getJson('/warnings')).items).toEqual([]);
});

describe('after a device was notified of an orange warning', () => {
  let device;
  beforeEach(async () => {
    device = await driver.registerDevice();
    await driver.deliverWarnings([ORANGE]);
  });

  test('a raised level notifies again', async () => {
    await driver.deliverWarnings([RED]);

    expect(device.sends).toMatchObject([ORANGE, RED]);
  });

  test('the same snapshot 100 times, with a restart between, sends nothing more', async () => {
    for (let startCount = 0; startCount < 2; startCount++) {
      const context = await openContext(
        environment.context.config,
        environment.clock,
      );
      for (let readCount = 0; readCount < 50; readCount++) {
        environment.clock.advanceTime(MINUTE_MS);
        await ingestFeed(context, ipmaWarningsFeed);
      }
      await closeContext(context);
      await driver.runJobs();
    }

    expect(device.sends).toHaveLength(1);
  });

  test.each([
    ['a moved start', { startTime: '2026-11-21T07:00:00Z' }],
    ['an extended end', { endTime: '2026-11-22T06:00:00Z' }],
    ['reworded text', { text: 'Chuva persistente.' }],
    ['a lowered level', YELLOW],
  ])('%s sends nothing more', async (_name, change) => {
    await driver.deliverWarnings([{ ...ORANGE, ...change }]);

    expect(device.sends).toHaveLength(1);
  });

  test("a level that MeteoAlarm lowers while IPMA's file has the old one sends nothing more", async () => {
    await deliverCapEntry({ identifier: 'PT.1' });
    await deliverCapEntry({
      ...YELLOW,
      identifier: 'PT.2',
      replacedIdentifier: 'PT.1',
      issuedAt: TEST_TIME,
    });

    await driver.deliverWarnings([ORANGE]);

    expect(device.sends).toHaveLength(1);
  });

  test('a level that is lowered and restored sends nothing more', async () => {
    await driver.deliverWarnings([YELLOW]);
    await driver.deliverWarnings([ORANGE]);

    expect(device.sends).toHaveLength(1);
  });

  test('a warning that is missing from one response and returns sends nothing more', async () => {
    await driver.deliverWarnings([]);
    environment.clock.advanceTime(MINUTE_MS);
    await driver.deliverWarnings([ORANGE]);

    expect(device.sends).toHaveLength(1);
  });
});

test('a phone that reconnects while its warning is missing from one response is sent it on its return', async () => {
  const device = await driver.registerDevice();
  await driver.deliverWarnings([RED]);
  const missedSend = driver.gateway.sends.pop();
  await driver.deliverWarnings([]);
  await device.listNotifications();

  await driver.deliverWarnings([RED]);

  expect(device.sends).toEqual([missedSend]);
});

describe('a second watched area in the same district', () => {
  const watchedAreas = [
    buildWatchedArea(),
    buildWatchedArea({
      id: '00000000-0000-4000-8000-0000000000a2',
      municipalityCode: '0607',
    }),
  ];

  test('gives one notification for a new warning', async () => {
    const device = await driver.registerDevice({ watchedAreas });

    await driver.deliverWarnings([ORANGE]);

    expect(device.sends).toHaveLength(1);
  });

  test('sends nothing more when it is added later', async () => {
    const device = await driver.registerDevice();
    await driver.deliverWarnings([ORANGE]);

    await device.putState({ watchedAreas });
    await driver.deliverWarnings([ORANGE]);

    expect(device.sends).toHaveLength(1);
  });
});

describe('while the fan-out of a red warning is queued', () => {
  let device;
  beforeEach(async () => {
    device = await driver.registerDevice();
    await driver.ingestWarnings([RED]);
  });

  test('nothing is sent if the warning ends', async () => {
    environment.clock.advanceTime(12 * HOUR_MS);

    await driver.runJobs();

    expect(device.sends).toEqual([]);
  });

  test('nothing is sent if the warning is withdrawn', async () => {
    await driver.deliverWarnings([]);

    expect(device.sends).toEqual([]);
  });

  test('a warning that is missing from one response is sent when it returns', async () => {
    await driver.deliverWarnings([]);
    await driver.deliverWarnings([RED]);

    expect(device.sends).toMatchObject([RED]);
  });

  test('a warning that is lowered is sent at its current level', async () => {
    await driver.deliverWarnings([ORANGE]);

    expect(device.sends).toMatchObject([ORANGE]);
  });
});
