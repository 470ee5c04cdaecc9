import { describe, expect, test } from 'vitest';

import { entitlementAt, PLAN_LIMITS, TRIAL_DAYS } from '@domain/entitlement';
import { profileSchema } from '@domain/profile';

import { createAccount, createPerson, rpc, sql } from '../../dev/stack';
import { alertRequest, postAlert, refusalOf } from '../support/alerts';

const DAY_MS = 86_400_000;
const PRIVILEGES = {
  role: 'operator',
  plan: 'pro_plus',
  plan_expires_at: '2099-01-01T00:00:00Z',
  trial_ends_at: '2099-01-01T00:00:00Z',
};

const profileOf = async (account) => profileSchema.parse(await rpc(account, 'load_profile'));
const update = (account, changes) => rpc(account, 'update_profile', { changes });

describe('a new account', () => {
  test('is a free mariner on a trial, whatever its sign-up claims', async () => {
    const profile = await profileOf(await createAccount({ metadata: PRIVILEGES }));
    expect(profile).toMatchObject({ role: 'mariner', plan: 'free', plan_expires_at: null });
    expect((Date.parse(profile.trial_ends_at) - Date.now()) / DAY_MS).toBeCloseTo(TRIAL_DAYS);
  });

  test('is made even from bad details', async () => {
    const metadata = { display_name: ` Long\n${'x'.repeat(99)}`, language: 'tlh', time_zone: 'Nowhere/Land' };
    expect(await profileOf(await createAccount({ metadata }))).toMatchObject({
      display_name: `Long ${'x'.repeat(55)}`,
      language: 'es',
      time_zone: 'UTC',
      disclaimer_accepted_at: null,
    });
  });
});

test('nobody sets their own role, plan or trial', async () => {
  const person = await createPerson();
  const before = await profileOf(person);

  for (const [column, value] of Object.entries({ ...PRIVILEGES, email: 'other@example.org' })) {
    expect(await refusalOf(update(person, { [column]: value }))).toMatchObject({ code: 'invalid_request' });
    const { error } = await person.client
      .from('profiles')
      .update({ [column]: value })
      .eq('id', person.id);
    expect(error.code).toBe('42501');
  }
  await person.client.auth.updateUser({ data: PRIVILEGES });
  await rpc(person, 'accept_disclaimer');
  expect(await profileOf(person)).toEqual(before);
});

test('a change touches only its fields, and an empty one clears', async () => {
  const person = await createPerson({ phone: '+34600000001', vessel_name: 'Test vessel' });
  expect(
    await update(person, { display_name: '  Test\n skipper ', vessel_name: ' ', language: 'pt' }),
  ).toMatchObject({
    display_name: 'Test skipper',
    vessel_name: null,
    phone: '+34600000001',
    time_zone: 'Europe/Madrid',
  });
  expect((await person.client.auth.getUser()).data.user.user_metadata.language).toBe('pt');
});

test('a bad change is refused whole', async () => {
  const person = await createPerson();
  const before = await profileOf(person);
  for (const bad of [
    { display_name: ' ' },
    { phone: 'call me' },
    { language: 'fr' },
    { default_interval_s: 'x' },
  ]) {
    expect(await refusalOf(update(person, { vessel_name: 'Changed', ...bad }))).toMatchObject({
      code: 'invalid_request',
    });
  }
  expect(await profileOf(person)).toEqual(before);
});

test("a deleted account's live token is refused", async () => {
  const person = await createPerson();
  await sql(`delete from auth.users where id = $1`, [person.id]);
  for (const call of [() => rpc(person, 'load_profile'), () => postAlert(person, alertRequest())])
    expect(await refusalOf(call())).toMatchObject({ code: 'account_gone' });
});

describe('the database and the app agree on', () => {
  test("each plan's limits", async () => {
    const [{ limits }] = await sql(
      `select jsonb_object_agg(plan, to_jsonb(l) - 'plan') as limits from private.plan_limits l`,
    );
    expect(limits).toEqual(PLAN_LIMITS);
  });

  const now = Date.parse('2027-06-01T12:00:00Z');
  const inMs = (offset) => (offset === null ? null : new Date(now + offset).toISOString());
  test.each([
    ['free', null, 1, 'pro'],
    ['free', null, 0, 'free'],
    ['free', 1, -1, 'free'],
    ['pro', 1, -1, 'pro'],
    ['pro', 0, -1, 'free'],
    ['pro_plus', 1, 1, 'pro_plus'],
    ['pro_plus', null, -1, 'pro_plus'],
    ['pro_plus', -1, 1, 'pro'],
  ])('%s ending in %s ms, with a trial ending in %s ms: %s', async (plan, planMs, trialMs, expected) => {
    const standing = { plan, plan_expires_at: inMs(planMs), trial_ends_at: inMs(trialMs) };
    const [{ entitlement }] = await sql(
      `select private.entitlement(jsonb_populate_record(null::profiles, $1), $2)`,
      [standing, inMs(0)],
    );
    expect([entitlement, entitlementAt(standing, now)]).toEqual([expected, expected]);
  });
});
