import { KM_PER_LAT_DEGREE } from '@farol/core';
import { buildPlace } from '@farol/core/test';
import { mergeChargers } from './mergeChargers';

const getPoint = northMetres => ({
  lat: 40 + northMetres / 1000 / KM_PER_LAT_DEGREE,
  lon: -8,
});
const buildCharger = (northMetres, overrides) =>
  buildPlace({
    category: 'ev',
    sourceId: 'mobie',
    operator: 'Volta Verde',
    connectors: [{ type: 'type2', powerKw: 22, count: 2 }],
    ...getPoint(northMetres),
    ...overrides,
  });

test('the official record replaces an OpenStreetMap charger at the same site', () => {
  const sites = mergeChargers(
    [buildCharger(0)],
    [buildCharger(45, { sourceId: 'osm', operator: 'VV' })],
    [],
  );

  expect(sites).toEqual([buildCharger(0)]);
});

test('an OpenStreetMap charger at another site is kept', () => {
  const sites = mergeChargers(
    [buildCharger(0)],
    [buildCharger(55, { sourceId: 'osm' })],
    [],
  );

  expect(sites.map(site => site.sourceId)).toEqual(['mobie', 'osm']);
});

test("one operator's posts form one site with all their connectors", () => {
  const sites = mergeChargers([buildCharger(0), buildCharger(5)], [], []);

  expect(sites).toMatchObject([{ connectors: [{ type: 'type2', count: 4 }] }]);
});

test('adjacent posts of two operators stay separate', () => {
  const chargers = [
    buildCharger(0),
    buildCharger(5, { operator: 'Ponto Watt' }),
  ];

  expect(mergeChargers(chargers, [], [])).toHaveLength(2);
});

test.each([
  [59, true],
  [-59, true],
  [61, false],
])(
  'a fuel station %d m to the north gives petrolStation %s',
  (northMetres, petrolStation) => {
    const sites = mergeChargers([buildCharger(0)], [], [getPoint(northMetres)]);

    expect(sites).toMatchObject([{ petrolStation }]);
  },
);
