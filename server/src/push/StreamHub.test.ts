import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { waitUntil } from '../../test/waitUntil';
import { StreamHub } from './StreamHub';

let server;
let hub;

beforeEach(async () => {
  hub = new StreamHub({ addSubscription: () => {} });
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
});
afterEach(() => {
  server.clients.forEach(socket => socket.terminate());
  server.close();
});

async function connectClient(options) {
  const messageTypes = [];
  const client = new WebSocket(
    `ws://127.0.0.1:${server.address().port}`,
    options,
  );
  client.on('message', data => messageTypes.push(JSON.parse(data).type));
  const [[serverSocket]] = await Promise.all([
    once(server, 'connection'),
    once(client, 'open'),
  ]);
  hub.addSocket('device-1', serverSocket);
  return { serverSocket, messageTypes };
}

test('sendHeartbeat sends a message that the app can observe', async () => {
  const { messageTypes } = await connectClient();

  hub.sendHeartbeat();

  await waitUntil(() => expect(messageTypes).toEqual(['ready', 'heartbeat']));
});

test('sendHeartbeat keeps a socket that answered the previous ping', async () => {
  const { serverSocket } = await connectClient();
  hub.sendHeartbeat();
  await once(serverSocket, 'pong');

  hub.sendHeartbeat();

  expect(serverSocket.readyState).toBe(WebSocket.OPEN);
});

test('sendHeartbeat terminates a socket that did not answer the previous ping', async () => {
  const { serverSocket } = await connectClient({ autoPong: false });
  hub.sendHeartbeat();

  hub.sendHeartbeat();

  expect(serverSocket.readyState).toBe(WebSocket.CLOSING);
});
