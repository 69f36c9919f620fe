import { getMagneticHeading } from './sensorReading';

const FACE_UP = { x: 0, y: 0, z: 9.81 };

test.each([
  ['the top edge', { x: 0, y: 26, z: -36 }, 0],
  ['the left edge', { x: -26, y: 0, z: -36 }, 90],
  ['the bottom edge', { x: 0, y: -26, z: -36 }, 180],
  ['the right edge', { x: 26, y: 0, z: -36 }, 270],
])(
  'a flat phone with north at %s has the expected heading',
  (_edge, magneticField, expectedHeading) => {
    const heading = getMagneticHeading({
      magneticField,
      acceleration: FACE_UP,
    });

    expect(heading).toBeCloseTo(expectedHeading);
  },
);

test('a phone that stands on its left edge and points east has the heading 90', () => {
  const heading = getMagneticHeading({
    magneticField: { x: -36, y: 0, z: 26 },
    acceleration: { x: 9.81, y: 0, z: 0 },
  });

  expect(heading).toBeCloseTo(90);
});

test('a zero magnetic field gives no heading', () => {
  const heading = getMagneticHeading({
    magneticField: { x: 0, y: 0, z: 0 },
    acceleration: FACE_UP,
  });

  expect(heading).toBeNull();
});
