import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { PROJECT_ROOT } from '../../tools/command-line';

/** A path in the reference data, which is other people's work and so is kept outside the repository. */
export function referencePath(...parts: string[]) {
  return resolve(PROJECT_ROOT, process.env.VIGIAMAR_REFERENCE_DATA ?? '../shared', ...parts);
}

export function setup() {
  if (!existsSync(referencePath())) {
    throw new Error(
      `Put the reference data in ${referencePath()}, or set VIGIAMAR_REFERENCE_DATA to its folder.`,
    );
  }
}
