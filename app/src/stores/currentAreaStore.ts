import { areaCodesSchema, getMunicipality, type AreaCodes } from '@farol/core';
import type { PositionMatch } from '@farol/core/boundaries';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';

const stateSchema = z.object({
  areaCodes: areaCodesSchema.nullable().catch(null),
  /** Whether the area came from the phone's position or from the area picker. */
  origin: z.enum(['position', 'manual']).catch('manual'),
  /** Where the latest position lay relative to the area. */
  positionRelation: z.enum(['inside', 'near', 'outside']).catch('inside'),
});
type CurrentAreaState = z.infer<typeof stateSchema>;
export type AreaOrigin = CurrentAreaState['origin'];

interface CurrentAreaActions {
  setCurrentArea(areaCodes: AreaCodes, origin: AreaOrigin): void;
  /** Makes the matched municipality the current area. Outside Portugal, the previous area stays. */
  applyPositionMatch(match: PositionMatch): void;
}

export type CurrentAreaStore = StoreApi<CurrentAreaState & CurrentAreaActions>;

export function createCurrentAreaStore(
  storage: StateStorage,
): Promise<CurrentAreaStore> {
  return createPersistedStore<CurrentAreaState, CurrentAreaActions>(storage, {
    key: STORE_KEYS.currentArea,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      setCurrentArea: ({ districtCode, municipalityCode }, origin) =>
        setState({
          areaCodes: { districtCode, municipalityCode },
          origin,
          positionRelation: 'inside',
        }),
      applyPositionMatch({ relation, municipalityCode }) {
        const { areaCodes, origin, positionRelation } = getState();
        const hasAreaChanged =
          municipalityCode !== null &&
          municipalityCode !== areaCodes?.municipalityCode;
        // Most fixes change nothing, and every update is written to storage.
        if (
          !hasAreaChanged &&
          origin === 'position' &&
          relation === positionRelation
        ) {
          return;
        }
        setState({
          areaCodes: hasAreaChanged
            ? {
                districtCode: getMunicipality(municipalityCode).districtCode,
                municipalityCode,
              }
            : areaCodes,
          origin: 'position',
          positionRelation: relation,
        });
      },
    }),
  });
}
