import type { NotificationType } from '@farol/core/notifications';
import type {
  CollectionData,
  CollectionDefinition,
} from '../api/collectionDefinition';
import {
  prefetchCollection,
  refreshCollection,
} from '../api/collectionQueries';
import { INCIDENTS } from '../api/useIncidents';
import { WARNINGS } from '../api/useWarnings';
import type { BaseRuntime } from '../runtime/runtime';

const COLLECTIONS_BY_TYPE: Record<
  NotificationType,
  CollectionDefinition<CollectionData>[]
> = {
  warning: [WARNINGS],
  withdrawal: [WARNINGS],
  wildfire: [INCIDENTS],
  test: [],
};

/** Caches the items that the notifications refer to, so that they open after the connection is lost. Never rejects. */
export async function downloadItems(
  runtime: BaseRuntime,
  notifications: { type: NotificationType }[],
): Promise<void> {
  const definitions = new Set(
    notifications.flatMap(({ type }) => COLLECTIONS_BY_TYPE[type]),
  );
  for (const definition of definitions) {
    await refreshCollection(runtime, definition.name);
    // With no screen mounted, the refresh only marks the collection as stale.
    await prefetchCollection(runtime, definition);
  }
}
