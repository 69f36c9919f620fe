import { getLevelRank } from '@farol/core';
import {
  acknowledgementSchema,
  notificationListSchema,
} from '@farol/core/notifications';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { createBatchWriter } from '../database/createBatchWriter';
import { requireDevice } from '../devices/requireDevice';
import { DEVICE_ID_HEADER, deviceHeadersSchema } from '../http/deviceHeaders';
import { errorResponseSchema } from '../http/errors';
import { NO_CONTENT_RESPONSES } from '../http/noContentResponses';
import { createDeviceRateLimitHook } from '../http/rateLimits';
import {
  deferOmittedNotifications,
  listDeviceNotifications,
  saveAcknowledgements,
  type Acknowledgement,
} from './notificationQueries';
import { enqueueTestNotification } from './notifyDevice';

const MAX_TESTS_PER_MINUTE = 10;
/** Every connected phone acknowledges a national warning at once, so requests share a statement. */
const ACKNOWLEDGEMENT_DELAY_MS = 20;

export function registerNotificationRoutes(
  server: FastifyInstance,
  { database, jobQueue, clock }: ServerContext,
): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();
  const saveAcknowledgement = createBatchWriter<Acknowledgement>(
    ACKNOWLEDGEMENT_DELAY_MS,
    batch => saveAcknowledgements(database, batch),
  );

  routes.get(
    '/notifications',
    {
      schema: {
        summary: 'Notifications that are due, still valid and unacknowledged',
        headers: deviceHeadersSchema,
        response: { 200: notificationListSchema, '4xx': errorResponseSchema },
      },
    },
    async ({ headers }, reply) => {
      // Every device requests the same URL.
      reply.header('cache-control', 'no-store');
      const device = await requireDevice(database, headers[DEVICE_ID_HEADER]);
      const now = clock.now();
      await deferOmittedNotifications(database, device.key, now);
      const pendingNotifications = await listDeviceNotifications(
        database,
        device.key,
        now,
      );
      return {
        items: pendingNotifications
          .map(pending => pending.notification)
          .sort(
            (first, second) =>
              getLevelRank(second.level) - getLevelRank(first.level),
          ),
      };
    },
  );

  routes.post(
    '/notifications/ack',
    {
      schema: {
        summary: 'Acknowledge notifications that the phone has received',
        headers: deviceHeadersSchema,
        body: acknowledgementSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ headers, body }, reply) => {
      await saveAcknowledgement({
        deviceId: headers[DEVICE_ID_HEADER],
        notificationIds: body.notificationIds,
      });
      return reply.code(204).send(null);
    },
  );

  routes.post(
    '/notifications/test',
    {
      schema: {
        summary: 'Send a test notification to the device',
        headers: deviceHeadersSchema,
        response: NO_CONTENT_RESPONSES,
      },
      preHandler: createDeviceRateLimitHook(server, MAX_TESTS_PER_MINUTE),
    },
    async ({ headers }, reply) => {
      const device = await requireDevice(database, headers[DEVICE_ID_HEADER]);
      await database
        .transaction()
        .execute(transaction =>
          enqueueTestNotification(
            { transaction, jobQueue, now: clock.now() },
            device.key,
          ),
        );
      return reply.code(204).send(null);
    },
  );
}
