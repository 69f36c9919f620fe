import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { addDaysToDate, getLocalDateTime, MINUTE_MS } from '@farol/core';
import {
  openingCalendarSchema,
  type OpeningCalendar,
} from '@farol/core/places';
import { MEBIBYTE } from '../feeds/providerClient';

export interface OpeningCalendarRequest {
  startDate: string;
  openingHoursValues: string[];
}

const SCRIPT_PATH = path.join(__dirname, 'expandOpeningHours.ts');

/**
 * Expands each distinct value in a child process. The `opening_hours` library evaluates in the
 * time zone of its process, whose clock changes would distort the intervals, and it blocks the
 * event loop for about a second per thousand values.
 */
export async function createOpeningCalendar(
  openingHoursValues: string[],
  now: Date,
  signal?: AbortSignal,
): Promise<OpeningCalendar> {
  const request: OpeningCalendarRequest = {
    // Yesterday is included because the date in the Azores changes an hour later.
    startDate: addDaysToDate(getLocalDateTime(now, 'Europe/Lisbon').date, -1),
    openingHoursValues: [...new Set(openingHoursValues)],
  };
  const execution = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: 'UTC' },
      maxBuffer: 64 * MEBIBYTE,
      timeout: 2 * MINUTE_MS,
      signal,
    },
  );
  // If the child exits before it has read its input, `execution` rejects with the cause.
  execution.child.stdin?.on('error', () => {}).end(JSON.stringify(request));
  return openingCalendarSchema.parse(JSON.parse((await execution).stdout));
}
