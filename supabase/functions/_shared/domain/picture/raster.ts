import { indexedPng } from '../png.ts';

export type Colour = readonly [red: number, green: number, blue: number];
/** x, y, x, y… in points from the top left. */
export type Outline = ArrayLike<number>;

interface FillOptions {
  opacity?: number;
  /** Where outlines overlap they cancel, as a lake does within a coast. */
  evenOdd?: boolean;
  /** One of the raster's inks. Pixels of any other colour stay as they are. */
  onlyOver?: Colour;
}

const SUBROWS = 4;
const SUBCOLUMNS = 16;
const SHADES = 8;
const PALETTE_SIZE = 256;
/** Two colours nearer than this squared distance look the same, and share a place in the palette. */
const SAME_COLOUR = 27;

/**
 * A picture of one byte a pixel, as PNG and GIF both store it, on which shapes are filled with smooth edges.
 * It is plain arithmetic because it must run on Hermes and in a function, and neither has a canvas.
 */
export class Raster {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
  readonly palette: Colour[];

  /** `inks` keep their exact colour however full the palette gets. The first is the ground. */
  constructor(
    private readonly size: { width: number; height: number },
    private readonly pixelsPerPoint: number,
    inks: readonly Colour[],
  ) {
    this.width = Math.round(size.width * pixelsPerPoint);
    this.height = Math.round(size.height * pixelsPerPoint);
    this.pixels = new Uint8Array(this.width * this.height);
    this.palette = [...inks];
  }

  copy(): Raster {
    const copy = new Raster(this.size, this.pixelsPerPoint, this.palette);
    copy.pixels.set(this.pixels);
    return copy;
  }

  png(): Uint8Array<ArrayBuffer> {
    const { width, height, pixels } = this;
    return indexedPng({ width, height, pixels, depth: 8, palette: this.palette.flat() });
  }

  fill(
    outlines: readonly Outline[],
    ink: Colour,
    { opacity = 1, evenOdd, onlyOver }: FillOptions = {},
  ): void {
    const { pixels, width } = this;
    const crossings = this.crossings(outlines);
    const ground = onlyOver && this.palette.indexOf(onlyOver);
    const blends = new Int16Array(PALETTE_SIZE * SHADES).fill(-1);
    // How the cover changes from each pixel to the next, so that a span costs the same at any length.
    const steps = new Int16Array(width + 2);
    for (let y = 0; y < this.height; y++) {
      let first = width;
      let last = -1;
      for (let row = y * SUBROWS; row < (y + 1) * SUBROWS; row++) {
        let winding = 0;
        for (const crossing of crossings.get(row)?.sort((a, b) => a - b) ?? []) {
          const wasInside = winding !== 0;
          winding = evenOdd ? 1 - winding : winding + (crossing & 1 ? 1 : -1);
          const sign = Number(winding !== 0) - Number(wasInside);
          const x = Math.floor((crossing >> 1) / SUBCOLUMNS);
          const within = (crossing >> 1) % SUBCOLUMNS;
          steps[x] += sign * (SUBCOLUMNS - within);
          steps[x + 1] += sign * within;
          first = Math.min(first, x);
          last = Math.max(last, x + 1);
        }
      }
      for (let x = first, cover = 0, shade = 0; x <= last; x++) {
        if (steps[x] !== 0) {
          cover += steps[x];
          steps[x] = 0;
          shade = Math.round((cover * SHADES) / (SUBROWS * SUBCOLUMNS));
        }
        if (shade === 0) continue;
        const under = pixels[y * width + x];
        if (ground !== undefined && under !== ground) continue;
        const blend = under * SHADES + shade - 1;
        if (blends[blend] < 0) blends[blend] = this.mix(under, ink, (opacity * shade) / SHADES);
        pixels[y * width + x] = blends[blend];
      }
    }
  }

  /** For each subrow, where the edges cross it: twice the subcolumn, plus 1 for an edge that runs down. */
  private crossings(outlines: readonly Outline[]): Map<number, number[]> {
    const across = this.pixelsPerPoint * SUBCOLUMNS;
    const down = this.pixelsPerPoint * SUBROWS;
    const rows = new Map<number, number[]>();
    for (const outline of outlines) {
      for (let to = 0, from = outline.length - 2; to < outline.length; from = to, to += 2) {
        const y0 = outline[from + 1] * down;
        const y1 = outline[to + 1] * down;
        const slope = ((outline[to] - outline[from]) * across) / (y1 - y0);
        const end = Math.min(this.height * SUBROWS, Math.round(Math.max(y0, y1)));
        for (let row = Math.max(0, Math.round(Math.min(y0, y1))); row < end; row++) {
          const x = Math.round(outline[from] * across + (row + 0.5 - y0) * slope);
          const crossing = 2 * Math.min(this.width * SUBCOLUMNS, Math.max(0, x)) + Number(y1 > y0);
          const known = rows.get(row);
          if (known) known.push(crossing);
          else rows.set(row, [crossing]);
        }
      }
    }
    return rows;
  }

  private mix(under: number, ink: Colour, share: number): number {
    const [red, green, blue] = this.palette[under].map((value, channel) =>
      Math.round(value + (ink[channel] - value) * share),
    );
    const distances = this.palette.map(([r, g, b]) => (r - red) ** 2 + (g - green) ** 2 + (b - blue) ** 2);
    const nearest = Math.min(...distances);
    if (nearest < SAME_COLOUR || this.palette.length === PALETTE_SIZE) return distances.indexOf(nearest);
    return this.palette.push([red, green, blue]) - 1;
  }
}
