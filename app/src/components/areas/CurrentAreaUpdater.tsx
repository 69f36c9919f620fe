import type { BoundaryIndex, PositionMatch } from '@farol/core/boundaries';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useBoundaryIndex } from '../../api/useBoundaries';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useStores } from '../../runtime/RuntimeContext';
import type { Position } from '../../services/location/locationService';

/** A less accurate fix, such as an approximate location, can lie in a neighbouring municipality. */
const MAX_INSIDE_ACCURACY_METRES = 1000;

function matchWithAccuracy(
  boundaryIndex: BoundaryIndex,
  position: Position,
): PositionMatch {
  const match = boundaryIndex.matchPosition(position);
  return match.relation === 'inside' &&
    position.accuracyMetres > MAX_INSIDE_ACCURACY_METRES
    ? { ...match, relation: 'near' }
    : match;
}

function PositionObserver({
  boundaryIndex,
}: {
  boundaryIndex: BoundaryIndex;
}): null {
  const stores = useStores();
  const position = useLivePosition();
  useEffect(() => {
    if (position) {
      stores.currentArea
        .getState()
        .applyPositionMatch(matchWithAccuracy(boundaryIndex, position));
    }
  }, [boundaryIndex, position, stores]);
  return null;
}

/** Downloads the boundaries, and keeps an area that came from the position at the position. Renders nothing. */
export function CurrentAreaUpdater(): ReactElement | null {
  const boundaryIndex = useBoundaryIndex();
  const origin = useStore(useStores().currentArea, state => state.origin);
  return boundaryIndex && origin === 'position' ? (
    <PositionObserver boundaryIndex={boundaryIndex} />
  ) : null;
}
