import { addPastTrips, addTrack, addWaypoints, everyDay } from '../dev/stack/logbook';
import { button, createPersonOn, expect, field, OFF_VIGO, row, sql, test, text } from './support';
import { openSection, saveWaypointAs, tab } from './support/logbook';
import { loseSignal, tapTheSea } from './support/sea';

test.use({ sweeping: false });

const waypointsOf = ({ id }) =>
  sql('select name, lat, lon from waypoints where user_id = $1 and name is not null order by name', [id]);

test('check 1: a new account is on the Pro trial with 14 days left, and may add a waypoint', async ({
  openApp,
  t,
}) => {
  const { page, account } = await openApp();
  await button(page, t('settings.title')).click();
  await row(page, t('plans.title')).click();
  await expect(page.getByRole('heading', { name: 'Pro trial' })).toBeVisible();
  await expect(text(page, '14 days left')).toBeVisible();
  await button(page, t('common.back')).click();
  await button(page, t('common.back')).click();

  await openSection(page, t, 'waypoints');
  await button(page, t('waypoints.add')).click();
  await row(page, t('coordinates.useOwn')).click();
  await saveWaypointAs(page, t, 'Reef');
  await expect(row(page, 'Reef')).toHaveText('Reef42° 12.00′ N 009° 03.00′ W');
  expect(await waypointsOf(account)).toEqual([{ name: 'Reef', ...OFF_VIGO }]);
  expect(await sql('select plan from profiles where id = $1', [account.id])).toEqual([{ plan: 'free' }]);
});

test('a new phone fills its logbook, which then works with no signal', async ({ openApp, t }) => {
  const account = await createPersonOn('pro_plus');
  const trips = await addPastTrips(account, everyDay(45));
  await sql('update trips set distance_m = 77 * 1852 where id = $1', [trips.at(-1)]);
  await Promise.all([addTrack(trips[0], 50), addWaypoints(account, 2)]);
  const { page } = await openApp({ as: account });
  await expect(button(page, 'Mark 2')).toBeVisible();
  await tab(page, t, 'logbook').click();
  await row(page, '20.0 NM · 6 h').first().click();
  await expect(page.getByTestId('chart-marker-end')).toBeVisible();

  const regainSignal = await loseSignal(page);
  await page.goto('/');
  await tab(page, t, 'logbook').click();
  await expect(text(page, t('logbook.unchecked'))).toBeVisible();
  await row(page, '20.0 NM · 6 h').first().click();
  await expect(page.getByTestId('chart-marker-end')).toBeVisible();
  await button(page, t('common.back')).click();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(row(page, '77.0 NM')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await tab(page, t, 'map').click();
  await button(page, 'Mark 2').click();
  await row(page, t('waypoints.remove.action')).click();
  await button(page, t('common.delete')).click();
  await button(page, 'Mark 1').click();
  await row(page, t('waypoints.edit')).click();
  await field(page, t('coordinates.label')).fill('42 18,0n 9 3w');
  await saveWaypointAs(page, t, 'Bank');
  await button(page, t('waypoints.navigate')).click();
  await expect(button(page, t('waypoints.passage.stop'))).toBeVisible();
  await expect(text(page, '6.0 NM')).toBeVisible();
  await tapTheSea(page);
  await button(page, t('waypoints.addHere')).click();
  await saveWaypointAs(page, t, 'Wreck');
  await expect(button(page, 'Wreck')).toBeVisible();

  await regainSignal();
  await page.reload();
  await expect
    .poll(() => waypointsOf(account))
    .toMatchObject([{ name: 'Bank', lat: 42.3, lon: -9.05 }, { name: 'Wreck' }]);
  await expect(text(page, '6.0 NM')).toBeVisible();
});
