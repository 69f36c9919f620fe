import { expect, test } from './support/fixtures';

test('acceptance 9: offline, a message becomes failed and Retry resends it', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressElement('Assistant');
  await app.setOnline(false);
  await page.getByRole('textbox').fill('any warnings?');
  await app.pressElement('Send');
  await expect(page.getByText('Failed to send')).toBeVisible();

  await app.setOnline(true);
  await app.pressElement('Retry');

  await expect(page.getByText('Warnings for Coimbra:')).toBeVisible();
});

test('Explain gives the meaning of the attached warning', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressElement(/^Orange warning – Rain/);
  await app.pressElement('Explain');

  await app.pressElement('What does this mean?');

  await expect(
    page.getByText(/Moderate to high risk\. In force until/),
  ).toBeInViewport();
});

test('after a long answer, the 112 button of an emergency is in view', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressElement('Assistant');
  await page.getByRole('textbox').fill('how do I treat a burn?');
  await app.pressElement('Send');
  await expect(page.getByText('Call 112 if:')).toBeVisible();

  await page.getByRole('textbox').fill('the wildfire has reached our house');
  await app.pressElement('Send');

  await expect(page.getByText(/Say where you are/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Call 112' }).last(),
  ).toBeInViewport({ ratio: 1 });
});
