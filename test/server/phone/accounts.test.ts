import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { namesQueue, namesTaken } from '../../../dev/phone/names-queue';
import { createPerson, linkContact, pushesTo, sql } from '../../../dev/stack';
import { raise, SPOT } from '../../support/alerts';
import { atSea, expectOneSos, HOUR, MINUTE, recordsOf, SECOND, sendSos } from '../../support/phone';

const signInAs = (phone, { email, password }) => phone.app.auth.signInWithPassword(email, password);
const report = (phone) => phone.app.sos.report({ position: SPOT, targetType: 'vessel', note: '' });

describe('a phone that changes accounts', () => {
  test('keeps the old account’s queue unseen and unsent until that account is back', async () => {
    const [{ mariner, phone }, next] = await Promise.all([atSea({ airplaneMode: true }), createPerson()]);
    report(phone);
    await namesQueue(phone).add(mariner.id, ['Old boat']);
    await phone.advance(0);
    await phone.app.auth.signOut();
    phone.setAirplaneMode(false);
    await signInAs(phone, next);
    await phone.advance(5 * MINUTE);

    expect([await recordsOf(next), await recordsOf(mariner), namesTaken(phone)]).toEqual([[], [], []]);
    expect([phone.state().reports, await phone.app.sos.history()]).toEqual([[], []]);
    expect(phone.app.outbox.state.getState().waiting).toEqual({});
    expect(phone.hardware.locationUpdates).toBeNull();

    await signInAs(phone, mariner);
    await phone.advance(0);
    expect(await recordsOf(mariner)).toMatchObject([{ kind: 'report' }]);
    expect(namesTaken(phone)).toEqual([['Old boat']]);
  });

  test('in the middle of a try does not finish it as the new account', async () => {
    const [{ phone }, next] = await Promise.all([atSea(), createPerson()]);
    await phone.advance(2 * HOUR);
    phone.link.add({ mode: 'late', delayMs: 5 * SECOND, times: 1 });
    report(phone);
    await phone.advance(0);
    await signInAs(phone, next);
    await phone.advance(MINUTE);

    expect(await recordsOf(next)).toEqual([]);
    expect(phone.app.session.state.getState().account.id).toBe(next.id);
  });

  test('gets the new account’s pushes and not the old one’s', async () => {
    const [{ mariner, phone }, next, relative] = await Promise.all([atSea(), createPerson(), createPerson()]);
    const device = { token: mariner.id.replaceAll('-', ''), platform: 'android' };
    await linkContact(relative, mariner);
    await linkContact(relative, next);
    await phone.app.server.post('push-token', device, z.unknown());
    await signInAs(phone, next);
    await phone.app.server.post('push-token', device, z.unknown());
    await raise(relative);

    expect((await pushesTo(device.token)).map(({ data }) => data.body.user_id)).toEqual([next.id]);
  });
});

describe('signing out', () => {
  const WAITS = { code: 'sos_open' };

  test('and signing in as another wait until the server knows that the SOS has ended', async () => {
    const [{ mariner, phone }, next] = await Promise.all([atSea(), createPerson()]);
    phone.app.sos.press();
    await expect(phone.app.auth.signOut()).rejects.toMatchObject(WAITS);
    await sendSos(phone);
    await expect(signInAs(phone, next)).rejects.toMatchObject(WAITS);
    phone.setAirplaneMode(true);
    phone.app.sos.imSafe();
    await expect(phone.app.auth.signOut()).rejects.toMatchObject(WAITS);

    phone.setAirplaneMode(false);
    await phone.advance(0);
    await expectOneSos({ mariner, phone }, 'cancelled');
    await phone.app.auth.signOut();
    expect([phone.phase(), phone.hardware.keychain.size]).toEqual([null, 0]);
  });

  test('does not wait for an "I’m safe" from an account that was deleted elsewhere', async () => {
    const { mariner, phone } = await atSea();
    await sql('delete from auth.users where id = $1', [mariner.id]);
    await sendSos(phone);
    await expect(phone.app.auth.signOut()).rejects.toMatchObject(WAITS);
    phone.app.sos.imSafe();
    await phone.advance(0);

    await phone.app.auth.signOut();
    expect(phone.app.session.state.getState().status).toBe('signed_out');
  });
});
