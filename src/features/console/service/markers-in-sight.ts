import { unroll, worldX, worldY } from '@domain/mercator';

import type { ChartMarker, ChartView } from '@/shared/chart';

/** A tile is 256 points wide, so these squares are 16: one marker all but covers another in the same one. */
const SQUARES_A_TILE = 16;

/** Leaves out the markers beyond the view, and those that an earlier one covers. */
export function markersInSight(markers: ChartMarker[], view: ChartView): ChartMarker[] {
  const squares = SQUARES_A_TILE * 2 ** view.zoom;
  const taken = new Set<string>();
  return markers.filter(({ position }) => {
    const [{ lat, lon }] = unroll([position], (view.west + view.east) / 2);
    if (lat > view.north || lat < view.south || lon < view.west || lon > view.east) return false;
    const square = [worldX(lon), worldY(lat)].map((part) => Math.floor(part * squares)).join();
    return !taken.has(square) && taken.add(square);
  });
}
