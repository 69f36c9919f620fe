import { MAX_REFRESH_JITTER_MS } from '@farol/core/notifications';
import { refreshCollection } from '../api/collectionQueries';
import type { BaseRuntime } from '../runtime/runtime';

/**
 * Returns the handler of "collection changed". Every connected phone gets that message at once,
 * so it refreshes after a random delay, and only in the foreground.
 */
export function createRefreshScheduler(
  runtime: BaseRuntime,
): (collectionName: string) => void {
  const scheduledNames = new Set<string>();
  return collectionName => {
    if (
      !runtime.services.lifecycle.isForeground() ||
      scheduledNames.has(collectionName)
    ) {
      return;
    }
    scheduledNames.add(collectionName);
    setTimeout(() => {
      scheduledNames.delete(collectionName);
      refreshCollection(runtime, collectionName);
    }, Math.random() * MAX_REFRESH_JITTER_MS);
  };
}
