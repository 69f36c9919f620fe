import {
  CACHE_MAX_AGE_MS,
  MINUTE_MS,
  parseWarningCollection,
  type WarningCollection,
} from '@farol/core';
import type { CollectionDefinition } from './collectionDefinition';
import { useCollection, type CollectionState } from './useCollection';

export const WARNINGS: CollectionDefinition<WarningCollection> = {
  name: 'warnings',
  parseBody: parseWarningCollection,
  refreshIntervalMs: 15 * MINUTE_MS,
  maxAgeMs: CACHE_MAX_AGE_MS,
};

export function useWarnings(): CollectionState<WarningCollection> {
  return useCollection(WARNINGS);
}
