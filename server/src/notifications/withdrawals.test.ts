import { MINUTE_MS } from '@farol/core';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

let device;
let offlineDevice;
beforeEach(async () => {
  device = await driver.registerDevice();
  offlineDevice = await driver.registerDevice();
  await driver.deliverWarnings([{ level: 'orange' }]);
  await device.acknowledgeNotifications(device.sends);
});

async function deliverWarningsFor(minuteCount, rows) {
  await driver.deliverWarnings(rows);
  environment.clock.advanceTime(minuteCount * MINUTE_MS);
  await driver.deliverWarnings(rows);
}

const listWithdrawals = ({ sends }) =>
  sends.filter(send => send.type === 'withdrawal');

test('a warning that stays withdrawn for 30 minutes sends one notice', async () => {
  await deliverWarningsFor(30, []);
  await deliverWarningsFor(5, []);

  expect(listWithdrawals(device)).toMatchObject([
    { itemId: device.sends[0].itemId },
  ]);
});

test('no notice is sent after 29 minutes', async () => {
  await deliverWarningsFor(29, []);

  expect(listWithdrawals(device)).toEqual([]);
});

test('a device that received two levels gets one notice', async () => {
  await driver.deliverWarnings([{ level: 'red' }]);
  await device.acknowledgeNotifications(device.sends);

  await deliverWarningsFor(30, []);

  expect(listWithdrawals(device)).toHaveLength(1);
});

test('a device that never received the warning gets neither the warning nor the notice', async () => {
  await deliverWarningsFor(30, []);

  expect(await offlineDevice.listNotifications()).toEqual([]);
});

test('no notice is sent once the end time has passed', async () => {
  environment.clock.setTime('2026-11-21T17:45:00Z');

  await deliverWarningsFor(30, []);

  expect(listWithdrawals(device)).toEqual([]);
});

test('no notice is sent while another warning of the area and hazard is left', async () => {
  await deliverWarningsFor(30, [
    { startTime: '2026-11-21T20:00:00Z', endTime: '2026-11-21T23:00:00Z' },
  ]);

  expect(listWithdrawals(device)).toEqual([]);
});
