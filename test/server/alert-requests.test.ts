import { beforeEach, describe, expect, test } from 'vitest';

import { callFunction, createOperator, createPerson, mailTo, pushesTo, sql, sweep } from '../../dev/stack';
import {
  alertRequest,
  clearTheSea,
  family,
  fixAt,
  inboxOf,
  minutesAgo,
  northOf,
  postAlert,
  pushedKinds,
  queueOf,
  raise,
  refusalOf,
  sendAlert,
  SPOT,
  statusOf,
  tried,
  vesselAt,
} from '../support/alerts';

let mariner, contact, pending;

beforeEach(async () => {
  await clearTheSea();
  ({ mariner, contact, pending } = await family());
});

const minutesOld = (time) => Math.round(Math.abs(Date.now() - Date.parse(time)) / 60_000);

test('50 copies at once are one alert, and one message to each', async () => {
  const vessel = await vesselAt(SPOT);
  const sos = alertRequest();
  const replies = await Promise.all(Array.from({ length: 50 }, () => sendAlert(mariner, sos)));
  await tried(sos);

  expect(new Set(replies.map(({ id, received_at }) => id + received_at)).size).toBe(1);
  expect(await sql(`select id from alerts`)).toEqual([{ id: sos.id }]);
  for (const person of [contact, vessel, mariner])
    expect(await pushedKinds(person)).toEqual(['alert_raised']);
  for (const address of [contact.email, pending]) expect(await mailTo(address)).toHaveLength(1);
});

test('an id belongs to the one account that stored it, also when two send it at once', async () => {
  const accounts = [mariner, await createPerson()];
  const sos = alertRequest();
  const refusals = await Promise.all(accounts.map((account) => refusalOf(postAlert(account, sos))));
  expect(refusals.filter(Boolean)).toMatchObject([{ code: 'id_taken' }]);

  const [owner, other] = refusals[1] ? accounts : accounts.reverse();
  const takeover = { ...sos, seq: 2, state: 'cancelled', fix: fixAt(northOf(SPOT, 9)) };
  expect(await refusalOf(postAlert(other, takeover))).toMatchObject({ code: 'id_taken' });
  expect(await statusOf(owner, sos)).toMatchObject({ state: 'sent', fix: SPOT });
});

test('an SOS that arrives cancelled mobilises nobody, even if its first try arrives later', async () => {
  const [vessel, operator] = await Promise.all([vesselAt(SPOT), createOperator()]);
  const sos = await raise(mariner, { state: 'cancelled' });
  await sendAlert(mariner, { ...sos, state: 'open' });
  await sweep();

  expect((await queueOf(operator)).incidents).toMatchObject([{ state: 'cancelled' }]);
  const received = [pushesTo(contact.phone), pushesTo(vessel.phone), mailTo(pending), mailTo(operator.email)];
  expect((await Promise.all(received)).flat()).toEqual([]);
});

test('"I\'m safe" for an earlier SOS is not shown as safe while a later one is open', async () => {
  const earlier = await raise(mariner);
  const later = await raise(mariner);
  await sendAlert(mariner, { ...earlier, state: 'cancelled' });
  await tried(earlier);

  expect(await inboxOf(contact)).toMatchObject([{ id: later.id }]);
  expect((await pushesTo(contact.phone)).at(-1)).toMatchObject({
    message: 'This SOS has ended, but another from the same person is still open.',
    data: { body: { path: `/alert/${later.id}` } },
  });
});

test('a bad optional field is dropped, and the rest of the SOS is kept', async () => {
  const whole = { state: 'sent', fix: SPOT, battery_pct: 64 };
  for (const [bad, dropped] of [
    [{ battery_pct: -1 }, { battery_pct: null }],
    [{ battery_pct: 'full' }, { battery_pct: null }],
    [{ battery_pct: 63.7 }, {}],
    [{ fix: fixAt({ lat: 0, lon: 0 }) }, { fix: null }],
    [{ fix: fixAt({ lat: 91, lon: 0 }) }, { fix: null }],
    [{ fix: { ...SPOT, at: 'yesterday' } }, { fix: null }],
    [{ fix: { ...fixAt(SPOT), accuracy_m: -1 } }, { fix: { ...SPOT, accuracy_m: null } }],
    [{ fix: { ...fixAt(SPOT), accuracy_m: 1e-60 } }, {}],
    [{ fix: 'here', raised_fix: fixAt(SPOT) }, {}],
    [{ aboard: 0, follows: 'first', seq: 2 ** 40, state: 'help', unknown: '\0' }, { aboard: null }],
    [{ clock: '0000-01-01T00:00:00Z', raised_at: '2027-02-30T00:00:00Z' }, {}],
    [{ clock: '9999-12-31T23:59:59Z', raised_at: '2027-01-01T00:00:00+23:00' }, {}],
  ]) {
    const sos = alertRequest(bad);
    await sendAlert(mariner, sos);
    expect(await statusOf(mariner, sos), JSON.stringify(bad)).toMatchObject({ ...whole, ...dropped });
  }
});

test('a request that is no alert, or has no sign-in, is refused and stores nothing', async () => {
  const nowhere = alertRequest({ kind: 'report', target_type: 'person', fix: null });
  for (const body of ['', '{"id":', [], alertRequest({ id: 7 }), alertRequest({ kind: 'drill' }), nowhere])
    expect(await refusalOf(postAlert(mariner, body))).toMatchObject({ status: 400, code: 'invalid_request' });
  for (const token of [undefined, 'expired']) {
    expect((await callFunction('alerts', { token, body: alertRequest() })).status).toBe(401);
  }
  expect(await sql(`select id from alerts`)).toEqual([]);
});

test('a late request replaces nothing newer', async () => {
  const sos = await raise(mariner, { fix: fixAt(SPOT, 5) });
  const there = northOf(SPOT, 2);
  await sendAlert(mariner, { ...sos, seq: 3, fix: fixAt(there), battery_pct: 40 });
  await sendAlert(mariner, { ...sos, seq: 2, fix: fixAt(northOf(SPOT, 1), 1), battery_pct: 50 });

  const { fix, battery_pct } = await statusOf(mariner, sos);
  expect([fix.lat, battery_pct]).toEqual([expect.closeTo(there.lat, 9), 40]);
});

describe.each([
  ['right', 0],
  ['a day fast', -1440],
  ['a day slow', 1440],
])("with the phone's clock %s", (_how, lag) => {
  test('an SOS that waited 3 hours has its true times, and later fixes still move it', async () => {
    const clock = minutesAgo(lag);
    const sos = await raise(mariner, { clock, raised_at: minutesAgo(lag + 180), fix: fixAt(SPOT, lag + 30) });
    const { raised_at, received_at, fix } = await statusOf(mariner, sos);
    expect([raised_at, received_at, fix.at].map(minutesOld)).toEqual([180, 0, 30]);
    expect((await pushesTo(contact.phone))[0].message).toContain('(30 minutes ago)');

    await sendAlert(mariner, { ...sos, seq: 2, clock: minutesAgo(lag), fix: fixAt(northOf(SPOT, 1), lag) });
    expect(minutesOld((await statusOf(mariner, sos)).fix.at)).toBe(0);
  });
});
