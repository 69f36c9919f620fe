import { createHash } from 'node:crypto';
import type { Database } from '../database/schema';

export interface PushTables {
  pushToken: { deviceId: string; tokenHash: Buffer };
  /** Decides only which devices a fan-out serves first, so a row that a killed process left is harmless. */
  deviceConnection: { deviceKey: number; connectionId: string };
}
export type DeviceConnection = PushTables['deviceConnection'];

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function findDeviceByToken(
  database: Database,
  token: string,
): Promise<{ id: string; key: number } | undefined> {
  return database
    .selectFrom('pushToken')
    .innerJoin('device', 'device.id', 'pushToken.deviceId')
    .select(['device.id', 'device.key'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function savePushToken(
  database: Database,
  deviceId: string,
  token: string,
): Promise<void> {
  const tokenHash = hashToken(token);
  await database
    .insertInto('pushToken')
    .values({ deviceId, tokenHash })
    .onConflict(conflict =>
      conflict.column('deviceId').doUpdateSet({ tokenHash }),
    )
    .execute();
}

export async function deletePushToken(
  database: Database,
  deviceId: string,
): Promise<void> {
  await database
    .deleteFrom('pushToken')
    .where('deviceId', '=', deviceId)
    .execute();
}

export async function saveConnection(
  database: Database,
  connection: DeviceConnection,
): Promise<void> {
  await database
    .insertInto('deviceConnection')
    .values(connection)
    .onConflict(conflict =>
      conflict.column('deviceKey').doUpdateSet(connection),
    )
    .execute();
}

/** Has no effect if the device has opened another connection since. */
export async function deleteConnection(
  database: Database,
  { deviceKey, connectionId }: DeviceConnection,
): Promise<void> {
  await database
    .deleteFrom('deviceConnection')
    .where('deviceKey', '=', deviceKey)
    .where('connectionId', '=', connectionId)
    .execute();
}
