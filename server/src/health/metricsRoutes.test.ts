import { MINUTE_MS } from '@farol/core';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { buildIpmaRow } from '../../test/warningWireFormats';
import { IPMA_WARNINGS_URL } from '../feeds/ipma/warningsFeed';

const environment = setUpEnvironment();
const METRICS_TOKEN = 'a-token-of-sufficient-length';

async function requestMetrics(token) {
  const server = await environment.createServer({
    config: { ...environment.context.config, METRICS_TOKEN },
  });
  return server.inject({
    url: '/metrics',
    headers: { authorization: `Bearer ${token}` },
  });
}

test('GET /metrics does not exist by default', async () => {
  expect(await environment.getJson('/metrics')).toMatchObject({
    code: 'not_found',
  });
});

test('GET /metrics refuses a wrong token', async () => {
  expect((await requestMetrics('another-token')).statusCode).toBe(401);
});

test.each([
  /^farol_feed_age_seconds{feed="ipma-warnings"} 60$/m,
  /^farol_notification_queue_depth 1$/m,
  /^farol_notification_delivery_delay_seconds \d/m,
])(
  'after an ingest with no worker, GET /metrics matches %s',
  async expectedPattern => {
    environment.provider.setResponse(IPMA_WARNINGS_URL, [buildIpmaRow()]);
    await environment.ingestFeed('ipma-warnings');
    environment.clock.advanceTime(MINUTE_MS);

    expect((await requestMetrics(METRICS_TOKEN)).body).toMatch(expectedPattern);
  },
);
