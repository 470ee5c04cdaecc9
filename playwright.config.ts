import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/checks/chromium';
import { localUrl, ports } from './dev/stack/ports';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: '.cache/playwright',
  globalSetup: './e2e/support/serve-app.ts',
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // Tests share one server. `npm test` raises this for those that are not tagged @alone.
  workers: 1,
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: localUrl(ports().app),
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
