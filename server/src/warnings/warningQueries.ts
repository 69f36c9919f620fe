import { DAY_MS, MINUTE_MS, type Alert } from '@farol/core';
import type { Selectable } from 'kysely';
import type { Database } from '../database/schema';
import type { IdentifiedRow, StoredWarning } from './assignIdentities';
import type { Fetched } from './selectCurrentRows';
import type { WarningRow } from './warningRow';
import type { WarningTables } from './warningTables';

/** A withdrawn warning keeps its id for this long, in case a stale response removed it. */
const WITHDRAWAL_GRACE_PERIOD_MS = 30 * MINUTE_MS;
const RETENTION_MS = 30 * DAY_MS;

function toWarningItem(
  warning: Selectable<WarningTables['warning']>,
): Alert & WarningRow {
  return {
    id: warning.id,
    hazard: warning.hazard,
    level: warning.level,
    areaCode: warning.areaCode,
    startTime: warning.startTime.toISOString(),
    endTime: warning.endTime.toISOString(),
    text: warning.text,
    englishText: warning.englishText,
    issuedAt: warning.issuedAt?.toISOString() ?? null,
    sourceId: 'ipma',
    fetchedAt: warning.fetchedAt.toISOString(),
  };
}

/** Returns the warnings that have neither ended nor been withdrawn. */
export async function listCurrentWarnings(
  database: Database,
  now: Date,
): Promise<Alert[]> {
  const warnings = await database
    .selectFrom('warning')
    .selectAll()
    .where('withdrawnAt', 'is', null)
    .where('endTime', '>', now)
    .orderBy('areaCode')
    .orderBy('startTime')
    .orderBy('id')
    .execute();
  return warnings.map(toWarningItem);
}

export function getGracePeriodStart(now: Date): Date {
  return new Date(now.getTime() - WITHDRAWAL_GRACE_PERIOD_MS);
}

/** Returns the warnings that stayed withdrawn for the grace period, have not ended, and leave no other of their area and hazard. */
export async function listConfirmedWithdrawals(
  database: Database,
  now: Date,
): Promise<Alert[]> {
  const warnings = await database
    .selectFrom('warning')
    .selectAll()
    .where('withdrawnAt', '<=', getGracePeriodStart(now))
    .where('endTime', '>', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('warning as other')
            .select('other.id')
            .whereRef('other.areaCode', '=', 'warning.areaCode')
            .whereRef('other.hazard', '=', 'warning.hazard')
            .where('other.withdrawnAt', 'is', null)
            .where('other.endTime', '>', now),
        ),
      ),
    )
    .execute();
  return warnings.map(toWarningItem);
}

export async function listPairableWarnings(
  database: Database,
  now: Date,
): Promise<StoredWarning[]> {
  const warnings = await database
    .selectFrom('warning')
    .selectAll()
    .where(builder =>
      builder('withdrawnAt', 'is', null).or(
        'withdrawnAt',
        '>',
        getGracePeriodStart(now),
      ),
    )
    .orderBy('startTime')
    .orderBy('id')
    .execute();
  return warnings.map(warning => ({
    ...toWarningItem(warning),
    isWithdrawn: warning.withdrawnAt !== null,
  }));
}

export async function upsertWarnings(
  database: Database,
  identifiedRows: IdentifiedRow<Fetched<WarningRow>>[],
): Promise<void> {
  for (const { id, row } of identifiedRows) {
    const values = {
      level: row.level,
      startTime: row.startTime,
      endTime: row.endTime,
      text: row.text,
      englishText: row.englishText,
      issuedAt: row.issuedAt,
      fetchedAt: row.fetchedAt,
      withdrawnAt: null,
    };
    await database
      .insertInto('warning')
      .values({ id, areaCode: row.areaCode, hazard: row.hazard, ...values })
      .onConflict(conflict => conflict.column('id').doUpdateSet(values))
      .execute();
  }
}

export async function withdrawWarnings(
  database: Database,
  warningIds: string[],
  now: Date,
): Promise<void> {
  if (warningIds.length > 0) {
    await database
      .updateTable('warning')
      .set({ withdrawnAt: now })
      .where('id', 'in', warningIds)
      .execute();
  }
}

export async function deleteOldWarnings(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('warning')
    .where('withdrawnAt', '<', new Date(now.getTime() - RETENTION_MS))
    .execute();
}
