import { CACHE_MAX_AGE_MS, MINUTE_MS, parseCollection } from '@farol/core';
import { hotspotSchema, type HotspotCollection } from '@farol/core/wildfire';
import type { CollectionDefinition } from './collectionDefinition';
import { useCollection, type CollectionState } from './useCollection';

export const HOTSPOTS: CollectionDefinition<HotspotCollection> = {
  name: 'hotspots',
  parseBody: body => parseCollection(hotspotSchema, body),
  refreshIntervalMs: 10 * MINUTE_MS,
  maxAgeMs: CACHE_MAX_AGE_MS,
};

export function useHotspots(): CollectionState<HotspotCollection> {
  return useCollection(HOTSPOTS);
}
