/**
 * The child process of `createOpeningCalendar`. It requires TZ=UTC, reads an
 * `OpeningCalendarRequest` from stdin and writes an `OpeningCalendar` to stdout.
 */
import { json } from 'node:stream/consumers';
import { addDaysToDate, MINUTE_MS } from '@farol/core';
import {
  CALENDAR_DAY_COUNT,
  MINUTES_PER_DAY,
  type OpeningCalendar,
  type OpeningInterval,
} from '@farol/core/places';
import OpeningHours, { type nominatim_object } from 'opening_hours';
import type { OpeningCalendarRequest } from './createOpeningCalendar';

// Selects the national holidays. The library's type requires coordinates, but only solar times use them.
const PORTUGAL = {
  address: { country_code: 'pt', state: '' },
} as nominatim_object;

const SOLAR_TIME_PATTERN = /sunrise|sunset|dawn|dusk/;
/** `vague`: days without times. `use_multi`: rules without a separator. */
const AMBIGUITY_WARNING_TYPES = ['vague', 'use_multi'];

/** Returns null if `value` has no definite meaning. Throws if it is not in `opening_hours` syntax. */
function parseOpeningHours(value: string): OpeningHours | null {
  // In "10:00-12:30; 13:30-17:30" the semicolon would make the afternoon replace the morning.
  const correctedValue = value.replace(/(?<=:\d\d)\s*;\s*(?=\d\d?:\d\d)/g, ',');
  const hours = new OpeningHours(correctedValue, PORTUGAL);
  const isAmbiguous = hours
    .getStructuredWarnings()
    .some(({ type }) => AMBIGUITY_WARNING_TYPES.includes(type));
  return isAmbiguous || SOLAR_TIME_PATTERN.test(hours.prettifyValue())
    ? null
    : hours;
}

/**
 * Returns how many minutes the rule in force before `midnight` continues after it. The library ends
 * Friday of "Fr 20:00-02:00; Sa 10:00-13:00" at midnight, because a rule replaces its whole day.
 */
function getOvernightMinuteCount(hours: OpeningHours, midnight: Date): number {
  const rule = hours.prettifyValue({
    rule_index: hours.getMatchingRule(new Date(midnight.getTime() - MINUTE_MS)),
  });
  for (const [, startTime = '', endTime = ''] of rule.matchAll(
    /(\d\d:\d\d)-(\d\d:\d\d)/g,
  )) {
    if (endTime < startTime) {
      return Date.parse(`1970-01-01T${endTime}Z`) / MINUTE_MS;
    }
  }
  return 0;
}

/** Joins the intervals that touch or overlap. `intervals` must be sorted by start. */
function mergeIntervals(intervals: OpeningInterval[]): OpeningInterval[] {
  const mergedIntervals: OpeningInterval[] = [];
  for (const [start, end] of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && start <= previous[1]) {
      previous[1] = Math.max(previous[1], end);
    } else {
      mergedIntervals.push([start, end]);
    }
  }
  return mergedIntervals;
}

/** Returns no intervals if the hours are unknown at any time in the calendar. */
function listIntervals(
  hours: OpeningHours,
  startDate: string,
): OpeningInterval[] {
  const toMinute = (date: Date): number =>
    (date.getTime() - Date.parse(startDate)) / MINUTE_MS;
  const dateRanges = hours.getOpenIntervals(
    new Date(startDate),
    new Date(addDaysToDate(startDate, CALENDAR_DAY_COUNT)),
  );
  if (dateRanges.some(([, , isUnknown]) => isUnknown)) {
    return [];
  }
  return mergeIntervals(
    dateRanges.map(([start, end]) => {
      const endsAtMidnight = toMinute(end) % MINUTES_PER_DAY === 0;
      const overnightMinuteCount = endsAtMidnight
        ? getOvernightMinuteCount(hours, end)
        : 0;
      return [toMinute(start), toMinute(end) + overnightMinuteCount];
    }),
  );
}

function expandValue(value: string, startDate: string): OpeningInterval[] {
  try {
    const hours = parseOpeningHours(value);
    return hours ? listIntervals(hours, startDate) : [];
  } catch {
    // The tag is free text, so prose and typing errors are expected.
    return [];
  }
}

function expandOpeningHours({
  startDate,
  openingHoursValues,
}: OpeningCalendarRequest): OpeningCalendar {
  const holidays = new OpeningHours('PH', PORTUGAL);
  return {
    startDate,
    holidayDates: Array.from(
      { length: CALENDAR_DAY_COUNT },
      (_value, dayIndex) => addDaysToDate(startDate, dayIndex),
    ).filter(date => holidays.getState(new Date(date))),
    schedules: openingHoursValues
      .map((value): [string, OpeningInterval[]] => [
        value,
        expandValue(value, startDate),
      ])
      // A value that is never open, such as "PH off" alone, is incomplete and does not mean "closed".
      .filter(([, intervals]) => intervals.length > 0),
  };
}

json(process.stdin).then(request =>
  process.stdout.write(
    JSON.stringify(expandOpeningHours(request as OpeningCalendarRequest)),
  ),
);
