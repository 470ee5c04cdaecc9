import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import {
  DRIFT_PAGE,
  driftDetailSchema,
  driftSummariesSchema,
  recipientsSchema,
  SHARE_LIMITS,
} from '@domain/drift-share';

import {
  breakSender,
  createAccount,
  createOperator,
  createPerson,
  mailTo,
  pushesTo,
  rpc,
  sql,
  sweep,
} from '../../dev/stack';
import {
  clearTheSea,
  family,
  northOf,
  personWithPhone,
  raise,
  refusalOf,
  SPOT,
  vesselAt,
} from '../support/alerts';
import { postShare, shareDrift, sharesTried, storeDrift } from '../support/shares';

let operator;
beforeAll(async () => {
  await clearTheSea();
  operator = await createOperator();
});

const listOf = async (person, args) => driftSummariesSchema.parse(await rpc(person, 'list_drifts', args));
const idsOf = async (person, args) => (await listOf(person, args)).map(({ id }) => id);
const load = (person, { id }) => rpc(person, 'load_drift', { drift_id: id });
const deliveriesOf = async ({ id }) =>
  (await rpc(operator, 'drift_deliveries', { drift_id: id })).map(({ delivery }) => delivery);
const driftMailTo = async (address) =>
  (await mailTo(address)).filter(({ attachments }) => attachments.length);
const endTrial = ({ id }) => sql(`update profiles set trial_ends_at = now() where id = $1`, [id]);

test('a Free user gets a share in the app, by push and by mail, and a stranger cannot read it', async () => {
  const [reader, stranger] = await Promise.all([personWithPhone(), createPerson()]);
  await endTrial(reader);
  const drift = await storeDrift(operator);
  const [share] = await shareDrift(operator, drift, [reader], '  Look for an orange jacket ');

  expect(share.delivery.state).toBe('queued');
  expect(await listOf(reader)).toMatchObject([
    { id: drift.id, source: 'rescue', notes: [{ message: 'Look for an orange jacket', opened: false }] },
  ]);
  expect(driftDetailSchema.parse(await load(reader, drift)).path).toHaveLength(25);
  expect((await rpc(reader, 'inbox')).notices).toMatchObject([{ id: share.id, subject_id: drift.id }]);
  expect(await pushesTo(reader.phone)).toMatchObject([
    {
      title: 'Drift from the rescue team: Person in water · 24 h',
      message: expect.stringMatching(/^“Look for an orange jacket”\nStart: 42° 10.80′ N 008° 58.80′ W/),
      data: { body: { path: `/drift/${drift.id}` } },
    },
  ]);
  expect(await driftMailTo(reader.email)).toHaveLength(1);
  expect(await deliveriesOf(drift)).toMatchObject([
    { state: 'sent', push: { state: 'sent' }, mail: { state: 'sent' } },
  ]);

  expect(await listOf(stranger)).toEqual([]);
  expect(await refusalOf(load(stranger, drift))).toMatchObject({ code: 'not_found' });

  await rpc(reader, 'open_notice', { notice_id: share.id });
  expect(await deliveriesOf(drift)).toMatchObject([{ state: 'opened' }]);
});

describe('from an incident', () => {
  let mariner, contact, pending, vessel, sos, offered;
  beforeAll(async () => {
    [{ mariner, contact, pending }, vessel] = await Promise.all([
      family({ language: 'pt' }),
      vesselAt(northOf(SPOT, 4)),
    ]);
    sos = await raise(mariner);
    offered = recipientsSchema.parse(await rpc(operator, 'offered_recipients', { alert_id: sos.id }));
  });

  test('its contacts, with an account or none, its vessels and its mariner are offered', () => {
    expect(Object.fromEntries(offered.map(({ email, relation }) => [email, relation]))).toEqual({
      [pending]: 'contact',
      [contact.email]: 'contact',
      [vessel.email]: 'vessel',
      [mariner.email]: 'mariner',
    });
  });

  test('parallel clicks send once and make one timeline entry, and a new message goes again', async () => {
    const drift = await storeDrift(operator, { alert_id: sos.id });
    await Promise.all([1, 2, 3, 4].map(() => shareDrift(operator, drift, [...offered, ...offered], 'First')));
    for (const { email } of offered) expect(await driftMailTo(email)).toHaveLength(1);

    await shareDrift(operator, drift, [vessel], 'Second');
    expect(await driftMailTo(vessel.email)).toHaveLength(2);
    expect(await listOf(vessel)).toMatchObject([{ notes: [{ message: 'Second' }, { message: 'First' }] }]);
    const { timeline } = await rpc(operator, 'incident_detail', { alert_id: sos.id });
    expect(timeline.filter(({ kind }) => kind === 'drift_shared')).toMatchObject([
      { operator_name: 'Test operator', message: 'First', details: { drift_id: drift.id, recipients: 4 } },
      { message: 'Second', details: { recipients: 1 } },
    ]);
  });

  test('a contact with no account is mailed in the mariner’s language, and finds it on signing up', async () => {
    const drift = await storeDrift(operator, { alert_id: sos.id, object_type: 'raft' });
    await shareDrift(operator, drift, [offered.find(({ email }) => email === pending)]);
    expect((await driftMailTo(pending)).at(-1)).toMatchObject({
      subject: 'Deriva da equipa de salvamento: Jangada salva-vidas · 24 h',
      text: expect.stringContaining('crie uma conta com este endereço'),
    });

    const newcomer = await createPerson({ email: pending });
    await rpc(newcomer, 'load_profile');
    expect(await idsOf(newcomer)).toContain(drift.id);
  });

  test('its contact links are no address for another drift', async () => {
    const drift = await storeDrift(operator);
    const recipient_ids = offered.map(({ id }) => id).reverse();
    const refusal = await refusalOf(postShare(operator, { drift_id: drift.id, recipient_ids }));
    expect(refusal).toMatchObject({ code: 'recipient_gone' });
    expect(await deliveriesOf(drift)).toEqual([]);
  });
});

test('with SMTP down the share shows in the app, and the mail follows once', async () => {
  const [reader, drift] = await Promise.all([createPerson(), storeDrift(operator)]);
  const mend = await breakSender('mail', { mode: 'down' });
  await shareDrift(operator, drift, [reader]);
  expect(await idsOf(reader)).toEqual([drift.id]);
  expect(await deliveriesOf(drift)).toMatchObject([{ state: 'queued', mail: { problem: 'unreachable' } }]);

  await mend();
  await sql(`update deliveries set due_at = now()`);
  await Promise.all([sweep(), sweep()]);
  expect(await driftMailTo(reader.email)).toHaveLength(1);
  expect(await deliveriesOf(drift)).toMatchObject([{ state: 'sent' }]);
});

test('a refused address fails alone with its reason, and two clicks on resend send it once', async () => {
  const [refused, other, drift] = await Promise.all([
    personWithPhone(),
    createPerson(),
    storeDrift(operator),
  ]);
  const mend = await breakSender('mail', { mode: 'refuse', only: refused.email });
  const [share] = await shareDrift(operator, drift, [other, refused]);
  expect(await deliveriesOf(drift)).toMatchObject([
    { mail: { state: 'failed', problem: 'rejected' } },
    { mail: { state: 'sent' } },
  ]);

  await mend();
  await Promise.all([1, 2].map(() => postShare(operator, { resend: share.id })));
  await sharesTried(drift);
  expect(await driftMailTo(refused.email)).toHaveLength(1);
  expect(await driftMailTo(other.email)).toHaveLength(1);
  expect(await pushesTo(refused.phone)).toHaveLength(1);
});

test.each([
  [{ recipient_ids: [] }, { code: 'invalid_request' }],
  [{ drift_id: randomUUID() }, { code: 'not_found' }],
  [
    { recipient_ids: Array.from({ length: SHARE_LIMITS.recipients + 1 }, () => randomUUID()) },
    { code: 'too_many_recipients', limit: SHARE_LIMITS.recipients },
  ],
  [
    { message: 'x'.repeat(SHARE_LIMITS.messageCharacters + 1) },
    { code: 'text_too_long', limit: SHARE_LIMITS.messageCharacters },
  ],
])('a bad share %# is refused with its reason', async (changes, refusal) => {
  const request = { drift_id: (await storeDrift(operator)).id, recipient_ids: [operator.id], ...changes };
  expect(await refusalOf(postShare(operator, request))).toMatchObject(refusal);
});

test('a user is found by name, vessel or address however it is typed', async () => {
  const tag = randomUUID().slice(0, 8);
  const [skipper] = await Promise.all([
    createPerson({ display_name: `Patrón ${tag}`, vessel_name: 'Embarcação' }),
    createAccount({ metadata: { display_name: `Patrón ${tag} who never opened the app` } }),
  ]);
  const found = async (search) => (await rpc(operator, 'find_recipients', { search })).map(({ id }) => id);
  for (const search of [
    ` ${tag}  PATRON`,
    `embarcacao ${tag}`,
    `"Patrón" <${skipper.email.toUpperCase()}>`,
  ]) {
    expect(await found(search), search).toEqual([skipper.id]);
  }
  for (const search of ['%%', '__', ' ', null]) expect(await found(search), search).toEqual([]);
});

test('own drifts come a page at a time within the plan’s history, and a downgrade only hides them', async () => {
  const owner = await createPerson();
  const first = await storeDrift(owner);
  await sql(
    `insert into drift_runs select copy.* from drift_runs d, generate_series(1, 59) age,
       jsonb_populate_record(d, jsonb_build_object('id', gen_random_uuid(), 'created_at', now() - age * interval '1 day')) copy
     where d.id = $1`,
    [first.id],
  );
  expect(await idsOf(owner)).toHaveLength(30);

  await endTrial(owner);
  expect(await idsOf(owner)).toEqual([]);
  expect(await refusalOf(load(owner, first))).toMatchObject({ code: 'not_found' });

  await sql(`update profiles set plan = 'pro_plus' where id = $1`, [owner.id]);
  const page = await listOf(owner);
  expect(page).toHaveLength(DRIFT_PAGE);
  expect(page[0].id).toBe(first.id);
  expect(await idsOf(owner, { before: page.at(-1).listed_at })).toHaveLength(60 - DRIFT_PAGE);
});
