import { CACHE_MAX_AGE_MS, MINUTE_MS, parseCollection } from '@farol/core';
import { incidentSchema, type IncidentCollection } from '@farol/core/wildfire';
import type { CollectionDefinition } from './collectionDefinition';
import { useCollection, type CollectionState } from './useCollection';

export const INCIDENTS: CollectionDefinition<IncidentCollection> = {
  name: 'incidents',
  parseBody: body => parseCollection(incidentSchema, body),
  refreshIntervalMs: 2 * MINUTE_MS,
  maxAgeMs: CACHE_MAX_AGE_MS,
};

export function useIncidents(): CollectionState<IncidentCollection> {
  return useCollection(INCIDENTS);
}
