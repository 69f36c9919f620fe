import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  launchApp,
  pressElement,
  restartApp,
} from '../../../test/renderApp';

async function openAreaPickerByDenial(services) {
  services.location.promptResult = 'denied';
  await launchApp(services);
  await pressElement('Continue');
  await pressElement('Use my location');
}

test('a fresh install, offline, shows the disclaimer and its 112 button dials', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await launchApp(services);
  expect(screen.getByText(/^Farol is independent/)).toBeOnTheScreen();

  await pressElement('Call 112');

  expect(services.linking.dialledNumbers).toEqual(['112']);
});

test('first aid opens before onboarding is complete', async () => {
  await launchApp(createTestServices());

  await pressElement('First aid now');

  expect(screen.getByRole('button', { name: /^Choking/ })).toBeOnTheScreen();
});

test("the first screen is in the phone's language", async () => {
  const services = createTestServices();
  services.device.localeTag = 'nl-BE';

  await launchApp(services);

  expect(screen.getByText('Welkom')).toBeOnTheScreen();
});

test('after location is denied, a picked district becomes the area on Home', async () => {
  await openAreaPickerByDenial(createTestServices());

  await pressElement('Faro');
  await pressElement('Faro, Whole district');
  await pressElement('Not now');

  expect(
    screen.getByRole('button', { name: /^Faro, Whole district.*Change area/ }),
  ).toBeOnTheScreen();
});

test('without boundaries, the user confirms the municipality with the nearest seat', async () => {
  await launchApp(createTestServices());
  await pressElement('Continue');

  await pressElement('Use my location');

  expect(await screen.findByText('Are you in Coimbra?')).toBeOnTheScreen();
});

test('onboarding is not shown after a restart', async () => {
  const services = createTestServices();
  await openAreaPickerByDenial(services);
  await pressElement('Faro');
  await pressElement(/^Lagos/);
  await pressElement('Allow notifications');

  await restartApp(services);

  expect(
    screen.getByRole('button', { name: /^Lagos.*Change area/ }),
  ).toBeOnTheScreen();
});
