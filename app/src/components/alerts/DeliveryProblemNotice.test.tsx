import { screen } from '@testing-library/react-native';
import { createNotifiableServices } from '../../../test/notificationServer';
import { flushUpdates, pressElement, renderApp } from '../../../test/renderApp';

async function watchAreaWithPermission(permission) {
  const services = createNotifiableServices();
  services.notifications.permission = permission;
  await renderApp(services);
  await pressElement(/^Watch Coimbra/);
  return services;
}

test('Home has neither notice once an area is watched and alerts can arrive', async () => {
  await watchAreaWithPermission('granted');

  expect(screen.queryByText(/cannot arrive|^Watch Coimbra/)).toBeNull();
});

test('pressing the notice requests a permission that was not granted', async () => {
  await watchAreaWithPermission('denied');

  await pressElement('Alerts cannot arrive. Tap to allow notifications.');

  expect(screen.queryByText('Alerts cannot arrive')).toBeNull();
});

test('pressing the notice opens the system settings for a blocked permission', async () => {
  const services = await watchAreaWithPermission('blocked');

  await pressElement(/^Alerts cannot arrive/);

  expect(services.linking.systemSettingsOpenCount).toBe(1);
});

test('a permission that was revoked outside the app is noticed on return', async () => {
  const services = await watchAreaWithPermission('granted');
  await flushUpdates(() => services.lifecycle.setForeground(false));
  services.notifications.permission = 'blocked';

  await flushUpdates(() => services.lifecycle.setForeground(true));

  expect(screen.getByText('Alerts cannot arrive')).toBeOnTheScreen();
});

test('offline, Home says that alerts cannot arrive', async () => {
  const services = await watchAreaWithPermission('granted');

  await flushUpdates(() => services.network.setOnline(false));

  expect(screen.getByText('This phone has no connection.')).toBeOnTheScreen();
});
