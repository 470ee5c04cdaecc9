import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { KNOTS_PER_MS, RADIANS_PER_DEGREE } from '@domain/geo';
import { CLOSEST_SEA_ZOOM } from '@domain/sea-conditions';

import { pointTable } from '../../supabase/functions/_shared/conditions/point-table.ts';
import { drawTile } from '../../supabase/functions/_shared/conditions/tile.ts';
import { withFiles } from '../../tools/sea/files';
import { referencePath } from '../support/reference-data';
import { locate, rangeOf, readPicture } from '../support/sea-tiles';
import { isSea } from '../support/seas';

const { files } = JSON.parse(readFileSync(referencePath('sea-data', 'probes.json'), 'utf8'));

const part = (of, knots, degrees) => (knots / KNOTS_PER_MS) * of(degrees * RADIANS_PER_DEGREE);
const plain = (layer) => [layer, (row) => row[layer]];
const wavesFrom = ['wave_height', (row) => row.wave_from];

/** For each of the files' variables, the layer that shows it, and how to get it back from a row of the table. */
const VARIABLES = {
  uo: ['current', (row) => part(Math.sin, row.current, row.current_to)],
  vo: ['current', (row) => part(Math.cos, row.current, row.current_to)],
  u: ['wind', (row) => -part(Math.sin, row.wind, row.wind_from)],
  v: ['wind', (row) => -part(Math.cos, row.wind, row.wind_from)],
  VHM0: plain('wave_height'),
  swh: plain('wave_height'),
  VTPK: plain('wave_period'),
  perpw: plain('wave_period'),
  VMDR: wavesFrom,
  dirpw: wavesFrom,
  VTM10: ['wave_energy', (row) => row.wave_energy / (0.49 * row.wave_height ** 2)],
  zos: plain('tide'),
  thetao: plain('temperature'),
  so: plain('salinity'),
  o2: plain('oxygen'),
  chl: plain('chlorophyll'),
  z: ['depth', (row) => -row.depth],
};

/** The legend's range for a probe's pixel, and then for some beside it: it may lie on its grid's very edge. */
async function rangesAround(sea, layer, at, probe) {
  const { tile, column, row } = locate(probe, CLOSEST_SEA_ZOOM);
  const pixel = readPicture((await drawTile(sea, { layer, at, ...tile })).png);
  const near = (middle) => [middle, Math.max(0, middle - 6), Math.min(511, middle + 6)];
  return near(column).flatMap((x) => near(row).map((y) => rangeOf(layer, pixel(x, y))));
}

test.each([
  'cmems-ibi-phy-cadiz-20211022.nc',
  'cmems-ibi-wav-cadiz-20211022.nc',
  'etopo2022-westmed.nc',
  'cmems-glorys12-venezuela-20170423.nc',
  'cmems-glo-so-nweurope-20250924.nc',
  'cmems-glo-bgc-drake-20140305.nc',
  'gfswave-atlantic-20210826.grib2',
])('the tiles and the point table of %s agree with its probes', (name) =>
  withFiles([referencePath('sea-data', name)], async (sea) => {
    let compared = 0;
    for (const probe of files.find(({ file }) => file === name).probes) {
      const { lat, lon, variable, value } = probe;
      const at = probe.time ?? '2020-01-01T00:00:00Z';
      const [layer, read] = VARIABLES[variable];
      const { rows, depth, on_land } = await pointTable(sea, { lat, lon, times: [at] });
      const row = { ...rows[0], depth };
      const ranges = await rangesAround(sea, layer, at, probe);
      const check = (actual) => expect.soft(actual, JSON.stringify(probe));

      check(on_land).toBe(!isSea(probe));
      if (on_land) check(ranges[0]).toBeNull();
      else if (value === null) check(row[layer]).toBeNull();
      else {
        check(Math.abs(read(row) - value)).toBeLessThan(variable === 'VTM10' ? 0.05 : 0.001);
        check(ranges.some((range) => range && range.low <= row[layer] && row[layer] <= range.high)).toBe(
          true,
        );
        compared++;
      }
    }
    expect(compared).toBeGreaterThan(0);
  }),
);
