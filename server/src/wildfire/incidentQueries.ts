import { CACHE_MAX_AGE_MS } from '@farol/core';
import type { Incident } from '@farol/core/wildfire';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { IncidentContent } from './wildfireTables';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

export interface IncidentSnapshot {
  incidents: IncidentContent[];
  /** Incidents that ANEPC still lists, in rows that are invalid. Their stored state stays for up to a day. */
  unreadableIds: string[];
}

export async function replaceIncidents(
  database: Database,
  { incidents, unreadableIds }: IncidentSnapshot,
  fetchedAt: Date,
): Promise<void> {
  await database
    .deleteFrom('incident')
    .where(({ or, eb }) =>
      or([
        sql<boolean>`id <> all(${unreadableIds})`,
        eb('fetchedAt', '<', new Date(fetchedAt.getTime() - CACHE_MAX_AGE_MS)),
      ]),
    )
    .execute();
  const rows = incidents.map(incident => ({
    ...incident,
    startedAt: new Date(incident.startedAt),
    fetchedAt,
  }));
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await database
      .insertInto('incident')
      .values(rows.slice(index, index + INSERT_BATCH_SIZE))
      // An incident is on two pages if the list changed between the requests.
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function listIncidents(database: Database): Promise<Incident[]> {
  const rows = await database
    .selectFrom('incident')
    .select([
      'id',
      'hazard',
      'status',
      'lat',
      'lon',
      'municipalityCode',
      'parishName',
      'startedAt',
      'personnelCount',
      'vehicleCount',
      'aircraftCount',
      'fetchedAt',
    ])
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    sourceId: 'anepc',
    fetchedAt: row.fetchedAt.toISOString(),
  }));
}
