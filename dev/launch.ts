import { once } from 'node:events';

import { Command } from 'commander';

import { loadSettingsFile, runCommand } from '../tools/command-line';
import { type PublicSettings, readPublicSettings } from '../tools/public-settings';
import { startAppServer } from './app-server';
import { fakeStoreSettings, storeUrl } from './billing/remote';
import { seedCast } from './demo/cast';
import { DEMO_STEPS } from './demo/steps';
import { interruption } from './interruption';
import { serveMessages } from './messages/server';
import { localSupabase, TEST_PASSWORD } from './stack';
import { startStack } from './stack/lifecycle';
import { DEMO_BASE_PORT, localUrl, ports } from './stack/ports';
import { startSweepTimer, type Stop } from './stack/timers';

const stops: Stop[] = [];

function stopAtEnd(stop: Stop | void): void {
  if (stop) stops.unshift(stop);
  interruption.throwIfAborted();
}

/** The server that `.env` names, unless that is the local one, as it is for running `npm run ops` on the demo. */
function ownServer(): PublicSettings | null {
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const key = process.env.EXPO_PUBLIC_SUPABASE_KEY;
  return (url || key) && url !== localUrl(ports().supabase) ? readPublicSettings(process.env) : null;
}

async function startLocalServer(reset: boolean): Promise<PublicSettings> {
  stopAtEnd((await startStack({ wipe: reset ? 'always' : 'never' })).stop);
  const { url, publishableKey } = localSupabase();
  return { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_KEY: publishableKey, ...fakeStoreSettings() };
}

/** Seeds and runs the demo, and gives the directions to it. */
async function startDemo(): Promise<string> {
  const cast = await seedCast();
  for (const step of DEMO_STEPS) stopAtEnd(await step(cast));
  stopAtEnd(await startSweepTimer());
  stopAtEnd((await serveMessages()).close);

  const { app, messages } = ports();
  const { url, secretKey } = localSupabase();
  // A browser keeps one sign-in for each host name.
  const rows = [
    ['App', localUrl(app), cast.mariner.email],
    ['Family', `http://family.localhost:${app}`, cast.family.email],
    ['Nearby vessel', `http://vessel.localhost:${app}`, cast.vessel.email],
    ['Console', `${localUrl(app)}/console`, cast.operator.email],
    ['Messages', localUrl(messages), 'pushes, mail and sign-in codes'],
    ['Fake store', storeUrl(), 'makes purchases cancel, fail or lapse'],
  ];
  return [
    ...rows.map(([name, address, note]) => `  ${name.padEnd(15)}${address.padEnd(33)}${note}`),
    `\nThe demo accounts' password is ${TEST_PASSWORD}`,
    `For npm run ops: EXPO_PUBLIC_SUPABASE_URL=${url} SUPABASE_SECRET_KEY=${secretKey}`,
  ].join('\n');
}

function directionsFor({ EXPO_PUBLIC_SUPABASE_URL: server }: PublicSettings): string {
  const app = localUrl(ports().app);
  return `  App      ${app}\n  Console  ${app}/console\n  Server   ${server}`;
}

async function launch({ reset = false }: { reset?: boolean }): Promise<void> {
  loadSettingsFile();
  process.env.VIGIAMAR_PORT ||= String(DEMO_BASE_PORT);
  const interrupted = once(interruption, 'abort');
  const own = ownServer();
  try {
    const metro = await startAppServer(own ?? (await startLocalServer(reset)));
    stopAtEnd(metro.stop);
    console.log('Bundling the app, which takes a minute the first time…');
    const starting = [own ? directionsFor(own) : startDemo(), metro.ready()];
    // Both settle first, so that nothing is still starting when a failure stops the rest.
    await Promise.allSettled(starting);
    const [directions] = await Promise.all(starting);
    console.log(`\nVigiamar is running. Ctrl-C stops it.\n\n${directions}\n`);
    await Promise.race([interrupted, metro.exited]);
  } catch (error) {
    if (!interruption.aborted) throw error;
  } finally {
    for (const stop of stops) await stop();
  }
}

const program = new Command('npm run dev --')
  .description(
    'Serve the app and the console, with a local server and demo accounts unless .env names a server.',
  )
  .option('--reset', "empty the local server's database first")
  .action(launch);

runCommand(async () => void (await program.parseAsync()));
