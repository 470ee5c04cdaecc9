import type { Position } from 'geojson';

import type { Box } from '../../supabase/functions/_shared/sea/box.ts';
import { gatherLand } from '../../supabase/functions/_shared/sea/coast-cells.ts';
import { clipRings, type Land, outlineOf } from '../../supabase/functions/_shared/sea/land.ts';
import { loadSeas } from '../seas';

let world: Land | undefined;
const bands = new Map<number, Land>();

function flatten(ring: Position[]): Float64Array {
  const flat = new Float64Array(2 * ring.length);
  for (let at = 0; at < flat.length; at++) flat[at] = ring[at >> 1][at & 1];
  return flat;
}

/** A cell's land is the cell with its seas taken out. */
export function landOfCell(cell: Box): Land {
  world ??= loadSeas().coordinates.flat().map(flatten);
  const band = bands.get(cell.south) ?? clipRings(world, { ...cell, west: -180, east: 180 });
  bands.set(cell.south, band);
  return [outlineOf(cell), ...clipRings(band, cell)];
}

export const landIn = (box: Box): Promise<Land> => gatherLand(box, async (cell) => landOfCell(cell));
