import type { Notification } from '@farol/core/notifications';
import { sql } from 'kysely';
import { createBatchWriter } from '../database/createBatchWriter';
import { notifyChannel } from '../database/notifyChannel';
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

interface Send {
  deviceId: string;
  notification: Notification;
}

/** Groups the sends that have the same notification and language. */
function createPayloads(sends: Send[]): PushPayload[] {
  const payloads: PushPayload[] = [];
  const latestPayloadsByText = new Map<string, PushPayload>();
  for (const { deviceId, notification } of sends) {
    const text = notification.id + notification.title + notification.body;
    let payload = latestPayloadsByText.get(text);
    if (!payload || payload.deviceIds.length === MAX_DEVICES_PER_PAYLOAD) {
      payload = { notification, deviceIds: [] };
      payloads.push(payload);
      latestPayloadsByText.set(text, payload);
    }
    payload.deviceIds.push(deviceId);
  }
  return payloads;
}

/** Broadcasts each send to all API processes. The `StreamHub` that holds the device's socket writes it. */
export class StreamPushGateway implements PushGateway {
  private readonly bufferSend = createBatchWriter<Send>(0, sends =>
    this.broadcastSends(sends),
  );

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

  send(
    deviceId: string,
    title: string,
    body: string,
    itemId: string,
    options: PushOptions,
  ): Promise<void> {
    return this.bufferSend({
      deviceId,
      notification: { itemId, title, body, ...options },
    });
  }

  private async broadcastSends(sends: Send[]): Promise<void> {
    const payloads = createPayloads(sends).map(payload =>
      JSON.stringify(payload),
    );
    await sql`
      select pg_notify(${PUSH_CHANNEL}, payload)
      from unnest(${payloads}::text[]) as payload
    `.execute(this.database);
  }
}
