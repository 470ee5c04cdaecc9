import { expect, type Page } from '@playwright/test';

import { button } from './controls';
import type { Translate } from './words';

export async function closeSheet(page: Page, t: Translate) {
  await button(page, t('common.close')).click();
  await expect(button(page, t('common.close'))).toBeHidden();
}

export async function showLayer(page: Page, t: Translate, layer: string) {
  await button(page, t('sea.title')).click();
  await page.getByRole('radio', { name: t(`sea.layers.${layer}`), exact: true }).click();
  await closeSheet(page, t);
}

/** A little west of the boat. */
export const tapTheSea = (page: Page) => page.mouse.click(110, 390);

/** What the chart has drawn of a layer, as one text. Empty while nothing of it shows. */
export const drawn = (page: Page, layer: string) =>
  page.locator(`.chart-tiles-${layer} canvas`).evaluateAll((tiles: HTMLCanvasElement[]) =>
    tiles
      .filter((tile) =>
        new Uint32Array(tile.getContext('2d')!.getImageData(0, 0, tile.width, tile.height).data.buffer).some(
          Boolean,
        ),
      )
      .map((tile) => tile.toDataURL().slice(-40))
      .sort()
      .join(),
  );

export async function expectDrawn(page: Page, layer: string) {
  await expect.poll(() => drawn(page, layer)).not.toBe('');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** No server, while the app itself can still be loaded, as on a phone. Gives the way to get the signal back. */
export async function loseSignal(page: Page) {
  const server = /\/(rest|functions|auth)\/v1\//;
  await page.route(server, (route) => route.abort());
  return () => page.unroute(server);
}
