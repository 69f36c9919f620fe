import type { SourcedItem } from '@farol/core';
import type { Earthquake } from '@farol/core/earthquakes';
import type { JSONColumnType } from 'kysely';
import type { Database } from '../database/schema';

export type EarthquakeContent = Omit<Earthquake, keyof SourcedItem>;

export interface EarthquakeTables {
  earthquake: {
    id: string;
    content: JSONColumnType<EarthquakeContent>;
    fetchedAt: Date;
  };
}

export async function replaceEarthquakes(
  database: Database,
  earthquakes: EarthquakeContent[],
  fetchedAt: Date,
): Promise<void> {
  await database.deleteFrom('earthquake').execute();
  if (earthquakes.length === 0) {
    return;
  }
  await database
    .insertInto('earthquake')
    .values(
      earthquakes.map(earthquake => ({
        id: earthquake.id,
        content: JSON.stringify(earthquake),
        fetchedAt,
      })),
    )
    // An event in the Atlantic can be in both of IPMA's catalogues.
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function listEarthquakes(
  database: Database,
): Promise<Earthquake[]> {
  const rows = await database
    .selectFrom('earthquake')
    .select(['content', 'fetchedAt'])
    .orderBy('id')
    .execute();
  return rows.map(({ content, fetchedAt }) => ({
    ...content,
    sourceId: 'ipma',
    fetchedAt: fetchedAt.toISOString(),
  }));
}
