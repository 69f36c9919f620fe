import { buildWarning, buildWarningCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

async function openWarning(language, overrides = {}) {
  const services = createTestServices();
  services.http.setResponse(
    'GET /warnings',
    buildWarningCollection({
      items: [buildWarning({ englishText: 'Heavy rain.', ...overrides })],
    }),
  );
  await renderApp(services, { language });
  await pressElement(/Orange.*Coimbra/);
  return services;
}

test("in English the description is the source's English, and the original is one tap away", async () => {
  await openWarning('en');
  expect(screen.getByText('Heavy rain.')).toBeOnTheScreen();

  await pressElement('Show the original');

  expect(screen.getByText('Chuva forte.')).toBeOnTheScreen();
});

test('without an English text the original is labelled "Original language"', async () => {
  await openWarning('en', { englishText: null });

  expect(screen.getByText('Original language')).toBeOnTheScreen();
});

test('in German the labelled original is followed by the English', async () => {
  await openWarning('de');

  const texts = screen
    .getAllByText(/^(Originalsprache|Chuva forte\.|Heavy rain\.)$/)
    .map(element => element.props.children);

  expect(texts).toEqual(['Originalsprache', 'Chuva forte.', 'Heavy rain.']);
});

test('Speak reads each text with the voice of its language', async () => {
  const services = await openWarning('de');

  await pressElement('Vorlesen');

  expect(services.speech.utterances).toMatchObject([
    {
      language: 'de',
      text: expect.stringContaining('Warnstufe Orange – Regen. Coimbra.'),
    },
    { language: 'pt', text: 'Chuva forte.' },
    { language: 'en', text: 'Heavy rain.' },
  ]);
});

test('a missing voice is explained', async () => {
  const services = await openWarning('en');
  services.speech.result = 'voiceMissing';

  await pressElement('Speak');

  expect(screen.getByText(/has no voice for this language/)).toBeOnTheScreen();
});

test('a warning from MeteoAlarm shows its issue time', async () => {
  await openWarning('en', { issuedAt: '2026-11-20T21:25:00Z' });

  expect(
    screen.getByRole('button', {
      name: 'Relayed by MeteoAlarm, Issued: yesterday 21:25',
    }),
  ).toBeOnTheScreen();
});
