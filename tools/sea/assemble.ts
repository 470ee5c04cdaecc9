import { RADIANS_PER_DEGREE } from '@domain/geo';
import { type Field, FIELDS } from '../../supabase/functions/_shared/sea/fields.ts';
import {
  type Block,
  type Grid,
  nodeCount,
  sameNodes,
  span,
} from '../../supabase/functions/_shared/sea/grid.ts';
import { longestInterval } from '../../supabase/functions/_shared/sea/series.ts';
import type { Quantity } from './read/quantities';
import type { Reading } from './read/reading';

/** A field put together from the variables of one or more files. */
export interface Assembled extends Pick<Grid, 'field' | 'lats' | 'lons' | 'times' | 'read'> {
  readings: Reading[];
}

interface Recipe {
  parts: Quantity[];
  mix(parts: Float32Array[]): Float32Array;
}

function interleave([east, north]: Float32Array[]): Float32Array {
  const vectors = new Float32Array(2 * east.length);
  for (let node = 0; node < east.length; node++) {
    const isWhole = !Number.isNaN(east[node] + north[node]);
    vectors[2 * node] = isWhole ? east[node] : NaN;
    vectors[2 * node + 1] = isWhole ? north[node] : NaN;
  }
  return vectors;
}

/** Vectors along (1) or against (-1) bearings, of length 1 unless lengths follow them. */
function fromBearings(way: 1 | -1): Recipe['mix'] {
  return ([bearings, lengths]) =>
    interleave(
      [Math.sin, Math.cos].map((part) =>
        bearings.map((bearing, node) => way * (lengths?.[node] ?? 1) * part(bearing * RADIANS_PER_DEGREE)),
      ),
    );
}

/** The ways to make a field, best first. */
function recipesFor(field: Field): Recipe[] {
  if (field === 'current' || field === 'wind') {
    return [
      { parts: [`${field}_u`, `${field}_v`], mix: interleave },
      { parts: [`${field}_to`, `${field}_speed`], mix: fromBearings(1) },
      { parts: [`${field}_from`, `${field}_speed`], mix: fromBearings(-1) },
    ];
  }
  if (field === 'wave_direction') {
    return [
      { parts: ['wave_from'], mix: fromBearings(1) },
      { parts: ['wave_to'], mix: fromBearings(-1) },
    ];
  }
  const asItIs: Recipe = { parts: [field], mix: ([values]) => values };
  if (field === 'depth') return [asItIs, { parts: ['elevation'], mix: ([up]) => up.map((m) => -m) }];
  if (field === 'wave_period')
    return [asItIs, { parts: ['wave_frequency'], mix: ([rates]) => rates.map((hz) => 1 / hz) }];
  return [asItIs];
}

/** Where one quantity's values for one time are. */
interface Place {
  reading: Reading;
  step: number;
}

/** Where files repeat a time: the better variable, then the run that starts later, then the file named later. */
function timeline(readings: Reading[]): Map<number, Place> {
  return new Map(
    readings
      .toSorted((one, other) => other.rank - one.rank || one.times[0] - other.times[0] || 0)
      .flatMap((reading) =>
        (reading.times.length > 0 ? [...reading.times] : [0]).map(
          (time, step) => [time, { reading, step }] as const,
        ),
      ),
  );
}

async function readPlaces(places: Place[], block: Block): Promise<Float32Array> {
  const wanted = places.slice(...block.steps);
  const values = new Float32Array(nodeCount(block));
  for (let first = 0, length = 1; first < wanted.length; first += length, length = 1) {
    const { reading, step } = wanted[first];
    while (wanted[first + length]?.reading === reading && wanted[first + length].step === step + length)
      length++;
    const run = await reading.read({ ...block, steps: [step, step + length] });
    values.set(run, first * span(block.rows) * span(block.columns));
  }
  return values;
}

/** Splits a series where steps are missing, so that nothing is interpolated over the hole. */
function unbroken(times: number[], isOneFile: boolean): number[][] {
  // Two steps that are all a file has are its own interval, however long.
  if (isOneFile && times.length === 2) return [times];
  const stretches: number[][] = [];
  times.forEach((time, at) => {
    const longest = longestInterval(times[at - 1] - times[at - 2], times[at + 1] - time);
    if (time - times[at - 1] <= longest) stretches[stretches.length - 1].push(time);
    else stretches.push([time]);
  });
  return stretches;
}

function follow(field: Field, { parts, mix }: Recipe, readings: Reading[], taken: Set<number>): Assembled[] {
  const timelines = parts.map((part) => timeline(readings.filter(({ quantity }) => quantity === part)));
  const shared = [...timelines[0].keys()]
    .filter((time) => !taken.has(time) && timelines.every((each) => each.has(time)))
    .sort((one, other) => one - other);
  for (const time of shared) taken.add(time);

  const isOneFile = readings.filter(({ quantity }) => quantity === parts[0]).length === 1;
  return unbroken(shared, isOneFile).map((times) => {
    const places = timelines.map((each) => times.flatMap((time) => each.get(time) ?? []));
    const { reading } = places[0][0];
    return {
      field,
      lats: reading.lats,
      lons: reading.lons,
      times: Float64Array.from(reading.times.length > 0 ? times : []),
      readings: [...new Set(places.flat().map((place) => place.reading))],
      read: async (block) => mix(await Promise.all(places.map((part) => readPlaces(part, block)))),
    };
  });
}

/** Joins series that are split over files, and pairs each vector's parts wherever they are. */
export function assemble(readings: Reading[]): Assembled[] {
  const byNodes: Reading[][] = [];
  for (const reading of readings) {
    const alike = byNodes.find(([first]) => sameNodes(first, reading));
    if (alike) alike.push(reading);
    else byNodes.push([reading]);
  }
  return FIELDS.flatMap((field) =>
    byNodes.flatMap((alike) => {
      const taken = new Set<number>();
      return recipesFor(field).flatMap((recipe) => follow(field, recipe, alike, taken));
    }),
  );
}
