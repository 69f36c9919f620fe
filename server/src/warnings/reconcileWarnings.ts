import { getWarningStatus } from '@farol/core';
import { acquireLock } from '../database/acquireLock';
import type { FeedStoreContext } from '../feeds/feed';
import {
  publishWarnings,
  publishWithdrawals,
} from '../notifications/publishWarnings';
import { assignIdentities } from './assignIdentities';
import {
  listIncompleteAreaCodes,
  selectCurrentRows,
} from './selectCurrentRows';
import { loadSnapshots } from './snapshotQueries';
import {
  deleteOldWarnings,
  listConfirmedWithdrawals,
  listCurrentWarnings,
  listPairableWarnings,
  upsertWarnings,
  withdrawWarnings,
} from './warningQueries';

/** Updates the `warning` table from the stored snapshots of both warning feeds, and enqueues the notifications. */
export async function reconcileWarnings(
  context: FeedStoreContext,
): Promise<void> {
  const { transaction, now } = context;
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

  await publishWarnings(
    context,
    await listCurrentWarnings(transaction, now),
    identifiedRows.filter(({ change }) => change).map(({ id }) => id),
  );
  await publishWithdrawals(
    context,
    await listConfirmedWithdrawals(transaction, now),
  );
}
