import { getMiddayTimeZone } from '../test/support/calendar';
import {
  ALONE,
  button,
  clearTheSea,
  createLogin,
  createOperator,
  createPerson,
  expect,
  field,
  linkContact,
  mailTo,
  pushesTo,
  registerPhone,
  rpc,
  signInCode,
  signInOnScreen,
  test,
  text,
  uniqueEmail,
  waitForMail,
  waitForPush,
} from './support';
import {
  alertsOf,
  heading,
  holdImSafe,
  lapseSignIn,
  openTestSos,
  putToSea,
  raiseFrom,
  sendSosNow,
} from './support/sos';

// Tests with a nearby vessel each have their own water, out of range of the others' alerts.
const OFF_FINISTERRE = { lat: 42.9, lon: -9.5 };
const OFF_CORUNA = { lat: 43.6, lon: -8.6 };
const OFF_GIJON = { lat: 43.8, lon: -5.6 };

test('check 2: at zero the SOS is sent, and the contact gets a push with position, time and battery', async ({
  openApp,
}) => {
  const { page, account } = await openApp();
  const contact = await createPerson();
  await linkContact(account, contact);
  const phone = await registerPhone(contact);

  await button(page, 'SOS').click();
  await expect(page.getByRole('timer')).toHaveText(/^1[0-7]$/);
  expect(await alertsOf(account)).toEqual([]);
  await expect(heading(page, 'SOS sent')).toBeVisible();

  const [alert] = await alertsOf(account);
  expect(alert).toMatchObject({ kind: 'sos', state: 'sent' });
  const push = await waitForPush(phone, ({ data }) => data.body.alert?.id === alert.id);
  expect(push.message).toContain('42° 12.00′ N 009° 03.00′ W');
  expect(push.message).toMatch(/\d\d:\d\d/);
  expect(push.message).toContain('64%');
  expect(Date.parse(push.data.body.alert.raised_at)).toBe(alert.raised_at.getTime());
  await expect(text(page, 'Push and email sent')).toBeVisible();
});

test('check 3: a cancelled countdown sends nothing, even past its deadline', async ({ openApp }) => {
  const { page, account } = await openApp({ prepare: (fresh) => fresh.clock.install() });
  const posted: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/alerts')) posted.push(request.url());
  });

  await button(page, 'SOS').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'SOS')).toBeVisible();
  await page.clock.runFor(25_000);
  await button(page, 'SOS').click();
  await expect(page.getByRole('timer')).toBeVisible();
  expect(posted).toEqual([]);
  expect(await alertsOf(account)).toEqual([]);

  // The same watch does see an SOS that is sent.
  await button(page, 'Send now').click();
  await expect(heading(page, 'SOS sent')).toBeVisible();
  expect(posted).not.toEqual([]);
  expect(await alertsOf(account)).toHaveLength(1);
});

test('check 4: with no network the SOS shows as queued, then goes within 30 s, once', async ({
  openApp,
  t,
}) => {
  const { page, context, account } = await openApp();
  await expect(button(page, 'SOS')).toBeVisible();
  await context.setOffline(true);
  await sendSosNow(page, t);
  await expect(heading(page, 'SOS not sent yet')).toBeVisible();
  await expect(text(page, /No signal\..*Next try in \d+\ss/)).toBeVisible();
  expect(await alertsOf(account)).toEqual([]);

  await context.setOffline(false);
  await expect(heading(page, 'SOS sent')).toBeVisible({ timeout: 30_000 });
  expect(await alertsOf(account)).toMatchObject([{ kind: 'sos', state: 'sent' }]);
});

test('check 5: a test reaches contacts marked TEST, and neither the console nor a vessel', async ({
  openApp,
  openConsole,
  t,
}) => {
  const [mariner, contact, desk, vessel] = await Promise.all([
    openApp({ position: OFF_CORUNA, profile: { display_name: 'Testing mariner' } }),
    openApp(),
    openConsole(),
    createPerson({ display_name: 'Witness skipper' }),
  ]);
  await linkContact(mariner.account, contact.account);
  await putToSea(vessel, OFF_CORUNA);
  const [contactPhone, vesselPhone] = await Promise.all([
    registerPhone(contact.account),
    registerPhone(vessel),
  ]);

  await openTestSos(mariner.page, t);
  await button(mariner.page, 'Start the test').click();
  await expect(heading(mariner.page, 'Sending TEST in')).toBeVisible();
  await button(mariner.page, 'Send now').click();

  await waitForPush(contactPhone, ({ title }) => title.includes('TEST'));
  await waitForMail(contact.account.email, ({ subject }) => subject.includes('TEST'));
  await expect(heading(contact.page, 'TEST from Testing mariner')).toBeVisible();
  await button(contact.page, t('inbox.seen')).click();
  await expect(text(mariner.page, /Push and email sent · opened/)).toBeVisible();
  await expect(text(mariner.page, 'A console is on watch')).toBeVisible();
  expect(await pushesTo(vesselPhone)).toEqual([]);
  expect((await rpc(vessel, 'inbox')).alerts).toEqual([]);

  // The queue is virtualised and shared with other tests, so this reads the console's poll and not its rows.
  await raiseFrom(vessel, OFF_CORUNA);
  const queueRequest = await desk.page.waitForRequest(/console_queue/);
  const queueJson = await (await queueRequest.response()).text();
  expect(queueJson).toContain('Witness skipper');
  expect(queueJson).not.toContain('Testing mariner');
  expect((await mailTo(desk.account.email)).filter(({ subject }) => subject.includes('TEST'))).toEqual([]);
});

test(`an SOS with no signal reaches family, a vessel and the rescue team, whose answer comes back ${ALONE}`, async ({
  openApp,
  openConsole,
  t,
}) => {
  await clearTheSea();
  const southOfIt = { lat: 42.8, lon: -9.5 };
  const [fisher, family, vessel, desk] = await Promise.all([
    openApp({
      position: OFF_FINISTERRE,
      batteryPct: 37,
      profile: { display_name: 'Lone fisher', vessel_name: 'Gaivota' },
    }),
    openApp({ timeZone: getMiddayTimeZone() }),
    openApp({ position: southOfIt, timeZone: getMiddayTimeZone() }),
    openConsole({ profile: { display_name: 'Night operator' } }),
  ]);
  await linkContact(fisher.account, family.account);
  await putToSea(vessel.account, southOfIt);

  await expect(button(fisher.page, 'SOS')).toBeVisible();
  await fisher.context.setOffline(true);
  await sendSosNow(fisher.page, t);
  await expect(heading(fisher.page, 'SOS not sent yet')).toBeVisible();
  await expect(text(fisher.page, '900 202 202')).toBeVisible();
  await fisher.context.setOffline(false);
  await expect(heading(fisher.page, 'SOS sent')).toBeVisible();

  await expect(heading(family.page, 'SOS from Lone fisher')).toBeVisible();
  await expect(heading(vessel.page, 'SOS near you')).toBeVisible();
  for (const { page } of [family, vessel]) {
    await expect(text(page, '42° 54.00′ N 009° 30.00′ W')).toBeVisible();
    await expect(text(page, /Raised \d\d:\d\d · Received \d\d:\d\d · Battery 37%/)).toBeVisible();
    await button(page, t('inbox.seen')).click();
  }
  await expect(text(vessel.page, '6.0 NM from you, bearing 000° true')).toBeVisible();
  await expect(vessel.page.getByText('Lone fisher')).toHaveCount(0);

  await desk.page
    .getByRole('button', { name: /Gaivota|Lone fisher/ })
    .first()
    .click();
  await expect(text(desk.page, '42° 54.00′ N').first()).toBeVisible();
  await expect(text(desk.page, 'Battery 37%').first()).toBeVisible();
  await desk.page
    .getByLabel(t('handling.acknowledge.toMariner'))
    .fill('Lifeboat on its way. Stay with the boat.');
  await button(desk.page, t('handling.acknowledge.action')).click();

  await expect(heading(fisher.page, 'Rescue team has it')).toBeVisible();
  await expect(text(fisher.page, '“Lifeboat on its way. Stay with the boat.”')).toBeVisible();
  await expect(text(fisher.page, /opened by 1/)).toBeVisible();

  await holdImSafe(fisher.page, t);
  await expect(heading(fisher.page, 'SOS ended')).toBeVisible();
  await expect(heading(family.page, 'Lone fisher says: I’m safe')).toBeVisible();
  await expect(heading(vessel.page, 'Alert cancelled')).toBeVisible();
  expect(await alertsOf(fisher.account)).toMatchObject([{ state: 'cancelled' }]);
});

test('a countdown and an emergency survive a reload, and a closed one can ask again', async ({ openApp }) => {
  const { page, account } = await openApp();
  await page.route('**/functions/v1/alerts', (route) => route.abort());
  await button(page, 'SOS').click();
  await expect(page.getByRole('timer')).toHaveText(/^1[0-8]$/);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^(1[0-8]|\d)$/);
  await button(page, 'Send now').click();
  await expect(text(page, 'Next try in')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'SOS not sent yet')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(heading(page, 'SOS sent')).toBeVisible();

  const [{ id }] = await alertsOf(account);
  await rpc(await createOperator({ display_name: 'Day operator' }), 'close_incident', {
    alert_id: id,
    reason: 'duplicate',
  });
  await expect(text(page, /by Day operator.*does not mean that everyone is safe/)).toBeVisible();
  await button(page, 'I still need help').click();
  await expect(heading(page, 'SOS sent')).toBeVisible();
  expect(await alertsOf(account)).toMatchObject([{ state: 'closed' }, { state: 'sent' }]);
});

test('neither further taps where the SOS button was nor going back disturb an SOS', async ({ openApp }) => {
  const { page } = await openApp({ viewport: { width: 320, height: 568 } });
  const box = await button(page, 'SOS').boundingBox();
  const buttonsThere = () =>
    page.evaluate(
      ({ x, y, width, height }) =>
        [1, height / 2, height - 1].filter((down) =>
          document.elementFromPoint(x + width / 2, y + down)?.closest('button'),
        ).length,
      box,
    );
  expect(await buttonsThere()).toBe(3);
  await button(page, 'SOS').click({ clickCount: 3 });
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await buttonsThere()).toBe(0);
  await page.goBack();
  await button(page, 'Send now').click();
  await expect(heading(page, 'SOS sent')).toBeVisible();
  expect(await buttonsThere()).toBe(0);
});

test('an SOS waits through a lapsed sign-in, and goes when the code is typed', async ({ openApp, t }) => {
  const { page, account } = await openApp();
  await lapseSignIn(page, account);
  await sendSosNow(page, t);
  await expect(text(page, t('sos.waiting.signIn'))).toBeVisible();
  expect(await alertsOf(account)).toEqual([]);

  await button(page, t('auth.again.action')).click();
  const code = await signInCode(account.email, () => button(page, t('auth.emailCode')).click());
  await field(page, t('auth.code.label')).fill(code);
  await button(page, t('auth.code.confirm')).click();
  await expect(heading(page, 'SOS sent')).toBeVisible();
  expect(await alertsOf(account)).toHaveLength(1);
});

test('a report made offline waits, and then goes to vessels and not to family', async ({ openApp }) => {
  const { page, context, account } = await openApp({ position: OFF_GIJON });
  const [contact, vessel] = await Promise.all([createPerson(), createPerson()]);
  await linkContact(account, contact);
  await putToSea(vessel, OFF_GIJON);

  await button(page, 'Report danger').click();
  const where = page.getByLabel('Where: tap the chart or type it');
  await expect(where).toHaveValue('43° 48.00′ N 005° 36.00′ W');
  await context.setOffline(true);
  await page.getByLabel('Chart. Tap where the danger is.').click({ position: { x: 120, y: 80 } });
  await expect(where).not.toHaveValue('43° 48.00′ N 005° 36.00′ W');
  await page.getByRole('radio', { name: 'Vessel' }).click();
  await page.getByLabel('What you see').fill('x'.repeat(281));
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert').filter({ hasText: '281 of 280' })).toBeVisible();
  await page.getByLabel('What you see').fill('Capsized <b>dinghy</b>');
  await button(page, 'Send report').click();
  await expect(heading(page, 'Report not sent yet')).toBeVisible();
  expect(await alertsOf(account)).toEqual([]);

  await context.setOffline(false);
  await expect(heading(page, 'Report sent')).toBeVisible();
  const { alerts } = await rpc(vessel, 'inbox');
  expect(alerts).toMatchObject([{ kind: 'report', target_type: 'vessel', note: 'Capsized <b>dinghy</b>' }]);
  expect(alerts[0].fix.lon).toBeLessThan(OFF_GIJON.lon);
  expect((await rpc(contact, 'inbox')).alerts).toEqual([]);
});

test('someone who signs up from an SOS email sees that SOS before any onboarding', async ({
  openSignedOut,
  t,
}) => {
  const mariner = await createPerson({ display_name: 'Linked mariner' });
  const email = uniqueEmail('family');
  await rpc(mariner, 'invite_contact', { email });
  const id = await raiseFrom(mariner, { lat: 41, lon: -9.5 });
  const { page } = await openSignedOut({ path: `/alert/${id}`, position: null });
  await signInOnScreen(page, await createLogin({ email, metadata: { language: 'en' } }));
  await expect(heading(page, 'SOS from Linked mariner')).toBeVisible();
  await expect
    .poll(async () => (await rpc(mariner, 'alert_status', { alert_id: id })).contacts[0].delivery.state)
    .toBe('opened');

  await button(page, 'Back').click();
  await button(page, t('onboarding.disclaimer.accept')).click();
  await page.getByRole('button', { name: 'SOS from Linked mariner' }).click();
  await expect(heading(page, 'SOS from Linked mariner')).toBeVisible();
});
