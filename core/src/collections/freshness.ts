import { getAgeMs, HOUR_MS, MINUTE_MS } from '../time/durations';

const CURRENT_MAX_AGE_MS = 30 * MINUTE_MS;
const OUTDATED_AGE_MS = 6 * HOUR_MS;
export const CACHE_MAX_AGE_MS = 24 * HOUR_MS;

/** `current`: "No warnings". `stale`: "None known at HH:MM". `unavailable`: there is no data. */
export type EmptyResultStatus = 'current' | 'stale' | 'unavailable';

/** Decides what the absence of items means, given the time at which the feed was last read. */
export function getEmptyResultStatus(
  fetchedAt: string | null,
  now: Date,
): EmptyResultStatus {
  if (fetchedAt === null) {
    return 'unavailable';
  }
  // A fetchedAt far in the future means that a clock is wrong, so the real age is unknown.
  return Math.abs(getAgeMs(fetchedAt, now)) < CURRENT_MAX_AGE_MS
    ? 'current'
    : 'stale';
}

/** Whether data needs the "may be outdated" flag. */
export function isOutdated(fetchedAt: string, now: Date): boolean {
  return getAgeMs(fetchedAt, now) > OUTDATED_AGE_MS;
}
