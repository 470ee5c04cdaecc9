import { wrapLongitude } from '../domain/geo.ts';
import { type Box, widen } from './box.ts';
import { extentOf, type Nodes } from './grid.ts';
import { clipRings, type Land } from './land.ts';

const CELL_DEGREES = 10;
const UNITS_PER_DEGREE = 1e6;

/** The coast is kept this far past the data: further than anything drifts in the hour that it leaves. */
export const COAST_MARGIN_M = 60_000;

/** The squares in which the coast is stored, as far as they meet a box, in that box's longitudes. */
function cellsOver(box: Box): Box[] {
  const corner = (degrees: number): number => Math.floor(degrees / CELL_DEGREES) * CELL_DEGREES;
  const cells: Box[] = [];
  for (let south = corner(Math.max(-90, box.south)); south < Math.min(90, box.north); south += CELL_DEGREES) {
    for (let west = corner(box.west); west < box.east; west += CELL_DEGREES) {
      cells.push({ south, north: south + CELL_DEGREES, west, east: west + CELL_DEGREES });
    }
  }
  return cells;
}

function wrapped(cell: Box): Box {
  const west = wrapLongitude(cell.west);
  return { ...cell, west, east: west + CELL_DEGREES };
}

export const isCellBorder = (degrees: number): boolean => degrees % CELL_DEGREES === 0;

export const cellName = ({ south, west }: Box): string => `${south}_${west}`;

/** The cells that are published with these grids, by name. */
export function coastCellsOf(grids: Nodes[]): Map<string, Box> {
  const extents = new Map(grids.map(extentOf).map((box) => [JSON.stringify(box), box]));
  const cells = [...extents.values()].flatMap((box) => cellsOver(widen(box, COAST_MARGIN_M))).map(wrapped);
  return new Map(cells.map((cell) => [cellName(cell), cell]));
}

export async function gatherLand(box: Box, landOfCell: (cell: Box) => Promise<Land>): Promise<Land> {
  const parts = cellsOver(box).map(async (cell) => {
    const stored = wrapped(cell);
    const turn = cell.west - stored.west;
    const rings = clipRings(await landOfCell(stored), {
      ...box,
      west: box.west - turn,
      east: box.east - turn,
    });
    return turn === 0 ? rings : rings.map((ring) => ring.map((value, at) => (at % 2 ? value : value + turn)));
  });
  return (await Promise.all(parts)).flat();
}

/** 32-bit integers: for each ring its length, and then its coordinates in millionths of a degree. */
export function encodeLand(land: Land): Int32Array<ArrayBuffer> {
  return Int32Array.from(
    land.flatMap((ring) => [ring.length, ...ring.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE))]),
  );
}

export function decodeLand(bytes: ArrayBuffer): Land {
  const numbers = new Int32Array(bytes);
  const degrees = new Float64Array(numbers).map((units) => units / UNITS_PER_DEGREE);
  const land: Land = [];
  for (let at = 0; at < numbers.length; at += numbers[at] + 1) {
    land.push(degrees.subarray(at + 1, at + 1 + numbers[at]));
  }
  return land;
}
