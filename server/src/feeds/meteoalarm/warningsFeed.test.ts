import { TEST_TIME } from '@farol/core/test';
import { setUpEnvironment } from '../../../test/setUpEnvironment';
import { buildCapEntry } from '../../../test/warningWireFormats';
import { METEOALARM_WARNINGS_URL } from './warningsFeed';

const environment = setUpEnvironment();

function ingestEntry(entry) {
  environment.provider.setResponse(METEOALARM_WARNINGS_URL, {
    warnings: [entry],
  });
  return environment.ingestFeed('meteoalarm-warnings');
}

test('a response from before an update does not hide the warning', async () => {
  const originalEntry = buildCapEntry({ identifier: 'PT.1' });
  await ingestEntry(originalEntry);
  await ingestEntry(
    buildCapEntry({
      identifier: 'PT.2',
      replacedIdentifier: 'PT.1',
      level: 'red',
      issuedAt: TEST_TIME,
    }),
  );

  await ingestEntry(originalEntry);

  expect((await environment.getJson('/warnings')).items).toMatchObject([
    { level: 'red' },
  ]);
});
