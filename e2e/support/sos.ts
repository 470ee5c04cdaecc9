import { randomUUID } from 'node:crypto';

import type { LatLon } from '@domain/geo';
import { expect, type Page } from '@playwright/test';

import { type Account, callFunction, sql } from '../../dev/stack';
import { button, row } from './controls';
import type { Translate } from './words';

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export async function sendSosNow(page: Page, t: Translate) {
  await button(page, t('sos.button')).click();
  await button(page, t('sos.countdown.sendNow')).click();
}

export const holdImSafe = (page: Page, t: Translate) =>
  button(page, t('sos.safe.hold')).click({ delay: 3600 });

export async function openTestSos(page: Page, t: Translate) {
  await button(page, t('settings.title')).click();
  await row(page, t('testSos.name')).click();
}

export const alertsOf = ({ id }: Account) =>
  sql('select * from alerts where user_id = $1 order by received_at', [id]);

/** Puts someone on a trip whose last fix is there, now. */
export function putToSea({ id }: Account, { lat, lon }: LatLon) {
  return sql(
    `insert into trips (id, user_id, state, last_lat, last_lon, last_fix_at)
     values (gen_random_uuid(), $1, 'active', $2, $3, now())`,
    [id, lat, lon],
  );
}

/** Sends what someone else's phone would, and gives the alert's id. */
export async function raiseFrom(account: Account, position: LatLon, changes = {}) {
  const at = new Date().toISOString();
  const body = {
    id: randomUUID(),
    kind: 'sos',
    fix: { ...position, at, accuracy_m: 6 },
    battery_pct: 41,
    ...changes,
  };
  expect((await callFunction('alerts', { token: account.token, body })).status).toBe(200);
  return body.id;
}

/** Hours pass on the phone with no new fix, and the auth service has ended its sign-in meanwhile. */
export async function lapseSignIn(page: Page, { id }: Account) {
  await expect(button(page, 'SOS')).toBeVisible();
  await sql('delete from auth.sessions where user_id = $1', [id]);
  await page.clock.setSystemTime(Date.now() + 3 * 3600_000);
}
