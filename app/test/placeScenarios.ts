import { KM_PER_LAT_DEGREE } from '@farol/core';
import {
  PLACE_CATEGORIES,
  type OpeningCalendar,
  type Place,
} from '@farol/core/places';
import { buildPlace, buildPlaceCollection } from '@farol/core/test';
import { COIMBRA_COORDINATES } from './fakes/fakeLocation';
import {
  createTestServices,
  pressElement,
  renderApp,
  type TestServices,
} from './renderApp';

/** Starts on Saturday 21 November 2026, the day of `TEST_TIME`. */
export const SATURDAY_CALENDAR: OpeningCalendar = {
  startDate: '2026-11-21',
  holidayDates: [],
  schedules: [['Sa 07:00-19:00', [[7 * 60, 19 * 60]]]],
};

/** Builds a place `distanceKm` north of the fake position. */
export function buildPlaceAtDistance(
  distanceKm: number,
  overrides: Partial<Place> = {},
): Place {
  const { lat, lon } = COIMBRA_COORDINATES;
  return buildPlace({
    id: `place-${distanceKm}`,
    lat: lat + distanceKm / KM_PER_LAT_DEGREE,
    lon,
    ...overrides,
  });
}

export function servePlaces(
  services: TestServices,
  places: Place[],
  openingCalendar = SATURDAY_CALENDAR,
): void {
  for (const category of PLACE_CATEGORIES) {
    const items = places.filter(place => place.category === category);
    services.http.setResponse(
      `GET /places/${category}`,
      buildPlaceCollection({ items, openingCalendar }),
    );
  }
}

/** Services with the location permission granted and a server that has `places`. */
export function createPlaceServices(places: Place[]): TestServices {
  const services = createTestServices();
  services.location.permission = 'granted';
  servePlaces(services, places);
  return services;
}

export async function openNearby(
  services: TestServices,
  categoryLabel?: string,
): Promise<void> {
  await renderApp(services);
  await pressElement('Nearby', 'tab');
  if (categoryLabel) {
    await pressElement(categoryLabel, 'radio');
  }
}
