import { DAY_MS, getAgeMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '@farol/core';
import {
  parsePlaceCollection,
  PLACE_CATEGORIES,
  type PlaceCategory,
  type PlaceCollection,
} from '@farol/core/places';
import { useQuery } from '@tanstack/react-query';
import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/RuntimeContext';
import type { CollectionDefinition } from './collectionDefinition';
import { prefetchCollection } from './collectionQueries';
import { readCacheMetadata } from './responseCache';
import { useCollection, type CollectionState } from './useCollection';

/** Lets Home render and request the warnings first. */
export const DOWNLOAD_DELAY_MS = 2 * SECOND_MS;
/** A category that is up to date is skipped without a request, so this is in effect the retry interval. */
const DOWNLOAD_CHECK_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * The server's daily read changes every body, and these categories cost several hundred kilobytes.
 * After a week, the stored opening intervals still cover the next one.
 */
const WEEKLY_CATEGORIES: PlaceCategory[] = ['pharmacy', 'vet', 'ev'];
const WEEK_MS = 7 * DAY_MS;

function getDefinition(
  category: PlaceCategory,
): CollectionDefinition<PlaceCollection> {
  return {
    name: `places/${category}`,
    parseBody: parsePlaceCollection,
    refreshIntervalMs: 3 * HOUR_MS,
    // Places are needed most in a long outage, so they stay until they are replaced.
    maxAgeMs: Infinity,
    // Enough for the largest category at 20 kbit/s.
    timeoutMs: 3 * MINUTE_MS,
    isLazilyLoaded: true,
  };
}

export function usePlaces(
  category: PlaceCategory,
): CollectionState<PlaceCollection> {
  return useCollection(getDefinition(category));
}

/** Applies to the background download only: a screen revalidates the category that it shows. */
async function isDownloadDue(
  { services }: Runtime,
  category: PlaceCategory,
): Promise<boolean> {
  if (!WEEKLY_CATEGORIES.includes(category)) {
    return true;
  }
  const metadata = await readCacheMetadata(
    services.storage,
    getDefinition(category).name,
  );
  // The age is negative if the phone's clock has been set back.
  return (
    !metadata ||
    Math.abs(getAgeMs(metadata.checkedAt, services.clock.now())) >= WEEK_MS
  );
}

/** Downloads one category at a time, so that the most urgent ones get the whole bandwidth. */
async function downloadPlaces(
  runtime: Runtime,
  signal: AbortSignal,
): Promise<null> {
  await new Promise<void>(resolve => setTimeout(resolve, DOWNLOAD_DELAY_MS));
  for (const category of PLACE_CATEGORIES) {
    if ((await isDownloadDue(runtime, category)) && !signal.aborted) {
      await prefetchCollection(runtime, getDefinition(category));
    }
  }
  // A query must not resolve to undefined.
  return null;
}

/** Keeps every category of the whole country in storage. It never causes a render. */
export function usePlaceDownload(): void {
  const runtime = useRuntime();
  useQuery({
    // The `refresh` prefix makes `clearCache` restart the download.
    queryKey: ['refresh', 'places'],
    queryFn: ({ signal }) => downloadPlaces(runtime, signal),
    refetchInterval: DOWNLOAD_CHECK_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
}
