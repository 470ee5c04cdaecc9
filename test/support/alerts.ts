import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { alertReplySchema } from '@domain/alert-request';
import { alertStatusSchema } from '@domain/alert-status';
import { consoleQueueSchema, incidentDetailSchema } from '@domain/console';
import { inboxSchema } from '@domain/inbox';
import { pushDataSchema } from '@domain/push';
import { readRefusal } from '@domain/refusal';

import {
  callFunction,
  createPerson,
  linkContact,
  pushesTo,
  registerPhone,
  rpc,
  sql,
  sweep,
  uniqueEmail,
  until,
} from '../../dev/stack';

export { clearTheSea } from '../../dev/stack';

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
export const fixAt = ({ lat, lon }, ageMinutes = 0) => ({
  lat,
  lon,
  at: minutesAgo(ageMinutes),
  accuracy_m: 6,
});

/** Off Vigo: 42° 10.84′ N 009° 02.31′ W. */
export const SPOT = { lat: 42.180667, lon: -9.0385 };
export const northOf = ({ lat, lon }, nm) => ({ lat: lat + nm / 60.0405, lon });

export function alertRequest(changes = {}) {
  const now = minutesAgo(0);
  return {
    id: randomUUID(),
    kind: 'sos',
    state: 'open',
    seq: 1,
    clock: now,
    raised_at: now,
    fix: fixAt(SPOT),
    battery_pct: 64,
    ...changes,
  };
}

export const postAlert = (account, body) => callFunction('alerts', { token: account.token, body });

/** Sends a request that must be accepted, and gives the reply. */
export async function sendAlert(account, request) {
  const response = await postAlert(account, request);
  const body = await response.json();
  assert.equal(response.status, 200, JSON.stringify(body));
  return alertReplySchema.strict().parse(body);
}

/** Raises an alert, waits until each delivery has been tried, and gives the request. */
export async function raise(account, changes = {}) {
  const request = alertRequest(changes);
  await sendAlert(account, request);
  await tried(request);
  return request;
}

/** Waits until none of an alert's deliveries is untried or on its first try. */
export function tried({ id }) {
  const pending = `select 1 from notices n join deliveries d on d.notice_id = n.id
                   where n.alert_id = $1 and d.state = 'queued' and d.problem is null`;
  return until('the deliveries to be tried', async () => (await sql(pending, [id])).length === 0);
}

/** Makes everything about an alert that much older, and runs the sweep. */
export async function sweepAfter({ id }, interval) {
  await age({ id }, interval);
  await sweep();
}

export function age({ id }, interval) {
  return sql(
    `with span as (select $2::interval as t),
     a as (update alerts set raised_at = raised_at - t, received_at = received_at - t, waiting_since = waiting_since - t,
             escalated_at = escalated_at - t, ended_at = ended_at - t from span where id = $1),
     n as (update notices set created_at = created_at - t, repeat_at = repeat_at - t from span where alert_id = $1 returning id)
     update deliveries set due_at = due_at - t, queued_at = queued_at - t from n, span where notice_id = n.id`,
    [id, interval],
  );
}

export const statusOf = async (owner, { id }) =>
  alertStatusSchema.strict().parse(await rpc(owner, 'alert_status', { alert_id: id }));
export const inboxOf = async (account) => inboxSchema.strict().parse(await rpc(account, 'inbox')).alerts;
export const queueOf = async (operator) =>
  consoleQueueSchema.strict().parse(await rpc(operator, 'console_queue'));
/** One of the console's RPCs that answer with the incident. */
export const onIncident = async (operator, name, { id }, args = {}) =>
  incidentDetailSchema.strict().parse(await rpc(operator, name, { alert_id: id, ...args }));

/** The kinds of notice pushed to someone's phone, oldest first. */
export const pushedKinds = async ({ phone }) =>
  (await pushesTo(phone)).map(({ data }) => pushDataSchema.parse(data.body).kind);

/** The refusal that a function's response or an RPC ends in, or null if it succeeds. Any other failure is thrown. */
export async function refusalOf(call) {
  const failure = await call.then(
    (reply) => reply instanceof Response && !reply.ok && reply.json(),
    (error) => error,
  );
  return failure ? (readRefusal(failure) ?? assert.fail(failure.message)) : null;
}

/** Someone signed in on a phone that takes pushes; `phone` is its token. */
export async function personWithPhone(profile = {}, platform = 'android') {
  const person = await createPerson(profile);
  return { ...person, phone: await registerPhone(person, platform) };
}

/** Someone on a trip, whose last fix is at that position. */
export async function vesselAt(
  position,
  { ageMinutes = 1, state = 'active', account = null, aboard = null } = {},
) {
  const skipper = account ?? (await personWithPhone({ display_name: 'Nearby skipper' }));
  await sql(
    `insert into trips (id, user_id, state, aboard, last_lat, last_lon, last_fix_at, ended_at)
     values (gen_random_uuid(), $1, $2, $3, $4, $5, $6, case when $2 = 'ended' then now() end)`,
    [skipper.id, state, aboard, position.lat, position.lon, minutesAgo(ageMinutes)],
  );
  return skipper;
}

/** A mariner with an active contact, and the address of an invited one who has no account. */
export async function family(marinerProfile = {}, contactProfile = {}) {
  const [mariner, contact] = await Promise.all([
    personWithPhone({ vessel_name: 'Test vessel', phone: '+34600000001', ...marinerProfile }),
    personWithPhone({ display_name: 'Test contact', ...contactProfile }),
  ]);
  const pending = uniqueEmail('pending');
  await linkContact(mariner, contact);
  await rpc(mariner, 'invite_contact', { email: pending });
  // Without the invitations, their mailboxes hold only what a test is about.
  await sql(`delete from notices where about_id = $1`, [mariner.id]);
  return { mariner, contact, pending };
}
