import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const getResultCards = (page: Page) =>
  page.getByRole('button', { name: /\d\sk?m, / });

async function listDistancesKm(page: Page): Promise<number[]> {
  await expect(getResultCards(page).nth(2)).toBeAttached();
  const pills = await getResultCards(page)
    .getByText(/^[\d.]+\sk?m$/)
    .allTextContents();
  return pills.map(text => parseFloat(text) / (text.endsWith('km') ? 1 : 1000));
}

test('acceptance 6: with location denied, a point on the map gives results sorted by distance', async ({
  app,
  page,
}) => {
  await app.launch({ locationPermission: 'denied' });
  await app.pressElement('Nearby', 'tab');

  await page.getByTestId('map').click();
  await app.pressElement('Use this point');
  await app.pressElement('Pharmacies', 'radio');

  const distancesKm = await listDistancesKm(page);
  expect(distancesKm).toEqual(
    [...distancesKm].sort((first, second) => first - second),
  );
});

test('acceptance 7: the petrol-station filter lists only chargers at petrol stations', async ({
  app,
  page,
}) => {
  const otherChargers = getResultCards(page).filter({
    hasNotText: 'Petrol station',
  });
  await app.launch();
  await app.pressElement('Nearby', 'tab');
  await app.pressElement('EV charging', 'radio');
  await expect(otherChargers.first()).toBeAttached();

  await app.pressElement('Petrol station', 'checkbox');

  await expect(otherChargers).toHaveCount(0);
  await expect(getResultCards(page).first()).toBeVisible();
});

test('acceptance 8: saving, renaming and deleting a place each persist after a restart', async ({
  app,
  page,
}) => {
  async function restartOnSavedTab() {
    await app.restart();
    await app.pressElement('Saved', 'tab');
  }
  await app.launch();
  await app.pressElement('Nearby', 'tab');
  await getResultCards(page).first().click();

  await app.pressElement('Save');
  await restartOnSavedTab();
  await app.pressElement('Edit Hospitais da Universidade de Coimbra');
  await page.getByRole('textbox', { name: 'Name' }).fill('My hospital');
  await app.pressElement('Save');
  await restartOnSavedTab();
  await app.pressElement('Edit My hospital');
  await app.pressElement('Delete');
  await restartOnSavedTab();

  await expect(page.getByText('No saved places')).toBeVisible();
});

test('places downloaded on the mainland are found offline on Corvo', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.waitForFunction(() =>
    localStorage.getItem('farol.cache.places/ev'),
  );

  await app.restart({
    isOnline: false,
    coordinates: { lat: 39.68, lon: -31.11 },
  });
  await app.pressElement('Nearby', 'tab');

  await expect(getResultCards(page).first()).toContainText(
    'Centro de Saúde do Corvo',
  );
});
