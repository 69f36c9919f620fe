import { MINUTE_MS } from '@farol/core';
import { buildBoundaryCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const LOUSA_COORDINATES = { lat: 40.1121, lon: -8.247 };
const PONTA_DELGADA_CODE = '4203';

function createLocatedServices(fixOverrides = {}) {
  const services = createTestServices();
  services.location.permission = 'granted';
  services.location.setCoordinates({ ...LOUSA_COORDINATES, ...fixOverrides });
  services.http.setResponse('GET /boundaries', buildBoundaryCollection());
  return services;
}

/** The current area is far from the position, so that a mix-up of the two fails a test. */
async function openPosition(services) {
  await renderApp(services, { municipalityCode: PONTA_DELGADA_CODE });
  await pressElement('My position');
}

test('the coordinates are shown with their accuracy and age', async () => {
  await openPosition(createLocatedServices({ accuracyMetres: 18 }));

  expect(screen.getByText('40.11210° N')).toBeOnTheScreen();
  expect(screen.getByText('8.24700° W')).toBeOnTheScreen();
  expect(screen.getByText('Accurate to 20 m')).toBeOnTheScreen();
  expect(screen.getByText('Just now')).toBeOnTheScreen();
});

test('the coordinates follow the phone', async () => {
  const services = createLocatedServices();
  await openPosition(services);

  await flushUpdates(() =>
    services.location.setCoordinates({ lat: 40.12, lon: -8.25 }),
  );

  expect(screen.getByText('40.12000° N')).toBeOnTheScreen();
});

test('the municipality comes from the position, offline too', async () => {
  const services = createLocatedServices();
  await renderApp(services, { municipalityCode: PONTA_DELGADA_CODE });
  await flushUpdates(() => services.network.setOnline(false));
  await restartApp(services);

  await pressElement('My position');

  expect(screen.getByText('Lousã · Coimbra district')).toBeOnTheScreen();
});

test('without boundaries the municipality is unknown, not guessed', async () => {
  const services = createLocatedServices();
  services.network.setOnline(false);

  await openPosition(services);

  expect(screen.getByText(/^Not known/)).toBeOnTheScreen();
  expect(screen.queryByText(/Lousã|Ponta Delgada/)).toBeNull();
});

test("the health line follows the position's region", async () => {
  await openPosition(createLocatedServices());

  expect(screen.getByText(/SNS 24/)).toBeOnTheScreen();
  expect(screen.queryByText(/Linha Saúde Açores/)).toBeNull();
});

test('an approximate fix is flagged, and only near its municipality', async () => {
  await openPosition(createLocatedServices({ accuracyMetres: 3000 }));

  expect(screen.getByText(/only approximate/)).toBeOnTheScreen();
  expect(screen.getByText(/^Near Lousã/)).toBeOnTheScreen();
});

test('a precise fix can be spoken in Portuguese', async () => {
  const services = createLocatedServices();
  await openPosition(services);

  await pressElement(/^My coordinates/);

  expect(services.speech.utterances).toMatchObject([
    {
      language: 'pt',
      text: expect.stringContaining('quatro zero vírgula um um dois um zero'),
    },
  ]);
});

test('an approximate fix is not offered as a phrase', async () => {
  await openPosition(createLocatedServices({ accuracyMetres: 3000 }));

  expect(screen.queryByText(/^My coordinates/)).toBeNull();
});

test('a fix that is not renewed is flagged with its age', async () => {
  const services = createLocatedServices();
  await openPosition(services);

  services.clock.advanceTime(12 * MINUTE_MS);
  await flushUpdates(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
  expect(screen.getByText(/not a current position/)).toBeOnTheScreen();
});

test('without a fix the screen says what to tell the operator instead', async () => {
  const services = createLocatedServices();
  services.location.setCoordinates(null);

  await openPosition(services);

  expect(
    screen.getByText('Your position could not be found'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Tell the operator the street/)).toBeOnTheScreen();
});

test('opening the screen shows no permission prompt over the dialler', async () => {
  const services = createTestServices();
  const requestPermission = jest.spyOn(services.location, 'requestPermission');

  await openPosition(services);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('"Show my position" asks for the permission and shows the fix', async () => {
  await openPosition(createTestServices());

  await pressElement('Show my position');

  expect(screen.getByText('40.20330° N')).toBeOnTheScreen();
});

test('a blocked permission leads to the system settings', async () => {
  const services = createTestServices();
  services.location.permission = 'blocked';
  await openPosition(services);

  await pressElement('Allow location in settings');

  expect(services.linking.systemSettingsOpenCount).toBe(1);
});

test('"Share my position" shares the fix with the time at which it was measured', async () => {
  const services = createLocatedServices({
    measuredAt: '2026-11-21T06:40:00Z',
  });
  await openPosition(services);

  await pressElement('Share my position');

  expect(services.linking.sharedTexts).toEqual([
    [
      'My position (21 November 2026, 06:40):',
      '40.11210° N, 8.24700° W',
      'Lousã · Coimbra district',
      'Accurate to 20\u00a0m',
      'https://www.google.com/maps/search/?api=1&query=40.11210%2C-8.24700',
    ].join('\n'),
  ]);
});

test('"I’m safe" includes the position', async () => {
  const services = createLocatedServices();
  await openPosition(services);

  await pressElement('I’m safe');

  expect(services.linking.sharedTexts).toEqual([
    expect.stringMatching(/^I’m safe.*40\.11210° N/s),
  ]);
});

test('"I’m safe" works without a position', async () => {
  const services = createTestServices();
  await openPosition(services);

  await pressElement('I’m safe');

  expect(services.linking.sharedTexts).toEqual([
    'I’m safe (21 November 2026, 07:12).',
  ]);
});
