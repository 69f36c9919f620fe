import { expect, test } from './support/fixtures';

test('a new user reaches Home and sees the first warning without scrolling', async ({
  app,
  page,
}) => {
  await app.launch({ isFreshInstall: true, locationPermission: 'denied' });
  await app.pressElement('Continue');
  await app.pressElement('Use my location');
  await page.getByRole('textbox').fill('coimbra');
  await app.pressElement('Coimbra, Coimbra district');

  await app.pressElement('Allow notifications');

  await expect(
    page.getByRole('button', { name: /^Orange warning – Rain/ }),
  ).toBeInViewport({ ratio: 1 });
});

for (const providerFault of ['unavailable', 'empty'] as const) {
  test(`the warnings stay when the providers are ${providerFault}`, async ({
    app,
    page,
  }) => {
    await app.setControls({ providerFault });

    await app.launch();

    await expect(
      page.getByRole('button', { name: /^Red warning – Rain/ }),
    ).toBeVisible();
  });
}

test('a server slower than the timeout gives the cached warnings and the offline banner', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByText('Active warnings')).toBeVisible();
  await app.setControls({ apiFault: 'delay' });

  await app.restart();

  await expect(page.getByText(/^Offline – data from/)).toBeVisible();
  await expect(page.getByText('Active warnings')).toBeVisible();
});

test("the preview's controls change the app in its frame", async ({
  app,
  page,
  backend,
}) => {
  await app.launch();
  await page.goto(`${process.env.PREVIEW_URL}?apiUrl=${backend.apiUrl}`);
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('Active warnings')).toBeVisible();

  await page.getByLabel('Connection').selectOption('offline');

  await expect(phone.getByText(/^Offline – data from/)).toBeVisible();
});
