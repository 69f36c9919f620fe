import { z } from 'zod';
import {
  createCollectionSchema,
  sourcedItemSchema,
} from '../collections/collection';
import { coordinatesSchema } from '../geo/coordinates';
import { DAY_MS, getAgeMs } from '../time/durations';
import { timestampSchema } from '../time/timestampSchema';

/** An entry in IPMA's catalogue. It records a past event and is not an early warning. */
export const earthquakeSchema = sourcedItemSchema.extend({
  id: z.string().min(1),
  ...coordinatesSchema.shape,
  occurredAt: timestampSchema,
  magnitude: z.number().nullable(),
  depthKm: z.number().nullable(),
  /** IPMA's name for the epicentre's location, such as "NE Bragança". */
  regionName: z.string().nullable(),
  wasFelt: z.boolean(),
  /** Highest Modified Mercalli intensity, such as "IV/V". */
  intensity: z.string().nullable(),
});
export type Earthquake = z.infer<typeof earthquakeSchema>;

export const earthquakeCollectionSchema =
  createCollectionSchema(earthquakeSchema);
export type EarthquakeCollection = z.infer<typeof earthquakeCollectionSchema>;

const RECENT_AGE_MS = 30 * DAY_MS;

/** Returns the earthquakes of the last 30 days, the latest first. */
export function listRecentEarthquakes(
  earthquakes: readonly Earthquake[],
  now: Date,
): Earthquake[] {
  return earthquakes
    .filter(({ occurredAt }) => getAgeMs(occurredAt, now) <= RECENT_AGE_MS)
    .sort(
      (first, second) =>
        Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
    );
}
