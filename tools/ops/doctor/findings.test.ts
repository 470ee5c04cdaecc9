import { expect, test } from 'vitest';

import { createNodeClient } from '../../node-client';
import { judgeBilling } from './billing';
import { examineDatabase, judgeSweep } from './database';
import { checkFunctions, judgeSecrets, judgeSender, MAIL_FINDINGS } from './functions';
import { judgeSeaData } from './sea';

const projectThatAnswers = (answer) =>
  createNodeClient('http://project.test', 'key', async (url) => answer(String(url)));

test('an empty project is told to push the migrations', async () => {
  const empty = projectThatAnswers(() => Response.json({ code: 'PGRST202' }, { status: 404 }));
  await expect(examineDatabase(empty)).rejects.toThrow('supabase db push --remote');
});

test('a function that is missing, gated or crashing is named', async () => {
  const statuses = { alerts: 404, drift: 503, sweep: 401 };
  const project = projectThatAnswers((url) => {
    const status = statuses[url.split('/').at(-1)];
    return Response.json(status ? {} : { code: 'PT405', message: 'invalid_request' }, {
      status: status ?? 405,
    });
  });
  expect(await checkFunctions(project)).toEqual({
    level: 'problem',
    text: 'alerts is not deployed; drift answers 503; sweep has verify_jwt on. Run `supabase functions deploy`.',
  });
});

test('unset secrets are named', () => {
  expect(judgeSecrets({ database: true, unset: ['SMTP_URL', 'APP_URL'] })).toMatchObject({
    level: 'problem',
    text: expect.stringContaining('Set SMTP_URL, APP_URL'),
  });
});

test('a sender that connects but failed its last message does not pass', () => {
  expect(judgeSender(MAIL_FINDINGS.ok, 'failing').level).toBe('warning');
});

test.each([
  [['job'], 'no active pg_cron job'],
  [['project_url', 'sweep_secret'], 'Add project_url and sweep_secret to Vault.'],
  [[], 'sweep_secret equals SWEEP_SECRET'],
])('a stopped sweep whose schedule lacks %j', (schedule_lacks, advice) => {
  const { text } = judgeSweep({
    schedule_lacks,
    health: { sweep_running: false, sweep_at: '2027-01-07T05:00:00Z' },
  });
  expect(text).toContain('It last ran at 2027-01-07T05:00Z.');
  expect(text).toContain(advice);
});

test.each([
  ['unset', null, 'warning', 'purchases are unavailable'],
  ['ok', null, 'warning', 'purchases are unavailable'],
  ['unset', 'billing/store.ts', 'problem', 'Set BILLING_WEBHOOK_SECRET'],
  ['bad_secret', null, 'problem', 'not base64'],
  ['ok', 'billing/store.ts', 'ok', 'billing/store.ts'],
])('billing whose secret is %s, with the adapter %s', (secret, adapter, level, words) => {
  expect(judgeBilling(secret, adapter)).toEqual({ level, text: expect.stringContaining(words) });
});

const forecast = (field, days, demo = false) => ({
  field,
  demo,
  times: [-2, days].map((day) => day * 86_400_000),
});
test.each([
  ['none', [], 'problem', 'of current or wind'],
  ['demo wind', [forecast('current', 5), forecast('wind', 5, true)], 'problem', 'forecast of wind'],
  ['ended currents', [forecast('current', -1), forecast('wind', 5)], 'problem', 'forecast of current.'],
  ['a day of wind', [forecast('current', 5), forecast('wind', 1)], 'warning', '1970-01-02'],
  ['enough', [forecast('current', 1), forecast('current', 4), forecast('wind', 5)], 'ok', '1970-01-05'],
])('sea data: %s', (_what, grids, level, words) => {
  expect(judgeSeaData(grids, 0)).toEqual({ level, text: expect.stringContaining(words) });
});
