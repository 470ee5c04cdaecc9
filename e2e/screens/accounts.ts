import {
  button,
  capture,
  createPerson,
  field,
  linkContact,
  row,
  signInCode,
  test,
  TEST_PASSWORD,
  text,
  uniqueEmail,
} from '../support';

test('signing up', async ({ openSignedOut, t }) => {
  const email = uniqueEmail();
  const { page } = await openSignedOut({ position: null });
  await field(page, t('common.email')).waitFor();
  await capture(page, 'sign-in');
  await field(page, t('common.email')).fill(email);
  await field(page, t('auth.password')).fill(TEST_PASSWORD);
  await button(page, t('auth.signIn')).click();
  await text(page, t('errors.invalid_credentials')).waitFor();
  await capture(page, 'sign-in-refused');
  await button(page, t('auth.forgot')).click();
  await field(page, t('auth.reset.password')).waitFor();
  await capture(page, 'reset-password');
  await button(page, t('common.back')).click();

  await button(page, t('auth.signUp')).click();
  await field(page, t('auth.password')).press('Enter');
  await capture(page, 'sign-up-errors');
  await field(page, t('settings.profile.name')).fill('Test mariner');
  await field(page, t('common.email')).fill(email);
  await field(page, t('auth.password')).fill(TEST_PASSWORD);
  const code = await signInCode(email, () => button(page, t('auth.signUp')).click());
  await field(page, t('auth.code.label')).fill(code);
  await capture(page, 'code');
  await button(page, t('auth.code.confirm')).click();

  for (const [step, action] of [
    ['disclaimer', 'disclaimer.accept'],
    ['location', 'later'],
    ['trial', 'trial.start'],
  ]) {
    await button(page, t(`onboarding.${action}`)).waitFor();
    await capture(page, step);
    await button(page, t(`onboarding.${action}`)).click();
  }
  await row(page, t('map.noLocation.title')).waitFor();
  await capture(page, 'map-no-location');
});

test('settings and contacts', async ({ openApp, t }) => {
  const { page, context, account } = await openApp({ profile: { vessel_name: 'Test boat' } });
  await row(page, t('map.noContacts.title')).waitFor();
  await capture(page, 'map');
  await button(page, t('settings.title')).click();
  await capture(page, 'settings');
  await button(page, t('settings.signOut.action')).click();
  await capture(page, 'sign-out');
  await button(page, t('common.cancel')).click();
  await row(page, t('settings.profile.title')).click();
  await capture(page, 'profile');
  await button(page, t('common.back')).click();

  await row(page, t('settings.contactsDetail')).click();
  await text(page, t('contacts.none.title')).waitFor();
  await capture(page, 'contacts-empty');
  const relative = await createPerson({ display_name: 'Test relative with a name that runs rather long' });
  await linkContact(account, relative);
  await linkContact(relative, account);
  await field(page, t('contacts.email')).fill(uniqueEmail('family'));
  await button(page, t('contacts.invite')).click();
  await text(page, t('contacts.pendingNote')).waitFor();
  await capture(page, 'contacts');

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await text(secondTab, t('common.otherTab.title')).waitFor();
  await capture(secondTab, 'second-tab');
  await secondTab.close();

  await context.setOffline(true);
  await text(page, t('contacts.stale')).waitFor();
  await capture(page, 'contacts-offline');
});
