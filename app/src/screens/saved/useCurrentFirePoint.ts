import type { Area, Coordinates } from '@farol/core';
import { useStore } from 'zustand';
import { usePositionRelation } from '../../hooks/useCurrentArea';
import { useStores } from '../../runtime/RuntimeContext';
import { isPointNearArea, isPositionPrecise } from './firePoint';

/** Returns the position if the current area came from it and it can serve as the point for fire alerts. */
export function useCurrentFirePoint(currentArea: Area): Coordinates | null {
  const relation = usePositionRelation();
  const position = useStore(useStores().position, state => state.position);
  const isUsable =
    (relation === 'inside' || relation === 'near') &&
    // Incidents are not published for the islands, so a point would be sent for nothing.
    currentArea.region === 'mainland' &&
    position !== null &&
    isPositionPrecise(position) &&
    isPointNearArea(position, currentArea);
  return isUsable ? position : null;
}
