import { createClient, type PostgrestSingleResponse, type SupabaseClient } from '@supabase/supabase-js';

import { readRefusal } from '../domain/refusal.ts';
import { Refused } from './refused.ts';
import { requiredSetting } from './settings.ts';

const TIMEOUT_MS = 30_000;

function connect(keySetting: string): SupabaseClient {
  return createClient(requiredSetting('SUPABASE_URL'), requiredSetting(keySetting), {
    auth: { persistSession: false, autoRefreshToken: false },
    db: { timeout: TIMEOUT_MS },
  });
}

let publicClient: SupabaseClient | undefined;
let secretClient: SupabaseClient | undefined;

/** The client that row-level rules do not bind. */
export function serviceClient(): SupabaseClient {
  return (secretClient ??= connect('SUPABASE_SERVICE_ROLE_KEY'));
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
  publicClient ??= connect('SUPABASE_ANON_KEY');
  const reply = await publicClient.rpc(name, args).setHeader('Authorization', authorization);
  if (reply.status === 401) throw new Refused(401, 'not_signed_in');
  return resultOf<T>(name, reply);
}
