import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { PROJECT_ROOT } from '../../tools/command-line';
import { fingerprint, sourceFiles } from '../fingerprint';
import { assertLoopback, ports } from './ports';
import type { SupabaseAddress } from './supabase-cli';

export interface Sources {
  /** A hash of each migration, in order. */
  migrations: string[];
  /** One hash of the functions, their settings and config.toml. */
  functions: string;
}

/** What the local Supabase was last started with. Test workers read its address from here. */
export interface StackState extends Sources {
  address: SupabaseAddress;
}

const stateFile = (): string => join(PROJECT_ROOT, '.cache/stack', `${ports().supabase}.json`);

export function readState(): StackState | null {
  return existsSync(stateFile()) ? JSON.parse(readFileSync(stateFile(), 'utf8')) : null;
}

export function writeState(state: StackState): void {
  mkdirSync(dirname(stateFile()), { recursive: true });
  writeFileSync(stateFile(), JSON.stringify(state));
}

/** Makes the next start rebuild the database. The keys stay, since Metro's cache depends on them. */
export function forgetDatabase(): void {
  const state = readState();
  if (state) writeState({ ...state, migrations: ['unknown'] });
}

/** The local Supabase's address and keys. Every helper gets them here, so none can reach another server. */
export function localSupabase(): SupabaseAddress {
  const address = readState()?.address;
  if (!address) throw new Error('Start the local stack first, with `npm run stack -- up`.');
  assertLoopback(address.url);
  assertLoopback(address.databaseUrl);
  return address;
}

export function currentSources(): Sources {
  return {
    migrations: sourceFiles('supabase/migrations').map((file) => fingerprint([file])),
    functions: fingerprint(sourceFiles('supabase/functions', 'supabase/config.toml')),
  };
}
