import type { AreaTimeZone } from '../time/formatTime';
import { MINUTE_MS } from '../time/durations';
import {
  addDaysToDate,
  getLocalDateTime,
  type LocalDateTime,
} from '../time/localTime';
import {
  CALENDAR_DAY_COUNT,
  MINUTES_PER_DAY,
  type OpeningCalendar,
  type OpeningInterval,
} from './openingCalendar';
import type { Place } from './place';
import { getPlaceTimeZone } from './placeRegion';

export type OpeningStatus = 'open' | 'closed' | 'unknown';

export interface DayHours {
  date: string;
  isHoliday: boolean;
  /** Such as `09:00–13:00`. Empty when closed all day; null beyond the calendar. */
  timeRanges: string[] | null;
}

interface Schedule {
  startDate: string;
  intervals: OpeningInterval[];
  /** The current time on the scale of `intervals`. */
  currentMinute: number;
}

const CALENDAR_MINUTE_COUNT = CALENDAR_DAY_COUNT * MINUTES_PER_DAY;
const DAYS_PER_WEEK = 7;

function toCalendarMinute(
  { date, time }: LocalDateTime,
  startDate: string,
): number {
  return (
    (Date.parse(`${date}T${time}:00Z`) - Date.parse(startDate)) / MINUTE_MS
  );
}

/** An interval under 24 hours is listed whole on the day that it starts. A longer one is split at midnight. */
function formatTimeRanges(
  intervals: OpeningInterval[],
  dayIndex: number,
): string[] {
  const dayStart = dayIndex * MINUTES_PER_DAY;
  const dayEnd = dayStart + MINUTES_PER_DAY;
  const formatMinute = (minute: number): string =>
    minute === dayEnd
      ? '24:00'
      : new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
  return intervals
    .map(
      ([start, end]): OpeningInterval =>
        end - start < MINUTES_PER_DAY
          ? [start, end]
          : [Math.max(start, dayStart), Math.min(end, dayEnd)],
    )
    .filter(
      ([start, end]) => start >= dayStart && start < Math.min(end, dayEnd),
    )
    .map(([start, end]) => `${formatMinute(start)}–${formatMinute(end)}`);
}

/** Answers questions about the opening hours of a collection's places at the instant `now`. */
export class OpeningHoursIndex {
  private readonly intervalsByValue: Map<string | null, OpeningInterval[]>;
  /** Cached because a time zone conversion is too slow to repeat for each place on Hermes. */
  private readonly localTimesByZone = new Map<AreaTimeZone, LocalDateTime>();

  constructor(
    private readonly calendar: OpeningCalendar | null,
    private readonly now: Date,
  ) {
    this.intervalsByValue = new Map(calendar?.schedules);
  }

  getStatus(place: Place): OpeningStatus {
    if (place.openNow) {
      return 'open';
    }
    const schedule = this.findSchedule(place);
    if (!schedule) {
      return 'unknown';
    }
    const { intervals, currentMinute } = schedule;
    const isOpen = intervals.some(
      ([start, end]) => start <= currentMinute && currentMinute < end,
    );
    return isOpen ? 'open' : 'closed';
  }

  /** Returns the instant at which the place next closes or opens, or null if that is not known. */
  findNextChangeTime(place: Place): string | null {
    const schedule = this.findSchedule(place);
    const changeMinute = schedule?.intervals
      .flat()
      .find(
        minute =>
          minute > schedule.currentMinute && minute < CALENDAR_MINUTE_COUNT,
      );
    if (!schedule || changeMinute === undefined) {
      return null;
    }
    const advanceToChange = (instant: Date): Date => {
      const localTime = getLocalDateTime(instant, getPlaceTimeZone(place));
      const minuteCount =
        changeMinute - toCalendarMinute(localTime, schedule.startDate);
      return new Date(instant.getTime() + minuteCount * MINUTE_MS);
    };
    // The second step corrects for a daylight-saving change that the first one crossed.
    return advanceToChange(advanceToChange(this.now)).toISOString();
  }

  /** Returns today and the next six days, or null if the hours are unknown. */
  listWeekHours(place: Place): DayHours[] | null {
    const schedule = this.findSchedule(place);
    if (!schedule) {
      return null;
    }
    const { startDate, intervals, currentMinute } = schedule;
    return Array.from({ length: DAYS_PER_WEEK }, (_value, dayOffset) => {
      const dayIndex = Math.floor(currentMinute / MINUTES_PER_DAY) + dayOffset;
      const date = addDaysToDate(startDate, dayIndex);
      return {
        date,
        isHoliday: this.isHoliday(date),
        timeRanges:
          dayIndex < CALENDAR_DAY_COUNT
            ? formatTimeRanges(intervals, dayIndex)
            : null,
      };
    });
  }

  isHolidayToday(timeZone: AreaTimeZone): boolean {
    return this.isHoliday(this.getLocalTime(timeZone).date);
  }

  private isHoliday(date: string): boolean {
    return this.calendar?.holidayDates.includes(date) ?? false;
  }

  private getLocalTime(timeZone: AreaTimeZone): LocalDateTime {
    const localTime =
      this.localTimesByZone.get(timeZone) ??
      getLocalDateTime(this.now, timeZone);
    this.localTimesByZone.set(timeZone, localTime);
    return localTime;
  }

  /** Returns null if the value has no intervals, or `now` is outside the calendar. */
  private findSchedule(place: Place): Schedule | null {
    const intervals = this.intervalsByValue.get(place.openingHours);
    if (!this.calendar || !intervals) {
      return null;
    }
    const { startDate } = this.calendar;
    const currentMinute = toCalendarMinute(
      this.getLocalTime(getPlaceTimeZone(place)),
      startDate,
    );
    return currentMinute >= 0 && currentMinute < CALENDAR_MINUTE_COUNT
      ? { startDate, intervals, currentMinute }
      : null;
  }
}
