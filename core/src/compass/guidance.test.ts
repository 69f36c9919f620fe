import { getGuidance, getTurnDirection } from './guidance';

const POSITION = { lat: 40, lon: -8, accuracyMetres: 10 };

test('getGuidance returns the bearing and the distance', () => {
  expect(getGuidance(POSITION, { lat: 39.99, lon: -8 })).toEqual({
    status: 'enRoute',
    bearing: 180,
    distanceKm: expect.closeTo(1.11),
  });
});

test('getGuidance returns arrived within 30 m', () => {
  expect(getGuidance(POSITION, { lat: 40.0002, lon: -8 })).toEqual({
    status: 'arrived',
  });
});

test('getGuidance returns imprecise when the destination is inside the accuracy radius', () => {
  const guidance = getGuidance(
    { ...POSITION, accuracyMetres: 3000 },
    { lat: 39.99, lon: -8 },
  );

  expect(guidance).toEqual({ status: 'imprecise' });
});

test.each([
  [0, 90, 'right'],
  [90, 0, 'left'],
  [350, 20, 'right'],
  [20, 350, 'left'],
  [355, 10, 'ahead'],
])(
  'heading %i and bearing %i give the direction %s',
  (heading, bearing, expectedDirection) => {
    expect(getTurnDirection(heading, bearing)).toBe(expectedDirection);
  },
);
