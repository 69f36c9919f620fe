import { buildHotspot, buildIncident } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';
import { setCollection } from '../../../test/setCollection';

const STALE_TIME = '2026-11-21T06:35:00.000Z';
let services;

beforeEach(() => {
  services = createTestServices();
});

test('a fire shows its status, distance, direction, age, responders and source', async () => {
  setCollection(services, 'incidents', [buildIncident()]);

  await renderApp(services);

  expect(
    screen.getByRole('button', { name: /^Wildfire,/ }),
  ).toHaveAccessibleName(
    /In progress, 5.1\skm south-east of Coimbra, Ceira, Coimbra, Started 42 min ago, Responders: 86. ANEPC · Official · 07:12/,
  );
});

test('a current feed without fires reads "No fires reported"', async () => {
  setCollection(services, 'incidents', []);

  await renderApp(services);

  expect(screen.getByText('No fires reported')).toBeOnTheScreen();
});

test.each([
  ['a stale feed', 'None known at 06:35', STALE_TIME, '0603'],
  ['a feed that was never read', 'Fire reports unavailable', null, '0603'],
  ['an island', /^ANEPC reports only on the mainland/, undefined, '4203'],
])(
  '%s reads %s instead of "No fires reported"',
  async (_description, text, fetchedAt, municipalityCode) => {
    setCollection(services, 'incidents', [], fetchedAt);

    await renderApp(services, { municipalityCode });

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByText('No fires reported')).toBeNull();
  },
);

test('fires from a stale feed are flagged', async () => {
  setCollection(services, 'incidents', [buildIncident()], STALE_TIME);

  await renderApp(services);

  expect(screen.getByText('Data from 06:35')).toBeOnTheScreen();
});

test('hotspots are labelled as unconfirmed satellite detections', async () => {
  setCollection(services, 'hotspots', [
    buildHotspot(),
    buildHotspot({ id: 'hotspot-2' }),
  ]);

  await renderApp(services);

  expect(
    screen.getByRole('button', {
      name: /^2 hotspots, Unconfirmed satellite detection.*NASA FIRMS/,
    }),
  ).toBeOnTheScreen();
});

test('the hotspot card opens the map around the area', async () => {
  setCollection(services, 'hotspots', [buildHotspot()]);
  await renderApp(services);

  await pressElement(/^1 hotspot,/);

  expect(screen.getByTestId('map').props.camera).toMatchObject({
    lon: expect.closeTo(-8.43),
    latSpan: expect.closeTo(0.45),
  });
});
