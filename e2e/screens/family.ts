import { randomUUID } from 'node:crypto';

import { minutesAgo, raise, sendAlert } from '../../test/support/alerts';
import { ageTrip, passage, setSail } from '../../test/support/watch';
import { button, capture, createPerson, linkContact, row, sweep, test, text, waitForMail } from '../support';

test('the Family tab, tracks and the silence mail', async ({ openApp, t }) => {
  const { page, context, account } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.family') }).click();
  await text(page, t('family.empty.title')).waitFor();
  await capture(page, 'empty');

  async function startWatchedTrip(display_name: string, vessel_name: string, plan = {}) {
    const mariner = await createPerson({ display_name, vessel_name, phone: '+34600000001' });
    await linkContact(mariner, account);
    const fixes = passage(120, 60);
    const trip = await setSail(mariner, [account.email], { started_at: fixes[0].at, ...plan });
    await trip.report(fixes);
    return { mariner, trip };
  }
  const active = await startWatchedTrip('Test mariner', 'Gaivota', { expected_return_at: minutesAgo(-180) });
  await startWatchedTrip('Weekend sailor', 'Brisa', { ended_at: minutesAgo(0) });
  const silent = await startWatchedTrip('Skipper with a rather long name', 'Estrela do Norte', {
    expected_return_at: minutesAgo(0),
  });
  await ageTrip(silent.trip, '45 minutes');
  await sweep();
  await row(page, t('family.state.silent', { time: '' }))
    .first()
    .waitFor();
  await capture(page, 'list');

  async function captureTrack(vessel: string, name: string) {
    await row(page, vessel).click();
    await text(page, t('inbox.position')).waitFor();
    await capture(page, name);
    await button(page, t('common.back')).click();
  }
  await captureTrack('Gaivota', 'at-sea');
  await captureTrack('Estrela', 'silent');
  await captureTrack('Brisa', 'ended');

  const sos = await raise(active.mariner);
  await button(page, t('inbox.seen')).click();
  await button(page, t('common.back')).click();
  await captureTrack('Gaivota', 'sos');
  await context.setOffline(true);
  await page.getByRole('alert').getByText(t('progress.stale').split('.')[0]).waitFor();
  await capture(page, 'offline');
  await context.setOffline(false);

  await page.goto(`/track/${randomUUID()}`);
  await text(page, t('family.missing.title')).waitFor();
  await capture(page, 'missing');

  const mail = await waitForMail(account.email, ({ text }) => text.includes('/track/'));
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await capture(page, 'mail', { sizes: [{ width: 390, height: 1200 }] });

  // An open SOS would alert the vessels of later tests.
  await sendAlert(active.mariner, { ...sos, state: 'cancelled' });
});
