import { extractFigures } from './extractFigures';

test.each([
  ['word order', '2 breaths after 30', 'nach 30-mal 2-mal'],
  ['the decimal separator', '1.3 km', '1,3 km'],
  ['the space before a unit', '39°C', '39\u00a0°C'],
])('extractFigures ignores %s', (_difference, first, second) => {
  expect(extractFigures(first)).toEqual(extractFigures(second));
});

test.each([
  ['a changed number', '20 minutes', '10 minutes'],
  ['a changed unit', '5 cm', '5 mm'],
  ['a missing step', { steps: ['Cool', 'Cover'] }, { steps: ['Cool'] }],
  ['a figure in another step', ['Call 112', 'Wait'], ['Wait', 'Call 112']],
])('extractFigures detects %s', (_difference, first, second) => {
  expect(extractFigures(first)).not.toEqual(extractFigures(second));
});
