import { MINUTE_MS, SECOND_MS } from '@farol/core';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Exponential back-off with jitter, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(retryIndex: number): number {
  const upperBoundMs = Math.min(
    MAX_FIRST_RETRY_DELAY_MS * 2 ** retryIndex,
    MAX_RETRY_DELAY_MS,
  );
  return (
    MIN_RETRY_DELAY_MS + Math.random() * (upperBoundMs - MIN_RETRY_DELAY_MS)
  );
}
