import type { DriftResult } from '../drift.ts';
import type { LatLon } from '../geo.ts';
import { latitudeAt, unroll, worldX, worldY } from '../mercator.ts';
import type { Colour } from './raster.ts';
import type { Rectangle, Spot } from './shapes.ts';

/** In points: a picture is laid out for the width of a phone. */
export const PICTURE = { width: 360, height: 455 } as const;
export const CHART: Rectangle = { x: 0, y: 52, width: PICTURE.width, height: 348 };
export const MARGIN = 10;
/** Sharp on a phone's screen. */
export const STILL_PIXELS_PER_POINT = 3;

export const INKS = {
  sea: [206, 228, 243],
  land: [240, 235, 222],
  coast: [85, 110, 132],
  white: [255, 255, 255],
  navy: [22, 38, 63],
  muted: [72, 86, 107],
  blue: [22, 104, 184],
  red: [200, 30, 30],
  amber: [255, 194, 71],
} as const satisfies Record<string, Colour>;

/** Room round the drift for its labels. */
const PADDING = 48;
/** Three miles of the equator: a drift that hardly moves still shows what lies near it. */
const SMALLEST_SPAN = 3 / 60 / 360;

/** The piece of the world that a picture shows. Its longitudes run on past 180°. */
export interface Frame {
  box: { south: number; north: number; west: number; east: number };
  /** The width of the whole world, in points. */
  worldWidth: number;
  x: (lon: number) => number;
  y: (lat: number) => number;
  spots: (positions: readonly LatLon[]) => Spot[];
}

export function frameDrift({ path, search_area }: Pick<DriftResult, 'path' | 'search_area'>): Frame {
  const shown = unroll([...path, ...search_area], path[0].lon);
  const xs = shown.map(({ lon }) => worldX(lon));
  const ys = shown.map(({ lat }) => worldY(lat));
  const span = (values: number[]): number =>
    Math.max(SMALLEST_SPAN, Math.max(...values) - Math.min(...values));
  const middle = (values: number[]): number => (Math.max(...values) + Math.min(...values)) / 2;
  const worldWidth = Math.min(
    (CHART.width - 2 * PADDING) / span(xs),
    (CHART.height - 2 * PADDING) / span(ys),
  );
  const left = middle(xs) - CHART.width / 2 / worldWidth;
  const top = middle(ys) - CHART.height / 2 / worldWidth;
  const x = (lon: number): number => CHART.x + (worldX(lon) - left) * worldWidth;
  const y = (lat: number): number => CHART.y + (worldY(lat) - top) * worldWidth;
  return {
    box: {
      north: latitudeAt(top),
      south: latitudeAt(top + CHART.height / worldWidth),
      west: (left - 0.5) * 360,
      east: (left + CHART.width / worldWidth - 0.5) * 360,
    },
    worldWidth,
    x,
    y,
    spots: (positions) => unroll(positions, path[0].lon).map(({ lat, lon }) => ({ x: x(lon), y: y(lat) })),
  };
}
