import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  breakSender,
  callFunction,
  createOperator,
  createPerson,
  mailTo,
  pushesTo,
  registerPhone,
  rpc,
  serviceClient,
  sql,
  sweep,
  waitForMail,
  waitForPush,
} from '../../dev/stack';
import {
  age,
  alertRequest,
  clearTheSea,
  family,
  pushedKinds,
  raise,
  sendAlert,
  SPOT,
  statusOf,
  sweepAfter,
  tried,
  vesselAt,
} from '../support/alerts';

let mariner, contact, pending, vessel;

beforeEach(async () => {
  await clearTheSea();
  [{ mariner, contact, pending }, vessel] = await Promise.all([family(), vesselAt(SPOT)]);
});

const toContact = async (sos) => (await statusOf(mariner, sos)).contacts[0].delivery;
const healthAt = async (sos) => (await statusOf(mariner, sos)).health;
const messageCounts = async () =>
  (
    await Promise.all([
      pushesTo(contact.phone),
      pushesTo(vessel.phone),
      mailTo(contact.email),
      mailTo(pending),
    ])
  ).map(({ length }) => length);

/** What the alerts function leaves if it dies after its commit. */
async function storedButUnsent() {
  const request = alertRequest();
  await rpc(mariner, 'accept_alert', { request });
  return request;
}

describe('with the push gateway down', () => {
  test('mail still goes, and the push follows when it is back', async () => {
    const heal = await breakSender('push', { mode: 'down' });
    const sos = await raise(mariner);
    expect(await messageCounts()).toEqual([0, 0, 1, 1]);
    expect((await toContact(sos)).push).toMatchObject({ state: 'queued', problem: 'unreachable' });
    expect(await healthAt(sos)).toMatchObject({ push: 'failing', mail: 'ok' });

    await heal();
    await sweepAfter(sos, '10 seconds');
    expect(await messageCounts()).toEqual([1, 1, 1, 1]);
    expect((await healthAt(sos)).push).toBe('ok');
  });

  test('a push is retried three times and shown as failed, and the next repeat tries afresh', async () => {
    const heal = await breakSender('push', { mode: 'down' });
    const sos = await raise(mariner);
    const states = [];
    for (const seconds of [10, 20, 40]) {
      await sweepAfter(sos, `${seconds} seconds`);
      states.push((await toContact(sos)).push.state);
    }
    expect(states).toEqual(['queued', 'queued', 'failed']);

    await heal();
    await sweepAfter(sos, '50 seconds');
    expect((await toContact(sos)).push.state).toBe('sent');
  });
});

describe('with the mail server down', () => {
  test('push still goes, and mail follows 23 hours later under the same Message-ID', async () => {
    const heal = await breakSender('mail', { mode: 'down' });
    const sos = await raise(mariner);
    expect(await messageCounts()).toEqual([1, 1, 0, 0]);
    expect(await healthAt(sos)).toMatchObject({ push: 'ok', mail: 'failing' });
    const [{ data }] = await pushesTo(contact.phone);
    await sweepAfter(sos, '23 hours');

    await heal();
    await sweepAfter(sos, '2 minutes');
    const ids = (await mailTo(contact.email)).map(({ messageId }) => messageId);
    expect(ids).toContain(`<${data.body.notice_id}@example.org>`);
  });

  test('mail has failed after 24 hours', async () => {
    await breakSender('mail', { mode: 'down' });
    const sos = await raise(mariner);
    await sweepAfter(sos, '24 hours');
    expect((await toContact(sos)).mail).toMatchObject({ state: 'failed', problem: 'unreachable' });
  });

  test('no "SOS" arrives after "safe"', async () => {
    const heal = await breakSender('mail', { mode: 'down' });
    const sos = await raise(mariner);
    await heal();
    await sendAlert(mariner, { ...sos, state: 'cancelled' });
    await tried(sos);
    await sweepAfter(sos, '10 seconds');
    expect(await mailTo(pending)).toMatchObject([{ subject: expect.stringMatching(/cancelled$/) }]);
  });
});

test.each(['ios', 'android'])(
  'a refused address and %s token are not shown as sent, and stop no other',
  async (platform) => {
    await rpc(contact, 'forget_push_token', { token: contact.phone });
    await breakSender('push', { mode: 'refuse', only: await registerPhone(contact, platform) });
    await breakSender('mail', { mode: 'refuse', only: contact.email });
    const sos = await raise(mariner);

    expect(await messageCounts()).toEqual([0, 1, 0, 1]);
    expect(await toContact(sos)).toMatchObject({
      push: { state: 'queued', problem: 'rejected' },
      mail: { state: 'failed', problem: 'rejected' },
    });
    expect(await healthAt(sos)).toMatchObject({ push: 'ok', mail: 'ok' });
  },
);

test('a recipient whose push and mail hang holds up neither the reply nor anyone else', async () => {
  await breakSender('push', { mode: 'slow', delayMs: 600_000, only: contact.phone });
  await breakSender('mail', { mode: 'slow', delayMs: 600_000, only: contact.email });
  const sos = alertRequest();
  await sendAlert(mariner, sos);
  await Promise.all([waitForPush(vessel.phone), waitForMail(pending)]);

  const inFlight = { state: 'queued', problem: null };
  await expect
    .poll(() => statusOf(mariner, sos))
    .toMatchObject({
      contacts: [{ delivery: { push: inFlight, mail: inFlight } }, { delivery: { state: 'sent' } }],
      vessels: { sent: 1 },
    });
});

describe('after the function dies', () => {
  test('past its commit, several sweeps at once send each message once', async () => {
    await storedButUnsent();
    expect(await messageCounts()).toEqual([0, 0, 0, 0]);
    await Promise.all([sweep(), sweep(), sweep()]);
    expect(await messageCounts()).toEqual([1, 1, 1, 1]);
  });

  test('holding its deliveries, they are sent when its claim runs out', async () => {
    const sos = await storedButUnsent();
    await serviceClient()
      .rpc('claim_deliveries', { channel: 'push', batch: 9, subject: sos.id })
      .throwOnError();
    await sweep();
    expect(await messageCounts()).toEqual([0, 0, 1, 1]);
    await sweepAfter(sos, '30 seconds');
    expect(await messageCounts()).toEqual([1, 1, 1, 1]);
  });
});

test('two sweeps at once repeat, escalate and tell a newcomer once', async () => {
  const operator = await createOperator();
  const sos = await raise(mariner);
  const newcomer = await vesselAt(SPOT);
  await age(sos, '2 minutes');
  await Promise.all([sweep(), sweep()]);

  expect((await pushedKinds(contact)).sort()).toEqual(['alert_raised', 'alert_raised', 'alert_unanswered']);
  expect(await pushedKinds(newcomer)).toEqual(['alert_raised']);
  expect(await mailTo(operator.email)).toHaveLength(2);
});

test('a sweep with a broken step still sends, and is shown as stopped', async () => {
  await sql(`insert into private.sweep_steps values ('private.missing');
             update private.health set seen_at = null where part = 'sweep'`);
  onTestFinished(() => sql(`delete from private.sweep_steps where step = 'private.missing'`));
  const sos = await storedButUnsent();

  await expect(sweep()).rejects.toThrow('500');
  expect(await messageCounts()).toEqual([1, 1, 1, 1]);
  expect((await healthAt(sos)).sweep_running).toBe(false);
});

test("a phone that changes accounts gets none of the old one's pushes, not even one that waited", async () => {
  const heal = await breakSender('push', { mode: 'down' });
  const sos = await raise(mariner);
  const next = await createPerson();
  await callFunction('push-token', {
    token: next.token,
    body: { token: contact.phone, platform: 'android' },
  });
  await rpc(contact, 'forget_push_token', { token: contact.phone });

  await heal();
  await sweepAfter(sos, '10 seconds');
  await raise(next, { kind: 'test' });
  expect(await pushesTo(contact.phone)).toMatchObject([{ data: { body: { user_id: next.id } } }]);
  expect((await toContact(sos)).push).toMatchObject({ state: 'not_configured', problem: 'no_device' });
});
