import { DAY_MS, MINUTE_MS } from '@farol/core';
import {
  CHAT_RETENTION_DAYS,
  DAILY_MESSAGE_LIMIT,
  type ChatResponse,
} from '@farol/core/chat';
import { sql, type ColumnType } from 'kysely';
import { acquireLock } from '../database/acquireLock';
import type { Database } from '../database/schema';

export interface ChatMessage {
  deviceId: string;
  messageId: string;
  text: string;
  attachedItemIds: string[];
  createdAt: Date;
}

export interface ChatTables {
  chatMessage: ChatMessage & {
    /** Null until the message is answered. */
    response: ColumnType<ChatResponse | null, never, string>;
  };
}

type Admission =
  | { status: 'admitted' }
  | { status: 'answered'; response: ChatResponse }
  | { status: 'quotaExceeded'; resetTime: Date };

/** The quota's day is the calendar day in this zone. */
const QUOTA_TIME_ZONE = 'Europe/Lisbon';
const CONVERSATION_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_PREVIOUS_TEXT_COUNT = 3;

/** Stores `message` and counts it against the quota, unless its id is already stored. */
export function admitMessage(
  database: Database,
  message: ChatMessage,
): Promise<Admission> {
  const { deviceId, messageId, createdAt } = message;
  return database.transaction().execute(async transaction => {
    await acquireLock(transaction, `chat:${deviceId}`);
    const deviceMessages = transaction
      .selectFrom('chatMessage')
      .where('deviceId', '=', deviceId);

    const storedMessage = await deviceMessages
      .select('response')
      .where('messageId', '=', messageId)
      .executeTakeFirst();
    if (storedMessage) {
      const { response } = storedMessage;
      return response
        ? { status: 'answered', response }
        : { status: 'admitted' };
    }

    const localMidnight = sql`date_trunc('day', ${createdAt}::timestamptz at time zone ${QUOTA_TIME_ZONE})`;
    const { messageCount, resetTime } = await deviceMessages
      .select([
        sql<number>`count(*)::integer`.as('messageCount'),
        sql<Date>`(${localMidnight} + interval '1 day') at time zone ${QUOTA_TIME_ZONE}`.as(
          'resetTime',
        ),
      ])
      .where(
        'createdAt',
        '>=',
        sql<Date>`${localMidnight} at time zone ${QUOTA_TIME_ZONE}`,
      )
      .executeTakeFirstOrThrow();
    if (messageCount >= DAILY_MESSAGE_LIMIT) {
      return { status: 'quotaExceeded', resetTime };
    }

    await transaction.insertInto('chatMessage').values(message).execute();
    return { status: 'admitted' };
  });
}

/** Returns the first response stored for the message, which another process may have written. */
export async function saveResponse(
  database: Database,
  { deviceId, messageId }: ChatMessage,
  response: ChatResponse,
): Promise<ChatResponse> {
  const row = await database
    .updateTable('chatMessage')
    .set({
      response: sql`coalesce(response, ${JSON.stringify(response)}::json)`,
    })
    .where('deviceId', '=', deviceId)
    .where('messageId', '=', messageId)
    .returning('response')
    .executeTakeFirst();
  // The row is absent if the device was deleted in the meantime.
  return row?.response ?? response;
}

/** Lists the texts that precede `message` in the same conversation, oldest first. */
export async function listPreviousTexts(
  database: Database,
  { deviceId, messageId, createdAt }: ChatMessage,
): Promise<string[]> {
  const rows = await database
    .selectFrom('chatMessage')
    .select('text')
    .where('deviceId', '=', deviceId)
    .where('messageId', '<>', messageId)
    .where(
      'createdAt',
      '>',
      new Date(createdAt.getTime() - CONVERSATION_TIMEOUT_MS),
    )
    .orderBy('createdAt', 'desc')
    .limit(MAX_PREVIOUS_TEXT_COUNT)
    .execute();
  return rows.map(row => row.text).reverse();
}

export async function deleteChatHistory(
  database: Database,
  deviceId: string,
): Promise<void> {
  await database
    .deleteFrom('chatMessage')
    .where('deviceId', '=', deviceId)
    .execute();
}

export async function purgeChatHistory(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('chatMessage')
    .where(
      'createdAt',
      '<',
      new Date(now.getTime() - CHAT_RETENTION_DAYS * DAY_MS),
    )
    .execute();
}
