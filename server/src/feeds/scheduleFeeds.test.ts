import { DAY_MS, MINUTE_MS } from '@farol/core';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { waitUntil } from '../../test/waitUntil';
import { buildIpmaRow } from '../../test/warningWireFormats';
import { IPMA_WARNINGS_URL, ipmaWarningsFeed } from './ipma/warningsFeed';
import { isFeedDue, scheduleFeeds } from './scheduleFeeds';

test.each([
  ['read 23 hours ago', 23 * 60, null, false],
  ['read 24 hours ago', 24 * 60, null, true],
  ['that failed 5 minutes ago', 5, 'status 503', false],
  ['that failed 15 minutes ago', 15, 'status 503', true],
])(
  'isFeedDue for a daily feed %s',
  (_name, minuteCount, lastError, expected) => {
    expect(
      isFeedDue(
        { intervalMs: DAY_MS },
        { attemptedAt: new Date(0), lastError },
        new Date(minuteCount * MINUTE_MS),
      ),
    ).toBe(expected);
  },
);

describe('scheduleFeeds', () => {
  const environment = setUpEnvironment();

  test('reads a due feed at start-up', async () => {
    environment.provider.setResponse(IPMA_WARNINGS_URL, [buildIpmaRow()]);
    const server = await environment.createServer();

    await scheduleFeeds(environment.context, [ipmaWarningsFeed]);

    await waitUntil(async () =>
      expect((await server.inject('/warnings')).json().items).toHaveLength(1),
    );
  });
});
