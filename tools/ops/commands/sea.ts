import type { Command } from 'commander';

import type { LatLon } from '@domain/geo';
import { type PointValues, readValues } from '../../../supabase/functions/_shared/sea/point.ts';
import { DAY_MS, lastOf } from '../../../supabase/functions/_shared/sea/series.ts';
import { openSea } from '../../../supabase/functions/_shared/sea/store.ts';
import { type FileSea, withFiles } from '../../sea/files';
import { atOption, fromOption, parseTime } from '../../sea/options';
import { publish } from '../../sea/publish';
import { prune } from '../../sea/remove';
import { describeGrid, formatExactTime, minuteOf } from '../../sea/report';
import { connect, dataOf } from '../server';

/** Pro+ looks back 7 days from a local midnight, which may be a day ago. */
const KEPT_DAYS = 9;

const UNITS: Partial<Record<keyof PointValues, string>> = {
  current_u: 'm/s east',
  current_v: 'm/s north',
  wind_u: 'm/s east',
  wind_v: 'm/s north',
  wave_height: 'm',
  wave_direction: '° (from)',
  wave_period: 's',
  temperature: '°C',
  salinity: 'PSU',
  oxygen: 'mmol/m³',
  chlorophyll: 'mg/m³',
  tide: 'm (not referred to chart datum)',
  depth: 'm',
};

interface PointOptions {
  from: string[];
  at: LatLon;
  time?: number;
  json?: boolean;
}

async function importFiles({ grids, skipped }: FileSea): Promise<void> {
  console.log('Found:');
  for (const grid of grids) console.log(`  ${describeGrid(grid)}, from ${grid.variables.join(' and ')}`);
  for (const reason of skipped) console.log(`Left out: ${reason}.`);
  let shown = 0;
  await publish(await connect(), grids, (part) => {
    const percent = Math.floor(part * 10) * 10;
    if (percent > shown) console.log(`Stored ${(shown = percent)}%`);
  });
  console.log('Published.');
}

async function showStatus(): Promise<void> {
  const { grids } = await openSea(await connect()).catch((error: Error) =>
    dataOf<never>({ data: null, error }, 'read the catalogue'),
  );
  if (grids.length === 0) console.log('There is no sea data. Add some with "sea import".');
  let lastHeading = '';
  for (const grid of grids) {
    const heading = `${grid.name}, imported ${minuteOf(grid.importedAt)}`;
    if (heading !== lastHeading) console.log((lastHeading = heading));
    console.log(`  ${describeGrid(grid)}${lastOf(grid.times) < Date.now() ? ', ended' : ''}`);
  }
}

async function dropOldData({ before = Date.now() - KEPT_DAYS * DAY_MS }: { before?: number }): Promise<void> {
  const dropped = await prune(await connect(), before);
  console.log(dropped.length > 0 ? 'Dropped:' : `Nothing was replaced or ended before ${minuteOf(before)}.`);
  for (const grid of dropped) console.log(`  ${describeGrid(grid)}`);
}

/** The earliest time by which every time-dependent field has started, or null if there is no such field. */
function findCommonStart({ grids }: FileSea): number | null {
  const startByField = new Map<string, number>();
  for (const { field, times } of grids) {
    if (times.length > 0) startByField.set(field, Math.min(times[0], startByField.get(field) ?? Infinity));
  }
  return startByField.size > 0 ? Math.max(...startByField.values()) : null;
}

async function showPoint(sea: FileSea, { at, time, json }: PointOptions): Promise<void> {
  const commonStart = findCommonStart(sea);
  const when = time ?? commonStart ?? Date.now();
  const [values] = (await readValues(sea, at, [when])).values;
  const held = (Object.keys(UNITS) as (keyof PointValues)[]).filter((key) =>
    sea.grids.some(({ field }) => field === key.replace(/_[uv]$/, '')),
  );
  for (const reason of sea.skipped) console.error(`Left out: ${reason}.`);
  const shown = (key: keyof PointValues): number | null => values[key] && Number(values[key].toPrecision(7));
  if (json) return console.log(JSON.stringify(Object.fromEntries(held.map((key) => [key, shown(key)]))));
  if (commonStart !== null) console.log(formatExactTime(when));
  for (const key of held)
    console.log(`${key.padEnd(15)} ${values[key] === null ? 'missing' : `${shown(key)} ${UNITS[key]}`}`);
}

export function register(program: Command): void {
  const sea = program.command('sea').description('import and inspect sea data');
  sea
    .command('import <files...>')
    .description('publish NetCDF and GRIB files: all of them, or none')
    .action((files: string[]) => withFiles(files, importFiles));
  sea.command('status').description('show what is published, in order of precedence').action(showStatus);
  sea
    .command('prune')
    .description('drop old and replaced data')
    .option('--before <time>', `the earliest time still wanted (default: ${KEPT_DAYS} days ago)`, parseTime)
    .action(dropOldData);
  sea
    .command('point')
    .description('read files at one position, with no server')
    .addOption(fromOption())
    .addOption(atOption())
    .option('--time <time>', 'an ISO time (default: the first that all fields share)', parseTime)
    .option('--json', 'print the values as one line of JSON')
    .action((options: PointOptions) => withFiles(options.from, (files) => showPoint(files, options)));
}
