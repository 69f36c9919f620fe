import { z } from 'zod';

/** In the order of the checklist. The phone stores these ids, so a renamed id loses its tick. */
export const kitItemIdSchema = z.enum([
  'water',
  'food',
  'medicines',
  'firstAidKit',
  'torch',
  'radio',
  'powerBank',
  'whistle',
  'penknife',
  'toiletries',
  'documents',
  'contacts',
  'cash',
]);
export type KitItemId = z.infer<typeof kitItemIdSchema>;
export const KIT_ITEM_IDS = kitItemIdSchema.options;

export interface KitItem {
  id: KitItemId;
  name: string;
  detail?: string;
}
