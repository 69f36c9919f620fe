import { MINUTE_MS } from '@farol/core';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { buildIpmaRow } from '../../test/warningWireFormats';
import { IPMA_WARNINGS_URL } from '../feeds/ipma/warningsFeed';

const environment = setUpEnvironment();

test('GET /health reports the age of a feed', async () => {
  environment.provider.setResponse(IPMA_WARNINGS_URL, [buildIpmaRow()]);
  await environment.ingestFeed('ipma-warnings');
  environment.clock.advanceTime(5 * MINUTE_MS);

  const { feeds } = await environment.getJson('/health');

  expect(feeds.find(feed => feed.id === 'ipma-warnings')).toMatchObject({
    ageSeconds: 300,
    isStale: true,
  });
});

test('GET /health responds with 503 when the database cannot be queried', async () => {
  const server = await environment.createServer();
  await environment.context.database.destroy();

  const response = await server.inject('/health');

  expect([response.statusCode, response.json().database]).toEqual([
    503,
    'down',
  ]);
});
