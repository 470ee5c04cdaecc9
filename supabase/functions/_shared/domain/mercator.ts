import { type LatLon, RADIANS_PER_DEGREE } from './geo.ts';

const MERCATOR_LIMIT = 85.05;

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** Web Mercator's y: 0 at the top of the world and 1 at its foot. */
export function worldY(lat: number): number {
  const radians = clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function worldX(lon: number): number {
  return lon / 360 + 0.5;
}

export function latitudeAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Lets longitudes run past 180°, so that each step takes the short way, starting beside `nearLon`. */
export function unroll(points: readonly LatLon[], nearLon: number): LatLon[] {
  let previous = nearLon;
  return points.map(({ lat, lon }) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return { lat, lon: previous };
  });
}

/** Cuts a line into pieces that end on 180°, since Apple's map would draw a crossing the long way round. */
export function splitLine(points: readonly LatLon[]): LatLon[][] {
  const pieces: LatLon[][] = [[]];
  points.forEach((point, index) => {
    const from = points[index - 1];
    if (from && Math.abs(point.lon - from.lon) > 180) {
      const edge = Math.sign(from.lon) * 180;
      const share = (edge - from.lon) / (point.lon + 2 * edge - from.lon) || 0;
      const lat = from.lat + share * (point.lat - from.lat);
      pieces[pieces.length - 1].push({ lat, lon: edge });
      pieces.push([{ lat, lon: -edge }]);
    }
    pieces[pieces.length - 1].push(point);
  });
  return pieces.filter((piece) => piece.length > 1);
}

/** Cuts a ring into one for each side of 180°. */
export function splitRing(points: readonly LatLon[]): LatLon[][] {
  const pieces = splitLine([...points, ...points.slice(0, 1)]);
  return [0, 1]
    .map((side) => pieces.filter((_, index) => index % 2 === side).flat())
    .filter((ring) => ring.length > 2);
}
