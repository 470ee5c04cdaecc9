import { button, createPerson, expect, field, linkContact, sql, test, text } from './support';
import { loseSignal } from './support/sea';
import { holdStop, installFakeClock, OFF_NAZARE, tripBanner } from './support/trips';

const readTripRow = async (account) => (await sql('select * from trips where user_id = $1', [account.id]))[0];

test('the form rejects invalid input, then starts a trip with a new contact', async ({ openApp, t }) => {
  const contact = await createPerson();
  const { page, account } = await openApp({ position: OFF_NAZARE });
  await button(page, t('settings.title')).click();
  const intervalChip = page.getByRole('radio', { name: '15 min' });
  await intervalChip.click();
  await expect(intervalChip).toBeChecked();
  await button(page, t('common.back')).click();

  await button(page, t('trip.start')).click();
  await field(page, t('trip.aboard')).fill('2,5');
  await field(page, t('trip.returnAt')).fill('yesterday 18:00');
  await button(page, t('trip.start')).click();
  await expect(text(page, t('trip.chooseContact'))).toBeVisible();
  await expect(text(page, t('trip.aboardInvalid', { limit: 999 }))).toBeVisible();
  await expect(text(page, t('trip.returnInvalid', { days: 90 }))).toBeVisible();

  await field(page, t('contacts.email')).fill(contact.email);
  await button(page, t('contacts.invite')).click();
  await expect(page.getByRole('checkbox', { name: contact.email })).toBeChecked();
  await field(page, t('trip.aboard')).fill(' 3 People ');
  await field(page, t('trip.returnAt')).fill('Tomorrow 6 pm');
  await button(page, t('trip.start')).click();

  await expect(tripBanner(page, t)).toContainText(t('trip.browser.title'));
  await expect
    .poll(() => readTripRow(account))
    .toMatchObject({
      interval_s: 900,
      aboard: 3,
      contact_ids: [expect.any(String)],
      expected_return_at: expect.any(Date),
    });
});

test('a trip started offline survives a reload, and uploads through to its end', async ({ openApp, t }) => {
  const mariner = await createPerson({ default_interval_s: 900 });
  await linkContact(mariner, await createPerson());
  const { page, context, moveTo } = await openApp({
    as: mariner,
    position: OFF_NAZARE,
    prepare: installFakeClock,
  });
  const banner = tripBanner(page, t);
  await button(page, t('trip.start')).click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  const restoreNetwork = await loseSignal(page);
  await button(page, t('trip.start')).click();
  await expect(banner).toContainText(`${t('trip.unseen')} · ${t('trip.waiting', { count: 1 })}`);

  await moveTo({ ...OFF_NAZARE, lat: 39.65 });
  await page.clock.setSystemTime(Date.now() + 15 * 60_000);
  await page.reload();
  await expect(banner).toContainText(t('trip.waiting', { count: 2 }));

  // Toggling offline mode fires the browser's `online` event, which flushes the outbox.
  await context.setOffline(true);
  await restoreNetwork();
  await context.setOffline(false);
  await expect(banner).toContainText(t('trip.sent', { age: '' }));
  await holdStop(page, t);
  await expect
    .poll(() => readTripRow(mariner))
    .toMatchObject({ state: 'ended', last_lat: 39.65, last_battery_pct: 64, distance_m: 5560 });
});
