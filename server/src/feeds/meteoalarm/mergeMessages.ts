import { DAY_MS, getAgeMs } from '@farol/core';
import type { MessageRow } from '../../warnings/warningRow';
import type { CapMessage } from './parseWarnings';

/**
 * Returns the rows of `messages`, plus the stored rows that have been replaced. A message references
 * only its direct predecessor, and the feed may drop or keep a replaced message, so replacements are
 * remembered between reads.
 */
export function mergeMessages(
  storedRows: MessageRow[],
  messages: CapMessage[],
  now: Date,
): MessageRow[] {
  const liveRowCount = storedRows.filter(
    row => row.replacedAt === null && row.endTime > now.toISOString(),
  ).length;
  if (messages.length === 0 && liveRowCount > 0) {
    // The feed keeps even expired messages for days, so it cannot be empty while one is live.
    throw new Error(
      `response has no messages although liveRowCount is ${liveRowCount}`,
    );
  }

  const replacementTimes = new Map<string, string | null>([
    ...storedRows.map(row => [row.messageId, row.replacedAt] as const),
    ...messages.flatMap(message =>
      message.replacedMessageIds
        .filter(id => id !== message.id)
        .map(id => [id, message.sentAt] as const),
    ),
  ]);
  const currentMessageIds = new Set(messages.map(message => message.id));
  const currentRows = messages.flatMap(message =>
    message.rows.map(row => ({ ...row, messageId: message.id })),
  );
  const droppedReplacedRows = storedRows.filter(
    row =>
      !currentMessageIds.has(row.messageId) &&
      replacementTimes.get(row.messageId),
  );

  return [...currentRows, ...droppedReplacedRows]
    .filter(row => getAgeMs(row.endTime, now) < DAY_MS)
    .map(row => ({
      ...row,
      replacedAt: replacementTimes.get(row.messageId) ?? null,
    }));
}
