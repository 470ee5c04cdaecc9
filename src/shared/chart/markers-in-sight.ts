import { unroll, worldX, worldY } from '@domain/mercator';

import type { ChartMarker, ChartView } from './types';

const TILE_POINTS = 256;

/**
 * Leaves out the markers beyond the view, and all but the first in each square of `spacing` points. By default
 * those are the ones that it all but covers.
 */
export function markersInSight(markers: ChartMarker[], view: ChartView, spacing = 16): ChartMarker[] {
  const squares = (TILE_POINTS / spacing) * 2 ** view.zoom;
  const taken = new Set<string>();
  return markers.filter(({ position }) => {
    const [{ lat, lon }] = unroll([position], (view.west + view.east) / 2);
    if (lat > view.north || lat < view.south || lon < view.west || lon > view.east) return false;
    const square = [worldX(lon), worldY(lat)].map((part) => Math.floor(part * squares)).join();
    return !taken.has(square) && taken.add(square);
  });
}
