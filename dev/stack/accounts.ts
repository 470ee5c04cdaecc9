import { randomUUID } from 'node:crypto';

import type { Session, SupabaseClient } from '@supabase/supabase-js';

import { anonymousClient } from './clients';
import { sql } from './database';
import { localSupabase } from './state';
import { readAuthMail } from './supabase-cli';
import { until } from './until';

export const TEST_PASSWORD = 'fair-winds-16';

export interface NewLogin {
  email?: string;
  /** What the app sends as `options.data` when it signs someone up. */
  metadata?: Record<string, unknown>;
}

export interface Login {
  id: string;
  email: string;
  password: string;
}

export interface Account extends Login {
  /** Signed in as this account. */
  client: SupabaseClient;
  session: Session;
  /** The session's access token. */
  token: string;
}

export function uniqueEmail(role = 'user'): string {
  return `${role}-${randomUUID().slice(-12)}@example.org`;
}

/**
 * A confirmed login that has not signed in. It is written straight into the auth tables with the cheapest
 * bcrypt cost, since the auth service's own cost would be most of a test run. That service reads the token
 * columns as strings, so they cannot be left null.
 */
export async function createLogin({ email = uniqueEmail(), metadata = {} }: NewLogin = {}): Promise<Login> {
  const id = randomUUID();
  await sql(
    `with created as (
       insert into auth.users (
         instance_id, id, aud, role, email, encrypted_password, raw_user_meta_data, raw_app_meta_data,
         email_confirmed_at, created_at, updated_at,
         confirmation_token, recovery_token, email_change, email_change_token_new)
       values (
         '00000000-0000-0000-0000-000000000000', $1, 'authenticated', 'authenticated', lower($2),
         extensions.crypt($3, extensions.gen_salt('bf', 4)), $4, '{"provider":"email","providers":["email"]}',
         now(), now(), now(), '', '', '', '')
       returning id, email)
     insert into auth.identities (user_id, provider, provider_id, identity_data, created_at, updated_at)
     select id, 'email', id::text, jsonb_build_object('sub', id, 'email', email), now(), now() from created`,
    [id, email, TEST_PASSWORD, metadata],
  );
  return { id, email, password: TEST_PASSWORD };
}

/** Signs in through the auth service. Each call is a new session, as on another device. */
export async function signIn({ id, email, password }: Login): Promise<Account> {
  const client = anonymousClient();
  const { data, error } = await client.auth.signInWithPassword({ email, password });
  if (error) throw error;
  return { id, email, password, client, session: data.session, token: data.session.access_token };
}

export async function createAccount(login: NewLogin = {}): Promise<Account> {
  return signIn(await createLogin(login));
}

/** The code that `request` makes the auth service mail to an address. With no request, the latest one. */
export async function signInCode(email: string, request?: () => Promise<unknown>): Promise<string> {
  const codes = async (): Promise<string[]> =>
    (await readAuthMail(localSupabase()))
      .filter(({ to }) => to.toLowerCase() === email.toLowerCase())
      .map(({ code }) => code);
  const earlier = request ? (await codes()).length : 0;
  await request?.();
  return until(`a code for ${email}`, async () => (await codes()).slice(earlier).at(-1));
}
