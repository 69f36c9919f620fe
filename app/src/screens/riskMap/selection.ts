import type { Area } from '@farol/core';
import type { Earthquake } from '@farol/core/earthquakes';
import type { HotspotCluster } from '@farol/core/wildfire';

/** What the user tapped on the map or in the list. */
export type Selection =
  | { type: 'area'; area: Area }
  | { type: 'hotspots'; cluster: HotspotCluster }
  | { type: 'earthquake'; earthquake: Earthquake };
