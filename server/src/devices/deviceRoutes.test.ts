import { randomUUID } from 'node:crypto';
import { buildSavedPlace, buildWatchedArea } from '@farol/core/test';
import { dumpDatabase } from '../../test/dumpDatabase';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { connectStream, listenOnLoopback } from '../../test/streamClient';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

const listRows = table =>
  environment.context.database.selectFrom(table).selectAll().execute();
const buildEntries = (length, buildEntry) =>
  Array.from({ length }, () => buildEntry({ id: randomUUID() }));

describe('PUT /device', () => {
  test('replaces the whole state', async () => {
    const device = await driver.registerDevice({
      savedPlaces: [buildSavedPlace()],
    });

    await device.putState({
      revision: 2,
      watchedAreas: [buildWatchedArea({ label: "Avó'; --" })],
    });

    expect(await listRows('watchedArea')).toMatchObject([
      { label: "Avó'; --" },
    ]);
    expect(await listRows('savedPlace')).toEqual([]);
  });

  test('accepts 50 watched areas and 200 saved places', async () => {
    const response = await driver.createDevice().putState({
      watchedAreas: buildEntries(50, buildWatchedArea),
      savedPlaces: buildEntries(200, buildSavedPlace),
    });

    expect(response.statusCode).toBe(204);
  });

  test('accepts a createdAt that gives UTC as an offset', async () => {
    const response = await driver.createDevice().putState({
      watchedAreas: [
        buildWatchedArea({ createdAt: '2026-11-21T07:00:00+00:00' }),
      ],
    });

    expect(response.statusCode).toBe(204);
  });

  test('answers an older revision with 409 and the stored revision', async () => {
    const device = await driver.registerDevice({ revision: 5 });

    const response = await device.putState({ revision: 4 });

    expect([response.statusCode, response.json().revision]).toEqual([409, 5]);
  });

  test('keeps the highest of concurrent revisions', async () => {
    const device = driver.createDevice();

    await Promise.all(
      [2, 4, 1, 3].map(revision =>
        device.putState({
          revision,
          watchedAreas: [buildWatchedArea({ label: `Revision ${revision}` })],
        }),
      ),
    );

    expect(await listRows('watchedArea')).toMatchObject([
      { label: 'Revision 4' },
    ]);
  });

  test("does not change another device's area that has the same id", async () => {
    await driver.registerDevice({
      watchedAreas: [buildWatchedArea({ label: 'First' })],
    });
    await driver.registerDevice({
      watchedAreas: [buildWatchedArea({ label: 'Second' })],
    });

    expect(await listRows('watchedArea')).toMatchObject([
      { label: 'First' },
      { label: 'Second' },
    ]);
  });

  test('answers invalid input with a 400 that names the field, and changes nothing', async () => {
    const device = await driver.registerDevice();

    const response = await device.putState({
      language: 'de',
      watchedAreas: [buildWatchedArea({ label: '' })],
    });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('watchedAreas/0/label');
    expect(await listRows('device')).toMatchObject([{ language: 'en' }]);
  });
});

test.each([
  ['malformed JSON', '{"revision":', 400],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['an oversized body', JSON.stringify('x'.repeat(600_000)), 413],
])(
  'every device route with a body refuses %s',
  async (_name, payload, expectedStatus) => {
    const headers = {
      'x-device-id': randomUUID(),
      'content-type': 'application/json',
    };

    const responses = await Promise.all(
      [
        ['PUT', '/device'],
        ['PUT', '/device/push-token'],
        ['POST', '/notifications/ack'],
      ].map(([method, url]) =>
        driver.server.inject({ method, url, headers, payload }),
      ),
    );

    expect(responses.map(response => response.statusCode)).toEqual(
      Array(3).fill(expectedStatus),
    );
  },
);

test.each([
  ['missing', {}],
  ['not a UUID', { 'x-device-id': 'phone-1' }],
])(
  'a device id that is %s gets a 400 that names the header',
  async (_name, headers) => {
    const response = await driver.server.inject({
      method: 'DELETE',
      url: '/device',
      headers,
    });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('x-device-id');
  },
);

test('PUT /device/push-token does not create a device', async () => {
  expect((await driver.createDevice().putToken()).statusCode).toBe(404);
});

describe('DELETE /device', () => {
  test("leaves no table with the device's id or data", async () => {
    const device = await driver.registerDevice({
      quietHours: { startTime: '22:00', endTime: '08:00' },
      watchedAreas: [buildWatchedArea({ label: 'private label' })],
      savedPlaces: [buildSavedPlace({ note: 'private note' })],
    });
    await connectStream(await listenOnLoopback(driver.server), device.token);
    await device.sendRequest('POST', '/notifications/test');
    await device.sendRequest('POST', '/chat', {
      text: 'private question',
      language: 'en',
      attachedItemIds: [],
    });
    await driver.deliverWarnings([
      { level: 'red' },
      { level: 'yellow', hazard: 'wind' },
    ]);
    const devicePattern = new RegExp(`${device.id}|deviceKey|private`);
    const listDeviceTables = async () =>
      Object.entries(await dumpDatabase(environment.context.database))
        .filter(([, rows]) => devicePattern.test(rows))
        .map(([tableName]) => tableName);
    expect(await listDeviceTables()).toEqual(
      expect.arrayContaining([
        'notification',
        'deferred_match',
        'device_connection',
        'chat_message',
      ]),
    );

    await device.sendRequest('DELETE', '/device');

    expect(await listDeviceTables()).toEqual([]);
  });

  test("keeps another device's notifications", async () => {
    const device = await driver.registerDevice();
    const otherDevice = await driver.registerDevice();
    await driver.deliverWarnings([{ level: 'red' }]);

    await device.sendRequest('DELETE', '/device');

    expect(await otherDevice.listNotifications()).toHaveLength(1);
  });

  test('succeeds for an unknown device, so that the phone can repeat it', async () => {
    const response = await driver
      .createDevice()
      .sendRequest('DELETE', '/device');

    expect(response.statusCode).toBe(204);
  });
});
