import type { Page } from '@playwright/test';

import { button, row } from './controls';
import type { Translate } from './words';

/** More than 20 NM from every other test's SOS, which would otherwise alert a vessel on a trip here. */
export const OFF_NAZARE = { lat: 39.6, lon: -9.15 };

export const tripBanner = (page: Page, t: Translate) => row(page, t('trip.tracking', { duration: '' }));

export async function holdStop(page: Page, t: Translate) {
  await button(page, t('trip.stop.short')).hover();
  await page.mouse.down();
  await tripBanner(page, t).waitFor({ state: 'hidden' });
  await page.mouse.up();
}

/** Installs Playwright's clock, and makes geolocation timestamps follow it. Call it before `page` loads. */
export async function installFakeClock(page: Page) {
  await page.clock.install();
  await page.addInitScript(
    "Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() });",
  );
}
