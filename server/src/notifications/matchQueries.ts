// Each `match` function inserts the notifications of one batch and returns their number.
// All are idempotent, so a job can be retried or run twice.
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../database/schema';
import {
  HIGHEST_NOTIFIED_LEVEL,
  IS_ITEM_WATCHED,
  isDeliverable,
  isInRange,
  isSameDeviceInRange,
  type SqlCondition,
} from './matchConditions';
import type { DeviceRange } from './notificationQueue';

export interface Batch {
  transaction: DatabaseTransaction;
  range: DeviceRange;
  /** The job that is to send the inserted notifications. */
  jobId: string;
  now: Date;
}

/**
 * Matches the device and item pairs that satisfy `isCandidate`, and defers those that are not deliverable.
 * A device is never notified at a level that it already has, or below one.
 */
async function insertMatches(
  { transaction, range, jobId, now }: Batch,
  isCandidate: SqlCondition,
): Promise<number> {
  // The ORDER BY gives concurrent batches the same lock order.
  const { numAffectedRows } = await sql`
    with matched as (
      select distinct
        device.key as device_key, item.key as item_key, item.level,
        ${isDeliverable(now)} as is_deliverable
      from watched_area area
      join device on ${isSameDeviceInRange('area.deviceKey', range)}
      join notification_item item on ${IS_ITEM_WATCHED}
      where ${isCandidate}
        and coalesce(item.level > ${HIGHEST_NOTIFIED_LEVEL}, true)
      order by device_key, item_key
    ), deferred as (
      insert into deferred_match (device_key, item_key)
      select device_key, item_key from matched where not is_deliverable
      on conflict do nothing
    )
    insert into notification (device_key, item_key, level, job_id)
    select device_key, item_key, level, ${jobId} from matched where is_deliverable
    on conflict do nothing
  `.execute(transaction);
  return Number(numAffectedRows);
}

export function matchAllDevices(
  batch: Batch,
  itemKeys: number[],
): Promise<number> {
  return insertMatches(batch, sql`item.key = any(${itemKeys})`);
}

export function matchConnectedDevices(
  batch: Batch,
  itemKeys: number[],
): Promise<number> {
  const isInBatch = isInRange('deviceKey', batch.range);
  return insertMatches(
    batch,
    sql`item.key = any(${itemKeys}) and area.device_key in (
      select device_key from device_connection where ${isInBatch}
    )`,
  );
}

export function matchActiveWildfires(batch: Batch): Promise<number> {
  return insertMatches(
    batch,
    sql`item.type = 'wildfire' and item.expires_at > ${batch.now}`,
  );
}

/** Matches the due deferred pairs again, with the current level and settings. */
export async function matchDeferredItems(batch: Batch): Promise<number> {
  const { rows } = await sql<{ deviceKey: number; itemKey: number }>`
    delete from deferred_match
    using device, notification_item item
    where ${isSameDeviceInRange('deviceKey', batch.range)}
      and item.key = item_key
      and ${isDeliverable(batch.now)}
    returning device_key, item_key
  `.execute(batch.transaction);
  if (rows.length === 0) {
    return 0;
  }
  const deviceKeys = rows.map(row => row.deviceKey);
  const itemKeys = rows.map(row => row.itemKey);
  const duePairs = sql`(
    select * from unnest(${deviceKeys}::integer[], ${itemKeys}::integer[])
  )`;
  // A pair from `deferOmittedNotifications` already has its notification, which this job takes over.
  const { numAffectedRows: reassignedCount } = await sql`
    update notification set job_id = ${batch.jobId}
    where ${isInRange('deviceKey', batch.range)}
      and (device_key, item_key) in ${duePairs}
      and job_id is null
  `.execute(batch.transaction);
  const insertedCount = await insertMatches(
    batch,
    sql`(device.key, item.key) in ${duePairs}`,
  );
  return Number(reassignedCount) + insertedCount;
}

/** A withdrawal notice goes to the devices that acknowledged the warning. */
export async function matchWithdrawals(
  { transaction, range, jobId }: Batch,
  itemKeys: number[],
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into notification (device_key, item_key, level, job_id)
    select received.device_key, withdrawal.key, withdrawal.level, ${jobId}
    from notification_item withdrawal
    join notification_item warning on warning.type = 'warning' and warning.item_id = withdrawal.item_id
    join notification received on received.item_key = warning.key and received.is_acknowledged
    where withdrawal.key = any(${itemKeys})
      and ${isInRange('received.deviceKey', range)}
    on conflict do nothing
  `.execute(transaction);
  return Number(numAffectedRows);
}
