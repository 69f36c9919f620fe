import { MINUTE_MS } from '@farol/core';
import { purgeChatHistory } from '../chat/chatQueries';
import type { ServerContext } from '../context';
import { purgeInactiveDevices } from '../devices/deviceQueries';
import { purgeExpiredItems } from '../notifications/itemQueries';
import { scheduleTask } from './scheduleTask';

export const PURGE_TASK_NAME = 'purge-expired-rows';
/** Hourly, but not on the hour, when quiet hours usually end. */
const PURGE_CRON = '37 * * * *';

export async function purgeExpiredRows({
  database,
  clock,
}: ServerContext): Promise<void> {
  await purgeExpiredItems(database, clock.now());
  await purgeInactiveDevices(database, clock.now());
  await purgeChatHistory(database, clock.now());
}

export function schedulePurge(context: ServerContext): Promise<void> {
  return scheduleTask(context, {
    name: PURGE_TASK_NAME,
    cron: PURGE_CRON,
    timeoutMs: 15 * MINUTE_MS,
    runTask: () => purgeExpiredRows(context),
  });
}
