import { z } from 'zod';

import { evenAxis, meanStep, thinned } from './axis.ts';
import type { Box } from './box.ts';
import { cellName } from './coast-cells.ts';
import { FIELDS } from './fields.ts';
import { type Block, type Grid, ranges, stepCount } from './grid.ts';

/** Rises with any change to chunks, coast cells or catalogue rows. Readers see only their own version. */
export const SEA_FORMAT = 1;
export const SEA_BUCKET = 'sea';
export const COAST_FOLDER = `v${SEA_FORMAT}/coast`;

/** A chunk holds at most this many nodes, as little-endian 32-bit floats; one NaN if all are missing. */
export const CHUNK_NODES = 32_768;
const SERIES_STEPS = 128;
const MAP_STEPS = 2;

/** One copy of a grid: each `every`th node, in chunks of `side` by `side` nodes and `steps` times. */
const layoutSchema = z.object({ every: z.int(), side: z.int(), steps: z.int() });
export type Layout = z.infer<typeof layoutSchema>;

const packedAxisSchema = z.union([
  z.object({ first: z.number(), last: z.number(), count: z.int() }),
  z.array(z.number()),
]);
type PackedAxis = z.infer<typeof packedAxisSchema>;

const axisSchema = packedAxisSchema.transform((axis) =>
  Array.isArray(axis) ? Float64Array.from(axis) : evenAxis(axis.first, axis.last, axis.count),
);

/** An axis that is even to within `slack` of a step is stored as its ends. */
export function packAxis(axis: Float64Array, slack: number): PackedAxis {
  const ends = { first: axis[0], last: axis[axis.length - 1], count: axis.length };
  const isEven = evenAxis(ends.first, ends.last, ends.count).every(
    (value, index) => Math.abs(value - axis[index]) <= slack * meanStep(axis),
  );
  return axis.length > 2 && isEven ? ends : [...axis];
}

export const catalogueRowSchema = z.object({
  id: z.string(),
  field: z.enum(FIELDS),
  name: z.string(),
  demo: z.boolean(),
  axes: z.object({ lats: axisSchema, lons: axisSchema, times: axisSchema }),
  layouts: z.array(layoutSchema),
});

type Axes = Pick<Grid, 'lats' | 'lons' | 'times'>;

/**
 * A map wants a wide area at one time, and a drift or a point's table a small one for days. So a grid
 * is stored both ways, and for far zooms also in overviews that halve until one chunk holds the area.
 */
export function layoutsFor(axes: Axes): Layout[] {
  const steps = stepCount(axes);
  const sideFor = (depth: number): number => Math.floor(Math.sqrt(CHUNK_NODES / Math.min(steps, depth)));
  const side = sideFor(MAP_STEPS);
  const layouts: Layout[] = [];
  for (let every = 1, isWhole = false; !isWhole; every *= 2) {
    const [rows, columns] = [axes.lats, axes.lons].map((axis) => thinned(axis.length, every).length);
    const area = Math.min(side, rows) * Math.min(side, columns);
    layouts.push({ every, side, steps: Math.min(steps, Math.floor(CHUNK_NODES / area)) });
    isWhole = rows <= side && columns <= side;
  }
  const series = { every: 1, side: sideFor(SERIES_STEPS), steps: Math.min(steps, SERIES_STEPS) };
  return series.steps > 2 * layouts[0].steps ? [series, ...layouts] : layouts;
}

/** A layout's chunks, or only those that meet a block. */
export function chunksOf(axes: Axes, { every, side, steps: depth }: Layout, within?: Block): Block[] {
  const bands = ranges(thinned(axes.lats.length, every).length, side, within?.rows);
  const strips = ranges(thinned(axes.lons.length, every).length, side, within?.columns);
  return ranges(stepCount(axes), depth, within?.steps).flatMap((steps) =>
    bands.flatMap((rows) => strips.map((columns) => ({ steps, rows, columns }))),
  );
}

export function chunkPath(gridId: string, layout: Layout, { steps, rows, columns }: Block): string {
  return `v${SEA_FORMAT}/grids/${gridId}/${layout.every}x${layout.steps}_${steps[0]}_${rows[0]}_${columns[0]}`;
}

export const coastPath = (cell: Box): string => `${COAST_FOLDER}/${cellName(cell)}`;
