import {
  button,
  capture,
  clearTheSea,
  createOperator,
  createPerson,
  expect,
  linkContact,
  registerPhone,
  rpc,
  sql,
  sweep,
  test,
  text,
  uniqueEmail,
} from '../support';
import {
  alertsOf,
  heading,
  holdImSafe,
  lapseSignIn,
  openTestSos,
  putToSea,
  raiseFrom,
  sendSosNow,
} from '../support/sos';

const SPOT = { lat: 42.180667, lon: -9.0385 };
const profile = { display_name: 'Demo mariner', vessel_name: 'Gaivota', phone: '+34600000001' };

test.beforeEach(() => clearTheSea());

test('countdown and emergency', async ({ openApp, t }) => {
  const { page, context, account } = await openApp({ profile, position: SPOT });
  const [family, vessel, operator] = await Promise.all([
    createPerson({ display_name: 'Demo family' }),
    createPerson(),
    createOperator({ display_name: 'Demo operator' }),
  ]);
  await linkContact(account, family);
  await Promise.all([registerPhone(family), registerPhone(vessel), putToSea(vessel, SPOT)]);
  const reach = async (state: string) => {
    await expect(heading(page, t(`sos.title.${state}`))).toBeVisible();
    await capture(page, state);
  };

  await button(page, t('sos.button')).click();
  await context.setOffline(true);
  await capture(page, 'countdown');
  await reach('queued');
  await button(page, t('mayday.title')).click();
  await capture(page, 'mayday');
  await button(page, t('common.back')).click();
  await button(page, t('common.back')).click();
  await capture(page, 'banner');
  await button(page, t('sos.button')).click();
  await context.setOffline(false);
  await reach('sent');

  const [{ id: alert_id }] = await alertsOf(account);
  await sql(
    `update alerts set waiting_since = now() - interval '3 minutes', escalated_at = escalated_at - interval '3 minutes' where id = $1`,
    [alert_id],
  );
  await sweep();
  await expect(text(page, t('progress.unanswered'))).toBeVisible();
  await capture(page, 'unanswered');
  await rpc(family, 'open_alert', { alert_id });
  await rpc(operator, 'acknowledge_incident', {
    alert_id,
    message: 'Lifeboat leaving Baiona. Stay with the boat.',
  });
  await reach('acknowledged');
  await rpc(operator, 'close_incident', { alert_id, reason: 'handed_over' });
  await reach('closed');

  await button(page, t('sos.stillNeedHelp')).click();
  await expect(heading(page, t('sos.title.sent'))).toBeVisible();
  await context.setOffline(true);
  await holdImSafe(page, t);
  await reach('cancelling');
  await context.setOffline(false);
  await reach('cancelled');
});

test('an emergency with no position', async ({ openApp, t }) => {
  const { page } = await openApp({ position: null, batteryPct: null });
  await sendSosNow(page, t);
  await expect(text(page, t('sos.told.noContacts'))).toBeVisible();
  await capture(page, 'no-position');
  await button(page, t('common.back')).click();
  await capture(page, 'in-onboarding');
});

test('an emergency with an old position and a lapsed sign-in', async ({ openApp, t }) => {
  const { page, account } = await openApp();
  await lapseSignIn(page, account);
  await sendSosNow(page, t);
  await expect(text(page, t('sos.waiting.signIn'))).toBeVisible();
  await capture(page, 'lapsed');
});

test('test SOS', async ({ openApp, t }) => {
  const { page, context, account } = await openApp({ profile, position: SPOT });
  const family = await createPerson({ display_name: 'Demo family' });
  await linkContact(account, family);
  await Promise.all([registerPhone(family), rpc(account, 'invite_contact', { email: uniqueEmail('crew') })]);

  await openTestSos(page, t);
  await capture(page, 'test-intro');
  await context.setOffline(true);
  await button(page, t('testSos.intro.start')).click();
  await capture(page, 'test-countdown');
  await expect(heading(page, t('testSos.verdict.queued'))).toBeVisible();
  await capture(page, 'test-queued');
  await context.setOffline(false);
  await expect(text(page, t('delivery.bothSent'))).toBeVisible();
  await capture(page, 'test-result');
});

test('report', async ({ openApp, t }) => {
  const { page, context, account } = await openApp({ position: SPOT });
  for (let sent = 0; sent < 20; sent++)
    await raiseFrom(account, SPOT, { kind: 'report', target_type: 'person' });
  const reach = async (state: string) => {
    await expect(heading(page, t(`report.title.${state}`))).toBeVisible();
    await capture(page, `report-${state}`);
  };

  await button(page, t('report.name')).click();
  await page.getByLabel(t('report.note')).fill('Swimmer waving, red cap');
  await capture(page, 'report-form');
  await context.setOffline(true);
  await button(page, t('report.send')).click();
  await reach('queued');
  await context.setOffline(false);
  await reach('failed');
  await sql('delete from alerts where user_id = $1', [account.id]);
  await button(page, t('common.retry')).click();
  await reach('sent');
});

test('incoming alerts', async ({ openApp, t }) => {
  const { page, account } = await openApp({ position: { lat: 42.15, lon: -8.93 } });
  const [mariner, stranger] = await Promise.all([
    createPerson(profile),
    createPerson({ vessel_name: 'Arroaz' }),
  ]);
  await linkContact(mariner, account);
  const name = profile.display_name;
  const receive = async (title: string) => {
    await expect(heading(page, t(`inbox.title.${title}`, { name }))).toBeVisible();
    await capture(page, `incoming-${title}`);
    await button(page, t('common.back')).click();
  };

  await raiseFrom(mariner, SPOT, { kind: 'test' });
  await receive('test');
  const id = await raiseFrom(mariner, SPOT, { aboard: 3 });
  await receive('contact');
  await putToSea(account, SPOT);
  await raiseFrom(stranger, SPOT, { aboard: 2 });
  await receive('nearby');
  await raiseFrom(stranger, SPOT, { kind: 'report', target_type: 'person', note: 'Swimmer waving, red cap' });
  await receive('person');

  await raiseFrom(mariner, SPOT, { id, state: 'cancelled' });
  const ending = page.getByRole('button', { name: t('inbox.title.safe', { name }) });
  await expect(ending).toBeVisible();
  await capture(page, 'incoming-banners');
  await ending.click();
  await receive('safe');
  await page.goto(`/alert/${account.id}`);
  await expect(heading(page, t('inbox.missing.title'))).toBeVisible();
  await capture(page, 'incoming-missing');
});
