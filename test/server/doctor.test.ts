import { beforeEach, expect, test, vi } from 'vitest';

import { breakSender, createOperator, localSupabase, mailTo, pushesTo, sql, sweep } from '../../dev/stack';
import { clearTheSea, queueOf } from '../support/alerts';
import { runOps, runOpsWith } from '../support/ops';

beforeEach(async () => {
  vi.stubEnv('EXPO_PUBLIC_SUPABASE_KEY', localSupabase().publishableKey);
  await clearTheSea();
  await sql(`update private.health set state = 'unknown', seen_at = null`);
  return () => vi.unstubAllEnvs();
});

test('the doctor passes each part that works, and sends nothing', async () => {
  const operator = await createOperator();
  await Promise.all([queueOf(operator), sweep()]);
  const pushed = (await pushesTo()).length;
  vi.stubEnv('BILLING_ADAPTER', 'src/features/plans/service/no-billing.ts');
  const { stdout } = await runOps('doctor');

  for (const part of ['Database', 'Functions', 'Secrets', 'Mail', 'Push', 'Sign-in', 'Sweep', 'Operators'])
    expect(stdout).toMatch(new RegExp(`^ok +${part} `, 'm'));
  expect(stdout).toMatch(/^ok +Billing /m);
  expect([await mailTo(operator.email), (await pushesTo()).length]).toEqual([[], pushed]);
});

test('the doctor names everything that is missing in one run, and fails', async ({ onTestFinished }) => {
  const renumber = (from, to) =>
    sql(`update supabase_migrations.schema_migrations set version = $2 where version = $1`, [from, to]);
  await renumber('20270107000200', 'set-aside');
  onTestFinished(() => renumber('set-aside', '20270107000200'));
  await breakSender('mail', { mode: 'down' });
  await breakSender('push', { mode: 'down' });
  vi.stubEnv('EXPO_PUBLIC_SUPABASE_KEY', 'sb_publishable_of_another_project');
  vi.stubEnv('BILLING_ADAPTER', 'billing/missing.ts');
  const { code, stdout } = await runOps('doctor');

  expect(code).toBe(1);
  expect(stdout).toMatch(/^problem +Database +Not applied: 20270107000200_rescue_centres.sql\./m);
  expect(stdout).toMatch(/^problem +Mail +The SMTP server is not available/m);
  expect(stdout).toMatch(/^problem +Push +The gateway at PUSH_GATEWAY_URL is not available/m);
  expect(stdout).toMatch(/^problem +Sign-in +EXPO_PUBLIC_SUPABASE_KEY/m);
  expect(stdout).toMatch(/^problem +Sweep +It has never run/m);
  expect(stdout).toMatch(/^problem +Operators .*operator add EMAIL/m);
  expect(stdout).toMatch(/^problem +Billing +BILLING_ADAPTER names billing\/missing.ts/m);
});

test("the doctor says when the secret key is not the project's", async () => {
  expect(
    await runOpsWith({ ...localSupabase(), secretKey: 'sb_secret_of_another_project' }, 'doctor'),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("SUPABASE_SECRET_KEY in .env is not this project's secret key."),
  });
});
