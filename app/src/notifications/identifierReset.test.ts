import { buildSavedPlace, buildWatchedArea } from '@farol/core/test';
import {
  createNotifiableServices,
  deferResponses,
  flushPromises,
  getLatestUpload,
  startClient,
} from '../../test/notificationServer';
import { DEVICE_ID_HEADER } from '../api/apiClient';

function listDeviceIds(services, route) {
  return services.http
    .listRequests(route)
    .map(({ config }) => config.headers.get(DEVICE_ID_HEADER));
}

test('a reset deletes the previous id on the server', async () => {
  const services = createNotifiableServices();
  const { notificationClient, stores } = await startClient(services);
  const previousId = stores.device.getState().deviceId;

  notificationClient.resetIdentifier();
  await flushPromises();

  expect(listDeviceIds(services, 'DELETE /device')).toEqual([previousId]);
});

test('after a confirmed deletion the storage no longer holds the previous id', async () => {
  const services = createNotifiableServices();
  const { notificationClient, stores } = await startClient(services);
  const previousId = stores.device.getState().deviceId;

  notificationClient.resetIdentifier();
  await flushPromises();

  expect([...services.storage.entries.values()].join()).not.toContain(
    previousId,
  );
});

test('the new device has the saved places and no watched areas', async () => {
  const services = createNotifiableServices();
  const { notificationClient, stores } = await startClient(services);
  stores.watchedAreas.getState().addWatchedArea(buildWatchedArea());
  stores.savedPlaces.getState().addSavedPlace(buildSavedPlace());
  await flushPromises();

  notificationClient.resetIdentifier();
  await flushPromises();

  expect(getLatestUpload(services)).toMatchObject({
    revision: 1,
    watchedAreas: [],
    savedPlaces: [buildSavedPlace()],
  });
});

test('a reset clears the chat', async () => {
  const { notificationClient, stores } = await startClient(
    createNotifiableServices(),
  );
  stores.chat.setState({ messages: [{ id: 'message-1' }] });

  notificationClient.resetIdentifier();

  expect(stores.chat.getState().messages).toEqual([]);
});

test('a reset replaces the socket', async () => {
  const services = createNotifiableServices();
  const { notificationClient } = await startClient(services);

  notificationClient.resetIdentifier();
  await flushPromises();

  expect(services.socket.connections).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

test('the deletion waits for a pending chat request', async () => {
  const services = createNotifiableServices();
  const { apiClient, notificationClient } = await startClient(services);
  const sendResponses = deferResponses(services, 'POST /chat');
  apiClient.post('/chat', { text: 'Is it raining?' });
  await flushPromises();

  notificationClient.resetIdentifier();
  await flushPromises();
  expect(services.http.listRequests('DELETE /device')).toHaveLength(0);
  await sendResponses();

  expect(services.http.listRequests('DELETE /device')).toHaveLength(1);
});

test('a token that is confirmed after the reset is not taken for the new id', async () => {
  const services = createNotifiableServices();
  const sendResponses = deferResponses(services, 'PUT /device/push-token');
  const { notificationClient, stores } = await startClient(services);

  notificationClient.resetIdentifier();
  await sendResponses();

  expect(listDeviceIds(services, 'PUT /device/push-token')).toContain(
    stores.device.getState().deviceId,
  );
});

test('two offline resets are both completed at the next launch', async () => {
  const services = createNotifiableServices();
  const { notificationClient, stopClient } = await startClient(services);
  services.network.setOnline(false);
  notificationClient.resetIdentifier();
  notificationClient.resetIdentifier();
  await flushPromises();
  stopClient();
  services.network.setOnline(true);

  await startClient(services);

  expect(new Set(listDeviceIds(services, 'DELETE /device')).size).toBe(2);
});
