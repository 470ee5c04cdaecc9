import { indexedPng } from '@domain/png';

import type { Tile } from '../types';
import { PACK_EXTENTS, packedTileOf, readRings } from './pack';

export const BASE_TILE_PIXELS = 512;
const SIZE = BASE_TILE_PIXELS;
const COAST_HALF_WIDTH = 0.75;

// A pixel takes half a byte: one bit for sea, and three for how much of it the coastline covers.
const SEA_BIT = 8;
const FULL_COVER = 7;

const LAND = [240, 235, 222];
const SEA = [206, 228, 243];
const COAST = [150, 172, 190];
export const SEA_COLOUR = `rgb(${SEA.join(', ')})`;
const PALETTE = [LAND, SEA].flatMap((ground) =>
  Array.from({ length: FULL_COVER + 1 }, (_, cover) =>
    ground.map((value, channel) => Math.round(value + ((COAST[channel] - value) * cover) / FULL_COVER)),
  ).flat(),
);

function coverPixel(pixels: Uint8Array, x: number, y: number, cover: number): void {
  const at = (y * SIZE + x) >> 1;
  const shift = x & 1 ? 0 : 4;
  const more = cover - ((pixels[at] >> shift) & FULL_COVER);
  if (more > 0) pixels[at] += more << shift;
}

/** Draws a smooth line by stepping along its longer axis, `u`, which is y when `steep`. */
function stroke(pixels: Uint8Array, u0: number, v0: number, u1: number, v1: number, steep: boolean): void {
  const slope = (v1 - v0) / (u1 - u0);
  const reach = COAST_HALF_WIDTH * Math.hypot(1, slope);
  const last = Math.min(SIZE, Math.round(Math.max(u0, u1)));
  for (let u = Math.max(0, Math.round(Math.min(u0, u1))); u < last; u++) {
    const middle = v0 + (u + 0.5 - u0) * slope;
    for (let v = Math.max(0, Math.floor(middle - reach)); v < middle + reach && v < SIZE; v++) {
      const share = Math.min(v + 1, middle + reach) - Math.max(v, middle - reach);
      coverPixel(pixels, steep ? v : u, steep ? u : v, Math.round(share * FULL_COVER));
    }
  }
}

function fillSea(pixels: Uint8Array, y: number, fromX: number, toX: number): void {
  const from = y * SIZE + Math.max(0, Math.round(fromX));
  const to = y * SIZE + Math.min(SIZE, Math.round(toX));
  if (from >= to) return;
  pixels.fill((SEA_BIT << 4) | SEA_BIT, (from + 1) >> 1, to >> 1);
  if (from & 1) pixels[from >> 1] |= SEA_BIT;
  if (to & 1) pixels[to >> 1] |= SEA_BIT << 4;
}

/** Draws a tile of any zoom as a PNG, from the pack that `packedTileOf` names. */
export function paintTile(pack: Uint8Array, tile: Tile): Uint8Array<ArrayBuffer> {
  const packed = packedTileOf(tile);
  const enlargement = 2 ** (tile.z - packed.z);
  const scale = (SIZE * enlargement) / PACK_EXTENTS[packed.z];
  const left = (tile.x % enlargement) * SIZE;
  const top = (tile.y % enlargement) * SIZE;
  const atWorldsEdge = (pixel: number, tiles: number): boolean => (tiles + pixel / SIZE) % 2 ** tile.z === 0;

  const crossings = Array.from({ length: SIZE }, (): number[] => []);
  const coast: [number, number, number, number][] = [];
  for (const ring of readRings(pack, packed)) {
    for (let at = 2; at < ring.length; at += 2) {
      const y0 = ring[at - 1] * scale - top;
      const y1 = ring[at + 1] * scale - top;
      if ((y0 < -1 && y1 < -1) || (y0 > SIZE + 1 && y1 > SIZE + 1)) continue;
      const x0 = ring[at - 2] * scale - left;
      const x1 = ring[at] * scale - left;
      const lastRow = Math.min(SIZE, Math.round(Math.max(y0, y1)));
      for (let row = Math.max(0, Math.round(Math.min(y0, y1))); row < lastRow; row++) {
        crossings[row].push(x0 + ((row + 0.5 - y0) * (x1 - x0)) / (y1 - y0));
      }
      // The outline is cut at 180° and at the top of the world, where there is no coast.
      const isCut = (x0 === x1 && atWorldsEdge(x0, tile.x)) || (y0 === y1 && atWorldsEdge(y0, tile.y));
      if (!isCut) coast.push([x0, y0, x1, y1]);
    }
  }

  const pixels = new Uint8Array((SIZE * SIZE) / 2);
  crossings.forEach((row, y) => {
    row.sort((a, b) => a - b);
    for (let at = 1; at < row.length; at += 2) fillSea(pixels, y, row[at - 1], row[at]);
  });
  for (const [x0, y0, x1, y1] of coast) {
    if (Math.abs(y1 - y0) > Math.abs(x1 - x0)) stroke(pixels, y0, x0, y1, x1, true);
    else stroke(pixels, x0, y0, x1, y1, false);
  }
  return indexedPng({ width: SIZE, height: SIZE, depth: 4, pixels, palette: PALETTE });
}
