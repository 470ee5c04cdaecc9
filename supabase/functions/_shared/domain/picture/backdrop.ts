import { MEAN_EARTH_RADIUS_M, METRES_PER_NM, RADIANS_PER_DEGREE } from '../geo.ts';
import { formatLatitude, formatLongitude } from '../notation.ts';
import { CHART, type Frame, INKS, PICTURE } from './frame.ts';
import { Raster } from './raster.ts';
import { bar, lettering, type Spot, textWidth } from './shapes.ts';

/** The server holds outlines of the land, and the app's chart those of the sea. */
export interface Coast {
  encloses: 'land' | 'sea';
  /** Each piece is rings of lon, lat, lon, lat… in the frame's longitudes, filled even-odd. Pieces may overlap. */
  pieces: readonly (readonly ArrayLike<number>[])[];
}

/** Bends in the coast that are smaller than this many points cannot be seen. */
const FINEST_DETAIL = 0.4;
const GRID_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800];
const GRID_TEXT = 10;
const SCALE_MILES = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];

function visibleSpots(ring: ArrayLike<number>, frame: Frame): Spot[] {
  const spots: Spot[] = [];
  for (let at = 0; at < ring.length; at += 2) {
    const x = frame.x(ring[at]);
    const y = frame.y(ring[at + 1]);
    const last = spots[spots.length - 1];
    if (at < 6 || Math.abs(x - last.x) + Math.abs(y - last.y) > FINEST_DETAIL) spots.push({ x, y });
  }
  return spots;
}

function drawCoast(raster: Raster, frame: Frame, { encloses, pieces }: Coast): void {
  const drawn = pieces.map((rings) => rings.map((ring) => visibleSpots(ring, frame)));
  const edges = drawn
    .flat()
    .flatMap((ring) => ring.flatMap((spot, at) => bar(spot, ring[(at + 1) % ring.length], 1.2)));
  // The fills go over the edges, which hides the seams between pieces and leaves the shore's outer half.
  raster.fill(edges, INKS.coast);
  for (const rings of drawn) {
    const outlines = rings.map((ring) => ring.flatMap(({ x, y }) => [x, y]));
    raster.fill(outlines, INKS[encloses], { evenOdd: true });
  }
}

function gridLines(from: number, to: number): number[] {
  const step = (GRID_MINUTES.find((minutes) => ((to - from) * 60) / minutes <= 4.5) ?? 3600) / 60;
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, at) => (first + at) * step);
}

function drawGrid(raster: Raster, { box, x, y }: Frame): void {
  const wholeMinutes = (text: string): string => text.replace('.00', '').replace(/ /g, '');
  const parallels = gridLines(box.south, box.north).map((lat) => ({
    at: y(lat),
    name: wholeMinutes(formatLatitude(lat)),
  }));
  const meridians = gridLines(box.west, box.east).map((lon) => ({
    at: x(lon),
    name: wholeMinutes(formatLongitude(lon)),
  }));
  const lines = [
    ...parallels.flatMap(({ at }) => bar({ x: 0, y: at }, { x: PICTURE.width, y: at }, 0.6)),
    ...meridians.flatMap(({ at }) => bar({ x: at, y: 0 }, { x: at, y: PICTURE.height }, 0.6)),
  ];
  const names = [
    ...parallels
      .filter(({ at }) => at > CHART.y + 3 * GRID_TEXT)
      .flatMap(({ at, name }) => lettering(name, { x: 3, y: at - 3 }, GRID_TEXT)),
    ...meridians
      .filter(({ at, name }) => at + 3 + textWidth(name, GRID_TEXT) < PICTURE.width)
      .flatMap(({ at, name }) => lettering(name, { x: at + 3, y: CHART.y + GRID_TEXT + 2 }, GRID_TEXT)),
  ];
  raster.fill(lines, INKS.muted, { opacity: 0.25 });
  raster.fill(names, INKS.muted);
}

/** A round number of miles, and its length in points at the frame's middle latitude. */
export function scaleOf({ box, worldWidth }: Frame): { miles: number; length: number } {
  const narrowing = Math.cos(((box.south + box.north) / 2) * RADIANS_PER_DEGREE);
  const pointsPerMile = (worldWidth * METRES_PER_NM) / (2 * Math.PI * MEAN_EARTH_RADIUS_M * narrowing);
  const miles = SCALE_MILES.find((each) => each * pointsPerMile <= CHART.width / 3.5) ?? 0.1;
  return { miles, length: miles * pointsPerMile };
}

/** The coast and the grid: what all of a drift's pictures share, for any reader and at any hour. */
export function drawBackdrop(frame: Frame, coast: Coast, pixelsPerPoint: number): Raster {
  const ground = coast.encloses === 'land' ? INKS.sea : INKS.land;
  const raster = new Raster(PICTURE, pixelsPerPoint, [ground, ...Object.values(INKS)]);
  drawCoast(raster, frame, coast);
  drawGrid(raster, frame);
  return raster;
}
