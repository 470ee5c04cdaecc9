import { closeSync, openSync, readSync, statSync } from 'node:fs';

import { readCf } from './cf';
import { readGrib } from './grib';
import { openNetcdf3 } from './netcdf3';
import { openNetcdf4 } from './netcdf4';
import type { Contents } from './reading';

const LARGEST_FILE_GB = 2;

/** Tells a file's format by its first bytes. What must be closed afterwards is given to `onClose`. */
export async function readContents(path: string, onClose: (close: () => void) => void): Promise<Contents> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (stats.size > LARGEST_FILE_GB * 1e9) {
    throw new Error(
      `${path} is over the limit of ${LARGEST_FILE_GB} GB a file. Split it by time or by variable.`,
    );
  }
  const file = openSync(path, 'r');
  onClose(() => closeSync(file));
  const head = Buffer.alloc(1024);
  const magic = head.toString('latin1', 0, readSync(file, head, 0, head.length, 0));

  if (/^CDF[\x01\x02]/.test(magic)) return readCf(openNetcdf3(file, path));
  if (magic.startsWith('\x89HDF')) return readCf(await openNetcdf4(path, onClose));
  if (magic.startsWith('CDF\x05'))
    throw new Error(`${path} is in the CDF-5 format. Convert it with "nccopy -k nc4".`);
  if (/^(PK\x03\x04|\x1f\x8b|BZh)/.test(magic)) throw new Error(`${path} is compressed. Unpack it first.`);
  // A bulletin's heading may come before the first message.
  if (/GRIB...[\x01\x02]/s.test(magic)) return readGrib(file, path, onClose);
  throw new Error(`${path} is not a NetCDF or GRIB file.`);
}
