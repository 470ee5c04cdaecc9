import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

import { requireChromium } from '../../dev/checks/chromium';
import { testBuild } from '../../dev/checks/test-build';
import { startStack } from '../../dev/stack/lifecycle';
import { listen } from '../../dev/stack/listen';
import { clearTheSea } from '../../dev/stack/people';
import { ports } from '../../dev/stack/ports';

/** Serves an export as an operator would: plain files, copied out of the checkout. */
export async function serveExport(build = testBuild) {
  const built = await build();
  const site = mkdtempSync(join(tmpdir(), 'vigiamar-site-'));
  cpSync(built, site, { recursive: true });
  const server = await listen(createServer(sirv(site, { single: true, etag: true })), ports().app);
  return () => server.close().then(() => rmSync(site, { recursive: true }));
}

export async function serveWithStack(build: () => Promise<string>) {
  requireChromium();
  const stack = await startStack({ wipe: 'if-stopped' });
  // The server tests leave hundreds of open alerts, which would slow every sweep and console poll.
  await clearTheSea();
  const stopServing = await serveExport(build).catch(async (error) => {
    await stack.stop();
    throw error;
  });
  return () => Promise.all([stopServing(), stack.stop()]);
}

export default () => serveWithStack(testBuild);
