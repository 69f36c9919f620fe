import { buildEarthquake, TEST_TIME } from '../../test';
import { listRecentEarthquakes } from './earthquake';

test('listRecentEarthquakes returns the last 30 days, the latest first', () => {
  const [expired, earlier, later] = ['10-01', '11-02', '11-20'].map(day =>
    buildEarthquake({ occurredAt: `2026-${day}T00:00:00.000Z` }),
  );

  expect(
    listRecentEarthquakes([expired, earlier, later], new Date(TEST_TIME)),
  ).toEqual([later, earlier]);
});
