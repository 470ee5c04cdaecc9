import type { Raster } from '../domain/picture/raster.ts';
import { indexedPng } from '../domain/png.ts';
import {
  type Coverage,
  SEA_TILE_PIXELS as SIZE,
  type SeaTile,
  type TileRequest,
} from '../domain/sea-conditions.ts';
import { SCALES } from '../domain/sea-scales.ts';
import type { Sea } from '../sea/grid.ts';
import { type Land, landMask } from '../sea/land.ts';
import { bandIndex, sampleBands, STEP } from './bands.ts';
import { addArrows, paintBands } from './colours.ts';
import { CONTOUR_METRES, paintContours } from './contours.ts';
import { openGauge } from './gauge.ts';
import { placeOf, type TilePlace } from './tile-place.ts';

const PIXELS = Float64Array.from({ length: SIZE }, (_, pixel) => pixel);

/** `blank` is 1 for each pixel that is on land or has no data. */
function findBlanks(
  land: Land,
  place: TilePlace,
  bands: Uint8Array,
): { blank: Uint8Array; coverage: Coverage } {
  const blank = landMask(land, PIXELS.map(place.lat), PIXELS.map(place.lon));
  let wet = 0;
  let missing = 0;
  for (let row = 0, pixel = 0; row < SIZE; row++) {
    for (let at = bandIndex(0, row), end = at + SIZE; at < end; at++, pixel++) {
      if (blank[pixel] === 1) continue;
      wet++;
      if (bands[at] > 0) continue;
      missing++;
      blank[pixel] = 1;
    }
  }
  return { blank, coverage: missing === 0 ? 'all' : missing < wet ? 'part' : 'none' };
}

function encode({ pixels, palette }: Raster, blank: Uint8Array): SeaTile['png'] {
  for (let pixel = 0; pixel < pixels.length; pixel++) if (blank[pixel] === 1) pixels[pixel] = 0;
  return indexedPng({ width: SIZE, height: SIZE, depth: 8, pixels, palette: palette.flat(), opacities: [0] });
}

export async function drawTile(sea: Sea, request: TileRequest): Promise<SeaTile> {
  const { layer, at } = request;
  const place = placeOf(request);
  const box = {
    north: place.lat(-STEP),
    south: place.lat(SIZE + STEP),
    west: place.lon(-STEP),
    east: place.lon(SIZE + STEP),
  };
  const time = at ? Date.parse(at) : 0;
  const [land, gauge] = await Promise.all([
    sea.land(box),
    openGauge(sea.grids, layer, { box, from: time, to: time, spacing: place.lon(STEP) - place.lon(0) }),
  ]);

  const bands = sampleBands(gauge, place, layer === 'contours' ? CONTOUR_METRES : SCALES[layer].edges);
  const { blank, coverage } = findBlanks(land, place, bands);
  const picture =
    layer === 'contours' ? paintContours(bands, blank) : paintBands(bands, SCALES[layer].colours);
  addArrows(picture, gauge, place, blank);
  return { png: encode(picture, blank), coverage, demo: gauge.usedDemo() };
}
