import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

import { PROJECT_ROOT } from './command-line';
import type { PublicSettings } from './public-settings';

/** Starts Expo's command line with these settings. It contacts none of Expo's services. */
export function spawnExpo(args: string[], settings: PublicSettings, options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [createRequire(__filename).resolve('expo/bin/cli'), ...args], {
    ...options,
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...options.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
