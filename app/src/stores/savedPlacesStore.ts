import {
  MAX_SAVED_PLACE_COUNT,
  savedPlaceSchema,
  type SavedPlace,
} from '@farol/core/device';
import { placeSchema, type Place } from '@farol/core/places';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStoredListSchema } from './storedListSchema';

const stateSchema = z.object({
  savedPlaces: createStoredListSchema(savedPlaceSchema),
  /** Each place as it was when it was saved, so that it outlives the cache. Never sent to the server. */
  placeSnapshots: createStoredListSchema(placeSchema),
});
type SavedPlacesState = z.infer<typeof stateSchema>;

interface SavedPlacesActions {
  /** Replaces an entry for the same place. Returns false if the list is full. `index` defaults to the end. */
  addSavedPlace(
    savedPlace: SavedPlace,
    snapshot?: Place,
    index?: number,
  ): boolean;
  updateSavedPlace(
    placeId: string,
    update: Pick<SavedPlace, 'name' | 'note'>,
  ): void;
  deleteSavedPlace(placeId: string): void;
}

export type SavedPlacesStore = StoreApi<SavedPlacesState & SavedPlacesActions>;

function omitPlace(
  { savedPlaces, placeSnapshots }: SavedPlacesState,
  placeId: string,
): SavedPlacesState {
  return {
    savedPlaces: savedPlaces.filter(entry => entry.placeId !== placeId),
    placeSnapshots: placeSnapshots.filter(place => place.id !== placeId),
  };
}

export function createSavedPlacesStore(
  storage: StateStorage,
): Promise<SavedPlacesStore> {
  return createPersistedStore<SavedPlacesState, SavedPlacesActions>(storage, {
    key: STORE_KEYS.savedPlaces,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      addSavedPlace(savedPlace, snapshot, index) {
        const { savedPlaces, placeSnapshots } = omitPlace(
          getState(),
          savedPlace.placeId,
        );
        if (savedPlaces.length >= MAX_SAVED_PLACE_COUNT) {
          return false;
        }
        savedPlaces.splice(index ?? savedPlaces.length, 0, savedPlace);
        setState({
          savedPlaces,
          placeSnapshots: placeSnapshots.concat(snapshot ?? []),
        });
        return true;
      },
      updateSavedPlace: (placeId, update) =>
        setState({
          savedPlaces: getState().savedPlaces.map(entry =>
            entry.placeId === placeId ? { ...entry, ...update } : entry,
          ),
        }),
      deleteSavedPlace: placeId => setState(omitPlace(getState(), placeId)),
    }),
  });
}
