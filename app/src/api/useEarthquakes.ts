import { CACHE_MAX_AGE_MS, MINUTE_MS, parseCollection } from '@farol/core';
import {
  earthquakeSchema,
  type EarthquakeCollection,
} from '@farol/core/earthquakes';
import type { CollectionDefinition } from './collectionDefinition';
import { useCollection, type CollectionState } from './useCollection';

const EARTHQUAKES: CollectionDefinition<EarthquakeCollection> = {
  name: 'earthquakes',
  parseBody: body => parseCollection(earthquakeSchema, body),
  refreshIntervalMs: 10 * MINUTE_MS,
  maxAgeMs: CACHE_MAX_AGE_MS,
};

export function useEarthquakes(): CollectionState<EarthquakeCollection> {
  return useCollection(EARTHQUAKES);
}
