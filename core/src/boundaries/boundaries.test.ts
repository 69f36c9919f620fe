import { buildBoundaryCollection } from '../../test';
import { parseBoundaries } from './boundaryCollection';
import { BoundaryIndex } from './BoundaryIndex';

const { index } = parseBoundaries(buildBoundaryCollection());

function buildSquare(halfSide) {
  return [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([x, y]) => [-8 + x * halfSide, 40 + y * halfSide]);
}

test.each([
  ['in a Polygon', 'inside', 40.2, -8.31, '0603'],
  ['in a MultiPolygon', 'inside', 40.2, -8.29, '0607'],
  ['1.9 km from an edge', 'near', 40.2, -8.6224, '0603'],
  ['2.1 km from an edge', 'outside', 40.2, -8.6247, null],
  ['2.3 km from a corner, diagonally', 'outside', 40.415, -8.619, null],
  ['at the North Pole', 'outside', 90, 0, null],
])(
  'a position %s is %s',
  (_description, relation, lat, lon, municipalityCode) => {
    expect(index.matchPosition({ lat, lon })).toEqual({
      relation,
      municipalityCode,
    });
  },
);

test('a position near two municipalities matches the nearer one', () => {
  expect(index.matchPosition({ lat: 40.405, lon: -8.295 })).toEqual({
    relation: 'near',
    municipalityCode: '0607',
  });
});

test('a position in a hole matches the enclave', () => {
  const enclaveIndex = new BoundaryIndex([
    { municipalityCode: '0610', rings: [buildSquare(0.2), buildSquare(0.01)] },
    { municipalityCode: '0615', rings: [buildSquare(0.01)] },
  ]);

  expect(
    enclaveIndex.matchPosition({ lat: 40, lon: -8 }).municipalityCode,
  ).toBe('0615');
});

test('a body without a topology has no index', () => {
  expect(
    parseBoundaries({ topology: null, sourceId: 'dgt', fetchedAt: null }).index,
  ).toBeNull();
});

test('a topology that refers to missing arcs is rejected', () => {
  const body = buildBoundaryCollection();
  body.topology.arcs = [];

  expect(() => parseBoundaries(body)).toThrow();
});
