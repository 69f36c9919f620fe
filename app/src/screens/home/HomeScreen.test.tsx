import { HOUR_MS, MINUTE_MS } from '@farol/core';
import {
  buildForecast,
  buildObservation,
  buildWarning,
  buildWarningCollection,
  TEST_TIME,
} from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function renderHome(collection, options) {
  const services = createTestServices();
  services.http.setResponse(
    'GET /warnings',
    buildWarningCollection(collection),
  );
  await renderApp(services, options);
  return services;
}

async function restartOffline(services, elapsedMs) {
  await flushUpdates(() => services.network.setOnline(false));
  services.clock.advanceTime(elapsedMs);
  await restartApp(services);
}

test('acceptance 3: a stored orange wind item shows an orange card with its source and time', async () => {
  await renderHome({
    items: [buildWarning({ hazard: 'wind', level: 'orange' })],
  });

  expect(
    screen.getByRole('button', { name: /^Orange warning – Wind/ }),
  ).toHaveTextContent(/IPMA · Official · 07:12/);
});

test('acceptance 5: an item whose end time has passed is not shown after a refresh', async () => {
  const services = await renderHome({
    items: [buildWarning({ endTime: '2026-11-21T07:20:00Z' })],
  });
  services.clock.setTime('2026-11-21T07:21:00Z');

  await pressElement('Refresh');

  expect(screen.queryByRole('button', { name: /^Orange warning/ })).toBeNull();
  expect(screen.getByText('No warnings')).toBeOnTheScreen();
});

test('acceptance 11: a 7-hour-old cache on an offline device shows the "may be outdated" flag', async () => {
  const services = await renderHome({ items: [buildWarning()] });

  await restartOffline(services, 7 * HOUR_MS);

  expect(screen.getByText('Offline – data from 07:12')).toBeOnTheScreen();
  expect(screen.getByText('This data may be outdated.')).toBeOnTheScreen();
});

test('active warnings come before upcoming ones, each worst first', async () => {
  await renderHome({
    items: [
      buildWarning({
        id: 'upcoming',
        level: 'red',
        startTime: '2026-11-21T09:00:00Z',
      }),
      buildWarning({ id: 'yellow', level: 'yellow' }),
      buildWarning({ id: 'orange', level: 'orange' }),
    ],
  });

  const cards = screen.getAllByRole('button', { name: /warning – Rain/ });

  expect(
    cards.map(card => card.props.accessibilityLabel.split(' ')[0]),
  ).toEqual(['Orange', 'Yellow', 'Red']);
});

test("an Azores time is shown in the area's zone and labelled", async () => {
  await renderHome(
    { items: [buildWarning({ areaCode: 'AOR' })] },
    { municipalityCode: '4203' },
  );

  expect(
    screen.getByText('Eastern Azores · until 17:00 (Azores time)'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'a read 30 minutes ago',
    { fetchedAt: '2026-11-21T06:42:00Z' },
    'None known at 06:42',
  ],
  ['no read at all', { fetchedAt: null }, 'Warnings unavailable'],
  [
    'an incomplete area',
    { incompleteAreaCodes: ['CBR'] },
    'A warning may be missing',
  ],
  [
    'an item with an unknown source',
    { items: [buildWarning({ sourceId: 'blog' })] },
    'A warning may be missing',
  ],
])(
  '%s does not read as "No warnings"',
  async (_name, collection, expectedText) => {
    await renderHome(collection);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('No warnings')).toBeNull();
  },
);

test('the cache is drawn while the request is pending', async () => {
  const services = await renderHome({ items: [buildWarning()] });
  services.http.setHandler('GET /warnings', () => new Promise(() => {}));

  await restartApp(services);

  expect(
    screen.getByRole('button', { name: /^Orange warning/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['a 503', '', 503],
  ['an HTML body', '<html></html>', 200],
  [
    'a server that has lost its data',
    buildWarningCollection({ fetchedAt: null }),
    200,
  ],
])(
  '%s keeps the cached warning and names the server as the cause',
  async (_name, body, status) => {
    const services = await renderHome({ items: [buildWarning()] });
    services.http.setResponse('GET /warnings', body, status);

    await pressElement('Refresh');

    expect(
      screen.getByRole('button', { name: /^Orange warning/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('The Farol server is not responding.'),
    ).toBeOnTheScreen();
  },
);

test('a cache older than 24 hours is not shown', async () => {
  const services = await renderHome({
    items: [buildWarning({ endTime: '2026-11-24T00:00:00Z' })],
  });

  await restartOffline(services, 24 * HOUR_MS + MINUTE_MS);

  expect(screen.getByText('Warnings unavailable')).toBeOnTheScreen();
});

test('a corrupt weather cache entry does not hide the cached warnings', async () => {
  const services = await renderHome({ items: [buildWarning()] });
  services.storage.entries.set('farol.cache.weather', '{"version":');

  await restartOffline(services, 0);

  expect(
    screen.getByRole('button', { name: /^Orange warning/ }),
  ).toBeOnTheScreen();
});

test('the current weather names its station, distance and time', async () => {
  const services = createTestServices();
  services.http.setResponse('GET /weather', {
    items: [buildObservation(), buildForecast()],
    fetchedAt: TEST_TIME,
  });

  await renderApp(services);

  expect(
    screen.getByText(
      /^Coimbra \(Aeródromo\) station, 6\.\d\skm away, measured 07:00$/,
    ),
  ).toBeOnTheScreen();
});

test('without data, the tools come before the fire sections', async () => {
  const services = createTestServices();
  services.network.setOnline(false);

  await renderApp(services);

  const [firstHeading] = screen.getAllByRole('heading', {
    name: /^(Tools|Fires nearby)$/,
  });
  expect(firstHeading).toHaveTextContent('Tools');
});
