import path from 'node:path';
import { openScreenState, SCREEN_STATES } from './support/catalogue';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');

const SCREENSHOTS = [
  ['home.png', 'Home, wildfire', 'light'],
  ['risk-map.png', 'Map, fire risk', 'light'],
  ['first-aid.png', 'Guided first aid, metronome', 'light'],
  ['nearby.png', 'Nearby, hospitals', 'light'],
  ['emergency.png', 'Emergency', 'dark'],
  ['compass.png', 'Compass, destination', 'dark'],
] as const;

test.use({ viewport: { width: 390, height: 780 }, deviceScaleFactor: 1.5 });

for (const [fileName, stateName, colorScheme] of SCREENSHOTS) {
  test(`write ${fileName}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await openScreenState(SCREEN_STATES[stateName], {
      app,
      page,
      language: 'en',
    });
    // The preview's map draws its coastline after a download.
    for (const map of await page
      .getByTestId('map')
      .filter({ visible: true })
      .all()) {
      await map.locator('svg > g > path:not([fill="none"])').first().waitFor();
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  });
}
