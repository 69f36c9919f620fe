import { getDevDatabaseUrl } from './devDatabase';

test('live data and fixture data have separate databases', () => {
  expect(getDevDatabaseUrl({ isLive: true })).not.toBe(
    getDevDatabaseUrl({ isLive: false }),
  );
});
