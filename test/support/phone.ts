import { expect, onTestFinished, vi } from 'vitest';

import { ALERT_REQUESTS } from '../../dev/link/faults';
import { startPhone } from '../../dev/phone';
import { createPerson, sql } from '../../dev/stack';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** A simulated phone for the length of one test. */
export async function phoneOf(account, options = {}) {
  // The app logs each fault that it carries on through.
  const logged = vi.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await startPhone(account, options);
  onTestFinished(async () => {
    await phone.close();
    logged.mockRestore();
  });
  return phone;
}

export async function atSea(options = {}) {
  const mariner = await createPerson();
  return { mariner, phone: await phoneOf(mariner, options) };
}

/** SOS, then Send now. Gives the alert's id once the first try has gone as far as it can. */
export async function sendSos(phone) {
  phone.app.sos.press();
  phone.app.sos.sendNow();
  const { id } = phone.state().emergency;
  await phone.advance(0);
  return id;
}

export const recordsOf = (account) =>
  sql('select * from alerts where user_id = $1 order by received_at', [account.id]);

/** The phone shows that state, and so does the server's one record. */
export async function expectOneSos({ mariner, phone }, state = 'sent') {
  expect(phone.phase()).toBe(state);
  const records = await recordsOf(mariner);
  expect(records).toMatchObject([{ id: phone.state().emergency.id, kind: 'sos', state }]);
  return records[0];
}

export const requestsOf = (phone, only = ALERT_REQUESTS) =>
  phone.link.exchanges.filter(({ line }) => only.test(line));

/** When each try was made, in seconds after the first. */
export const secondsOf = (requests) => requests.map(({ at }) => (at - requests[0].at) / SECOND);
