import type { Coordinates } from '../geo/coordinates';
import type { Hotspot } from './hotspot';

/** `lat` and `lon` are the mean position of `hotspots`. */
export interface HotspotCluster extends Coordinates {
  id: string;
  hotspots: Hotspot[];
}

const CELLS_PER_MAP_WIDTH = 7;

/** Returns the cell size in degrees for a map that is `lonSpan` degrees wide. It changes once per zoom level. */
export function getClusterCellSize(lonSpan: number): number {
  return 2 ** Math.round(Math.log2(lonSpan / CELLS_PER_MAP_WIDTH));
}

/** Groups hotspots on a fixed grid, so that panning a map changes no cluster. */
export function clusterHotspots(
  hotspots: readonly Hotspot[],
  cellSizeDegrees: number,
): HotspotCluster[] {
  const clustersById = new Map<string, HotspotCluster>();
  for (const hotspot of hotspots) {
    const rowIndex = Math.floor(hotspot.lat / cellSizeDegrees);
    const columnIndex = Math.floor(hotspot.lon / cellSizeDegrees);
    const id = `cluster:${rowIndex}:${columnIndex}`;
    const cluster = clustersById.get(id) ?? {
      id,
      lat: 0,
      lon: 0,
      hotspots: [],
    };
    cluster.hotspots.push(hotspot);
    cluster.lat += (hotspot.lat - cluster.lat) / cluster.hotspots.length;
    cluster.lon += (hotspot.lon - cluster.lon) / cluster.hotspots.length;
    clustersById.set(id, cluster);
  }
  return [...clustersById.values()];
}
