import { type Command, InvalidArgumentError } from 'commander';

import {
  DRIFT_OBJECTS,
  type DriftObject,
  driftRequestSchema,
  MAX_DRIFT_HOURS,
  MIN_DRIFT_HOURS,
} from '@domain/drift';
import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { computeDrift, StartRefused } from '../../../supabase/functions/_shared/drift/engine.ts';
import { LEEWAYS } from '../../../supabase/functions/_shared/drift/leeway.ts';
import { type FileSea, withFiles } from '../../sea/files';
import { atOption, fromOption, parseTime } from '../../sea/options';
import { minuteOf } from '../../sea/report';

const REFUSALS: Record<StartRefused['code'], string> = {
  drift_start_on_land: 'The start is on land.',
  drift_no_current: 'The start is outside the data: the files have no current at that place and time.',
  drift_no_wind: 'The start is outside the data: the files have no wind at that place and time.',
};

interface DriftOptions {
  from: string[];
  at: LatLon;
  start: number;
  hours: number;
  object: DriftObject;
  json?: boolean;
}

function parseHours(text: string): number {
  const { data } = driftRequestSchema.shape.hours.safeParse(Number(text));
  if (!data)
    throw new InvalidArgumentError(`Give a whole number from ${MIN_DRIFT_HOURS} to ${MAX_DRIFT_HOURS}.`);
  return data;
}

function parseObject(text: string): DriftObject {
  const { data } = driftRequestSchema.shape.object_type.safeParse(text.trim().toLowerCase());
  if (!data) throw new InvalidArgumentError(`Give one of ${DRIFT_OBJECTS.join(', ')}.`);
  return data;
}

async function showDrift(sea: FileSea, { at, start, hours, object, json }: DriftOptions): Promise<void> {
  for (const reason of sea.skipped) console.error(`Left out: ${reason}.`);
  const { outcome, path } = await computeDrift(sea, {
    ...at,
    time: start,
    hours,
    leeway: LEEWAYS[object],
  }).catch((error: unknown) => {
    throw error instanceof StartRefused ? new Error(REFUSALS[error.code]) : error;
  });
  if (json) return console.log(JSON.stringify({ outcome, path }));
  for (const point of path) console.log(`${minuteOf(point.t)}  ${formatPosition(point)}`);
  console.log(`Outcome: ${outcome}`);
}

export function register(program: Command): void {
  program
    .command('drift')
    .description('run a drift on files, with no server')
    .addOption(fromOption())
    .addOption(atOption())
    .requiredOption('--start <time>', 'an ISO time', parseTime)
    .requiredOption('--hours <hours>', `${MIN_DRIFT_HOURS} to ${MAX_DRIFT_HOURS}`, parseHours)
    .requiredOption('--object <type>', DRIFT_OBJECTS.join(', '), parseObject)
    .option('--json', 'print the outcome and the path as one line of JSON')
    .action((options: DriftOptions) => withFiles(options.from, (files) => showDrift(files, options)));
}
