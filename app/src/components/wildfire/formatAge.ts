import { DAY_MS, getAgeMs, HOUR_MS, MINUTE_MS } from '@farol/core';
import type { TFunction } from 'i18next';

/** Formats as "42 min ago", "19 h ago" or "3 days ago". */
export function formatAge(timestamp: string, now: Date, t: TFunction): string {
  const ageMs = Math.max(MINUTE_MS, getAgeMs(timestamp, now));
  if (ageMs < 2 * HOUR_MS) {
    return t('wildfire.age.minutes', { value: Math.floor(ageMs / MINUTE_MS) });
  }
  return ageMs < 2 * DAY_MS
    ? t('wildfire.age.hours', { value: Math.floor(ageMs / HOUR_MS) })
    : t('wildfire.age.days', { value: Math.floor(ageMs / DAY_MS) });
}
