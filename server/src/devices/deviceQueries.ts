import { DAY_MS, getArea } from '@farol/core';
import type { DeviceState, SavedPlace, WatchedArea } from '@farol/core/device';
import type { Database, DatabaseTransaction } from '../database/schema';

/** The app repeats `PUT /device` at each launch, so a device without one for this long is taken as uninstalled. */
const RETENTION_MS = 365 * DAY_MS;

export interface StoredDevice {
  key: number;
  revision: number;
}

export async function findDevice(
  database: Database,
  deviceId: string,
): Promise<StoredDevice | undefined> {
  const device = await database
    .selectFrom('device')
    .select(['key', 'revision'])
    .where('id', '=', deviceId)
    .executeTakeFirst();
  return device && { key: device.key, revision: Number(device.revision) };
}

async function upsertDevice(
  transaction: DatabaseTransaction,
  deviceId: string,
  state: DeviceState,
  now: Date,
): Promise<{ key: number }> {
  const values = {
    revision: state.revision,
    language: state.language,
    timeZone: state.timeZone,
    notificationLevels: state.notificationLevels,
    quietStartTime: state.quietHours?.startTime ?? null,
    quietEndTime: state.quietHours?.endTime ?? null,
    updatedAt: now,
  };
  // ON CONFLICT is not used: it would consume a value of the key's sequence on every update.
  const updatedDevice = await transaction
    .updateTable('device')
    .set(values)
    .where('id', '=', deviceId)
    .returning('key')
    .executeTakeFirst();
  return (
    updatedDevice ??
    transaction
      .insertInto('device')
      .values({ ...values, id: deviceId, createdAt: now })
      .returning('key')
      .executeTakeFirstOrThrow()
  );
}

async function replaceWatchedAreas(
  transaction: DatabaseTransaction,
  deviceKey: number,
  watchedAreas: WatchedArea[],
): Promise<void> {
  await transaction
    .deleteFrom('watchedArea')
    .where('deviceKey', '=', deviceKey)
    .execute();
  const rows = watchedAreas.map(area => ({
    ...area,
    deviceKey,
    warningAreaCodes: getArea(area).warningAreaCodes,
    createdAt: new Date(area.createdAt),
  }));
  if (rows.length > 0) {
    await transaction.insertInto('watchedArea').values(rows).execute();
  }
}

async function replaceSavedPlaces(
  transaction: DatabaseTransaction,
  deviceKey: number,
  savedPlaces: SavedPlace[],
): Promise<void> {
  await transaction
    .deleteFrom('savedPlace')
    .where('deviceKey', '=', deviceKey)
    .execute();
  const rows = savedPlaces.map(place => ({ ...place, deviceKey }));
  if (rows.length > 0) {
    await transaction.insertInto('savedPlace').values(rows).execute();
  }
}

/** Creates or replaces the device's whole state, and returns the device's key. */
export async function saveDeviceState(
  transaction: DatabaseTransaction,
  deviceId: string,
  state: DeviceState,
  now: Date,
): Promise<number> {
  const { key } = await upsertDevice(transaction, deviceId, state, now);
  await replaceWatchedAreas(transaction, key, state.watchedAreas);
  await replaceSavedPlaces(transaction, key, state.savedPlaces);
  return key;
}

export async function deleteDevice(
  transaction: DatabaseTransaction,
  deviceId: string,
): Promise<void> {
  const device = await transaction
    .deleteFrom('device')
    .where('id', '=', deviceId)
    .returning('key')
    .executeTakeFirst();
  if (!device) {
    return;
  }
  // The device's other tables cascade.
  for (const table of ['notification', 'deferredMatch'] as const) {
    await transaction
      .deleteFrom(table)
      .where('deviceKey', '=', device.key)
      .execute();
  }
}

export async function purgeInactiveDevices(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('device')
    .where('updatedAt', '<', new Date(now.getTime() - RETENTION_MS))
    .execute();
}
