import type { Colour } from './picture/raster.ts';
import type { ColouredLayer } from './sea-layers.ts';

/** How a layer's values become colours, on the tiles and in the legend. */
export interface Scale {
  /** The legend's figures, which it spaces evenly. */
  marks: number[];
  /** Where each band but the first begins. The end bands take whatever lies beyond the marks. */
  edges: number[];
  colours: Colour[];
}

// Each ramp darkens steadily, so it can be read with any colour blindness, and avoids the chart's own colours.
const FORCE = [0xe4f7c4, 0x9fdfa6, 0x4fbfb4, 0x3a93c4, 0x5560b8, 0x6b2a8c, 0x3d0a3f];
const WARMTH = [0xfdf8b8, 0xfbd96a, 0xf7a64a, 0xe5654f, 0xb03572, 0x66207e, 0x231151];
const GROWTH = [0xf4f9b6, 0xcbe88a, 0x92d06c, 0x50b060, 0x1f8a58, 0x0d6148, 0x063a30];
const SOLUTE = [0xfde6ee, 0xf5bcd8, 0xdc92cc, 0xb06cc4, 0x7650b0, 0x3f3a8a, 0x14214f];
const DEEP = [0xdcfbf0, 0xa3e8e0, 0x6ccbdc, 0x45a4d2, 0x3079bb, 0x235196, 0x172c63];

function between(values: number[], place: number): number {
  const below = Math.min(Math.floor(place), values.length - 2);
  return values[below] + (place - below) * (values[below + 1] - values[below]);
}

function scale(ramp: number[], marks: number[], bandsPerMark: number): Scale {
  const count = (marks.length - 1) * bandsPerMark;
  const channel = (shift: number, band: number): number => {
    const levels = ramp.map((colour) => (colour >> shift) & 0xff);
    return Math.round(between(levels, (band * (ramp.length - 1)) / (count - 1)));
  };
  return {
    marks,
    edges: Array.from({ length: count - 1 }, (_, band) => between(marks, (band + 1) / bandsPerMark)),
    colours: Array.from({ length: count }, (_, band) => [
      channel(16, band),
      channel(8, band),
      channel(0, band),
    ]),
  };
}

/** In the units of `SeaConditions`, and metres for depth. */
export const SCALES: Record<ColouredLayer, Scale> = {
  wind: scale(FORCE, [0, 5, 10, 15, 20, 30, 50], 5),
  current: scale(FORCE, [0, 0.2, 0.4, 0.6, 1, 2, 4], 4),
  wave_height: scale(FORCE, [0, 0.5, 1, 2, 3, 5, 8], 5),
  wave_period: scale(FORCE, [2, 6, 8, 10, 12, 14, 20], 4),
  wave_energy: scale(FORCE, [0, 2, 5, 20, 50, 100, 400], 5),
  tide: scale(FORCE, [-4, -1.5, -0.5, 0, 0.5, 1.5, 4], 10),
  temperature: scale(WARMTH, [0, 10, 14, 18, 22, 26, 32], 8),
  salinity: scale(SOLUTE, [20, 33, 35, 35.5, 36, 37, 40], 5),
  oxygen: scale(SOLUTE, [100, 200, 220, 240, 260, 300, 400], 5),
  chlorophyll: scale(GROWTH, [0, 0.1, 0.3, 1, 3, 10, 30], 4),
  depth: scale(DEEP, [0, 20, 100, 200, 1000, 3000, 6000], 2),
};

/** How many of the ascending edges a value has reached. */
export function bandOf(edges: readonly number[], value: number, near = 0): number {
  let band = near;
  while (band > 0 && value < edges[band - 1]) band--;
  while (band < edges.length && value >= edges[band]) band++;
  return band;
}
