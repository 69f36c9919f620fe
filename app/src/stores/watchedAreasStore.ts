import { coarsenCoordinates, type Coordinates } from '@farol/core';
import {
  MAX_WATCHED_AREA_COUNT,
  watchedAreaSchema,
  type WatchedArea,
} from '@farol/core/device';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStoredListSchema } from './storedListSchema';

const stateSchema = z.object({
  /** Oldest first. */
  watchedAreas: createStoredListSchema(watchedAreaSchema),
});
type WatchedAreasState = z.infer<typeof stateSchema>;

export type AddAreaResult = 'added' | 'duplicate' | 'limitReached';

interface WatchedAreasActions {
  addWatchedArea(watchedArea: WatchedArea): AddAreaResult;
  updateWatchedArea(
    id: string,
    update: Partial<Pick<WatchedArea, 'label' | 'minLevel' | 'notify'>>,
  ): void;
  /** Stores `point` rounded to about 500 m, so that the exact one is neither kept nor sent. */
  setFireRange(
    id: string,
    fireRadiusKm: WatchedArea['fireRadiusKm'],
    point: Coordinates,
  ): void;
  deleteWatchedArea(id: string): void;
}

export type WatchedAreasStore = StoreApi<
  WatchedAreasState & WatchedAreasActions
>;

/** One municipality can be watched twice, as "Home" and "Work", so the label counts too. */
function isDuplicate(first: WatchedArea, second: WatchedArea): boolean {
  return (
    first.districtCode === second.districtCode &&
    first.municipalityCode === second.municipalityCode &&
    first.label === second.label
  );
}

function applyUpdate(
  { watchedAreas }: WatchedAreasState,
  id: string,
  update: Partial<WatchedArea>,
): WatchedAreasState {
  return {
    watchedAreas: watchedAreas.map(entry =>
      entry.id === id ? { ...entry, ...update } : entry,
    ),
  };
}

export function createWatchedAreasStore(
  storage: StateStorage,
): Promise<WatchedAreasStore> {
  return createPersistedStore<WatchedAreasState, WatchedAreasActions>(storage, {
    key: STORE_KEYS.watchedAreas,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      addWatchedArea(watchedArea) {
        const { watchedAreas } = getState();
        if (watchedAreas.some(entry => isDuplicate(entry, watchedArea))) {
          return 'duplicate';
        }
        if (watchedAreas.length >= MAX_WATCHED_AREA_COUNT) {
          return 'limitReached';
        }
        setState({
          // Sorting returns an area to its index when its deletion is undone.
          watchedAreas: [...watchedAreas, watchedArea].sort(
            (first, second) =>
              Date.parse(first.createdAt) - Date.parse(second.createdAt),
          ),
        });
        return 'added';
      },
      updateWatchedArea: (id, update) =>
        setState(applyUpdate(getState(), id, update)),
      setFireRange: (id, fireRadiusKm, point) =>
        setState(
          applyUpdate(getState(), id, {
            fireRadiusKm,
            ...coarsenCoordinates(point),
          }),
        ),
      deleteWatchedArea: id =>
        setState({
          watchedAreas: getState().watchedAreas.filter(
            entry => entry.id !== id,
          ),
        }),
    }),
  });
}
