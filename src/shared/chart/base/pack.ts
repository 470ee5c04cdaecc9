import { deflateSync, inflateSync } from 'fflate';

import type { Tile } from '../types';

// A pack holds the sea's outline in every tile of one zoom, little-endian throughout:
//   table    for each tile, row by row: where its record starts and its length (two uint32)
//   records  deflated int16: each ring's number of points, then each point as a step from the last
// Tiles that are alike, as all of the open sea is, share a record.

/** x, y, x, y… from the tile's north-west corner, ending where it began. */
export type Ring = Int16Array | Int32Array;

/** Each pack's zoom, with the units across one of its tiles. */
export const PACK_EXTENTS = { 0: 2048, 2: 2048, 4: 2048, 6: 2048, 8: 16384 } as const;
export type PackZoom = keyof typeof PACK_EXTENTS;
export const CLOSEST_PACK_ZOOM = 8;

/** The packed tile that a tile of any zoom is drawn from. */
export function packedTileOf({ z, x, y }: Tile): Tile & { z: PackZoom } {
  const zoom = Math.min(CLOSEST_PACK_ZOOM, z - (z % 2)) as PackZoom;
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

export function readRings(pack: Uint8Array, { z, x, y }: Tile): Ring[] {
  const entry = new DataView(pack.buffer, pack.byteOffset + (y * 2 ** z + x) * 8);
  const start = entry.getUint32(0, true);
  const record = inflateSync(pack.subarray(start, start + entry.getUint32(4, true)));
  const values = new Int16Array(record.buffer, record.byteOffset, record.length / 2);
  const rings: Ring[] = [];
  for (let at = 0; at < values.length; at += 1 + values[at] * 2) {
    const ring = values.subarray(at + 1, at + 1 + values[at] * 2);
    for (let index = 2; index < ring.length; index++) ring[index] += ring[index - 2];
    rings.push(ring);
  }
  return rings;
}

export function writePack(z: number, ringsOf: (tile: Tile) => Ring[]): Uint8Array {
  const table = new Uint32Array(2 * 4 ** z);
  const records = new Map<string, { start: number; bytes: Uint8Array }>();
  let size = table.byteLength;
  for (let index = 0; index < 4 ** z; index++) {
    const values = ringsOf({ z, x: index % 2 ** z, y: index >> z }).flatMap((ring) => [
      ring.length / 2,
      ...Array.from(ring, (value, at) => value - (ring[at - 2] ?? 0)),
    ]);
    let record = records.get(values.join());
    if (!record) {
      const bytes = deflateSync(new Uint8Array(Int16Array.from(values).buffer), { level: 9 });
      record = { start: size, bytes };
      records.set(values.join(), record);
      size += bytes.length;
    }
    table.set([record.start, record.bytes.length], index * 2);
  }
  const pack = new Uint8Array(size);
  pack.set(new Uint8Array(table.buffer));
  for (const { start, bytes } of records.values()) pack.set(bytes, start);
  return pack;
}
