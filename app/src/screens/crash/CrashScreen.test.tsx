import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

test('the 112 button dials after a screen has crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  // An invalid zone makes Home throw when it formats a time.
  services.device.timeZone = 'Invalid/Zone';
  await renderApp(services);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  await pressElement('Call 112');

  expect(services.linking.dialledNumbers).toEqual(['112']);
});
