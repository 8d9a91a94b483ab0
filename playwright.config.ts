import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/server/findChromium';

const port = process.env.PREVIEW_PORT ?? '8181';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'flows', testMatch: '**/*.spec.ts' },
    { name: 'accessibility', testMatch: '**/*.scenes.ts' },
  ],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  // The first test also waits for Metro to build the bundle, which is slow on two cores.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    navigationTimeout: 200_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node scripts/runExpo.js start dev --web --localhost --port ${port}`,
    cwd: __dirname,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
