import { type LatLon, MEAN_EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../domain/geo.ts';

/** West is never above east, so a box across the 180th meridian runs past it: 179 to 181. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function widen(box: Box, metres: number): Box {
  const degrees = metres / METRES_PER_DEGREE;
  const south = Math.max(-90, box.south - degrees);
  const north = Math.min(90, box.north + degrees);
  const narrowing = Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  const sideways = Math.min(degrees / narrowing, Math.max(0, 180 - (box.east - box.west) / 2));
  return { south, north, west: box.west - sideways, east: box.east + sideways };
}

export function boxAround({ lat, lon }: LatLon, metres: number): Box {
  return widen({ south: lat, north: lat, west: lon, east: lon }, metres);
}

export function holds(outer: Box, inner: Box): boolean {
  return (
    outer.south <= inner.south &&
    outer.north >= inner.north &&
    outer.west <= inner.west &&
    outer.east >= inner.east
  );
}

/** The multiples of 360° that, added to the longitudes of `moved`, make it meet `fixed`. */
export function turnsOnto(moved: Box, fixed: Box): number[] {
  const turns: number[] = [];
  if (moved.south > fixed.north || moved.north < fixed.south) return turns;
  const first = Math.ceil((fixed.west - moved.east) / 360) * 360;
  for (let turn = first; moved.west + turn <= fixed.east; turn += 360) turns.push(turn);
  return turns;
}
