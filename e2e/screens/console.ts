import { publishDemoSea } from '../../dev/sea/demo';
import {
  clearTheSea,
  family,
  fixAt,
  minutesAgo,
  onIncident,
  personWithPhone,
  raise,
  sendAlert,
  vesselAt,
} from '../../test/support/alerts';
import { storm } from '../../test/support/storm';
import {
  breakSender,
  button,
  capture,
  createOperator,
  createPerson,
  expect,
  rpc,
  serviceClient,
  sql,
  sweep,
  test,
} from '../support';
import { endSignIn, incidentPath, pollNow, withSpeaker } from '../support/desk';
import { DESK_SCREEN } from '../support/device';

const NARROW = [
  { width: 900, height: 800 },
  { width: 420, height: 844 },
];

/** An SOS that three vessels were told of, an acknowledged report that came late, and an "I'm safe". */
async function busyMorning(language) {
  await clearTheSea();
  const operator = await createOperator({ language, display_name: 'Day watch' });
  const other = await createPerson({ vessel_name: 'Demo vessel 2' });
  const cancelled = await raise(other, { aboard: 1, fix: fixAt({ lat: 42.6, lon: -9.3 }) });
  await sendAlert(other, { ...cancelled, state: 'cancelled' });
  const report = await raise(other, {
    kind: 'report',
    target_type: 'person',
    note: 'Red jacket, holding on to a buoy, about 200 m from us.',
    raised_at: minutesAgo(21),
    fix: fixAt({ lat: 42.45, lon: -9.2 }, 21),
  });
  await onIncident(operator, 'acknowledge_incident', report, { message: 'Keep them in sight.' });

  for (const [index, [lat, lon]] of [
    [42.25, -9.12],
    [42.13, -9.26],
    [42.11, -8.93],
  ].entries()) {
    const profile = { display_name: 'Skipper', vessel_name: `Nearby ${index + 1}`, phone: '+34600000002' };
    await vesselAt({ lat, lon }, { account: await personWithPhone(profile) });
  }
  const { mariner, contact } = await family({ vessel_name: 'Demo vessel 1' });
  const sos = await raise(mariner, { aboard: 2 });
  await rpc(contact, 'open_alert', { alert_id: sos.id });
  return { operator, mariner, contact, sos };
}

test.beforeAll(() => publishDemoSea(serviceClient()));

test('an incident from arrival to closing', async ({ openConsole, language, t }) => {
  const { operator, mariner, sos } = await busyMorning(language);
  const { page } = await openConsole({ as: operator });
  const press = (key, values?) => button(page, t(key, values)).click();
  await expect(page.getByText(t('incidentLog.title'))).toBeVisible();
  await capture(page, 'waiting');
  await capture(page, 'narrow', { sizes: NARROW });

  await page.getByText(t('incident.target.person')).click();
  await capture(page, 'report');
  await page.getByText(t('handling.safe.title')).click();
  await capture(page, 'safe');

  await press('desk.goToWaiting', { name: 'Demo vessel 1' });
  await page.getByLabel(t('handling.acknowledge.toMariner')).fill('Stay with the boat.');
  const rival = await createOperator({ display_name: 'Night watch' });
  await page.route(/acknowledge_incident/, (route) =>
    onIncident(rival, 'acknowledge_incident', sos).then(() => route.continue()),
  );
  await press('handling.acknowledge.action');
  await capture(page, 'acknowledged-by-another');

  await press('handling.close.ask');
  await page.getByRole('radio', { name: t('handling.reasons.handed_over') }).click();
  await capture(page, 'close');
  await press('handling.close.action');
  await press('desk.closed.title');
  await capture(page, 'closed');
  await press('handling.reopen.ask');
  await capture(page, 'reopen');

  await rpc(mariner, 'update_profile', {
    changes: { vessel_name: 'Demo vessel whose name is about as long as a name may be' },
  });
  await page.goto(incidentPath(await raise(mariner, { follows: sos.id, fix: null, battery_pct: null })));
  await expect(page.getByText(t('incident.follows.message'))).toBeVisible();
  await capture(page, 'still-needs-help');
});

test('a drift from form to delivery', async ({ openConsole, language, t }) => {
  const { operator, contact } = await busyMorning(language);
  const { page } = await openConsole({ as: operator });
  const press = (key, values?) => button(page, t(key, values)).click();
  await press('handling.acknowledge.action');
  await expect(page.getByText(t('handling.acknowledge.yours'))).toBeVisible();
  await press('rescueDrift.run');
  await capture(page, 'drift-form');
  await press('drift.form.submit');
  await expect(page.getByText(t('rescueDrift.notShared'))).toBeVisible();
  await capture(page, 'drift');

  await press('rescueDrift.share');
  await page.getByRole('checkbox', { name: t('rescueDrift.everyone') }).click();
  await capture(page, 'share');
  await breakSender('mail', { mode: 'refuse', only: contact.email });
  await press('rescueDrift.sendTo', { count: 6 });
  await expect(button(page, t('rescueDrift.resend'))).toBeVisible();
  await capture(page, 'shared');
  await press('common.back');
  await capture(page, 'incident-with-drift');

  await page.getByTestId('chart-map').click({ position: { x: 60, y: 120 } });
  await capture(page, 'chart-click');
  await press('rescueDrift.fromHere');
  await page.getByLabel(t('drift.form.start'), { exact: true }).fill('42 05 N 8 48 O');
  await press('drift.form.submit');
  await expect(page.getByText(t('errors.drift_start_on_land'))).toBeVisible();
  await capture(page, 'drift-refused');
});

test('200 open incidents', async ({ openConsole, t }) => {
  await clearTheSea();
  await storm(188, await createOperator({ display_name: 'Night watch' }));
  await storm(12);
  const { page } = await openConsole();
  await expect(page.getByText(t('incidentLog.title'))).toBeVisible();
  await button(page, t('desk.chart.all')).click();
  await capture(page, 'storm');
  await page.getByLabel(t('desk.search.label')).fill('Nobody');
  await capture(page, 'storm-search');
});

test('the way in and out', async ({ openSignedOut, openConsole, language, t }) => {
  await clearTheSea();
  await capture((await openSignedOut({ path: '/console', viewport: DESK_SCREEN })).page, 'sign-in');
  const refused = await openConsole({ as: await createPerson({ language }) });
  await capture(refused.page, 'operators-only');

  const { page } = await openConsole({ prepare: (tab) => tab.route(/console_queue/, () => undefined) });
  await capture(page, 'loading');
  await page.unroute(/console_queue/);
  await expect(page.getByText(t('desk.open.none'))).toBeVisible();
  await capture(page, 'empty');
  await button(page, t('desk.account.title')).click();
  await capture(page, 'account');
});

test.describe(() => {
  test.use({ sweeping: false });

  test('a failing watch', async ({ openConsole, language, t }) => {
    const { operator } = await busyMorning(language);
    await sql(`update private.health set seen_at = now() - interval '4 minutes',
               state = case part when 'push' then 'unset' else 'failing' end`);
    const { page } = await openConsole({ as: operator, prepare: withSpeaker });
    await page.route(/sea_coverage/, (route) =>
      route.fulfill({ body: 'null', contentType: 'application/json' }),
    );
    await page.reload();
    await expect(page.getByText(t('desk.faults.sweep.title'))).toBeVisible();
    await capture(page, 'faults');

    await sql(`update private.health set state = 'ok'`);
    await sweep();
    await button(page, t('desk.allowSound')).click();
    await pollNow(page);
    await page.context().setOffline(true);
    await pollNow(page);
    await capture(page, 'offline');

    await page.context().setOffline(false);
    await endSignIn(page, operator);
    await expect(page.getByText(t('desk.faults.lapsed.title'))).toBeVisible();
    await capture(page, 'lapsed');
  });
});
