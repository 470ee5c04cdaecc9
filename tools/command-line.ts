import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '..');

/** Adds the settings in `.env` to the environment. Those already in the environment win. */
export function loadSettingsFile(): void {
  const file = join(PROJECT_ROOT, '.env');
  if (existsSync(file)) process.loadEnvFile(file);
}

/** Runs a command, and reports its failure as the error's one sentence (with the stack under DEBUG=1). */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const message = (error as { message?: string } | null)?.message;
    console.error(message && !process.env.DEBUG ? message : error);
    process.exitCode = 1;
  });
}
