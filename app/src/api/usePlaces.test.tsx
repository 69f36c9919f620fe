import { DAY_MS, MINUTE_MS } from '@farol/core';
import { PLACE_CATEGORIES } from '@farol/core/places';
import { buildPlace, buildPlaceCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import { createPlaceServices } from '../../test/placeScenarios';
import {
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../test/renderApp';
import { clearCache } from './collectionQueries';
import { DOWNLOAD_DELAY_MS } from './usePlaces';

const EXPECTED_ORDER = ['hospital', 'aed', 'pharmacy', 'vet', 'ev'];

/** A server that supports ETags. `downloads` lists the categories whose body it sent. */
function createServer() {
  const services = createPlaceServices([]);
  const downloads = [];
  for (const category of PLACE_CATEGORIES) {
    services.http.setHandler(`GET /places/${category}`, ({ config }) => {
      if (config.headers.get('If-None-Match') === '"1"') {
        return { status: 304 };
      }
      downloads.push(category);
      const items = [buildPlace({ category, name: 'Central' })];
      return {
        body: buildPlaceCollection({ items }),
        headers: { etag: '"1"' },
      };
    });
  }
  return { services, downloads };
}

const advanceTimers = (durationMs = DOWNLOAD_DELAY_MS) =>
  flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));

function listRepeatedCategories({ http }) {
  return EXPECTED_ORDER.filter(
    category => http.listRequests(`GET /places/${category}`).length > 1,
  );
}

/** Downloads every category, then launches the app again `dayCount` days later. */
async function relaunchAfterDays(services, dayCount) {
  await renderApp(services);
  await advanceTimers();
  services.clock.advanceTime(dayCount * DAY_MS);
  await restartApp(services);
  await advanceTimers();
}

test('Home renders before any place is requested', async () => {
  const { services, downloads } = createServer();

  await renderApp(services);

  expect(screen.getByText('No warnings')).toBeOnTheScreen();
  expect(downloads).toEqual([]);
});

test('every category is downloaded, hospitals and AEDs first', async () => {
  const { services, downloads } = createServer();
  await renderApp(services);

  await advanceTimers();

  expect(downloads).toEqual(EXPECTED_ORDER);
});

test('a failed category does not block the others', async () => {
  const { services, downloads } = createServer();
  services.http.setResponse('GET /places/hospital', '', 503);
  await renderApp(services);

  await advanceTimers();

  expect(downloads).toEqual(EXPECTED_ORDER.slice(1));
});

test('only a category that the server has not read yet is requested again', async () => {
  const { services } = createServer();
  services.http.setResponse(
    'GET /places/aed',
    buildPlaceCollection({ fetchedAt: null }),
  );
  await renderApp(services);

  await advanceTimers(3 * MINUTE_MS);

  expect(listRepeatedCategories(services)).toEqual(['aed']);
});

test('the download resumes on reconnect', async () => {
  const { services, downloads } = createServer();
  services.network.setOnline(false);
  await renderApp(services);
  await advanceTimers();

  await flushUpdates(() => services.network.setOnline(true));
  await advanceTimers();

  expect(downloads).toEqual(EXPECTED_ORDER);
});

test('the download restarts after the cache is cleared', async () => {
  const { services, downloads } = createServer();
  const runtime = await renderApp(services);
  await advanceTimers();

  await flushUpdates(() => clearCache(runtime));
  await advanceTimers();

  expect(downloads).toEqual([...EXPECTED_ORDER, ...EXPECTED_ORDER]);
});

test('leaving a category does not abort its background download', async () => {
  const { services } = createServer();
  services.http.setHandler('GET /places/hospital', () => new Promise(() => {}));
  await renderApp(services);
  await advanceTimers();
  await pressElement('Nearby', 'tab');

  await pressElement('Vets', 'radio');

  const requests = services.http.listRequests('GET /places/hospital');
  expect(requests.map(({ config }) => config.signal.aborted)).toEqual([false]);
});

test('a launch revalidates from the manifest without reading the stored body', async () => {
  const { services } = createServer();
  await renderApp(services);
  await advanceTimers();
  const getItem = jest.spyOn(services.storage, 'getItem');

  await restartApp(services);
  await advanceTimers();

  const readKeys = getItem.mock.calls
    .flat()
    .filter(key => key.includes('places/aed'));
  expect(new Set(readKeys)).toEqual(new Set(['farol.cache.places/aed']));
});

test('a corrupt body whose ETag was confirmed is downloaded again when it is opened', async () => {
  const { services } = createServer();
  await renderApp(services);
  await advanceTimers();
  services.storage.entries.set('farol.cache.places/hospital.a0', '{"items":');
  await restartApp(services);
  await advanceTimers();

  await pressElement('Nearby', 'tab');

  expect(screen.getByText('Central')).toBeOnTheScreen();
});

test('within a week, a launch revalidates only hospitals and AEDs', async () => {
  const { services } = createServer();

  await relaunchAfterDays(services, 6);

  expect(listRepeatedCategories(services)).toEqual(['hospital', 'aed']);
});

test.each([
  ['after a week', 7],
  ['after the clock was set back by a year', -365],
])('%s, a launch revalidates every category', async (_name, dayCount) => {
  const { services } = createServer();

  await relaunchAfterDays(services, dayCount);

  expect(listRepeatedCategories(services)).toEqual(EXPECTED_ORDER);
});

test('opening a category revalidates it within the week', async () => {
  const { services } = createServer();
  await relaunchAfterDays(services, 1);
  await pressElement('Nearby', 'tab');

  await pressElement('Vets', 'radio');

  expect(listRepeatedCategories(services)).toContain('vet');
});
