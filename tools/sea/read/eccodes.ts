import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { damaged } from './reading';

/** Runs ecCodes' rules over each message of a GRIB file, and hands on each line that they print. */
export async function filterGrib(path: string, rules: string, onLine: (line: string) => void): Promise<void> {
  const child = spawn('grib_filter', ['-', resolve(path)]);
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error('Reading GRIB needs ecCodes: install libeccodes-tools (Debian) or eccodes (Homebrew).', {
      cause,
    });
  });
  const readLines = async (): Promise<void> => {
    for await (const line of createInterface({ input: child.stdout })) if (line.trim()) onLine(line.trim());
  };
  try {
    child.stdin.end(rules);
    const [[code], complaints] = await Promise.all([once(child, 'close'), text(child.stderr), readLines()]);
    if (code !== 0 || /ERROR/.test(complaints)) throw damaged(path, complaints);
  } finally {
    child.kill();
  }
}
