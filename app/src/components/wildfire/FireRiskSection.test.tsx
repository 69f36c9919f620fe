import { HOUR_MS } from '@farol/core';
import { buildFireRisk } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { setCollection } from '../../../test/setCollection';

function renderHome(fireRisks, options) {
  const services = createTestServices();
  setCollection(services, 'fire-risks', fireRisks.map(buildFireRisk));
  return renderApp(services, options);
}

test('Home shows the class for today and for tomorrow', async () => {
  await renderHome([
    { date: '2026-11-21', riskClass: 3 },
    { date: '2026-11-22', riskClass: 5 },
  ]);

  expect(
    screen.getByRole('button', { name: /^Today: High.*Class 3 of 5/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Tomorrow: Maximum/ }),
  ).toBeOnTheScreen();
});

test('a class opens the fire rules', async () => {
  await renderHome([{ riskClass: 4 }]);

  await pressElement(/^Today: Very high/);

  expect(screen.getByRole('heading', { name: 'Fire rules' })).toBeOnTheScreen();
});

test("yesterday's class is never shown as today's", async () => {
  await renderHome([{ date: '2026-11-20', riskClass: 1 }]);

  expect(screen.getByText('Wildfire risk unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Today/ })).toBeNull();
});

test("offline, tomorrow's stored class becomes today's after midnight", async () => {
  const { services } = await renderHome([
    { date: '2026-11-21', riskClass: 1 },
    { date: '2026-11-22', riskClass: 5 },
  ]);
  await flushUpdates(() => services.network.setOnline(false));
  services.clock.advanceTime(17 * HOUR_MS);

  await restartApp(services);

  expect(
    screen.getByRole('button', { name: /^Today: Maximum/ }),
  ).toBeOnTheScreen();
});

test('Funchal shows "Not published for this region" for both fires and risk', async () => {
  await renderHome([{}], { municipalityCode: '3103' });

  expect(screen.getAllByText('Not published for this region')).toHaveLength(2);
});

test('the class of a whole district is labelled as its highest', async () => {
  const { stores } = await renderHome([{}]);

  await flushUpdates(() =>
    stores.currentArea
      .getState()
      .setCurrentArea({ districtCode: '06', municipalityCode: null }, 'manual'),
  );

  expect(screen.getByText(/^Highest class in the district/)).toBeOnTheScreen();
});
