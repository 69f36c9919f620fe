import { randomUUID } from 'node:crypto';
import {
  buildDeviceState,
  buildSavedPlace,
  buildWatchedArea,
} from '../../test';
import { deviceStateSchema } from './deviceState';

const parseState = overrides =>
  deviceStateSchema.safeParse(buildDeviceState(overrides));
const withArea = overrides => ({ watchedAreas: [buildWatchedArea(overrides)] });
const buildEntries = (length, buildEntry) =>
  Array.from({ length }, () => buildEntry({ id: randomUUID() }));

test.each([
  ['a negative revision', { revision: -1 }, 'revision'],
  ['an unknown time zone', { timeZone: 'Europe/Coimbra' }, 'timeZone'],
  ['an offset as time zone', { timeZone: '+01:00' }, 'timeZone'],
  [
    'the level green',
    { notificationLevels: ['green'] },
    'notificationLevels.0',
  ],
  [
    'the time 24:00',
    { quietHours: { startTime: '22:00', endTime: '24:00' } },
    'quietHours.endTime',
  ],
  ['no watchedAreas', { watchedAreas: undefined }, 'watchedAreas'],
  [
    '51 areas',
    { watchedAreas: buildEntries(51, buildWatchedArea) },
    'watchedAreas',
  ],
  [
    '201 places',
    { savedPlaces: buildEntries(201, buildSavedPlace) },
    'savedPlaces',
  ],
  [
    'a repeated id',
    { watchedAreas: [buildWatchedArea(), buildWatchedArea()] },
    'watchedAreas',
  ],
  ['a blank label', withArea({ label: '  ' }), 'watchedAreas.0.label'],
  [
    'a label of 41 characters',
    withArea({ label: 'x'.repeat(41) }),
    'watchedAreas.0.label',
  ],
  ['a label with U+0000', withArea({ label: 'a\0b' }), 'watchedAreas.0.label'],
  [
    'a fire radius of 7 km',
    withArea({ fireRadiusKm: 7 }),
    'watchedAreas.0.fireRadiusKm',
  ],
  [
    'a municipality of another district',
    withArea({ districtCode: '08' }),
    'watchedAreas.0.municipalityCode',
  ],
])('a state with %s is refused', (_name, overrides, expectedPath) => {
  const { error } = parseState(overrides);

  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([
    expectedPath,
  ]);
});

test('an omitted fireRadiusKm is 5', () => {
  const { data } = parseState(withArea({ fireRadiusKm: undefined }));

  expect(data.watchedAreas[0].fireRadiusKm).toBe(5);
});

test('the elements of an oversized array are not all validated', () => {
  const { error } = parseState({ watchedAreas: Array(100_000).fill(null) });

  expect(error.issues.length).toBeLessThan(100);
});
