import { zlibSync } from 'fflate';

// fast-png cannot be loaded on a phone: it asks for a Latin-1 TextDecoder, and Hermes has only UTF-8.

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const INDEXED_COLOUR = 3;
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  return crc;
});

function bigEndian(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function chunk(name: string, data: ArrayLike<number>): number[] {
  const body = Array.from(name, (letter) => letter.charCodeAt(0)).concat(Array.from(data));
  const crc = ~body.reduce((sum, byte) => CRC_TABLE[(sum ^ byte) & 0xff] ^ (sum >>> 8), -1);
  return bigEndian(data.length).concat(body, bigEndian(crc));
}

export interface IndexedPicture {
  width: number;
  height: number;
  /** Bits a pixel. At 4, the left pixel of each pair is the byte's high half. */
  depth: 4 | 8;
  pixels: Uint8Array;
  /** Red, green, blue, red… */
  palette: ArrayLike<number>;
  /** From 0 to 255, for the palette's first colours. The rest are opaque. */
  opacities?: number[];
}

export function indexedPng({
  width,
  height,
  depth,
  pixels,
  palette,
  opacities,
}: IndexedPicture): Uint8Array<ArrayBuffer> {
  const rowBytes = Math.ceil((width * depth) / 8);
  // Each row starts with a zero, for "no filter".
  const rows = new Uint8Array(height * (rowBytes + 1));
  for (let y = 0; y < height; y++) {
    rows.set(pixels.subarray(y * rowBytes, (y + 1) * rowBytes), y * (rowBytes + 1) + 1);
  }
  return new Uint8Array(
    SIGNATURE.concat(
      chunk('IHDR', [...bigEndian(width), ...bigEndian(height), depth, INDEXED_COLOUR, 0, 0, 0]),
      chunk('PLTE', palette),
      opacities ? chunk('tRNS', opacities) : [],
      chunk('IDAT', zlibSync(rows, { level: 1 })),
      chunk('IEND', []),
    ),
  );
}
