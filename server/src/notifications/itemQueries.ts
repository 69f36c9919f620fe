import { DAY_MS, type Localized } from '@farol/core';
import type { Notification, NotificationType } from '@farol/core/notifications';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/schema';
import type {
  NotificationTables,
  NotificationText,
} from './notificationTables';

type ItemTable = NotificationTables['notificationItem'];
export type ItemValues = Omit<Insertable<ItemTable>, 'type'>;

export interface SavedItem extends ItemValues {
  key: number;
  /** The row before this save. Undefined for a new item. */
  previous: Selectable<ItemTable> | undefined;
}

interface ItemContent
  extends Pick<Notification, 'type' | 'itemId' | 'level' | 'expiresAt'> {
  texts: Localized<NotificationText>;
}

/** An item that returns within this long after it expired does not notify the same device again. */
const RETENTION_MS = 2 * DAY_MS;

export async function insertItem(
  database: Database,
  type: NotificationType,
  item: ItemValues,
): Promise<number> {
  const { key } = await database
    .insertInto('notificationItem')
    .values({ ...item, type })
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

/** Saves `items` and expires every other item of `type`. The caller holds a lock for `type`. */
export async function replaceValidItems(
  transaction: DatabaseTransaction,
  type: NotificationType,
  items: ItemValues[],
  now: Date,
): Promise<SavedItem[]> {
  const itemIds = items.map(item => item.itemId);
  const isListed = sql<boolean>`item_id = any(${itemIds})`;
  await transaction
    .updateTable('notificationItem')
    .set({ expiresAt: now })
    .where('type', '=', type)
    .where('expiresAt', '>', now)
    .where(({ not }) => not(isListed))
    .execute();

  const storedItems = await transaction
    .selectFrom('notificationItem')
    .selectAll()
    .where('type', '=', type)
    .where(isListed)
    .execute();
  const savedItems: SavedItem[] = [];
  for (const item of items) {
    const previous = storedItems.find(({ itemId }) => itemId === item.itemId);
    if (previous) {
      await transaction
        .updateTable('notificationItem')
        .set(item)
        .where('key', '=', previous.key)
        .execute();
    }
    const key = previous?.key ?? (await insertItem(transaction, type, item));
    savedItems.push({ ...item, key, previous });
  }
  return savedItems;
}

export async function loadItemsByKey(
  database: Database,
  itemKeys: number[],
): Promise<Map<number, ItemContent>> {
  if (itemKeys.length === 0) {
    return new Map();
  }
  const items = await database
    .selectFrom('notificationItem')
    .select(['key', 'type', 'itemId', 'level', 'expiresAt', 'texts'])
    .where('key', 'in', itemKeys)
    .execute();
  return new Map(
    items.map(item => [
      item.key,
      { ...item, expiresAt: item.expiresAt.toISOString() },
    ]),
  );
}

export async function purgeExpiredItems(
  database: Database,
  now: Date,
): Promise<void> {
  const retentionStart = new Date(now.getTime() - RETENTION_MS);
  await sql`
    with purged_item as (
      delete from notification_item where expires_at < ${retentionStart} returning key
    ), purged_match as (
      delete from deferred_match where item_key in (select key from purged_item)
    )
    delete from notification where item_key in (select key from purged_item)
  `.execute(database);
}
