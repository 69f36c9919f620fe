import { DAY_MS } from '@farol/core';
import { buildBoundaryCollection, buildIncident } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { setCollection } from '../../../test/setCollection';

const LOUSA_POSITION = { lat: 40.11, lon: -8.25 };
const BADAJOZ_POSITION = { lat: 38.88, lon: -6.97 };
let services;

beforeEach(() => {
  services = createTestServices();
  services.location.permission = 'granted';
  services.http.setResponse('GET /boundaries', buildBoundaryCollection());
});

async function locateFromHome() {
  await renderApp(services, { municipalityCode: '1106' });
  await pressElement(/Change area$/);
  await pressElement('Use my location');
}

function getAreaButton() {
  return screen.getByRole('button', { name: /Change area$/ });
}

test('with stored boundaries, the position sets the area without a confirmation', async () => {
  await locateFromHome();

  expect(getAreaButton()).toHaveAccessibleName(/^Coimbra/);
});

test('locating outside Portugal asks for an area by name', async () => {
  services.location.setCoordinates(BADAJOZ_POSITION);

  await locateFromHome();

  expect(
    screen.getByText(/^You seem to be outside Portugal/),
  ).toBeOnTheScreen();
});

test.each([
  ['into another municipality', /^Lousã/, LOUSA_POSITION],
  ['just beyond the boundary', /^Near Coimbra/, { lat: 40.2, lon: -8.604 }],
  [
    'to an approximate position',
    /^Near Lousã/,
    { ...LOUSA_POSITION, accuracyMetres: 3000 },
  ],
  [
    'out of the country',
    /^Outside Portugal, Showing Coimbra/,
    BADAJOZ_POSITION,
  ],
])(
  'after a move %s, the header reads %s',
  async (_description, name, position) => {
    await locateFromHome();

    await flushUpdates(() => services.location.setCoordinates(position));

    expect(getAreaButton()).toHaveAccessibleName(name);
  },
);

test("outside Portugal, Home still shows the last area's fires", async () => {
  setCollection(services, 'incidents', [buildIncident()]);
  await locateFromHome();

  await flushUpdates(() => services.location.setCoordinates(BADAJOZ_POSITION));

  expect(
    screen.getByText(/^Wildfire.*south-east of Coimbra/),
  ).toBeOnTheScreen();
});

test('an area that was chosen by name does not follow the position', async () => {
  await renderApp(services, { municipalityCode: '1106' });

  expect(getAreaButton()).toHaveAccessibleName(/^Lisboa/);
});

test('the position resolves offline, days after the boundaries were stored', async () => {
  await locateFromHome();
  await flushUpdates(() => services.network.setOnline(false));
  services.clock.advanceTime(5 * DAY_MS);
  await restartApp(services);

  await flushUpdates(() => services.location.setCoordinates(LOUSA_POSITION));

  expect(getAreaButton()).toHaveAccessibleName(/^Lousã/);
});

test('the boundaries are not requested while the warnings are loading', async () => {
  services.http.setHandler('GET /warnings', () => new Promise(() => {}));

  await renderApp(services);

  expect(services.http.listRequests('GET /boundaries')).toEqual([]);
});
