import { MINUTE_MS } from '@farol/core';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  launchApp,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

async function pressEmergencyButton() {
  const [headerButton] = screen.getAllByRole('button', { name: /112/ });
  await flushUpdates(() => fireEvent.press(headerButton));
}

async function callEmergencyNumber(services, appOptions = {}) {
  await renderApp(services, appOptions);
  await pressEmergencyButton();
}

function expectEmergencyScreen() {
  expect(
    screen.getByRole('heading', { name: 'What the operator will ask' }),
  ).toBeOnTheScreen();
}

test('a 112 button dials and leaves the Emergency screen underneath', async () => {
  const services = createTestServices();

  await callEmergencyNumber(services);

  expect(services.linking.dialledNumbers).toEqual(['112']);
  expectEmergencyScreen();
});

test('the 112 button does the same during onboarding, offline', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await launchApp(services);

  await pressEmergencyButton();

  expect(services.linking.dialledNumbers).toEqual(['112']);
  expectEmergencyScreen();
});

test('the Emergency screen does not wait for the dialler', async () => {
  const services = createTestServices();
  services.linking.dialNumber = () => new Promise(() => {});

  await callEmergencyNumber(services);

  expectEmergencyScreen();
});

test('calling again does not stack a second Emergency screen', async () => {
  await callEmergencyNumber(createTestServices());
  await pressEmergencyButton();

  await pressElement('Back');

  expect(screen.getByRole('button', { name: 'My position' })).toBeOnTheScreen();
});

test('"My position" opens the screen without dialling', async () => {
  const services = createTestServices();
  await renderApp(services);

  await pressElement('My position');

  expectEmergencyScreen();
  expect(services.linking.dialledNumbers).toEqual([]);
});

test('a device that cannot dial still shows the number a minute later', async () => {
  const services = createTestServices();
  services.linking.canDial = false;
  await callEmergencyNumber(services);

  await flushUpdates(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(
    screen.getByText('This device cannot make calls. Dial 112 on a phone.'),
  ).toBeOnTheScreen();
});

test('first aid is reachable during onboarding', async () => {
  await launchApp(createTestServices());
  await pressEmergencyButton();

  await pressElement(/^First aid/);

  expect(screen.getByRole('button', { name: /^Choking/ })).toBeOnTheScreen();
});

test('a phrase is spoken with the Portuguese voice', async () => {
  const services = createTestServices();
  await callEmergencyNumber(services, { language: 'de' });

  await pressElement(/^Ich brauche einen Krankenwagen/);

  expect(services.speech.utterances).toMatchObject([
    { text: 'Preciso de uma ambulância.', language: 'pt' },
  ]);
});

test('a missing Portuguese voice is explained', async () => {
  const services = createTestServices();
  services.speech.result = 'voiceMissing';
  await callEmergencyNumber(services);

  await pressElement(/^There is a fire/);

  expect(screen.getByText(/has no voice for this language/)).toBeOnTheScreen();
});

test('the poison centre row dials its number', async () => {
  const services = createTestServices();
  await callEmergencyNumber(services);

  await pressElement(/Poison centre/);

  expect(services.linking.dialledNumbers).toEqual(['112', '800250250']);
});

test('without a position the health line follows the current area', async () => {
  await callEmergencyNumber(createTestServices(), { municipalityCode: '4203' });

  expect(screen.getByText(/Linha Saúde Açores/)).toBeOnTheScreen();
  expect(screen.queryByText(/SNS 24/)).toBeNull();
});

test("Madeira's health line is labelled as unconfirmed", async () => {
  await callEmergencyNumber(createTestServices(), { municipalityCode: '3103' });

  expect(
    screen.getByRole('button', {
      name: /SRS 24 Madeira.*may no longer be in service/,
    }),
  ).toBeOnTheScreen();
});

test("the MAI112 row opens the government's page", async () => {
  const services = createTestServices();
  await callEmergencyNumber(services);

  await pressElement(/MAI112/);

  expect(services.linking.openedUrls).toEqual([
    expect.stringMatching(/^https:\/\/eportugal\.gov\.pt\//),
  ]);
});
