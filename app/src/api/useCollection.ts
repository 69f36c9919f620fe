import { getAgeMs, SECOND_MS } from '@farol/core';
import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useDeviceStatus';
import { useNow } from '../hooks/useNow';
import { useRuntime } from '../runtime/RuntimeContext';
import type {
  CollectionData,
  CollectionDefinition,
} from './collectionDefinition';
import {
  getRefreshQuery,
  getSnapshotQuery,
  refreshCollection,
} from './collectionQueries';

const RETRY_INTERVAL_MS = 45 * SECOND_MS;

export interface CollectionState<Data extends CollectionData = CollectionData> {
  /** Null while loading and when nothing usable is stored. Null never means "no items". */
  data: Data | null;
  /** When the server last sent or confirmed `data`. */
  checkedAt: string | null;
  /** There is no data yet, and the first attempt to get it has not ended. */
  isLoading: boolean;
  isRefreshing: boolean;
  /** `server` covers a timeout, a refusal and an unusable body while the phone has a connection. */
  failure: 'offline' | 'server' | null;
  refresh(): Promise<void>;
}

/** Returns the cached collection at once, and keeps it fresh while the component is mounted. */
export function useCollection<Data extends CollectionData>(
  definition: CollectionDefinition<Data>,
): CollectionState<Data> {
  const runtime = useRuntime();
  const now = useNow();
  const isOnline = useIsOnline();
  const snapshotQuery = useQuery(getSnapshotQuery(runtime, definition));
  const refreshQuery = useQuery({
    ...getRefreshQuery(runtime, definition),
    refetchInterval: query =>
      query.state.status === 'error'
        ? RETRY_INTERVAL_MS
        : definition.refreshIntervalMs,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });

  const isExpired =
    snapshotQuery.data &&
    getAgeMs(snapshotQuery.data.checkedAt, now) > definition.maxAgeMs;
  const snapshot = isExpired ? null : snapshotQuery.data;
  // A query without a result returns to `pending` on each retry, so `isError` alone would flicker.
  const hasFailed =
    refreshQuery.isError || (refreshQuery.isPending && refreshQuery.isFetched);
  const serverFailure = hasFailed ? 'server' : null;
  return {
    data: snapshot?.data ?? null,
    checkedAt: snapshot?.checkedAt ?? null,
    isLoading:
      !snapshot &&
      (snapshotQuery.isPending || (isOnline && !refreshQuery.isFetched)),
    isRefreshing: refreshQuery.isFetching,
    failure: isOnline ? serverFailure : 'offline',
    refresh: () => refreshCollection(runtime, definition.name),
  };
}
