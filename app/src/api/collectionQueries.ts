import type { Runtime } from '../runtime/runtime';
import type {
  CollectionData,
  CollectionDefinition,
  CollectionSnapshot,
} from './collectionDefinition';
import {
  confirmCachedResponse,
  deleteCachedResponses,
  readCachedResponse,
  writeCachedResponse,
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

export function getSnapshotQuery<Data extends CollectionData>(
  { services }: Runtime,
  definition: CollectionDefinition<Data>,
): CollectionQuery<CollectionSnapshot<Data> | null> {
  return {
    queryKey: ['snapshot', definition.name],
    staleTime: Infinity,
    async queryFn() {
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
    },
  };
}

/** Resolves to the time of the check. */
async function requestCollection<Data extends CollectionData>(
  runtime: Runtime,
  definition: CollectionDefinition<Data>,
  signal: AbortSignal,
): Promise<string> {
  const { apiClient, queryClient, services } = runtime;
  const snapshotQuery = getSnapshotQuery(runtime, definition);
  const snapshot = await queryClient.ensureQueryData(snapshotQuery);
  const response = await apiClient.get<string>(`/${definition.name}`, {
    headers: { 'If-None-Match': snapshot?.etag },
    responseType: 'text',
    signal,
    timeout: definition.timeoutMs,
    validateStatus: status => status === 200 || status === 304,
  });
  const checkedAt = services.clock.now().toISOString();
  // On full storage the data still shows from memory.
  const ignoreWriteFailure = (): void => {};

  if (response.status === 304 && snapshot) {
    queryClient.setQueryData(snapshotQuery.queryKey, {
      ...snapshot,
      checkedAt,
    });
    await confirmCachedResponse(services.storage, definition.name, {
      etag: snapshot.etag,
      checkedAt,
    }).catch(ignoreWriteFailure);
    return checkedAt;
  }

  const data = definition.parseBody(JSON.parse(response.data));
  if (data.fetchedAt === null && snapshot?.data.fetchedAt) {
    throw new Error(
      `collection "${definition.name}" has fetchedAt null, which must not replace cached data`,
    );
  }
  const etag: string | null = response.headers.etag ?? null;
  queryClient.setQueryData(snapshotQuery.queryKey, { data, etag, checkedAt });
  await writeCachedResponse(services.storage, definition.name, {
    body: response.data,
    etag,
    checkedAt,
  }).catch(ignoreWriteFailure);
  return checkedAt;
}

export function getRefreshQuery<Data extends CollectionData>(
  runtime: Runtime,
  definition: CollectionDefinition<Data>,
): CollectionQuery<string> {
  return {
    queryKey: ['refresh', definition.name],
    staleTime: definition.refreshIntervalMs,
    queryFn: ({ signal }) => requestCollection(runtime, definition, signal),
  };
}

/** Requests the collection again if a mounted component uses it, and otherwise marks it as stale. */
export function refreshCollection(
  { queryClient }: Runtime,
  name: string,
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['refresh', name] });
}

/** Deletes all server data from the phone and requests it again. The user's own data stays. */
export async function clearCache({
  services,
  queryClient,
}: Runtime): Promise<void> {
  await deleteCachedResponses(services.storage);
  queryClient.setQueriesData({ queryKey: ['snapshot'] }, null);
  queryClient.resetQueries({ queryKey: ['refresh'] });
}
