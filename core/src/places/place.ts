import { z } from 'zod';
import { sourcedItemSchema } from '../collections/collection';
import { coordinatesSchema } from '../geo/coordinates';

/** In order of urgency, which is the order of the chips and of the downloads. */
export const PLACE_CATEGORIES = [
  'hospital',
  'aed',
  'pharmacy',
  'vet',
  'ev',
] as const;
export const placeCategorySchema = z.enum(PLACE_CATEGORIES);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

/** `healthCentre` is an island health centre, whose urgent care may not run at all hours. */
const emergencyServiceSchema = z.enum(['hospital', 'basic', 'healthCentre']);
export type EmergencyService = z.infer<typeof emergencyServiceSchema>;

const connectorSchema = z.object({
  type: z.enum([
    'type2',
    'ccs',
    'chademo',
    'type1',
    'tesla',
    'domestic',
    'other',
  ]),
  powerKw: z.number().positive().nullable(),
  count: z.int().positive(),
});
export type Connector = z.infer<typeof connectorSchema>;

const aedDetailsSchema = z.object({
  access: z.enum(['public', 'restricted']).optional(),
  isIndoor: z.boolean().optional(),
  level: z.string().optional(),
  /** Where in the building the device is, in the provider's language. */
  location: z.string().optional(),
});
export type AedDetails = z.infer<typeof aedDetailsSchema>;

export const placeSchema = z.object({
  id: z.string().min(1),
  category: placeCategorySchema,
  /** Empty when the provider has none. */
  name: z.string(),
  ...coordinatesSchema.shape,
  /** In international format, such as `+351 21 048 8770`. */
  phone: z.string().nullable(),
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours: z.string().nullable(),
  /** True for a place that never closes. Otherwise null: `OpeningHoursIndex` decides at display time. */
  openNow: z.boolean().nullable(),
  petrolStation: z.boolean(),
  address: z.string().optional(),
  operator: z.string().optional(),
  /** Set for a public emergency service. */
  emergencyService: emergencyServiceSchema.optional(),
  aed: aedDetailsSchema.optional(),
  /** The most powerful first. */
  connectors: z.array(connectorSchema).optional(),
  ...sourcedItemSchema.shape,
});
export type Place = z.infer<typeof placeSchema>;
