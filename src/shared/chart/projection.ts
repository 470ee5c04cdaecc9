import { type LatLon, RADIANS_PER_DEGREE, wrapLongitude } from '@domain/geo';
import { clamp, latitudeAt, worldX, worldY } from '@domain/mercator';

import type { Camera, ChartView, Inset, Size, Tile } from './types';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 15;
/** Near enough to read a ría, far enough to keep a coast in sight. */
export const HOME_ZOOM = 10;
const CLOSEST_FRAME_ZOOM = 12;
const SURROUNDINGS_RADIUS_NM = 10;
const FRAME_MARGIN = 40;
const TILE_POINTS = 256;

export function zoomOf(degreesWide: number, pointsWide: number): number {
  return Math.log2((pointsWide * 360) / (degreesWide * TILE_POINTS));
}

/** The narrowest band of longitudes that holds the points: everything but the widest gap between them. */
function longitudeBand(points: readonly LatLon[]): { west: number; width: number } {
  const sorted = Float64Array.from(points, ({ lon }) => wrapLongitude(lon)).sort();
  let band = { west: sorted[0], width: sorted[sorted.length - 1] - sorted[0] };
  for (let index = 1; index < sorted.length; index++) {
    const width = 360 - (sorted[index] - sorted[index - 1]);
    if (width < band.width) band = { west: sorted[index], width };
  }
  return band;
}

/** Puts a position in the middle of what the inset leaves uncovered. */
export function cameraOn({ lat, lon }: LatLon, zoom: number, { top = 0, bottom = 0 }: Inset = {}): Camera {
  const shift = (bottom - top) / 2 / (TILE_POINTS * 2 ** zoom);
  return { centre: { lat: latitudeAt(worldY(lat) + shift), lon: wrapLongitude(lon) }, zoom };
}

/** Returns two corners of the box `SURROUNDINGS_RADIUS_NM` around a position. Fitting them shows a nearby coast. */
export function getSurroundings({ lat, lon }: LatLon): LatLon[] {
  const latOffset = SURROUNDINGS_RADIUS_NM / 60;
  const lonOffset = latOffset / Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    { lat: lat - latOffset, lon: lon - lonOffset },
    { lat: lat + latOffset, lon: lon + lonOffset },
  ];
}

/** Shows all of one or more points. */
export function cameraAround(points: readonly LatLon[], size: Size, inset: Inset = {}): Camera {
  const { west, width } = longitudeBand(points);
  const top = worldY(points.reduce((most, { lat }) => Math.max(most, lat), -90));
  const foot = worldY(points.reduce((least, { lat }) => Math.min(least, lat), 90));
  const room = (length: number): number => Math.max(FRAME_MARGIN, length - 2 * FRAME_MARGIN);
  const tightest = Math.min(
    zoomOf(width, room(size.width)),
    zoomOf((foot - top) * 360, room(size.height - (inset.top ?? 0) - (inset.bottom ?? 0))),
  );
  const zoom = Number.isFinite(tightest) ? clamp(tightest, MIN_ZOOM, CLOSEST_FRAME_ZOOM) : HOME_ZOOM;
  return cameraOn({ lat: latitudeAt((top + foot) / 2), lon: west + width / 2 }, Math.floor(zoom), inset);
}

export function viewFrom({ centre, zoom }: Camera, size: Size): ChartView {
  const halfWidth = size.width / 2 / (TILE_POINTS * 2 ** zoom);
  const halfHeight = size.height / 2 / (TILE_POINTS * 2 ** zoom);
  return {
    north: latitudeAt(worldY(centre.lat) - halfHeight),
    south: latitudeAt(worldY(centre.lat) + halfHeight),
    west: centre.lon - halfWidth * 360,
    east: centre.lon + halfWidth * 360,
    zoom,
  };
}

/** The tiles of zoom `z` that a view touches, and `margin` more on every side. */
export function tilesInView(view: ChartView, z: number, margin = 0): Tile[] {
  const count = 2 ** z;
  const left = Math.floor(worldX(view.west) * count) - margin;
  const right = Math.min(Math.floor(worldX(view.east) * count) + margin, left + count - 1);
  const top = Math.max(Math.floor(worldY(view.north) * count) - margin, 0);
  const foot = Math.min(Math.floor(worldY(view.south) * count) + margin, count - 1);
  const tiles: Tile[] = [];
  for (let y = top; y <= foot; y++) {
    for (let x = left; x <= right; x++) tiles.push({ z, x: ((x % count) + count) % count, y });
  }
  return tiles;
}

/** Where a tile is missing, the native map enlarges one from up to this many zooms farther out. */
export const STAND_IN_ZOOMS = 3;

/** A tile and then those that can stand in for it, the closest first. */
export function withStandIns({ z, x, y }: Tile): Tile[] {
  return Array.from({ length: Math.min(z, STAND_IN_ZOOMS) + 1 }, (_, up) => ({
    z: z - up,
    x: x >> up,
    y: y >> up,
  }));
}
