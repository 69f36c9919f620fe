import type { Notification } from '@farol/core/notifications';

/** NOTIFY channel that carries a `PushPayload` as JSON to every API process. */
export const PUSH_CHANNEL = 'push';

export interface PushPayload {
  notification: Notification;
  deviceIds: string[];
}

/** NOTIFY channel that carries the id of a device whose push token is no longer valid. */
export const TOKEN_REVOKED_CHANNEL = 'push_token_revoked';
