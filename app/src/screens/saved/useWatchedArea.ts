import type { WatchedArea } from '@farol/core/device';
import { useStore } from 'zustand';
import { useStores } from '../../runtime/RuntimeContext';

/** Undefined after the area's deletion, while its screen is closing. */
export function useWatchedArea(watchedAreaId: string): WatchedArea | undefined {
  return useStore(useStores().watchedAreas, state =>
    state.watchedAreas.find(({ id }) => id === watchedAreaId),
  );
}
