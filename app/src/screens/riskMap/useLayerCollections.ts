import type { CollectionState } from '../../api/useCollection';
import { useEarthquakes } from '../../api/useEarthquakes';
import { useFireRisks } from '../../api/useFireRisks';
import { useHotspots } from '../../api/useHotspots';
import { useIncidents } from '../../api/useIncidents';
import { useWarnings } from '../../api/useWarnings';
import type { Layer } from './layers';

export function useLayerCollections(): Record<Layer, CollectionState> {
  return {
    warnings: useWarnings(),
    fireRisks: useFireRisks(),
    incidents: useIncidents(),
    hotspots: useHotspots(),
    earthquakes: useEarthquakes(),
  };
}
