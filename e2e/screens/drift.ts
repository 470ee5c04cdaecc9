import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { publishDemoSea } from '../../dev/sea/demo';
import { strandedDrift } from '../../test/support/sample-drift';
import { shareDrift, storeDrift } from '../../test/support/shares';
import { PROJECT_ROOT } from '../../tools/command-line';
import {
  button,
  callFunction,
  capture,
  createOperator,
  createPerson,
  expect,
  field,
  row,
  serviceClient,
  sql,
  test,
  text,
  waitForMail,
} from '../support';

const MESSAGE = 'Two people in orange lifejackets. Search north of the line and report on VHF 16.';
const SHORTENED = { mayTruncate: /Two people/ };
/** Phone widths, tall enough for the whole email. */
const EMAIL_VIEWPORTS = [390, 320].map((width) => ({ width, height: 3600 }));

test('own drifts', async ({ openApp, t, language }) => {
  await publishDemoSea(serviceClient());
  const { page, account } = await openApp({ path: '/drifts' });
  await expect(text(page, t('drift.list.emptyTitle'))).toBeVisible();
  await capture(page, 'empty');

  await button(page, t('drift.calculate')).click();
  await field(page, t('drift.form.startAt')).fill('31/2 10:00');
  await field(page, t('drift.form.hours')).fill('100');
  await button(page, t('drift.form.submit')).click();
  await capture(page, 'form-errors');

  await page.goto('/new-drift?lat=42.18&lon=-9.04');
  await expect(button(page, t('drift.form.submit'))).toBeVisible();
  await capture(page, 'form');
  await button(page, t('drift.form.submit')).click();
  await expect(text(page, t('drift.detail.whole'))).toBeVisible();
  await capture(page, 'own');
  await button(page, t('drift.detail.now')).click();
  await capture(page, 'now');
  for (const kind of ['png', 'gif']) {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page, kind.toUpperCase()).click(),
    ]);
    await file.saveAs(join(PROJECT_ROOT, 'screens', language, `drift-shared.${kind}`));
  }

  await storeDrift(account, { object_type: 'debris' });
  await storeDrift(account, { object_type: 'boat', hours: 72 });
  await page.goto('/drifts');
  await expect(row(page, '72 h')).toBeVisible();
  await capture(page, 'limit');

  await page.goto(`/drift/${randomUUID()}`);
  await expect(text(page, t('drift.detail.goneTitle'))).toBeVisible();
  await capture(page, 'not-yours');
});

test('drifts from the rescue team', async ({ openApp, t, language }) => {
  const [operator, reader] = await Promise.all([createOperator(), createPerson({ language })]);
  await sql(`update profiles set trial_ends_at = now() - interval '1 day' where id = $1`, [reader.id]);
  await shareDrift(
    operator,
    await storeDrift(operator, { object_type: 'raft' }, strandedDrift),
    [reader],
    MESSAGE,
  );
  const { page } = await openApp({ as: reader, path: '/drifts' });
  await expect(row(page, t('drift.arrived'))).toBeVisible();
  await capture(page, 'arrived', SHORTENED);

  await row(page, t('drift.arrived')).click();
  await expect(text(page, t('drift.detail.whole'))).toBeVisible();
  await capture(page, 'received');

  await row(page, t('drift.areaGoesOn')).click();
  await page.getByRole('slider').evaluate((slider) => slider.scrollIntoView());
  await capture(page, 'past-landfall');
  await text(page, 'Sample wind').scrollIntoViewIfNeeded();
  await capture(page, 'facts');

  // Each frame waits on a timer, so slow timers keep the GIF in the making.
  await page.evaluate(`{
    const later = setTimeout;
    window.setTimeout = (work, ms, ...rest) => later(work, ms === 0 ? 500 : ms, ...rest);
  }`);
  await button(page, 'GIF').click();
  await expect(page.getByRole('progressbar')).toContainText(/\d\d%/);
  await capture(page, 'making-gif');

  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/drifts');
  await expect(text(page, t('drift.list.unchecked'))).toBeVisible();
  await capture(page, 'offline', SHORTENED);
  await page.goto(`/drift/${randomUUID()}`);
  await expect(text(page, t('drift.detail.notHere'))).toBeVisible();
  await capture(page, 'not-here');
});

test('the email at phone width', async ({ page, language }) => {
  await publishDemoSea(serviceClient());
  const [operator, recipient] = await Promise.all([
    createOperator(),
    createPerson({ language, time_zone: 'Europe/Madrid' }),
  ]);
  const request = {
    id: randomUUID(),
    start_lat: 42.18,
    start_lon: -9.04,
    start_at: new Date().toISOString(),
    object_type: 'raft',
    hours: 24,
  };
  await callFunction('drift', { token: operator.token, body: request });
  await shareDrift(operator, request, [recipient], MESSAGE);
  const mail = await waitForMail(recipient.email, ({ attachments }) => attachments.length > 0);

  const picture = mail.attachments.find(({ cid }) => cid);
  const pictureUri = `data:image/png;base64,${picture.content.toString('base64')}`;
  await page.setContent(mail.html.replace(`cid:${picture.cid}`, pictureUri));
  await capture(page, 'email', { sizes: EMAIL_VIEWPORTS });
});
