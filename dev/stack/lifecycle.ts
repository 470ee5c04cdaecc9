import { serveStore } from '../billing/server';
import { serviceClient } from './clients';
import { closeDatabase } from './database';
import { writeFunctionSettings } from './function-settings';
import { localUrl, ports } from './ports';
import { startSenders } from './senders/server';
import { currentSources, forgetDatabase, readState, writeState } from './state';
import { findSupabaseCli } from './supabase-cli';
import { until } from './until';

/** The first start downloads the functions' packages. */
const START_TIMEOUT_MS = 180_000;

export interface StackOptions {
  /**
   * When to empty the database, besides when a migration that it has already run was edited.
   * `if-stopped` keeps the data of a stack that `npm run stack -- up` left running.
   */
  wipe: 'always' | 'if-stopped' | 'never';
}

export interface RunningStack {
  /** Stops what this call started. A Supabase that was already running is left so. */
  stop(): Promise<void>;
}

/** The gateway answers 5xx until the functions have loaded, and after that 404 for an unknown one. */
async function functionsAnswer(): Promise<boolean> {
  const url = `${localUrl(ports().supabase)}/functions/v1/unknown`;
  return fetch(url, { method: 'HEAD' }).then(
    (reply) => reply.status < 500,
    () => false,
  );
}

/** Brings the local Supabase in line with the checkout, doing no more than what has changed calls for. */
export async function startSupabase({ wipe }: StackOptions): Promise<RunningStack> {
  const [cli, wasRunning] = await Promise.all([findSupabaseCli(), functionsAnswer()]);
  const stop = wasRunning ? async (): Promise<void> => undefined : cli.stop;
  writeFunctionSettings(cli.hostFromFunctions);

  const before = readState();
  const sources = currentSources();
  const onlyAdded = before?.migrations.every((hash, index) => hash === sources.migrations[index]);
  const mustWipe = wipe === 'always' || (wipe === 'if-stopped' && !wasRunning) || !onlyAdded;
  const unchanged =
    before?.functions === sources.functions && before.migrations.length === sources.migrations.length;
  if (wasRunning && unchanged && !mustWipe) return { stop };

  console.error(`Starting Supabase${mustWipe ? ' on an empty database' : ''}…`);
  try {
    if (mustWipe) forgetDatabase();
    await (mustWipe ? cli.reset() : cli.start());
    await until('the functions to load', functionsAnswer, START_TIMEOUT_MS);
    writeState({ ...sources, address: await cli.address() });
    // The Docker-free CLI sets up its roles on the first query, and two first queries at once collide.
    await serviceClient().from('profiles').select('id').limit(1).throwOnError();
  } catch (error) {
    await cli.stop();
    throw error;
  }
  return { stop };
}

/** Supabase, with the SMTP server and the push fake that its functions send to, and the fake store. */
export async function startStack(options: StackOptions): Promise<RunningStack> {
  const { bindAddress } = await findSupabaseCli();
  // The senders' ports are taken first, so that a second run is refused before it can wipe the first's data.
  const senders = await startSenders(bindAddress);
  const stops = [senders.stop];
  async function stop(): Promise<void> {
    await closeDatabase();
    await Promise.all(stops.map((stopPart) => stopPart()));
  }
  try {
    stops.push((await serveStore()).close);
    stops.push((await startSupabase(options)).stop);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
