import type { Runtime } from '../runtime/runtime';
import type {
  CollectionData,
  CollectionDefinition,
} from './collectionDefinition';
import { getSnapshotQuery } from './collectionQueries';
import { FIRE_RISKS } from './useFireRisks';
import { HOTSPOTS } from './useHotspots';
import { INCIDENTS } from './useIncidents';
import { WARNINGS } from './useWarnings';
import { WEATHER } from './useWeather';

export const HOME_COLLECTIONS: CollectionDefinition<CollectionData>[] = [
  WARNINGS,
  INCIDENTS,
  HOTSPOTS,
  FIRE_RISKS,
  WEATHER,
];

/** Reads Home's collections from storage, so that its first render is complete. Sends no request and never rejects. */
export async function loadHomeSnapshots(runtime: Runtime): Promise<void> {
  await Promise.all(
    HOME_COLLECTIONS.map(definition =>
      runtime.queryClient.prefetchQuery(getSnapshotQuery(runtime, definition)),
    ),
  );
}
