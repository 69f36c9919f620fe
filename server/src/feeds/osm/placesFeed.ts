import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type InvalidItem,
} from '@farol/core';
import type { OpeningCalendar } from '@farol/core/places';
import { describeError } from '../../describeError';
import { createOpeningCalendar } from '../../places/createOpeningCalendar';
import {
  listCurrentDatasetIds,
  replacePlaceDataset,
  updatePlaceDataset,
} from '../../places/placeQueries';
import type { PlaceRecord } from '../../places/placeRecord';
import { runWithTimeout } from '../../runWithTimeout';
import type {
  Feed,
  FeedReadContext,
  FeedReadResult,
  FeedStoreContext,
  ParsedFeed,
} from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import {
  createOverpassQuery,
  OSM_DATASET_IDS,
  QUERY_TIMEOUT_SECONDS,
  type OsmDatasetId,
} from './osmDatasets';
import { parsePlaces } from './parsePlaces';

export const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

/** Allows for the wait in Overpass's queue and for the transfer. */
const REQUEST_TIMEOUT_MS = QUERY_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS;
const CURRENT_DATASET_MAX_AGE_MS = 12 * HOUR_MS;

interface OsmPlaces {
  recordsByDatasetId: Map<OsmDatasetId, PlaceRecord[]>;
  failedDatasetIds: OsmDatasetId[];
  openingCalendar: OpeningCalendar;
}

/** A retry skips the datasets that were read recently, to limit the load on the public Overpass server. */
async function selectDatasetIds({
  database,
  now,
}: FeedReadContext): Promise<readonly OsmDatasetId[]> {
  const currentIds = await listCurrentDatasetIds(
    database,
    new Date(now.getTime() - CURRENT_DATASET_MAX_AGE_MS),
  );
  const dueIds = OSM_DATASET_IDS.filter(id => !currentIds.includes(id));
  return dueIds.length > 0 ? dueIds : OSM_DATASET_IDS;
}

async function readDataset(
  context: FeedReadContext,
  datasetId: OsmDatasetId,
): Promise<ParsedFeed<PlaceRecord[]>> {
  const body = await runWithTimeout(
    REQUEST_TIMEOUT_MS,
    context.signal,
    signal =>
      readDocument(
        { ...context, signal },
        {
          url: OVERPASS_URL,
          formFields: { data: createOverpassQuery(datasetId) },
          maxByteCount: 50 * MEBIBYTE,
        },
      ),
  );
  return parsePlaces(body, datasetId);
}

/** Sends one query at a time, as Overpass's usage policy asks. */
async function readPlaces(
  context: FeedReadContext,
): Promise<FeedReadResult<OsmPlaces>> {
  const recordsByDatasetId = new Map<OsmDatasetId, PlaceRecord[]>();
  const reasonsByDatasetId = new Map<OsmDatasetId, string>();
  let invalidItems: InvalidItem[] = [];
  for (const datasetId of await selectDatasetIds(context)) {
    try {
      const dataset = await readDataset(context, datasetId);
      recordsByDatasetId.set(datasetId, dataset.data);
      invalidItems = invalidItems.concat(dataset.invalidItems);
    } catch (error) {
      reasonsByDatasetId.set(
        datasetId,
        `dataset "${datasetId}": ${describeError(error)}`,
      );
    }
  }

  const failureReason = [...reasonsByDatasetId.values()].join('; ');
  if (recordsByDatasetId.size === 0) {
    throw new Error(failureReason);
  }
  const openingCalendar = await createOpeningCalendar(
    [...recordsByDatasetId.values()]
      .flat()
      .flatMap(record => record.openingHours ?? []),
    context.now,
    context.signal,
  );
  return {
    data: {
      recordsByDatasetId,
      failedDatasetIds: [...reasonsByDatasetId.keys()],
      openingCalendar,
    },
    invalidItems,
    partialFailureReason: failureReason || undefined,
  };
}

async function storePlaces(
  { transaction, now }: FeedStoreContext,
  { recordsByDatasetId, failedDatasetIds, openingCalendar }: OsmPlaces,
): Promise<void> {
  for (const [datasetId, records] of recordsByDatasetId) {
    const usedValues = new Set(records.map(record => record.openingHours));
    const schedules = openingCalendar.schedules.filter(([value]) =>
      usedValues.has(value),
    );
    await replacePlaceDataset(
      transaction,
      datasetId,
      { records, openingCalendar: { ...openingCalendar, schedules } },
      now,
    );
  }
  for (const datasetId of failedDatasetIds) {
    await updatePlaceDataset(transaction, datasetId, { hasReadFailed: true });
  }
}

export const osmPlacesFeed: Feed<OsmPlaces> = {
  id: 'osm-places',
  intervalMs: DAY_MS,
  timeoutMs: (OSM_DATASET_IDS.length + 1) * REQUEST_TIMEOUT_MS,
  readData: readPlaces,
  storeData: storePlaces,
};
