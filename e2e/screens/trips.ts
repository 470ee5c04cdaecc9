import { publishDemoSea } from '../../dev/sea/demo';
import { ageTrip, setSail } from '../../test/support/watch';
import {
  button,
  capture,
  createPerson,
  field,
  linkContact,
  rpc,
  serviceClient,
  sql,
  test,
  text,
  uniqueEmail,
} from '../support';
import { closeSheet, expectDrawn, showLayer } from '../support/sea';
import { holdStop, installFakeClock, OFF_NAZARE, tripBanner } from '../support/trips';

test.beforeAll(() => publishDemoSea(serviceClient()));

test('with no contact and no location', async ({ openApp, t }) => {
  const { page } = await openApp({ position: null });
  await button(page, t('onboarding.later')).click();
  await button(page, t('trip.start')).waitFor();
  await capture(page, 'ashore');
  await button(page, t('trip.start')).click();
  await text(page, t('trip.blocked.title')).waitFor();
  await capture(page, 'blocked');
});

test('from start to stop', async ({ openApp, t, language }) => {
  const mariner = await createPerson({ language, default_interval_s: 300 });
  await linkContact(mariner, await createPerson({ display_name: 'Test contact' }));
  await rpc(mariner, 'invite_contact', { email: uniqueEmail('invited') });
  const { page, context, moveTo } = await openApp({
    as: mariner,
    position: OFF_NAZARE,
    prepare: installFakeClock,
  });
  await button(page, t('trip.start')).click();
  await field(page, t('trip.aboard')).waitFor();
  await capture(page, 'start');
  await field(page, t('trip.returnAt')).fill('1/1/2020 10:00');
  await field(page, t('trip.aboard')).fill('0');
  for (const contact of await page.getByRole('checkbox').all()) await contact.click();
  await button(page, t('trip.start')).click();
  await capture(page, 'start-refused');

  await page.getByRole('checkbox').first().click();
  await field(page, t('trip.returnAt')).fill(new Date(Date.now() + 2 * 3_600_000).toISOString());
  await field(page, t('trip.aboard')).fill('3');
  await button(page, t('trip.start')).click();
  for (const leg of [1, 2, 3]) {
    await text(page, t('trip.sent', { age: '' })).waitFor();
    await moveTo({ lat: OFF_NAZARE.lat - 0.004 * leg ** 2, lon: OFF_NAZARE.lon - 0.02 * leg });
    await Promise.all([page.waitForResponse(/report_trip/), page.clock.fastForward('05:00')]);
  }
  await capture(page, 'under-way');
  await tripBanner(page, t).click();
  await capture(page, 'details');
  await button(page, t('trip.sheet.otherTime')).click();
  await capture(page, 'return-time');
  await button(page, t('common.cancel')).click();
  await closeSheet(page, t);

  await sql(`update contact_links set status = 'revoked' where mariner_id = $1`, [mariner.id]);
  const watchedMariner = await createPerson({ display_name: 'Weekend sailor' });
  await linkContact(watchedMariner, mariner);
  await ageTrip(await setSail(watchedMariner, [mariner.email]), '11 minutes');
  await page.reload();
  await showLayer(page, t, 'wind');
  await expectDrawn(page, 'wind');
  await context.setOffline(true);
  await page.clock.fastForward('02:00:00');
  await text(page, t('trip.waiting', { count: 1 })).waitFor();
  await capture(page, 'crowded');
  await tripBanner(page, t).click();
  await capture(page, 'due');
  await closeSheet(page, t);
  await holdStop(page, t);
  await capture(page, 'ended-offline');

  await sql(`update trips set user_id = $2 where user_id = $1`, [mariner.id, (await createPerson()).id]);
  await context.setOffline(false);
  await text(page, t('trip.ended.refused')).waitFor();
  await capture(page, 'refused');

  // A trial click fails if the sea panel or a banner covers the button.
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, t('common.retry')).click({ trial: true });
  await button(page, t('report.name')).click({ trial: true });
});
