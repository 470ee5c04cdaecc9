import type { Box } from '../sea/box.ts';
import { isCellBorder } from '../sea/coast-cells.ts';
import type { Land } from '../sea/land.ts';

const SIDE = 64;

/** The coast's edges within a box, sorted into squares so that a step meets only those near it. */
export class Shore {
  /** For each square, its edges as x, y, x, y. */
  private readonly squares = new Array<number[] | null>(SIDE * SIDE).fill(null);
  private readonly rowsPerDegree: number;
  private readonly columnsPerDegree: number;

  constructor(
    land: Land,
    private readonly box: Box,
  ) {
    this.rowsPerDegree = SIDE / (box.north - box.south);
    this.columnsPerDegree = SIDE / (box.east - box.west);
    for (const ring of land) {
      for (let at = 0, before = ring.length - 2; at < ring.length; before = at, at += 2) {
        this.add(ring[before], ring[before + 1], ring[at], ring[at + 1]);
      }
    }
  }

  /** How far along a step it first meets the coast, from 0 to 1, or Infinity if it does not. */
  landfall(lon: number, lat: number, east: number, north: number): number {
    const lastRow = this.row(north > 0 ? lat + north : lat);
    const firstColumn = this.column(east < 0 ? lon + east : lon);
    const lastColumn = this.column(east > 0 ? lon + east : lon);
    let first = Infinity;
    for (let row = this.row(north < 0 ? lat + north : lat); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const edges = this.squares[row * SIDE + column];
        if (edges === null) continue;
        for (let at = 0; at < edges.length; at += 4) {
          const fromX = edges[at] - lon;
          const fromY = edges[at + 1] - lat;
          const toX = edges[at + 2] - lon;
          const toY = edges[at + 3] - lat;
          // Two edges work out the side of their common corner alike, so no step slips between them.
          const fromSide = east * fromY - north * fromX;
          const toSide = east * toY - north * toX;
          if (fromSide > 0 === toSide > 0) continue;
          const along = (fromX * toY - fromY * toX) / (toSide - fromSide);
          if (along >= 0 && along <= 1 && along < first) first = along;
        }
      }
    }
    return first;
  }

  private add(fromX: number, fromY: number, toX: number, toY: number): void {
    // Where the coast was cut into cells, rings run along the cut, through open water too.
    if ((fromX === toX && isCellBorder(fromX)) || (fromY === toY && isCellBorder(fromY))) return;
    const lastRow = this.row(Math.max(fromY, toY));
    const lastColumn = this.column(Math.max(fromX, toX));
    for (let row = this.row(Math.min(fromY, toY)); row <= lastRow; row++) {
      for (let column = this.column(Math.min(fromX, toX)); column <= lastColumn; column++) {
        (this.squares[row * SIDE + column] ??= []).push(fromX, fromY, toX, toY);
      }
    }
  }

  private row(lat: number): number {
    return Math.max(0, Math.min(SIDE - 1, ((lat - this.box.south) * this.rowsPerDegree) | 0));
  }

  private column(lon: number): number {
    return Math.max(0, Math.min(SIDE - 1, ((lon - this.box.west) * this.columnsPerDegree) | 0));
  }
}
