import { readFile } from 'node:fs/promises';

import { decode } from 'fast-png';
import { GifReader } from 'omggif';

import { publishDemoSea } from '../dev/sea/demo';
import { getMiddayTimeZone, waitIfNearUtcMidnight } from '../test/support/calendar';
import { readKmz } from '../test/support/kmz';
import { SAMPLE_START_AT } from '../test/support/sample-drift';
import { shareDrift, storeDrift } from '../test/support/shares';
import {
  button,
  createOperator,
  createPerson,
  expect,
  field,
  row,
  rpc,
  serviceClient,
  sql,
  test,
  text,
  waitForMail,
} from './support';

async function download(page, kind) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, kind).click()]);
  await file.saveAs(test.info().outputPath(file.suggestedFilename()));
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** What share of these RGBA pixels is about that colour. */
function shareOf(pixels, colour) {
  let count = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    if (colour.every((value, channel) => Math.abs(pixels[at + channel] - value) < 4)) count++;
  }
  return count / (pixels.length / 4);
}

test('check 10: a 24 h drift shows as cards by date, and its KMZ has a line of 25 points', async ({
  openApp,
}) => {
  await publishDemoSea(serviceClient());
  const { page } = await openApp({ timeZone: getMiddayTimeZone() });
  await waitIfNearUtcMidnight();
  await page.getByRole('tab', { name: 'Drift' }).click();
  await button(page, 'Calculate a drift').click();

  await field(page, 'Start point').fill('42.5, -8');
  await button(page, 'Calculate').click();
  await expect(page.getByRole('alert')).toContainText('on land');
  await field(page, 'Start point').fill('42 10,84 N 9 32,31 O');
  await button(page, 'Calculate').click();

  await expect(page.getByRole('heading', { name: 'Person in water · 24 h' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await expect(page.getByRole('listitem').last()).toContainText(
    /^\w{3} \d+ \w{3} · until .*NM towards \d{3}°Ends 4/,
  );

  const kmz = await download(page, 'KMZ');
  expect(kmz.name).toMatch(/^DEMO-drift-.*\.kmz$/);
  const lines = readKmz(kmz.bytes).lines.map(({ geometry }) => geometry.coordinates);
  expect(lines.map((line) => line.length)).toEqual([25]);
  expect(lines[0][0]).toEqual([-9.5385, 42.180667]);

  await button(page, 'Back').click();
  await expect(row(page, 'Person in water · 24 h')).toContainText('DEMO');
  await button(page, 'Calculate a drift').click();
  await expect(text(page, '2 of 3 left today')).toBeVisible();
});

test('a drift that was received opens with no signal, plays, and is shared as PNG and GIF', async ({
  openApp,
}) => {
  const operator = await createOperator();
  const drift = await storeDrift(operator, { start_at: SAMPLE_START_AT });
  const { page, account } = await openApp();
  await expect(page.getByRole('tab', { name: 'Drift' })).toBeVisible();
  const fetched = page.waitForResponse('**/load_drift');
  await shareDrift(operator, drift, [account], 'Orange jacket');
  await (await fetched).finished();
  await page.getByRole('tab', { name: 'Drift' }).click();
  await expect(row(page, 'From rescue team')).toContainText('New');

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await row(page, 'Drift from the rescue team').click();
  await expect(text(page, 'From rescue team')).toBeVisible();
  await expect(text(page, 'Orange jacket')).toBeVisible();

  const [sea, land, ink] = [
    [206, 228, 243],
    [240, 235, 222],
    [12, 20, 36],
  ];
  const png = decode((await download(page, 'PNG')).bytes);
  expect(png.width).toBe(1080);
  for (const colour of [sea, land, ink]) expect(shareOf(png.data, colour)).toBeGreaterThan(0.01);

  const gif = new GifReader((await download(page, 'GIF')).bytes);
  const seaLeft = [0, 12, 24].map((frame) => {
    const pixels = new Uint8Array(gif.width * gif.height * 4);
    gif.decodeAndBlitFrameRGBA(frame, pixels);
    return shareOf(pixels, sea);
  });
  expect(gif.numFrames()).toBe(26);
  expect(seaLeft[1], 'the search area grows').toBeLessThan(seaLeft[0]);
  expect(seaLeft[2]).toBeLessThan(seaLeft[1]);

  // The opening playback has run during the downloads.
  await expect(text(page, 'Whole drift')).toBeVisible();
  await row(page, 'Thu 7 Jan').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Thu 7 Jan 23:42');
  await page.getByRole('slider').click();
  await expect(text(page, 'Thu 7 Jan 17:42')).toBeVisible();

  const state = async () =>
    (await rpc(operator, 'drift_deliveries', { drift_id: drift.id }))[0].delivery.state;
  expect(await state()).toBe('sent');
  await page.unrouteAll();
  await page.reload();
  await expect.poll(state).toBe('opened');
});

test('the mail’s link opens the drift for a Free user, who cannot calculate one, and for nobody else', async ({
  openApp,
}) => {
  const [operator, reader] = await Promise.all([createOperator(), createPerson()]);
  await sql(`update profiles set trial_ends_at = now() - interval '1 day' where id = $1`, [reader.id]);
  await shareDrift(operator, await storeDrift(operator), [reader], 'Orange jacket');
  const [link] = (await waitForMail(reader.email, ({ attachments }) => attachments.length)).text.match(
    /http\S+/,
  );

  const { page } = await openApp({ as: reader, path: link });
  await expect(text(page, 'Orange jacket')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Drift' }).click();
  await expect(row(page, 'From rescue team')).not.toContainText('New');
  await expect(text(page, 'Calculating drifts comes with Pro')).toBeVisible();
  await expect(button(page, 'Calculate a drift')).toBeHidden();

  await page.goto(`/drift/${(await storeDrift(operator)).id}`);
  await expect(text(page, 'This drift is not in your account')).toBeVisible();
});

test('the form opens on a given point, a tap moves it, and a typed one is not lost unasked', async ({
  openApp,
}) => {
  const { page } = await openApp({ path: '/new-drift?lat=41.5&lon=-10.5' });
  await expect(field(page, 'Start point')).toHaveValue('41° 30.00′ N 010° 30.00′ W');
  await page
    .getByTestId('chart-map')
    .filter({ visible: true })
    .click({ position: { x: 140, y: 70 } });
  await expect(field(page, 'Start point')).toHaveValue(/^41° 3\d\.\d\d′ N 010° 3[1-9]\.\d\d′ W$/);

  await field(page, 'Start point').fill('42 10,84 N');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Start point')).toHaveValue('42 10,84 N');
});
