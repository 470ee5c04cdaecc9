import { publishDemoSea } from '../dev/sea/demo';
import { getMiddayTimeZone } from '../test/support/calendar';
import { OPEN_WATER, publishFlatSea, removeFlatSeas } from '../test/support/flat-sea';
import { ALONE, button, callFunction, createPersonOn, expect, serviceClient, test, text } from './support';
import { closeSheet, drawn, expectDrawn, loseSignal, showLayer, tapTheSea } from './support/sea';

const HOUR = 3_600_000;
const HOURS = ['00:00', '03:00', '06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
const AGE_BADGE = /^Data from .*\d\d:\d\d$/;

const timeZone = getMiddayTimeZone();

const shownTime = (page) => page.getByTestId('sea-time');

async function slideTo(page, share) {
  const slider = page.getByRole('slider', { name: 'Forecast time' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 1 + share * (width - 2), y: height / 2 } });
}

test.beforeAll(() => publishDemoSea(serviceClient()));

test('check 8: after the trial the slider offers only today, and depth is locked with an upgrade prompt', async ({
  openApp,
  t,
}) => {
  const { page, account } = await openApp({
    as: await createPersonOn('free', { time_zone: timeZone }),
    timeZone,
  });
  await showLayer(page, t, 'wind');
  await slideTo(page, 0);
  await expect(shownTime(page)).toHaveText('Today 00:00');
  await button(page, 'Play the forecast').click();
  await expect(shownTime(page)).not.toHaveText('Today 00:00');
  await slideTo(page, 1);
  await expect(shownTime(page)).toHaveText('Today 21:00');
  await expectDrawn(page, 'wind');

  await button(page, 'More days').click();
  await expect(text(page, 'Free shows today. Pro has 3 days')).toBeVisible();
  await closeSheet(page, t);

  await button(page, 'Sea layers').click();
  await expect(page.getByRole('checkbox', { name: 'Depth and contours' })).toBeDisabled();
  await expect(text(page, 'Depth and contours come with Pro and Pro+.')).toBeVisible();
  const body = { layer: 'depth', z: 9, x: 243, y: 189 };
  expect((await callFunction('sea/tile', { token: account.token, body })).status).toBe(403);
});

test('check 9: on Pro, a tap on the sea shows 3 days in 3-hour rows', async ({ openApp }) => {
  const { page } = await openApp({ as: await createPersonOn('pro', { time_zone: timeZone }), timeZone });
  await expect(page.getByTestId('chart-marker-own')).toBeInViewport();
  await tapTheSea(page);

  const tables = page.getByRole('table');
  await expect(tables).toHaveCount(3);
  await expect(tables.first()).toHaveAccessibleName('Today');
  const rows = await tables.getByRole('row').evaluateAll((all) => all.flatMap((row) => row.ariaLabel ?? []));
  expect(rows.map((row) => row.slice(0, 5))).toEqual([...HOURS, ...HOURS, ...HOURS]);
  await expect(tables.getByRole('cell')).toHaveText(Array(24 * 10).fill(/^-?\d/));
  await expect(text(page, /^Depth: \d+ m \(not for navigation\)$/)).toBeVisible();
  await expect(text(page, 'DEMO: not a forecast')).toBeVisible();

  const position = await page.getByRole('heading', { name: /^42° .* N 009° .* W$/ }).innerText();
  await button(page, 'Drift from here').click();
  await expect(page.getByRole('textbox').first()).toHaveValue(position);
});

test('check 12: with no signal a viewed layer still shows with its age, also after a restart the next day', async ({
  openApp,
  t,
}) => {
  const { page, context } = await openApp({ timeZone });
  await showLayer(page, t, 'current');
  await expectDrawn(page, 'current');
  await tapTheSea(page);
  await expect(page.getByRole('table')).toHaveCount(3);
  await closeSheet(page, t);
  await expect(text(page, AGE_BADGE)).toBeHidden();
  const viewed = {
    picture: await drawn(page, 'current'),
    hour: (await shownTime(page).innerText()).slice(-5),
  };

  await context.setOffline(true);
  await expect(text(page, AGE_BADGE)).toBeVisible();
  expect(await drawn(page, 'current')).toBe(viewed.picture);

  await loseSignal(page);
  await context.setOffline(false);
  await page.clock.setSystemTime(Date.now() + 17 * HOUR);
  await page.reload();
  await expect(text(page, AGE_BADGE)).toBeVisible();
  await expect.poll(() => drawn(page, 'current')).toBe(viewed.picture);
  // It is named for the day that it shows, and not passed off as today's.
  await expect(shownTime(page)).toHaveText(new RegExp(String.raw`^\w{3} \d+ \w{3} ${viewed.hour}$`));

  await page.mouse.click(120, 400);
  await expect(text(page, /^Saved for a point 0\.\d NM from here\.$/)).toBeVisible();
  await expect(page.getByRole('table')).toHaveCount(2);
  await closeSheet(page, t);

  await button(page, 'Settings').click();
  await expect(text(page, /^0\.[1-9] MB of 500 MB$/)).toBeVisible();
  await button(page, 'Clear').click();
  await button(page, 'Clear sea data').click();
  await expect(text(page, '0.0 MB of 500 MB')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, t('sea.notSaved'))).toBeVisible();
  expect(await drawn(page, 'current')).toBe('');
});

test(
  'a new import replaces the tiles that were kept, and the map says where there is no data',
  { tag: ALONE },
  async ({ openApp, t }) => {
    await publishFlatSea({ wind: [0, -5] });
    try {
      const { page } = await openApp({ position: OPEN_WATER, timeZone });
      await showLayer(page, t, 'wind');
      await expectDrawn(page, 'wind');
      await tapTheSea(page);
      await expect(page.getByRole('row').nth(1).getByRole('cell')).toHaveText([
        '10 · 000°',
        ...Array(9).fill('–'),
      ]);
      const [before] = (await drawn(page, 'wind')).split(',');

      await publishFlatSea({ wind: [15, 0] });
      await page.reload();
      await expect.poll(async () => (await drawn(page, 'wind')) || before).not.toContain(before);

      await showLayer(page, t, 'tide');
      await expect(text(page, 'No data for this area and time')).toBeVisible();
    } finally {
      await removeFlatSeas();
    }
  },
);
