import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { testSettings } from '../../dev/checks/test-build';
import { PROJECT_ROOT } from '../../tools/command-line';

/** Runs `npm run build`. The settings given win over any in .env, even when empty. */
export function build(settings, ...args) {
  // Vitest's own NODE_ENV would make Babel compile for tests.
  const env = { ...process.env, NODE_ENV: undefined, BILLING_ADAPTER: '', ...testSettings(), ...settings };
  const options = { cwd: PROJECT_ROOT, env };
  return new Promise((resolve) =>
    execFile('npm', ['run', '--silent', 'build', '--', ...args], options, (error, _stdout, stderr) =>
      resolve({ failed: error !== null, stderr }),
    ),
  );
}

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));

/** The source files in a platform's bundles, by their path in the project. */
export function modulesIn(release, platform) {
  return filesIn(join(release, '_expo/static/js', platform))
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources)
    .filter((source) => source.startsWith('/'))
    .map((source) => source.slice(1));
}

/** Which of these texts are in a folder's shipped files. Hermes keeps a string with an accent as UTF-16. */
export function textsIn(folder, texts) {
  const contents = filesIn(folder)
    .filter((file) => !file.endsWith('.map'))
    .map((file) => readFileSync(file));
  return texts.filter((text) =>
    contents.some((bytes) => bytes.includes(text) || bytes.includes(Buffer.from(text, 'utf16le'))),
  );
}
