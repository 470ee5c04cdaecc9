import { button, capture, changeSubscription, row, setStoreMode, test, text } from '../support';
import { lapseSignIn } from '../support/sos';

test('plans', async ({ openApp, t }) => {
  const { page, context, account } = await openApp({ path: '/plans' });
  const buy = page.getByRole('button', { name: '€9.99' });
  await buy.waitFor();
  await capture(page, 'trial');

  for (const [mode, news] of [
    ['fail', 'failed'],
    ['slow', 'slow'],
  ] as const) {
    await setStoreMode(account, mode);
    await buy.click();
    await text(page, t(`plans.news.${news}`)).waitFor();
    await capture(page, news);
  }
  await setStoreMode(account, 'complete');
  await text(page, t('plans.news.purchased')).waitFor();
  await capture(page, 'purchased');

  await changeSubscription(account, 'past_due');
  await page.reload();
  await text(page, t('plans.status.past_due', { plan: 'Pro+' })).waitFor();
  await context.setOffline(true);
  await button(page, t('plans.restore')).click();
  await text(page, t('plans.stale')).waitFor();
  await capture(page, 'past-due-offline');
  await context.setOffline(false);

  await page.goto('/settings');
  await row(page, t('about.summary')).waitFor();
  await capture(page, 'settings');
  await row(page, t('about.summary')).click();
  await capture(page, 'about');
  await button(page, t('common.back')).click();
  await row(page, t('deletion.title')).click();
  await capture(page, 'delete');
  await button(page, t('deletion.action')).click();
  await capture(page, 'delete-question');
});

test('deleting with a lapsed sign-in', async ({ openApp, t }) => {
  const { page, account } = await openApp();
  await lapseSignIn(page, account);
  await page.goto('/delete-account');
  await button(page, t('deletion.local.action')).waitFor();
  await capture(page, 'delete-lapsed');
  await button(page, t('deletion.local.action')).click();
  await capture(page, 'erase-question');
});
