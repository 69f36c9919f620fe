import type { Notification, StreamMessage } from '@farol/core/notifications';
import { buildWarningCollection, createFakeClock } from '@farol/core/test';
import { loadRuntime, type Runtime } from '../src/runtime/runtime';
import { createFakeServices, type FakeServices } from './fakeServices';
import type { FakeConnection } from './fakes/fakeSocket';

const WRITE_ROUTES = [
  'PUT /device',
  'PUT /device/push-token',
  'DELETE /device',
  'POST /notifications/ack',
  'POST /notifications/test',
];

/** By default the notification of `buildWarning()`. */
export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: 'notification-1',
    type: 'warning',
    itemId: 'warning-1',
    level: 'orange',
    title: 'Notification title',
    body: 'Notification body.',
    expiresAt: '2026-11-21T18:00:00.000Z',
    ...overrides,
  };
}

/** Fake services with notifications allowed, and a server that accepts every write and has nothing to deliver. */
export function createNotifiableServices() {
  const services = createFakeServices(createFakeClock());
  services.notifications.permission = 'granted';
  services.http.setResponse('GET /warnings', buildWarningCollection());
  services.http.setResponse('GET /notifications', { items: [] });
  WRITE_ROUTES.forEach(route => services.http.setResponse(route, '', 204));
  return services;
}

export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the notification client without screens, as a new process on the same storage. */
export async function startClient(
  services: FakeServices,
): Promise<Runtime & { stopClient(): void }> {
  const runtime = await loadRuntime({ ...services });
  const stopClient = runtime.notificationClient.retainConnection();
  await flushPromises();
  return { ...runtime, stopClient };
}

export function getLatestConnection({ socket }: FakeServices): FakeConnection {
  const connection = socket.connections.at(-1);
  if (!connection) {
    throw new Error('socket.connections is empty');
  }
  return connection;
}

export function sendStreamMessage(
  services: FakeServices,
  message: StreamMessage,
): Promise<void> {
  getLatestConnection(services).handlers.onMessage(JSON.stringify(message));
  return flushPromises();
}

export function streamNotification(
  services: FakeServices,
  overrides: Partial<Notification> = {},
): Promise<void> {
  return sendStreamMessage(services, {
    type: 'notification',
    notification: buildNotification(overrides),
  });
}

export function getLatestUpload({ http }: FakeServices): unknown {
  return http.listRequests('PUT /device').at(-1)?.body;
}

/** Defers the responses of `route` until the returned function is called. */
export function deferResponses(
  { http }: FakeServices,
  route: string,
): () => Promise<void> {
  let resolveResponse = () => {};
  const response = new Promise<{ status: number }>(resolve => {
    resolveResponse = () => resolve({ status: 204 });
  });
  http.setHandler(route, () => response);
  return () => {
    resolveResponse();
    return flushPromises();
  };
}
