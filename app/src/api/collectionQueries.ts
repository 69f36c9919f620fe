import { QueryObserver } from '@tanstack/react-query';
import type { BaseRuntime } from '../runtime/runtime';
import type {
  CollectionData,
  CollectionDefinition,
  CollectionSnapshot,
} from './collectionDefinition';
import {
  confirmCachedResponse,
  deleteCachedResponses,
  readCachedResponse,
  readCacheMetadata,
  writeCachedResponse,
  type CachedResponse,
  type CacheMetadata,
} from './responseCache';

/**
 * Each collection has two queries. `snapshot` holds the data and loads it from storage;
 * `refresh` requests it from the server and updates `snapshot`. So no screen waits for a request.
 */
interface CollectionQuery<Result> {
  queryKey: ['snapshot' | 'refresh', string];
  queryFn(context: { signal: AbortSignal }): Promise<Result>;
  staleTime: number;
}

async function readSnapshot<Data extends CollectionData>(
  { services }: BaseRuntime,
  definition: CollectionDefinition<Data>,
): Promise<CollectionSnapshot<Data> | null> {
  try {
    const response = await readCachedResponse(
      services.storage,
      definition.name,
    );
    return (
      response && {
        data: definition.parseBody(JSON.parse(response.body)),
        etag: response.etag,
        checkedAt: response.checkedAt,
      }
    );
  } catch {
    // A corrupt entry is a cache miss. The next response replaces it.
    return null;
  }
}

export function getSnapshotQuery<Data extends CollectionData>(
  runtime: BaseRuntime,
  definition: CollectionDefinition<Data>,
): CollectionQuery<CollectionSnapshot<Data> | null> {
  return {
    queryKey: ['snapshot', definition.name],
    staleTime: Infinity,
    async queryFn() {
      const snapshot = await readSnapshot(runtime, definition);
      if (!snapshot && definition.isLazilyLoaded) {
        // An earlier 304 may have confirmed the ETag of a body that now proves unreadable.
        runtime.queryClient.invalidateQueries(
          { queryKey: ['refresh', definition.name] },
          { cancelRefetch: false },
        );
      }
      return snapshot;
    },
  };
}

/** False for a lazily loaded collection until a screen uses it or a new body arrives. */
function isHeldInMemory(
  { queryClient }: BaseRuntime,
  { name, isLazilyLoaded }: CollectionDefinition<CollectionData>,
): boolean {
  return (
    !isLazilyLoaded ||
    queryClient.getQueryState(['snapshot', name]) !== undefined
  );
}

/** Resolves to null if the collection is not held in memory, or nothing usable is stored. */
async function findLoadedSnapshot<Data extends CollectionData>(
  runtime: BaseRuntime,
  definition: CollectionDefinition<Data>,
): Promise<CollectionSnapshot<Data> | null> {
  return isHeldInMemory(runtime, definition)
    ? runtime.queryClient.ensureQueryData(getSnapshotQuery(runtime, definition))
    : null;
}

/** Applies a 304. */
async function confirmCollection(
  runtime: BaseRuntime,
  definition: CollectionDefinition<CollectionData>,
  { etag, checkedAt }: CacheMetadata,
): Promise<void> {
  const { name } = definition;
  const snapshot = await findLoadedSnapshot(runtime, definition);
  if (snapshot) {
    runtime.queryClient.setQueryData(['snapshot', name], {
      ...snapshot,
      checkedAt,
    });
  } else if (isHeldInMemory(runtime, definition)) {
    throw new Error(
      `collection "${name}" received status 304 but has no cached body`,
    );
  }
  await confirmCachedResponse(runtime.services.storage, name, {
    etag,
    checkedAt,
  }).catch(() => {
    // On full storage the stored body stays valid, with its earlier `checkedAt`.
  });
}

/** Applies a 200. */
async function replaceCollection(
  runtime: BaseRuntime,
  definition: CollectionDefinition<CollectionData>,
  response: CachedResponse,
): Promise<void> {
  const { name } = definition;
  const { body, etag, checkedAt } = response;
  const data = definition.parseBody(JSON.parse(body));
  const previousSnapshot = await findLoadedSnapshot(runtime, definition);
  if (data.fetchedAt === null && previousSnapshot?.data.fetchedAt) {
    throw new Error(
      `collection "${name}" has fetchedAt null, which must not replace cached data`,
    );
  }
  runtime.queryClient.setQueryData(['snapshot', name], {
    data,
    etag,
    checkedAt,
  });
  await writeCachedResponse(runtime.services.storage, name, response).catch(
    () => {
      // On full storage the data still shows from memory.
    },
  );
}

/** Resolves to the time of the check. */
async function requestCollection(
  runtime: BaseRuntime,
  definition: CollectionDefinition<CollectionData>,
  signal: AbortSignal,
): Promise<string> {
  const { apiClient, services } = runtime;
  const metadata = isHeldInMemory(runtime, definition)
    ? await findLoadedSnapshot(runtime, definition)
    : await readCacheMetadata(services.storage, definition.name);
  const etag = metadata?.etag ?? null;
  const response = await apiClient.get<string>(`/${definition.name}`, {
    headers: { 'If-None-Match': etag },
    responseType: 'text',
    signal,
    timeout: definition.timeoutMs,
    validateStatus: status => status === 200 || status === 304,
  });
  const checkedAt = services.clock.now().toISOString();
  if (response.status === 304) {
    await confirmCollection(runtime, definition, { etag, checkedAt });
  } else {
    await replaceCollection(runtime, definition, {
      body: response.data,
      etag: response.headers.etag ?? null,
      checkedAt,
    });
  }
  return checkedAt;
}

export function getRefreshQuery<Data extends CollectionData>(
  runtime: BaseRuntime,
  definition: CollectionDefinition<Data>,
): CollectionQuery<string> {
  return {
    queryKey: ['refresh', definition.name],
    staleTime: definition.refreshIntervalMs,
    queryFn: ({ signal }) => requestCollection(runtime, definition, signal),
  };
}

/** Requests the collection unless it was checked within its refresh interval. Never rejects. */
export async function prefetchCollection(
  runtime: BaseRuntime,
  definition: CollectionDefinition<CollectionData>,
): Promise<void> {
  const { queryClient } = runtime;
  const query = getRefreshQuery(runtime, definition);
  // A query is cancelled when its last observer leaves. This one keeps it running when a screen unmounts.
  const observer = new QueryObserver(queryClient, { ...query, enabled: false });
  const unsubscribe = observer.subscribe(() => {});
  await queryClient.prefetchQuery(query);
  unsubscribe();
}

/** Requests the collection again if a mounted component uses it, and otherwise marks it as stale. */
export function refreshCollection(
  { queryClient }: BaseRuntime,
  name: string,
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['refresh', name] });
}

/** Deletes all server data from the phone and requests it again. The user's own data stays. */
export async function clearCache({
  services,
  queryClient,
}: BaseRuntime): Promise<void> {
  await deleteCachedResponses(services.storage);
  queryClient.setQueriesData({ queryKey: ['snapshot'] }, null);
  queryClient.resetQueries({ queryKey: ['refresh'] });
}
