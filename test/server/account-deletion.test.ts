import { randomInt, randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { postBillingEvent } from '../../dev/billing/webhook';
import {
  anonymousClient,
  breakSender,
  buyPlan,
  callFunction,
  createLogin,
  createOperator,
  createPerson,
  linkContact,
  rpc,
  serviceClient,
  signIn,
  sql,
  sweep,
  uniqueEmail,
  withConnection,
} from '../../dev/stack';
import { addTrack, addWaypoints } from '../../dev/stack/logbook';
import {
  alertRequest,
  clearTheSea,
  family,
  onIncident,
  personWithPhone,
  pushedKinds,
  raise,
  refusalOf,
  sweepAfter,
} from '../support/alerts';
import { billingEvent, inDays } from '../support/billing';
import { shareDrift, storeDrift } from '../support/shares';

const deleteAccount = (account) => rpc(account, 'delete_account');
const alertRow = async ({ id }) => (await sql('select * from alerts where id = $1', [id]))[0];

/** The tables of any schema that contain one of `texts`. The auth service's audit log is excluded. */
async function tablesHolding(texts) {
  const tables = await sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'audit_log_entries'`,
  );
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} t where t::text ilike any ($1)`,
  );
  const found = await sql(searches.join(' union '), [texts.map((text) => `%${text}%`)]);
  return found.map(({ name }) => name);
}

/** A trip that all their contacts watch, and that the next sweep finds silent. Gives its id. */
async function sailedAnHourAgo({ id }) {
  const [trip] = await sql(
    `insert into trips (user_id, started_at, contact_ids)
     values ($1, now() - interval '1 hour', array(select id from contact_links where mariner_id = $1)) returning id`,
    [id],
  );
  return trip.id;
}

/** Someone who has used all of the product, and whom others have named wherever they can write. */
async function wellKnownMariner() {
  const tag = randomUUID().slice(0, 8);
  const digits = String(randomInt(600_000_000, 700_000_000));
  const profile = {
    email: uniqueEmail(),
    display_name: `Xoán (${tag})`,
    vessel_name: `Boat ${tag}*`,
    phone: `+34${digits}`,
  };
  const [operator, relative, formerFriend] = await Promise.all([
    createOperator(),
    personWithPhone(),
    createPerson(),
  ]);
  const { contacts } = await rpc(formerFriend, 'invite_contact', { email: profile.email });
  await rpc(formerFriend, 'end_contact_link', { link_id: contacts[0].link_id });

  const mariner = await personWithPhone(profile);
  const spacedNumber = digits.replace(/\d{3}(?!$)/g, '$& ');
  const mention = `Ask ${Object.values(profile).join(', ').toUpperCase()} or ${spacedNumber} first`;
  const nickname = `nickname-${randomUUID().slice(0, 8)}`;
  await linkContact(mariner, relative);
  await linkContact(relative, mariner);
  await rpc(mariner, 'invite_contact', { email: uniqueEmail('pending') });
  await buyPlan(mariner, 'pro_m');
  await storeDrift(mariner);
  await addWaypoints(mariner, 2);
  await addTrack(await sailedAnHourAgo(mariner), 3);

  async function handle(alert, words) {
    await onIncident(operator, 'acknowledge_incident', alert, { message: words });
    await shareDrift(
      operator,
      await storeDrift(operator, { alert_id: alert.id }),
      [mariner, relative],
      words,
    );
    await onIncident(operator, 'close_incident', alert, { reason: 'rescued', note: words });
    return alert;
  }
  const sos = await handle(await raise(mariner), `${mention} ${nickname}`);
  await handle(await raise(mariner, { kind: 'report', target_type: 'person', note: nickname }), mention);
  await raise(mariner, { kind: 'test' });
  const relativesSos = await handle(await raise(relative), mention);
  await sweep();

  const traces = [mariner.id, mariner.email, mariner.phone, tag, digits, spacedNumber, nickname];
  return { mariner, relative, operator, sos, relativesSos, traces };
}

beforeEach(clearTheSea);

test('no table holds a trace of a deleted account, and its alerts stay on record', async () => {
  const { mariner, relative, operator, sos, relativesSos, traces } = await wellKnownMariner();
  // A new table of personal data fails here until wellKnownMariner has a row in it.
  const personal = await sql(
    `select format('%I.%I', relnamespace::regnamespace, relname) as name
     from pg_class where oid in (select conrelid from pg_constraint where confrelid = 'public.profiles'::regclass)`,
  );
  expect(await tablesHolding(traces)).toEqual(expect.arrayContaining(personal.map(({ name }) => name)));
  const [trip] = await sql('select id from trips where user_id = $1', [mariner.id]);
  expect((await tablesHolding([trip.id])).sort()).toEqual(['public.fixes', 'public.notices', 'public.trips']);

  await deleteAccount(mariner);

  expect(await tablesHolding([...traces, trip.id])).toEqual([]);
  const record = await onIncident(operator, 'incident_detail', sos);
  expect(record).toMatchObject({
    mariner: null,
    fix: { lat: sos.fix.lat },
    ending: { reason: 'rescued', note: null },
  });
  expect(record.timeline.map(({ kind }) => kind)).toContain('acknowledged');
  expect((await alertRow(relativesSos)).close_note).toBe('Ask …, …, …, +34… or … first');
  expect(await rpc(relative, 'list_contacts')).toEqual({ contacts: [], mariners: [] });
  expect(await rpc(relative, 'list_drifts')).toHaveLength(3);
});

test('its old token, refresh token and password can do nothing', async () => {
  const { mariner, traces } = await wellKnownMariner();
  await deleteAccount(mariner);

  const rpcs = await sql(
    `select proname as name, coalesce(proargnames[1:pronargs], '{}') as args from pg_proc
     where pronamespace = 'public'::regnamespace
       and has_function_privilege('authenticated', oid, 'execute') and not has_function_privilege('anon', oid, 'execute')`,
  );
  expect(rpcs.map(({ name }) => name)).toContain('accept_alert');
  for (const { name, args } of rpcs) {
    const { error } = await mariner.client.rpc(name, Object.fromEntries(args.map((arg) => [arg, null])));
    expect.soft(error?.message, name).toBe('account_gone');
  }
  for (const { tablename } of await sql(`select tablename from pg_tables where schemaname = 'public'`)) {
    expect.soft((await mariner.client.from(tablename).select()).data ?? [], tablename).toEqual([]);
  }
  for (const [name, body] of [
    ['alerts', alertRequest()],
    [
      'drift',
      {
        id: randomUUID(),
        start_lat: 42,
        start_lon: -10,
        start_at: inDays(0),
        object_type: 'person',
        hours: 6,
      },
    ],
    ['drift-share', { resend: randomUUID() }],
    ['push-token', { token: 'again', platform: 'ios' }],
    ['sea/tile', { layer: 'depth', z: 0, x: 0, y: 0 }],
    ['sea/point', { lat: 42, lon: -10, times: [inDays(0)] }],
  ]) {
    expect(await refusalOf(callFunction(name, { token: mariner.token, body }))).toMatchObject({
      code: 'account_gone',
    });
  }
  expect((await anonymousClient().auth.refreshSession(mariner.session)).data.session).toBeNull();
  await expect(signIn(mariner)).rejects.toMatchObject({ code: 'invalid_credentials' });

  expect(await (await postBillingEvent(billingEvent(mariner))).json()).toEqual({ applied: false });
  expect(await tablesHolding(traces)).toEqual([]);
});

test('deletion waits until an SOS has ended and its contacts have been told so', async () => {
  const { mariner, pending } = await family();
  const sos = await raise(mariner);
  expect(await refusalOf(deleteAccount(mariner))).toMatchObject({ code: 'sos_open' });

  const heal = await breakSender('mail', { mode: 'down', only: pending });
  await raise(mariner, { id: sos.id, seq: 2, state: 'cancelled' });
  expect(await refusalOf(deleteAccount(mariner))).toMatchObject({ code: 'sos_ending' });

  await heal();
  await sweepAfter(sos, '1 minute');
  expect(await deleteAccount(mariner)).toEqual({ deleted: mariner.id });
});

test('deletion waits for a trip that is reporting, but not for one gone silent', async () => {
  const mariner = await createPerson();
  await sailedAnHourAgo(mariner);
  expect(await refusalOf(deleteAccount(mariner))).toMatchObject({ code: 'trip_open' });

  await sweep();
  expect(await deleteAccount(mariner)).toEqual({ deleted: mariner.id });
});

test('an open report keeps its description until it ends', async () => {
  const [reporter, operator] = await Promise.all([createPerson({ display_name: 'Red' }), createOperator()]);
  const report = await raise(reporter, { kind: 'report', target_type: 'person', note: 'Tired swimmer. Red' });
  await deleteAccount(reporter);
  await sweep();
  expect(await alertRow(report)).toMatchObject({ state: 'sent', note: 'Tired swimmer. …' });

  await onIncident(operator, 'close_incident', report, { reason: 'rescued', note: 'Thanks to Red' });
  await sweep();
  expect(await alertRow(report)).toMatchObject({ state: 'closed', note: null, close_note: null });
});

test("the sweep removes a deleted account's alerts after a year, and nobody else's", async () => {
  const [leaving, staying] = await Promise.all([createPerson(), createPerson()]);
  const [sos, testSos, kept] = await Promise.all([
    raise(leaving, { state: 'cancelled' }),
    raise(leaving, { kind: 'test' }),
    raise(staying, { state: 'cancelled' }),
  ]);
  await deleteAccount(leaving);

  async function leftAfter(interval) {
    await sql(
      `update alerts set anonymised_at = anonymised_at - t, ended_at = ended_at - t, received_at = received_at - t
       from cast($1 as interval) t`,
      [interval],
    );
    await sweep();
    return new Set((await sql('select id from alerts')).map(({ id }) => id));
  }
  expect(await leftAfter('364 days')).toEqual(new Set([sos.id, testSos.id, kept.id]));
  expect(await leftAfter('3 days')).toEqual(new Set([kept.id]));
});

test('a drift that an operator shared outlives their account', async () => {
  const name = `Operator ${randomUUID().slice(0, 8)}`;
  const [operator, relative] = await Promise.all([
    createOperator({ display_name: name }),
    createPerson(),
    createOperator(),
  ]);
  await shareDrift(operator, await storeDrift(operator), [relative], `Search north. ${name}`);
  await deleteAccount(operator);

  expect(await rpc(relative, 'list_drifts')).toMatchObject([
    { notes: [{ message: 'Search north. …', operator_name: null }] },
  ]);
  expect(await tablesHolding([operator.id, operator.email, name])).toEqual([]);
});

test("deleting an unused login from the dashboard leaves that address's invitation", async () => {
  const { mariner, pending } = await family();
  const { id } = await createLogin({ email: pending });

  expect((await serviceClient().auth.admin.deleteUser(id)).error).toBeNull();
  expect((await rpc(mariner, 'list_contacts')).contacts).toContainEqual(
    expect.objectContaining({ email: pending }),
  );
});

test("an SOS reaches the other contacts while one contact's deletion is uncommitted", async () => {
  const [mariner, deletedContact, otherContact] = await Promise.all([
    createPerson(),
    createPerson(),
    personWithPhone(),
  ]);
  await linkContact(mariner, deletedContact);
  await linkContact(mariner, otherContact);

  await withConnection(async (connection) => {
    await connection.query('begin');
    await connection.query('delete from auth.users where id = $1', [deletedContact.id]);
    await raise(mariner);
  });

  expect(await pushedKinds(otherContact)).toEqual(['alert_raised']);
});
