import type { LatLon } from '../domain/geo.ts';
import { type Box, holds } from './box.ts';

/** Rings of longitude, latitude, longitude… A point inside an odd number of them is on land. */
export type Land = Float64Array[];

export function outlineOf({ south, north, west, east }: Box): Float64Array {
  return Float64Array.of(west, south, east, south, east, north, west, north);
}

function boundsOf(ring: Float64Array): Box {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (let at = 0; at < ring.length; at += 2) {
    if (ring[at] < box.west) box.west = ring[at];
    if (ring[at] > box.east) box.east = ring[at];
    if (ring[at + 1] < box.south) box.south = ring[at + 1];
    if (ring[at + 1] > box.north) box.north = ring[at + 1];
  }
  return box;
}

/** Sutherland and Hodgman's cut: keeps the `side` of a meridian (axis 0) or a parallel (axis 1). */
function cut(ring: ArrayLike<number>, axis: 0 | 1, limit: number, side: 1 | -1): number[] {
  const kept: number[] = [];
  for (let at = 0, before = ring.length - 2; at < ring.length; before = at, at += 2) {
    const from = (ring[before + axis] - limit) * side;
    const to = (ring[at + axis] - limit) * side;
    if (from < 0 !== to < 0) {
      const start = ring[before + 1 - axis];
      const along = start + ((ring[at + 1 - axis] - start) * from) / (from - to);
      kept.push(axis === 0 ? limit : along, axis === 0 ? along : limit);
    }
    if (to >= 0) kept.push(ring[at], ring[at + 1]);
  }
  return kept;
}

export function clipRings(rings: Land, box: Box): Land {
  const { south, north, west, east } = box;
  return rings.flatMap((ring) => {
    const bounds = boundsOf(ring);
    if (bounds.south >= north || bounds.north <= south || bounds.west >= east || bounds.east <= west)
      return [];
    if (holds(box, bounds)) return [ring];
    const inside = cut(cut(cut(cut(ring, 1, south, 1), 1, north, -1), 0, west, 1), 0, east, -1);
    return inside.length < 6 ? [] : [Float64Array.from(inside)];
  });
}

/** Row by row, 1 where a row's latitude meets a column's longitude on land. Longitudes ascend. */
export function landMask(land: Land, lats: ArrayLike<number>, lons: ArrayLike<number>): Uint8Array {
  const rows = Array.from(lats, (lat, row) => ({ lat, row, crossings: [] as number[] }));
  rows.sort((one, other) => one.lat - other.lat);
  for (const ring of land) {
    // `next` is the first row that is not south of the ring's corner, and follows it round the ring.
    let next = rows.findIndex(({ lat }) => lat >= ring[ring.length - 1]);
    if (next < 0) next = rows.length;
    for (let at = 0, before = ring.length - 2; at < ring.length; before = at, at += 2) {
      const last = next;
      while (next < rows.length && rows[next].lat < ring[at + 1]) next++;
      while (next > 0 && rows[next - 1].lat >= ring[at + 1]) next--;
      for (let crossed = Math.min(last, next); crossed < Math.max(last, next); crossed++) {
        const part = (rows[crossed].lat - ring[before + 1]) / (ring[at + 1] - ring[before + 1]);
        rows[crossed].crossings.push(ring[before] + part * (ring[at] - ring[before]));
      }
    }
  }

  const mask = new Uint8Array(lats.length * lons.length);
  for (const { row, crossings } of rows) {
    crossings.sort((one, other) => one - other);
    for (let column = 0, passed = 0; column < lons.length; column++) {
      while (passed < crossings.length && crossings[passed] <= lons[column]) passed++;
      mask[row * lons.length + column] = passed % 2;
    }
  }
  return mask;
}

export function isOnLand(land: Land, { lat, lon }: LatLon): boolean {
  return landMask(land, [lat], [lon])[0] === 1;
}
