import { buildWatchedArea } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createNotifiableServices,
  getLatestUpload,
  sendStreamMessage,
} from '../../../test/notificationServer';
import {
  flushUpdates,
  launchApp,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

async function openSettings(services = createNotifiableServices()) {
  const { stores } = await renderApp(services);
  await flushUpdates(() =>
    stores.watchedAreas.getState().addWatchedArea(buildWatchedArea()),
  );
  await pressElement('Settings');
  return services;
}

test('a level that is turned off is left out of the upload', async () => {
  const services = await openSettings();

  await pressElement(/^Yellow warnings/, 'switch');

  expect(getLatestUpload(services).notificationLevels).toEqual([
    'orange',
    'red',
  ]);
});

test('quiet hours can cross midnight', async () => {
  const services = await openSettings();
  await pressElement(/^Quiet hours/, 'switch');
  await pressElement('Until, 07:00 the next day');

  await pressElement('Hour 06', 'radio');
  await pressElement('Minute 30', 'radio');
  await pressElement('Save');

  expect(getLatestUpload(services).quietHours).toEqual({
    startTime: '22:00',
    endTime: '06:30',
  });
});

test('quiet hours with equal times cannot be saved', async () => {
  await openSettings();
  await pressElement(/^Quiet hours/, 'switch');
  await pressElement('From, 22:00');

  await pressElement('Hour 07', 'radio');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the status shows the permission, the registration and the connection', async () => {
  const services = await openSettings();

  await flushUpdates(() => sendStreamMessage(services, { type: 'ready' }));

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
  expect(screen.getByText('This phone is registered')).toBeOnTheScreen();
  expect(screen.getByText('Connected now')).toBeOnTheScreen();
});

test('offline, the status shows the time of the last contact', async () => {
  const services = await openSettings();
  services.clock.setTime('2026-11-21T09:00:00Z');

  await flushUpdates(() => services.network.setOnline(false));

  expect(screen.getByText('07:12')).toBeOnTheScreen();
});

test('a test notification is requested from the server', async () => {
  const services = await openSettings();

  await pressElement('Send a test notification');

  expect(services.http.listRequests('POST /notifications/test')).toHaveLength(
    1,
  );
});

test('a test that the server refuses is reported', async () => {
  const services = await openSettings();
  services.http.setResponse('POST /notifications/test', '', 429);

  await pressElement('Send a test notification');

  expect(screen.getByText(/could not be sent/)).toBeOnTheScreen();
});

test('an offline reset says that the deletion on the server is pending', async () => {
  const services = await openSettings();
  await flushUpdates(() => services.network.setOnline(false));

  await pressElement(/^Reset identifier/);
  await pressElement('Reset');

  expect(screen.getByText(/old data will be deleted/)).toBeOnTheScreen();
});

test('turning "Stay connected" off stops the foreground service', async () => {
  const services = await openSettings();
  expect(services.background.isServiceRunning).toBe(true);

  await pressElement(/^Stay connected/, 'switch');

  expect(services.background.isServiceRunning).toBe(false);
});

test('with battery optimisation on, a row opens its system settings', async () => {
  const services = createNotifiableServices();
  services.background.isBatteryOptimized = true;
  await openSettings(services);

  await pressElement(/^Battery saving/);

  expect(services.background.batterySettingsOpenCount).toBe(1);
});

test('onboarding offers "Stay connected", preselected', async () => {
  await launchApp(createNotifiableServices());
  await pressElement('Continue');
  await pressElement('Choose a district instead');
  await pressElement('Faro');

  await pressElement('Faro, Whole district');

  expect(screen.getByRole('switch', { name: /^Stay connected/ })).toBeChecked();
});

test('Privacy says what happens to the position', async () => {
  await openSettings();

  await pressElement(/^Privacy/);

  expect(screen.getByText(/rounded to about 500 m/)).toBeOnTheScreen();
});
