// Plain JavaScript, because it runs before anything that could read TypeScript is installed.
import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync } from 'node:fs';

const LOCK = 'package-lock.json';
const INSTALLED = 'node_modules/.installed-lock.json';

if (!existsSync(INSTALLED) || !readFileSync(INSTALLED).equals(readFileSync(LOCK))) {
  const { status } = spawnSync('npm ci --no-audit --no-fund', { shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) {
    console.error('The packages could not be installed: fix the npm error above and run this again.');
    process.exit(1);
  }
  copyFileSync(LOCK, INSTALLED);
}
