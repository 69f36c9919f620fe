import {
  getArea,
  getDistrict,
  getMunicipality,
  type Area,
  type Coordinates,
} from '@farol/core';
import type { PositionMatch } from '@farol/core/boundaries';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../runtime/RuntimeContext';

/** Null until the user has chosen an area. */
export function useCurrentArea(): Area | null {
  const areaCodes = useStore(useStores().currentArea, state => state.areaCodes);
  return useMemo(() => areaCodes && getArea(areaCodes), [areaCodes]);
}

/** Null unless the current area follows the position and there is a fix. */
export function usePositionRelation(): PositionMatch['relation'] | null {
  const stores = useStores();
  const hasPosition = useStore(
    stores.position,
    state => state.position !== null,
  );
  return useStore(stores.currentArea, state =>
    state.origin === 'position' && hasPosition ? state.positionRelation : null,
  );
}

/** A point from which distances are measured. */
export interface ReferencePoint extends Coordinates {
  /** Null when the point is the user's position. */
  seatName: string | null;
}

function getSeatPoint({
  districtCode,
  municipalityCode,
}: Area): ReferencePoint {
  const { lat, lon, name } = getMunicipality(
    municipalityCode ?? getDistrict(districtCode).capitalCode,
  );
  return { lat, lon, seatName: name };
}

/** The origin of Home's distances: the position if the current area came from it, and otherwise the area's seat. */
export function useReferencePoint(currentArea: Area): ReferencePoint {
  const relation = usePositionRelation();
  const position = useStore(useStores().position, state =>
    relation === 'inside' || relation === 'near' ? state.position : null,
  );
  return useMemo(
    () =>
      position ? { ...position, seatName: null } : getSeatPoint(currentArea),
    [position, currentArea],
  );
}

/** The origin of distances to items anywhere in the country: the position if there is one, and otherwise the current area's seat. */
export function useUserPoint(): ReferencePoint | null {
  const currentArea = useCurrentArea();
  const position = useStore(useStores().position, state => state.position);
  return useMemo(
    () =>
      position
        ? { ...position, seatName: null }
        : currentArea && getSeatPoint(currentArea),
    [position, currentArea],
  );
}
