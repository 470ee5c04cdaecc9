import { RADIANS_PER_DEGREE } from '../domain/geo.ts';
import { Ruler } from './axis.ts';
import type { Nodes } from './grid.ts';

/** How far a point with no node around it looks for one. */
export const REACH_CELLS = 2;

function bilinear(
  values: Float32Array,
  south: number,
  north: number,
  east: number,
  up: number,
  right: number,
): number {
  const below = values[south] + right * (values[south + east] - values[south]);
  const above = values[north] + right * (values[north + east] - values[north]);
  return below + up * (above - below);
}

/** One field at one instant. A sample is left in the members, so that taking one allocates nothing. */
export class Plane {
  u = NaN;
  v = NaN;
  /** No node around the point had a value, so it took the nearest that has. */
  borrowed = false;
  /** A borrowing point lies on a node, which the data itself leaves empty. */
  onEmptyNode = false;

  private readonly lats: Float64Array;
  private readonly lons: Float64Array;
  private readonly rows: Ruler;
  private readonly columns: Ruler;
  private readonly middle: number;

  constructor(
    { lats, lons }: Nodes,
    private readonly values: Float32Array,
    private readonly width: number,
  ) {
    this.lats = lats;
    this.lons = lons;
    this.rows = new Ruler(lats);
    this.columns = new Ruler(lons);
    this.middle = (lons[0] + lons[lons.length - 1]) / 2;
  }

  /** Bilinear, with missing nodes left out. */
  sample(lat: number, lon: number): boolean {
    const { lons, values, width } = this;
    const away = lon - this.middle;
    const y = this.rows.locate(lat);
    const x = this.columns.locate(away > 180 || away < -180 ? lon - 360 * Math.round(away / 360) : lon);
    if (y < 0 || x < 0) return false;

    const up = y - (y | 0);
    const right = x - (x | 0);
    const south = ((y | 0) * lons.length + (x | 0)) * width;
    const north = up > 0 ? south + lons.length * width : south;
    const east = right > 0 ? width : 0;
    this.u = bilinear(values, south, north, east, up, right);
    this.v = bilinear(values, south + width - 1, north + width - 1, east, up, right);
    this.borrowed = false;
    return !Number.isNaN(this.u) || this.sampleAmongGaps(y, x);
  }

  private sampleAmongGaps(y: number, x: number): boolean {
    const { lons, values, width } = this;
    const row = y | 0;
    const column = x | 0;
    let u = 0;
    let v = 0;
    let total = 0;
    for (let corner = 0; corner < 4; corner++) {
      const up = corner >> 1;
      const right = corner & 1;
      const weight = (up ? y - row : 1 - y + row) * (right ? x - column : 1 - x + column);
      if (weight === 0) continue;
      const at = ((row + up) * lons.length + column + right) * width;
      if (Number.isNaN(values[at])) continue;
      u += weight * values[at];
      v += weight * values[at + width - 1];
      total += weight;
    }
    this.borrowed = total === 0;
    if (total === 0) return this.borrow(y, x);
    this.u = u / total;
    this.v = v / total;
    return true;
  }

  private borrow(y: number, x: number): boolean {
    const { lats, lons, values, width } = this;
    const below = Math.min(y | 0, lats.length - 2);
    const left = Math.min(x | 0, lons.length - 2);
    const cellHeight = lats[below + 1] - lats[below];
    const cellWidth = (lons[left + 1] - lons[left]) * Math.cos(lats[below] * RADIANS_PER_DEGREE);
    const lastRow = Math.min(lats.length - 1, y + REACH_CELLS);
    const lastColumn = Math.min(lons.length - 1, x + REACH_CELLS);
    let least = Infinity;
    for (let row = Math.max(0, Math.ceil(y - REACH_CELLS)); row <= lastRow; row++) {
      for (let column = Math.max(0, Math.ceil(x - REACH_CELLS)); column <= lastColumn; column++) {
        const at = (row * lons.length + column) * width;
        if (Number.isNaN(values[at])) continue;
        const distance = ((row - y) * cellHeight) ** 2 + ((column - x) * cellWidth) ** 2;
        if (distance >= least) continue;
        least = distance;
        this.u = values[at];
        this.v = values[at + width - 1];
      }
    }
    this.onEmptyNode = Number.isInteger(y) && Number.isInteger(x);
    return least < Infinity;
  }
}
