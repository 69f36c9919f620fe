import { STORE_KEYS } from '@farol/app/src/services/storage/storageKeys';
import { findDevice } from '@farol/server/src/devices/deviceQueries';
import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function listShownTitles(page: Page) {
  return page.evaluate(() =>
    window.previewServices.notifications.shownNotifications.map(
      ({ title }) => title,
    ),
  );
}

function readRegistration(page: Page) {
  return page.evaluate(
    key => JSON.parse(localStorage[key]).state,
    STORE_KEYS.device,
  );
}

/** Ends on Settings, with the area uploaded and the stream connected. */
async function watchCoimbra(app: AppDriver, page: Page) {
  await app.launch();
  await app.pressElement(/^Watch Coimbra/);
  await expect
    .poll(() => readRegistration(page))
    .toMatchObject({
      confirmedState: { watchedAreas: [{ label: 'Coimbra' }] },
    });
  await app.pressElement('Settings');
  await expect(page.getByText('Connected now')).toBeVisible();
}

// The tests share a server, on which a warning is new only once, so each publishes another hazard.
test('a new red warning passes through the real gateway to the notification service, and opens', async ({
  app,
  page,
  backend,
}) => {
  await watchCoimbra(app, page);
  // With an empty list, only the stream can deliver.
  await page.route(`${backend.apiUrl}/notifications`, route =>
    route.fulfill({ json: { items: [] } }),
  );
  await page.goto(`${process.env.PREVIEW_URL}?apiUrl=${backend.apiUrl}`);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Settings' }).click();
  await expect(phone.getByText('Connected now')).toBeVisible();

  await app.publishWarning({ areaCode: 'CBR', hazard: 'snow', level: 'red' });
  await page.getByRole('button', { name: /Red warning – Snow/ }).click();

  await expect(phone.getByRole('heading', { name: /^Snow/ })).toBeVisible();
  await expect(
    phone.getByText('Red warning', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('a warning published while the phone was offline arrives once on reconnect', async ({
  app,
  page,
}) => {
  await watchCoimbra(app, page);
  await app.setOnline(false);
  await app.publishWarning({ areaCode: 'CBR', hazard: 'fog', level: 'orange' });

  await app.setOnline(true);

  await expect(page.getByText('Connected now')).toBeVisible();
  await expect
    .poll(() => listShownTitles(page))
    .toEqual([expect.stringContaining('Orange warning – Fog')]);
});

test('a test notification arrives', async ({ app, page }) => {
  await watchCoimbra(app, page);

  await app.pressElement('Send a test notification');

  await expect.poll(() => listShownTitles(page)).toEqual(['Test notification']);
});

test('a reset deletes the previous device on the server', async ({
  app,
  page,
  backend,
}) => {
  await watchCoimbra(app, page);
  const { deviceId } = await readRegistration(page);
  const findPreviousDevice = () =>
    findDevice(backend.context.database, deviceId);
  expect(await findPreviousDevice()).toBeDefined();

  await app.pressElement(/^Reset identifier/);
  await app.pressElement('Reset');

  await expect.poll(findPreviousDevice).toBeUndefined();
});

test("the offline banner and the alert notice leave Home's first warning on the screen", async ({
  app,
  page,
}) => {
  await app.launch({ language: 'de' });
  const firstWarning = page.getByRole('button', {
    name: /^Warnstufe Orange – Regen/,
  });
  await expect(firstWarning).toBeVisible();
  await app.pressElement(/^Coimbra beobachten/);
  await app.setControls({ apiFault: 'unavailable' });

  await app.restart();

  await expect(page.getByText('Mitteilungen kommen nicht an')).toBeVisible();
  await expect(page.getByText(/^Offline – Daten von/).first()).toBeVisible();
  await expect(firstWarning).toBeInViewport({ ratio: 1 });
});
