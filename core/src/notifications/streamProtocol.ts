import { z } from 'zod';
import { SECOND_MS } from '../time/durations';
import { notificationSchema } from './notification';

/** The credential of `GET /notifications/stream`. The client sends it, as plain text, in its first message. */
export const pushTokenSchema = z.string().min(16).max(512);

/** What the server sends on the stream, as JSON. */
export const streamMessageSchema = z.discriminatedUnion('type', [
  /** The token is accepted. Notifications from before this message are in `GET /notifications`. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('notification'),
    notification: notificationSchema,
  }),
  z.object({
    type: z.literal('collectionChanged'),
    collectionName: z.string(),
  }),
]);
export type StreamMessage = z.infer<typeof streamMessageSchema>;

/** Below the 60 s idle timeout that is the default of common reverse proxies. */
export const HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;

/** A client waits a random time up to this after `collectionChanged`, so that requests are spread out. */
export const MAX_REFRESH_JITTER_MS = 5 * SECOND_MS;

/** The client must repeat `PUT /device` and `PUT /device/push-token` before it reconnects. */
export const UNKNOWN_TOKEN_CLOSE_CODE = 4401;
