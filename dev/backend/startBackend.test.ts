import { recordFeedSuccess } from '@farol/server/src/feeds/feedState';
import { listFireRisks } from '@farol/server/src/wildfire/fireRiskQueries';
import { setUpEnvironment } from '@farol/server/test/setUpEnvironment';
import { waitUntil } from '@farol/server/test/waitUntil';
import { startBackend } from './startBackend';

const environment = setUpEnvironment();

test('a fixture feed is read at start-up even if the previous run has just read it', async () => {
  const { database, config } = environment.context;
  await recordFeedSuccess(database, 'ipma-fire-risks', new Date(), {});

  const backend = await startBackend({
    settings: {
      DATABASE_URL: config.DATABASE_URL,
      LOG_LEVEL: 'silent',
      PORT: '0',
    },
  });

  await waitUntil(async () =>
    expect(await listFireRisks(database)).not.toEqual([]),
  ).finally(backend.stop);
});
