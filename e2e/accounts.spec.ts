import {
  button,
  createPerson,
  expect,
  field,
  row,
  signInCode,
  signInOnScreen,
  sql,
  test,
  TEST_PASSWORD,
  text,
  uniqueEmail,
  waitForMail,
  wordsIn,
} from './support';

const profileOf = async (email) => (await sql('select * from public.profiles where email = $1', [email]))[0];

test('an invited relative signs up in Spanish, is onboarded and becomes a contact until revoked', async ({
  openApp,
  openSignedOut,
  t,
}) => {
  const email = uniqueEmail('family');
  const mariner = (await openApp()).page;
  await row(mariner, t('map.noContacts.title')).click();
  await field(mariner, t('contacts.email')).fill(` ${email.toUpperCase()} `);
  await button(mariner, t('contacts.invite')).click();
  await expect(text(mariner, t('contacts.pendingNote'))).toBeVisible();
  expect((await waitForMail(email)).text).toContain('Test mariner');

  const es = wordsIn('es');
  const { page } = await openSignedOut();
  await text(page, 'Español').click();
  await button(page, es('auth.signUp')).click();
  await field(page, es('settings.profile.name')).fill('Test relative');
  await field(page, es('common.email')).fill(email);
  await field(page, es('auth.password')).fill(TEST_PASSWORD);
  const code = await signInCode(email, () => button(page, es('auth.signUp')).click());
  await field(page, es('auth.code.label')).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, es('auth.code.confirm')).click();
  await button(page, es('onboarding.disclaimer.accept')).click();
  await button(page, es('onboarding.location.allow')).click();
  await expect(text(page, es('onboarding.trial.title', { count: 14 }))).toBeVisible();
  await button(page, es('onboarding.trial.start')).click();
  await expect(button(page, es('settings.title'))).toBeVisible();
  await expect
    .poll(() => profileOf(email))
    .toMatchObject({ language: 'es', disclaimer_accepted_at: expect.any(Date) });

  await button(mariner, t('contacts.revoke.title', { name: 'Test relative' })).click();
  await button(mariner, t('contacts.revoke.confirm')).click();
  await expect(text(mariner, t('contacts.none.title'))).toBeVisible();
});

test('refusals are in plain words, and a code resets the password or signs in', async ({
  openSignedOut,
  t,
}) => {
  const { email } = await createPerson();
  const { page } = await openSignedOut();
  const signOut = async () => {
    await button(page, t('settings.title')).click();
    await button(page, t('settings.signOut.action')).click();
    await button(page, t('settings.signOut.confirm')).click();
  };

  await field(page, t('common.email')).fill(email);
  await field(page, t('auth.password')).fill('not the password');
  await button(page, t('auth.signIn')).click();
  await expect(text(page, t('errors.invalid_credentials'))).toBeVisible();

  const resetCode = await signInCode(email, () => button(page, t('auth.forgot')).click());
  await field(page, t('auth.code.label')).fill(resetCode === '000000' ? '000001' : '000000');
  await field(page, t('auth.reset.password')).fill('following seas');
  await button(page, t('auth.reset.confirm')).click();
  await expect(text(page, t('errors.otp_expired'))).toBeVisible();
  await field(page, t('auth.code.label')).fill(resetCode);
  await button(page, t('auth.reset.confirm')).click();
  await signOut();

  await signInOnScreen(page, { email, password: 'following seas' });
  await signOut();

  const other = await createPerson({ display_name: 'Test skipper' });
  await field(page, t('common.email')).fill(other.email);
  const code = await signInCode(other.email, () => button(page, t('auth.emailCode')).click());
  await field(page, t('auth.code.label')).fill(code);
  await button(page, t('auth.code.confirm')).click();
  await button(page, t('settings.title')).click();
  await expect(row(page, t('settings.profile.title'))).toContainText('Test skipper');
});

test('a silent auth service gives a spinner, then a retry after 15 s', async ({ openSignedOut, t }) => {
  const { email, password } = await createPerson();
  const { page } = await openSignedOut({ prepare: (page) => page.clock.install() });
  await page.route('**/token?*', () => {}, { times: 1 });
  await field(page, t('common.email')).fill(email);
  await field(page, t('auth.password')).fill(password);
  await button(page, t('auth.signIn')).click();
  await expect(button(page, t('auth.signIn'))).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);
  await expect(text(page, t('errors.no_answer'))).toBeVisible({ timeout: 10_000 });
  await button(page, t('common.retry')).click();
  await expect(button(page, t('settings.title'))).toBeVisible();
});

test('a profile changed without signal is kept across a restart and sent later', async ({ openApp, t }) => {
  const { page, context, account } = await openApp();
  await button(page, t('settings.title')).click();
  await row(page, t('settings.profile.title')).click();
  await field(page, t('settings.profile.vessel')).fill('Test boat');
  await button(page, t('common.back')).click();
  await button(page, t('common.cancel')).click();

  await page.route('http://supabase.localhost/**', (route) => route.abort());
  await button(page, t('common.save')).click();
  await text(page, 'Português').click();
  const pt = wordsIn('pt');
  await row(page, pt('settings.profile.title')).click();
  await page.reload();
  await expect(field(page, pt('settings.profile.vessel'))).toHaveValue('Test boat');
  expect(await profileOf(account.email)).toMatchObject({ vessel_name: null, language: 'en' });

  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => profileOf(account.email))
    .toMatchObject({ vessel_name: 'Test boat', language: 'pt' });

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(text(secondTab, pt('common.otherTab.title'))).toBeVisible();
});
