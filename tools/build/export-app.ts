import { once } from 'node:events';

import { spawnExpo } from '../expo-cli';
import type { PublicSettings } from '../public-settings';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
type Platform = (typeof PLATFORMS)[number];

export interface ExportOptions {
  platforms: readonly Platform[];
  output: string;
  sourceMaps?: boolean;
}

/** Hermes's compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export async function exportApp(settings: PublicSettings, options: ExportOptions): Promise<void> {
  const args = [
    ...['export', '--output-dir', options.output],
    ...options.platforms.flatMap((platform) => ['--platform', platform]),
    ...(options.sourceMaps ? ['--source-maps', 'external'] : []),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  const expo = spawnExpo(args, settings, { stdio: ['ignore', 'ignore', 'inherit'] });
  const [status] = await once(expo, 'exit');
  if (status !== 0) throw new Error('The app could not be bundled: fix the error above and run this again.');
}
