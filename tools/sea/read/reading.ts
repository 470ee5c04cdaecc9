import type { Block, Grid } from '../../../supabase/functions/_shared/sea/grid.ts';
import type { Quantity } from './quantities';

/** One quantity of one file, at the surface, in our units and on ascending axes. */
export interface Reading extends Pick<Grid, 'lats' | 'lons' | 'times'> {
  quantity: Quantity;
  /** Of two variables in a file that give one quantity, the lower rank is taken. */
  rank: number;
  variable: string;
  /** How many steps cost no more to read than one. */
  stepsTogether: number;
  read(block: Block): Promise<Float32Array>;
}

export interface Contents {
  /** Who made the data, as far as the file says. */
  producer: string;
  readings: Reading[];
  /** Variables that were recognised and cannot be used, each with the reason. */
  skipped: string[];
}

/** Why one variable cannot be used. The rest of its file still can. */
export class Unusable extends Error {}

export function collect(contents: Contents, variable: string, describe: () => Reading): void {
  try {
    contents.readings.push(describe());
  } catch (error) {
    if (!(error instanceof Unusable)) throw error;
    contents.skipped.push(`${variable}: ${error.message}`);
  }
}

export function damaged(path: string, cause?: unknown): Error {
  return new Error(`${path} is truncated or damaged. Download it again.`, { cause });
}

export const PROJECTED = 'it is on a projected or curvilinear grid; regrid it to latitude and longitude';
