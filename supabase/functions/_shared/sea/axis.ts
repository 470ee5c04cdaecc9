/** Files round their coordinates, so a position within this part of a cell from a node is on it. */
export const ON_NODE = 1e-3;

export function evenAxis(first: number, last: number, count: number): Float64Array {
  const step = count > 1 ? (last - first) / (count - 1) : 0;
  return Float64Array.from({ length: count }, (_, index) => first + index * step);
}

export function meanStep(axis: Float64Array): number {
  return (axis[axis.length - 1] - axis[0]) / (axis.length - 1);
}

/** The cell of an ascending axis that holds `value`, or the end cell on its side. */
export function cellOf(axis: Float64Array, value: number, perStep = 1 / meanStep(axis)): number {
  const last = axis.length - 2;
  const guess = ((value - axis[0]) * perStep) | 0;
  let cell = guess < 0 ? 0 : guess > last ? last : guess;
  while (cell > 0 && value < axis[cell]) cell--;
  while (cell < last && value >= axis[cell + 1]) cell++;
  return cell;
}

/** Finds many values on one axis. */
export class Ruler {
  private readonly perStep: number = NaN;

  constructor(private readonly axis: Float64Array) {
    this.perStep = 1 / meanStep(axis);
  }

  /** The fractional index of `value`, or -1 off the axis. */
  locate(value: number): number {
    const { axis } = this;
    const cell = cellOf(axis, value, this.perStep);
    const part = (value - axis[cell]) / (axis[cell + 1] - axis[cell]);
    if (part < ON_NODE) return part > -ON_NODE ? cell : -1;
    if (part > 1 - ON_NODE) return part < 1 + ON_NODE ? cell + 1 : -1;
    return cell + part;
  }
}

/** The indices that an overview keeps: each `every`th, and the last so that it covers the same area. */
export function thinned(count: number, every: number): number[] {
  const length = Math.ceil((count - 1) / every) + 1;
  return Array.from({ length }, (_, index) => Math.min(index * every, count - 1));
}

export function sameAxis(one: Float64Array, other: Float64Array): boolean {
  const slack = meanStep(one) * ON_NODE;
  return one.length === other.length && one.every((value, index) => Math.abs(value - other[index]) <= slack);
}
