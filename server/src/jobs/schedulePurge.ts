import { MINUTE_MS } from '@farol/core';
import type { ServerContext } from '../context';
import { purgeInactiveDevices } from '../devices/deviceQueries';
import { purgeExpiredItems } from '../notifications/itemQueries';
import { scheduleTask } from './scheduleTask';

/** Hourly, but not on the hour, when quiet hours usually end. */
const PURGE_CRON = '37 * * * *';

export async function purgeExpiredRows({
  database,
  clock,
}: ServerContext): Promise<void> {
  await purgeExpiredItems(database, clock.now());
  await purgeInactiveDevices(database, clock.now());
}

export function schedulePurge(context: ServerContext): Promise<void> {
  return scheduleTask(context, {
    name: 'purge-expired-rows',
    cron: PURGE_CRON,
    timeoutMs: 15 * MINUTE_MS,
    runTask: () => purgeExpiredRows(context),
  });
}
