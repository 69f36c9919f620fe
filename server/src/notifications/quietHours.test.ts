import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

async function runJobsAt(timestamp) {
  environment.clock.setTime(timestamp);
  await driver.runJobs();
}

test.each([
  ['07:12', '07:13', 0],
  ['06:00', '07:12', 1],
  ['07:00', '02:00', 0],
  ['22:00', '07:00', 1],
  ['07:12', '07:12', 1],
])(
  'at 07:12, quiet hours from %s to %s allow %i sends',
  async (startTime, endTime, expectedCount) => {
    const device = await driver.registerDevice({
      quietHours: { startTime, endTime },
    });

    await driver.deliverWarnings([{ level: 'orange' }]);

    expect(device.sends).toHaveLength(expectedCount);
  },
);

describe('with an orange warning published during quiet hours', () => {
  const QUIET_END_TIME = '2026-11-21T08:00:00Z';
  const quietHours = { startTime: '22:00', endTime: '08:00' };
  let device;
  beforeEach(async () => {
    device = await driver.registerDevice({ quietHours });
    await driver.deliverWarnings([{ level: 'orange' }]);
  });

  test('it is not listed before they end', async () => {
    expect(await device.listNotifications()).toEqual([]);
  });

  test('it is sent once when they end', async () => {
    await runJobsAt(QUIET_END_TIME);
    await runJobsAt('2026-11-21T08:01:00Z');

    expect(device.sends).toMatchObject([{ level: 'orange' }]);
  });

  test('it is sent without waiting for the schedule when the user turns them off', async () => {
    await device.putState({ quietHours: null });

    await driver.runNextJob();

    expect(device.sends).toMatchObject([{ level: 'orange' }]);
  });

  test('a raise to red is sent at once', async () => {
    await driver.deliverWarnings([{ level: 'red' }]);

    expect(device.sends).toMatchObject([{ level: 'red' }]);
  });

  test('it never follows a higher level of the same warning', async () => {
    await driver.deliverWarnings([{ level: 'red' }]);
    await driver.deliverWarnings([{ level: 'orange' }]);

    await runJobsAt(QUIET_END_TIME);

    expect(device.sends).toMatchObject([{ level: 'red' }]);
  });

  test('it is sent at its current level if it was lowered', async () => {
    await driver.deliverWarnings([{ level: 'yellow' }]);

    await runJobsAt(QUIET_END_TIME);

    expect(device.sends).toMatchObject([{ level: 'yellow' }]);
  });

  test('it is not sent if it has ended', async () => {
    await driver.deliverWarnings([{ endTime: QUIET_END_TIME }]);

    await runJobsAt(QUIET_END_TIME);

    expect(device.sends).toEqual([]);
  });

  test('it is not sent if its area is no longer watched', async () => {
    await device.putState({ quietHours, watchedAreas: [] });

    await runJobsAt(QUIET_END_TIME);

    expect(device.sends).toEqual([]);
  });
});

describe('for a phone that missed an orange warning and reconnects during quiet hours', () => {
  let device;
  let missedSend;
  beforeEach(async () => {
    device = await driver.registerDevice({
      quietHours: { startTime: '13:00', endTime: '15:00' },
    });
    await driver.deliverWarnings([{ level: 'orange' }]);
    missedSend = driver.gateway.sends.pop();
    await runJobsAt('2026-11-21T14:00:00Z');
    await device.listNotifications();
  });

  test('it is sent once, under the same id, when they end', async () => {
    await runJobsAt('2026-11-21T15:00:00Z');
    await runJobsAt('2026-11-21T15:01:00Z');

    expect(device.sends).toEqual([missedSend]);
  });

  test('it is sent when the user turns them off', async () => {
    await device.putState({ quietHours: null });

    await driver.runNextJob();

    expect(device.sends).toEqual([missedSend]);
  });

  test('it is not sent after an acknowledgement', async () => {
    await device.acknowledgeNotifications([missedSend]);

    await runJobsAt('2026-11-21T15:00:00Z');

    expect(device.sends).toEqual([]);
  });

  test('it does not follow a raise to red', async () => {
    await driver.deliverWarnings([{ level: 'red' }]);

    await runJobsAt('2026-11-21T15:00:00Z');

    expect(device.sends).toMatchObject([{ level: 'red' }]);
  });
});

test('quiet hours apply in a zone that PostgreSQL lacks', async () => {
  const device = await driver.registerDevice({
    // ICU's alias of Asia/Karachi, UTC+5.
    timeZone: 'PLT',
    quietHours: { startTime: '12:00', endTime: '13:00' },
  });

  await driver.deliverWarnings([{ level: 'orange' }]);
  expect(device.sends).toHaveLength(0);

  await runJobsAt('2026-11-21T08:00:00Z');
  expect(device.sends).toHaveLength(1);
});

test.each([
  [
    'autumn',
    '2026-10-24T21:00:00Z',
    '2026-10-25T05:59:00Z',
    '2026-10-25T06:00:00Z',
  ],
  [
    'spring',
    '2027-03-27T22:00:00Z',
    '2027-03-28T04:59:00Z',
    '2027-03-28T05:00:00Z',
  ],
])(
  'quiet hours end at 07:00 in Berlin across the %s clock change',
  async (_season, publicationTime, lastQuietTime, expectedSendTime) => {
    environment.clock.setTime(publicationTime);
    const device = await driver.registerDevice({
      timeZone: 'Europe/Berlin',
      quietHours: { startTime: '22:00', endTime: '07:00' },
    });
    await driver.deliverWarnings([
      {
        startTime: publicationTime,
        endTime: `${expectedSendTime.slice(0, 10)}T18:00:00Z`,
      },
    ]);

    await runJobsAt(lastQuietTime);
    expect(device.sends).toHaveLength(0);

    await runJobsAt(expectedSendTime);
    expect(device.sends).toHaveLength(1);
  },
);
