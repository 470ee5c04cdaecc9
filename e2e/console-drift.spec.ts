import { strFromU8, unzipSync } from 'fflate';

import { publishDemoSea } from '../dev/sea/demo';
import { family, fixAt, raise, sendAlert } from '../test/support/alerts';
import {
  breakSender,
  button,
  createPerson,
  expect,
  mailTo,
  serviceClient,
  sql,
  test,
  waitForMail,
} from './support';
import { incidentPath, pollNow } from './support/desk';

const OFFSHORE = { lat: 41.5, lon: -10.75 };

const kmzOf = (mail) => mail.attachments.find(({ filename }) => filename?.endsWith('.kmz'));

// One worker runs this file, because each worker would publish its own copy of the demo data.
test.describe.configure({ mode: 'default' });
test.beforeAll(() => publishDemoSea(serviceClient()));

test('check 11: an operator shares a drift, and a Free user gets it in the app and by email', async ({
  openApp,
  openConsole,
}) => {
  const { mariner, pending } = await family();
  const sos = await raise(mariner, { fix: fixAt(OFFSHORE, 40) });
  const searcher = await createPerson({ display_name: 'Free searcher' });
  await sql(`update profiles set trial_ends_at = now() - interval '1 day' where id = $1`, [searcher.id]);
  const { page } = await openConsole({ path: incidentPath(sos) });
  await expect(page.getByRole('banner')).toContainText(/Sea data until .*DEMO/);

  await button(page, 'Run drift').click();
  await expect(page.getByLabel('Start point')).toHaveValue('41° 30.00′ N 010° 45.00′ W');
  await button(page, 'Calculate').click();
  await expect(page.getByText('DEMO drift: not for a real search')).toBeVisible();
  await expect(page.getByText('Not shared with anyone yet.')).toBeVisible();
  const [run] = await sql(`select start_at from drift_runs where alert_id = $1`, [sos.id]);
  expect(Math.abs(run.start_at - Date.parse(sos.fix.at))).toBeLessThan(60_000);

  const message = 'Search <north> of the line & report on 16';
  await button(page, 'Share drift').click();
  await button(page, 'Send').click();
  await expect(page.getByText('Choose at least one person.')).toBeVisible();
  await page.getByRole('checkbox', { name: pending }).click();
  await page.getByLabel('Find a user').fill(searcher.email.toUpperCase());
  await page.getByRole('checkbox', { name: 'Free searcher' }).click();
  await page.getByLabel('Find a user').clear();
  await expect(page.getByRole('checkbox', { name: 'Free searcher' })).toBeChecked();
  await page.getByLabel('Message (optional)').fill(message);
  await button(page, 'Send to 2 people').dblclick();
  await expect(page.getByRole('group', { name: 'Free searcher' })).toContainText('Email sent');
  await expect(page.getByRole('group', { name: pending })).toContainText('Email sent');

  const mail = await waitForMail(searcher.email, kmzOf);
  expect(mail.subject).toContain('DEMO');
  expect(mail.text).toContain(message);
  expect(mail.html).toContain('Search &lt;north&gt; of the line &amp; report on 16');
  expect(mail.attachments.filter(({ contentType, cid }) => contentType === 'image/png' && cid)).toHaveLength(
    1,
  );
  const line = await page.evaluate(
    (kml) =>
      new DOMParser().parseFromString(kml, 'text/xml').querySelector('LineString coordinates').textContent,
    strFromU8(unzipSync(kmzOf(mail).content)['doc.kml']),
  );
  const points = line.trim().split(/\s+/);
  expect(points).toHaveLength(25);
  expect(points[0].split(',', 2).map(Number)).toEqual([OFFSHORE.lon, OFFSHORE.lat]);

  const { page: phone } = await openApp({ as: searcher });
  await phone.getByRole('tab', { name: 'Drift' }).click();
  await phone.getByRole('button', { name: /from rescue team/i }).click();
  await expect(phone.getByText(message).filter({ visible: true })).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByText('Test operator shared a drift with 2 people')).toHaveCount(1);
  await expect(page.getByRole('group', { name: 'Free searcher' })).toContainText('opened');
  for (const address of [searcher.email, pending])
    expect((await mailTo(address)).filter(kmzOf)).toHaveLength(1);
});

test('a drift starts from a click or typed coordinates, and a refusal says why', async ({
  openConsole,
  t,
}) => {
  const sos = await raise(await createPerson(), { fix: fixAt({ lat: 44, lon: -12 }) });
  const { page, account } = await openConsole({ path: incidentPath(sos) });
  const start = page.getByLabel('Start point');
  const chart = page.getByTestId('chart-map');
  await expect(page.getByText('Timeline')).toBeVisible();

  await chart.click({ position: { x: 120, y: 200 } });
  await button(page, 'Drift from here').click();
  await expect(start).toHaveValue(/^44° .* N 012° .* W$/);
  await chart.click({ position: { x: 480, y: 540 } });
  await expect(start).toHaveValue(/^43° .* N 011° .* W$/);

  for (const [typed, refusal] of [
    ['42.5, -8', 'drift_start_on_land'],
    [`50°10.84'S 120°2.31'W`, 'drift_no_current'],
  ]) {
    await start.fill(typed);
    await expect(page.getByTestId('chart-marker-point')).toBeInViewport();
    await button(page, 'Calculate').click();
    await expect(page.getByText(t(`errors.${refusal}`))).toBeVisible();
  }

  await start.fill('42 10,84 N 9 32,31 O');
  await page.getByRole('radio', { name: 'Life raft' }).click();
  await button(page, 'Calculate').click();
  await button(page, 'Change').click();
  await page.getByRole('radio', { name: '6 h' }).click();
  await button(page, 'Calculate').click();
  await expect(page.getByRole('region', { name: 'Life raft · 6 h' })).toContainText(
    '42° 10.84′ N 009° 32.31′ W',
  );
  for (const kind of ['PNG', 'KMZ']) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, kind).click()]);
    expect(file.suggestedFilename()).toContain(`.${kind.toLowerCase()}`);
  }
  const runs = await sql(`select hours, alert_id from drift_runs where owner_id = $1 order by created_at`, [
    account.id,
  ]);
  expect(runs).toEqual([
    { hours: 24, alert_id: null },
    { hours: 6, alert_id: null },
  ]);
});

test('a refused email shows its reason, and goes when it is resent', async ({ openConsole }) => {
  const { mariner, contact } = await family();
  const { page } = await openConsole({ path: incidentPath(await raise(mariner, { fix: fixAt(OFFSHORE) })) });
  const mend = await breakSender('mail', { mode: 'refuse', only: contact.email });

  await button(page, 'Run drift').click();
  await button(page, 'Calculate').click();
  await button(page, 'Share drift').click();
  await page.getByRole('checkbox', { name: 'All of them' }).click();
  await button(page, 'Send to 3 people').click();
  await expect(page.getByRole('group').filter({ hasText: '@' }).first()).toContainText('Email failed');
  const row = page.getByRole('group', { name: 'Test contact' });
  await expect(row).toContainText('The mail server refused this address.');

  await mend();
  await button(page, 'Resend').click();
  await expect(row).toContainText('Push and email sent');
  await expect(button(page, 'Resend')).toBeHidden();
  expect((await mailTo(contact.email)).filter(kmzOf)).toHaveLength(1);
});

test('the share form shows that the mariner has cancelled the SOS', async ({ openConsole }) => {
  const mariner = await createPerson();
  const sos = await raise(mariner, { fix: fixAt(OFFSHORE) });
  const { page } = await openConsole({ path: incidentPath(sos) });
  await button(page, 'Run drift').click();
  await button(page, 'Calculate').click();
  await button(page, 'Share drift').click();

  await sendAlert(mariner, { ...sos, state: 'cancelled' });
  await pollNow(page);
  await expect(page.getByRole('region', { name: 'Share drift' })).toContainText('Says “I’m safe”');
});
