import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { notifyChannel } from '../database/DatabaseListener';
import type { Database } from '../database/schema';
import { HttpError } from '../http/errors';
import {
  PUSH_CHANNEL,
  TOKEN_REVOKED_CHANNEL,
  type PushPayload,
} from './pushChannels';
import type { PushGateway, PushOptions } from './pushGateway';
import {
  deletePushToken,
  findDeviceByToken,
  savePushToken,
} from './pushQueries';

/** A NOTIFY payload must be under 8,000 bytes. This many ids leave 3,300 for the notification. */
const MAX_DEVICES_PER_PAYLOAD = 120;

function splitPayload({ notification, deviceIds }: PushPayload): PushPayload[] {
  const payloads: PushPayload[] = [];
  for (
    let index = 0;
    index < deviceIds.length;
    index += MAX_DEVICES_PER_PAYLOAD
  ) {
    payloads.push({
      notification,
      deviceIds: deviceIds.slice(index, index + MAX_DEVICES_PER_PAYLOAD),
    });
  }
  return payloads;
}

/** Broadcasts each send to all API processes. The `StreamHub` that holds the device's socket writes it. */
export class StreamPushGateway implements PushGateway {
  private readonly bufferedPayloads = new Map<string, PushPayload>();
  private nextFlush: Promise<void> | undefined;

  constructor(private readonly database: Database) {}

  async register(deviceId: string, token: string): Promise<void> {
    const owner = await findDeviceByToken(this.database, token);
    if (owner && owner.id !== deviceId) {
      throw new HttpError(
        409,
        'token_in_use',
        'token is registered to another device',
      );
    }
    await savePushToken(this.database, deviceId, token);
  }

  async unregister(deviceId: string): Promise<void> {
    await deletePushToken(this.database, deviceId);
    await notifyChannel(this.database, TOKEN_REVOKED_CHANNEL, deviceId);
  }

  /** The sends of one event loop iteration share one SQL statement. */
  send(
    deviceId: string,
    title: string,
    body: string,
    itemId: string,
    options: PushOptions,
  ): Promise<void> {
    const payloadKey = options.id + title + body;
    const payload = this.bufferedPayloads.get(payloadKey);
    if (payload) {
      payload.deviceIds.push(deviceId);
    } else {
      this.bufferedPayloads.set(payloadKey, {
        notification: { ...options, itemId, title, body },
        deviceIds: [deviceId],
      });
    }
    this.nextFlush ??= waitForImmediate().then(() => this.flushPayloads());
    return this.nextFlush;
  }

  private async flushPayloads(): Promise<void> {
    const payloads = [...this.bufferedPayloads.values()]
      .flatMap(splitPayload)
      .map(payload => JSON.stringify(payload));
    this.bufferedPayloads.clear();
    this.nextFlush = undefined;
    await sql`
      select pg_notify(${PUSH_CHANNEL}, payload)
      from unnest(${payloads}::text[]) as payload
    `.execute(this.database);
  }
}
