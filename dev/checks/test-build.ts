import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from '../../tools/build/export-app';
import { PROJECT_ROOT } from '../../tools/command-line';
import type { PublicSettings } from '../../tools/public-settings';
import { fingerprint, sourceFiles } from '../fingerprint';
import { readState } from '../stack/state';

/** The tests' browser maps this name to the local stack, so one export and Metro's cache serve every port. */
export const SUPABASE_TEST_HOST = 'supabase.localhost';

const APP_SOURCES = [
  ...['index.ts', 'src', 'assets', 'public', 'supabase/functions/_shared/domain'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
];

export function testSettings(): PublicSettings {
  return {
    EXPO_PUBLIC_SUPABASE_URL: `http://${SUPABASE_TEST_HOST}`,
    // Tests that only read the bundles can run before any stack has.
    EXPO_PUBLIC_SUPABASE_KEY: readState()?.address.publishableKey ?? 'sb_publishable_unused',
  };
}

/** The folder of a web export for the local stack. It is made again only when the app has changed. */
export async function testBuild(): Promise<string> {
  const output = join(PROJECT_ROOT, '.cache/export/web');
  const settings = testSettings();
  const stamp = JSON.stringify([fingerprint(sourceFiles(...APP_SOURCES)), settings]);
  const stampFile = `${output}.json`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return output;

  console.error('Exporting the web app…');
  rmSync(stampFile, { force: true });
  await exportApp(settings, { platforms: ['web'], output });
  writeFileSync(stampFile, stamp);
  return output;
}
