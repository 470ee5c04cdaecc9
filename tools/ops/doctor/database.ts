import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { SupabaseClient } from '@supabase/supabase-js';

import { type DatabaseCheckup, databaseCheckupSchema } from '@domain/checkup';

import { PROJECT_ROOT } from '../../command-line';
import { minuteOf } from '../../sea/report';
import { dataOf } from '../server';
import { type Finding, ok, problem, warning } from './finding';

const NO_SUCH_RPC = 'PGRST202';
const PUSH_MIGRATIONS = 'Run `supabase db push --remote`.';

export async function examineDatabase(server: SupabaseClient): Promise<DatabaseCheckup> {
  const reply = await server.rpc('database_checkup');
  if (reply.error?.code === NO_SUCH_RPC)
    throw new Error(`The migrations are not applied. ${PUSH_MIGRATIONS}`);
  if (reply.status === 401 || reply.status === 403) {
    throw new Error("SUPABASE_SECRET_KEY in .env is not this project's secret key.");
  }
  return databaseCheckupSchema.parse(dataOf(reply, 'read the database'));
}

export function judgeMigrations({ migrations }: DatabaseCheckup): Finding {
  const files = readdirSync(join(PROJECT_ROOT, 'supabase/migrations')).filter((file) =>
    file.endsWith('.sql'),
  );
  const missing = files.filter((file) => !migrations.includes(file.split('_')[0]));
  return missing.length > 0
    ? problem(`Not applied: ${missing.join(', ')}. ${PUSH_MIGRATIONS}`)
    : ok(`All ${files.length} migrations are applied.`);
}

export function judgeSweep({ health, schedule_lacks }: DatabaseCheckup): Finding {
  if (health.sweep_running) return ok('It ran within the last minute.');
  const fault = health.sweep_at ? `It last ran at ${minuteOf(health.sweep_at)}.` : 'It has never run.';
  if (schedule_lacks.includes('job')) {
    return problem(`${fault} There is no active pg_cron job named sweep, and no outside timer calls it.`);
  }
  return problem(
    schedule_lacks.length > 0
      ? `${fault} Add ${schedule_lacks.join(' and ')} to Vault.`
      : `${fault} Check Vault's project_url, that its sweep_secret equals SWEEP_SECRET, and the function's log.`,
  );
}

export function judgeOperators({ operators, health }: DatabaseCheckup): Finding {
  if (operators === 0) return problem('Nobody would answer an SOS. Run `npm run ops -- operator add EMAIL`.');
  return health.console_on_watch
    ? ok(`${operators}, and a console is on watch.`)
    : warning(`${operators}, but no console is open.`);
}

export function judgeCentres({ own_centres }: DatabaseCheckup): Finding {
  return own_centres > 0
    ? ok(`Your directory has ${own_centres}.`)
    : warning('The bundled numbers are in use. Confirm them, starting from `npm run ops -- centres export`.');
}
