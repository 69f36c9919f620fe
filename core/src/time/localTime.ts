import { DAY_MS } from './durations';
import { getDateTimeFormatter } from './getDateTimeFormatter';

export interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM`, from 00:00 to 23:59 */
  time: string;
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  return getDateTimeFormatter('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** Returns the calendar date and clock time in `timeZone`, whatever the process's own zone. */
export function getLocalDateTime(
  instant: Date | string,
  timeZone: string,
): LocalDateTime {
  // The output is "dd/mm/yyyy, hh:mm". formatToParts is unreliable in Hermes on iOS.
  const [day, month, year, hour, minute] = getFormatter(timeZone)
    .format(new Date(instant))
    .split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` date. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
