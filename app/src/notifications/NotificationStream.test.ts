import { MINUTE_MS, SECOND_MS } from '@farol/core';
import {
  HEARTBEAT_INTERVAL_MS,
  UNKNOWN_TOKEN_CLOSE_CODE,
} from '@farol/core/notifications';
import {
  buildNotification,
  createNotifiableServices,
  flushPromises,
  getLatestConnection,
  sendStreamMessage,
  startClient,
  streamNotification,
} from '../../test/notificationServer';
import { IDLE_TIMEOUT_MS } from './NotificationStream';

const ABNORMAL_CLOSE_CODE = 1006;
const FIRST_RETRY_MS = 5 * SECOND_MS;

async function connectStream() {
  const services = createNotifiableServices();
  const client = await startClient(services);
  const connection = getLatestConnection(services);
  connection.handlers.onOpen();
  await sendStreamMessage(services, { type: 'ready' });
  return { ...client, services, connection };
}

function listRegisteredTokens(services) {
  return services.http
    .listRequests('PUT /device/push-token')
    .map(({ body }) => body.token);
}

test('the first message is the registered token', async () => {
  const { services, connection } = await connectStream();

  expect(connection.sentTexts).toEqual([listRegisteredTokens(services)[0]]);
});

test('an https server address gives a wss address without a credential', async () => {
  const services = createNotifiableServices();
  services.http.baseUrl = 'https://localhost/api';

  await startClient(services);

  expect(getLatestConnection(services).url).toBe(
    'wss://localhost/api/notifications/stream',
  );
});

test('a notification from before "ready" is fetched after it', async () => {
  const services = createNotifiableServices();
  await startClient(services);
  services.http.setResponse('GET /notifications', {
    items: [buildNotification()],
  });

  await sendStreamMessage(services, { type: 'ready' });

  expect(services.notifications.shownNotifications).toHaveLength(1);
});

test('a closed socket is reopened after a delay', async () => {
  const { services, connection } = await connectStream();

  connection.handlers.onClose(ABNORMAL_CLOSE_CODE);
  await flushPromises();
  expect(services.socket.connections).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);

  expect(services.socket.connections).toHaveLength(2);
});

test('a socket without heartbeats is replaced', async () => {
  const { services } = await connectStream();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + FIRST_RETRY_MS);

  expect(services.socket.connections).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

test('heartbeats keep the socket open', async () => {
  const { services, connection } = await connectStream();

  for (let index = 0; index < 10; index++) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    await sendStreamMessage(services, { type: 'heartbeat' });
  }

  expect(connection.isClosed).toBe(false);
});

test('a heartbeat counts as contact with the server', async () => {
  const { services, stores } = await connectStream();
  services.clock.setTime('2026-11-21T08:00:00.000Z');

  await sendStreamMessage(services, { type: 'heartbeat' });

  expect(stores.device.getState().lastContactAt).toBe(
    '2026-11-21T08:00:00.000Z',
  );
});

test('a handshake that never completes times out', async () => {
  const services = createNotifiableServices();
  await startClient(services);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(services.socket.connections[0].isClosed).toBe(true);
});

test('a rejected token is replaced before the next attempt', async () => {
  const services = createNotifiableServices();
  await startClient(services);

  getLatestConnection(services).handlers.onClose(UNKNOWN_TOKEN_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);
  getLatestConnection(services).handlers.onOpen();

  expect(getLatestConnection(services).sentTexts).toEqual([
    listRegisteredTokens(services)[1],
  ]);
});

test('where sockets are blocked, a failed attempt fetches the notifications', async () => {
  const services = createNotifiableServices();
  await startClient(services);
  services.http.setResponse('GET /notifications', {
    items: [buildNotification()],
  });

  getLatestConnection(services).handlers.onClose(ABNORMAL_CLOSE_CODE);
  await flushPromises();

  expect(services.notifications.shownNotifications).toHaveLength(1);
});

test('the return of the network reconnects without waiting for the back-off', async () => {
  const { services } = await connectStream();
  services.network.setOnline(false);
  getLatestConnection(services).handlers.onClose(ABNORMAL_CLOSE_CODE);

  services.network.setOnline(true);

  expect(getLatestConnection(services).isClosed).toBe(false);
});

test.each(['<html>', '{"type":"newerType"}'])(
  'the unreadable message %s does not affect the next one',
  async text => {
    const { services, connection } = await connectStream();

    connection.handlers.onMessage(text);
    await streamNotification(services);

    expect(services.notifications.shownNotifications).toHaveLength(1);
  },
);

test('a stopped client closes its socket and opens no other', async () => {
  const { services, stopClient } = await connectStream();

  stopClient();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(services.socket.connections).toMatchObject([{ isClosed: true }]);
});
