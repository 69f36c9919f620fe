import type { AreaTimeZone, TimeFormatOptions } from '@farol/core';
import { useServices } from '../runtime/RuntimeContext';
import { useCurrentArea } from './useCurrentArea';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

/** Options for `formatTime`, `formatTimeRange` and `formatDay`. `timeZone` defaults to the current area's. */
export function useTimeFormatOptions(
  timeZone?: AreaTimeZone,
): TimeFormatOptions & { now: Date; deviceTimeZone: string } {
  const currentArea = useCurrentArea();
  return {
    language: useLanguage(),
    now: useNow(),
    timeZone: timeZone ?? currentArea?.timeZone ?? 'Europe/Lisbon',
    deviceTimeZone: useServices().device.getTimeZone(),
  };
}
