import { buildWatchedArea } from '@farol/core/test';
import {
  buildNotification,
  createNotifiableServices,
  flushPromises,
  getLatestConnection,
  sendStreamMessage,
} from '../../test/notificationServer';
import { loadRuntime } from '../runtime/runtime';
import { IDLE_TIMEOUT_MS } from './NotificationStream';
import { registerBackgroundTasks } from './registerBackgroundTasks';

async function runPeriodicTask(services) {
  const { stores } = await loadRuntime(services);
  stores.settings.getState().updateSettings({ isOnboardingComplete: true });
  stores.watchedAreas.getState().addWatchedArea(buildWatchedArea());
  registerBackgroundTasks(services);
  await services.background.tasks.runPeriodicTask();
  return stores;
}

test('the periodic task ends only after it has shown and acknowledged a missed notification', async () => {
  const services = createNotifiableServices();
  services.background.foregroundService = null;
  services.http.setResponse('GET /notifications', {
    items: [buildNotification()],
  });

  await runPeriodicTask(services);

  expect(services.notifications.shownNotifications).toHaveLength(1);
  expect(services.http.listRequests('POST /notifications/ack')).toHaveLength(1);
});

test('the periodic task opens no socket by itself', async () => {
  const services = createNotifiableServices();
  services.background.foregroundService = null;

  await runPeriodicTask(services);

  expect(services.socket.connections).toEqual([]);
});

test('before the end of onboarding the periodic task sends nothing', async () => {
  const services = createNotifiableServices();
  registerBackgroundTasks(services);

  await services.background.tasks.runPeriodicTask();

  expect(services.http.listRequests('PUT /device')).toEqual([]);
});

test('the foreground service keeps a socket open without a screen', async () => {
  const services = createNotifiableServices();

  await runPeriodicTask(services);
  await flushPromises();

  expect(getLatestConnection(services).isClosed).toBe(false);
});

test.each([
  ['keeps a socket that is within', IDLE_TIMEOUT_MS, 1],
  ['replaces a socket that is past', IDLE_TIMEOUT_MS + 1, 2],
])(
  'while the timers are stopped, the periodic task %s its idle timeout',
  async (_description, idleDurationMs, expectedConnectionCount) => {
    const services = createNotifiableServices();
    await runPeriodicTask(services);
    await flushPromises();
    await sendStreamMessage(services, { type: 'ready' });
    services.clock.advanceTime(idleDurationMs);

    await services.background.tasks.runPeriodicTask();

    expect(services.socket.connections).toHaveLength(expectedConnectionCount);
  },
);

test('turning the foreground service off closes its socket', async () => {
  const services = createNotifiableServices();
  const { alertSettings } = await runPeriodicTask(services);

  alertSettings.setState({ isForegroundServiceEnabled: false });
  await flushPromises();

  expect(getLatestConnection(services).isClosed).toBe(true);
});

test('the foreground service stops when no area notifies', async () => {
  const services = createNotifiableServices();
  const { watchedAreas } = await runPeriodicTask(services);

  watchedAreas
    .getState()
    .updateWatchedArea(buildWatchedArea().id, { notify: false });
  await flushPromises();

  expect(services.background.isServiceRunning).toBe(false);
});

test('the channels are renamed when the language changes', async () => {
  const services = createNotifiableServices();
  const { settings } = await runPeriodicTask(services);

  settings.getState().updateSettings({ language: 'de' });
  await flushPromises();

  expect(services.notifications.channelNames.yellow).toBe('Warnstufe Gelb');
});
