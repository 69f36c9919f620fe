import { getDistanceKm } from '@farol/core';
import { SpatialIndex } from './SpatialIndex';

const RADIUS_KM = 0.05;

test('listNeighbours agrees with a linear scan around the corner of four cells', () => {
  const offsets = [-0.0007, -0.0005, -0.0002, 0.00005, 0.0003, 0.0006];
  const points = offsets.flatMap(latOffset =>
    offsets.map(lonOffset => ({ lat: 42 + latOffset, lon: -8 + lonOffset })),
  );
  const index = new SpatialIndex(RADIUS_KM, points);

  expect(points.map(point => new Set(index.listNeighbours(point)))).toEqual(
    points.map(
      point =>
        new Set(points.filter(item => getDistanceKm(point, item) <= RADIUS_KM)),
    ),
  );
});

test('listNeighbours terminates for a point at a pole', () => {
  const pole = { lat: 90, lon: 0 };

  expect(new SpatialIndex(RADIUS_KM, [pole]).listNeighbours(pole)).toEqual([
    pole,
  ]);
});
