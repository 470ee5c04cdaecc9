import { button, changeSubscription, createPersonOn, expect, setStoreMode, test, text } from './support';
import { heading } from './support/sos';

const PRO_MONTHLY = 'Pro for €4.99 a month';

test('a lock leads to Plans, where a purchase is cancelled, fails, and then opens it', async ({
  openApp,
  t,
}) => {
  const { page, account } = await openApp({ as: await createPersonOn('free') });
  await button(page, t('sea.title')).click();
  await button(page, 'See plans').click();
  await expect(heading(page, 'Free')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pro\+? for €/ })).toHaveCount(4);

  for (const [mode, news] of [
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The store did not confirm'],
  ] as const) {
    await setStoreMode(account, mode);
    await button(page, PRO_MONTHLY).click();
    await expect(text(page, news)).toBeVisible();
    await expect(heading(page, 'Free')).toBeVisible();
  }

  await setStoreMode(account, 'complete');
  await button(page, PRO_MONTHLY).click();
  await expect(text(page, 'Your plan is active')).toBeVisible();
  await expect(text(page, 'Renews on')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Close')).toBeVisible();
  await expect(button(page, 'See plans')).toBeHidden();

  await changeSubscription(account, 'past_due');
  await page.goto('/plans');
  await expect(text(page, 'The payment for Pro failed')).toBeVisible();
  await expect(heading(page, 'Free')).toBeVisible();
});
