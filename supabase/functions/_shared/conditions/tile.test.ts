import { expect, test } from 'vitest';

import { formulaGrid } from '../../../../dev/sea/formula-grid';
import { locate, rangeOf, readPicture } from '../../../../test/support/sea-tiles';
import { KNOTS_PER_MS } from '../domain/geo.ts';
import { SCALES } from '../domain/sea-scales.ts';
import { evenAxis } from '../sea/axis.ts';
import { outlineOf } from '../sea/land.ts';
import { DARK, LIGHT } from './inks.ts';
import { pointTable } from './point-table.ts';
import { drawTile } from './tile.ts';

const at = '2027-01-07T06:00:00.000Z';
const OFFSHORE = { lat: 42.2, lon: -9.6 };
const ISLAND = { south: 42.1, north: 42.15, west: -9.4, east: -9.3 };

function seaOf(formulas, lons = evenAxis(-12, -8, 41)) {
  const axes = { lats: evenAxis(40, 44, 41), lons };
  const grids = Object.entries(formulas).map(([field, formula]) =>
    formulaGrid(
      { field, ...axes, times: Float64Array.from(field === 'depth' ? [] : [Date.parse(at)]) },
      formula,
    ),
  );
  return { grids, land: async () => [outlineOf(ISLAND)] };
}

async function look(sea, layer, position, z = 9, time = at) {
  const { tile, column, row } = locate(position, z);
  const { png, coverage } = await drawTile(sea, { layer, at: time, ...tile });
  const pixel = readPicture(png);
  return { pixel, coverage, column, here: pixel(column, row) };
}

const WAVES = { wave_height: () => [2.1], wave_period: () => [10.2], wave_direction: () => [-0.6, 0.8] };

test.each([
  ['wind', { wind: () => [3, -4] }, 5 * KNOTS_PER_MS, 143, { wind_from: 323.13 }],
  ['wind', { wind: () => [-20, 0] }, 20 * KNOTS_PER_MS, 270, { wind_from: 90 }],
  ['current', { current: () => [0.3, 0.4] }, 0.5 * KNOTS_PER_MS, 37, { current_to: 36.87 }],
  ['wave_height', WAVES, 2.1, 143, { wave_from: 323.13 }],
  ['wave_period', WAVES, 10.2, 143, {}],
  ['wave_energy', WAVES, 0.49 * 2.1 ** 2 * 0.9 * 10.2, 143, {}],
  ['wave_energy', { ...WAVES, wave_energy_period: () => [6] }, 0.49 * 2.1 ** 2 * 6, 143, {}],
])(
  '%s has the same value on the tile and in the table, and its arrows go with it (%#)',
  async (layer, fields, value, going, directions) => {
    const sea = seaOf(fields);
    const { rows } = await pointTable(sea, { ...OFFSHORE, times: [at] });
    expect(rows[0]).toMatchObject({ [layer]: expect.closeTo(value, 2), ...directions, tide: null });

    const { pixel } = await look(sea, layer, OFFSHORE);
    const { low, high } = rangeOf(layer, pixel(0, 0));
    expect(low <= value && value < high).toBe(true);

    // An arrow's head outweighs its tail, so the middle of its ink lies ahead of its own.
    let [east, north] = [0, 0];
    for (let y = 0; y < 102; y++) {
      for (let x = 0; x < 102; x++) {
        if ([DARK.join(), LIGHT.join()].includes(pixel(x, y)))
          [east, north] = [east + x - 50.5, north + 50.5 - y];
      }
    }
    expect(((Math.atan2(east, north) * 180) / Math.PI + 360) % 360).toBeCloseTo(going, -1);
  },
);

test('land has no colour, even where the data covers it', async () => {
  const sea = seaOf({ wind: () => [5, 5] });
  expect(await look(sea, 'wind', { lat: 42.12, lon: -9.398 })).toMatchObject({ here: null, coverage: 'all' });
  expect((await look(sea, 'wind', { lat: 42.12, lon: -9.402 })).here).not.toBeNull();
  expect(await pointTable(sea, { lat: 42.12, lon: -9.398, times: [at] })).toMatchObject({
    on_land: true,
    rows: [],
  });
});

test('a tile tells where the data ends, and shows neither a colour nor a contour past it', async () => {
  const sea = seaOf({ tide: () => [0], depth: () => [700] });
  const past = { lat: 42, lon: -12.2 };
  expect(await look(sea, 'tide', past, 6)).toMatchObject({ here: null, coverage: 'part' });
  expect(await look(sea, 'tide', OFFSHORE, 9, '2027-01-07T09:00:00Z')).toMatchObject({
    here: null,
    coverage: 'none',
  });
  const { pixel } = await look(sea, 'contours', past, 6);
  expect(new Set(Array.from({ length: 512 }, (_, x) => pixel(x, 400)))).toEqual(new Set([null]));
});

test('neighbouring tiles meet without a seam, also at 180°', async () => {
  const sea = seaOf({ temperature: (lat, lon) => [lat * 3 - 110 + 2 * (lon - 180)] }, evenAxis(178, 182, 41));
  const [west, east] = await Promise.all(
    [179.9, -179.9].map((lon) => look(sea, 'temperature', { lat: 42, lon }, 7)),
  );
  const edge = Array.from({ length: 511 }, (_, row) => west.pixel(511, row));
  expect(new Set(edge).size).toBeGreaterThan(10);
  // The bands slope down to the east by less than a pixel for each pixel.
  edge.forEach((colour, row) => expect([east.pixel(0, row), east.pixel(0, row + 1)]).toContain(colour));
});

test('a contour runs where the seabed has its depth, from one edge of the tile to the other', async () => {
  const sea = seaOf({ depth: (_lat, lon) => [1000 - 500 * (lon - OFFSHORE.lon)] });
  const { pixel, column } = await look(sea, 'contours', OFFSHORE);
  for (const row of [0, 511]) {
    const inked = Array.from({ length: 512 }, (_, x) => x).filter((x) => pixel(x, row));
    expect(inked).toHaveLength(2);
    expect(inked).toContain(column);
  }
});

test('every scale darkens from each band to the next, so it can be read without telling hues apart', () => {
  const luminance = ([red, green, blue]) =>
    0.2126 * red ** 2.2 + 0.7152 * green ** 2.2 + 0.0722 * blue ** 2.2;
  for (const [layer, { colours }] of Object.entries(SCALES)) {
    const levels = colours.map(luminance);
    expect(levels, layer).toEqual([...new Set(levels)].sort((a, b) => b - a));
  }
});
