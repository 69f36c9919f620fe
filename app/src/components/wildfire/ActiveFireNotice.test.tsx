import { buildIncident } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';
import { setCollection } from '../../../test/setCollection';

const NOTICE_PATTERN = /^Wildfire · /;

async function renderHome(incidents) {
  const services = createTestServices();
  setCollection(services, 'incidents', incidents);
  await renderApp(services);
}

test('the notice gives the distance and direction of the nearest active fire', async () => {
  await renderHome([
    buildIncident({ id: 'farther', lat: 40.1 }),
    buildIncident(),
  ]);

  expect(
    screen.getByRole('button', { name: NOTICE_PATTERN }),
  ).toHaveAccessibleName(/5.1\skm south-east of Coimbra/);
});

test('the notice opens the incident', async () => {
  await renderHome([buildIncident()]);

  await pressElement(NOTICE_PATTERN);

  expect(screen.getByRole('heading', { name: 'Incident' })).toBeOnTheScreen();
});

test('a fire that is ending has no notice', async () => {
  await renderHome([buildIncident({ status: 'concluding' })]);

  expect(screen.queryByRole('button', { name: NOTICE_PATTERN })).toBeNull();
});
