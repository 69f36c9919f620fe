import { CACHE_MAX_AGE_MS, MINUTE_MS, parseCollection } from '@farol/core';
import { fireRiskSchema, type FireRiskCollection } from '@farol/core/wildfire';
import type { CollectionDefinition } from './collectionDefinition';
import { useCollection, type CollectionState } from './useCollection';

export const FIRE_RISKS: CollectionDefinition<FireRiskCollection> = {
  name: 'fire-risks',
  parseBody: body => parseCollection(fireRiskSchema, body),
  refreshIntervalMs: 60 * MINUTE_MS,
  maxAgeMs: CACHE_MAX_AGE_MS,
};

export function useFireRisks(): CollectionState<FireRiskCollection> {
  return useCollection(FIRE_RISKS);
}
