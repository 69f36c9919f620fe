import { DAY_MS, MINUTE_MS } from '@farol/core';
import { buildIncident, buildWatchedArea, TEST_TIME } from '@farol/core/test';
import { setUpEnvironment } from '../../../test/setUpEnvironment';
import { setUpNotifications } from '../../../test/setUpNotifications';
import { toAnepcPage, toAnepcRow } from '../../../test/wildfireWireFormats';
import { ANEPC_INCIDENTS_URL } from './incidentsFeed';

const environment = setUpEnvironment();

function buildRow(overrides = {}) {
  return {
    ...toAnepcRow(buildIncident(), environment.clock.now()),
    ...overrides,
  };
}

function ingestRows(...rows) {
  environment.provider.setResponse(ANEPC_INCIDENTS_URL, toAnepcPage(rows));
  return environment.ingestFeed('anepc-incidents');
}

function ingestTwoPages(firstRows, secondRows) {
  const pagesByOffset = {
    0: toAnepcPage(firstRows, true),
    [firstRows.length]: toAnepcPage(secondRows),
  };
  environment.provider.setHandler(ANEPC_INCIDENTS_URL, (request, response) =>
    response.end(
      JSON.stringify(pagesByOffset[request.url.match(/resultOffset=(\d+)/)[1]]),
    ),
  );
  return environment.ingestFeed('anepc-incidents');
}

async function listItems() {
  return (await environment.getJson('/incidents')).items;
}

test('an incident is served without its street address', async () => {
  await ingestRows(
    buildRow({ Endereco: 'Rua Direita, 7', Localidade: 'Rua Direita' }),
  );

  expect(await listItems()).toEqual([buildIncident()]);
});

test('overlapping pages are joined', async () => {
  await ingestTwoPages(
    [buildRow({ Numero: '1' }), buildRow({ Numero: '2' })],
    [buildRow({ Numero: '2' }), buildRow({ Numero: '3' })],
  );

  expect((await listItems()).map(({ id }) => id)).toEqual([
    'anepc-1',
    'anepc-2',
    'anepc-3',
  ]);
});

test('a page with only an invalid row does not hide the fire on another page', async () => {
  await ingestTwoPages([buildRow()], [buildRow({ Numero: '2', Latitude: 0 })]);

  expect(await listItems()).toEqual([buildIncident()]);
});

test('an invalid entry that has been open for 696 days does not fail the read', async () => {
  const result = await ingestRows(
    buildRow({
      DataOcorrencia: Date.parse(TEST_TIME) - 696 * DAY_MS,
      Latitude: 0,
    }),
  );

  expect(result.status).toBe('stored');
});

test('a frozen response does not advance fetchedAt', async () => {
  const row = buildRow();
  await ingestRows(row);
  environment.clock.advanceTime(31 * MINUTE_MS);

  await ingestRows(row);

  expect(await environment.getJson('/incidents')).toEqual({
    items: [buildIncident()],
    fetchedAt: TEST_TIME,
  });
});

test.each([
  ['14:55', 'stored'],
  ['14:20', 'failed'],
])(
  'at 15:00 Lisbon summer time, the read of a snapshot of %s is %s',
  async (clockTime, status) => {
    environment.clock.setTime('2026-08-15T14:00:00Z');

    const result = await ingestRows(
      buildRow({ DataDosDados: Date.parse(`2026-08-15T${clockTime}Z`) }),
    );

    expect(result.status).toBe(status);
  },
);

test('a response without incidents of any nature fails', async () => {
  expect(await ingestRows()).toMatchObject({ status: 'failed' });
});

test('an entry that has been open for 696 days is not served', async () => {
  await ingestRows(
    buildRow({ DataOcorrencia: Date.parse(TEST_TIME) - 696 * DAY_MS }),
  );

  expect(await environment.getJson('/incidents')).toEqual({
    items: [],
    fetchedAt: TEST_TIME,
  });
});

test('a fire that is no longer listed is removed', async () => {
  await ingestRows(buildRow());

  await ingestRows(buildRow({ Numero: '2', CodNatureza: 2401 }));

  expect(await listItems()).toEqual([]);
});

test('a fire whose row becomes invalid keeps its stored state', async () => {
  await ingestRows(buildRow());

  await ingestRows(buildRow({ Latitude: null }), buildRow({ Numero: '9' }));

  expect(await listItems()).toMatchObject([buildIncident(), { id: 'anepc-9' }]);
});

describe('near a watched area', () => {
  const notifications = setUpNotifications(environment);

  test.each([
    [
      'a fire 3 km away across a border',
      1,
      { DICOFRE: '060701', Latitude: 40.21, Longitude: -8.385 },
    ],
    ['a fire with crews dispatched', 1, { EstadoAgrupado: 'Em Despacho' }],
    ['a fire 30 km away in the same municipality', 0, { Latitude: 40.48 }],
    ['a debris burn', 0, { CodNatureza: 3111 }],
    ['a flood', 0, { CodNatureza: 3315 }],
    ['a fire that is being resolved', 0, { EstadoAgrupado: 'Em Resolução' }],
    [
      'a stale entry',
      0,
      { DataOcorrencia: Date.parse(TEST_TIME) - 5 * DAY_MS, Operacionais: 4 },
    ],
  ])(
    '%s, read twice, sends %i notifications',
    async (_description, sendCount, overrides) => {
      const device = await notifications.registerDevice({
        watchedAreas: [buildWatchedArea()],
      });

      for (let readCount = 0; readCount < 2; readCount++) {
        await ingestRows(buildRow(overrides));
        await notifications.runJobs();
      }

      expect(device.sends).toHaveLength(sendCount);
    },
  );
});
