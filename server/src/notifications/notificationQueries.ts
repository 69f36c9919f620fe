import type { Language } from '@farol/core';
import type { Notification } from '@farol/core/notifications';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { getGracePeriodStart } from '../warnings/warningQueries';
import { loadItemsByKey } from './itemQueries';
import {
  HIGHEST_NOTIFIED_LEVEL,
  IS_ITEM_WATCHED,
  isDeliverable,
  isSameDeviceInRange,
  type SqlCondition,
} from './matchConditions';
import type { DeviceRange } from './notificationQueue';

export interface PendingNotification {
  deviceId: string;
  deviceKey: number;
  itemKey: number;
  notification: Notification;
}

interface PendingRow extends Omit<PendingNotification, 'notification'> {
  id: string;
  language: Language;
}

/** Derived instead of stored, which keeps the row narrow. */
const NOTIFICATION_ID = sql<string>`concat_ws(':', item.type, item.item_id, notification.level)`;

/**
 * Returns the unacknowledged notifications that are deliverable and still watched, with the item's current level and text.
 * A notification is superseded once its item is raised.
 */
async function listPendingNotifications(
  database: Database,
  range: DeviceRange,
  now: Date,
  isSelected: SqlCondition = sql`true`,
): Promise<PendingNotification[]> {
  const { rows } = await sql<PendingRow>`
    select ${NOTIFICATION_ID} as id, device.id as device_id, device.language, device_key, item_key
    from notification
    join device on ${isSameDeviceInRange('deviceKey', range)}
    join notification_item item on item.key = item_key
    where ${isSelected}
      and not is_acknowledged
      and ${isDeliverable(now)}
      and notification.level >= greatest(item.level, ${HIGHEST_NOTIFIED_LEVEL})
      and (item.type in ('withdrawal', 'test') or exists (
        select from watched_area area where area.device_key = device.key and ${IS_ITEM_WATCHED}
      ))
  `.execute(database);
  const itemsByKey = await loadItemsByKey(database, [
    ...new Set(rows.map(row => row.itemKey)),
  ]);

  return rows.flatMap(({ id, deviceId, language, deviceKey, itemKey }) => {
    const item = itemsByKey.get(itemKey);
    if (!item) {
      return [];
    }
    const { type, itemId, level, expiresAt, texts } = item;
    const { title, body } = texts[language];
    const notification = { id, type, itemId, level, title, body, expiresAt };
    return { deviceId, deviceKey, itemKey, notification };
  });
}

export function listDeviceNotifications(
  database: Database,
  deviceKey: number,
  now: Date,
): Promise<PendingNotification[]> {
  const range = { firstKey: deviceKey, lastKey: deviceKey };
  return listPendingNotifications(database, range, now);
}

/**
 * Defers the notifications that `listDeviceNotifications` omits for now: in quiet hours, or while their item may still return.
 * The phone may not ask again, so they must be sent when they become deliverable.
 */
export async function deferOmittedNotifications(
  database: Database,
  deviceKey: number,
  now: Date,
): Promise<void> {
  await sql`
    with omitted as (
      update notification set job_id = null
      from device, notification_item item
      where device.key = ${deviceKey}
        and device.key = device_key
        and item.key = item_key
        and not is_acknowledged
        and not ${isDeliverable(now)}
        and item.expires_at > ${getGracePeriodStart(now)}
      returning device_key, item_key
    )
    insert into deferred_match (device_key, item_key)
    select device_key, item_key from omitted
    on conflict do nothing
  `.execute(database);
}

export function listJobNotifications(
  database: Database,
  jobId: string,
  range: DeviceRange,
  now: Date,
): Promise<PendingNotification[]> {
  return listPendingNotifications(database, range, now, sql`job_id = ${jobId}`);
}

export async function excludeFromRetry(
  database: Database,
  jobId: string,
  sentNotifications: PendingNotification[],
): Promise<void> {
  const deviceKeys = sentNotifications.map(sent => sent.deviceKey);
  const itemKeys = sentNotifications.map(sent => sent.itemKey);
  await sql`
    update notification set job_id = null
    where job_id = ${jobId} and (device_key, item_key) in (
      select * from unnest(${deviceKeys}::integer[], ${itemKeys}::integer[])
    )
  `.execute(database);
}

export interface Acknowledgement {
  deviceId: string;
  notificationIds: string[];
}

/** Ignores the ids that a device does not have. */
export async function saveAcknowledgements(
  database: Database,
  acknowledgements: Acknowledgement[],
): Promise<void> {
  const deviceIds = acknowledgements.map(({ deviceId }) => deviceId);
  // Many devices share each notification id, which makes a join on it slow.
  const qualifiedIds = acknowledgements.flatMap(
    ({ deviceId, notificationIds }) =>
      notificationIds.map(id => `${deviceId}:${id}`),
  );
  await sql`
    update notification set is_acknowledged = true
    from device, notification_item item
    where device.id = any(${deviceIds})
      and device.key = device_key
      and item.key = item_key
      and not is_acknowledged
      and concat_ws(':', device.id, ${NOTIFICATION_ID}) = any(${qualifiedIds})
  `.execute(database);
}
