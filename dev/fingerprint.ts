import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { PROJECT_ROOT } from '../tools/command-line';

/** The files at or under these paths of the project, in order, without tests. */
export function sourceFiles(...paths: string[]): string[] {
  return paths.flatMap((path) => {
    const full = resolve(PROJECT_ROOT, path);
    const found = statSync(full, { throwIfNoEntry: false });
    if (!found || /\.test\.tsx?$/.test(full)) return [];
    if (found.isFile()) return [full];
    const names = readdirSync(full).sort();
    return sourceFiles(...names.map((name) => join(full, name)));
  });
}

/** Changes whenever one of the files is added, removed, renamed or edited. */
export function fingerprint(files: string[]): string {
  const hash = createHash('sha1');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
