import { MAX_SAVED_PLACE_COUNT } from '@farol/core/device';
import { createFakeDevice } from '../../test/fakes/fakeDevice';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createSavedPlacesStore } from './savedPlacesStore';

const buildSavedPlace = placeId => ({
  id: createFakeDevice().createUuid(),
  placeId,
  category: 'vet',
  name: 'Vet',
  lat: 40,
  lon: -8,
  note: null,
});

test('a place that is added twice has one entry', async () => {
  const store = await createSavedPlacesStore(createFakeStorage());
  store.getState().addSavedPlace(buildSavedPlace('a'));

  store.getState().addSavedPlace(buildSavedPlace('a'));

  expect(store.getState().savedPlaces).toHaveLength(1);
});

test('addSavedPlace returns false when the list is full', async () => {
  const store = await createSavedPlacesStore(createFakeStorage());
  store.setState({
    savedPlaces: Array(MAX_SAVED_PLACE_COUNT).fill(buildSavedPlace('a')),
  });

  expect(store.getState().addSavedPlace(buildSavedPlace('b'))).toBe(false);
});

test('a corrupt stored entry does not discard the others', async () => {
  const storage = createFakeStorage();
  const savedPlaces = [{ placeId: 7 }, buildSavedPlace('a')];
  await storage.setItem(
    STORE_KEYS.savedPlaces,
    JSON.stringify({ version: 1, state: { savedPlaces } }),
  );

  const store = await createSavedPlacesStore(storage);

  expect(store.getState().savedPlaces).toMatchObject([{ placeId: 'a' }]);
});
