import { MINUTE_MS } from '@farol/core';
import { buildWarning, buildWarningCollection } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createTestServices,
  flushUpdates,
  renderApp,
  restartApp,
} from '../../test/renderApp';

async function toggleOffAndOn(setValue) {
  await flushUpdates(() => setValue(false));
  await flushUpdates(() => setValue(true));
}

test.each([
  [
    'return to the foreground',
    services => toggleOffAndOn(services.lifecycle.setForeground),
  ],
  ['reconnect', services => toggleOffAndOn(services.network.setOnline)],
  [
    'pull-to-refresh',
    () => flushUpdates(screen.UNSAFE_getByType(RefreshControl).props.onRefresh),
  ],
  [
    'the 15-minute interval',
    () => flushUpdates(() => jest.advanceTimersByTime(15 * MINUTE_MS)),
  ],
])('warnings refresh on %s', async (_name, triggerRefresh) => {
  const services = createTestServices();
  await renderApp(services);
  await screen.findByText('No warnings');
  services.http.setResponse(
    'GET /warnings',
    buildWarningCollection({ items: [buildWarning()] }),
  );

  await triggerRefresh(services);

  expect(
    await screen.findByRole('button', { name: /^Orange warning/ }),
  ).toBeOnTheScreen();
});

test('a request has a timeout of 10 seconds', async () => {
  const services = createTestServices();

  await renderApp(services);

  expect(services.http.listRequests('GET /warnings')[0].config.timeout).toBe(
    10_000,
  );
});

test('the device id header is the same after a restart', async () => {
  const services = createTestServices();
  const { stores } = await renderApp(services);

  await restartApp(services);

  expect(
    services.http
      .listRequests('GET /warnings')
      .at(-1)
      .config.headers.get('X-Device-Id'),
  ).toBe(stores.device.getState().deviceId);
});

test('a 304 after a restart keeps the cached warning', async () => {
  const services = createTestServices();
  services.http.setHandler('GET /warnings', () => ({
    body: buildWarningCollection({ items: [buildWarning()] }),
    headers: { etag: '"1"' },
  }));
  await renderApp(services);
  services.http.setHandler('GET /warnings', ({ config }) => ({
    status: config.headers.get('If-None-Match') === '"1"' ? 304 : 500,
  }));

  await restartApp(services);

  expect(
    screen.getByRole('button', { name: /^Orange warning/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
