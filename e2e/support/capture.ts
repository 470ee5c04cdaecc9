import { basename, join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { PROJECT_ROOT } from '../../tools/command-line';
import { DESK_SCREEN, PHONE_SCREEN } from './device';
import { findClippedText, heightOutOfView, readableText } from './page-faults';
import { SUBJECT_NAMES } from './words';

const PHONES = [PHONE_SCREEN, { width: 320, height: 568 }];
const DESKS = [DESK_SCREEN, { width: 1920, height: 1080 }];
/** Long enough for a sheet's spring and the chart's tiles after the window changes size. */
const SETTLE_MS = 450;
const TALLEST_SHOT = 4000;

const RAW_TEXT = new RegExp(
  String.raw`(?<![\w@./-])(${SUBJECT_NAMES.join('|')})(\.[a-z]\w*)+|\{\{.*?\}\}|\[object \w+\]|\b(undefined|NaN|Invalid Date|[A-Z]\w+Error)\b`,
  'g',
);

export interface CaptureOptions {
  /** Text that is meant to end in an ellipsis, such as a long name in a row. */
  mayTruncate?: RegExp;
  /** In place of the usual phone or desk sizes. */
  sizes?: { width: number; height: number }[];
}

async function seriousAxeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

async function shoot(page: Page, size: { width: number; height: number }, path: string) {
  await page.setViewportSize(size);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
}

/**
 * Saves the page as screens/LANGUAGE/FILE-NAME-WIDTH.png at each size, and the whole of it where it scrolls.
 * Faults fail the test at its end, so that one run shows them all.
 */
export async function capture(page: Page, name: string, options: CaptureOptions = {}) {
  const { project, file } = test.info();
  const stem = join(PROJECT_ROOT, 'screens', project.name, `${basename(file, '.ts')}-${name}`);
  const before = page.viewportSize() ?? PHONE_SCREEN;
  const { mayTruncate, sizes = before.width > PHONE_SCREEN.width ? DESKS : PHONES } = options;
  const narrowest = Math.min(...sizes.map(({ width }) => width));

  for (const { width, height } of sizes) {
    await shoot(page, { width, height }, `${stem}-${width}.png`);
    const clipped = (await page.evaluate(findClippedText)).filter(({ text }) => !mayTruncate?.test(text));
    const faults = clipped.map(({ text, how }) => `"${text}" ${how}`);
    expect.soft(faults, `clipped text in ${name} at ${width}`).toEqual([]);

    const more = width === narrowest ? await page.evaluate(heightOutOfView) : 0;
    if (more > 0) {
      await shoot(
        page,
        { width, height: Math.min(height + more, TALLEST_SHOT) },
        `${stem}-${width}-whole.png`,
      );
    }
  }
  await page.setViewportSize(before);

  const raw = (await page.evaluate(readableText)).match(RAW_TEXT) ?? [];
  expect.soft([...raw], `raw keys or values in ${name}`).toEqual([]);
  expect.soft(await seriousAxeFindings(page), `axe findings in ${name}`).toEqual([]);
}
