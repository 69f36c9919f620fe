import { HOUR_MS, MINUTE_MS, WARNING_AREA_CODES } from '@farol/core';
import { TEST_TIME } from '@farol/core/test';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { buildCapEntry, buildIpmaRow } from '../../test/warningWireFormats';
import { ingestFeed } from '../feeds/ingestFeed';
import { IPMA_WARNINGS_URL } from '../feeds/ipma/warningsFeed';
import { METEOALARM_WARNINGS_URL } from '../feeds/meteoalarm/warningsFeed';
import { getFeed } from '../registry';

const environment = setUpEnvironment();
const GREEN_ROW = buildIpmaRow({ level: 'green', text: '' });

function ingestIpma(rows) {
  environment.provider.setResponse(IPMA_WARNINGS_URL, [GREEN_ROW, ...rows]);
  return environment.ingestFeed('ipma-warnings');
}

function ingestMeteoAlarm(entries) {
  environment.provider.setResponse(METEOALARM_WARNINGS_URL, {
    warnings: entries,
  });
  return environment.ingestFeed('meteoalarm-warnings');
}

const getWarnings = () => environment.getJson('/warnings');

test('fetchedAt is null before the first read', async () => {
  expect(await getWarnings()).toEqual({
    items: [],
    fetchedAt: null,
    incompleteAreaCodes: [],
  });
});

test('a warning in both feeds is served once, with its English text', async () => {
  await ingestIpma([buildIpmaRow()]);
  await ingestMeteoAlarm([buildCapEntry()]);

  expect((await getWarnings()).items).toMatchObject([
    { sourceId: 'ipma', englishText: 'Heavy rain.', fetchedAt: TEST_TIME },
  ]);
});

test('concurrent reads of both feeds store a warning once', async () => {
  await Promise.all([
    ingestIpma([buildIpmaRow()]),
    ingestMeteoAlarm([buildCapEntry()]),
    ingestIpma([buildIpmaRow()]),
  ]);

  expect((await getWarnings()).items).toHaveLength(1);
});

test('a warning whose end time has passed is not served', async () => {
  await ingestIpma([buildIpmaRow({ endTime: '2026-11-21T08:00:00Z' })]);

  environment.clock.setTime('2026-11-21T08:00:00Z');

  expect((await getWarnings()).items).toEqual([]);
});

test.each([
  [29, true],
  [31, false],
])(
  'a warning that returns after %i minutes keeps its id: %s',
  async (minuteCount, isIdExpectedToMatch) => {
    await ingestIpma([buildIpmaRow()]);
    const [original] = (await getWarnings()).items;
    await ingestIpma([]);
    environment.clock.advanceTime(minuteCount * MINUTE_MS);

    await ingestIpma([buildIpmaRow()]);

    expect((await getWarnings()).items[0].id === original.id).toBe(
      isIdExpectedToMatch,
    );
  },
);

describe('after MeteoAlarm lowers a warning that IPMA still has', () => {
  const loweredEntry = buildCapEntry({
    identifier: 'PT.2',
    replacedIdentifier: 'PT.1',
    level: 'yellow',
    issuedAt: TEST_TIME,
  });

  beforeEach(async () => {
    await ingestIpma([buildIpmaRow()]);
    await ingestMeteoAlarm([buildCapEntry({ identifier: 'PT.1' })]);
    await ingestMeteoAlarm([loweredEntry]);
  });

  test("IPMA's lagging file does not restore the old level", async () => {
    environment.clock.advanceTime(2 * HOUR_MS);

    await ingestMeteoAlarm([loweredEntry]);
    await ingestIpma([buildIpmaRow()]);

    expect((await getWarnings()).items).toMatchObject([{ level: 'yellow' }]);
  });

  test("a failed IPMA feed's last rows do not restore the old level", async () => {
    environment.clock.advanceTime(4 * HOUR_MS);

    await ingestMeteoAlarm([loweredEntry]);

    expect((await getWarnings()).items).toMatchObject([{ level: 'yellow' }]);
  });
});

test('a message stays replaced after its replacement has left the feed', async () => {
  const first = buildCapEntry({ identifier: 'PT.1', level: 'red' });
  await ingestMeteoAlarm([
    first,
    buildCapEntry({ identifier: 'PT.2', replacedIdentifier: 'PT.-1' }),
  ]);

  await ingestMeteoAlarm([
    first,
    buildCapEntry({
      identifier: 'PT.3',
      replacedIdentifier: 'PT.2',
      level: 'yellow',
    }),
  ]);

  expect((await getWarnings()).items).toMatchObject([{ level: 'yellow' }]);
});

describe.each([
  ['ipma-warnings', IPMA_WARNINGS_URL, [buildIpmaRow()]],
  [
    'meteoalarm-warnings',
    METEOALARM_WARNINGS_URL,
    { warnings: [buildCapEntry()] },
  ],
])('%s', (feedId, url, validBody) => {
  test.each([
    ['a 503', (_request, response) => response.writeHead(503).end()],
    ['a timeout', () => {}],
    [
      'an HTML body',
      (_request, response) => response.end('<html>Manutenção</html>'),
    ],
    [
      'a truncated body',
      (_request, response) =>
        response.end(JSON.stringify(validBody).slice(0, 80)),
    ],
    ['an empty array', (_request, response) => response.end('[]')],
    [
      'an empty list of messages',
      (_request, response) => response.end('{"warnings":[]}'),
    ],
  ])(
    '%s changes neither the warnings nor fetchedAt',
    async (_name, handler) => {
      environment.provider.setResponse(url, validBody);
      await environment.ingestFeed(feedId);
      environment.clock.advanceTime(HOUR_MS);
      environment.provider.setHandler(url, handler);

      const result = await ingestFeed(environment.context, {
        ...getFeed(feedId),
        timeoutMs: 500,
      });

      expect(result.status).toBe('failed');
      expect(await getWarnings()).toMatchObject({
        items: [{ level: 'orange' }],
        fetchedAt: TEST_TIME,
      });
    },
  );

  test('a 304 advances fetchedAt', async () => {
    environment.provider.setHandler(url, (request, response) =>
      request.headers['if-none-match'] === '"1"'
        ? response.writeHead(304).end()
        : response
            .writeHead(200, { etag: '"1"' })
            .end(JSON.stringify(validBody)),
    );
    await environment.ingestFeed(feedId);
    const fetchedAt = '2026-11-21T08:00:00.000Z';
    environment.clock.setTime(fetchedAt);

    const result = await environment.ingestFeed(feedId);

    expect(result.status).toBe('notModified');
    expect(await getWarnings()).toMatchObject({
      items: [{ fetchedAt }],
      fetchedAt,
    });
  });
});

describe('an unreadable row', () => {
  test('withdraws nothing and marks its area as incomplete', async () => {
    await ingestIpma([buildIpmaRow()]);

    await ingestIpma([{ ...buildIpmaRow(), endTime: 'amanhã' }]);

    expect(await getWarnings()).toMatchObject({
      items: [{ level: 'orange' }],
      incompleteAreaCodes: ['CBR'],
    });
  });

  test('with an unknown area marks every area as incomplete', async () => {
    await ingestIpma([{ ...buildIpmaRow(), idAreaAviso: 'XXX' }]);

    expect((await getWarnings()).incompleteAreaCodes).toHaveLength(
      WARNING_AREA_CODES.length,
    );
  });

  test('that is green marks no area', async () => {
    await ingestIpma([{ ...GREEN_ROW, endTime: null }]);

    expect((await getWarnings()).incompleteAreaCodes).toEqual([]);
  });
});
