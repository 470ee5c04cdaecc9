import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Floats kept on disk, for data that is larger than memory. */
export class Scratch {
  private readonly file: number;

  constructor() {
    const folder = mkdtempSync(join(tmpdir(), 'vigiamar-sea-'));
    this.file = openSync(join(folder, 'values'), 'w+');
    // Unlinked at once, it leaves nothing behind however the process ends.
    rmSync(folder, { recursive: true });
  }

  write(index: number, values: Float32Array): void {
    for (let done = 0; done < values.byteLength;) {
      done += writeSync(this.file, values, done, values.byteLength - done, index * 4 + done);
    }
  }

  read(index: number, into: Float32Array): void {
    readSync(this.file, into, 0, into.byteLength, index * 4);
  }

  close(): void {
    closeSync(this.file);
  }
}
