import { wrapLongitude } from '@domain/geo';
import { ON_NODE } from '../../../supabase/functions/_shared/sea/axis.ts';
import { type Block, nodeCount, type Range } from '../../../supabase/functions/_shared/sea/grid.ts';
import { QUANTITIES, type Quantity } from './quantities';
import { type Reading, Unusable } from './reading';
import { conversionFrom } from './units';

/** A variable with its axes, unit and values as its file has them. */
export interface AsStored extends Pick<Reading, 'variable' | 'lats' | 'lons' | 'times'> {
  unit: string;
  /** `strides` are the distances in `values` from one step, row and column to the next. */
  read(block: Block): Promise<{ values: ArrayLike<number>; strides: number[] }>;
  unpack(stored: number): number;
}

/** The ascending values of an axis, and where in the file each is. */
interface Order {
  values: Float64Array;
  indices: number[];
}

/** Of values within `slack` of each other, one is kept: of equal ones, the later in the file. */
function ascending(axis: Float64Array, slack = 0): Order {
  const sorted = [...axis.keys()].sort((one, other) => axis[one] - axis[other] || other - one);
  const indices = sorted.filter((index, at) => at === 0 || axis[index] - axis[sorted[at - 1]] > slack);
  return { values: Float64Array.from(indices, (index) => axis[index]), indices };
}

/** Eastwards from the grid's western edge, wherever the file's numbering breaks or repeats a meridian. */
function eastwards(lons: Float64Array): Order {
  const slack = Math.abs(wrapLongitude(lons[1] - lons[0])) * 10 * ON_NODE;
  const { values } = ascending(
    lons.map((lon) => wrapLongitude(lon + slack) - slack),
    slack,
  );
  const gaps = [...values].map((lon, at) => lon - (values[at - 1] ?? values[values.length - 1] - 360));
  const widest = gaps.reduce((best, gap, at) => (gap > gaps[best] + slack ? at : best), 0);
  const west = values[widest];
  return ascending(
    lons.map((lon) => lon - 360 * Math.floor((lon - west + slack) / 360)),
    slack,
  );
}

function bounds(indices: number[]): Range {
  return [indices.reduce((a, b) => Math.min(a, b)), indices.reduce((a, b) => Math.max(a, b)) + 1];
}

/**
 * Marks impossible values as missing. A fill that the file does not declare repeats itself, and spikes
 * are rare. False if they are too many and too varied for that, which puts the others in doubt too.
 */
function blankFills(values: Float32Array, [least, most]: readonly [number, number]): boolean {
  let possible = 0;
  let varied = 0;
  let [latest, earlier] = [NaN, NaN];
  for (let at = 0; at < values.length; at++) {
    const value = values[at];
    if (value >= least && value <= most) possible++;
    else if (!Number.isNaN(value)) {
      if (value !== latest && value !== earlier) [latest, earlier, varied] = [value, latest, varied + 1];
      values[at] = NaN;
    }
  }
  return varied <= 2 + possible / 10;
}

/** Presents a variable south to north, west to east and early to late, in our units. */
export function orient(
  stored: AsStored,
  quantity: Quantity,
): Pick<Reading, 'variable' | 'lats' | 'lons' | 'times' | 'read'> {
  const isSound =
    stored.lats.every((lat) => Math.abs(lat) <= 90.001) &&
    stored.lons.every((lon) => Math.abs(lon) <= 720) &&
    stored.times.every((time) => Math.abs(new Date(time).getUTCFullYear() - 2000) < 1000);
  if (!isSound) throw new Unusable('its latitudes, longitudes or times have missing or impossible values');
  const [times, lats, lons] = [ascending(stored.times), ascending(stored.lats), eastwards(stored.lons)];
  if (lats.values.length < 2 || lons.values.length < 2)
    throw new Unusable('a grid needs two rows and two columns');

  const { measure, limits } = QUANTITIES[quantity];
  const { factor, offset } = conversionFrom(stored.unit, measure);

  async function read(block: Block): Promise<Float32Array> {
    const wanted = [
      times.indices.length > 0 ? times.indices.slice(...block.steps) : [0],
      lats.indices.slice(...block.rows),
      lons.indices.slice(...block.columns),
    ];
    const ranges = wanted.map(bounds);
    const { values, strides } = await stored.read({ steps: ranges[0], rows: ranges[1], columns: ranges[2] });
    const [steps, rows, columns] = wanted.map((indices, axis) =>
      Int32Array.from(indices, (index) => (index - ranges[axis][0]) * strides[axis]),
    );
    const oriented = new Float32Array(nodeCount(block));
    let at = 0;
    for (const step of steps) {
      for (const row of rows) {
        for (let column = 0; column < columns.length; column++) {
          oriented[at++] = stored.unpack(values[step + row + columns[column]]) * factor + offset;
        }
      }
    }
    if (blankFills(oriented, limits)) return oriented;
    throw new Error(
      `The values of ${stored.variable} are impossible in "${stored.unit}". Correct the file's unit or packing.`,
    );
  }
  return { variable: stored.variable, times: times.values, lats: lats.values, lons: lons.values, read };
}
