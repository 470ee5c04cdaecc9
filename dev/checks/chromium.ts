import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { STORE_TEST_HOST, SUPABASE_TEST_HOST } from './test-build';
import { LOOPBACK, ports } from '../stack/ports';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const onPath = NAMES.flatMap((name) =>
  (process.env.PATH ?? '').split(delimiter).map((bin: string) => join(bin, name)),
);

const HOST_RULES = [
  `MAP ${SUPABASE_TEST_HOST} ${LOOPBACK}:${ports().supabase}`,
  `MAP ${STORE_TEST_HOST} ${LOOPBACK}:${ports().store}`,
  // No other name resolves, so a page that needed an outside host would fail its test.
  'MAP * ~NOTFOUND',
  `EXCLUDE ${LOOPBACK}`,
];

const DISABLED_FEATURES = [
  // Even headless, Chromium renders the address bar's popups in each context, at about 1 s of CPU a context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so these repeat the defaults that Playwright relies on.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'PaintHolding',
];

export const launchOptions = {
  executablePath: (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find(existsSync),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    `--host-resolver-rules=${HOST_RULES.join(', ')}`,
  ],
};

export function requireChromium(): void {
  if (!launchOptions.executablePath) {
    throw new Error('Install Chromium and put it on PATH, or set CHROMIUM_PATH to the browser.');
  }
}
