import { MAX_REFRESH_JITTER_MS } from '@farol/core/notifications';
import { buildWarning, buildWarningCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createNotifiableServices,
  getLatestConnection,
  sendStreamMessage,
} from '../../test/notificationServer';
import { flushUpdates, launchApp, renderApp } from '../../test/renderApp';

function announceWarningChanges(services, messageCount) {
  return flushUpdates(async () => {
    for (let index = 0; index < messageCount; index++) {
      await sendStreamMessage(services, {
        type: 'collectionChanged',
        collectionName: 'warnings',
      });
    }
    await jest.advanceTimersByTimeAsync(MAX_REFRESH_JITTER_MS);
  });
}

test('"collection changed" shows a new warning in the open app', async () => {
  const services = createNotifiableServices();
  await renderApp(services);
  services.http.setResponse(
    'GET /warnings',
    buildWarningCollection({ items: [buildWarning()] }),
  );

  await announceWarningChanges(services, 1);

  expect(screen.getByText('Active warnings')).toBeOnTheScreen();
});

test('several "collection changed" messages within the jitter cause one request', async () => {
  const services = createNotifiableServices();
  await renderApp(services);
  const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);

  await announceWarningChanges(services, 3);
  random.mockRestore();

  expect(services.http.listRequests('GET /warnings')).toHaveLength(2);
});

test('a warning from before the stream was ready is requested after it', async () => {
  const services = createNotifiableServices();
  await renderApp(services);

  await flushUpdates(async () => {
    await sendStreamMessage(services, { type: 'ready' });
    await jest.advanceTimersByTimeAsync(MAX_REFRESH_JITTER_MS);
  });

  expect(services.http.listRequests('GET /warnings')).toHaveLength(2);
});

test('the device is not registered during onboarding', async () => {
  const services = createNotifiableServices();

  await launchApp(services);

  expect(services.http.listRequests('PUT /device')).toEqual([]);
});

test('without the foreground service, leaving the foreground closes the socket', async () => {
  const services = createNotifiableServices();
  await renderApp(services);

  await flushUpdates(() => services.lifecycle.setForeground(false));

  expect(getLatestConnection(services).isClosed).toBe(true);
});
