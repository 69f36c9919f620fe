import {
  deviceStateSchema,
  revisionConflictSchema,
  type DeviceState,
} from '@farol/core/device';
import { pushTokenSchema } from '@farol/core/notifications';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { deleteChatHistory } from '../chat/chatQueries';
import type { ServerContext } from '../context';
import { acquireLock } from '../database/acquireLock';
import { DEVICE_ID_HEADER, deviceHeadersSchema } from '../http/deviceHeaders';
import { HttpError } from '../http/errors';
import { NO_CONTENT_RESPONSES } from '../http/noContentResponses';
import { notifyUpdatedDevice } from '../notifications/notifyDevice';
import { deleteDevice, findDevice, saveDeviceState } from './deviceQueries';
import { requireDevice } from './requireDevice';
import { toDatabaseTimeZone } from './toDatabaseTimeZone';

async function updateDevice(
  { database, jobQueue, clock }: ServerContext,
  deviceId: string,
  state: DeviceState,
): Promise<void> {
  const now = clock.now();
  // Only quiet hours use the zone.
  const timeZone = state.quietHours
    ? await toDatabaseTimeZone(database, state.timeZone, now)
    : state.timeZone;
  await database.transaction().execute(async transaction => {
    await acquireLock(transaction, `device:${deviceId}`);
    const storedDevice = await findDevice(transaction, deviceId);
    if (storedDevice && storedDevice.revision > state.revision) {
      throw new HttpError(
        409,
        'revision_conflict',
        `revision must be at least ${storedDevice.revision}, received ${state.revision}`,
        { revision: storedDevice.revision },
      );
    }
    const deviceKey = await saveDeviceState(
      transaction,
      deviceId,
      { ...state, timeZone },
      now,
    );
    await notifyUpdatedDevice({ transaction, jobQueue, now }, deviceKey);
  });
}

export function registerDeviceRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { database, pushGateway } = context;
  const routes = server.withTypeProvider<ZodTypeProvider>();

  routes.put(
    '/device',
    {
      schema: {
        summary: 'Create or replace the whole state of the device',
        headers: deviceHeadersSchema,
        body: deviceStateSchema,
        response: { ...NO_CONTENT_RESPONSES, 409: revisionConflictSchema },
      },
    },
    async ({ headers, body }, reply) => {
      await updateDevice(context, headers[DEVICE_ID_HEADER], body);
      return reply.code(204).send(null);
    },
  );

  routes.delete(
    '/device',
    {
      schema: {
        summary: 'Delete every row linked to the device',
        headers: deviceHeadersSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ headers }, reply) => {
      const deviceId = headers[DEVICE_ID_HEADER];
      await database.transaction().execute(async transaction => {
        await deleteDevice(transaction, deviceId);
        await deleteChatHistory(transaction, deviceId);
      });
      await pushGateway.unregister(deviceId);
      return reply.code(204).send(null);
    },
  );

  routes.put(
    '/device/push-token',
    {
      schema: {
        summary: 'Register the token that opens the notification stream',
        headers: deviceHeadersSchema,
        body: z.object({ token: pushTokenSchema }),
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ headers, body }, reply) => {
      const deviceId = headers[DEVICE_ID_HEADER];
      await requireDevice(database, deviceId);
      await pushGateway.register(deviceId, body.token);
      return reply.code(204).send(null);
    },
  );

  routes.delete(
    '/device/push-token',
    {
      schema: {
        summary: 'Revoke the push token',
        headers: deviceHeadersSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ headers }, reply) => {
      await pushGateway.unregister(headers[DEVICE_ID_HEADER]);
      return reply.code(204).send(null);
    },
  );
}
