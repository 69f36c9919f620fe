import { HOUR_MS, MINUTE_MS, type Coordinates } from '@farol/core';
import {
  parseBoundaries,
  type Boundaries,
  type BoundaryIndex,
  type PositionMatch,
} from '@farol/core/boundaries';
import { useMemo } from 'react';
import type { Runtime } from '../runtime/runtime';
import type { CollectionDefinition } from './collectionDefinition';
import { getSnapshotQuery } from './collectionQueries';
import { useCollection, type CollectionState } from './useCollection';

const BOUNDARIES: CollectionDefinition<Boundaries> = {
  name: 'boundaries',
  parseBody: parseBoundaries,
  refreshIntervalMs: HOUR_MS,
  maxAgeMs: Infinity,
  timeoutMs: MINUTE_MS,
};

/** For event handlers, which need the boundaries that are stored now and not those of the last render. */
export async function findStoredBoundaryIndex(
  runtime: Runtime,
): Promise<BoundaryIndex | null> {
  const snapshot = await runtime.queryClient.ensureQueryData(
    getSnapshotQuery(runtime, BOUNDARIES),
  );
  return snapshot?.data.index ?? null;
}

export function useBoundaries(): CollectionState<Boundaries> {
  return useCollection(BOUNDARIES);
}

/** Null until the boundaries are stored on the phone. */
export function useBoundaryIndex(): BoundaryIndex | null {
  return useBoundaries().data?.index ?? null;
}

/** Resolves `point` to its municipality, offline. Null without a point, and until the boundaries are stored. */
export function usePositionMatch(
  point: Coordinates | null,
): PositionMatch | null {
  const boundaryIndex = useBoundaryIndex();
  return useMemo(
    () => point && boundaryIndex && boundaryIndex.matchPosition(point),
    [point, boundaryIndex],
  );
}
