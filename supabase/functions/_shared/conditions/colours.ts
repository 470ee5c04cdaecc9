import { type Colour, type Outline, Raster } from '../domain/picture/raster.ts';
import { SEA_TILE_PIXELS as SIZE } from '../domain/sea-conditions.ts';
import { bandIndex } from './bands.ts';
import type { Gauge } from './gauge.ts';
import { CLEAR, DARK, LIGHT } from './inks.ts';
import type { TilePlace } from './tile-place.ts';

/** Each arrow stays within its own square of the tile, so none is cut by an edge. */
const ARROWS_ACROSS = 5;
/** Pixels to the right of the arrow's middle, and ahead of it. */
// prettier-ignore
const ARROW = [[0, 21], [9, 5], [2, 8], [2, -21], [-2, -21], [-2, 8], [-9, 5]];

function arrow(x: number, y: number, heading: number): Outline {
  const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
  return ARROW.flatMap(([right, ahead]) => [x + right * cos + ahead * sin, y + right * sin - ahead * cos]);
}

export function paintBands(bands: Uint8Array, colours: Colour[]): Raster {
  const picture = new Raster({ width: SIZE, height: SIZE }, 1, [CLEAR, ...colours, DARK, LIGHT]);
  for (let row = 0; row < SIZE; row++) {
    picture.pixels.set(bands.subarray(bandIndex(0, row), bandIndex(SIZE, row)), row * SIZE);
  }
  return picture;
}

export function addArrows(picture: Raster, gauge: Gauge, place: TilePlace, blank: Uint8Array): void {
  const onLight: Outline[] = [];
  const onDark: Outline[] = [];
  const middles = Array.from({ length: ARROWS_ACROSS }, (_, at) =>
    Math.floor(((at + 0.5) * SIZE) / ARROWS_ACROSS),
  );
  for (const y of middles) {
    for (const x of middles) {
      const heading = blank[y * SIZE + x] ? null : gauge.heading(place.lat(y), place.lon(x));
      const [, green] = picture.palette[picture.pixels[y * SIZE + x]];
      if (heading !== null) (green > 135 ? onLight : onDark).push(arrow(x, y, heading));
    }
  }
  picture.fill(onLight, DARK);
  picture.fill(onDark, LIGHT);
}
