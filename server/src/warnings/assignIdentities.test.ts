import { ALERT_LEVELS } from '@farol/core';
import fc from 'fast-check';
import { buildWarningRow } from '../../test/warningWireFormats';
import { assignIdentities } from './assignIdentities';

function buildRow(level, startHour, endHour, overrides = {}) {
  const formatHour = hour =>
    new Date(Date.UTC(2026, 10, 21, hour)).toISOString();
  return buildWarningRow({
    level,
    startTime: formatHour(startHour),
    endTime: formatHour(endHour),
    ...overrides,
  });
}

function buildStored(row, id = 'stored') {
  return { ...row, id, isWithdrawn: false };
}

test.each([
  ['a moved start', buildRow('orange', 8, 18)],
  ['an extended end', buildRow('orange', 6, 23)],
  ['reworded text', buildRow('orange', 6, 18, { text: 'Outro texto.' })],
  ['a lowered level', buildRow('yellow', 6, 18)],
])('a row with %s keeps its id and is not a change', (_name, row) => {
  const { identifiedRows } = assignIdentities(
    [row],
    [buildStored(buildRow('orange', 6, 18))],
  );

  expect(identifiedRows).toMatchObject([{ id: 'stored', change: null }]);
});

test('a row with a higher level keeps its id and is raised', () => {
  const { identifiedRows } = assignIdentities(
    [buildRow('red', 6, 18)],
    [buildStored(buildRow('orange', 6, 18))],
  );

  expect(identifiedRows).toMatchObject([{ id: 'stored', change: 'raised' }]);
});

test.each([
  ['a window that only touches', buildRow('orange', 18, 23)],
  ['another hazard', buildRow('orange', 6, 18, { hazard: 'wind' })],
  ['another area', buildRow('orange', 6, 18, { areaCode: 'FAR' })],
])('a row with %s is new', (_name, row) => {
  const { identifiedRows } = assignIdentities(
    [row],
    [buildStored(buildRow('orange', 6, 18))],
  );

  expect(identifiedRows).toMatchObject([{ change: 'new' }]);
});

test('equal levels pair before a larger overlap', () => {
  const rows = [buildRow('red', 9, 18), buildRow('orange', 6, 9)];

  const { identifiedRows } = assignIdentities(rows, [
    buildStored(buildRow('orange', 6, 18)),
  ]);

  expect(identifiedRows).toMatchObject([
    { change: 'new' },
    { id: 'stored', change: null },
  ]);
});

test('a lower level split off inside a stored window is not a change', () => {
  const rows = [buildRow('orange', 6, 12), buildRow('yellow', 12, 18)];

  const { identifiedRows } = assignIdentities(rows, [
    buildStored(buildRow('orange', 6, 18)),
  ]);

  expect(identifiedRows.map(({ change }) => change)).toEqual([null, null]);
});

describe('properties', () => {
  const rowsArbitrary = fc.array(
    fc
      .tuple(
        fc.constantFrom(...ALERT_LEVELS),
        fc.nat(24),
        fc.integer({ min: 1, max: 12 }),
        fc.constantFrom('rain', 'wind'),
      )
      .map(([level, startHour, hourCount, hazard]) =>
        buildRow(level, startHour, startHour + hourCount, { hazard }),
      ),
  );
  const storeRows = rows =>
    rows.map((row, index) => buildStored(row, `stored-${index}`));

  test('the stored rows, in any order, cause no change and no withdrawal', () => {
    const property = fc.property(rowsArbitrary, rows => {
      const { identifiedRows, unpairedWarnings } = assignIdentities(
        [...rows].reverse(),
        storeRows(rows),
      );

      expect([
        ...identifiedRows.filter(({ change }) => change),
        ...unpairedWarnings,
      ]).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('each stored id is either used once or reported as unpaired', () => {
    const property = fc.property(
      rowsArbitrary,
      rowsArbitrary,
      (rows, previousRows) => {
        const storedWarnings = storeRows(previousRows);

        const { identifiedRows, unpairedWarnings } = assignIdentities(
          rows,
          storedWarnings,
        );

        const storedIds = [...identifiedRows, ...unpairedWarnings]
          .map(({ id }) => id)
          .filter(id => id.startsWith('stored'));
        expect(storedIds.sort()).toEqual(
          storedWarnings.map(({ id }) => id).sort(),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('a red row is a change whenever no stored warning is red', () => {
    const property = fc.property(
      rowsArbitrary,
      rowsArbitrary,
      (rows, previousRows) => {
        const { identifiedRows } = assignIdentities(
          rows,
          storeRows(previousRows.filter(row => row.level !== 'red')),
        );

        expect(
          identifiedRows.filter(
            ({ row, change }) => row.level === 'red' && change === null,
          ),
        ).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
