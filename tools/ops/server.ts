import { createRequire } from 'node:module';

import type { SupabaseClient } from '@supabase/supabase-js';

import { readProjectUrl } from '../public-settings';

export interface ServerSettings {
  url: string;
  secretKey: string;
}

export function serverSettings(): ServerSettings {
  const url = readProjectUrl(process.env);
  const secretKey = process.env.SUPABASE_SECRET_KEY?.trim();
  if (!secretKey || secretKey.startsWith('sb_publishable_')) {
    throw new Error("Set SUPABASE_SECRET_KEY in .env to your Supabase project's secret key.");
  }
  return { url, secretKey };
}

/** A client with the secret key. The SDK loads here, so that commands which need no server start fast. */
export async function connect(): Promise<SupabaseClient> {
  const { url, secretKey } = serverSettings();
  const { createNodeClient }: typeof import('../node-client') = createRequire(__filename)('../node-client');
  return createNodeClient(url, secretKey);
}

export type Reply<Data> = { data: Data; error: null } | { data: unknown; error: { message: string } };

/** The data of an SDK reply, or an error that reads "Could not <action>: <cause>." */
export function dataOf<Data>(reply: Reply<Data>, action: string): Data {
  if (reply.error === null) return reply.data;
  const cause = /fetch failed|failed to send a request/i.test(reply.error.message)
    ? `${serverSettings().url} does not answer`
    : reply.error.message.replace(/\s+/g, ' ').replace(/\.$/, '').slice(0, 300);
  throw new Error(`Could not ${action}: ${cause}.`);
}
