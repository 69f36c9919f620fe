import { MAX_SAVED_PLACE_COUNT } from '@farol/core/device';
import { buildSavedPlace } from '@farol/core/test';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createSavedPlacesStore } from './savedPlacesStore';

const SECOND_ENTRY_ID = '00000000-0000-4000-8000-0000000000b2';

test('a place that is added twice has one entry', async () => {
  const store = await createSavedPlacesStore(createFakeStorage());
  store.getState().addSavedPlace(buildSavedPlace({ placeId: 'a' }));

  store
    .getState()
    .addSavedPlace(buildSavedPlace({ id: SECOND_ENTRY_ID, placeId: 'a' }));

  expect(store.getState().savedPlaces).toHaveLength(1);
});

test('addSavedPlace returns false when the list is full', async () => {
  const store = await createSavedPlacesStore(createFakeStorage());
  store.setState({
    savedPlaces: Array(MAX_SAVED_PLACE_COUNT).fill(
      buildSavedPlace({ placeId: 'a' }),
    ),
  });

  expect(
    store
      .getState()
      .addSavedPlace(buildSavedPlace({ id: SECOND_ENTRY_ID, placeId: 'b' })),
  ).toBe(false);
});

test('a corrupt stored entry does not discard the others', async () => {
  const storage = createFakeStorage();
  const savedPlaces = [{ placeId: 7 }, buildSavedPlace({ placeId: 'a' })];
  await storage.setItem(
    STORE_KEYS.savedPlaces,
    JSON.stringify({ version: 1, state: { savedPlaces } }),
  );

  const store = await createSavedPlacesStore(storage);

  expect(store.getState().savedPlaces).toMatchObject([{ placeId: 'a' }]);
});
