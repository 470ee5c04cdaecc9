import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from '../../tools/build/export-app';
import { PROJECT_ROOT } from '../../tools/command-line';
import type { PublicSettings } from '../../tools/public-settings';
import { fakeStoreSettings } from '../billing/remote';
import { fingerprint, sourceFiles } from '../fingerprint';
import { readState } from '../stack/state';

/** The tests' browser maps these names to the local stack, so one export and Metro's cache serve every port. */
export const SUPABASE_TEST_HOST = 'supabase.localhost';
export const STORE_TEST_HOST = 'store.localhost';

/** Where the release's own tests export it. */
export const RELEASE = join(PROJECT_ROOT, '.cache/export/release');

const APP_SOURCES = [
  ...['index.ts', 'src', 'assets', 'public', 'supabase/functions/_shared/domain', 'dev/billing'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
];

export function testSettings(): PublicSettings {
  return {
    EXPO_PUBLIC_SUPABASE_URL: `http://${SUPABASE_TEST_HOST}`,
    // Tests that only read the bundles can run before any stack has.
    EXPO_PUBLIC_SUPABASE_KEY: readState()?.address.publishableKey ?? 'sb_publishable_unused',
  };
}

/** The folder of a web export for the local stack and the fake store, made again only when the app changes. */
export async function testBuild(): Promise<string> {
  const output = join(PROJECT_ROOT, '.cache/export/web');
  const settings = { ...testSettings(), ...fakeStoreSettings(`http://${STORE_TEST_HOST}`) };
  const stamp = JSON.stringify([fingerprint(sourceFiles(...APP_SOURCES)), settings]);
  const stampFile = `${output}.json`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return output;

  console.error('Exporting the web app…');
  rmSync(stampFile, { force: true });
  await exportApp(settings, { platforms: ['web'], output });
  writeFileSync(stampFile, stamp);
  return output;
}
