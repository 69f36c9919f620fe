import { buildForecast, buildObservation, TEST_TIME } from '../../test';
import { findCurrentObservation, findLocalForecast } from './localWeather';

const COIMBRA = { lat: 40.21, lon: -8.43 };

test('findCurrentObservation skips a nearer station with an old value', () => {
  const items = [
    buildObservation({
      ...COIMBRA,
      id: 'old',
      observedAt: '2026-11-21T02:00:00Z',
    }),
    buildObservation({ id: 'recent' }),
  ];

  expect(
    findCurrentObservation(items, COIMBRA, new Date(TEST_TIME)).item.id,
  ).toBe('recent');
});

test('findCurrentObservation returns null when the nearest station is in another region', () => {
  expect(
    findCurrentObservation(
      [buildObservation()],
      { lat: 32.65, lon: -16.91 },
      new Date(TEST_TIME),
    ),
  ).toBeNull();
});

test('findLocalForecast leaves out past days', () => {
  expect(
    findLocalForecast([buildForecast()], COIMBRA, '2026-11-22').item.days,
  ).toMatchObject([{ date: '2026-11-22' }]);
});
