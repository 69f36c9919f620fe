import { z } from 'zod';
import { areaCodesSchema } from '../areas/area';
import { coordinatesSchema } from '../geo/coordinates';
import { alertLevelSchema } from '../warnings/warning';
import { clientTextSchema } from './clientTextSchema';

export const MAX_WATCHED_AREA_COUNT = 50;
export const MAX_AREA_LABEL_LENGTH = 40;

const FIRE_RADII_KM = [0, 5, 10, 25] as const;
export type FireRadiusKm = (typeof FIRE_RADII_KM)[number];
export const DEFAULT_FIRE_RADIUS_KM: FireRadiusKm = 5;

export const watchedAreaSchema = z
  .object({
    id: z.guid(),
    label: clientTextSchema.min(1).max(MAX_AREA_LABEL_LENGTH),
    ...areaCodesSchema.shape,
    ...coordinatesSchema.shape,
    minLevel: alertLevelSchema,
    notify: z.boolean(),
    /** Radius around `lat` and `lon`. 0 is off; null matches the whole municipality or district. */
    fireRadiusKm: z
      .literal(FIRE_RADII_KM)
      .nullable()
      .default(DEFAULT_FIRE_RADIUS_KM),
    createdAt: z.iso.datetime({ offset: true }),
  })
  .refine(
    area => area.municipalityCode?.startsWith(area.districtCode) ?? true,
    { path: ['municipalityCode'], error: 'must start with districtCode' },
  );
export type WatchedArea = z.infer<typeof watchedAreaSchema>;
