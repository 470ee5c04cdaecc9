import { createClient, type PostgrestSingleResponse, type SupabaseClient } from '@supabase/supabase-js';

import { readRefusal } from '../domain/refusal.ts';
import { Refused } from './refused.ts';
import { requiredSetting, setting } from './settings.ts';

const TIMEOUT_MS = 30_000;

/** Supabase gives its keys as a JSON object by name. Older projects and local stacks have only the legacy one. */
function projectKey(keysSetting: string, legacySetting: string): string {
  const keys: Record<string, string> = JSON.parse(setting(keysSetting) ?? '{}');
  return keys.default ?? Object.values(keys)[0] ?? requiredSetting(legacySetting);
}

export function connect(key: string): SupabaseClient {
  return createClient(requiredSetting('SUPABASE_URL'), key, {
    auth: { persistSession: false, autoRefreshToken: false },
    db: { timeout: TIMEOUT_MS },
  });
}

let publicClient: SupabaseClient | undefined;
let secretClient: SupabaseClient | undefined;

/** The client that row-level rules do not bind. */
export function serviceClient(): SupabaseClient {
  return (secretClient ??= connect(projectKey('SUPABASE_SECRET_KEYS', 'SUPABASE_SERVICE_ROLE_KEY')));
}

function resultOf<T>(name: string, { data, error }: PostgrestSingleResponse<T>): T {
  if (!error) return data;
  const refusal = readRefusal(error);
  if (refusal) throw new Refused(refusal.status, refusal.code, refusal.limit);
  throw new Error(`${name} failed: ${error.message} (${error.code})`);
}

export async function callAsService<T = unknown>(name: string, args: object = {}): Promise<T> {
  return resultOf<T>(name, await serviceClient().rpc(name, args));
}

/** Runs an RPC under the caller's own token, which authenticates them at no extra cost. */
export async function callAsUser<T = unknown>(request: Request, name: string, args: object = {}): Promise<T> {
  const authorization = request.headers.get('Authorization');
  if (!authorization) throw new Refused(401, 'not_signed_in');
  publicClient ??= connect(projectKey('SUPABASE_PUBLISHABLE_KEYS', 'SUPABASE_ANON_KEY'));
  const reply = await publicClient.rpc(name, args).setHeader('Authorization', authorization);
  if (reply.status === 401) throw new Refused(401, 'not_signed_in');
  return resultOf<T>(name, reply);
}
