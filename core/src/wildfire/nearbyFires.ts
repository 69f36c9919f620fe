import type { AreaCodes } from '../areas/area';
import type { Region } from '../areas/districts';
import {
  getEmptyResultStatus,
  type EmptyResultStatus,
} from '../collections/freshness';
import { getDistanceKm, type Coordinates } from '../geo/coordinates';
import { isMunicipalityInArea } from './fireRisk';
import { listRecentHotspots, type Hotspot } from './hotspot';
import { isIncidentActive, type Incident } from './incident';

export const NEARBY_FIRE_RADIUS_KM = 25;

/** What an empty list of incidents means. Only `current` permits "No fires reported". */
export type IncidentCoverage = EmptyResultStatus | 'notPublished';

export function getIncidentCoverage(
  region: Region,
  fetchedAt: string | null,
  now: Date,
): IncidentCoverage {
  return region === 'mainland'
    ? getEmptyResultStatus(fetchedAt, now)
    : 'notPublished';
}

/** Returns the active incidents first, and each group by its distance from `origin`. */
export function sortIncidents(
  incidents: readonly Incident[],
  origin: Coordinates,
  now: Date,
): Incident[] {
  return [...incidents].sort(
    (first, second) =>
      Number(isIncidentActive(second, now)) -
        Number(isIncidentActive(first, now)) ||
      getDistanceKm(origin, first) - getDistanceKm(origin, second),
  );
}

interface NearbyFireQuery {
  origin: Coordinates;
  /** Adds this area's fires at any distance, for when `origin` is only its seat. */
  area?: AreaCodes;
}

export function listNearbyFires(
  incidents: readonly Incident[],
  { origin, area }: NearbyFireQuery,
  now: Date,
): Incident[] {
  const fires = incidents.filter(
    incident =>
      incident.hazard === 'fire' &&
      (getDistanceKm(origin, incident) <= NEARBY_FIRE_RADIUS_KM ||
        (area && isMunicipalityInArea(incident.municipalityCode, area))),
  );
  return sortIncidents(fires, origin, now);
}

export function listNearbyHotspots(
  hotspots: readonly Hotspot[],
  origin: Coordinates,
  now: Date,
): Hotspot[] {
  return listRecentHotspots(
    hotspots.filter(
      hotspot => getDistanceKm(origin, hotspot) <= NEARBY_FIRE_RADIUS_KM,
    ),
    now,
  );
}
