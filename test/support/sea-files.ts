import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect } from 'vitest';

import { writeNetcdf3, writeNetcdf4 } from '../../dev/sea/netcdf';
import { readValues } from '../../supabase/functions/_shared/sea/point.ts';
import { HOUR_MS } from '../../supabase/functions/_shared/sea/series.ts';
import { withFiles } from '../../tools/sea/files';

const folder = mkdtempSync(join(tmpdir(), 'vigiamar-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

let count = 0;
export const newPath = (ending = 'nc') => join(folder, `file-${++count}.${ending}`);

export const hour = (hours) => Date.UTC(2024, 2, 1) + hours * HOUR_MS;

export const axis = (values, units, attributes = {}) => ({ values, attributes: { units, ...attributes } });
export const times = (...hours) => axis(hours, 'hours since 2024-03-01');
export const lats = (...values) => axis(values, 'degrees_north');
export const lons = (...values) => axis(values, 'degrees_east');

/** In the open Atlantic. An odd number of nodes makes version 3 pad its shorts. */
export const AXES = { time: times(0, 6, 12), lat: lats(30, 31, 32), lon: lons(-42, -41, -40) };
export const MIDDLE = { lat: 31, lon: -41 };

/**
 * Writes a NetCDF file. A variable is its attributes, with `at` (its stored value, or a function of the
 * node's coordinates by name), `type` (its array) and `over` (its dimensions, by default all).
 */
export async function netcdf(variables, axes = AXES, { version = 3, ...options } = {}) {
  const file = { dimensions: {}, variables: {}, compressed: true, ...options };
  for (const [name, { values, attributes }] of Object.entries(axes)) {
    file.dimensions[name] = values.length;
    if (attributes)
      file.variables[name] = { dimensions: [name], values: Float64Array.from(values), attributes };
  }
  for (const [name, variable] of Object.entries(variables)) {
    const { at, type = Float32Array, over = Object.keys(axes), ...attributes } = variable;
    const nodes = over.reduce(
      (outer, key) => outer.flatMap((node) => axes[key].values.map((value) => ({ ...node, [key]: value }))),
      [{}],
    );
    const values = type.from(nodes, typeof at === 'function' ? at : () => at);
    file.variables[name] = { dimensions: over, values, attributes };
  }
  const path = newPath();
  await (version === 3 ? writeNetcdf3 : writeNetcdf4)(path, file);
  return path;
}

const vector = (names) => (east, north, attributes) => ({
  [names[0]]: { at: east, units: 'm s-1', ...attributes },
  [names[1]]: { at: north, units: 'm s-1', ...attributes },
});
export const current = vector(['uo', 'vo']);
export const wind = vector(['u10', 'v10']);

const GRIB_GRID = {
  Ni: 3,
  Nj: 3,
  latitudeOfFirstGridPointInDegrees: 32,
  latitudeOfLastGridPointInDegrees: 30,
  longitudeOfFirstGridPointInDegrees: 318,
  longitudeOfLastGridPointInDegrees: 320,
  iDirectionIncrementInDegrees: 1,
  jDirectionIncrementInDegrees: 1,
};

/** Has ecCodes write a GRIB file, by default on the nodes of `AXES`. A message keeps the keys of the last. */
export function grib(messages, { sample = 'regular_ll_sfc_grib2', grid = GRIB_GRID } = {}) {
  const path = newPath('grib');
  const literal = (value) =>
    Array.isArray(value) ? `{${value.map((each) => each.toFixed(4))}}` : JSON.stringify(value);
  const set = (keys) => Object.entries(keys).map(([key, value]) => `set ${key} = ${literal(value)};`);
  const rules = [
    ...set({ ...grid, dataDate: 20240301, dataTime: 0 }),
    ...messages.flatMap(({ values, ...keys }) => [
      ...set({ ...keys, bitsPerValue: 16, ...(values && { values }) }),
      'write;',
    ]),
  ];
  const samples = execFileSync('codes_info', ['-s'], { encoding: 'utf8' }).trim();
  execFileSync('grib_filter', ['-o', path, '-', join(samples, `${sample}.tmpl`)], {
    input: rules.join('\n'),
  });
  return path;
}

/** What files hold at a point, without what is missing there. */
export function valuesIn(paths, position = MIDDLE, time = hour(0)) {
  return withFiles([paths].flat(), async (sea) => {
    const { values } = await readValues(sea, position, [time]);
    return Object.fromEntries(Object.entries(values[0]).filter(([, value]) => value !== null));
  });
}

export const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 2)]));
