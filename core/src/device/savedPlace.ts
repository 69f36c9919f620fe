import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { placeCategorySchema } from '../places/place';
import { clientTextSchema } from './clientTextSchema';

export const MAX_SAVED_PLACE_COUNT = 200;
export const MAX_PLACE_NAME_LENGTH = 200;
export const MAX_PLACE_NOTE_LENGTH = 200;
const MAX_PLACE_ID_LENGTH = 200;

export const savedPlaceSchema = z.object({
  id: z.guid(),
  placeId: clientTextSchema.min(1).max(MAX_PLACE_ID_LENGTH),
  category: placeCategorySchema,
  name: clientTextSchema.min(1).max(MAX_PLACE_NAME_LENGTH),
  ...coordinatesSchema.shape,
  note: clientTextSchema.max(MAX_PLACE_NOTE_LENGTH).nullable(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
