import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/corruptRow';
import { buildDgtFeature } from '../../../test/wildfireWireFormats';
import { parseBoundaryPage } from './parseBoundaryPage';

const NEXT_LINK = {
  rel: 'next',
  href: 'http://localhost/items?f=json&offset=25',
};

function parsePage(features, links = []) {
  return parseBoundaryPage(JSON.stringify({ features, links }));
}

test('only the query string of the next link is used', () => {
  expect(parsePage([buildDgtFeature()], [NEXT_LINK]).nextQuery).toBe(
    'f=json&offset=25',
  );
});

test('an empty page is the last one, even with a next link', () => {
  expect(parsePage([], [NEXT_LINK]).nextQuery).toBeNull();
});

test.each([
  ['in [lat, lon] order', [40.2, -8.4]],
  ['in metres', [-24000, 60000]],
])('a position %s is rejected', (_description, position) => {
  expect(() => parsePage([buildDgtFeature(position)])).toThrow(
    '[lon, lat] positions in Portugal',
  );
});

test('a position with a coordinate that is not a number is rejected', () => {
  const valueArbitrary = fc
    .oneof(fc.jsonValue(), fc.constantFrom('-8.4', [-8.4]))
    .filter(value => typeof value !== 'number');
  fc.assert(
    fc.property(valueArbitrary, lon => {
      expect(() => parsePage([buildDgtFeature([lon, 40.2])])).toThrow(
        'unexpected structure',
      );
    }),
    PROPERTY_OPTIONS,
  );
});
