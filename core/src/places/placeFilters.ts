import type { OpeningHoursIndex } from './OpeningHoursIndex';
import type { Place } from './place';

export interface PlaceFilters {
  isOpenNow: boolean;
  isPetrolStation: boolean;
}

export const NO_FILTERS: PlaceFilters = {
  isOpenNow: false,
  isPetrolStation: false,
};

export function matchesPlaceFilters(
  place: Place,
  filters: PlaceFilters,
  openingHours: OpeningHoursIndex,
): boolean {
  if (filters.isPetrolStation && !place.petrolStation) {
    return false;
  }
  if (!filters.isOpenNow) {
    return true;
  }
  const status = openingHours.getStatus(place);
  // A hospital's hours are usually absent or those of its outpatient clinics, so they must not hide its emergency service.
  return status === 'open' || place.emergencyService !== undefined;
}
