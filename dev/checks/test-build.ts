import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from '../../tools/build/export-app';
import { PROJECT_ROOT } from '../../tools/command-line';
import { fingerprint, sourceFiles } from '../fingerprint';
import { readState } from '../stack/state';

/** The tests' browser maps this name to the local stack, so one export and Metro's cache serve every port. */
export const SUPABASE_TEST_HOST = 'supabase.localhost';

const TARGETS = { web: ['web'], phones: ['ios', 'android'] } as const;

const APP_SOURCES = [
  ...['index.ts', 'src', 'assets', 'public', 'supabase/functions/_shared/domain'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
];

/** The folder of a release export for the local stack. It is made again only when the app has changed. */
export async function testBuild(target: keyof typeof TARGETS): Promise<string> {
  const output = join(PROJECT_ROOT, '.cache/export', target);
  const settings = {
    EXPO_PUBLIC_SUPABASE_URL: `http://${SUPABASE_TEST_HOST}`,
    // Tests that only read the bundles can run before any stack has.
    EXPO_PUBLIC_SUPABASE_KEY: readState()?.address.publishableKey ?? 'sb_publishable_unused',
  };
  const stamp = JSON.stringify([fingerprint(sourceFiles(...APP_SOURCES)), settings]);
  const stampFile = `${output}.json`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return output;

  console.error(`Exporting the app for ${target}…`);
  rmSync(stampFile, { force: true });
  await exportApp(settings, { platforms: TARGETS[target], output, sourceMaps: true });
  writeFileSync(stampFile, stamp);
  return output;
}
