import { getLocalField } from './localField';

const PONTA_DELGADA = { lat: 37.74, lon: -25.67 };

test('getLocalField matches a test value of the World Magnetic Model 2025', () => {
  const field = getLocalField(
    { lat: -13, lon: -59 },
    new Date('2027-07-02T12:00:00Z'),
  );

  expect(field.declinationDegrees).toBeCloseTo(-17.49);
  expect(field.strengthMicroteslas).toBeCloseTo(23.22);
});

test('a date after the end of the model gives the values of its last day', () => {
  const field = getLocalField(PONTA_DELGADA, new Date('2035-01-01'));

  expect(field).toEqual(getLocalField(PONTA_DELGADA, new Date('2029-11-13')));
});

test('a clock that was reset to 1970 gives the values of the first day', () => {
  const field = getLocalField(PONTA_DELGADA, new Date(0));

  expect(field).toEqual(getLocalField(PONTA_DELGADA, new Date('2025-01-01')));
});
