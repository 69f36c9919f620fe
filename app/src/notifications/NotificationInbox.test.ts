import {
  buildNotification,
  createNotifiableServices,
  startClient,
  streamNotification,
} from '../../test/notificationServer';
import { MAX_RETRY_DELAY_MS } from './retryDelay';

function setPendingNotifications(services, items = [buildNotification()]) {
  services.http.setResponse('GET /notifications', { items });
}

function listAcknowledgedIds(services) {
  return services.http
    .listRequests('POST /notifications/ack')
    .flatMap(({ body }) => body.notificationIds);
}

test('a streamed notification is shown and acknowledged', async () => {
  const services = createNotifiableServices();
  await startClient(services);

  await streamNotification(services);

  expect(services.notifications.shownNotifications).toEqual([
    { ...buildNotification(), isSilent: false },
  ]);
  expect(listAcknowledgedIds(services)).toEqual(['notification-1']);
});

test('a notification that the stream and a fetch deliver during its display is shown once', async () => {
  const services = createNotifiableServices();
  const { notificationClient } = await startClient(services);
  setPendingNotifications(services);
  const showNotification = jest
    .spyOn(services.notifications, 'showNotification')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 100)));

  await streamNotification(services);
  notificationClient.synchronizeState();
  await jest.advanceTimersByTimeAsync(1000);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('a notification whose acknowledgement failed is not shown again after a restart', async () => {
  const services = createNotifiableServices();
  setPendingNotifications(services);
  services.http.setResponse('POST /notifications/ack', '', 503);
  (await startClient(services)).stopClient();

  await startClient(services);

  expect(services.notifications.shownNotifications).toHaveLength(1);
});

test('a repeated delivery is acknowledged again', async () => {
  const services = createNotifiableServices();
  await startClient(services);

  await streamNotification(services);
  await streamNotification(services);

  expect(listAcknowledgedIds(services)).toHaveLength(2);
});

test('of one publication, only the highest level sounds', async () => {
  const services = createNotifiableServices();
  setPendingNotifications(
    services,
    ['yellow', 'red', 'orange'].map(level =>
      buildNotification({ id: level, itemId: level, level }),
    ),
  );

  await startClient(services);

  expect(services.notifications.shownNotifications).toMatchObject([
    { level: 'red', isSilent: false },
    { level: 'orange', isSilent: true },
    { level: 'yellow', isSilent: true },
  ]);
});

test.each([
  ['a raised level', { level: 'red' }],
  ['a withdrawal', { type: 'withdrawal' }],
])("%s replaces the item's earlier notification", async (_, overrides) => {
  const services = createNotifiableServices();
  await startClient(services);
  await streamNotification(services);

  await streamNotification(services, { id: 'notification-2', ...overrides });

  expect(services.notifications.visibleNotifications).toMatchObject([
    { id: 'notification-2' },
  ]);
});

test('without the permission a notification is not acknowledged', async () => {
  const services = createNotifiableServices();
  services.notifications.permission = 'blocked';
  setPendingNotifications(services);

  await startClient(services);

  expect(listAcknowledgedIds(services)).toEqual([]);
});

test('a notification from before the permission is shown once that is granted', async () => {
  const services = createNotifiableServices();
  services.notifications.permission = 'blocked';
  setPendingNotifications(services);
  const { notificationClient } = await startClient(services);

  services.notifications.permission = 'granted';
  await notificationClient.synchronizeState();

  expect(services.notifications.shownNotifications).toHaveLength(1);
});

test('a notification whose display failed is shown by the retry', async () => {
  const services = createNotifiableServices();
  setPendingNotifications(services);
  jest
    .spyOn(services.notifications, 'showNotification')
    .mockRejectedValueOnce(new Error('displayNotification failed'));
  await startClient(services);

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(services.notifications.shownNotifications).toHaveLength(1);
});

test('an item of an unknown type does not hide the others', async () => {
  const services = createNotifiableServices();
  setPendingNotifications(services, [
    buildNotification({ id: 'unknown', type: 'newerType' }),
    buildNotification(),
  ]);

  await startClient(services);

  expect(services.notifications.shownNotifications).toMatchObject([
    { id: 'notification-1' },
  ]);
});

test('a phone clock that runs ahead of expiresAt hides nothing', async () => {
  const services = createNotifiableServices();
  services.clock.setTime('2030-01-01T00:00:00Z');
  setPendingNotifications(services);

  await startClient(services);

  expect(services.notifications.shownNotifications).toHaveLength(1);
});
