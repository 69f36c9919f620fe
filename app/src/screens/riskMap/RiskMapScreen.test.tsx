import {
  buildBoundaryCollection,
  buildEarthquake,
  buildFireRisk,
  buildHotspot,
  buildIncident,
  buildWarning,
} from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
} from '../../../test/renderApp';
import { setCollection } from '../../../test/setCollection';
import { MAP_LOAD_TIMEOUT_MS, REGION_VIEWPORTS } from '../../components/maps';
import { lightColors } from '../../theme';

const STALE_TIME = '2026-11-21T06:00:00.000Z';
let services;

beforeEach(() => {
  services = createTestServices();
  services.http.setResponse('GET /boundaries', buildBoundaryCollection());
  setCollection(services, 'warnings', [
    buildWarning({ level: 'orange', endTime: '2026-11-22T00:00:00.000Z' }),
  ]);
  setCollection(services, 'fire-risks', [buildFireRisk({ riskClass: 5 })]);
  setCollection(services, 'incidents', [buildIncident()]);
  setCollection(services, 'hotspots', [buildHotspot()]);
  setCollection(services, 'earthquakes', [buildEarthquake()]);
});

async function openMap() {
  await renderApp(services);
  await pressElement('Map', 'tab');
}

function getMapProps() {
  return screen.getByTestId('map').props;
}

/** Returns the tones of Coimbra and Lousã. */
function listFillTones() {
  return getMapProps().polygons.map(({ fillColor }) =>
    Object.keys(lightColors.tones).find(tone =>
      fillColor.startsWith(lightColors.tones[tone].accent),
    ),
  );
}

function pressCoimbra() {
  return flushUpdates(() => getMapProps().onPress({ lat: 40.2, lon: -8.45 }));
}

test('a municipality has the colour of its highest warning of the day', async () => {
  setCollection(services, 'warnings', [
    buildWarning({ level: 'yellow' }),
    buildWarning({
      id: 'upcoming',
      level: 'red',
      startTime: '2026-11-21T15:00:00.000Z',
    }),
  ]);

  await openMap();

  expect(listFillTones()).toEqual(['red', 'red']);
});

test('a warning that ends at midnight does not colour tomorrow', async () => {
  await openMap();

  await pressElement('Tomorrow', 'radio');

  expect(listFillTones()).toEqual(['green', 'green']);
});

test('stale data without warnings is grey and not green', async () => {
  setCollection(services, 'warnings', [], STALE_TIME);

  await openMap();

  expect(listFillTones()).toEqual(['neutral', 'neutral']);
});

test('the fire risk layer colours by class, and grey without a class', async () => {
  await openMap();

  await pressElement('Fire risk', 'checkbox');

  expect(listFillTones()).toEqual(['purple', 'neutral']);
});

test('switching a layer keeps the geometry', async () => {
  await openMap();
  const [initialPolygon] = getMapProps().polygons;

  await pressElement('Fire risk', 'checkbox');

  expect(getMapProps().polygons[0].id).toBe(initialPolygon.id);
  expect(getMapProps().polygons[0].rings).toBe(initialPolygon.rings);
});

test('turning a layer off removes its markers', async () => {
  await openMap();

  await pressElement('Hotspots', 'checkbox');

  expect(
    getMapProps().markers.map(marker => marker.accessibilityLabel),
  ).toEqual(['Magnitude 4.2', 'Wildfire, Ceira, Coimbra']);
});

test('5,000 hotspots are all counted in fewer than 100 markers', async () => {
  const hotspots = Array.from({ length: 5000 }, (_, index) =>
    buildHotspot({
      id: String(index),
      lat: 37 + index / 1000,
      lon: -9 + (index % 50) / 20,
    }),
  );
  setCollection(services, 'hotspots', hotspots);

  await openMap();

  const counts = getMapProps().markers.flatMap(({ text }) =>
    text ? Number(text) : [],
  );
  expect(counts.length).toBeLessThan(100);
  expect(counts.reduce((sum, count) => sum + count)).toBe(5000);
});

test.each([
  [null, 'Not shown, no data: Fires and floods'],
  [STALE_TIME, 'May be outdated: Fires and floods'],
])('a visible layer with fetchedAt %s is flagged', async (fetchedAt, text) => {
  setCollection(services, 'incidents', [], fetchedAt);

  await openMap();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('tapping an area lists its items with their sources', async () => {
  await openMap();

  await pressCoimbra();

  for (const label of [
    /^Orange warning.*IPMA/,
    /^Wildfire, In progress.*ANEPC/,
    /^1 hotspot.*NASA FIRMS/,
    /^Today: Maximum/,
    /^Magnitude 4.2.*IPMA/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the sheet does not cover a screen that one of its cards opens', async () => {
  await openMap();
  await pressCoimbra();

  await pressElement(/^Wildfire, In progress/);

  expect(
    screen.queryByLabelText('Close', { includeHiddenElements: true }),
  ).toBeNull();
});

test("an incident's marker opens its detail", async () => {
  await openMap();

  await pressElement('Wildfire, Ceira, Coimbra');

  expect(screen.getByRole('heading', { name: 'Incident' })).toBeOnTheScreen();
});

test('the camera jumps to the Azores', async () => {
  await openMap();

  await pressElement('Go to a region');
  await pressElement('Azores');

  expect(getMapProps().camera).toEqual(REGION_VIEWPORTS.azores);
});

test('the camera jumps to the position', async () => {
  services.location.setCoordinates({ lat: 37.3, lon: -8.5 });
  await openMap();

  await pressElement('Go to my position');

  expect(getMapProps().camera).toMatchObject({ lat: 37.3, lon: -8.5 });
});

test.each([
  ['Warnings', /^Orange warning – Rain/],
  ['Fire risk', /^Coimbra: Maximum/],
  ['Fires and floods', /^Wildfire, In progress/],
  ['Hotspots', /^1 hotspot, Unconfirmed/],
  ['Earthquakes', /^Magnitude 4.2, Felt, intensity III/],
])('the list has the layer "%s"', async (layerName, label) => {
  await openMap();
  await pressElement('Show list');

  await pressElement(layerName, 'radio');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

describe('"Map unavailable" and the list replace the map', () => {
  function expectFallbackList() {
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Orange warning – Rain/)).toBeOnTheScreen();
  }

  test('without a key', async () => {
    services.MapView = null;

    await openMap();

    expectFallbackList();
  });

  test('without a network', async () => {
    await openMap();

    await flushUpdates(() => services.network.setOnline(false));

    expectFallbackList();
  });

  test('when the tiles do not load', async () => {
    services.MapView = () => null;
    await openMap();

    await flushUpdates(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));

    expectFallbackList();
  });
});
