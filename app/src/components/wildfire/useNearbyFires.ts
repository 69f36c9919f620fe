import type { Area } from '@farol/core';
import { listNearbyFires, type Incident } from '@farol/core/wildfire';
import { useIncidents } from '../../api/useIncidents';
import type { ReferencePoint } from '../../hooks/useCurrentArea';
import { useNow } from '../../hooks/useNow';

/** Returns the fires around `origin`. If `origin` is only the seat of `area`, the area's other fires count too. */
export function useNearbyFires(origin: ReferencePoint, area: Area): Incident[] {
  return listNearbyFires(
    useIncidents().data?.items ?? [],
    origin.seatName === null ? { origin } : { origin, area },
    useNow(),
  );
}
