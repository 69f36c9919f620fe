import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { selectDueMatches } from './matchQueries';
import {
  enqueueNotificationJobs,
  type DeviceRange,
  type NotificationJob,
  type Urgency,
} from './notificationQueue';

/** Bounds a worker's memory, and the time that a red batch waits for a running yellow one. */
export const DEVICES_PER_BATCH = 2500;

const ALL_DEVICE_KEYS = sql`select key as device_key from device`;
const CONNECTED_DEVICE_KEYS = sql`select device_key from device_connection`;

/** Splits the distinct keys that `deviceKeyQuery` returns into ranges, and enqueues one job for each. */
async function enqueueBatches(
  { database, jobQueue }: ServerContext,
  deviceKeyQuery: RawBuilder<unknown>,
  createJob: (range: DeviceRange) => NotificationJob,
): Promise<void> {
  const { rows: ranges } = await sql<DeviceRange>`
    select min(device_key) as first_key, max(device_key) as last_key
    from (
      select device_key, (row_number() over (order by device_key) - 1) / ${DEVICES_PER_BATCH} as batch_index
      from (${deviceKeyQuery}) device_keys
    ) numbered_keys
    group by batch_index
  `.execute(database);
  await enqueueNotificationJobs(jobQueue, database, ranges.map(createJob));
}

export async function planFanOutBatches(
  context: ServerContext,
  urgency: Urgency,
  itemKeys: number[],
): Promise<void> {
  if (urgency === 'silent') {
    await enqueueBatches(context, ALL_DEVICE_KEYS, range => ({
      type: 'matchWithdrawals',
      urgency,
      itemKeys,
      range,
    }));
    return;
  }
  await enqueueBatches(context, CONNECTED_DEVICE_KEYS, range => ({
    type: 'matchConnected',
    urgency,
    itemKeys,
    range,
  }));
  // These batches include the connected devices, because one can disconnect before its first batch runs.
  await enqueueBatches(context, ALL_DEVICE_KEYS, range => ({
    type: 'matchAll',
    urgency,
    itemKeys,
    range,
  }));
}

export function planDeferredBatches(context: ServerContext): Promise<void> {
  return enqueueBatches(
    context,
    sql`select distinct device_key from (${selectDueMatches(
      context.clock.now(),
    )}) due`,
    // Orange is the highest level that quiet hours defer.
    range => ({ type: 'matchDeferred', urgency: 'orange', range }),
  );
}
