import type { Notification } from '@farol/core/notifications';

/** `id` is what the phone deduplicates and acknowledges by. */
export type PushOptions = Pick<
  Notification,
  'id' | 'type' | 'level' | 'expiresAt'
>;

export interface PushGateway {
  register(deviceId: string, token: string): Promise<void>;
  unregister(deviceId: string): Promise<void>;
  /**
   * Resolves when the gateway has accepted the notification, whether or not the device is online.
   * A rejection is retried. A whole batch is sent concurrently, so the gateway does its own throttling.
   */
  send(
    deviceId: string,
    title: string,
    body: string,
    itemId: string,
    options: PushOptions,
  ): Promise<void>;
}
