import { DAY_MS } from '@farol/core';
import { dumpDatabase } from '../../test/dumpDatabase';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { purgeExpiredRows } from './schedulePurge';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

const DEVICE_TABLES = ['device', 'watched_area', 'push_token'];
const ALL_TABLES = [
  ...DEVICE_TABLES,
  'notification_item',
  'notification',
  'deferred_match',
];

test.each([
  [1, ALL_TABLES],
  [3, DEVICE_TABLES],
  [366, []],
])(
  'a purge after %i days leaves rows in %j',
  async (dayCount, expectedTables) => {
    await driver.registerDevice({
      quietHours: { startTime: '22:00', endTime: '08:00' },
    });
    await driver.deliverWarnings([
      { level: 'red' },
      { level: 'yellow', hazard: 'wind' },
    ]);
    environment.clock.advanceTime(dayCount * DAY_MS);

    await purgeExpiredRows(environment.context);

    const dump = await dumpDatabase(environment.context.database);
    expect(ALL_TABLES.filter(table => table in dump)).toEqual(expectedTables);
  },
);
