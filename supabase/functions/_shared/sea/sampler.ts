import { type Excerpt, meets, planeAt, type Query, readExcerpt } from './excerpt.ts';
import type { Field } from './fields.ts';
import { type Grid, sameNodes } from './grid.ts';
import type { Plane } from './plane.ts';
import { coversTime, DAY_MS, joinsAt, lastOf } from './series.ts';

/** One grid at an instant, or `part` of the way from one import's last step to another's first. */
interface Source {
  grids: Grid[];
  plane: Plane;
  next: Plane | null;
  part: number;
  used: boolean;
}

/** A field at one instant, from the best import that has each point. See `Plane` for the members. */
export class Snapshot {
  u = NaN;
  v = NaN;
  borrowed = false;
  onEmptyNode = false;

  constructor(private readonly sources: Source[]) {}

  sample(lat: number, lon: number): boolean {
    for (let index = 0; index < this.sources.length; index++) {
      const source = this.sources[index];
      const { plane, next } = source;
      if (!plane.sample(lat, lon) || (next !== null && !next.sample(lat, lon))) continue;
      this.u = next === null ? plane.u : plane.u + source.part * (next.u - plane.u);
      this.v = next === null ? plane.v : plane.v + source.part * (next.v - plane.v);
      this.borrowed = plane.borrowed;
      this.onEmptyNode = plane.onEmptyNode;
      source.used = true;
      return true;
    }
    return false;
  }

  /** The grids that have answered a sample. */
  get used(): Grid[] {
    return this.sources.flatMap((source) => (source.used ? source.grids : []));
  }
}

export interface FieldWindow {
  /** Holds for the box and times that were loaded. */
  at(time: number): Snapshot;
}

/**
 * The part of a period that newer runs on the same nodes leave to an older one, if any. A forecast
 * imported daily overlaps many of its own earlier runs, which are then never read.
 */
export function periodLeft(grid: Grid, newer: Grid[], from: number, to: number): [number, number] | null {
  const runs = newer.filter((other) => other.field === grid.field && sameNodes(other, grid));
  for (let pass = 0; pass < runs.length; pass++) {
    for (const { times } of runs) {
      if (coversTime(times, from) && coversTime(times, to)) return null;
      if (coversTime(times, from)) from = lastOf(times);
      else if (coversTime(times, to)) to = times[0];
    }
  }
  return [from, to];
}

function sourceAt(excerpt: Excerpt, newer: Excerpt[], time: number): Source | null {
  const { grid } = excerpt;
  if (coversTime(grid.times, time)) {
    return { grids: [grid], plane: planeAt(excerpt, time), next: null, part: 0, used: false };
  }
  for (const other of newer) {
    const [earlier, later] = time < grid.times[0] ? [other, excerpt] : [excerpt, other];
    if (other.grid.demo !== grid.demo || !joinsAt(earlier.grid.times, later.grid.times, time)) continue;
    const end = lastOf(earlier.times);
    return {
      grids: [earlier.grid, later.grid],
      plane: planeAt(earlier, time),
      next: planeAt(later, time),
      part: (time - end) / (later.times[0] - end),
      used: false,
    };
  }
  return null;
}

export async function loadField(grids: Grid[], field: Field, query: Query): Promise<FieldWindow> {
  const near = grids.filter(
    (grid) =>
      grid.field === field &&
      !(grid.times[0] > query.to + DAY_MS || lastOf(grid.times) < query.from - DAY_MS) &&
      meets(query.box, grid),
  );
  const excerpts = await Promise.all(
    near.flatMap((grid, rank) => {
      const period = periodLeft(grid, near.slice(0, rank), query.from, query.to);
      return period ? [readExcerpt(grid, { ...query, from: period[0], to: period[1] })] : [];
    }),
  );
  const newerRuns = excerpts.map(({ grid }, rank) =>
    excerpts.slice(0, rank).filter((other) => sameNodes(other.grid, grid)),
  );
  return {
    at(time) {
      const standing = excerpts.filter(
        (_, rank) => !newerRuns[rank].some(({ grid }) => coversTime(grid.times, time)),
      );
      return new Snapshot(
        standing.flatMap((excerpt, rank) => sourceAt(excerpt, standing.slice(0, rank), time) ?? []),
      );
    },
  };
}
