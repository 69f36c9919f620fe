import { buildWarningCollection, TEST_TIME } from '@farol/core/test';
import { createTestServices } from '../../test/renderApp';
import { loadRuntime } from '../runtime/runtime';
import { loadHomeSnapshots } from './homeCollections';
import { writeCachedResponse } from './responseCache';

test('loadHomeSnapshots puts the stored warnings in memory', async () => {
  const runtime = await loadRuntime(createTestServices());
  await writeCachedResponse(runtime.services.storage, 'warnings', {
    body: JSON.stringify(buildWarningCollection()),
    etag: null,
    checkedAt: TEST_TIME,
  });

  await loadHomeSnapshots(runtime);

  expect(
    runtime.queryClient.getQueryData(['snapshot', 'warnings']),
  ).toMatchObject({ data: buildWarningCollection() });
});

test('loadHomeSnapshots resolves when the storage is unreadable', async () => {
  const runtime = await loadRuntime(createTestServices());
  jest
    .spyOn(runtime.services.storage, 'getItem')
    .mockRejectedValue(new Error('disk I/O error'));

  await expect(loadHomeSnapshots(runtime)).resolves.toBeUndefined();
});
