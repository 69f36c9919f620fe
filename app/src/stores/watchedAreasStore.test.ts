import { MAX_WATCHED_AREA_COUNT } from '@farol/core/device';
import { buildWatchedArea } from '@farol/core/test';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createWatchedAreasStore } from './watchedAreasStore';

function loadStore(watchedAreas) {
  const storage = createFakeStorage();
  storage.entries.set(
    STORE_KEYS.watchedAreas,
    JSON.stringify({ version: 1, state: { watchedAreas } }),
  );
  return createWatchedAreasStore(storage);
}

test('one corrupt entry does not discard the others', async () => {
  const store = await loadStore([{ label: 7 }, buildWatchedArea()]);

  expect(store.getState().watchedAreas).toEqual([buildWatchedArea()]);
});

test.each([
  ['Home', 'duplicate'],
  ['Work', 'added'],
])(
  'beside "Home", adding its municipality as "%s" returns %s',
  async (label, expected) => {
    const store = await loadStore([buildWatchedArea({ label: 'Home' })]);

    const result = store.getState().addWatchedArea(buildWatchedArea({ label }));

    expect(result).toBe(expected);
  },
);

test('an area beyond the limit is refused', async () => {
  const store = await loadStore(
    Array(MAX_WATCHED_AREA_COUNT).fill(buildWatchedArea()),
  );

  const result = store
    .getState()
    .addWatchedArea(buildWatchedArea({ label: 'Work' }));

  expect(result).toBe('limitReached');
});

test('a restored area returns to its index', async () => {
  const store = await loadStore([buildWatchedArea({ label: 'Newer' })]);

  store
    .getState()
    .addWatchedArea(
      buildWatchedArea({ label: 'Older', createdAt: '2026-01-01T00:00:00Z' }),
    );

  expect(store.getState().watchedAreas[0].label).toBe('Older');
});
