import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { productIdSchema } from '@domain/subscription';
import { z } from 'zod';

import { sql } from '../stack/database';
import { listen, type Listening } from '../stack/listen';
import { ports } from '../stack/ports';
import { CHANGES, FakeStore, MODES } from './store';

async function overview(store: FakeStore, account: string): Promise<object> {
  const buyers = await sql('select id, email from profiles where id = any ($1)', [
    [...store.subscriptions.keys()],
  ]);
  const subscriptions = buyers.map(({ id, email }) => ({ ...store.subscriptions.get(id), email }));
  return { modes: MODES, mode: store.modeOf(account), changes: CHANGES, subscriptions };
}

/** Answers `POST /ACCOUNT/ACTION/VALUE`. */
async function act(store: FakeStore, path: string): Promise<unknown> {
  const [, account, action, value] = path.split('/');
  switch (action) {
    case 'products':
      return store.products();
    case 'entitlement':
      return store.entitlement(account);
    case 'purchase':
      return store.purchase(account, productIdSchema.parse(value));
    case 'restore':
      return store.restore(account);
    case 'change':
      return store.change(account, z.enum(CHANGES).parse(value));
    case 'mode':
      return void store.modes.set(account, z.enum(MODES).parse(value));
    case 'overview':
      return overview(store, account);
    default:
      throw new Error(`The store has no action ${action}.`);
  }
}

/** Serves the fake store, and the page that controls it. */
export function serveStore(): Promise<Listening> {
  const store = new FakeStore();
  const server = createServer(async ({ method, url = '' }, response) => {
    response.setHeader('access-control-allow-origin', '*');
    try {
      if (method === 'POST') response.end(JSON.stringify((await act(store, url)) ?? null));
      else response.setHeader('content-type', 'text/html').end(await readFile(join(__dirname, 'page.html')));
    } catch (error) {
      response.writeHead(500).end((error as Error).message);
    }
  });
  return listen(server, ports().store);
}
