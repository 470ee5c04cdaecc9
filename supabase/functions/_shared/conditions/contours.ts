import { Raster } from '../domain/picture/raster.ts';
import { lettering, rectangle, type Spot, textWidth } from '../domain/picture/shapes.ts';
import { SEA_TILE_PIXELS as SIZE } from '../domain/sea-conditions.ts';
import { bandIndex, BANDS_WIDTH } from './bands.ts';
import { CLEAR, DARK, LIGHT } from './inks.ts';

export const CONTOUR_METRES = [
  10, 20, 50, 100, 150, 200, 500, 1000, 1500, 2000, 3000, 4000, 5000, 6000, 8000,
];

const INKS = [CLEAR, DARK, LIGHT];
/** Each square of this side labels the contour nearest to its middle, if the label fits inside it. */
const LABEL_SQUARE = SIZE / 3;
const LABEL_REACH = LABEL_SQUARE / 2 - 32;
const LABEL_SIZE = 20;

interface Label extends Spot {
  text: string;
  offCentre: number;
}

function addLabels(picture: Raster, labels: Label[]): void {
  const placed = labels.map(({ x, y, text }) => ({ x: x - textWidth(text, LABEL_SIZE) / 2, y, text }));
  const plates = placed.flatMap(({ x, y, text }) =>
    rectangle({
      x: Math.round(x) - 3,
      y: y - 11,
      width: Math.round(textWidth(text, LABEL_SIZE)) + 6,
      height: 22,
    }),
  );
  picture.fill(plates, LIGHT);
  picture.fill(
    placed.flatMap(({ x, y, text }) => lettering(text, { x, y: y + 7 }, LABEL_SIZE)),
    DARK,
  );
}

/** A label that the coast cut short would read as another depth. */
function hasRoom({ x, y }: Spot, blank: Uint8Array): boolean {
  return [-10, 0, 10].every(
    (down) => !blank.subarray((y + down) * SIZE + x - 30, (y + down) * SIZE + x + 30).includes(1),
  );
}

/** Lines that are dark on their deep side and light on the other, so that they show on any layer. */
export function paintContours(bands: Uint8Array, blank: Uint8Array): Raster {
  const picture = new Raster({ width: SIZE, height: SIZE }, 1, INKS);
  const labels = new Map<number, Label>();
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0, at = bandIndex(0, y); x < SIZE; x++, at++) {
      const band = bands[at];
      // The edge of the data is no contour.
      const west = bands[at - 1] || band;
      const east = bands[at + 1] || band;
      const north = bands[at - BANDS_WIDTH] || band;
      const south = bands[at + BANDS_WIDTH] || band;
      if (west === band && east === band && north === band && south === band) continue;
      const isDeepSide = Math.min(west, east, north, south) < band;
      picture.pixels[y * SIZE + x] = INKS.indexOf(isDeepSide ? DARK : LIGHT);
      if (!isDeepSide) continue;

      const square = Math.floor(y / LABEL_SQUARE) * SIZE + Math.floor(x / LABEL_SQUARE);
      const offCentre = Math.max(
        Math.abs((x % LABEL_SQUARE) - LABEL_SQUARE / 2),
        Math.abs((y % LABEL_SQUARE) - LABEL_SQUARE / 2),
      );
      if (offCentre < (labels.get(square)?.offCentre ?? LABEL_REACH) && hasRoom({ x, y }, blank)) {
        labels.set(square, { x, y, offCentre, text: String(CONTOUR_METRES[band - 2]) });
      }
    }
  }
  addLabels(picture, [...labels.values()]);
  return picture;
}
