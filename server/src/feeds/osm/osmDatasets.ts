import { PLACE_CATEGORIES } from '@farol/core/places';

/** Fuel stations are not served. They only determine `petrolStation` of the chargers. */
export const OSM_DATASET_IDS = [...PLACE_CATEGORIES, 'fuel'] as const;
export type OsmDatasetId = (typeof OSM_DATASET_IDS)[number];

export const OSM_DATASET_TAGS: Record<
  OsmDatasetId,
  [key: string, value: string]
> = {
  hospital: ['amenity', 'hospital'],
  pharmacy: ['amenity', 'pharmacy'],
  vet: ['amenity', 'veterinary'],
  aed: ['emergency', 'defibrillator'],
  ev: ['amenity', 'charging_station'],
  fuel: ['amenity', 'fuel'],
};

export const QUERY_TIMEOUT_SECONDS = 180;

export function createOverpassQuery(datasetId: OsmDatasetId): string {
  const [key, value] = OSM_DATASET_TAGS[datasetId];
  return [
    `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];`,
    'area["ISO3166-1"="PT"]["admin_level"="2"]->.pt;',
    `nwr["${key}"="${value}"](area.pt);`,
    'out center;',
  ].join('\n');
}

/** `elementId` is like "w26120268". The id includes the dataset, because a pharmacy can also be an AED. */
export function createOsmPlaceId(
  datasetId: OsmDatasetId,
  elementId: string,
): string {
  return `osm-${datasetId}-${elementId}`;
}
