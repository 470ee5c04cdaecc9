import { clearTheSea, family, raise } from '../test/support/alerts';
import {
  ALONE,
  breakSender,
  button,
  createOperator,
  createPerson,
  expect,
  rpc,
  signInOnScreen,
  sql,
  sweep,
  test,
} from './support';
import { endSignIn, expectSirenStart, incidentPath, longHidden, pollNow, withSpeaker } from './support/desk';

const warning = (page, text) => page.getByRole('alert').filter({ hasText: text });

test('anyone but an operator is refused, and can sign out', async ({ openConsole }) => {
  const mariner = await createPerson();
  const { page } = await openConsole({ as: mariner });
  await expect(page.getByText(`${mariner.email} is not an operator`)).toBeVisible();
  await expect(page.getByText('Open incidents')).toBeHidden();
  await button(page, 'Sign out').click();
  await expect(page).toHaveTitle(/^NOT ON WATCH/);
  await signInOnScreen(page, await createOperator());
  await expect(page.getByText(/^Open incidents · \d+/)).toBeVisible();
});

test('a hidden tab gives up on a poll that hangs, and says so', async ({ openConsole }) => {
  const pendingPolls = [];
  const { page } = await openConsole({
    async prepare(tab) {
      await longHidden(tab);
      await tab.route(/console_queue/, (route) => void pendingPolls.push(route));
    },
  });
  await expect.poll(() => pendingPolls.length).toBeGreaterThan(0);
  await page.evaluate('{ const { now } = Date; Date.now = () => now() + 10_000; }');
  await expect(page).toHaveTitle(/^NOT UPDATING/);
});

test('console tabs leave SQLite to a mariner’s tab, which downloads no console', async ({ openConsole }) => {
  const { page: first, context } = await openConsole();
  const second = await context.newPage();
  await second.goto('/console');
  await expect(second.getByText(/^Open incidents · \d+/)).toBeVisible();
  const storedFiles = () =>
    first.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
  expect(await storedFiles()).toEqual([]);

  const phone = await context.newPage();
  const scripts = [];
  phone.on(
    'response',
    (response) => response.request().resourceType() === 'script' && scripts.push(response.url()),
  );
  await phone.goto('/');
  await signInOnScreen(phone, await createPerson());
  expect(await storedFiles()).not.toEqual([]);
  const code = await Promise.all(scripts.map(async (url) => (await fetch(url)).text()));
  expect(code.some((text) => text.includes('Battery unknown'))).toBe(true);
  expect(code.some((text) => /console_queue|No open incidents/.test(text))).toBe(false);

  await first.reload();
  await expect(first.getByText(/^Open incidents · \d+/)).toBeVisible();
});

test('the operator changes language and signs out', async ({ openConsole }) => {
  const { page, account } = await openConsole();
  await button(page, 'Language and sign-out').click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await rpc(account, 'load_profile')).toMatchObject({ language: 'pt' });
  await button(page, 'Idioma e fim de sessão').click();
  await button(page, 'Terminar sessão').click();
  await signInOnScreen(page, account, 'pt');
  await expect(page.getByText(/^Ocorrências abertas · \d+/)).toBeVisible();
});

test('a lapsed sign-in is announced, and signing in again loses nothing', async ({ openConsole }) => {
  const sos = await raise(await createPerson(), { fix: null });
  const { page, account } = await openConsole({ path: incidentPath(sos) });
  const message = page.getByLabel('Message to the mariner (optional)');
  await message.fill('Half a thought');

  await endSignIn(page, account);
  await expect(warning(page, 'Your sign-in has lapsed')).toBeVisible();
  await button(page, 'Sign in again').click();
  await signInOnScreen(page, account);
  await expect(page).not.toHaveTitle(/NOT UPDATING/);
  await expect(message).toHaveValue('Half a thought');
});

test.describe('with no sweep running', () => {
  test.use({ sweeping: false });

  test(
    'it says what is wrong with the watch, for as long as it is',
    { tag: ALONE },
    async ({ openConsole }) => {
      await clearTheSea();
      await sql(`update private.health set state = 'ok', seen_at = now() + interval '1 hour'`);
      const { page } = await openConsole({ prepare: withSpeaker });
      await expect(page.getByText('No open incidents')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);

      await page.reload();
      await expect(page).toHaveTitle(/^NO SOUND/);
      await expectSirenStart(page, () => button(warning(page, 'blocking sound'), 'Turn sound on').click());
      await expect(page.getByRole('alert')).toHaveCount(0);

      await expectSirenStart(page, async () => {
        await page.route(/console_queue/, (route) => route.abort());
        await pollNow(page);
      });
      await expect(page).toHaveTitle(/^NOT UPDATING/);
      await expect(page.getByText('No open incidents')).toBeHidden();
      await page.unroute(/console_queue/);
      await button(warning(page, 'The queue is not updating'), 'Try again').click();
      await expect(page.getByRole('alert')).toHaveCount(0);

      await expectSirenStart(page, async () => {
        await sql(`update private.health set state = 'unset', seen_at = now() - interval '2 minutes'`);
        await pollNow(page);
      });
      await expect(page).toHaveTitle(/^FAULT/);
      await expect(page.getByRole('alert')).toContainText([
        'The silence check has stopped',
        'Push is not set up',
        'Email is not set up',
      ]);
      await sweep();
      await pollNow(page);
      await expect(page.getByRole('alert')).toHaveCount(0);

      const { mariner } = await family();
      await Promise.all(['push', 'mail'].map((sender) => breakSender(sender, { mode: 'down' })));
      await raise(mariner);
      await pollNow(page);
      await expect(page.getByRole('alert')).toContainText(['Push is failing', 'Email is failing']);
    },
  );
});
