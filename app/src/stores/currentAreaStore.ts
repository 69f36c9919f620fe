import { areaCodesSchema, type AreaCodes } from '@farol/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';

const stateSchema = z.object({
  areaCodes: areaCodesSchema.nullable().catch(null),
  /** Whether the area came from the phone's position or from the area picker. */
  origin: z.enum(['position', 'manual']).catch('manual'),
});
type CurrentAreaState = z.infer<typeof stateSchema>;
export type AreaOrigin = CurrentAreaState['origin'];

interface CurrentAreaActions {
  setCurrentArea(areaCodes: AreaCodes, origin: AreaOrigin): void;
}

export type CurrentAreaStore = StoreApi<CurrentAreaState & CurrentAreaActions>;

export function createCurrentAreaStore(
  storage: StateStorage,
): Promise<CurrentAreaStore> {
  return createPersistedStore<CurrentAreaState, CurrentAreaActions>(storage, {
    key: STORE_KEYS.currentArea,
    schema: stateSchema,
    createActions: setState => ({
      setCurrentArea: ({ districtCode, municipalityCode }, origin) =>
        setState({ areaCodes: { districtCode, municipalityCode }, origin }),
    }),
  });
}
