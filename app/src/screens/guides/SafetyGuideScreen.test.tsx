import { getSafetyGuide, listSafetyGuides } from '@farol/core/guides';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

async function openGuideListOffline() {
  const services = createTestServices();
  services.network.setOnline(false);
  await renderApp(services);
  await pressElement('Safety guides');
  return services;
}

function listSpokenTexts(services) {
  return services.speech.utterances.map(utterance => utterance.text);
}

test('the list has a card for every guide', async () => {
  await openGuideListOffline();

  for (const { title, summary } of listSafetyGuides('en')) {
    expect(
      screen.getByLabelText(`${title}. ${summary}`, { exact: false }),
    ).toBeOnTheScreen();
  }
});

test('a guide shows its steps, source and review date', async () => {
  await openGuideListOffline();

  await pressElement(/^Earthquake/);

  expect(screen.getByText(/get under a strong table/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^ANEPC · Official/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/8 January 2027/)).toBeOnTheScreen();
});

test('a guide follows the app language', async () => {
  await renderApp(createTestServices(), { language: 'de' });
  await pressElement('Ratgeber');

  await pressElement(/^Stromausfall/);

  expect(screen.getByText(/mindestens 6 Meter vom Haus/)).toBeOnTheScreen();
});

test('Speak reads the whole guide in order', async () => {
  const services = await openGuideListOffline();
  await pressElement(/^Fog/);

  await pressElement('Speak');

  expect(listSpokenTexts(services)).toEqual([
    'Fog',
    ...getSafetyGuide('fog', 'en').topActions,
    'What to avoid',
    'Do not use main-beam headlights.',
    'Do not brake sharply.',
  ]);
});

test('one section can be read aloud by itself', async () => {
  const services = await openGuideListOffline();
  await pressElement(/^Fog/);

  await pressElement('Read aloud: What to avoid');

  expect(listSpokenTexts(services)).toEqual([
    'What to avoid',
    'Do not use main-beam headlights.',
    'Do not brake sharply.',
  ]);
});

test('a chip narrows the guide to one situation', async () => {
  await openGuideListOffline();
  await pressElement(/^Wildfire/);

  await pressElement('If you have to drive', 'radio');

  expect(
    screen.getByText('Never drive against the traffic.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Warn your neighbours.')).toBeNull();
});

test('the earthquake guide leads on to the tsunami guide', async () => {
  await openGuideListOffline();
  await pressElement(/^Earthquake/);

  await pressElement('Tsunami');

  expect(screen.getByText('The sea suddenly draws back.')).toBeOnTheScreen();
});

test('the wildfire guide leads on to first aid for burns', async () => {
  await openGuideListOffline();
  await pressElement(/^Wildfire/);

  await pressElement('Burns, First aid');

  expect(screen.getByRole('heading', { name: 'Burns' })).toBeOnTheScreen();
});
