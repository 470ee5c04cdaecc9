import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { SupabaseClient } from '@supabase/supabase-js';

import { type FunctionsCheckup, functionsCheckupSchema } from '@domain/checkup';
import type { SenderHealth } from '@domain/health';
import { readRefusal } from '@domain/refusal';

import { PROJECT_ROOT } from '../../command-line';
import { dataOf } from '../server';
import { type Finding, ok, problem, warning } from './finding';

const FOLDER = join(PROJECT_ROOT, 'supabase/functions');

/** No function takes PUT, so one that runs refuses it in our own words and does nothing. */
async function faultOf(server: SupabaseClient, name: string): Promise<string | null> {
  const { response } = await server.functions.invoke(name, { method: 'PUT' });
  if (!response) return `${name} does not answer`;
  if (readRefusal(await response.json().catch(() => null))) return null;
  if (response.status === 404) return `${name} is not deployed`;
  return response.status === 401 ? `${name} has verify_jwt on` : `${name} answers ${response.status}`;
}

export async function checkFunctions(server: SupabaseClient): Promise<Finding> {
  const names = readdirSync(FOLDER).filter((name) => existsSync(join(FOLDER, name, 'index.ts')));
  const faults = (await Promise.all(names.map((name) => faultOf(server, name)))).filter(Boolean);
  return faults.length > 0
    ? problem(`${faults.join('; ')}. Run \`supabase functions deploy\`.`)
    : ok(`All ${names.length} answer.`);
}

export async function examineFunctions(server: SupabaseClient): Promise<FunctionsCheckup> {
  const reply = await server.functions.invoke('checkup', { method: 'GET' });
  return functionsCheckupSchema.parse(dataOf(reply, 'ask the checkup function'));
}

export function judgeSecrets({ unset, database }: FunctionsCheckup): Finding {
  if (!database) return problem("The database refuses the functions' own key. Check the project's API keys.");
  return unset.length > 0
    ? problem(`Set ${unset.join(', ')} with \`supabase secrets set\`.`)
    : ok('All are set.');
}

export const MAIL_FINDINGS: Record<FunctionsCheckup['mail'], Finding> = {
  ok: ok('The SMTP server takes the connection.'),
  unset: problem('No email is sent. Set SMTP_URL and MAIL_FROM.'),
  bad_url: problem(
    'Write SMTP_URL as smtps://user:password@host:465, with user and password percent-encoded.',
  ),
  login_refused: problem('The SMTP server refuses the user or password in SMTP_URL.'),
  unreachable: problem(
    'The SMTP server is not available. Hosted functions cannot use port 25 or 587: use 465.',
  ),
};

export const PUSH_FINDINGS: Record<FunctionsCheckup['push'], Finding> = {
  ok: ok('The gateway answers, and only to its secret.'),
  unset: problem('No push is sent. Set PUSH_GATEWAY_URL.'),
  secret_refused: problem("The gateway's proxy refuses PUSH_GATEWAY_SECRET."),
  unprotected: problem('Anyone can send through the gateway. Put it behind a proxy that checks its secret.'),
  not_gorush: problem('What answers at PUSH_GATEWAY_URL is not gorush.'),
  unreachable: problem('The gateway at PUSH_GATEWAY_URL is not available.'),
};

/** A service can take a connection and still fail each message, over a refused sender or a missing key. */
export function judgeSender(connection: Finding, lastMessage: SenderHealth): Finding {
  return connection.level === 'ok' && lastMessage === 'failing'
    ? warning("It answers now, but the last message failed. The functions' log says why.")
    : connection;
}
