import type { SupabaseClient } from '@supabase/supabase-js';

import { createNodeClient } from '../../tools/node-client';
import { SWEEP_SECRET } from './function-settings';
import { localSupabase } from './state';

export function anonymousClient(): SupabaseClient {
  const { url, publishableKey } = localSupabase();
  return createNodeClient(url, publishableKey);
}

export function serviceClient(): SupabaseClient {
  const { url, secretKey } = localSupabase();
  return createNodeClient(url, secretKey);
}

export interface FunctionCall {
  /** The bearer token. With none, the call carries only the publishable key. */
  token?: string;
  /** A string goes as it is, and anything else as JSON. */
  body?: unknown;
  method?: string;
  headers?: Record<string, string>;
}

/** Calls a function over plain HTTP, for tests of statuses, headers and malformed requests. */
export function callFunction(path: string, call: FunctionCall = {}): Promise<Response> {
  const { url, publishableKey } = localSupabase();
  return fetch(`${url}/functions/v1/${path}`, {
    method: call.method ?? 'POST',
    headers: {
      apikey: publishableKey,
      'content-type': 'application/json',
      ...(call.token && { authorization: `Bearer ${call.token}` }),
      ...call.headers,
    },
    body: typeof call.body === 'string' ? call.body : JSON.stringify(call.body),
  });
}

/** One run of the sweep, called as the scheduler calls it. Gives the function's reply. */
export async function sweep(): Promise<unknown> {
  const reply = await callFunction('sweep', { token: SWEEP_SECRET, body: {} });
  if (!reply.ok) throw new Error(`The sweep answered ${reply.status}: ${await reply.text()}`);
  return reply.json();
}
