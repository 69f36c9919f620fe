import { ALERT_LEVELS, type Alert } from '@farol/core';
import { enqueueFanOut, type EnqueueContext } from './notificationQueue';
import { replaceValidItems } from './itemQueries';
import { renderWarningTexts, renderWithdrawalTexts } from './renderTexts';

/** `warnings` is every current warning. Those in `changedIds` are new or raised, and start a fan-out. */
export async function publishWarnings(
  context: EnqueueContext,
  warnings: Alert[],
  changedIds: string[],
): Promise<void> {
  const savedItems = await replaceValidItems(
    context.transaction,
    'warning',
    warnings.map(warning => ({
      itemId: warning.id,
      level: warning.level,
      areaCode: warning.areaCode,
      expiresAt: new Date(warning.endTime),
      texts: renderWarningTexts(warning),
    })),
    context.now,
  );
  const changedItems = savedItems.filter(item =>
    changedIds.includes(item.itemId),
  );
  for (const level of ALERT_LEVELS) {
    await enqueueFanOut(
      context,
      level,
      changedItems.filter(item => item.level === level),
    );
  }
}

/** `warnings` is every warning whose withdrawal is confirmed. Each starts a fan-out once. */
export async function publishWithdrawals(
  context: EnqueueContext,
  warnings: Alert[],
): Promise<void> {
  const savedItems = await replaceValidItems(
    context.transaction,
    'withdrawal',
    warnings.map(warning => ({
      itemId: warning.id,
      level: warning.level,
      expiresAt: new Date(warning.endTime),
      texts: renderWithdrawalTexts(warning),
    })),
    context.now,
  );
  await enqueueFanOut(
    context,
    'silent',
    savedItems.filter(item => !item.previous),
  );
}
