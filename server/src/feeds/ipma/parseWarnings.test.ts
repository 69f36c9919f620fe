import fc from 'fast-check';
import {
  createCorruptRowArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/corruptRow';
import {
  buildIpmaRow,
  buildWarningRow,
} from '../../../test/warningWireFormats';
import { parseIpmaWarnings } from './parseWarnings';

const parseRows = rows => parseIpmaWarnings(JSON.stringify(rows)).data.rows;

test('a time without an offset is read as UTC, in summer too', () => {
  const [row] = parseRows([
    { ...buildIpmaRow(), startTime: '2026-08-01T11:00:00' },
  ]);

  expect(row.startTime).toBe('2026-08-01T11:00:00.000Z');
});

test('a green row does not hide a red row of the same area and hazard', () => {
  expect(
    parseRows([
      buildIpmaRow({ level: 'red' }),
      buildIpmaRow({ level: 'green' }),
    ]),
  ).toMatchObject([{ level: 'red' }]);
});

test('an unknown hazard name becomes other', () => {
  expect(
    parseRows([{ ...buildIpmaRow(), awarenessTypeName: 'Poeiras' }]),
  ).toMatchObject([{ hazard: 'other' }]);
});

test('case, accents and spacing do not change the result', () => {
  const row = {
    ...buildIpmaRow(),
    awarenessTypeName: ' PRECIPITACAO ',
    awarenessLevelID: 'Orange ',
    idAreaAviso: 'cbr',
  };

  expect(parseRows([row])).toEqual([buildWarningRow()]);
});

test('a response whose rows are all invalid is rejected', () => {
  expect(() => parseRows([{}, null])).toThrow('all 2 rows are invalid');
});

test('a warning row with any corrupt field is either parsed or reported as unreadable', () => {
  const property = fc.property(
    createCorruptRowArbitrary(buildIpmaRow()),
    row => {
      const { data } = parseIpmaWarnings(
        JSON.stringify([buildIpmaRow({ level: 'green' }), row]),
      );

      expect(data.rows.length + data.unreadableRows.length).toBe(1);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
