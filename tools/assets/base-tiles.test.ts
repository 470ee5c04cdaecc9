import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { decode } from 'fast-png';
import { expect, test } from 'vitest';

import { latitudeAt, worldX, worldY } from '@domain/mercator';

import { PACK_EXTENTS, packedTileOf, readRings } from '@/shared/chart/base/pack';
import { BASE_TILE_PIXELS as SIZE, paintTile, SEA_COLOUR } from '@/shared/chart/base/paint';
import { MAX_ZOOM } from '@/shared/chart/projection';

import { isSea } from '../../test/support/seas';

const packs = Object.fromEntries(Object.keys(PACK_EXTENTS).map((z) => [z, readFileSync(`assets/chart/zoom${z}.pack`)]));
const ZOOMS = Array.from({ length: MAX_ZOOM + 1 }, (_, z) => z);
const NAMES = { [SEA_COLOUR]: 'sea', 'rgb(240, 235, 222)': 'land' };

/** The tile over a point of the world, decoded by another library than the one that wrote it. */
function tileOver(x, y, z) {
  const tile = { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
  const { data, palette } = decode(paintTile(packs[packedTileOf(tile).z], tile), { checkCrc: true });
  const names = palette.map((colour) => NAMES[`rgb(${colour.join(', ')})`] ?? 'coast');
  const pixel = (column, row) => names[(data[(row * SIZE + column) >> 1] >> (column & 1 ? 0 : 4)) & 15];
  const within = (world) => Math.floor(((world * 2 ** z) % 1) * SIZE);
  return { ...tile, pixel, here: pixel(within(x), within(y)), plain: data.every((byte) => byte === data[0]) };
}

const tileAt = (lat, lon, z) => tileOver(worldX(lon), worldY(lat), z);

test('the packs fit in 15 MB', () => {
  expect(Object.values(packs).reduce((sum, pack) => sum + pack.length, 0)).toBeLessThan(15e6);
});

test.each([
  ['mid-Atlantic', 'sea', 30, -40],
  ['the Pacific just west of 180°', 'sea', 40, 179.999],
  ['the Pacific just east of 180°', 'sea', 40, -179.999],
  ['the top of the world', 'sea', 85.05, 170],
  ['the Sahara', 'land', 22, 10],
  ['the foot of the world', 'land', -85.05, 60],
])('%s is plain %s at every close zoom, with no line at the edges', (_place, here, lat, lon) => {
  for (const z of ZOOMS.slice(5)) expect(tileAt(lat, lon, z)).toMatchObject({ z, here, plain: true });
});

test('the Cíes islands show off Vigo, with water behind them', () => {
  for (const z of ZOOMS.slice(8)) {
    expect([tileAt(42.197, -8.903, z).here, tileAt(42.197, -8.87, z).here]).toEqual(['land', 'sea']);
  }
});

test.each(ZOOMS)('at zoom %d, tiles on random coasts agree with the source outline', (z) => {
  const share = fc.noBias(fc.nat(1e9 - 1)).map((value) => value / 1e9);
  const places = fc.sample(fc.tuple(share, share), { seed: z, numRuns: 400 });
  const coastal = places
    .filter(([x, y]) => readRings(packs[8], { z: 8, x: Math.floor(x * 256), y: Math.floor(y * 256) }).length > 2)
    .slice(0, 10);
  const verdicts = coastal.flatMap(([x, y]) => {
    const tile = tileOver(x, y, z);
    return places.slice(0, 60).flatMap((place) => {
      const [column, row] = place.map((value) => Math.floor(value * SIZE));
      if (tile.pixel(column, row) === 'coast') return [];
      const lat = latitudeAt((tile.y + (row + 0.5) / SIZE) / 2 ** z);
      const lon = ((tile.x + (column + 0.5) / SIZE) / 2 ** z) * 360 - 180;
      return [isSea({ lat, lon }) === (tile.pixel(column, row) === 'sea')];
    });
  });
  expect(verdicts.length).toBeGreaterThan(400);
  // The far zooms leave out islets and inlets narrower than a pixel or two.
  expect(verdicts.filter((agrees) => !agrees).length).toBeLessThanOrEqual(z < 8 ? 3 : 0);
});
