import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { stepsForChecks } from './find-checks';

const root = mkdtempSync(join(tmpdir(), 'vigiamar-checks-'));
afterAll(() => rmSync(root, { recursive: true }));

for (const directory of ['src', 'test/server', 'test/pocket', 'supabase/functions', 'tools', 'e2e']) {
  mkdirSync(join(root, directory), { recursive: true });
}
writeFileSync(join(root, 'e2e/plans.spec.ts'), `test('check 1: trial');\ntest.skip('check 8: locked');`);
writeFileSync(join(root, 'e2e/sea.spec.ts'), `test(\n  'check 12: badge',\n);`);
writeFileSync(join(root, 'src/trip.test.tsx'), `it("check 7: locked");`);
writeFileSync(join(root, 'test/pocket/task.test.ts'), `test('check 4: queued');`);

test('each check goes to the runner of its file, and 1 does not select 12', () => {
  expect(stepsForChecks(root, ['7', '1']).map(({ command }) => command)).toEqual([
    ['jest', '--testNamePattern', '\\bcheck (7):', 'src/trip.test.tsx'],
    ['playwright', 'test', '--grep', '\\bcheck (1):', 'e2e/plans.spec.ts'],
  ]);
});

test('a check in test/pocket runs with the pocket configuration', () => {
  expect(stepsForChecks(root, ['4']).map(({ command }) => command)).toEqual([
    [
      'jest',
      '--config',
      'jest.pocket.config.js',
      '--testNamePattern',
      '\\bcheck (4):',
      'test/pocket/task.test.ts',
    ],
  ]);
});

test('no number means every check', () => {
  expect(stepsForChecks(root, []).map(({ name }) => name)).toEqual([
    'Check 7 in Jest',
    'Check 4 in Jest (background task)',
    'Check 1, 12 in Playwright',
  ]);
});

test.each(['2', '8', 'two'])('%s has no test that runs, and is refused', (number) => {
  expect(() => stepsForChecks(root, ['1', number])).toThrow(`"check ${number}: …"`);
});
