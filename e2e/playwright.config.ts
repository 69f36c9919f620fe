import 'dotenv/config';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

export default defineConfig({
  globalSetup: require.resolve('./support/servePreview'),
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  projects: [
    {
      name: 'scenarios',
      testMatch: '*.spec.ts',
      testIgnore: '*.captures.spec.ts',
    },
    { name: 'captures', testMatch: '*.captures.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    actionTimeout: 20_000,
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu'],
    },
  },
});
