import { text } from 'node:stream/consumers';
import { DAY_MS, MINUTE_MS } from '@farol/core';
import { TEST_TIME } from '@farol/core/test';
import {
  buildMobieBody,
  buildOsmNode,
  buildOverpassBody,
  getRequestedDatasetId,
} from '../../test/placeWireFormats';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { findFeedState } from '../feeds/feedState';
import { MOBIE_CHARGERS_URL } from '../feeds/mobie/chargersFeed';
import { OSM_DATASET_TAGS } from '../feeds/osm/osmDatasets';
import { osmPlacesFeed, OVERPASS_URL } from '../feeds/osm/placesFeed';
import { isFeedDue } from '../feeds/scheduleFeeds';

const environment = setUpEnvironment();
const RATE_LIMIT_RESPONSE = {
  statusCode: 429,
  body: '<html>Too Many Requests</html>',
};

/** Serves one node for each dataset that has no entry in `responses`. Returns the requested dataset ids. */
async function ingestOsmPlaces(responses = {}) {
  const requestedIds = [];
  environment.provider.setHandler(OVERPASS_URL, async (request, response) => {
    const datasetId = getRequestedDatasetId(
      new URLSearchParams(await text(request)),
    );
    requestedIds.push(datasetId);
    const [key, value] = OSM_DATASET_TAGS[datasetId];
    const node = buildOsmNode({ [key]: value, opening_hours: '09:00-19:00' });
    const { statusCode = 200, body = buildOverpassBody([node]) } =
      responses[datasetId] ?? {};
    response.writeHead(statusCode).end(body);
  });
  await environment.ingestFeed('osm-places');
  return requestedIds;
}

function ingestChargers(body) {
  environment.provider.setResponse(MOBIE_CHARGERS_URL, body);
  return environment.ingestFeed('mobie-chargers');
}

test('a category that was never read has fetchedAt null', async () => {
  await ingestOsmPlaces({ vet: RATE_LIMIT_RESPONSE });

  expect(await environment.getJson('/places/vet')).toMatchObject({
    items: [],
    fetchedAt: null,
  });
});

test('a category is served with its source and opening intervals', async () => {
  await ingestOsmPlaces();

  expect(await environment.getJson('/places/pharmacy')).toMatchObject({
    items: [{ category: 'pharmacy', sourceId: 'osm', fetchedAt: TEST_TIME }],
    openingCalendar: {
      startDate: '2026-11-20',
      schedules: [['09:00-19:00', expect.arrayContaining([[540, 1140]])]],
    },
  });
});

const OTHER_PHARMACIES = [buildOsmNode({ amenity: 'pharmacy' }, { id: 2 })];

test.each([
  [
    'a remark under status 200',
    {
      body: buildOverpassBody(
        OTHER_PHARMACIES,
        'runtime error: Query timed out',
      ),
    },
  ],
  ['status 429', RATE_LIMIT_RESPONSE],
  [
    'a truncated body',
    { body: buildOverpassBody(OTHER_PHARMACIES).slice(0, -2) },
  ],
  ['an empty result', { body: buildOverpassBody([]) }],
])('%s from Overpass keeps the previous places', async (_name, response) => {
  await ingestOsmPlaces();
  environment.clock.advanceTime(DAY_MS);

  await ingestOsmPlaces({ pharmacy: response });

  expect(await environment.getJson('/places/pharmacy')).toMatchObject({
    items: [{ id: 'osm-pharmacy-n1' }],
    fetchedAt: TEST_TIME,
  });
});

test('a failed category does not block the later ones', async () => {
  await ingestOsmPlaces({ hospital: RATE_LIMIT_RESPONSE });

  expect((await environment.getJson('/places/aed')).items).toHaveLength(1);
});

test('the feed is due 15 minutes after a category failed', async () => {
  await ingestOsmPlaces({ vet: RATE_LIMIT_RESPONSE });
  environment.clock.advanceTime(15 * MINUTE_MS);

  const state = await findFeedState(environment.context.database, 'osm-places');

  expect(isFeedDue(osmPlacesFeed, state, environment.clock.now())).toBe(true);
});

test('a retry requests only the failed category', async () => {
  await ingestOsmPlaces();
  await ingestOsmPlaces({ vet: RATE_LIMIT_RESPONSE });

  expect(await ingestOsmPlaces()).toEqual(['vet']);
});

test('a site in both feeds is served once, as the official record at a petrol station', async () => {
  await ingestOsmPlaces();
  await ingestChargers(buildMobieBody([{}]));

  expect((await environment.getJson('/places/ev')).items).toMatchObject([
    { sourceId: 'mobie', petrolStation: true },
  ]);
});

test('a truncated MOBI.E file keeps the previous chargers', async () => {
  await ingestChargers(buildMobieBody([{ id: 'A' }]));
  environment.clock.advanceTime(DAY_MS);

  await ingestChargers(
    buildMobieBody([{ id: 'B' }, { id: 'C' }]).slice(0, -200),
  );

  expect(await environment.getJson('/places/ev')).toMatchObject({
    items: [{ id: 'mobie-A' }],
    fetchedAt: TEST_TIME,
  });
});

test('a 304 from MOBI.E advances fetchedAt of the stored chargers', async () => {
  environment.provider.setHandler(MOBIE_CHARGERS_URL, (request, response) =>
    request.headers['if-none-match']
      ? response.writeHead(304).end()
      : response.writeHead(200, { etag: '"1"' }).end(buildMobieBody([{}])),
  );
  await environment.ingestFeed('mobie-chargers');
  environment.clock.advanceTime(DAY_MS);

  const result = await environment.ingestFeed('mobie-chargers');

  expect(result.status).toBe('notModified');
  expect((await environment.getJson('/places/ev')).items).toMatchObject([
    { fetchedAt: environment.clock.now().toISOString() },
  ]);
});
