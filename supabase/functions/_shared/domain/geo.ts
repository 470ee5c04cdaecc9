import { z } from 'zod';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const METRES_PER_NM = 1852;
export const KNOTS_PER_MS = 3600 / METRES_PER_NM;
export const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The same direction within [0, 360). */
export function wrapBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The same meridian within [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : wrapBearing(lon + 180) - 180;
}

/** Great-circle distance on the mean sphere, within 0.6% of the ellipsoid's. */
export function distanceMetres(from: LatLon, to: LatLon): number {
  const northing = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const easting = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(northing ** 2 + narrowing * easting ** 2)))
  );
}

export function distanceNm(from: LatLon, to: LatLon): number {
  return distanceMetres(from, to) / METRES_PER_NM;
}

/** The great circle's initial bearing, in degrees from true north. */
export function trueBearing(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const across = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(across) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return wrapBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}
