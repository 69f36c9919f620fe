import type { Area, Coordinates } from '@farol/core';
import { useStore } from 'zustand';
import { useStores } from '../../runtime/RuntimeContext';
import { isPointNearArea, isPositionPrecise } from './firePoint';

/** Returns the position if the current area came from it and it can serve as the point for fire alerts. */
export function useCurrentFirePoint(currentArea: Area): Coordinates | null {
  const stores = useStores();
  const origin = useStore(stores.currentArea, state => state.origin);
  const position = useStore(stores.position, state => state.position);
  const isUsable =
    origin === 'position' &&
    // Incidents are not published for the islands, so a point would be sent for nothing.
    currentArea.region === 'mainland' &&
    position !== null &&
    isPositionPrecise(position) &&
    isPointNearArea(position, currentArea);
  return isUsable ? position : null;
}
