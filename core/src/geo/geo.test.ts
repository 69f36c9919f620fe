import { getCardinalPoint } from './cardinalPoints';
import { coarsenCoordinates, getBearing, getDistanceKm } from './coordinates';
import { formatDistance } from './formatDistance';

test('getDistanceKm gives 111.2 km for one degree of latitude', () => {
  expect(getDistanceKm({ lat: 40, lon: -8 }, { lat: 41, lon: -8 })).toBeCloseTo(
    111.2,
    1,
  );
});

test('getBearing gives 270° for a nearby point due west', () => {
  expect(getBearing({ lat: 40, lon: -8 }, { lat: 40, lon: -8.01 })).toBeCloseTo(
    270,
    1,
  );
});

test('coarsenCoordinates rounds to 0.005°', () => {
  expect(coarsenCoordinates({ lat: 40.20331, lon: -8.41034 })).toEqual({
    lat: 40.205,
    lon: -8.41,
  });
});

test.each([
  [359, 'N'],
  [23, 'NE'],
  [-90, 'W'],
])('getCardinalPoint(%i) is %s', (degrees, expected) => {
  expect(getCardinalPoint(degrees)).toBe(expected);
});

test.each([
  [0.348, '350 m'],
  [0.998, '1,0 km'],
  [27.4, '27 km'],
])('formatDistance(%f) in German is "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, 'de')).toBe(
    expected.replace(' ', '\u00a0'),
  );
});
