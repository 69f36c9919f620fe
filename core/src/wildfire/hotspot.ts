import { z } from 'zod';
import {
  createCollectionSchema,
  sourcedItemSchema,
} from '../collections/collection';
import { coordinatesSchema } from '../geo/coordinates';
import { DAY_MS, getAgeMs } from '../time/durations';
import { timestampSchema } from '../time/timestampSchema';

/** Heat that a satellite detected. It is not a confirmed fire. */
export const hotspotSchema = sourcedItemSchema.extend({
  id: z.string().min(1),
  ...coordinatesSchema.shape,
  detectedAt: timestampSchema,
  /** `low`, `nominal`, `high` or `unknown`. */
  confidence: z.string(),
});
export type Hotspot = z.infer<typeof hotspotSchema>;

export const hotspotCollectionSchema = createCollectionSchema(hotspotSchema);
export type HotspotCollection = z.infer<typeof hotspotCollectionSchema>;

/** Returns the hotspots of the last 24 hours. */
export function listRecentHotspots(
  hotspots: readonly Hotspot[],
  now: Date,
): Hotspot[] {
  return hotspots.filter(
    ({ detectedAt }) => getAgeMs(detectedAt, now) <= DAY_MS,
  );
}

export function findLatestHotspot(
  hotspots: readonly Hotspot[],
): Hotspot | null {
  return hotspots.reduce<Hotspot | null>(
    (latest, hotspot) =>
      latest && latest.detectedAt >= hotspot.detectedAt ? latest : hotspot,
    null,
  );
}
