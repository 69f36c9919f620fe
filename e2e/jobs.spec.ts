import { DAY_MS } from '@farol/core';
import { expect, test } from './support/fixtures';

test('in Dutch, on a failing connection, a user learns of a fire nearby and can tell 112 the position', async ({
  app,
  page,
}) => {
  await app.setControls({ scenario: 'wildfire' });
  await app.launch({ language: 'nl' });
  await page.waitForFunction(() =>
    ['incidents', 'boundaries'].every(name =>
      localStorage.getItem(`farol.cache.${name}`),
    ),
  );
  await app.setControls({ apiFault: 'unavailable' });
  await app.restart();
  await expect(page.getByText(/^Offline – gegevens van/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Natuurbrand.*\d\skm/ }).first(),
  ).toBeInViewport();

  await app.pressElement('Bel 112');

  expect(
    await page.evaluate(() => window.previewServices.linking.dialledNumbers),
  ).toEqual(['112']);
  await expect(page.getByText(/40[.,]2033/).first()).toBeInViewport();
});

test.describe('on a German phone in the Azores', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Atlantic/Azores' });

  test('a user gets the infant choking steps on a fresh install, offline, in three taps', async ({
    app,
    page,
  }) => {
    await app.launch({
      isFreshInstall: true,
      isOnline: false,
      coordinates: { lat: 37.746, lon: -25.669 },
    });

    await app.pressElement('Sofort zur Ersten Hilfe');
    await app.pressElement(/^(Ersticken|Verschlucken)/);
    await app.pressElement(/^(Baby|Säugling)/, 'radio');

    await expect(page.getByText(/Unterarm/).first()).toBeVisible();
  });
});

test('in Portuguese, a user finds out that a brush cutter is banned tomorrow', async ({
  app,
  page,
}) => {
  await app.setControls({ scenario: 'wildfire' });
  await app.launch({ language: 'pt' });

  await app.pressElement(/Amanhã.*Classe [45] de 5/i);

  await expect(
    page.getByRole('group', { name: /roçadoras.*Proibid/i }),
  ).toBeVisible();
});

test('in French, with location denied, a user gets directions to a charger at a petrol station', async ({
  app,
  page,
}) => {
  await app.launch({ language: 'fr', locationPermission: 'denied' });
  await app.pressElement('À proximité', 'tab');
  await app.pressElement('Coimbra');
  await app.pressElement('Bornes de recharge', 'radio');
  await app.pressElement('Station-service', 'checkbox');
  await app.pressElement(/\d\sk?m, .*Station-service/);

  await app.pressElement('Itinéraire');

  expect(
    await page.evaluate(() => window.previewServices.linking.destinations),
  ).toHaveLength(1);
});

test('two days into a blackout, a user finds the nearest hospital and walks there by compass', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.waitForFunction(() =>
    localStorage.getItem('farol.cache.places/hospital'),
  );
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await app.restart({ isOnline: false });
  await app.pressElement('Nearby', 'tab');
  await app.pressElement(/Hospitais da Universidade de Coimbra/);
  await app.pressElement('Compass');
  await expect(page.getByText('Straight ahead')).toBeVisible();

  await page.evaluate(() =>
    window.previewServices.location.setCoordinates({
      lat: 40.2198,
      lon: -8.4085,
    }),
  );

  await expect(page.getByText('You are very close')).toBeVisible();
});
