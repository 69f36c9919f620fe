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

export interface OpeningStatus {
  state: 'open' | 'closed' | 'unknown';
  /** When the place next closes or opens, in its own time zone. Null if that is not known. */
  nextChange: LocalDateTime | null;
}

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

function toLocalDateTime(startDate: string, minute: number): LocalDateTime {
  return getLocalDateTime(
    new Date(Date.parse(startDate) + minute * MINUTE_MS),
    'UTC',
  );
}

/** An interval under 24 hours is listed whole on the day that it starts. A longer one is split at midnight. */
function formatTimeRanges(
  intervals: OpeningInterval[],
  dayIndex: number,
  startDate: string,
): string[] {
  const dayStart = dayIndex * MINUTES_PER_DAY;
  const dayEnd = dayStart + MINUTES_PER_DAY;
  const formatMinute = (minute: number): string =>
    minute === dayEnd ? '24:00' : toLocalDateTime(startDate, minute).time;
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
      return { state: 'open', nextChange: null };
    }
    const schedule = this.findSchedule(place);
    if (!schedule) {
      return { state: 'unknown', nextChange: null };
    }
    const { startDate, intervals, currentMinute } = schedule;
    const [start, end] = intervals.find(
      interval => currentMinute < interval[1],
    ) ?? [Infinity, Infinity];
    const isOpen = start <= currentMinute;
    const changeMinute = isOpen ? end : start;
    return {
      state: isOpen ? 'open' : 'closed',
      nextChange:
        changeMinute < CALENDAR_MINUTE_COUNT
          ? toLocalDateTime(startDate, changeMinute)
          : null,
    };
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
            ? formatTimeRanges(intervals, dayIndex, startDate)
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
    const { date, time } = this.getLocalTime(getPlaceTimeZone(place));
    const currentMinute =
      (Date.parse(`${date}T${time}:00Z`) - Date.parse(startDate)) / MINUTE_MS;
    return currentMinute >= 0 && currentMinute < CALENDAR_MINUTE_COUNT
      ? { startDate, intervals, currentMinute }
      : null;
  }
}
