import { buildEarthquake, TEST_TIME } from '@farol/core/test';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { toIpmaEarthquakeFile } from '../../test/wildfireWireFormats';
import { IPMA_EARTHQUAKE_URLS } from '../feeds/ipma/earthquakesFeed';

const environment = setUpEnvironment();

async function ingestEarthquake(
  earthquake,
  urls = Object.values(IPMA_EARTHQUAKE_URLS),
) {
  urls.forEach(url =>
    environment.provider.setResponse(url, toIpmaEarthquakeFile([earthquake])),
  );
  await environment.ingestFeed('ipma-earthquakes');
  return environment.getJson('/earthquakes');
}

test('an earthquake that is in both catalogues is served once', async () => {
  expect((await ingestEarthquake(buildEarthquake())).items).toEqual([
    buildEarthquake({ id: expect.any(String) }),
  ]);
});

test('catalogues with only small, unfelt events give an empty collection', async () => {
  const earthquake = buildEarthquake({
    magnitude: 1.2,
    wasFelt: false,
    intensity: null,
  });

  expect(await ingestEarthquake(earthquake)).toEqual({
    items: [],
    fetchedAt: TEST_TIME,
  });
});

test('nothing is stored when one catalogue fails', async () => {
  expect(
    await ingestEarthquake(buildEarthquake(), [IPMA_EARTHQUAKE_URLS.azores]),
  ).toEqual({ items: [], fetchedAt: null });
});
