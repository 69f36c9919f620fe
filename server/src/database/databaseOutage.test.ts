import { startDatabaseProxy } from '../../test/databaseProxy';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { waitUntil } from '../../test/waitUntil';
import { buildIpmaRow } from '../../test/warningWireFormats';
import { createApplication } from '../application';
import { openContext } from '../context';
import { IPMA_WARNINGS_URL } from '../feeds/ipma/warningsFeed';

const environment = setUpEnvironment();

function ingestWarning(level) {
  environment.provider.setResponse(IPMA_WARNINGS_URL, [
    buildIpmaRow({ level }),
  ]);
  return environment.ingestFeed('ipma-warnings');
}

describe('an API process that loses PostgreSQL', () => {
  let proxy;
  let application;
  const getWarnings = async () =>
    (await application.server.inject('/warnings')).json().items;

  beforeEach(async () => {
    await ingestWarning('orange');
    const { config, clock } = environment.context;
    proxy = await startDatabaseProxy(config.DATABASE_URL);
    application = createApplication(
      await openContext(
        { ...config, DATABASE_URL: proxy.url, PROCESS_ROLE: 'api' },
        clock,
      ),
    );
    await application.start();
    proxy.startOutage();
  });

  afterEach(async () => {
    await application.stop();
    await proxy.close();
  });

  test('keeps serving the warnings from memory', async () => {
    await waitUntil(async () =>
      expect((await application.server.inject('/health')).statusCode).toBe(503),
    );

    expect(await getWarnings()).toMatchObject([{ level: 'orange' }]);
  });

  test('reloads a change that it missed during the outage', async () => {
    await ingestWarning('red');

    proxy.endOutage();

    await waitUntil(async () =>
      expect(await getWarnings()).toMatchObject([{ level: 'red' }]),
    );
  });

  test('listens for changes again after the outage', async () => {
    await ingestWarning('red');
    proxy.endOutage();
    await waitUntil(async () =>
      expect(await getWarnings()).toMatchObject([{ level: 'red' }]),
    );

    await ingestWarning('yellow');

    await waitUntil(async () =>
      expect(await getWarnings()).toMatchObject([{ level: 'yellow' }]),
    );
  });
});
