import { z } from 'zod';
import { languageSchema } from '../languages';
import { ALERT_LEVELS, alertLevelSchema } from '../warnings/warning';
import { createBoundedArraySchema } from './boundedArraySchema';
import { MAX_SAVED_PLACE_COUNT, savedPlaceSchema } from './savedPlace';
import { MAX_WATCHED_AREA_COUNT, watchedAreaSchema } from './watchedArea';

const clockTimeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: 'must be HH:MM, from 00:00 to 23:59',
});

/** From `startTime` up to `endTime`, across midnight if `endTime` is earlier. Equal times are an empty period. */
const quietHoursSchema = z.object({
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});
export type QuietHours = z.infer<typeof quietHoursSchema>;

function isTimeZoneName(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Newer engines accept an offset such as "+01:00", which PostgreSQL reads with the opposite sign.
  return /^[a-z]/i.test(timeZone);
}

function hasUniqueIds(entries: { id: string }[]): boolean {
  const ids = new Set(entries.map(entry => entry.id.toLowerCase()));
  return ids.size === entries.length;
}

/** The body of `PUT /device`: everything that the server stores about a phone. */
export const deviceStateSchema = z.object({
  revision: z.int().nonnegative(),
  language: languageSchema,
  timeZone: z
    .string()
    .refine(isTimeZoneName, 'must be an IANA name such as Europe/Lisbon'),
  notificationLevels: createBoundedArraySchema(
    alertLevelSchema,
    ALERT_LEVELS.length,
  ),
  quietHours: quietHoursSchema.nullable(),
  watchedAreas: createBoundedArraySchema(
    watchedAreaSchema,
    MAX_WATCHED_AREA_COUNT,
  ).refine(hasUniqueIds, 'each id must be unique'),
  savedPlaces: createBoundedArraySchema(
    savedPlaceSchema,
    MAX_SAVED_PLACE_COUNT,
  ).refine(hasUniqueIds, 'each id must be unique'),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

/** The body of a 409 from `PUT /device`. `revision` is the stored one. */
export const revisionConflictSchema = z.object({
  code: z.literal('revision_conflict'),
  message: z.string(),
  revision: z.int(),
});
