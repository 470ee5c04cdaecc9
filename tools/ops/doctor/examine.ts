import { openSea } from '../../../supabase/functions/_shared/sea/store.ts';
import { readBillingAdapter } from '../../billing-adapter';
import { createNodeClient } from '../../node-client';
import { readPublicSettings } from '../../public-settings';
import { serverSettings } from '../server';
import { judgeBilling } from './billing';
import { examineDatabase, judgeCentres, judgeMigrations, judgeOperators, judgeSweep } from './database';
import { type Finding, problem } from './finding';
import {
  checkFunctions,
  examineFunctions,
  judgeSecrets,
  judgeSender,
  MAIL_FINDINGS,
  PUSH_FINDINGS,
} from './functions';
import { judgeSeaData } from './sea';
import { checkSignIn } from './sign-in';

/** Longer than the checkup function waits for a mail server. */
const TIMEOUT_MS = 45_000;

const timedFetch: typeof fetch = (input, init) =>
  fetch(input, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });

/** A finding for each part of the server. With no database nothing else can be judged, so that is thrown. */
export async function examineServer(): Promise<(Finding & { part: string })[]> {
  const { url, secretKey } = serverSettings();
  const server = createNodeClient(url, secretKey, timedFetch);
  const database = await examineDatabase(server);
  const inside = examineFunctions(server);

  const checks: Record<string, () => Finding | Promise<Finding>> = {
    Database: () => judgeMigrations(database),
    Functions: () => checkFunctions(server),
    Secrets: async () => judgeSecrets(await inside),
    Mail: async () => judgeSender(MAIL_FINDINGS[(await inside).mail], database.health.mail),
    Push: async () => judgeSender(PUSH_FINDINGS[(await inside).push], database.health.push),
    'Sign-in': () =>
      checkSignIn(
        createNodeClient(url, readPublicSettings(process.env).EXPO_PUBLIC_SUPABASE_KEY, timedFetch),
      ),
    Sweep: () => judgeSweep(database),
    Operators: () => judgeOperators(database),
    Centres: () => judgeCentres(database),
    'Sea data': async () => judgeSeaData((await openSea(server)).grids, Date.now()),
    Billing: async () => judgeBilling((await inside).billing, readBillingAdapter(process.env)),
  };
  return Promise.all(
    Object.entries(checks).map(async ([part, check]) => {
      try {
        return { part, ...(await check()) };
      } catch (error) {
        return { part, ...problem((error as Error).message) };
      }
    }),
  );
}
