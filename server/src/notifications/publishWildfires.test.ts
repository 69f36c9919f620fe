import { HOUR_MS, KM_PER_LAT_DEGREE } from '@farol/core';
import { buildIncident, buildWatchedArea } from '@farol/core/test';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { publishWildfires } from './publishWildfires';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

const COIMBRA = '0603';
const LOUSA = '0607';
const MEALHADA = '0111';

/** A fire due north of the default watched area. */
function buildFire(distanceKm, municipalityCode = COIMBRA) {
  const { lat, lon } = buildWatchedArea();
  return buildIncident({
    lat: lat + distanceKm / KM_PER_LAT_DEGREE,
    lon,
    municipalityCode,
  });
}

async function deliverWildfires(wildfires) {
  const { database, jobQueue, clock } = environment.context;
  await database
    .transaction()
    .execute(transaction =>
      publishWildfires({ transaction, jobQueue, now: clock.now() }, wildfires),
    );
  await driver.runJobs();
}

test('a fire 3 km away across a border notifies once', async () => {
  const device = await driver.registerDevice();
  const fire = buildFire(3, MEALHADA);

  await deliverWildfires([fire]);
  await deliverWildfires([fire]);

  expect(device.sends).toMatchObject([
    { type: 'wildfire', level: 'red', itemId: fire.id },
  ]);
});

const WHOLE_MUNICIPALITY = { fireRadiusKm: null };
const WHOLE_DISTRICT = { fireRadiusKm: null, municipalityCode: null };

test.each([
  [30, COIMBRA, { fireRadiusKm: 25 }, 0],
  [24.9, LOUSA, { fireRadiusKm: 25 }, 1],
  [5.1, COIMBRA, { fireRadiusKm: 5 }, 0],
  [3, null, { fireRadiusKm: 5 }, 1],
  [0, COIMBRA, { fireRadiusKm: 0 }, 0],
  [3, COIMBRA, { notify: false }, 0],
  [30, COIMBRA, WHOLE_MUNICIPALITY, 1],
  [3, LOUSA, WHOLE_MUNICIPALITY, 0],
  [30, LOUSA, WHOLE_DISTRICT, 1],
  [3, MEALHADA, WHOLE_DISTRICT, 0],
])(
  'a fire %d km away in municipality %s gives an area with %j %i notifications',
  async (distanceKm, municipalityCode, area, expectedCount) => {
    const device = await driver.registerDevice({
      watchedAreas: [buildWatchedArea(area)],
    });

    await deliverWildfires([buildFire(distanceKm, municipalityCode)]);

    expect(device.sends).toHaveLength(expectedCount);
  },
);

test('quiet hours do not defer a fire', async () => {
  const device = await driver.registerDevice({
    quietHours: { startTime: '22:00', endTime: '08:00' },
  });

  await deliverWildfires([buildFire(3)]);

  expect(device.sends).toHaveLength(1);
});

test('a fire whose position is corrected into range notifies', async () => {
  const device = await driver.registerDevice();
  await deliverWildfires([buildFire(8)]);

  await deliverWildfires([buildFire(3)]);

  expect(device.sends).toHaveLength(1);
});

test('a fire that becomes active again does not notify again', async () => {
  const device = await driver.registerDevice();
  await deliverWildfires([buildFire(3)]);
  await deliverWildfires([]);

  await deliverWildfires([buildFire(3)]);

  expect(device.sends).toHaveLength(1);
});

test('a device that starts watching near a burning fire is notified once', async () => {
  await deliverWildfires([buildFire(3)]);

  const device = await driver.registerDevice();
  await device.putState();
  await driver.runJobs();

  expect(device.sends).toHaveLength(1);
});

test('a notification stays pending while the fire is active', async () => {
  const device = await driver.registerDevice();
  await deliverWildfires([buildFire(3)]);

  environment.clock.advanceTime(20 * HOUR_MS);
  await deliverWildfires([buildFire(3)]);

  expect(await device.listNotifications()).toHaveLength(1);
});

test('a notification is not pending once the fire is no longer active', async () => {
  const device = await driver.registerDevice();
  await deliverWildfires([buildFire(3)]);

  await deliverWildfires([]);

  expect(await device.listNotifications()).toEqual([]);
});
