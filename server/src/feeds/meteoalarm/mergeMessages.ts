import { DAY_MS, getAgeMs } from '@farol/core';
import type { MessageRow } from '../../warnings/warningRow';
import type { CapMessage } from './parseWarnings';

/** Rejects a response that would leave an area without its warning although no message ended it. */
function assertCurrentResponse(
  storedRows: MessageRow[],
  messages: CapMessage[],
  now: Date,
): void {
  const unexpiredRows = storedRows.filter(
    row => row.endTime > now.toISOString(),
  );
  for (const { messageId, replacedAt } of unexpiredRows) {
    if (replacedAt === null && messages.length === 0) {
      // The feed keeps even expired messages for days.
      throw new Error(
        `response has no messages although message "${messageId}" has not expired`,
      );
    }
    if (
      replacedAt !== null &&
      messages.some(({ id }) => id === messageId) &&
      messages.every(({ sentAt }) => sentAt < replacedAt)
    ) {
      throw new Error(
        `response is stale: it predates the replacement of message "${messageId}" at ${replacedAt}`,
      );
    }
  }
}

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
  assertCurrentResponse(storedRows, messages, now);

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
