import fc from 'fast-check';
import { buildPlace } from '../../test';
import { getDistanceKm } from '../geo/coordinates';
import { searchPlaces } from './searchPlaces';

const pointArbitrary = fc.record({
  lat: fc.integer({ min: 39_700, max: 40_700 }).map(value => value / 1000),
  lon: fc.integer({ min: -9000, max: -7800 }).map(value => value / 1000),
});

test('searchPlaces equals a brute-force haversine sort', () => {
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { maxLength: 300, size: 'max' }),
      pointArbitrary,
      fc.constantFrom(25, 50),
      (points, origin, radiusKm) => {
        const places = points.map((point, index) =>
          buildPlace({ ...point, id: String(index) }),
        );
        const expectedIds = [...places]
          .sort(
            (first, second) =>
              getDistanceKm(origin, first) - getDistanceKm(origin, second),
          )
          .filter(place => getDistanceKm(origin, place) <= radiusKm)
          .slice(0, 50)
          .map(place => place.id);

        const results = searchPlaces(places, { origin, radiusKm });

        expect(results.map(({ item }) => item.id)).toEqual(expectedIds);
      },
    ),
    { seed: 1 },
  );
});

test('searchPlaces applies the filters before the limit of 50', () => {
  const origin = { lat: 40, lon: -8 };
  const nearPlaces = Array.from({ length: 60 }, () => buildPlace(origin));
  const farPlace = buildPlace({ lat: 40.1, lon: -8, petrolStation: true });

  const results = searchPlaces([...nearPlaces, farPlace], {
    origin,
    radiusKm: 25,
    matchesFilters: place => place.petrolStation,
  });

  expect(results).toMatchObject([{ item: farPlace }]);
});
