import { z } from 'zod';
import { createBoundedArraySchema } from '../device/boundedArraySchema';
import { clientTextSchema } from '../device/clientTextSchema';
import { timestampSchema } from '../time/timestampSchema';
import { alertLevelSchema } from '../warnings/warning';

export const notificationSchema = z.object({
  /** Opaque. The same on the stream and in `GET /notifications`, so that the phone can deduplicate. */
  id: z.string(),
  type: z.enum(['warning', 'wildfire', 'withdrawal', 'test']),
  /** The id of the warning or incident. For a test, a random value. */
  itemId: z.string(),
  level: alertLevelSchema,
  title: z.string(),
  body: z.string(),
  expiresAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification['type'];

/** The body of `GET /notifications`, highest level first. */
export const notificationListSchema = z.object({
  items: z.array(notificationSchema),
});

const MAX_ACKNOWLEDGEMENT_COUNT = 1000;

/** The body of `POST /notifications/ack`. */
export const acknowledgementSchema = z.object({
  notificationIds: createBoundedArraySchema(
    clientTextSchema,
    MAX_ACKNOWLEDGEMENT_COUNT,
  ),
});
