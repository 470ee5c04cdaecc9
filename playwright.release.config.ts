import { defineConfig } from '@playwright/test';

import browserTests from './playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: 'test/release',
  globalSetup: './test/release/serve-release.ts',
});
