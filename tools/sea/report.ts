import { wrapLongitude } from '@domain/geo';
import { circlesGlobe, extentOf, type Grid } from '../../supabase/functions/_shared/sea/grid.ts';
import { lastOf } from '../../supabase/functions/_shared/sea/series.ts';

export const minuteOf = (time: number | string): string => `${new Date(time).toISOString().slice(0, 16)}Z`;

/** ISO 8601 in UTC, with seconds unless they are zero, so that it can be passed back as `--time` or `--start`. */
export function formatExactTime(time: number): string {
  return new Date(time).toISOString().replace(/(:00)?\.000Z$/, 'Z');
}

/** One line: the field, its area and its period. */
export function describeGrid(grid: Grid): string {
  const { field, lats, lons, times } = grid;
  const { south, north, west, east } = extentOf(grid);
  const degrees = (value: number, signs: string): string =>
    `${Math.abs(value).toFixed(2)}°${signs[Number(value < 0)]}`;
  const across = circlesGlobe(grid)
    ? 'all longitudes'
    : [west, east].map((lon) => degrees(wrapLongitude(lon), 'EW')).join(' to ');
  const area = `${degrees(south, 'NS')} to ${degrees(north, 'NS')}, ${across} (${lats.length} × ${lons.length})`;
  const steps = times.length > 1 ? ` to ${formatExactTime(lastOf(times))} (${times.length} steps)` : ' only';
  return `${field.padEnd(18)} ${area}${times.length > 0 ? `, ${formatExactTime(times[0])}${steps}` : ''}`;
}
