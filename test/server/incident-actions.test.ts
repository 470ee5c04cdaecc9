import { beforeEach, expect, test } from 'vitest';

import { createOperator, rpc, sql, sweep } from '../../dev/stack';
import {
  clearTheSea,
  fixAt,
  northOf,
  onIncident,
  personWithPhone,
  pushedKinds,
  queueOf,
  raise,
  refusalOf,
  sendAlert,
  SPOT,
} from '../support/alerts';

let mariner, operator, colleague;

beforeEach(async () => {
  await clearTheSea();
  [mariner, operator, colleague] = await Promise.all([
    personWithPhone(),
    createOperator(),
    createOperator({ display_name: 'Second operator' }),
  ]);
});

const eventsOf = ({ timeline }, kind) => timeline.filter((event) => event.kind === kind);

test('two operators who acknowledge at once give one owner, with that one’s message', async () => {
  const sos = await raise(mariner);
  const [one, other] = await Promise.all(
    [operator, colleague].map((who) => onIncident(who, 'acknowledge_incident', sos, { message: who.id })),
  );
  await sweep();

  expect(other).toMatchObject({ ack_by: one.ack_by, acknowledgement: { message: one.ack_by } });
  expect(eventsOf(other, 'acknowledged')).toHaveLength(1);
  expect(await pushedKinds(mariner)).toEqual(['alert_raised', 'alert_acknowledged']);
});

test('two operators who close, and then reopen, at once do each once', async () => {
  const sos = await raise(mariner);
  const [one, other] = await Promise.all([
    onIncident(operator, 'close_incident', sos, { reason: 'rescued' }),
    onIncident(colleague, 'close_incident', sos, { reason: 'false_alarm' }),
  ]);
  expect(other.ending).toEqual(one.ending);
  await sweep();
  await Promise.all([operator, colleague].map((who) => onIncident(who, 'reopen_incident', sos)));
  await sweep();

  expect(await pushedKinds(mariner)).toEqual(['alert_raised', 'alert_closed', 'alert_reopened']);
  expect((await queueOf(operator)).incidents).toMatchObject([{ state: 'sent', ack_by: null, ending: null }]);
});

test('an action that does not fit is refused and changes nothing', async () => {
  const sos = await raise(mariner);
  const codeOf = async (name, args) =>
    (await refusalOf(rpc(operator, name, { alert_id: sos.id, ...args }))).code;

  for (const args of [{ reason: null }, { reason: 'bored' }, { reason: 'other', note: ' ' }])
    expect(await codeOf('close_incident', args)).toBe('invalid_request');
  expect(await codeOf('acknowledge_incident', { message: 'x'.repeat(281) })).toBe('text_too_long');
  expect(await codeOf('dismiss_incident')).toBe('alert_open');
  expect((await queueOf(operator)).incidents).toMatchObject([{ state: 'sent' }]);

  await sendAlert(mariner, { ...sos, state: 'cancelled' });
  expect(await codeOf('acknowledge_incident')).toBe('alert_ended');
  expect(await codeOf('close_incident', { reason: 'rescued' })).toBe('alert_ended');
});

test.each([
  ['closed', (sos) => onIncident(operator, 'close_incident', sos, { reason: 'rescued' })],
  ['cancelled', (sos) => sendAlert(mariner, { ...sos, state: 'cancelled' })],
])('no late request reopens or moves a %s alert', async (state, end) => {
  const sos = await raise(mariner);
  await end(sos);
  expect(await sendAlert(mariner, { ...sos, seq: 9, fix: fixAt(northOf(SPOT, 5)) })).toMatchObject({ state });
  expect(await onIncident(operator, 'incident_detail', sos)).toMatchObject({ state, fix: SPOT });
});

test('the queue is sorted: waiting SOS oldest first, reports, cancelled, acknowledged', async () => {
  const cancelled = await raise(mariner, { state: 'cancelled' });
  const taken = await raise(mariner);
  const report = await raise(mariner, { kind: 'report', target_type: 'vessel' });
  const older = await raise(mariner);
  const newer = await raise(mariner);
  await onIncident(operator, 'acknowledge_incident', taken);

  expect((await queueOf(operator)).incidents.map(({ id }) => id)).toEqual(
    [older, newer, report, cancelled, taken].map(({ id }) => id),
  );
});

test('the queue is whole past 1,000 incidents, and the history pages with no gap', async () => {
  await sql(
    `insert into alerts (id, user_id, kind, state, ended_at, dismissed_at)
     select gen_random_uuid(), $1, 'sos', 'cancelled', now(), case when n <= 120 then now() end
     from generate_series(1, 1121) n`,
    [mariner.id],
  );
  expect((await queueOf(operator)).incidents).toHaveLength(1001);

  const seen = [];
  let after;
  do {
    const page = await rpc(operator, 'console_history', { after });
    seen.push(...page.incidents.map(({ id }) => id));
    after = page.next;
  } while (after);
  expect([seen.length, new Set(seen).size]).toEqual([120, 120]);
  await clearTheSea();
});

test('the history is searched by every word, or by part of the phone number', async () => {
  const digits = String(Date.now()).slice(-9);
  const sender = await personWithPhone({ vessel_name: `São Brás ${digits}`, phone: `+351${digits}` });
  const [wanted, other] = [await raise(sender), await raise(mariner)];
  for (const alert of [wanted, other])
    await onIncident(operator, 'close_incident', alert, { reason: 'other', note: `Towed ${digits}` });
  const found = async (terms) =>
    (await rpc(operator, 'console_history', terms)).incidents.map(({ id }) => id);

  expect(await found({ words: ['towed', digits] })).toEqual([other.id, wanted.id]);
  expect(await found({ words: [digits, 'bras', 'sao'] })).toEqual([wanted.id]);
  expect(await found({ words: [`351${digits}`], digits: `351${digits}` })).toEqual([wanted.id]);
  expect(await found({ words: ['%', digits], digits: '%' })).toEqual([]);
});
