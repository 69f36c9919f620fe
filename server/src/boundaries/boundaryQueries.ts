import type { BoundaryTopology } from '@farol/core/boundaries';
import type { JSONColumnType } from 'kysely';
import type { Database } from '../database/schema';

export interface BoundaryTables {
  /** Has at most one row. */
  boundaryTopology: { content: JSONColumnType<BoundaryTopology> };
}

export async function replaceTopology(
  database: Database,
  topology: BoundaryTopology,
): Promise<void> {
  await database.deleteFrom('boundaryTopology').execute();
  await database
    .insertInto('boundaryTopology')
    .values({ content: JSON.stringify(topology) })
    .execute();
}

export async function findTopology(
  database: Database,
): Promise<BoundaryTopology | null> {
  const row = await database
    .selectFrom('boundaryTopology')
    .select('content')
    .executeTakeFirst();
  return row?.content ?? null;
}
