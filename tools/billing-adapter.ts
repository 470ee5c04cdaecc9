import { existsSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

import { PROJECT_ROOT } from './command-line';

/** The path of the Billing adapter that a release is built with, or null where it has none. */
export function readBillingAdapter(environment: Record<string, string | undefined>): string | null {
  const named = environment.BILLING_ADAPTER?.trim();
  if (!named) return null;
  const file = resolve(PROJECT_ROOT, named);
  if (file.startsWith(join(PROJECT_ROOT, 'dev', sep))) {
    throw new Error(
      'BILLING_ADAPTER names a file in dev/, which no release may hold: name your own, or none.',
    );
  }
  if (!existsSync(file)) throw new Error(`BILLING_ADAPTER names ${named}, which does not exist.`);
  return named;
}
