import { getSafetyGuide } from '@farol/core/guides';
import { buildIncident } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';
import { setCollection } from '../../../test/setCollection';

async function openIncident() {
  const services = createTestServices();
  services.location.permission = 'granted';
  setCollection(services, 'incidents', [buildIncident()]);
  await renderApp(services);
  await pressElement(/^Wildfire, In progress/);
  return services;
}

test('the detail of a fire has the wildfire guide', async () => {
  await openIncident();

  expect(
    screen.getByText(getSafetyGuide('fire', 'en').topActions[0]),
  ).toBeOnTheScreen();
});

test('the distance is measured from the position, also when the area was chosen by name', async () => {
  await openIncident();

  expect(screen.getByText(/^3.4\skm south-east of you$/)).toBeOnTheScreen();
});

test('an incident that a current feed lacks is no longer listed', async () => {
  const services = await openIncident();
  setCollection(services, 'incidents', []);

  await pressElement('Refresh');

  expect(
    await screen.findByText('This incident is no longer listed'),
  ).toBeOnTheScreen();
});

test('an incident that a stale feed lacks may still be active', async () => {
  const services = await openIncident();
  setCollection(services, 'incidents', [], '2026-11-21T06:00:00.000Z');

  await pressElement('Refresh');

  expect(await screen.findByText(/^It may still be active/)).toBeOnTheScreen();
});
