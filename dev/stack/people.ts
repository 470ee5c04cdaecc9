// Accounts as the product knows them, set up through the calls that the app itself makes.
import { randomUUID } from 'node:crypto';

import type { Plan } from '@domain/entitlement';
import type { ProfileChanges } from '@domain/profile';
import type { PushToken } from '@domain/push';

import { type Account, createAccount, uniqueEmail } from './accounts';
import { sql } from './database';

export type NewPerson = ProfileChanges & { email?: string };

/** An RPC's reply. A refusal is thrown. */
export async function rpc<Reply = unknown>(caller: Account, name: string, args?: object): Promise<Reply> {
  return (await caller.client.rpc(name, args).throwOnError()).data;
}

/** Someone who has signed up and accepted the disclaimer. */
export async function createPerson({ email, ...profile }: NewPerson = {}): Promise<Account> {
  const { display_name = 'Test mariner', language = 'en', time_zone = 'Europe/Madrid', ...changes } = profile;
  const person = await createAccount({ email, metadata: { display_name, language, time_zone } });
  await rpc(person, 'accept_disclaimer');
  if (Object.keys(changes).length > 0) await rpc(person, 'update_profile', { changes });
  return person;
}

/** Someone whose trial is over. */
export async function createPersonOn(plan: Plan, profile: NewPerson = {}): Promise<Account> {
  const person = await createPerson(profile);
  await sql(`update public.profiles set plan = $2, trial_ends_at = 'epoch' where id = $1`, [person.id, plan]);
  return person;
}

export async function createOperator(profile: NewPerson = {}): Promise<Account> {
  const operator = await createPerson({
    email: uniqueEmail('operator'),
    display_name: 'Test operator',
    ...profile,
  });
  await sql(`update public.profiles set role = 'operator' where id = $1`, [operator.id]);
  return operator;
}

/** Makes `contact` an active emergency contact of `mariner`. */
export async function linkContact(mariner: Account, contact: Account): Promise<void> {
  await rpc(mariner, 'invite_contact', { email: contact.email });
  await rpc(contact, 'load_profile');
}

/** Registers a new phone for pushes, and gives its token. */
export async function registerPhone(
  owner: Account,
  platform: PushToken['platform'] = 'android',
): Promise<string> {
  const token = randomUUID().replaceAll('-', '');
  const { error } = await owner.client.functions.invoke('push-token', { body: { token, platform } });
  if (error) throw error;
  return token;
}

/** Earlier tests' vessels, operators and open alerts would all take part in a new alert or a sweep. */
export async function clearTheSea(): Promise<void> {
  await sql(`delete from notices; delete from alerts; delete from trips;
             update profiles set role = 'mariner' where role = 'operator'`);
}
