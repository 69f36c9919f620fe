import { buildWatchedArea } from '@farol/core/test';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

let device;
beforeEach(async () => {
  device = await driver.registerDevice();
});

describe('for a phone that was offline when an orange warning was sent, GET /notifications', () => {
  beforeEach(() => driver.deliverWarnings([{ level: 'orange' }]));

  test('returns what the gateway was given', async () => {
    const [notification] = await device.listNotifications();

    expect(device.sends).toEqual([{ ...notification, deviceId: device.id }]);
  });

  test('is empty after the acknowledgement', async () => {
    await device.acknowledgeNotifications(device.sends);

    expect(await device.listNotifications()).toEqual([]);
  });

  test("is not affected by another device's concurrent acknowledgement", async () => {
    const otherDevice = await driver.registerDevice();

    await Promise.all([
      otherDevice.acknowledgeNotifications(device.sends),
      device.acknowledgeNotifications([{ id: 'unknown' }]),
    ]);

    expect(await device.listNotifications()).toHaveLength(1);
  });

  test('does not return it to another device', async () => {
    const otherDevice = await driver.registerDevice();

    expect(await otherDevice.listNotifications()).toEqual([]);
  });

  test('is empty after the warning has ended', async () => {
    environment.clock.setTime('2026-11-21T18:00:00Z');

    expect(await device.listNotifications()).toEqual([]);
  });

  test('follows an extended end time', async () => {
    const endTime = '2026-11-21T23:00:00.000Z';
    await driver.deliverWarnings([{ endTime }]);

    expect(await device.listNotifications()).toMatchObject([
      { expiresAt: endTime, body: expect.stringContaining('23:00') },
    ]);
  });

  test('returns only the higher level after a raise', async () => {
    await driver.deliverWarnings([{ level: 'red' }]);

    expect(await device.listNotifications()).toMatchObject([{ level: 'red' }]);
  });

  test('returns a lowered level under the same id', async () => {
    await driver.deliverWarnings([{ level: 'yellow' }]);

    expect(await device.listNotifications()).toMatchObject([
      { id: device.sends[0].id, level: 'yellow' },
    ]);
  });

  test("is empty once the level is below the area's minLevel", async () => {
    await device.putState({
      watchedAreas: [buildWatchedArea({ minLevel: 'red' })],
    });

    expect(await device.listNotifications()).toEqual([]);
  });

  test('is empty during quiet hours that began later', async () => {
    await device.putState({
      quietHours: { startTime: '13:00', endTime: '15:00' },
    });
    environment.clock.setTime('2026-11-21T14:00:00Z');

    expect(await device.listNotifications()).toEqual([]);
  });

  test('lists a later red warning first', async () => {
    await driver.deliverWarnings([
      { level: 'orange' },
      { level: 'red', hazard: 'wind' },
    ]);

    expect(await device.listNotifications()).toMatchObject([
      { level: 'red' },
      { level: 'orange' },
    ]);
  });
});

test('GET /notifications forbids caching', async () => {
  const response = await device.sendRequest('GET', '/notifications');

  expect(response.headers['cache-control']).toBe('no-store');
});

test('GET /notifications tells an unknown device to register', async () => {
  const response = await driver
    .createDevice()
    .sendRequest('GET', '/notifications');

  expect([response.statusCode, response.json().code]).toEqual([
    404,
    'device_not_found',
  ]);
});

describe('POST /notifications/test', () => {
  test('sends a notification whatever the settings', async () => {
    await device.putState({
      watchedAreas: [],
      notificationLevels: [],
      quietHours: { startTime: '22:00', endTime: '08:00' },
    });

    await device.sendRequest('POST', '/notifications/test');
    await driver.runJobs();

    expect(driver.gateway.sends).toMatchObject([
      { deviceId: device.id, type: 'test' },
    ]);
  });

  test('is limited to 10 a minute', async () => {
    for (let requestCount = 0; requestCount < 11; requestCount++) {
      await device.sendRequest('POST', '/notifications/test');
    }

    expect(await device.listNotifications()).toHaveLength(10);
  });
});
