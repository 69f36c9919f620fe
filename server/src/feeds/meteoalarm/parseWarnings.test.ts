import fc from 'fast-check';
import {
  createCorruptRowArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/corruptRow';
import { buildCapEntry } from '../../../test/warningWireFormats';
import { parseMeteoAlarmWarnings } from './parseWarnings';

const parseEntries = warnings =>
  parseMeteoAlarmWarnings(JSON.stringify({ warnings })).data;

test('a warning starts at onset and is issued at sent', () => {
  const entry = buildCapEntry({
    issuedAt: '2026-11-20T12:24:00Z',
    startTime: '2026-11-21T09:00:00Z',
  });

  expect(parseEntries([entry]).messages[0].rows).toMatchObject([
    {
      issuedAt: '2026-11-20T12:24:00.000Z',
      startTime: '2026-11-21T09:00:00.000Z',
    },
  ]);
});

test('a stray dash in a reference is removed', () => {
  const entry = buildCapEntry({ replacedIdentifier: 'PT.194836.-AZ-10-670' });

  expect(parseEntries([entry]).messages[0].replacedMessageIds).toEqual([
    'PT.194836.AZ-10-670',
  ]);
});

test('an exercise is ignored', () => {
  expect(
    parseEntries([buildCapEntry({ status: 'Exercise' })]).messages,
  ).toEqual([]);
});

test('a Cancel message replaces its reference and has no rows', () => {
  const { alert } = buildCapEntry({
    identifier: 'PT.2',
    replacedIdentifier: 'PT.1',
  });

  expect(
    parseEntries([{ alert: { ...alert, msgType: 'Cancel' } }]).messages,
  ).toMatchObject([{ replacedMessageIds: ['PT.1'], rows: [] }]);
});

test('an update that expires at once, before its onset, has no rows', () => {
  const entry = buildCapEntry({
    issuedAt: '2026-11-21T05:00:00Z',
    endTime: '2026-11-21T05:00:20Z',
  });

  expect(parseEntries([entry])).toMatchObject({
    messages: [{ rows: [] }],
    unreadableRows: [],
  });
});

test('an invalid message reports its area and end time', () => {
  const { alert } = buildCapEntry({ areaCode: 'FAR' });

  const { unreadableRows } = parseEntries([
    buildCapEntry(),
    { alert: { ...alert, sent: 'ontem' } },
  ]);

  expect(unreadableRows).toEqual([
    { areaCodes: ['FAR'], endTime: '2026-11-21T18:00:00.000Z' },
  ]);
});

test('a message with any corrupt field is either parsed or reported as unreadable', () => {
  const { alert } = buildCapEntry();
  const alertArbitrary = fc.oneof(
    createCorruptRowArbitrary(alert),
    createCorruptRowArbitrary(alert.info[0]).map(info => ({
      ...alert,
      info: [info],
    })),
  );

  const property = fc.property(alertArbitrary, corruptAlert => {
    const { messages, unreadableRows } = parseEntries([
      buildCapEntry(),
      { alert: corruptAlert },
    ]);

    expect(
      messages.flatMap(message => message.rows).length + unreadableRows.length,
    ).toBe(2);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
