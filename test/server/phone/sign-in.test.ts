import { describe, expect, test } from 'vitest';

import { TOKEN_REFRESHES } from '../../../dev/link/faults';
import { createPerson, signIn, signInCode, sql } from '../../../dev/stack';
import {
  atSea,
  expectOneSos,
  HOUR,
  MINUTE,
  phoneOf,
  recordsOf,
  requestsOf,
  SECOND,
  sendSos,
} from '../../support/phone';

const statusOf = (phone) => phone.app.session.state.getState().status;

async function withExpiredToken() {
  const boat = await atSea();
  await boat.phone.advance(8 * HOUR);
  return boat;
}

describe('an expired token', () => {
  test('is renewed once when the link returns after eight hours, and the SOS goes with no pause', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    await sendSos(phone);
    await phone.advance(8 * HOUR);
    expect(statusOf(phone)).toBe('signed_in');

    phone.setAirplaneMode(false);
    await phone.advance(0);
    await expectOneSos({ mariner, phone });
    expect(phone.link.exchanges.map(({ line }) => line)).toEqual([
      'POST /auth/v1/token?grant_type=refresh_token',
      'POST /functions/v1/alerts',
    ]);
  });

  test('that the phone takes for live is renewed within the same try', async () => {
    const mariner = await createPerson();
    const phone = await phoneOf({
      ...mariner,
      session: { ...mariner.session, access_token: `${mariner.token}x` },
    });
    await sendSos(phone);

    await expectOneSos({ mariner, phone });
    expect(phone.link.exchanges.map(({ serverStatus }) => serverStatus)).toEqual([401, 200, 200]);
  });

  test.each([
    ['is lost', { mode: 'lose-reply' }],
    ['is cut short', { mode: 'cut-reply' }],
    ['is a 429', { mode: 'status', status: 429, body: { error_code: 'over_request_rate_limit' } }],
    ['is a gateway’s 400', { mode: 'status', status: 400 }],
    ['is a 503', { mode: 'status', status: 503 }],
  ])('keeps the sign-in and the SOS when the refresh’s reply %s', async (_reply, fault) => {
    const { mariner, phone } = await withExpiredToken();
    phone.link.add({ ...fault, only: TOKEN_REFRESHES, times: 2 });
    await sendSos(phone);
    // Past the seconds in which the auth service forgives any reuse.
    await sql(`update auth.refresh_tokens set updated_at = now() - interval '1 hour' where user_id = $1`, [
      mariner.id,
    ]);
    await phone.launch();
    await phone.advance(0);
    expect([phone.phase(), statusOf(phone)]).toEqual(['queued', 'signed_in']);

    await phone.advance(10 * SECOND);
    await expectOneSos({ mariner, phone });
  });
});

test.each([
  [1, 'sent', 'signed_in'],
  [2, 'queued', 'lapsed'],
])(
  'told %i time(s) that its refresh token was used, as a race can make it, the SOS is %s',
  async (times, ...outcome) => {
    const { phone } = await withExpiredToken();
    phone.link.add({
      mode: 'status',
      status: 400,
      body: { error_code: 'refresh_token_already_used' },
      times,
    });
    await sendSos(phone);

    expect([phone.phase(), statusOf(phone)]).toEqual(outcome);
  },
);

test('with the refresh token revoked, the SOS stays, and goes when the user signs in by code', async () => {
  const { mariner, phone } = await withExpiredToken();
  await mariner.client.auth.signOut({ scope: 'global' });
  await sendSos(phone);
  await phone.launch();
  await phone.advance(5 * MINUTE);
  expect([phone.phase(), statusOf(phone)]).toEqual(['queued', 'lapsed']);
  expect(phone.app.outbox.state.getState().sos.problem.kind).toBe('signed_out');
  expect(requestsOf(phone, /^POST/)).toHaveLength(1);

  const code = await signInCode(mariner.email, () => phone.app.auth.sendSignInCode(mariner.email));
  await phone.app.auth.verifyCode(mariner.email, code);
  await phone.advance(0);
  await expectOneSos({ mariner, phone });
});

test('signing out on a tablet ashore ends that session alone', async () => {
  const { mariner, phone } = await withExpiredToken();
  const tablet = await phoneOf(await signIn(mariner));
  await tablet.app.auth.signOut();
  await tablet.advance(0);
  expect(await sql('select id from auth.sessions where user_id = $1', [mariner.id])).toHaveLength(1);
  await tablet.launch();
  expect(statusOf(tablet)).toBe('signed_out');

  await sendSos(phone);
  await expectOneSos({ mariner, phone });
});

describe('the keychain', () => {
  test('unreadable at launch: an SOS can be raised, and goes once it can be read', async () => {
    const { mariner, phone } = await atSea();
    phone.hardware.keychainLocked = true;
    await phone.launch();
    await sendSos(phone);
    await phone.advance(3 * MINUTE);
    expect([phone.phase(), statusOf(phone)]).toEqual(['queued', 'signed_in']);

    phone.hardware.keychainLocked = false;
    await phone.advance(10 * SECOND);
    await expectOneSos({ mariner, phone });
  });

  test('unwritable during a refresh: the SOS goes, and the new token is stored later', async () => {
    const { mariner, phone } = await withExpiredToken();
    const stored = () => [...phone.hardware.keychain.values()].join();
    phone.hardware.keychainLocked = true;
    await sendSos(phone);
    await expectOneSos({ mariner, phone });
    expect(stored()).toContain(mariner.session.refresh_token);

    phone.hardware.keychainLocked = false;
    await phone.advance(2 * SECOND);
    expect(stored()).not.toContain(mariner.session.refresh_token);
  });

  test('emptied by the system: the waiting SOS stays in sight, and goes after a sign-in', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    await sendSos(phone);
    phone.hardware.keychain.clear();
    await phone.launch();
    phone.setAirplaneMode(false);
    await phone.advance(MINUTE);
    expect([phone.phase(), statusOf(phone)]).toEqual(['queued', 'lapsed']);
    expect(await recordsOf(mariner)).toEqual([]);

    await phone.app.auth.signInWithPassword(mariner.email, mariner.password);
    await phone.advance(0);
    await expectOneSos({ mariner, phone });
  });
});
