import { startBackend, type Backend } from '@farol/dev/backend/startBackend';
import { DEFAULT_CONTROLS } from '@farol/dev/controls';
import { listFeedStates } from '@farol/server/src/feeds/feedState';
import { FEEDS } from '@farol/server/src/registry';
import { createTemporaryDatabase } from '@farol/server/test/temporaryDatabase';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { AppDriver } from './AppDriver';

interface WorkerFixtures {
  captureDirectory: string | undefined;
  /** The fixture server and the real API, worker and PostgreSQL, with every feed read once. */
  backend: Backend;
}

const FIRST_READ_TIMEOUT_MS = 90_000;

export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  captureDirectory: [undefined, { scope: 'worker', option: true }],

  backend: [
    async ({ captureDirectory }, provide) => {
      const database = await createTemporaryDatabase();
      const backend = await startBackend({
        settings: { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error' },
        captureDirectory,
      });
      await expect
        .poll(() => listFeedStates(backend.context.database), {
          timeout: FIRST_READ_TIMEOUT_MS,
        })
        .toHaveLength(FEEDS.length);
      await provide(backend);
      await backend.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async app({ page, backend }, provide) {
    const uncaughtErrors: Error[] = [];
    const recordError = (error: Error): number => uncaughtErrors.push(error);
    page.on('pageerror', recordError);
    const app = new AppDriver(page, backend.apiUrl);
    await app.setControls(DEFAULT_CONTROLS);
    await provide(app);
    page.off('pageerror', recordError);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** For many short tests: a page that has compiled the bundle launches faster. `app.launch` still clears its storage. */
export const sharedPageTest = test.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, provide) => {
      const page = await browser.newPage();
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: ({ sharedPage }, provide) => provide(sharedPage),
});

export { expect };
