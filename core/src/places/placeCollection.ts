import type { z } from 'zod';
import {
  createCollectionSchema,
  parseCollection,
} from '../collections/collection';
import { openingCalendarSchema } from './openingCalendar';
import { placeSchema } from './place';

export const placeCollectionSchema = createCollectionSchema(placeSchema).extend(
  {
    openingCalendar: openingCalendarSchema.nullable(),
  },
);
export type PlaceCollection = z.infer<typeof placeCollectionSchema>;

const calendarFieldSchema = placeCollectionSchema.pick({
  openingCalendar: true,
});

/** Throws if the server has not read the category yet. An invalid calendar only makes the hours unknown. */
export function parsePlaceCollection(body: unknown): PlaceCollection {
  const { items, fetchedAt } = parseCollection(placeSchema, body);
  if (fetchedAt === null) {
    throw new TypeError(
      'fetchedAt of a place collection must be set, received null',
    );
  }
  return {
    items,
    fetchedAt,
    openingCalendar:
      calendarFieldSchema.safeParse(body).data?.openingCalendar ?? null,
  };
}
