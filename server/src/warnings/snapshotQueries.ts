import type { Database } from '../database/schema';
import type { Fetched, WarningSnapshots } from './selectCurrentRows';
import type { MessageRow, WarningRow, WarningSnapshot } from './warningRow';
import type { WarningFeedId } from './warningTables';

async function findSnapshot<Row extends WarningRow>(
  database: Database,
  feedId: WarningFeedId,
): Promise<Fetched<WarningSnapshot<Row>> | null> {
  const snapshot = await database
    .selectFrom('warningSnapshot')
    .select(['content', 'fetchedAt'])
    .where('feedId', '=', feedId)
    .$castTo<{ content: WarningSnapshot<Row>; fetchedAt: Date }>()
    .executeTakeFirst();
  return snapshot
    ? { ...snapshot.content, fetchedAt: snapshot.fetchedAt.toISOString() }
    : null;
}

export async function loadSnapshots(
  database: Database,
): Promise<WarningSnapshots> {
  return {
    ipma: await findSnapshot(database, 'ipma-warnings'),
    meteoAlarm: await findSnapshot<MessageRow>(database, 'meteoalarm-warnings'),
  };
}

export async function saveSnapshot(
  database: Database,
  feedId: WarningFeedId,
  snapshot: WarningSnapshot,
  fetchedAt: Date,
): Promise<void> {
  const values = { content: JSON.stringify(snapshot), fetchedAt };
  await database
    .insertInto('warningSnapshot')
    .values({ feedId, ...values })
    .onConflict(conflict => conflict.column('feedId').doUpdateSet(values))
    .execute();
}

export async function updateSnapshotFetchTime(
  database: Database,
  feedId: WarningFeedId,
  fetchedAt: Date,
): Promise<void> {
  await database
    .updateTable('warningSnapshot')
    .set({ fetchedAt })
    .where('feedId', '=', feedId)
    .execute();
}
