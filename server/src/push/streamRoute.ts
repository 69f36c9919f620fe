import { randomUUID } from 'node:crypto';
import {
  clearInterval,
  clearTimeout,
  setInterval,
  setTimeout,
} from 'node:timers';
import { SECOND_MS } from '@farol/core';
import {
  HEARTBEAT_INTERVAL_MS,
  UNKNOWN_TOKEN_CLOSE_CODE,
} from '@farol/core/notifications';
import type { WebsocketPluginOptions } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../context';
import { describeError } from '../describeError';
import { errorResponseSchema, HttpError } from '../http/errors';
import {
  deleteConnection,
  findDeviceByToken,
  saveConnection,
} from './pushQueries';
import type { StreamHub } from './StreamHub';

const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

export const WEBSOCKET_OPTIONS: WebsocketPluginOptions = {
  // A client sends nothing but its token.
  options: { maxPayload: 2048 },
  // The default waits for each client's close frame, which a dead connection never sends.
  async preClose(this: FastifyInstance) {
    this.websocketServer.clients.forEach(socket => socket.terminate());
  },
};

/** Authenticates the socket, and keeps it in `hub` until it closes. */
async function serveSocket(
  { database, logger }: ServerContext,
  hub: StreamHub,
  socket: WebSocket,
  token: string,
): Promise<void> {
  const device = await findDeviceByToken(database, token);
  if (!device) {
    socket.close(UNKNOWN_TOKEN_CLOSE_CODE);
    return;
  }
  const connection = { deviceKey: device.key, connectionId: randomUUID() };
  await saveConnection(database, connection);
  // The client may have disconnected during the queries.
  if (socket.readyState === socket.OPEN) {
    hub.addSocket(device.id, socket);
    await new Promise(resolve => socket.once('close', resolve));
  }
  // This fails for every socket during a shutdown, when the pool is closed.
  await deleteConnection(database, connection).catch(error =>
    logger.debug(
      { reason: describeError(error) },
      'connection row was not deleted',
    ),
  );
}

function waitForToken(
  context: ServerContext,
  hub: StreamHub,
  socket: WebSocket,
): void {
  const tokenTimer = setTimeout(
    () => socket.terminate(),
    TOKEN_TIMEOUT_MS,
  ).unref();
  socket.once('message', token => {
    clearTimeout(tokenTimer);
    serveSocket(context, hub, socket, token.toString()).catch(error => {
      context.logger.warn(
        { reason: describeError(error) },
        'stream authentication failed',
      );
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    });
  });
}

export function registerStreamRoute(
  server: FastifyInstance,
  context: ServerContext,
  hub: StreamHub,
): void {
  const heartbeatTimer = setInterval(
    () => hub.sendHeartbeat(),
    HEARTBEAT_INTERVAL_MS,
  ).unref();
  server.addHook('onClose', async () => clearInterval(heartbeatTimer));

  server.route({
    method: 'GET',
    url: '/notifications/stream',
    schema: {
      summary:
        'WebSocket of notifications and collection changes; the first client message is the push token',
      response: { 426: errorResponseSchema },
    },
    wsHandler: socket => waitForToken(context, hub, socket),
    handler(_request, reply) {
      reply.header('upgrade', 'websocket');
      throw new HttpError(
        426,
        'upgrade_required',
        'the Upgrade header must be "websocket"; a reverse proxy must forward it',
      );
    },
  });
}
