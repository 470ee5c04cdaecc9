// Each limit is met with parallel requests, and with the app's own figure, so that the two cannot drift apart.
import { beforeEach, expect, test } from 'vitest';

import { LIMITS } from '@domain/limits';

import { createOperator, createPerson, mailTo, rpc, sql, sweep, uniqueEmail } from '../../dev/stack';
import {
  alertRequest,
  clearTheSea,
  family,
  postAlert,
  pushedKinds,
  queueOf,
  raise,
  refusalOf,
  sendAlert,
  SPOT,
  statusOf,
  vesselAt,
} from '../support/alerts';

let mariner;

beforeEach(async () => {
  await clearTheSea();
  mariner = await createPerson();
});

const times = (length, make) => Array.from({ length }, () => make());
const refusalsOf = async (calls) => (await Promise.all(calls.map(refusalOf))).filter(Boolean);
const past = (code, limit, status = 422) => [{ code, limit, status }];
const invite = () => rpc(mariner, 'invite_contact', { email: uniqueEmail() });
const REPORT = { kind: 'report', target_type: 'person' };

test('contacts at a time, and invitations a day', async () => {
  const endAll = () => sql(`update contact_links set status = 'revoked' where mariner_id = $1`, [mariner.id]);
  expect(await refusalsOf(times(LIMITS.contacts + 1, invite))).toEqual(
    past('too_many_contacts', LIMITS.contacts),
  );

  await endAll();
  expect(await refusalsOf(times(LIMITS.invitationsPerDay - LIMITS.contacts, invite))).toEqual([]);
  await endAll();
  expect(await refusalsOf([invite()])).toEqual(past('too_many_invitations', LIMITS.invitationsPerDay));

  await sql(`update contact_links set created_at = now() - interval '24 hours' where mariner_id = $1`, [
    mariner.id,
  ]);
  expect((await invite()).contacts).toHaveLength(1);
});

test.each([
  ['too_many_tests', { kind: 'test' }, LIMITS.testsPerHour],
  ['too_many_reports', REPORT, LIMITS.reportsPerHour],
])('%s in an hour, which holds back no repeat and no SOS', async (code, kind, limit) => {
  const calls = times(limit + 1, () => postAlert(mariner, alertRequest(kind)));
  expect(await refusalsOf(calls)).toEqual(past(code, limit));

  const stored = await sql(`select id from alerts where user_id = $1`, [mariner.id]);
  expect(stored).toHaveLength(limit);
  await sendAlert(mariner, alertRequest({ ...kind, ...stored[0] }));
  await raise(mariner);

  await sql(`update alerts set received_at = now() - interval '1 hour' where id = $1`, [stored[0].id]);
  await raise(mariner, kind);
});

test('an SOS past the hourly limit reaches the console and active contacts, and nobody else', async () => {
  const [{ mariner: sender, contact, pending }, vessel, operator] = await Promise.all([
    family(),
    vesselAt(SPOT),
    createOperator(),
  ]);
  const limit = LIMITS.broadcastSosPerHour;
  await raise(sender, { state: 'cancelled' });
  await Promise.all(times(limit, () => raise(sender)));
  const last = await raise(sender);
  await sweep();

  expect(await statusOf(sender, last)).toMatchObject({ state: 'sent', limited: true });
  expect((await queueOf(operator)).incidents).toHaveLength(limit + 2);
  const received = [pushedKinds(contact), mailTo(operator.email), pushedKinds(vessel), mailTo(pending)];
  expect((await Promise.all(received)).map(({ length }) => length)).toEqual([
    limit + 1,
    limit + 1,
    limit,
    limit,
  ]);
});

test('the size of a request, to a function or an RPC', async () => {
  const padded = (bytes) => JSON.stringify(alertRequest()).padEnd(bytes);
  const tooLarge = past('request_too_large', LIMITS.requestBytes, 413);

  expect((await postAlert(mariner, padded(LIMITS.requestBytes))).status).toBe(200);
  expect(await refusalsOf([postAlert(mariner, padded(LIMITS.requestBytes + 1))])).toEqual(tooLarge);
  const changes = { vessel_name: ' '.repeat(LIMITS.requestBytes) };
  expect(await refusalsOf([rpc(mariner, 'update_profile', { changes })])).toEqual(tooLarge);
});

test.each([
  ['a note', LIMITS.noteCharacters, (note) => postAlert(mariner, alertRequest({ ...REPORT, note }))],
  [
    'a name',
    LIMITS.nameCharacters,
    (display_name) => rpc(mariner, 'update_profile', { changes: { display_name } }),
  ],
])('the characters of %s, where an emoji is one', async (_what, limit, send) => {
  const outcomes = await Promise.all(
    [limit, limit + 1].map((length) => refusalOf(send('🛟'.repeat(length)))),
  );
  expect(outcomes).toEqual([null, ...past('text_too_long', limit)]);
});
