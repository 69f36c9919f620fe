import { getSafetyGuide } from '@farol/core/guides';
import { buildWarning, buildWarningCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

async function openAlertDetail(hazard) {
  const services = createTestServices();
  const items = [buildWarning({ hazard })];
  services.http.setResponse('GET /warnings', buildWarningCollection({ items }));
  await renderApp(services);
  await pressElement(/^Orange warning/);
  return services;
}

test('Alert Detail shows the top actions for its hazard, with their source', async () => {
  await openAlertDetail('heat');

  expect(screen.getByRole('heading', { name: 'What to do' })).toBeOnTheScreen();
  expect(screen.getByText(/direct sun from 11:00 to 17:00/)).toBeOnTheScreen();
  expect(screen.getByText('DGS · Official')).toBeOnTheScreen();
});

test('the top actions can be read aloud', async () => {
  const services = await openAlertDetail('wind');

  await pressElement('Read aloud: What to do');

  expect(services.speech.utterances.map(({ text }) => text)).toEqual([
    'What to do',
    ...getSafetyGuide('wind', 'en').topActions,
  ]);
});

test('the section leads on to the full guide', async () => {
  await openAlertDetail('wind');

  await pressElement('Open the full guide');

  expect(screen.getByText('If a power line is down')).toBeOnTheScreen();
});

test('an unnamed hazard gets the general advice', async () => {
  await openAlertDetail('other');

  expect(
    screen.getByText(/instructions of civil protection/),
  ).toBeOnTheScreen();
});
