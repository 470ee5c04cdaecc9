import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { checkGateway, gorushSender } from './gorush.ts';

const GATEWAY = { url: 'https://push.test/', secret: 'secret', iosTopic: 'org.example.app' };
const PAYLOAD = { title: 'SOS', body: 'Help', channel: 'sos', data: { notice_id: 'notice' } };

const handedOn = (counts, ...errors) =>
  Response.json({ success: 'ok', counts, logs: errors.map((error) => ({ type: 'failed-push', error })) });
const status = (code) => Response.json({ code }, { status: code });

beforeEach(() => void vi.spyOn(console, 'error').mockReturnValue());
afterEach(() => vi.unstubAllGlobals());

/** Sends to a user who has a phone for each reply. */
async function sendWith(replies, gateway = GATEWAY) {
  const removed = [];
  vi.stubGlobal('fetch', async (_url, { body }) => replies[JSON.parse(body).notifications[0].tokens[0]]);
  const sender = gorushSender(gateway, {
    phonesOf: () => replies.map((_reply, n) => ({ token: String(n), platform: 'ios' })),
    remove: async (tokens) => void removed.push(...tokens),
  });
  return [await sender.send('user', PAYLOAD), removed];
}

test.each([
  ['handed on', [handedOn(2)], 'sent', []],
  ['a bad token, which is kept', [handedOn(2, 'BadDeviceToken')], 'rejected', []],
  ['an uninstalled app, which is forgotten', [handedOn(2, 'Unregistered')], 'rejected', ['0']],
  ['one dead phone of two', [handedOn(2), handedOn(1, 'Requested entity was not found.')], 'sent', ['1']],
  ['a bad APNs key', [handedOn(2, 'InvalidProviderToken')], 'unreachable', []],
  ['a platform that is turned off', [handedOn(0)], 'unreachable', []],
  ['a refused secret', [status(401)], 'unreachable', []],
  ["a proxy's own page", [new Response('<html>')], 'unreachable', []],
  ['no phone', [], 'no_device', []],
])('a push: %s', async (_what, replies, outcome, removed) => {
  expect(await sendWith(replies)).toEqual([outcome, removed]);
});

test('with no gateway, a push is unset and never sent', async () => {
  expect(await sendWith([handedOn(2)], {})).toEqual(['unset', []]);
  expect(await checkGateway({})).toBe('unset');
});

test.each([
  [400, 401, 'ok'],
  [400, 400, 'unprotected'],
  [403, 403, 'secret_refused'],
  [404, 404, 'not_gorush'],
  [502, 401, 'unreachable'],
])('a gateway that answers %i with the secret and %i without is %s', async (withSecret, without, verdict) => {
  vi.stubGlobal('fetch', async (_url, { headers }) => status(headers.Authorization ? withSecret : without));
  expect(await checkGateway(GATEWAY)).toBe(verdict);
});
