import type { Database } from '../database/schema';
import { HttpError } from '../http/errors';
import { findDevice, type StoredDevice } from './deviceQueries';

/** Throws a 404 for an unknown device, which tells the phone to register again. */
export async function requireDevice(
  database: Database,
  deviceId: string,
): Promise<StoredDevice> {
  const device = await findDevice(database, deviceId);
  if (!device) {
    throw new HttpError(
      404,
      'device_not_found',
      'X-Device-Id is not registered; send PUT /device first',
    );
  }
  return device;
}
