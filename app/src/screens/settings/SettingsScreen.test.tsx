import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function openSettings() {
  const services = createTestServices();
  await renderApp(services);
  await pressElement('Settings');
  return services;
}

test('the chosen language is kept after a restart', async () => {
  const services = await openSettings();
  await pressElement(/^Language/);
  await pressElement('Français', 'radio');

  await restartApp(services);

  expect(screen.getByText('Aucune vigilance')).toBeOnTheScreen();
});

test('choosing a speech rate speaks a sample at that rate', async () => {
  const services = await openSettings();
  await pressElement(/^Speech rate/);

  await pressElement('Slow', 'radio');

  expect(services.speech.utterances).toMatchObject([{ rate: 'slow' }]);
});

test("clearing the cache deletes server data and keeps the user's area", async () => {
  const services = await openSettings();
  await flushUpdates(() => services.network.setOnline(false));

  await pressElement(/^Clear cache,/);
  await pressElement('Delete');
  await restartApp(services);

  expect(screen.getByText('Warnings unavailable')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Coimbra.*Change area/ }),
  ).toBeOnTheScreen();
});

test('a change that cannot be saved is reported', async () => {
  const services = await openSettings();
  services.storage.isFull = true;
  await pressElement(/^Theme/);

  await pressElement('Dark', 'radio');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});
