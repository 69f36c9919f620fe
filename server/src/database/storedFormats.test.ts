import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildDeviceState } from '@farol/core/test';
import { dumpDatabase } from '../../test/dumpDatabase';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { findDeviceByToken } from '../push/pushQueries';

describe('a database of format version 1', () => {
  const DEVICE_ID = '00000000-0000-4000-8000-0000000000d1';
  const sqlDump = readFileSync(
    path.join(__dirname, '../../test/samples/version1.sql'),
    'utf8',
  );
  // A worker's maintenance would archive the sample's queued job, which is long overdue.
  const environment = setUpEnvironment({ PROCESS_ROLE: 'api' }, sqlDump);
  const driver = setUpNotifications(environment);

  async function sendRequest(method, url, payload) {
    return (
      await driver.server.inject({
        method,
        url,
        payload,
        headers: { 'x-device-id': DEVICE_ID },
      })
    ).json();
  }

  test.each([
    ['/warnings', { hazard: 'wind', level: 'red', text: 'Vento forte.' }],
    ['/weather', { type: 'forecast', name: 'Coimbra' }],
    ['/incidents', { parishName: 'Ceira', personnelCount: 186 }],
    ['/fire-risks', { date: '2026-11-21', riskClass: 4 }],
    ['/hotspots', { lat: 40.158, lon: -8.201 }],
    ['/earthquakes', { magnitude: 3.4 }],
    ['/places/pharmacy', { name: 'Farmácia do Mercado' }],
    ['/places/ev', { name: 'Carga Atlântica' }],
  ])('serves its %s', async (url, expectedItem) => {
    expect((await sendRequest('GET', url)).items).toContainEqual(
      expect.objectContaining(expectedItem),
    );
  });

  test('serves its boundaries', async () => {
    expect(await sendRequest('GET', '/boundaries')).toMatchObject({
      topology: { type: 'Topology' },
    });
  });

  test("keeps the device's revision", async () => {
    expect(
      await sendRequest('PUT', '/device', buildDeviceState({ revision: 6 })),
    ).toMatchObject({ revision: 7 });
  });

  test('keeps the push token', async () => {
    expect(
      await findDeviceByToken(
        environment.context.database,
        '00000000-0000-4000-8000-0000000000e1',
      ),
    ).toMatchObject({ id: DEVICE_ID });
  });

  test.each([
    ["a saved place's note", 'Eingang im Hof'],
    ['the chat history', 'Wann endet die Warnung?'],
    ['the quiet hours', '22:00'],
  ])('keeps %s', async (_name, expectedText) => {
    expect(
      Object.values(await dumpDatabase(environment.context.database)).join(),
    ).toContain(expectedText);
  });

  test('lists the unacknowledged notification, and not the acknowledged one', async () => {
    expect((await sendRequest('GET', '/notifications')).items).toMatchObject([
      { type: 'wildfire' },
    ]);
  });

  test("sends its queued warning to the watched area, in the device's language", async () => {
    await driver.runJobs();

    expect(driver.gateway.sends).toMatchObject([
      { deviceId: DEVICE_ID, title: 'Warnstufe Rot – Wind' },
    ]);
  });
});
