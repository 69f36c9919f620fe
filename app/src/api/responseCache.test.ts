import { TEST_TIME } from '@farol/core/test';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { readCachedResponse, writeCachedResponse } from './responseCache';

const buildResponse = body => ({ body, etag: null, checkedAt: TEST_TIME });
const LARGE_BODY = `€${'🚑'.repeat(400_000)}`;

test('a large body is stored in entries under 1 MB', async () => {
  const storage = createFakeStorage();

  await writeCachedResponse(storage, 'places', buildResponse(LARGE_BODY));

  expect(
    Math.max(
      ...[...storage.entries.values()].map(value => Buffer.byteLength(value)),
    ),
  ).toBeLessThan(1_000_000);
});

test('a large body survives the conversion of each entry to UTF-8', async () => {
  const storage = createFakeStorage();
  await writeCachedResponse(storage, 'places', buildResponse(LARGE_BODY));

  storage.entries.forEach((value, key) =>
    storage.entries.set(key, Buffer.from(value).toString()),
  );

  expect(
    (await readCachedResponse(storage, 'places')).body === LARGE_BODY,
  ).toBe(true);
});

test('an interrupted write keeps the previous body', async () => {
  const storage = createFakeStorage();
  await writeCachedResponse(storage, 'places', buildResponse('previous'));
  const setItem = jest
    .fn()
    .mockImplementationOnce(storage.setItem)
    .mockRejectedValue(new Error('disk is full'));

  await expect(
    writeCachedResponse(
      { ...storage, setItem },
      'places',
      buildResponse(LARGE_BODY),
    ),
  ).rejects.toThrow();

  expect((await readCachedResponse(storage, 'places')).body).toBe('previous');
});
