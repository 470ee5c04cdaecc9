import { execFile } from 'node:child_process';

import { localSupabase } from '../../dev/stack/state';
import { PROJECT_ROOT } from '../../tools/command-line';

/** Runs the operator's command line with exactly these server settings, whatever `.env` holds. */
export function runOpsWith({ url = '', secretKey = '' }, ...args: string[]) {
  const env = {
    ...process.env,
    INIT_CWD: PROJECT_ROOT,
    EXPO_PUBLIC_SUPABASE_URL: url,
    SUPABASE_SECRET_KEY: secretKey,
  };
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const command = ['--require', 'tsx/cjs', 'tools/ops/main.ts', ...args];
    execFile(
      process.execPath,
      command,
      { cwd: PROJECT_ROOT, env, maxBuffer: Infinity },
      (error, stdout, stderr) => resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** Runs the operator's command line against the local stack. */
export const runOps = (...args: string[]) => runOpsWith(localSupabase(), ...args);
