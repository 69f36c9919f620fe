import { findNearestItem } from '@farol/core';
import type { Place } from '@farol/core/places';
import { createOsmPlaceId } from '../feeds/osm/osmDatasets';
import {
  EMERGENCY_SERVICE_ROWS,
  EMERGENCY_SERVICES_COMPILED_AT,
} from './content/emergencyServiceRows';

/** Small, so that a private hospital across the street is never marked as the public service. */
const MAX_MATCH_DISTANCE_KM = 0.04;

const EMERGENCY_SERVICES: Place[] = EMERGENCY_SERVICE_ROWS.map(
  ([emergencyService, name, lat, lon, elementId]) => ({
    id: createOsmPlaceId('hospital', elementId),
    category: 'hospital',
    name,
    lat,
    lon,
    phone: null,
    openingHours: null,
    openNow: null,
    petrolStation: false,
    emergencyService,
    // The island health centres are not in the SNS list.
    sourceId: emergencyService === 'healthCentre' ? 'osm' : 'sns',
    fetchedAt: EMERGENCY_SERVICES_COMPILED_AT,
  }),
);

/** Matches by id, or by position if the element has been redrawn under a new id. */
function findHospital(hospitals: Place[], service: Place): Place | undefined {
  const nearest = findNearestItem(hospitals, service);
  const isAtSamePosition =
    nearest && nearest.distanceKm <= MAX_MATCH_DISTANCE_KM;
  return (
    hospitals.find(({ id }) => id === service.id) ??
    (isAtSamePosition ? nearest.item : undefined)
  );
}

/** Marks the public emergency services among `hospitals`, and adds those that are missing. */
export function addEmergencyServices(hospitals: Place[]): Place[] {
  const placesById = new Map(hospitals.map(place => [place.id, place]));
  for (const service of EMERGENCY_SERVICES) {
    const place = findHospital(hospitals, service) ?? service;
    placesById.set(place.id, {
      ...place,
      name: place.name || service.name,
      emergencyService: service.emergencyService,
    });
  }
  return [...placesById.values()];
}
