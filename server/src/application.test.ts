import { systemClock } from '@farol/core';
import { startStubProvider } from '../test/stubProvider';
import { createTemporaryDatabase } from '../test/temporaryDatabase';
import { createApplication } from './application';
import { parseConfig } from './config';
import { openContext } from './context';

test('two servers that start at once on an empty database both migrate and serve', async () => {
  const database = await createTemporaryDatabase();
  const provider = await startStubProvider();
  const config = parseConfig({
    DATABASE_URL: database.url,
    FEED_MIRROR_URL: provider.mirrorUrl,
    PORT: '0',
    LOG_LEVEL: 'silent',
  });
  async function startApplication() {
    const application = createApplication(
      await openContext(config, systemClock),
    );
    await application.start();
    return application;
  }

  const applications = await Promise.all([
    startApplication(),
    startApplication(),
  ]);
  const responses = await Promise.all(
    applications.map(({ server }) => server.inject('/health')),
  );
  await Promise.all(applications.map(application => application.stop()));
  await Promise.all([database.drop(), provider.close()]);

  expect(responses.map(response => response.json().database)).toEqual([
    'up',
    'up',
  ]);
});
