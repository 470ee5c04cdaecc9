import { family, northOf, SPOT } from '../test/support/alerts';
import { ageTrip, passage, setSail } from '../test/support/watch';
import { button, expect, row, sweep, test, text, waitForMail } from './support';

/** Starts a trip and runs the sweep 11 minutes after its last fix. */
async function createSilentTrip() {
  const { mariner, contact } = await family();
  const fixes = passage(90, 60);
  const trip = await setSail(mariner, [contact.email], { started_at: fixes[0].at });
  await trip.report(fixes);
  await ageTrip(trip, '11 minutes');
  await sweep();
  return { contact, trip };
}

/** Advances the page's clock by one poll interval at a time until `locator` is visible. */
async function pollUntilVisible(locator) {
  await expect(async () => {
    await locator.page().clock.fastForward(10_000);
    await expect(locator).toBeVisible({ timeout: 3000 });
  }).toPass();
}

test('check 6: the link in a silence mail opens the track at the last position', async ({ openApp, t }) => {
  const { contact } = await createSilentTrip();
  const mail = await waitForMail(contact.email);
  const { page } = await openApp({ as: contact, path: /\/track\/\S+/.exec(mail.text)[0] });

  await expect(text(page, /42° 10.84′ N\s009° 02.31′ W/)).toBeVisible();
  await expect(text(page, t('family.why.silent'))).toBeVisible();
});

test('a recovery replaces the silence banner until the track is opened', async ({ openApp, t }) => {
  const { contact, trip } = await createSilentTrip();
  const { page } = await openApp({ as: contact, prepare: (page) => page.clock.install() });
  await expect(row(page, 'No signal from Test mariner')).toBeVisible();

  await trip.report([{ ...northOf(SPOT, 1), battery_pct: 37 }]);
  await sweep();
  const recoveryBanner = row(page, 'Test mariner has signal again');
  await pollUntilVisible(recoveryBanner);
  await recoveryBanner.click();
  await expect(text(page, /42° 11.84′ N/)).toBeVisible();
  await expect(text(page, 'Battery 37%')).toBeVisible();

  await button(page, t('common.back')).click();
  await expect(button(page, t('trip.start'))).toBeVisible();
  await expect(recoveryBanner).toBeHidden();
});
