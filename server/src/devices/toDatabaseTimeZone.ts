import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Database } from '../database/schema';

const INVALID_PARAMETER_VALUE = '22023';

/** Formats the offset at `now` in POSIX style, in which east is negative: "GMT-05:30" for India. */
function formatPosixOffset(timeZone: string, now: Date): string {
  const offset = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  })
    .formatToParts(now)
    .find(part => part.type === 'timeZoneName');
  return (
    offset?.value.replace(/[+-]/, sign => (sign === '+' ? '-' : '+')) ?? 'GMT'
  );
}

/**
 * Returns `timeZone`, or its current offset if PostgreSQL's own time zone database lacks that name.
 * Quiet hours are evaluated in SQL, where an unknown zone would fail a whole batch.
 */
export async function toDatabaseTimeZone(
  database: Database,
  timeZone: string,
  now: Date,
): Promise<string> {
  try {
    await sql`select now() at time zone ${timeZone}`.execute(database);
    return timeZone;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === INVALID_PARAMETER_VALUE
    ) {
      return formatPosixOffset(timeZone, now);
    }
    throw error;
  }
}
