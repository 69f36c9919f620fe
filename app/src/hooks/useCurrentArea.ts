import { getArea, type Area, type Coordinates } from '@farol/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../runtime/RuntimeContext';

/** Null until the user has chosen an area. */
export function useCurrentArea(): Area | null {
  const areaCodes = useStore(useStores().currentArea, state => state.areaCodes);
  return useMemo(() => areaCodes && getArea(areaCodes), [areaCodes]);
}

export interface ReferencePoint extends Coordinates {
  isUserPosition: boolean;
}

/** The origin of Home's distances: the position if the current area came from it, and otherwise the area's seat. */
export function useReferencePoint(currentArea: Area): ReferencePoint {
  const stores = useStores();
  const origin = useStore(stores.currentArea, state => state.origin);
  const position = useStore(stores.position, state => state.position);
  const isUserPosition = origin === 'position' && position !== null;
  const { lat, lon } = isUserPosition ? position : currentArea.seat;
  return useMemo(
    () => ({ lat, lon, isUserPosition }),
    [lat, lon, isUserPosition],
  );
}
