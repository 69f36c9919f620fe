import { OpeningHoursIndex } from '@farol/core/places';
import { buildPlace } from '@farol/core/test';
import fc from 'fast-check';
import { createOpeningCalendar } from './createOpeningCalendar';

const LUNCH_BREAK = 'Mo-Fr 09:00-13:00,14:30-19:00; PH off';
const OVERNIGHT = 'Mo-Fr 20:00-02:00; Sa 10:00-13:00';
const PONTA_DELGADA = { lat: 37.74, lon: -25.67 };

// In June Lisbon is on UTC+1 and the Azores are on UTC. 7 June 2027 is a Monday.
const READ_TIME = '2027-06-07T03:00:00Z';
const STATUS_CASES = [
  [LUNCH_BREAK, '2027-06-07T09:00+01:00', 'open'],
  [LUNCH_BREAK, '2027-06-07T13:00+01:00', 'closed'],
  [LUNCH_BREAK, '2027-06-07T14:30+01:00', 'open'],
  [LUNCH_BREAK, '2027-06-10T10:00+01:00', 'closed'],
  [LUNCH_BREAK, '2027-06-21T10:00+01:00', 'open'],
  [LUNCH_BREAK, '2027-06-22T10:00+01:00', 'unknown'],
  [LUNCH_BREAK, '2027-06-04T10:00+01:00', 'unknown'],
  [OVERNIGHT, '2027-06-07T01:00+01:00', 'closed'],
  [OVERNIGHT, '2027-06-08T01:00+01:00', 'open'],
  [OVERNIGHT, '2027-06-12T01:59+01:00', 'open'],
  [OVERNIGHT, '2027-06-12T02:00+01:00', 'closed'],
  ['Mo 20:00-24:00; Tu 20:00-02:00', '2027-06-08T01:00+01:00', 'closed'],
  ['10:00-12:30; 13:30-17:30', '2027-06-07T11:00+01:00', 'open'],
  ['mo-fr 9:00 - 19:00', '2027-06-07T11:00+01:00', 'open'],
  ['Mo-Tu 00:00-24:00', '2027-06-08T00:00+01:00', 'open'],
  ['PH off', READ_TIME, 'unknown'],
  ['Mo-Sa', READ_TIME, 'unknown'],
  ['sunrise-sunset', READ_TIME, 'unknown'],
  ['"by appointment"', READ_TIME, 'unknown'],
  ['Todos os dias, exceto feriados', READ_TIME, 'unknown'],
];

let calendar;
beforeAll(async () => {
  calendar = await createOpeningCalendar(
    STATUS_CASES.map(([value]) => value),
    new Date(READ_TIME),
  );
});

const createIndex = time => new OpeningHoursIndex(calendar, new Date(time));

test.each(STATUS_CASES)(
  '"%s" at %s is %s',
  (openingHours, time, expectedStatus) => {
    expect(createIndex(time).getStatus(buildPlace({ openingHours }))).toBe(
      expectedStatus,
    );
  },
);

test('a repeated value is expanded once', () => {
  expect(
    calendar.schedules.filter(([value]) => value === LUNCH_BREAK),
  ).toHaveLength(1);
});

test('a place in the Azores is still open when the same hours have ended in Lisbon', () => {
  const place = buildPlace({ openingHours: LUNCH_BREAK, ...PONTA_DELGADA });

  expect(createIndex('2027-06-07T19:30+01:00').getStatus(place)).toBe('open');
});

test('the week marks 10 June as a closed holiday', () => {
  const week = createIndex(READ_TIME).listWeekHours(
    buildPlace({ openingHours: LUNCH_BREAK }),
  );

  expect(week.slice(2, 4)).toEqual([
    {
      date: '2027-06-09',
      isHoliday: false,
      timeRanges: ['09:00–13:00', '14:30–19:00'],
    },
    { date: '2027-06-10', isHoliday: true, timeRanges: [] },
  ]);
});

test('the week lists hours past midnight on the day that they start', () => {
  const week = createIndex(READ_TIME).listWeekHours(
    buildPlace({ openingHours: OVERNIGHT }),
  );

  expect(week.slice(4).map(day => day.timeRanges)).toEqual([
    ['20:00–02:00'],
    ['10:00–13:00'],
    [],
  ]);
});

test('the week splits an interval of several days at midnight', () => {
  const week = createIndex(READ_TIME).listWeekHours(
    buildPlace({ openingHours: 'Mo-Tu 00:00-24:00' }),
  );

  expect(week.slice(0, 3).map(day => day.timeRanges)).toEqual([
    ['00:00–24:00'],
    ['00:00–24:00'],
    [],
  ]);
});

test('a day beyond the calendar has unknown hours', () => {
  const week = createIndex('2027-06-21T10:00Z').listWeekHours(
    buildPlace({ openingHours: LUNCH_BREAK }),
  );

  expect(week[1].timeRanges).toBeNull();
});

test('the next opening time is right across the start of summer time', async () => {
  const now = new Date('2027-03-27T12:00Z');
  const index = new OpeningHoursIndex(
    await createOpeningCalendar([LUNCH_BREAK], now),
    now,
  );

  expect(
    index.findNextChangeTime(buildPlace({ openingHours: LUNCH_BREAK })),
  ).toBe('2027-03-29T08:00:00.000Z');
});

test("a clock change in the server's time zone does not shift an interval", async () => {
  // Berlin skips from 02:00 to 03:00 on Sunday 28 March 2027.
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    TZ: 'Europe/Berlin',
  });
  const now = new Date('2027-03-28T12:00Z');

  const index = new OpeningHoursIndex(
    await createOpeningCalendar(['02:30-04:00'], now),
    now,
  );
  environment.restore();

  const [sunday] = index.listWeekHours(
    buildPlace({ openingHours: '02:30-04:00' }),
  );
  expect(sunday.timeRanges).toEqual(['02:30–04:00']);
});

test('arbitrary values give only ascending, disjoint intervals', async () => {
  const tokenArbitrary = fc.oneof(
    {
      weight: 9,
      arbitrary: fc.constantFrom(
        'Mo-Fr',
        'Sa',
        'PH',
        'off',
        ';',
        ',',
        '09:00-13:00',
        '20:00-02:00',
        '01:00-24:00',
        '24/7',
      ),
    },
    { weight: 1, arbitrary: fc.string() },
  );
  const values = fc
    .sample(fc.array(tokenArbitrary, { maxLength: 6 }), {
      seed: 1,
      numRuns: 500,
    })
    .map(tokens => tokens.join(' '));

  const { schedules } = await createOpeningCalendar(
    values,
    new Date(READ_TIME),
  );

  expect(schedules.length).toBeGreaterThan(20);
  for (const [, intervals] of schedules) {
    const minutes = intervals.flat();
    expect(minutes).toEqual(
      [...new Set(minutes)].sort((first, second) => first - second),
    );
  }
});
