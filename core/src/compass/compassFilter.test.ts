import {
  FIELD_WITHOUT_DECLINATION,
  simulateSensorReading,
} from '../../test/compass';
import { createCompassFilter } from './compassFilter';

const READING_INTERVAL_MS = 100;

/** Each sample is an orientation, with optional overrides of the measured field. */
function filterSamples(samples, localField = FIELD_WITHOUT_DECLINATION) {
  const filterReading = createCompassFilter(localField);
  return samples.map((sample, index) =>
    filterReading(
      simulateSensorReading(
        sample,
        { ...localField, ...sample },
        index * READING_INTERVAL_MS,
      ),
    ),
  );
}

function repeatSamples(count, ...samples) {
  return Array(count).fill(samples).flat();
}

test('the heading is corrected for declination', () => {
  const [output] = filterSamples([{ heading: 90 }], {
    declinationDegrees: -8,
    strengthMicroteslas: 44,
  });

  expect(output.heading).toBe(90);
});

test('smoothing from 358° to 2° passes through north', () => {
  const outputs = filterSamples([
    { heading: 358 },
    ...repeatSamples(20, { heading: 2 }),
  ]);

  expect([...new Set(outputs.map(output => output.heading))]).toEqual([
    358, 359, 0, 1, 2,
  ]);
});

test('jitter of 10° to each side is reduced to 2°', () => {
  const outputs = filterSamples(
    repeatSamples(20, { heading: 80 }, { heading: 100 }),
  );

  expect(outputs.slice(-2).map(output => output.heading)).toEqual([88, 92]);
});

test('the heading is within 2° of a quarter turn after one second', () => {
  const outputs = filterSamples([
    { heading: 0 },
    ...repeatSamples(10, { heading: 90 }),
  ]);

  expect(outputs.at(-1).heading).toBeGreaterThanOrEqual(88);
});

test.each([
  [0, 'calibrate'],
  [25, 'calibrate'],
  [48, null],
  [90, 'calibrate'],
])(
  'a field of %i µT where 44 µT is expected gives the hint %s',
  (strengthMicroteslas, expectedHint) => {
    const outputs = filterSamples(
      repeatSamples(15, { heading: 0, strengthMicroteslas }),
    );

    expect(outputs.at(-1).hint).toBe(expectedHint);
  },
);

test('a disturbance shorter than one second gives no hint', () => {
  const outputs = filterSamples([
    { heading: 0 },
    ...repeatSamples(9, { heading: 0, strengthMicroteslas: 90 }),
  ]);

  expect(outputs.at(-1).hint).toBeNull();
});

test('the hint ends when the field is plausible again', () => {
  const outputs = filterSamples([
    ...repeatSamples(15, { heading: 0, strengthMicroteslas: 90 }),
    ...repeatSamples(15, { heading: 0 }),
  ]);

  expect(outputs.at(-1).hint).toBeNull();
});

test('an upright phone gives the hint holdFlat', () => {
  const outputs = filterSamples(repeatSamples(15, { heading: 0, pitch: 85 }));

  expect(outputs.at(-1).hint).toBe('holdFlat');
});
