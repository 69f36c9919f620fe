import {
  buildFireRisk,
  buildHotspot,
  buildIncident,
  TEST_TIME,
} from '../../test';
import { getDistrictArea, getMunicipalityArea } from '../areas/area';
import {
  clusterHotspots,
  formatIncidentLocation,
  getAreaFireRisk,
  getFireRiskDate,
  isIncidentActive,
  listNearbyFires,
  listNearbyHotspots,
} from './index';

const NOW = new Date(TEST_TIME);
const COIMBRA = getMunicipalityArea('0603');
const FOUR_DAYS_AGO = '2026-11-17T07:00:00.000Z';
const LAT_30_KM_NORTH = COIMBRA.seat.lat + 0.27;

test("yesterday's class is not today's", () => {
  expect(
    getAreaFireRisk(
      [buildFireRisk({ date: '2026-11-20' })],
      COIMBRA,
      '2026-11-21',
    ),
  ).toEqual({ status: 'unavailable' });
});

test('a whole district has the highest class of its own municipalities', () => {
  const fireRisks = [
    buildFireRisk({ municipalityCode: '0603', riskClass: 2 }),
    buildFireRisk({ municipalityCode: '0607', riskClass: 4 }),
    buildFireRisk({ municipalityCode: '0809', riskClass: 5 }),
  ];

  expect(
    getAreaFireRisk(fireRisks, getDistrictArea('06'), '2026-11-21'),
  ).toMatchObject({ fireRisk: { riskClass: 4 } });
});

test('the fire risk date changes at midnight in Lisbon and not in UTC', () => {
  expect(getFireRiskDate(new Date('2026-08-14T23:30:00Z'), 0)).toBe(
    '2026-08-15',
  );
});

test.each([
  [{ status: 'dispatched' }, true],
  [{ status: 'inProgress' }, true],
  [{ status: 'resolving' }, false],
  [{ startedAt: FOUR_DAYS_AGO, personnelCount: 5 }, false],
  [{ startedAt: FOUR_DAYS_AGO, personnelCount: 900 }, true],
])('isIncidentActive for %j is %s', (overrides, expected) => {
  expect(isIncidentActive(buildIncident(overrides), NOW)).toBe(expected);
});

test.each([
  [{ parishName: 'Ceira' }, 'Ceira, Coimbra'],
  [{ parishName: 'Coimbra' }, 'Coimbra'],
  [{ parishName: null, municipalityCode: null }, '40.180, -8.385'],
])('the location of %j is "%s"', (overrides, expected) => {
  expect(formatIncidentLocation(buildIncident(overrides))).toBe(expected);
});

test.each([
  ['a flood', { hazard: 'flood' }],
  ['a fire 30 km away', { lat: LAT_30_KM_NORTH }],
])('%s is not a nearby fire', (_description, overrides) => {
  expect(
    listNearbyFires([buildIncident(overrides)], { origin: COIMBRA.seat }, NOW),
  ).toEqual([]);
});

test("a fire 30 km from an area's seat is nearby when it lies in the area", () => {
  const fire = buildIncident({ lat: LAT_30_KM_NORTH });

  expect(
    listNearbyFires([fire], { origin: COIMBRA.seat, area: COIMBRA }, NOW),
  ).toEqual([fire]);
});

test('nearby fires are ordered by activity and then by distance', () => {
  const fires = [
    buildIncident({ id: 'ending', status: 'concluding', lat: 40.21 }),
    buildIncident({ id: 'far', lat: 40.1 }),
    buildIncident({ id: 'near', lat: 40.18 }),
  ];

  const ids = listNearbyFires(fires, { origin: COIMBRA.seat }, NOW).map(
    ({ id }) => id,
  );

  expect(ids).toEqual(['near', 'far', 'ending']);
});

test('a hotspot older than 24 hours is not nearby', () => {
  const hotspot = buildHotspot({ detectedAt: '2026-11-20T07:00:00.000Z' });

  expect(listNearbyHotspots([hotspot], COIMBRA.seat, NOW)).toEqual([]);
});

test('the hotspots of one grid cell form a cluster at their mean position', () => {
  const hotspots = [40.25, 40.75, 41.5].map(lat => buildHotspot({ lat }));

  expect(clusterHotspots(hotspots, 1)).toMatchObject([
    { lat: 40.5, hotspots: hotspots.slice(0, 2) },
    { lat: 41.5, hotspots: hotspots.slice(2) },
  ]);
});
