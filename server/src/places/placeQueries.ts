import type { OpeningCalendar } from '@farol/core/places';
import type { JSONColumnType, Selectable } from 'kysely';
import type { Database } from '../database/schema';
import type { OsmDatasetId } from '../feeds/osm/osmDatasets';
import type { PlaceRecord } from './placeRecord';

export type PlaceDatasetId = OsmDatasetId | 'mobie';

export interface PlaceDatasetContent {
  records: PlaceRecord[];
  openingCalendar: OpeningCalendar | null;
}

export interface PlaceTables {
  placeDataset: {
    id: PlaceDatasetId;
    content: JSONColumnType<PlaceDatasetContent>;
    fetchedAt: Date;
    /** Whether a read after `fetchedAt` has failed. */
    hasReadFailed: boolean;
  };
}
export type PlaceDataset = Selectable<PlaceTables['placeDataset']>;

export function findPlaceDataset(
  database: Database,
  id: PlaceDatasetId,
): Promise<PlaceDataset | undefined> {
  return database
    .selectFrom('placeDataset')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Returns the datasets whose latest read succeeded, after `minFetchedAt`. */
export async function listCurrentDatasetIds(
  database: Database,
  minFetchedAt: Date,
): Promise<PlaceDatasetId[]> {
  const rows = await database
    .selectFrom('placeDataset')
    .select('id')
    .where('hasReadFailed', '=', false)
    .where('fetchedAt', '>', minFetchedAt)
    .execute();
  return rows.map(row => row.id);
}

export async function replacePlaceDataset(
  database: Database,
  id: PlaceDatasetId,
  content: PlaceDatasetContent,
  fetchedAt: Date,
): Promise<void> {
  const values = {
    content: JSON.stringify(content),
    fetchedAt,
    hasReadFailed: false,
  };
  await database
    .insertInto('placeDataset')
    .values({ id, ...values })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function updatePlaceDataset(
  database: Database,
  id: PlaceDatasetId,
  update: { fetchedAt: Date } | { hasReadFailed: true },
): Promise<void> {
  await database
    .updateTable('placeDataset')
    .set(update)
    .where('id', '=', id)
    .execute();
}
