import { basename } from 'node:path';

import { meanStep } from '../../supabase/functions/_shared/sea/axis.ts';
import { type Grid, sameNodes, type Sea } from '../../supabase/functions/_shared/sea/grid.ts';
import { type Assembled, assemble } from './assemble';
import { landIn } from './coastline';
import { readContents } from './read/file';
import type { Contents, Reading } from './read/reading';
import { checkSeabedSign } from './seabed-sign';

const LONGEST_NAME = 100;

export interface FileGrid extends Grid {
  /** The files' own names for what it was made from. */
  variables: string[];
  /** How many steps cost no more to read than one. */
  stepsTogether: number;
}

export interface FileSea extends Sea {
  grids: FileGrid[];
  skipped: string[];
}

type OpenFile = Contents & { path: string };

function bestOf(readings: Reading[]): Reading[] {
  return readings.filter(
    (one) => !readings.some((other) => other.quantity === one.quantity && other.rank < one.rank),
  );
}

function gridOf({ readings, ...grid }: Assembled, files: OpenFile[]): FileGrid {
  const sources = files.filter((file) => file.readings.some((reading) => readings.includes(reading)));
  const [first, ...more] = new Set(sources.map(({ producer, path }) => producer || basename(path)));
  const name = [...first.replace(/[\p{Cc}\s]+/gu, ' ')].slice(0, LONGEST_NAME).join('');
  return {
    ...grid,
    name: more.length > 0 ? `${name} (+${more.length})` : name,
    importedAt: new Date().toISOString(),
    demo: false,
    overviews: [1],
    variables: [...new Set(readings.map(({ variable }) => variable))],
    stepsTogether: readings[0].stepsTogether,
  };
}

function skippedIn(file: OpenFile, used: Set<Reading>): string[] {
  const kindOf = ({ quantity }: Reading): string | undefined => /^(current|wind)_/.exec(quantity)?.[1];
  const isServed = (reading: Reading): boolean =>
    !kindOf(reading) ||
    [...used].some(
      (other) =>
        kindOf(other) === kindOf(reading) &&
        other.times.includes(reading.times[0]) &&
        sameNodes(other, reading),
    );
  const unpaired = file.readings.filter((reading) => !used.has(reading) && !isServed(reading));
  const reasons = [
    ...file.skipped,
    ...unpaired.map(
      (reading) =>
        `${reading.variable}: no file has the other component of this ${kindOf(reading)} at the same nodes and times`,
    ),
  ];
  if (unpaired.length === file.readings.length) {
    const why = reasons.join('; ') || 'it has no wind, current, wave, water or depth variable that is known';
    throw new Error(`Nothing in ${file.path} can be used: ${why}.`);
  }
  return reasons.map((reason) => `${basename(file.path)}, ${reason}`);
}

/** Opens forecast files as one sea for as long as `work` runs. If any file is of no use, none is used. */
export async function withFiles<T>(paths: string[], work: (sea: FileSea) => Promise<T>): Promise<T> {
  const closers: (() => void)[] = [];
  try {
    const files: OpenFile[] = [];
    for (const path of new Set(paths)) {
      const contents = await readContents(path, (close) => closers.push(close));
      const readings = bestOf(contents.readings);
      for (const reading of readings) await checkSeabedSign(reading, path);
      files.push({ ...contents, path, readings });
    }
    const assembled = assemble(files.flatMap((file) => file.readings));
    const used = new Set(assembled.flatMap((grid) => grid.readings));
    return await work({
      skipped: files.flatMap((file) => skippedIn(file, used)),
      // Within one import, the finer grid wins.
      grids: assembled
        .map((grid) => gridOf(grid, files))
        .sort((one, other) => meanStep(one.lats) - meanStep(other.lats)),
      land: landIn,
    });
  } finally {
    for (const close of closers) close();
  }
}
