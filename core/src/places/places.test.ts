import { buildPlace, buildPlaceCollection, TEST_TIME } from '../../test';
import { MUNICIPALITIES } from '../areas/municipalities';
import {
  getPlaceTimeZone,
  matchesPlaceFilters,
  NO_FILTERS,
  OpeningHoursIndex,
  parsePlaceCollection,
} from './index';

const OPEN_NOW_FILTERS = { ...NO_FILTERS, isOpenNow: true };
const openingHours = new OpeningHoursIndex(null, new Date(TEST_TIME));

test('getPlaceTimeZone agrees with the municipality table', () => {
  expect(MUNICIPALITIES.map(getPlaceTimeZone)).toEqual(
    MUNICIPALITIES.map(({ timeZone }) => timeZone),
  );
});

test('the open-now filter rejects a place with unknown hours', () => {
  expect(
    matchesPlaceFilters(buildPlace(), OPEN_NOW_FILTERS, openingHours),
  ).toBe(false);
});

test('the open-now filter keeps an emergency service with unknown hours', () => {
  const place = buildPlace({ category: 'hospital', emergencyService: 'basic' });

  expect(matchesPlaceFilters(place, OPEN_NOW_FILTERS, openingHours)).toBe(true);
});

// A long list is validated by a compiled schema.
test.each([1, 1000])(
  'parsePlaceCollection drops a place with an unknown source and keeps the other %i',
  validCount => {
    const validPlaces = Array(validCount).fill(buildPlace());
    const body = buildPlaceCollection({
      items: [...validPlaces, buildPlace({ sourceId: 'unlisted' })],
    });

    expect(parsePlaceCollection(body).items).toEqual(validPlaces);
  },
);

test('parsePlaceCollection keeps the places when the calendar is invalid', () => {
  const body = buildPlaceCollection({
    items: [buildPlace()],
    openingCalendar: {},
  });

  expect(parsePlaceCollection(body)).toMatchObject({
    items: [buildPlace()],
    openingCalendar: null,
  });
});
