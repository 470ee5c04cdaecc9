import { MEAN_EARTH_RADIUS_M, METRES_PER_NM, RADIANS_PER_DEGREE } from '../geo.ts';
import { formatLatitude, formatLongitude } from '../notation.ts';
import { CHART, type Frame, INKS, PICTURE } from './frame.ts';
import { Raster } from './raster.ts';
import { bar, lettering, textWidth } from './shapes.ts';

/** The server holds outlines of the land, and the app's chart those of the sea. */
export interface Coast {
  encloses: 'land' | 'sea';
  /** Each piece is rings of lon, lat, lon, lat… in the frame's longitudes, filled even-odd. Pieces may overlap. */
  pieces: readonly (readonly Float64Array[])[];
}

const SHORE_SHIFTS = [
  [0.8, 0],
  [-0.4, 0.7],
  [-0.4, -0.7],
];
const GRID_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800];
const GRID_TEXT = 10;
const SCALE_MILES = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];

/** The shore is the same shape shifted each way, under it. Stroked edges would show where pieces were cut. */
function drawCoast(raster: Raster, frame: Frame, { encloses, pieces }: Coast): void {
  const shapes = pieces.map((rings) =>
    rings.map((ring) => ring.map((degrees, at) => (at % 2 ? frame.y(degrees) : frame.x(degrees)))),
  );
  for (const shift of SHORE_SHIFTS) {
    for (const rings of shapes) {
      const shifted = rings.map((ring) => ring.map((points, at) => points + shift[at % 2]));
      raster.fill(shifted, INKS.coast, { evenOdd: true });
    }
  }
  for (const rings of shapes) raster.fill(rings, INKS[encloses], { evenOdd: true });
}

function gridLines(from: number, to: number): number[] {
  const step = (GRID_MINUTES.find((minutes) => ((to - from) * 60) / minutes <= 4.5) ?? 3600) / 60;
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, at) => (first + at) * step);
}

function drawGrid(raster: Raster, { box, x, y }: Frame): void {
  const wholeMinutes = (text: string): string => text.replace('.00', '').replace(/ /g, '');
  // The meridians' names run along the top.
  const parallels = gridLines(box.south, box.north)
    .map((lat) => ({ at: y(lat), name: wholeMinutes(formatLatitude(lat)) }))
    .filter(({ at }) => at > CHART.y + 3 * GRID_TEXT);
  const meridians = gridLines(box.west, box.east).map((lon) => ({
    at: x(lon),
    name: wholeMinutes(formatLongitude(lon)),
  }));
  const lines = [
    ...parallels.flatMap(({ at }) => bar({ x: 0, y: at }, { x: PICTURE.width, y: at }, 0.6)),
    ...meridians.flatMap(({ at }) => bar({ x: at, y: 0 }, { x: at, y: PICTURE.height }, 0.6)),
  ];
  const names = [
    ...parallels.flatMap(({ at, name }) => lettering(name, { x: 3, y: at - 3 }, GRID_TEXT)),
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
export function drawBackdrop(
  frame: Frame,
  coast: Coast,
  pixelsPerPoint: number,
  height: number = PICTURE.height,
): Raster {
  const ground = coast.encloses === 'land' ? INKS.sea : INKS.land;
  const raster = new Raster({ ...PICTURE, height }, pixelsPerPoint, [ground, ...Object.values(INKS)]);
  drawCoast(raster, frame, coast);
  drawGrid(raster, frame);
  return raster;
}
