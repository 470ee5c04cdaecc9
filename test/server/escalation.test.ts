import { beforeEach, expect, test } from 'vitest';

import { breakSender, createOperator, mailTo, pushesTo, rpc, sql, sweep } from '../../dev/stack';
import {
  clearTheSea,
  family,
  fixAt,
  inboxOf,
  onIncident,
  pushedKinds,
  raise,
  sendAlert,
  SPOT,
  statusOf,
  sweepAfter,
  tried,
  vesselAt,
} from '../support/alerts';

let mariner, contact, pending, operator;

beforeEach(async () => {
  await clearTheSea();
  [{ mariner, contact, pending }, operator] = await Promise.all([family(), createOperator()]);
});

const alarmsOn = async (person) =>
  (await pushedKinds(person)).filter((kind) => kind === 'alert_raised').length;

test("a contact's push repeats every 2 minutes, 10 times at most, and a vessel's does not", async () => {
  const vessel = await vesselAt(SPOT);
  const sos = await raise(mariner);
  await onIncident(operator, 'acknowledge_incident', sos);
  await sweepAfter(sos, '90 seconds');
  expect(await alarmsOn(contact)).toBe(1);
  await sweepAfter(sos, '30 seconds');
  expect(await alarmsOn(contact)).toBe(2);

  for (let round = 0; round < 11; round++) await sweepAfter(sos, '2 minutes');
  expect([await alarmsOn(contact), await alarmsOn(vessel)]).toEqual([11, 1]);
  expect(await mailTo(contact.email)).toHaveLength(1);
});

test.each([
  ['the contact opens it', (sos) => rpc(contact, 'open_alert', { alert_id: sos.id })],
  ['the mariner is safe', (sos) => sendAlert(mariner, { ...sos, state: 'cancelled' })],
  ['an operator closes it', (sos) => onIncident(operator, 'close_incident', sos, { reason: 'rescued' })],
])('the repeats stop when %s', async (_when, act) => {
  const sos = await raise(mariner);
  await act(sos);
  await sweepAfter(sos, '2 minutes');
  expect(await alarmsOn(contact)).toBe(1);
});

test('a test neither repeats nor escalates', async () => {
  const drill = await raise(mariner, { kind: 'test' });
  await sweepAfter(drill, '5 minutes');
  expect(await pushedKinds(contact)).toEqual(['alert_raised']);
  expect(await mailTo(operator.email)).toEqual([]);
  expect((await statusOf(mariner, drill)).unanswered).toBe(false);
});

test('operators are mailed every 2 minutes until one acknowledges, and the family is told once to call', async () => {
  const sos = await raise(mariner);
  await sweepAfter(sos, '90 seconds');
  expect((await statusOf(mariner, sos)).unanswered).toBe(false);
  expect(await mailTo(operator.email)).toHaveLength(1);

  await sweepAfter(sos, '30 seconds');
  expect([await statusOf(mariner, sos), ...(await inboxOf(contact))]).toMatchObject([
    { unanswered: true },
    { unanswered: true },
  ]);
  await sweepAfter(sos, '2 minutes');
  await sweep();
  expect(await mailTo(operator.email)).toHaveLength(3);
  const callNow = expect.stringContaining('Nobody has acknowledged yet: call now.');
  expect(await pushesTo(mariner.phone)).toMatchObject([{}, { message: callNow }]);
  expect(await mailTo(pending)).toMatchObject([{}, { text: callNow }]);

  await onIncident(operator, 'acknowledge_incident', sos);
  await sweepAfter(sos, '2 minutes');
  expect(await mailTo(operator.email)).toHaveLength(3);
  expect((await statusOf(mariner, sos)).unanswered).toBe(false);
  expect((await mailTo(pending)).at(-1).subject).toContain('the rescue team has it');
});

test('reminders do not pile up while mail is down, and none reaches an operator who was removed', async () => {
  const removed = await createOperator();
  const heal = await breakSender('mail', { mode: 'down' });
  const sos = await raise(mariner);
  for (let round = 0; round < 3; round++) await sweepAfter(sos, '2 minutes');
  await sql(`update profiles set role = 'mariner' where id = $1`, [removed.id]);

  await heal();
  await sweepAfter(sos, '2 minutes');
  expect(await mailTo(operator.email)).toHaveLength(1);
  expect(await mailTo(removed.email)).toEqual([]);
});

test('a contact with only mail is sent the first position of an SOS that had none, and no later one', async () => {
  const sos = await raise(mariner, { fix: null });
  for (const seq of [2, 3]) await sendAlert(mariner, { ...sos, seq, fix: fixAt(SPOT) });
  await tried(sos);
  expect(await mailTo(pending)).toMatchObject([
    { text: expect.stringContaining('The phone has given no position.') },
    { text: expect.stringContaining('42° 10.84′ N') },
  ]);
});
