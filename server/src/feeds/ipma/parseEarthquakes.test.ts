import { earthquakeSchema } from '@farol/core/earthquakes';
import { buildEarthquake } from '@farol/core/test';
import fc from 'fast-check';
import {
  createCorruptRowArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/corruptRow';
import { toIpmaEarthquakeFile } from '../../../test/wildfireWireFormats';
import { parseEarthquakes } from './parseEarthquakes';

const [UNFELT_EVENT] = toIpmaEarthquakeFile([
  buildEarthquake({ wasFelt: false, intensity: null }),
]).data;

function parseEvents(...events) {
  return parseEarthquakes(JSON.stringify({ data: events })).data;
}

test.each([
  [{ magnitud: '3.0' }, 1],
  [{ magnitud: '2.9' }, 0],
  [{ magnitud: '1.8', sensed: true }, 1],
  [{ magnitud: '-99.0' }, 0],
])('the event %j yields %i items', (overrides, itemCount) => {
  expect(parseEvents({ ...UNFELT_EVENT, ...overrides })).toHaveLength(
    itemCount,
  );
});

test('a felt event with the magnitude -99 has no magnitude', () => {
  expect(
    parseEvents({ ...UNFELT_EVENT, sensed: true, magnitud: '-99.0' }),
  ).toMatchObject([{ magnitude: null }]);
});

test('an empty catalogue is rejected', () => {
  expect(() => parseEvents()).toThrow('unexpected structure');
});

test('a corrupt event never yields an invalid item', () => {
  fc.assert(
    fc.property(createCorruptRowArbitrary(UNFELT_EVENT), corruptEvent => {
      const earthquakes = parseEvents(UNFELT_EVENT, corruptEvent).map(
        buildEarthquake,
      );

      expect(
        earthquakeSchema.array().min(1).safeParse(earthquakes).error,
      ).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
