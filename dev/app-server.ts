import { once } from 'node:events';
import { createServer } from 'node:net';

import { spawnExpo } from '../tools/expo-cli';
import type { PublicSettings } from '../tools/public-settings';
import { interruption } from './interruption';
import { listen } from './stack/listen';
import { localUrl, ports } from './stack/ports';
import { until } from './stack/until';

export interface AppServer {
  /** Settles once the first bundle is built, so that the first page opens at once. */
  ready(): Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Metro, serving the app and the console with fast refresh. */
export async function startAppServer(settings: PublicSettings): Promise<AppServer> {
  const port = ports().app;
  // Given a port that is taken, Expo skips its server and carries on.
  await (await listen(createServer(), port)).close();

  const metro = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], settings, {
    stdio: ['ignore', 'ignore', 'inherit'],
    // Expo listens on "localhost", which some systems would make IPv6 alone.
    env: {
      ...process.env,
      BROWSER: 'none',
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
  });
  const exited = once(metro, 'exit');
  const load = async (path: string): Promise<string> =>
    (await fetch(localUrl(port) + path, { signal: interruption })).text();

  return {
    exited,
    async ready() {
      const page = await until(
        'Metro to start',
        () => {
          interruption.throwIfAborted();
          if (metro.exitCode !== null)
            throw new Error('Metro stopped: fix the error above and run this again.');
          return load('/').catch(() => null);
        },
        120_000,
      );
      await load(/<script src="([^"]+)"/.exec(page)?.[1] ?? '/');
    },
    async stop() {
      metro.kill();
      await exited;
    },
  };
}
