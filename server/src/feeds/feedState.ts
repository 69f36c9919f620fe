import type { ColumnType, Selectable } from 'kysely';
import type { Database } from '../database/schema';
import type { CacheValidators } from './providerClient';

export interface FeedTables {
  feedState: {
    feedId: string;
    attemptedAt: Date;
    fetchedAt: Date | null;
    validators: ColumnType<CacheValidators, string | undefined, string>;
    lastError: string | null;
  };
}
export type FeedState = Selectable<FeedTables['feedState']>;

export function findFeedState(
  database: Database,
  feedId: string,
): Promise<FeedState | undefined> {
  return database
    .selectFrom('feedState')
    .selectAll()
    .where('feedId', '=', feedId)
    .executeTakeFirst();
}

export function listFeedStates(database: Database): Promise<FeedState[]> {
  return database.selectFrom('feedState').selectAll().execute();
}

/** Returns the latest successful read by any of the feeds. */
export async function findLatestFetchTime(
  database: Database,
  feedIds: string[],
): Promise<string | null> {
  const { fetchedAt } = await database
    .selectFrom('feedState')
    .select(({ fn }) => fn.max('fetchedAt').as('fetchedAt'))
    .where('feedId', 'in', feedIds)
    .executeTakeFirstOrThrow();
  return fetchedAt?.toISOString() ?? null;
}

export async function recordFeedSuccess(
  database: Database,
  feedId: string,
  now: Date,
  validators: CacheValidators,
): Promise<void> {
  const state = {
    attemptedAt: now,
    fetchedAt: now,
    validators: JSON.stringify(validators),
    lastError: null,
  };
  await database
    .insertInto('feedState')
    .values({ feedId, ...state })
    .onConflict(conflict => conflict.column('feedId').doUpdateSet(state))
    .execute();
}

export async function recordFeedFailure(
  database: Database,
  feedId: string,
  now: Date,
  reason: string,
): Promise<void> {
  const state = { attemptedAt: now, lastError: reason };
  await database
    .insertInto('feedState')
    .values({ feedId, ...state })
    .onConflict(conflict => conflict.column('feedId').doUpdateSet(state))
    .execute();
}
