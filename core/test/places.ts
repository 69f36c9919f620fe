import type { Place, PlaceCollection } from '../src/places';
import { TEST_TIME } from './index';

/** By default a pharmacy in Coimbra with unknown hours. */
export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'osm-pharmacy-n1',
    category: 'pharmacy',
    name: 'Farmácia Central',
    lat: 40.21,
    lon: -8.42,
    phone: null,
    openingHours: null,
    openNow: null,
    petrolStation: false,
    sourceId: 'osm',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildPlaceCollection(
  overrides: Partial<PlaceCollection> = {},
): PlaceCollection {
  return {
    items: [],
    fetchedAt: TEST_TIME,
    openingCalendar: null,
    ...overrides,
  };
}
