import { z } from 'zod';

/** Yesterday, today and the next 14 days. */
export const CALENDAR_DAY_COUNT = 16;
export const MINUTES_PER_DAY = 24 * 60;

/** `[start, end)` in wall-clock minutes since 00:00 on `startDate`, so that it holds in every time zone. */
const openingIntervalSchema = z.tuple([z.int(), z.int()]);
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

export const openingCalendarSchema = z.object({
  startDate: z.iso.date(),
  /** National public holidays. */
  holidayDates: z.array(z.iso.date()),
  /** One entry for each distinct `openingHours` value that has definite hours. */
  schedules: z.array(z.tuple([z.string(), z.array(openingIntervalSchema)])),
});
export type OpeningCalendar = z.infer<typeof openingCalendarSchema>;
