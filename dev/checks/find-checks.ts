import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Step } from './steps';

const RUNNERS = [
  { name: 'Jest', folders: ['src'], command: ['jest', '--testNamePattern'] },
  {
    name: 'Vitest',
    folders: ['test/server', 'supabase/functions', 'tools'],
    command: ['vitest', 'run', '--reporter', 'verbose', '--hideSkippedTests', '--testNamePattern'],
  },
  {
    name: 'Jest (background task)',
    folders: ['test/pocket'],
    command: ['jest', '--config', 'jest.pocket.config.js', '--testNamePattern'],
  },
  { name: 'Playwright', folders: ['e2e'], command: ['playwright', 'test', '--grep'] },
];

const TITLE = /(?<!\.(?:skip|todo|fixme))\(\s*['"`]check (\d+):/g;

function checksIn(root: string, folder: string): { file: string; check: string }[] {
  return readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(test|spec)\.tsx?$/.test(name))
    .map((name) => join(folder, name))
    .flatMap((file) => {
      const titles = readFileSync(join(root, file), 'utf8').matchAll(TITLE);
      return [...titles].map(([, check]) => ({ file, check }));
    });
}

/** The commands that run just the tests titled `check N: …`, for each N wanted, or for every N. */
export function stepsForChecks(root: string, wanted: string[]): Step[] {
  const found = RUNNERS.map((runner) => ({
    ...runner,
    tests: runner.folders
      .flatMap((folder) => checksIn(root, folder))
      .filter(({ check }) => wanted.length === 0 || wanted.includes(check)),
  })).filter(({ tests }) => tests.length > 0);

  const missing = wanted.find(
    (number) => !found.some(({ tests }) => tests.some(({ check }) => check === number)),
  );
  if (missing) throw new Error(`No test is titled "check ${missing}: …".`);

  return found.map(({ name, command, tests }) => {
    const numbers = [...new Set(tests.map(({ check }) => Number(check)))].sort((a, b) => a - b);
    const files = new Set(tests.map(({ file }) => file));
    return {
      name: `Check ${numbers.join(', ')} in ${name}`,
      command: [...command, `\\bcheck (${numbers.join('|')}):`, ...files],
    };
  });
}
