import { buildWarning, buildWarningCollection, TEST_TIME } from '../../test';
import { getAreaWarnings, getWarningStatus, listAlerts } from './lifecycle';
import { parseWarningCollection } from './parseWarningCollection';

const NOW = new Date(TEST_TIME);

test.each([
  ['2026-11-21T05:59:59Z', 'upcoming'],
  ['2026-11-21T06:00:00Z', 'active'],
  ['2026-11-21T18:00:00Z', 'expired'],
])('getWarningStatus at %s is %s', (now, expected) => {
  expect(getWarningStatus(buildWarning(), new Date(now))).toBe(expected);
});

test('listAlerts leaves out green items', () => {
  expect(listAlerts([buildWarning({ level: 'green' })], NOW)).toEqual([]);
});

test("getAreaWarnings leaves out another area's warnings", () => {
  expect(
    getAreaWarnings(
      buildWarningCollection({ items: [buildWarning()] }),
      ['FAR'],
      NOW,
    ),
  ).toEqual({ active: [], upcoming: [], coverage: 'current' });
});

test("coverage is stale when the phone's clock is far behind fetchedAt", () => {
  expect(
    getAreaWarnings(buildWarningCollection(), ['CBR'], new Date('2026-11-20'))
      .coverage,
  ).toBe('stale');
});

test('parseWarningCollection drops an item with an unknown source and keeps the others', () => {
  const body = buildWarningCollection({
    items: [
      buildWarning({ sourceId: 'blog', areaCode: 'FAR' }),
      buildWarning(),
    ],
  });

  expect(parseWarningCollection(body)).toMatchObject({
    items: [{ areaCode: 'CBR' }],
    incompleteAreaCodes: ['FAR'],
  });
});
