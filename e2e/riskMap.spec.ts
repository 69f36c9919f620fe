import { expect, test } from './support/fixtures';

test('a fire near Coimbra opens from Home with its responders', async ({
  app,
  page,
}) => {
  await app.setControls({ scenario: 'wildfire' });
  await app.launch();

  await app.pressElement(/^Wildfire, In progress.*Ceira, Coimbra/);

  await expect(page.getByText('186', { exact: true })).toBeVisible();
});

test('switching to the fire risk layer recolours the existing polygons', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressElement('Map', 'tab');
  const polygon = await page
    .getByTestId('map-polygons')
    .locator('path')
    .first()
    .elementHandle();
  const warningColor = await polygon?.getAttribute('fill');

  await app.pressElement('Fire risk', 'checkbox');

  await expect.poll(() => polygon?.getAttribute('fill')).not.toBe(warningColor);
});

test('tapping a municipality on the map lists its warnings', async ({
  app,
  page,
}) => {
  await app.launch({ municipalityCode: '0805' });
  await app.pressElement('Map', 'tab');
  await expect(page.getByTestId('map-polygons')).toBeVisible();
  await app.pressElement('Go to my position');

  await page.getByTestId('map').getByText('Penacova').click();

  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /^Red warning – Rain, Coimbra/ }),
  ).toBeVisible();
});

test('after an offline restart, the list has the stored floods', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByText('No fires reported')).toBeVisible();
  await app.restart({ isOnline: false });
  await app.pressElement('Map', 'tab');

  await app.pressElement('Fires and floods', 'radio');

  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Flood,/ })).toHaveCount(3);
});

test('a pressed chip scrolls to the centre of its row', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressElement('Map', 'tab');
  await app.pressElement('Show list');

  await app.pressElement('Fires and floods', 'radio');

  await expect
    .poll(() =>
      page.getByRole('radio', { name: 'Fires and floods' }).evaluate(chip => {
        const { x, width } = chip.getBoundingClientRect();
        return Math.abs(x + width / 2 - window.innerWidth / 2);
      }),
    )
    .toBeLessThan(2);
});

test('offline, Home shows the nearest fire and the first warning without scrolling', async ({
  app,
  page,
}) => {
  const fireNotice = page.getByRole('button', { name: /^Wildfire · / });
  const warningCard = page.getByRole('button', { name: /^Orange warning/ });
  await app.setControls({ scenario: 'wildfire' });
  await app.launch();
  await fireNotice.waitFor();
  await warningCard.waitFor();

  await app.setOnline(false);
  await app.waitForText('Offline');

  await expect(fireNotice).toBeInViewport({ ratio: 1 });
  await expect(warningCard).toBeInViewport({ ratio: 1 });
});
