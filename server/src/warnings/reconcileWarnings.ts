import { getWarningStatus } from '@farol/core';
import { acquireLock } from '../database/acquireLock';
import type { FeedStoreContext } from '../feeds/feed';
import { assignIdentities } from './assignIdentities';
import {
  listIncompleteAreaCodes,
  selectCurrentRows,
} from './selectCurrentRows';
import { loadSnapshots } from './snapshotQueries';
import {
  deleteOldWarnings,
  listPairableWarnings,
  upsertWarnings,
  withdrawWarnings,
} from './warningQueries';

/** Updates the `warning` table from the stored snapshots of both warning feeds. */
export async function reconcileWarnings({
  transaction,
  now,
}: FeedStoreContext): Promise<void> {
  await acquireLock(transaction, 'warnings');
  const snapshots = await loadSnapshots(transaction);
  const { identifiedRows, unpairedWarnings } = assignIdentities(
    selectCurrentRows(snapshots, now),
    await listPairableWarnings(transaction, now),
  );

  // In an incomplete area, an unpaired warning may be the row that did not parse.
  const incompleteAreaCodes = listIncompleteAreaCodes(snapshots, now);
  const withdrawnWarnings = unpairedWarnings
    .filter(warning => !warning.isWithdrawn)
    .filter(
      warning =>
        getWarningStatus(warning, now) === 'expired' ||
        !incompleteAreaCodes.includes(warning.areaCode),
    );

  await upsertWarnings(transaction, identifiedRows);
  await withdrawWarnings(
    transaction,
    withdrawnWarnings.map(warning => warning.id),
    now,
  );
  await deleteOldWarnings(transaction, now);

  const changes = identifiedRows.flatMap(({ id, row, change }) =>
    change
      ? [{ warningId: id, type: change, level: row.level, createdAt: now }]
      : [],
  );
  if (changes.length > 0) {
    await transaction.insertInto('warningChange').values(changes).execute();
  }
}
