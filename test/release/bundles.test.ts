import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, test } from 'vitest';

import { RELEASE, STORE_TEST_HOST, testSettings } from '../../dev/checks/test-build';
import { BILLING_WEBHOOK_SECRET, PUSH_GATEWAY_SECRET, SWEEP_SECRET, TEST_PASSWORD } from '../../dev/stack';
import { packages } from '../../package-lock.json';
import { PLATFORMS } from '../../tools/build/export-app';
import { spawnExpo } from '../../tools/expo-cli';
import { build, modulesIn, textsIn } from '../support/release';

/** What an operator's shell or .env may hold while they build. */
const SECRETS = {
  SUPABASE_SECRET_KEY: 'sb_secret_kept_from_the_app',
  SMTP_URL: 'smtps://mailer:kept-from-the-app@mail.example.org:465',
  PUSH_GATEWAY_SECRET,
  SWEEP_SECRET,
  BILLING_WEBHOOK_SECRET,
};
const DEMO_TEXTS = [TEST_PASSWORD, 'mariner@example.org', 'Demo trawler', 'DEMO (generated', STORE_TEST_HOST];

const PRODUCT = /^(index\.ts$|src\/|assets\/|supabase\/functions\/_shared\/domain\/)/;

function isTooling(path) {
  const folder = /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0];
  return folder ? packages[folder].dev : !PRODUCT.test(path) || /\.test\.|fake|mock/i.test(path);
}

const consoleCodeIn = (platform) =>
  modulesIn(RELEASE, platform).filter((path) => PRODUCT.test(path) && /console/i.test(path));

beforeAll(async () => {
  const { failed, stderr } = await build(SECRETS, '--output', RELEASE, '--source-maps');
  expect(failed, stderr).toBe(false);
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('holds the app, with the URL and key that it was given', () => {
    const settings = Object.values(testSettings());

    expect(modulesIn(RELEASE, platform)).toContain('src/features/sos/service/sos-service.ts');
    expect(textsIn(join(RELEASE, '_expo/static/js', platform), settings)).toEqual(settings);
  });

  test('holds no fake, tool, test or development package', () => {
    expect(modulesIn(RELEASE, platform).filter(isTooling)).toEqual([]);
    expect(modulesIn(RELEASE, platform)).toContain('src/features/plans/service/no-billing.ts');
  });
});

test('no file of the release holds a secret, a test login or demo data', () => {
  expect(textsIn(RELEASE, [...Object.values(SECRETS), ...DEMO_TEXTS])).toEqual([]);
});

test('the configuration that a phone build embeds holds no secret', async () => {
  const expo = spawnExpo(['config', '--type', 'public', '--json'], testSettings(), { env: SECRETS });
  const embedded = await text(expo.stdout);

  expect(JSON.parse(embedded).name).toBe('Vigiamar');
  expect(Object.values(SECRETS).filter((secret) => embedded.includes(secret))).toEqual([]);
});

test("the console is in the web bundle, and in neither phone's", () => {
  expect(consoleCodeIn('web')).not.toEqual([]);
  expect([...consoleCodeIn('ios'), ...consoleCodeIn('android')]).toEqual([]);
});
