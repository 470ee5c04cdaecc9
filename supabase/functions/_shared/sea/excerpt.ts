import { cellOf, meanStep, ON_NODE, thinned } from './axis.ts';
import { type Box, METRES_PER_DEGREE, turnsOnto, widen } from './box.ts';
import { FIELD_WIDTHS } from './fields.ts';
import {
  circlesGlobe,
  copyShared,
  extentOf,
  type Grid,
  nodeCount,
  type Nodes,
  type Range,
  span,
} from './grid.ts';
import { Plane, REACH_CELLS } from './plane.ts';
import { lastOf } from './series.ts';

export interface Query {
  box: Box;
  from: number;
  to: number;
  /** Degrees between nodes that are fine enough. Without it, every node is read. */
  spacing?: number;
}

/** The part of a grid that a query needs, in memory. */
export interface Excerpt extends Nodes {
  grid: Grid;
  times: Float64Array;
  values: Float32Array;
}

function turnsOntoGrid(box: Box, nodes: Nodes): number[] {
  const cell = Math.max(meanStep(nodes.lats), meanStep(nodes.lons));
  return turnsOnto(box, widen(extentOf(nodes), cell * ON_NODE * METRES_PER_DEGREE));
}

export const meets = (box: Box, nodes: Nodes): boolean => turnsOntoGrid(box, nodes).length > 0;

function nodesAround(axis: Float64Array, low: number, high: number): Range {
  return [
    Math.max(0, cellOf(axis, low) - REACH_CELLS),
    Math.min(axis.length, cellOf(axis, high) + 2 + REACH_CELLS),
  ];
}

/** Around the globe the range may run off either end of the axis, and on from the other. */
function columnsAround(nodes: Nodes, box: Box, circles: boolean): Range {
  const { lons } = nodes;
  if (circles) {
    const column = (lon: number): number => {
      const laps = Math.floor((lon - lons[0]) / 360);
      return laps * lons.length + cellOf(lons, lon - laps * 360);
    };
    return [column(box.west) - REACH_CELLS, column(box.east) + 3 + REACH_CELLS];
  }
  const turns = turnsOntoGrid(box, nodes);
  return nodesAround(lons, box.west + turns[0], box.east + turns[turns.length - 1]);
}

function stepsAround(times: Float64Array, from: number, to: number): Range {
  const first = times.findLastIndex((time) => time <= from);
  const last = times.findIndex((time) => time >= to);
  return [Math.max(0, first), last < 0 ? Math.max(1, times.length) : last + 1];
}

export async function readExcerpt(grid: Grid, { box, from, to, spacing = 0 }: Query): Promise<Excerpt> {
  const width = FIELD_WIDTHS[grid.field];
  const every = grid.overviews.findLast((each) => each * meanStep(grid.lons) <= spacing) ?? 1;
  const [lats, lons] = [grid.lats, grid.lons].map((axis) =>
    every === 1 ? axis : Float64Array.from(thinned(axis.length, every), (index) => axis[index]),
  );
  const whole = {
    steps: stepsAround(grid.times, from, to),
    rows: nodesAround(lats, box.south, box.north),
    columns: columnsAround({ lats, lons }, box, circlesGlobe(grid)),
  };

  const [first, end] = whole.columns;
  const values = new Float32Array(nodeCount(whole) * width);
  const unrolled = new Float64Array(span(whole.columns));
  const readLap = async (lap: number): Promise<void> => {
    const shift = lap * lons.length;
    const columns: Range = [Math.max(0, first - shift), Math.min(lons.length, end - shift)];
    unrolled.set(
      lons.subarray(...columns).map((lon) => lon + 360 * lap),
      columns[0] + shift - first,
    );
    const part = await grid.read({ ...whole, columns }, every);
    copyShared(part, { ...whole, columns: [columns[0] + shift, columns[1] + shift] }, values, whole, width);
  };
  const laps = [];
  for (let lap = Math.floor(first / lons.length); lap * lons.length < end; lap++) laps.push(readLap(lap));
  await Promise.all(laps);

  return {
    grid,
    lats: lats.slice(...whole.rows),
    lons: unrolled,
    times: grid.times.slice(...whole.steps),
    values,
  };
}

/** Linear in time. Before or after the excerpt, its first or last step. */
export function planeAt(excerpt: Excerpt, time: number): Plane {
  const { grid, lats, lons, times, values } = excerpt;
  const width = FIELD_WIDTHS[grid.field];
  const size = lats.length * lons.length * width;
  const step = Math.max(
    0,
    times.findLastIndex((each) => each <= time),
  );
  const earlier = values.subarray(step * size, (step + 1) * size);
  if (!(time > times[step] && time < lastOf(times))) return new Plane(excerpt, earlier, width);

  const part = (time - times[step]) / (times[step + 1] - times[step]);
  const later = values.subarray((step + 1) * size);
  const between = new Float32Array(size);
  for (let at = 0; at < size; at++) between[at] = earlier[at] + part * (later[at] - earlier[at]);
  return new Plane(excerpt, between, width);
}
