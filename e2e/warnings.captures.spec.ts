import { expect, test } from './support/fixtures';

test.use({
  captureDirectory: process.env.CAPTURE_DIRECTORY,
  timezoneId: 'Asia/Tokyo',
});

test('with the 21 November captures, Home in Coimbra shows orange rain as active and red rain as upcoming', async ({
  app,
  page,
}) => {
  await app.launch();

  await expect(page.getByRole('main')).toMatchAriaSnapshot(`
    - heading "Active warnings"
    - button /^Orange warning – Rain, Coimbra, until .*Lisbon time.* IPMA · Official · .*\\d\\d:\\d\\d/
    - heading "Upcoming warnings"
    - button /^Red warning – Rain, Coimbra, .* IPMA · Official · .*\\d\\d:\\d\\d/
  `);
});
