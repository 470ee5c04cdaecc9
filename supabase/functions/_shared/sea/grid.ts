import { meanStep, sameAxis } from './axis.ts';
import type { Box } from './box.ts';
import type { Field } from './fields.ts';
import type { Land } from './land.ts';

/** Indices from the first up to, but not including, the second. */
export type Range = readonly [number, number];

/** A part of a grid. Its values run by step, row, column and then a vector's parts; NaN is missing. */
export interface Block {
  steps: Range;
  rows: Range;
  columns: Range;
}

export interface Nodes {
  lats: Float64Array;
  /** Ascending from a first one within ±180°, so they may run past 180°. */
  lons: Float64Array;
}

/** One field on ascending axes, whether it is read from Storage or straight from files. */
export interface Grid extends Nodes {
  field: Field;
  name: string;
  importedAt: string;
  demo: boolean;
  /** Epoch milliseconds with no break in them. Empty for what does not change, which has one step. */
  times: Float64Array;
  /** The values of `every` that `read` takes, ascending from 1. */
  overviews: number[];
  /** Rows and columns count the nodes of the overview that keeps each `every`th. */
  read(block: Block, every: number): Promise<Float32Array>;
}

export interface Sea {
  /** Where two overlap, the earlier in this list wins. */
  grids: Grid[];
  land(box: Box): Promise<Land>;
}

export const span = ([from, to]: Range): number => to - from;

export const nodeCount = ({ steps, rows, columns }: Block): number =>
  span(steps) * span(rows) * span(columns);

export const stepCount = ({ times }: Pick<Grid, 'times'>): number => Math.max(1, times.length);

/** Cuts `count` indices into ranges of `size`, and gives those that meet `within`. */
export function ranges(count: number, size: number, within: Range = [0, count]): Range[] {
  const cuts: Range[] = [];
  for (let from = within[0] - (within[0] % size); from < within[1]; from += size) {
    cuts.push([from, Math.min(from + size, count)]);
  }
  return cuts;
}

export function sameNodes(one: Nodes, other: Nodes): boolean {
  return sameAxis(one.lats, other.lats) && sameAxis(one.lons, other.lons);
}

/** Whether the last column is followed by the first. */
export function circlesGlobe({ lons }: Nodes): boolean {
  return lons[0] + 360 - lons[lons.length - 1] < 1.5 * meanStep(lons);
}

export function extentOf(nodes: Nodes): Box {
  const { lats, lons } = nodes;
  const east = circlesGlobe(nodes) ? lons[0] + 360 : lons[lons.length - 1];
  return { south: lats[0], north: lats[lats.length - 1], west: lons[0], east };
}

/** Copies the nodes that two blocks have in common. */
export function copyShared(
  source: Float32Array,
  from: Block,
  target: Float32Array,
  to: Block,
  width: number,
): void {
  const [steps, rows, columns] = (['steps', 'rows', 'columns'] as const).map((axis): Range => [
    Math.max(from[axis][0], to[axis][0]),
    Math.min(from[axis][1], to[axis][1]),
  ]);
  const offset = (block: Block, step: number, row: number): number => {
    const line = (step - block.steps[0]) * span(block.rows) + row - block.rows[0];
    return (line * span(block.columns) + columns[0] - block.columns[0]) * width;
  };
  for (let step = steps[0]; step < steps[1]; step++) {
    for (let row = rows[0]; row < rows[1]; row++) {
      const start = offset(from, step, row);
      target.set(source.subarray(start, start + span(columns) * width), offset(to, step, row));
    }
  }
}
