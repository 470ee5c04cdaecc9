import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { listen } from '../stack/listen';
import { until } from '../stack/until';
import { SATELLITE_LINK, startFaultProxy } from './fault-proxy';

let received, server, link, now, alarms;

beforeEach(async () => {
  [received, now, alarms] = [[], 0, []];
  server = await listen(
    createServer(async (request, response) => {
      received.push(await text(request));
      response.end('{"stored":true}');
    }),
  );
  const after = (delayMs, ring) => {
    alarms.push({ dueAt: now + delayMs, ring });
    return () => undefined;
  };
  link = await startFaultProxy({ target: server.url, clock: { now: () => now, after } });
});
afterEach(() => Promise.all([link.close(), server.close()]));

const send = (body, path = '/alerts', signal = undefined) =>
  fetch(link.url + path, { method: 'POST', body, signal }).then(
    async (reply) => `${reply.status} ${await reply.text().catch(() => 'cut')}`,
    () => 'failed',
  );

async function ringNextAlarm() {
  const alarm = await until('an alarm', () => alarms.shift());
  now = alarm.dueAt;
  alarm.ring();
}

test.each([
  [{ mode: 'offline' }, /^failed/, 0],
  [{ mode: 'portal', status: 200 }, /^200 <!doctype/, 0],
  [{ mode: 'portal', status: 302 }, /^200 <!doctype/, 0],
  [{ mode: 'portal', status: 403 }, /^403 <!doctype/, 0],
  [{ mode: 'status', status: 429 }, /^429 /, 0],
  [{ mode: 'lose-reply' }, /^failed/, 1],
  [{ mode: 'cut-reply' }, /^200 cut/, 1],
  [{ mode: 'duplicate' }, /^200 {"stored/, 2],
])('under %o the sender hears %s and the server gets %i', async (fault, heard, copies) => {
  link.add(fault);
  expect(await send('sos')).toMatch(heard);
  expect(received).toHaveLength(copies);

  link.heal();
  expect(await send('sos')).toBe('200 {"stored":true}');
});

test('a fault can be kept to some requests and a number of strikes', async () => {
  link.add({ mode: 'offline', only: /token/, times: 1 });
  for (const path of ['/alerts', '/token', '/token']) await send(path, path);
  expect(link.exchanges.map(({ serverStatus }) => serverStatus)).toEqual([200, null, 200]);
});

test.each([
  ['hang', ['second']],
  ['hang-reply', ['first', 'second']],
])('a request struck by %s stays unanswered after the link heals', async (mode, stored) => {
  link.add({ mode });
  const first = send('first');
  await until('the request to hang', () => link.exchanges[0]?.parked);
  link.heal();
  await send('second');
  expect(await Promise.race([first, 'waiting'])).toBe('waiting');
  expect(received).toEqual(stored);
});

test('a late request arrives after a newer one, though its sender gave up', async () => {
  link.add({ mode: 'late', delayMs: 90_000, times: 1 });
  const sender = new AbortController();
  const first = send('first', '/alerts', sender.signal);
  await until('the request to be held', () => link.exchanges[0]?.parked);
  sender.abort();
  await Promise.all([first, send('second')]);
  await ringNextAlarm();
  await expect.poll(() => received).toEqual(['second', 'first']);
});

test('a slow link takes three round trips and the time of its bytes', async () => {
  link.add(SATELLITE_LINK);
  const reply = send('x'.repeat(3000));
  for (let leg = 0; leg < 3; leg++) await ringNextAlarm();
  expect(await reply).toBe('200 {"stored":true}');
  const headersMs = now - 3 * 3000 - 10_000;
  expect(headersMs).toBeGreaterThan(0);
  expect(headersMs).toBeLessThan(2000);
});
