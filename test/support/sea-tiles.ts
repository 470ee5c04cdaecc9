import { decode } from 'fast-png';

import { worldX, worldY } from '@domain/mercator';
import { SEA_TILE_PIXELS as SIZE } from '@domain/sea-conditions';
import { SCALES } from '@domain/sea-scales';

/** The tile over a position, and the position's pixel in it. */
export function locate({ lat, lon }, z) {
  const [across, down] = [worldX(lon), worldY(lat)].map((share) => Math.floor(share * 2 ** z * SIZE));
  return {
    tile: { z, x: Math.floor(across / SIZE), y: Math.floor(down / SIZE) },
    column: across % SIZE,
    row: down % SIZE,
  };
}

/** Each pixel's `r,g,b`, or null where it is clear, by another library than the one that wrote the tile. */
export function readPicture(png) {
  const { data, palette } = decode(png, { checkCrc: true });
  const colours = palette.map((colour) => (colour[3] === 0 ? null : colour.slice(0, 3).join()));
  return (column, row) => colours[data[row * SIZE + column]];
}

/** The values for which the legend has a colour, or null if it has no such colour. */
export function rangeOf(layer, colour) {
  const { colours, edges } = SCALES[layer];
  const band = colours.findIndex((each) => each.join() === colour);
  return band < 0 ? null : { low: edges[band - 1] ?? -Infinity, high: edges[band] ?? Infinity };
}
