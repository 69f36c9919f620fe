import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { isDeliverable } from './matchConditions';
import {
  enqueueNotificationJobs,
  type DeviceRange,
  type FanOutBatchType,
  type Urgency,
} from './notificationQueue';

/** Bounds a worker's memory, and the time that a red batch waits for a running yellow one. */
export const DEVICES_PER_BATCH = 2500;

/** Keys are almost dense, so equal spans of them are good batches and need no scan. */
async function splitAllDevices(database: Database): Promise<DeviceRange[]> {
  const { rows } = await sql<DeviceRange>`
    select first_key, first_key + ${DEVICES_PER_BATCH} - 1 as last_key
    from generate_series(
      (select min(key) from device), (select max(key) from device), ${DEVICES_PER_BATCH}
    ) first_key
  `.execute(database);
  return rows;
}

/** Returns ranges that each contain one batch of the distinct keys that `deviceKeyQuery` selects. */
async function splitSelectedDevices(
  database: Database,
  deviceKeyQuery: RawBuilder<unknown>,
): Promise<DeviceRange[]> {
  const { rows } = await sql<DeviceRange>`
    select min(device_key) as first_key, max(device_key) as last_key
    from (
      select device_key, row_number() over (order by device_key) - 1 as index
      from (${deviceKeyQuery}) device_keys
    ) indexed_keys
    group by index / ${DEVICES_PER_BATCH}
  `.execute(database);
  return rows;
}

export async function planFanOutBatches(
  { database, jobQueue }: ServerContext,
  urgency: Urgency,
  itemKeys: number[],
): Promise<void> {
  function enqueueBatches(
    type: FanOutBatchType,
    ranges: DeviceRange[],
  ): Promise<void> {
    return enqueueNotificationJobs(
      jobQueue,
      database,
      ranges.map(range => ({ type, urgency, itemKeys, range })),
    );
  }

  if (urgency === 'silent') {
    await enqueueBatches('matchWithdrawals', await splitAllDevices(database));
    return;
  }
  const connectedKeys = sql`select device_key from device_connection`;
  await enqueueBatches(
    'matchConnected',
    await splitSelectedDevices(database, connectedKeys),
  );
  // These batches include the connected devices, because one can disconnect before its first batch runs.
  await enqueueBatches('matchAll', await splitAllDevices(database));
}

export async function planDeferredBatches({
  database,
  jobQueue,
  clock,
}: ServerContext): Promise<void> {
  const dueKeys = sql`
    select distinct device_key
    from deferred_match
    join device on device.key = device_key
    join notification_item item on item.key = item_key
    where ${isDeliverable(clock.now())}
  `;
  const ranges = await splitSelectedDevices(database, dueKeys);
  await enqueueNotificationJobs(
    jobQueue,
    database,
    // Orange is the highest level that quiet hours defer.
    ranges.map(range => ({ type: 'matchDeferred', urgency: 'orange', range })),
  );
}
