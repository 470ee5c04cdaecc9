import type { Page } from '@playwright/test';

import { version } from '../package.json';
import { button, expect, field, OFF_VIGO, row, sql, test, text } from './support';
import { raiseFrom } from './support/sos';

/** Every byte that the site keeps in the browser, as text. */
function storedIn(page: Page) {
  return page.evaluate(async () => {
    const texts = [JSON.stringify(localStorage)];
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'file') texts.push(await (await handle.getFile()).text());
      else handles.push(...(await Array.fromAsync(handle.values())));
    }
    return texts.join();
  });
}

test('About has the disclaimer, the version and the credits', async ({ openApp }) => {
  const { page } = await openApp({ path: '/settings' });
  await row(page, 'About').click();

  for (const words of [
    `Version ${version}`,
    'does not replace official safety communication',
    /OpenStreetMap contributors.*Natural Earth/,
    'Allen and Plourde',
    'github.com/google/libphonenumber',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
});

test('deleting the account waits for an SOS from another phone, and then leaves nothing in the browser', async ({
  openApp,
}) => {
  const { page, account } = await openApp({ path: '/settings' });
  const traces = async () => {
    const stored = await storedIn(page);
    return [account.id, account.email].filter((trace) => stored.includes(trace));
  };
  const confirm = async () => {
    await button(page, 'Delete my account').click();
    await button(page, 'Yes, delete it').click();
  };
  await row(page, 'Delete account').click();

  const id = await raiseFrom(account, OFF_VIGO);
  await confirm();
  await expect(text(page, 'Your SOS is still open')).toBeVisible();
  expect(await traces()).toHaveLength(2);

  await raiseFrom(account, OFF_VIGO, { id, state: 'cancelled' });
  await confirm();
  await expect(field(page, 'Password')).toBeVisible();
  expect(await sql('select from auth.users where id = $1', [account.id])).toEqual([]);
  await expect.poll(traces).toEqual([]);
});
