export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The longest interval that is still interpolated over, given those beside it. Forecasts widen their
 * steps as they go; anything longer is missing data. Lone steps may be daily means.
 */
export function longestInterval(...beside: number[]): number {
  const known = beside.filter(Number.isFinite);
  return known.length > 0 ? Math.max(3 * HOUR_MS, 2 * Math.max(...known)) : DAY_MS;
}

export const lastOf = (times: Float64Array): number => times[times.length - 1];

export function coversTime(times: Float64Array, time: number): boolean {
  return times.length === 0 || (times[0] <= time && time <= lastOf(times));
}

/** Whether `time` falls between two series of which the second carries on from the first. */
export function joinsAt(earlier: Float64Array, later: Float64Array, time: number): boolean {
  const end = lastOf(earlier);
  const longest = longestInterval(end - earlier[earlier.length - 2], later[1] - later[0]);
  return end < time && time < later[0] && later[0] - end <= Math.min(longest, DAY_MS);
}
