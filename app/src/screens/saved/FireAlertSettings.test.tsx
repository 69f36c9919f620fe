import { getMunicipalityArea } from '@farol/core';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createNotifiableServices,
  getLatestUpload,
} from '../../../test/notificationServer';
import { flushUpdates, pressElement, renderApp } from '../../../test/renderApp';

const EXACT_POINT = { lat: 40.25123, lon: -8.38377 };
const COARSE_POINT = { lat: 40.25, lon: -8.385 };
const LISBON = { lat: 38.72, lon: -9.14 };

async function openPointSheet(coordinates = EXACT_POINT) {
  const services = createNotifiableServices();
  services.location.setCoordinates(coordinates);
  await renderApp(services);
  await pressElement(/^Watch Coimbra/);
  await pressElement('Saved', 'tab');
  await pressElement('Edit Coimbra');
  await pressElement('Fires within 10 km', 'radio');
  return services;
}

async function renderHomeAtPosition(position) {
  const services = createNotifiableServices();
  services.location.permission = 'granted';
  services.location.setCoordinates(position);
  const { stores } = await renderApp(services);
  await flushUpdates(() =>
    stores.currentArea
      .getState()
      .setCurrentArea(getMunicipalityArea('0603'), 'position'),
  );
  return services;
}

function getUploadedArea(services) {
  return getLatestUpload(services).watchedAreas[0];
}

test("Home's offer says that it sends the rounded position, and sends it with 5 km", async () => {
  const services = await renderHomeAtPosition(EXACT_POINT);

  await pressElement(/^Watch Coimbra.*rounded to about 500 m/);

  expect(getUploadedArea(services)).toMatchObject({
    ...COARSE_POINT,
    fireRadiusKm: 5,
  });
});

test("with an approximate location, Home's offer covers the whole municipality", async () => {
  const services = await renderHomeAtPosition({
    ...EXACT_POINT,
    accuracyMetres: 3000,
  });

  await pressElement(/^Watch Coimbra/);

  expect(getUploadedArea(services).fireRadiusKm).toBeNull();
});

test('a point from the position is rounded before it is sent', async () => {
  const services = await openPointSheet();

  await pressElement('Use my location');

  expect(getUploadedArea(services)).toMatchObject({
    ...COARSE_POINT,
    fireRadiusKm: 10,
  });
});

test('a point from the map is rounded before it is sent', async () => {
  const services = await openPointSheet(null);
  await pressElement('Choose on the map');

  fireEvent.press(screen.getByTestId('map'), EXACT_POINT);
  await pressElement('Use this point');

  expect(getUploadedArea(services)).toMatchObject({
    ...COARSE_POINT,
    fireRadiusKm: 10,
  });
});

test('another radius keeps the point', async () => {
  const services = await openPointSheet();
  await pressElement('Use my location');

  await pressElement('Fires within 25 km', 'radio');

  expect(getUploadedArea(services)).toMatchObject({
    ...COARSE_POINT,
    fireRadiusKm: 25,
  });
});

test('turning fire alerts off removes the point from the server', async () => {
  const services = await openPointSheet();
  await pressElement('Use my location');

  await pressElement('No fire alerts', 'radio');

  expect(getUploadedArea(services).fireRadiusKm).toBe(0);
  expect(getUploadedArea(services)).not.toMatchObject(COARSE_POINT);
});

test.each([
  ['a position far from the area', LISBON, /too far from Coimbra/],
  ['no fix', null, /exact position could not be found/],
])('%s is explained and changes nothing', async (_, coordinates, message) => {
  const services = await openPointSheet(coordinates);

  await pressElement('Use my location');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getUploadedArea(services).fireRadiusKm).toBeNull();
});

test('a fix that arrives after the sheet was closed is not sent', async () => {
  const services = await openPointSheet();
  let resolvePosition;
  services.location.getPosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  await pressElement('Use my location');
  await pressElement('Close');

  await flushUpdates(() =>
    resolvePosition({ ...EXACT_POINT, accuracyMetres: 10 }),
  );

  expect(getUploadedArea(services).fireRadiusKm).toBeNull();
});

test('an island area says that wildfires are not published', async () => {
  await renderApp(createNotifiableServices(), { municipalityCode: '3103' });
  await pressElement(/^Watch Funchal/);
  await pressElement('Saved', 'tab');

  await pressElement('Edit Funchal');

  expect(screen.getByText(/^Wildfires are not published/)).toBeOnTheScreen();
});
