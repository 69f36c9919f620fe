import { DAY_MS, HOUR_MS } from '@farol/core';
import { buildPlace } from '@farol/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { COIMBRA_COORDINATES } from '../../../test/fakes/fakeLocation';
import {
  buildPlaceAtDistance,
  createPlaceServices,
  openNearby,
  SATURDAY_CALENDAR,
  servePlaces,
} from '../../../test/placeScenarios';
import {
  flushUpdates,
  pressElement,
  restartApp,
} from '../../../test/renderApp';

const PONTA_DELGADA = { lat: 37.74, lon: -25.67 };

function listResultNames() {
  return screen
    .queryAllByRole('button', { name: /OpenStreetMap/ })
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

test('acceptance 6: with location denied, the results are sorted by distance from the chosen point', async () => {
  const services = createPlaceServices([
    buildPlaceAtDistance(1, { name: 'South' }),
    buildPlaceAtDistance(20, { name: 'North' }),
    buildPlaceAtDistance(10, { name: 'Middle' }),
  ]);
  services.location.permission = 'denied';
  await openNearby(services);
  expect(screen.getByText('Choose a point to search from')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('map'), { lat: 40.4, lon: -8.41 });
  await pressElement('Use this point');
  await pressElement('Pharmacies', 'radio');

  expect(listResultNames()).toEqual(['North', 'Middle', 'South']);
});

test('without a map, the origin is chosen by municipality', async () => {
  const services = createPlaceServices([
    buildPlace({
      category: 'hospital',
      name: 'Hospital de Évora',
      lat: 38.57,
      lon: -7.9,
    }),
  ]);
  services.location.permission = 'denied';
  services.MapView = null;
  await openNearby(services);

  fireEvent.changeText(
    screen.getByLabelText('Municipality or district'),
    ' evora ',
  );
  await pressElement('Évora, Évora district');

  expect(listResultNames()).toEqual(['Hospital de Évora']);
});

test('acceptance 7: the petrol-station filter lists only chargers at petrol stations', async () => {
  const services = createPlaceServices([
    buildPlaceAtDistance(1, { category: 'ev', name: 'Car park' }),
    buildPlaceAtDistance(2, {
      category: 'ev',
      name: 'Service area',
      petrolStation: true,
    }),
  ]);
  await openNearby(services, 'EV charging');

  await pressElement('Petrol station', 'checkbox');

  expect(listResultNames()).toEqual(['Service area']);
});

test('"Open now" lists only the places that are open', async () => {
  const services = createPlaceServices([
    buildPlaceAtDistance(1, { name: 'Unknown' }),
    buildPlaceAtDistance(2, {
      name: 'Daytime',
      openingHours: 'Sa 07:00-19:00',
    }),
  ]);
  await openNearby(services, 'Pharmacies');

  await pressElement('Open now', 'checkbox');

  expect(listResultNames()).toEqual(['Daytime']);
});

test('an emergency department is not labelled closed outside outpatient hours', async () => {
  const services = createPlaceServices([
    buildPlace({
      category: 'hospital',
      emergencyService: 'hospital',
      openingHours: 'Sa 07:00-19:00',
    }),
  ]);
  services.clock.advanceTime(DAY_MS);

  await openNearby(services);

  expect(
    screen.getByRole('button', { name: /Public emergency department/ }),
  ).not.toHaveTextContent(/Closed/);
});

test('a change of category clears the filters', async () => {
  await openNearby(
    createPlaceServices([buildPlace({ category: 'aed', name: '' })]),
  );
  await pressElement('Open now', 'checkbox');

  await pressElement('AEDs', 'radio');

  expect(listResultNames()).toEqual(['Defibrillator (AED)']);
});

test('a phone on Berlin time shows the status of an Azores place in Azores time', async () => {
  const services = createPlaceServices([
    buildPlace({ ...PONTA_DELGADA, openingHours: 'Sa 07:00-19:00' }),
  ]);
  services.device.timeZone = 'Europe/Berlin';
  services.location.setCoordinates(PONTA_DELGADA);

  await openNearby(services, 'Pharmacies');

  expect(
    screen.getByText('Closed · opens 07:00 (Azores time)'),
  ).toBeOnTheScreen();
});

test('a public holiday is announced above the list', async () => {
  const services = createPlaceServices([]);
  servePlaces(services, [], {
    ...SATURDAY_CALENDAR,
    holidayDates: ['2026-11-21'],
  });

  await openNearby(services, 'Pharmacies');

  expect(screen.getByText(/^Today is a public holiday/)).toBeOnTheScreen();
});

test('an empty search within 25 km can be extended to 50 km', async () => {
  await openNearby(
    createPlaceServices([buildPlaceAtDistance(40, { name: 'Distant' })]),
    'Pharmacies',
  );
  expect(screen.getByText('Nothing found within 25 km')).toBeOnTheScreen();

  await pressElement('Search within 50 km');

  expect(listResultNames()).toEqual(['Distant']);
});

test('with no hospital within 50 km, the nearest one is named', async () => {
  await openNearby(
    createPlaceServices([
      buildPlaceAtDistance(90, { category: 'hospital', name: 'Second' }),
      buildPlaceAtDistance(70, { category: 'hospital', name: 'First' }),
    ]),
  );

  expect(listResultNames()).toEqual(['First']);
});

test('a category that is not downloaded is not reported as "Nothing found"', async () => {
  const services = createPlaceServices([]);
  services.network.setOnline(false);

  await openNearby(services);

  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing found/)).toBeNull();
});

test('after 30 days offline the places are listed with the outdated flag', async () => {
  const services = createPlaceServices([
    buildPlace({ category: 'hospital', name: 'Stored' }),
  ]);
  await openNearby(services);
  await flushUpdates(() => services.network.setOnline(false));
  services.clock.advanceTime(30 * DAY_MS);

  await restartApp(services);
  await pressElement('Nearby', 'tab');

  expect(listResultNames()).toEqual(['Stored']);
  expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
});

test('an old position is labelled with its time', async () => {
  const services = createPlaceServices([]);
  services.location.setCoordinates({
    ...COIMBRA_COORDINATES,
    measuredAt: services.clock.now().toISOString(),
  });
  services.clock.advanceTime(HOUR_MS);

  await openNearby(services);

  expect(screen.getByText('Near your last location (07:12)')).toBeOnTheScreen();
});

test("the hospital list dials the region's health line", async () => {
  const services = createPlaceServices([]);
  services.location.setCoordinates(PONTA_DELGADA);
  await openNearby(services);

  await pressElement(/^Call Linha Saúde Açores first/);

  expect(services.linking.dialledNumbers).toEqual(['808246024']);
});

test('the AED list says that it is incomplete and dials 112', async () => {
  const services = createPlaceServices([]);
  await openNearby(services, 'AEDs');

  await pressElement(/^Call 112 first.*incomplete/);

  expect(services.linking.dialledNumbers).toEqual(['112']);
});

test('a marker on the large map opens Place Detail', async () => {
  await openNearby(createPlaceServices([buildPlace()]), 'Pharmacies');
  await pressElement('Large map');

  await pressElement('Farmácia Central');

  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('the request for places carries no position', async () => {
  const services = createPlaceServices([]);

  await openNearby(services);

  const [{ config }] = services.http.listRequests('GET /places/hospital');
  expect(
    JSON.stringify([config.params, config.data, config.headers]),
  ).not.toContain('40.2');
});
