import { LANGUAGES } from '@domain/language';
import { defineConfig } from '@playwright/test';

import type { Options } from './e2e/support/fixtures';
import shared from './playwright.config';

export default defineConfig<Options>(shared, {
  testDir: 'e2e/screens',
  testMatch: '*.ts',
  timeout: 600_000,
  projects: LANGUAGES.map((language) => ({ name: language, use: { language } })),
});
