import type { Region } from '../areas/districts';
import type { Coordinates } from '../geo/coordinates';
import type { AreaTimeZone } from '../time/formatTime';

// Both limits lie in open sea, hundreds of kilometres from any Portuguese coast.
const AZORES_MAX_LON = -20;
const MADEIRA_MAX_LAT = 35;

const TIME_ZONES: Record<Region, AreaTimeZone> = {
  mainland: 'Europe/Lisbon',
  madeira: 'Atlantic/Madeira',
  azores: 'Atlantic/Azores',
};

export function getPlaceRegion({ lat, lon }: Coordinates): Region {
  if (lon < AZORES_MAX_LON) {
    return 'azores';
  }
  return lat < MADEIRA_MAX_LAT ? 'madeira' : 'mainland';
}

export function getPlaceTimeZone(coordinates: Coordinates): AreaTimeZone {
  return TIME_ZONES[getPlaceRegion(coordinates)];
}
