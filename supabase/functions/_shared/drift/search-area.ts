import { type LatLon, RADIANS_PER_DEGREE } from '../domain/geo.ts';
import { METRES_PER_DEGREE } from '../sea/box.ts';

const SIDES = 24;
const CLEARANCE_M = 100;

const TURN = (2 * Math.PI) / SIDES;
const NORMALS = Array.from({ length: SIDES }, (_, side) => ({
  x: Math.cos(side * TURN),
  y: Math.sin(side * TURN),
}));

/** The tightest outline with sides at fixed bearings that clears every point. Anticlockwise. */
export function outlineAround(points: LatLon[]): LatLon[] {
  const narrowing = Math.cos(points[0].lat * RADIANS_PER_DEGREE);
  const flat = new Float64Array(2 * points.length);
  for (let at = 0; at < points.length; at++) {
    flat[2 * at] = points[at].lon * narrowing;
    flat[2 * at + 1] = points[at].lat;
  }
  const reach = new Float64Array(SIDES);
  for (let side = 0; side < SIDES / 2; side++) {
    const { x, y } = NORMALS[side];
    let least = Infinity;
    let most = -Infinity;
    for (let at = 0; at < flat.length; at += 2) {
      const along = flat[at] * x + flat[at + 1] * y;
      if (along < least) least = along;
      if (along > most) most = along;
    }
    reach[side] = CLEARANCE_M / METRES_PER_DEGREE + most;
    reach[side + SIDES / 2] = CLEARANCE_M / METRES_PER_DEGREE - least;
  }
  return NORMALS.map(({ x, y }, side) => {
    const next = (side + 1) % SIDES;
    return {
      lat: (reach[next] * x - reach[side] * NORMALS[next].x) / Math.sin(TURN),
      lon: (reach[side] * NORMALS[next].y - reach[next] * y) / Math.sin(TURN) / narrowing,
    };
  });
}

function turnsLeft(from: LatLon, by: LatLon, to: LatLon): boolean {
  return (by.lon - from.lon) * (to.lat - from.lat) > (by.lat - from.lat) * (to.lon - from.lon);
}

function halfHull(sorted: LatLon[]): LatLon[] {
  const chain: LatLon[] = [];
  for (const point of sorted) {
    while (chain.length > 1 && !turnsLeft(chain[chain.length - 2], chain[chain.length - 1], point))
      chain.pop();
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. Anticlockwise. */
export function convexHull(points: LatLon[]): LatLon[] {
  const sorted = points.toSorted((one, other) => one.lon - other.lon || one.lat - other.lat);
  return [...halfHull(sorted), ...halfHull(sorted.toReversed())];
}
