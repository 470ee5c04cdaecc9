import { wrapLongitude } from '@domain/geo';
import { circlesGlobe, extentOf, type Grid } from '../../supabase/functions/_shared/sea/grid.ts';
import { lastOf } from '../../supabase/functions/_shared/sea/series.ts';

export const minuteOf = (time: number | string): string => `${new Date(time).toISOString().slice(0, 16)}Z`;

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
  const steps = times.length > 1 ? ` to ${minuteOf(lastOf(times))} (${times.length} steps)` : ' only';
  return `${field.padEnd(18)} ${area}${times.length > 0 ? `, ${minuteOf(times[0])}${steps}` : ''}`;
}
