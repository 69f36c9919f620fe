import { MINUTE_MS } from '@farol/core';
import { buildWarning, buildWarningCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  buildNotification,
  createNotifiableServices,
  startClient,
  streamNotification,
} from '../../test/notificationServer';
import { flushUpdates, pressElement, renderApp } from '../../test/renderApp';

function setWarnings(services, items) {
  services.http.setResponse('GET /warnings', buildWarningCollection({ items }));
}

function pressLatestNotification({ notifications }) {
  return flushUpdates(() =>
    notifications.pressNotification(notifications.shownNotifications.at(-1)),
  );
}

/** Receives the notification in a process without screens, then launches the app from it, offline. */
async function launchOfflineFromNotification(services, overrides = {}) {
  services.http.setResponse('GET /notifications', {
    items: [buildNotification(overrides)],
  });
  (await startClient(services)).stopClient();
  services.network.setOnline(false);
  await pressLatestNotification(services);
  await renderApp(services);
}

test('a press opens a warning that was published after the last refresh', async () => {
  const services = createNotifiableServices();
  await renderApp(services);
  setWarnings(services, [buildWarning()]);
  await flushUpdates(() => streamNotification(services));

  await pressLatestNotification(services);

  expect(screen.getByText('Chuva forte.')).toBeOnTheScreen();
});

test('a cold start, offline, opens the warning that was downloaded with its notification', async () => {
  const services = createNotifiableServices();
  setWarnings(services, [buildWarning()]);

  await launchOfflineFromNotification(services);

  expect(screen.getByText('Chuva forte.')).toBeOnTheScreen();
});

test("a warning that could not be downloaded opens as its notification's text", async () => {
  const services = createNotifiableServices();
  services.http.setResponse('GET /warnings', '', 503);

  await launchOfflineFromNotification(services);

  expect(screen.getByText('Notification body.')).toBeOnTheScreen();
});

test("an incident that could not be downloaded opens as its notification's text", async () => {
  await launchOfflineFromNotification(createNotifiableServices(), {
    type: 'wildfire',
  });

  expect(screen.getByText('Notification body.')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Warning' })).toBeNull();
});

test('after a cold start from a notification, Back leads to Home', async () => {
  await launchOfflineFromNotification(createNotifiableServices());

  await pressElement('Back');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('when the download after a notification fails', () => {
  async function openAfterFailedDownload(cachedWarnings, overrides) {
    const services = createNotifiableServices();
    setWarnings(services, cachedWarnings);
    await renderApp(services);
    services.clock.advanceTime(MINUTE_MS);
    services.http.setResponse('GET /warnings', '', 503);
    await flushUpdates(() => streamNotification(services, overrides));
    await pressLatestNotification(services);
  }

  test('a raised warning is not shown at its cached level', async () => {
    await openAfterFailedDownload([buildWarning()], { level: 'red' });

    expect(screen.getByText('Notification body.')).toBeOnTheScreen();
    expect(screen.queryByText('Orange warning')).toBeNull();
  });

  test('a new warning is not reported as ended', async () => {
    await openAfterFailedDownload([], {});

    expect(screen.getByText('Notification body.')).toBeOnTheScreen();
    expect(screen.queryByText(/has ended/)).toBeNull();
  });
});
