export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds from the ISO 8601 `timestamp` to `now`; negative if `timestamp` is later. */
export function getAgeMs(timestamp: string, now: Date): number {
  return now.getTime() - Date.parse(timestamp);
}
