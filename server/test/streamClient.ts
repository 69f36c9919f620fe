import { once } from 'node:events';
import type { Notification, StreamMessage } from '@farol/core/notifications';
import type { FastifyInstance } from 'fastify';
import { WebSocket } from 'ws';

export interface StreamClient {
  socket: WebSocket;
  messages: StreamMessage[];
  notifications: Notification[];
  closeCode: Promise<number>;
}

/** Returns the API's URL. */
export function listenOnLoopback(server: FastifyInstance): Promise<string> {
  return server.listen({ host: '127.0.0.1', port: 0 });
}

/** Opens the stream, and resolves when the server has accepted `token` or closed the socket. */
export async function connectStream(
  apiUrl: string,
  token: string,
): Promise<StreamClient> {
  const socket = new WebSocket(`${apiUrl}/notifications/stream`);
  const client: StreamClient = {
    socket,
    messages: [],
    notifications: [],
    closeCode: new Promise(resolve => socket.once('close', resolve)),
  };
  socket.on('message', data => {
    const message: StreamMessage = JSON.parse(data.toString());
    client.messages.push(message);
    if (message.type === 'notification') {
      client.notifications.push(message.notification);
    }
  });
  await once(socket, 'open');
  socket.send(token);
  await Promise.race([once(socket, 'message'), client.closeCode]);
  return client;
}
