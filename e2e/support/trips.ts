import type { Page } from '@playwright/test';

import { button, row } from './controls';
import type { Translate } from './words';

export const tripBanner = (page: Page, t: Translate) => row(page, t('trip.tracking', { duration: '' }));

export async function holdStop(page: Page, t: Translate) {
  await button(page, t('trip.stop.short')).hover();
  await page.mouse.down();
  await tripBanner(page, t).waitFor({ state: 'hidden' });
  await page.mouse.up();
}
