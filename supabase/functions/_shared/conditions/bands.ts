import { SEA_TILE_PIXELS as SIZE } from '../domain/sea-conditions.ts';
import { bandOf } from '../domain/sea-scales.ts';
import type { Gauge } from './gauge.ts';
import type { TilePlace } from './tile-place.ts';

/** Pixels between samples. Neighbouring tiles sample the same places, which is why no seam shows. */
export const STEP = 4;
/** The bands reach one step past each edge of the tile, so that a contour can be followed across it. */
export const BANDS_WIDTH = SIZE + 2 * STEP;
const NODES = BANDS_WIDTH / STEP + 1;

export const bandIndex = (column: number, row: number): number => (row + STEP) * BANDS_WIDTH + column + STEP;

function sampleNodes(gauge: Gauge, place: TilePlace): Float64Array {
  const lons = Float64Array.from({ length: NODES }, (_, node) => place.lon((node - 1) * STEP));
  const values = new Float64Array(NODES * NODES);
  for (let row = 0; row < NODES; row++) {
    const lat = place.lat((row - 1) * STEP);
    for (let column = 0; column < NODES; column++)
      values[row * NODES + column] = gauge.value(lat, lons[column]);
  }
  return values;
}

/** Each pixel's band counted from 1, or 0 where there is no data. Read it with `bandIndex`. */
export function sampleBands(gauge: Gauge, place: TilePlace, edges: readonly number[]): Uint8Array {
  const values = sampleNodes(gauge, place);
  const bands = new Uint8Array(BANDS_WIDTH * BANDS_WIDTH);
  let band = 0;
  for (let row = 0; row < BANDS_WIDTH; row++) {
    const down = (row % STEP) / STEP;
    let node = Math.floor(row / STEP) * NODES;
    let right = values[node] + down * (values[node + NODES] - values[node]);
    for (let at = row * BANDS_WIDTH; at < (row + 1) * BANDS_WIDTH; at += STEP) {
      const left = right;
      node++;
      right = values[node] + down * (values[node + NODES] - values[node]);
      const rise = (right - left) / STEP;
      if (Number.isNaN(rise)) continue;
      for (let along = 0; along < STEP; along++) {
        band = bandOf(edges, left + along * rise, band);
        bands[at + along] = band + 1;
      }
    }
  }
  return bands;
}
