import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { PROJECT_ROOT } from '../../tools/command-line';
import { readPublicSettings } from '../../tools/public-settings';
import { build } from '../support/release';

const URL = 'EXPO_PUBLIC_SUPABASE_URL';
const KEY = 'EXPO_PUBLIC_SUPABASE_KEY';
const OUTPUT = join(PROJECT_ROOT, '.cache/export/refused');

const jwtOf = (role) => `e30.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;

test.each([
  ['no URL', { [URL]: '' }, `Set ${URL} in .env`],
  ['a URL with no scheme', { [URL]: 'project.example.org' }, `Set ${URL} in .env`],
  ['no key', { [KEY]: '' }, `Set ${KEY} in .env`],
  ['the secret key as the public one', { [KEY]: 'sb_secret_abc' }, `${KEY} holds a secret key`],
  ["an older project's service role key", { [KEY]: jwtOf('service_role') }, `${KEY} holds a secret key`],
  [
    'a secret in another public setting',
    { EXPO_PUBLIC_OTHER: 'sb_secret_abc' },
    'EXPO_PUBLIC_OTHER holds a secret key',
  ],
  ['the fake store', { BILLING_ADAPTER: './dev/billing/adapter.ts' }, 'no release may hold'],
  ['a billing adapter that is not there', { BILLING_ADAPTER: 'billing/missing.ts' }, 'does not exist'],
])('the build refuses %s, in one sentence', async (_case, settings, advice) => {
  const { failed, stderr } = await build(settings, '--output', OUTPUT);

  expect(failed).toBe(true);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(advice)]);
  expect(existsSync(OUTPUT)).toBe(false);
});

test.each(['sb_publishable_abc', jwtOf('anon')])(
  'the public key %s is taken, also pasted with spaces',
  (key) => {
    expect(readPublicSettings({ [URL]: ' https://project.example.org ', [KEY]: ` ${key}\n` })).toEqual({
      [URL]: 'https://project.example.org',
      [KEY]: key,
    });
  },
);

test('the build does not replace a folder of other files', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'vigiamar-notes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'notes.txt'), '');

  expect(await build({}, '--output', folder)).toEqual({
    failed: true,
    stderr: expect.stringContaining('not an export'),
  });
  expect(readdirSync(folder)).toEqual(['notes.txt']);
});
