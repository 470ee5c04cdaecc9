import { expect, type Page } from '@playwright/test';

import { type Account, sql } from '../../dev/stack';

export const incidentPath = ({ id }: { id: string }) => `/console?incident=${id}`;

/** Brings the next poll forward, as coming back to the tab does. */
export async function pollNow(page: Page) {
  const asked = page.waitForRequest(/console_queue/);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await (await asked).response();
}

/** For `prepare`: lets `expectSiren` hear the page. Like a browser, it allows no sound before the first click. */
export function withSpeaker(page: Page) {
  return page.addInitScript(`
    let clicked = false;
    window.playbackCount = 0;
    addEventListener('pointerdown', () => (clicked = true), true);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.speaker = this;
      if (!clicked) return Promise.reject(new DOMException('', 'NotAllowedError'));
      // A play() that is paused in the same task is a permission probe, and is inaudible.
      queueMicrotask(() => {
        if (!this.paused) window.playbackCount += 1;
      });
      return play.call(this);
    };`);
}

export function expectSiren(page: Page, sounding: boolean) {
  return expect
    .poll(() => page.evaluate('window.speaker?.paused === false'), { intervals: [50] })
    .toBe(sounding);
}

/** Asserts that `action` starts the siren. It counts playbacks, because a short one can end between two polls. */
export async function expectSirenStart(page: Page, action: () => Promise<unknown>) {
  const getPlaybackCount = () => page.evaluate<number>('window.playbackCount');
  await expectSiren(page, false);
  const initialCount = await getPlaybackCount();
  await action();
  await expect.poll(getPlaybackCount).toBeGreaterThan(initialCount);
}

/** For `prepare`: a tab that has been hidden for minutes, whose repeating timers Chrome runs once a minute. */
export function longHidden(page: Page) {
  return page.addInitScript(`
    Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
    for (const name of ['setInterval', 'setTimeout']) {
      const start = window[name];
      window[name] = (action, ms, ...rest) => start(action, ms >= 1000 ? Math.max(ms, 60_000) : ms, ...rest);
    }`);
}

/** The auth service ends the sign-in, and the console finds out when its token runs out. */
export async function endSignIn(page: Page, { id }: Account) {
  await sql(`delete from auth.refresh_tokens where user_id::text = $1`, [id]);
  await sql(`delete from auth.sessions where user_id = $1`, [id]);
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
}
