import { describe, expect, test } from 'vitest';

import { ALERT_REQUESTS } from '../../../dev/link/faults';
import { createPerson, waitForPush } from '../../../dev/stack';
import { alertRequest, family, sendAlert, SPOT } from '../../support/alerts';
import {
  atSea,
  expectOneSos,
  HOUR,
  MINUTE,
  phoneOf,
  recordsOf,
  requestsOf,
  SECOND,
  secondsOf,
  sendSos,
} from '../../support/phone';

test('an SOS pressed with no signal reaches the family when coverage returns', async () => {
  const { mariner, contact } = await family();
  const phone = await phoneOf(mariner, { airplaneMode: true, position: SPOT });

  phone.app.sos.press();
  await phone.advance(20 * SECOND - 1);
  expect(phone.phase()).toBe('countdown');
  await phone.advance(5 * MINUTE);
  expect(phone.phase()).toBe('queued');
  expect(await recordsOf(mariner)).toEqual([]);

  phone.setAirplaneMode(false);
  await phone.advance(0);
  expect(phone.phase()).toBe('sent');
  expect(await recordsOf(mariner)).toMatchObject([{ state: 'sent', ...SPOT, battery_pct: 64 }]);
  expect((await waitForPush(contact.phone)).message).toContain('42° 10.84′ N 009° 02.31′ W');
});

test('ten presses in a row make one SOS, at the first one’s deadline', async () => {
  const { mariner, phone } = await atSea();
  for (let press = 0; press < 10; press += 1) {
    phone.app.sos.press();
    await phone.advance(2 * SECOND);
  }
  expect(phone.phase()).toBe('sent');
  for (let press = 0; press < 10; press += 1) await sendSos(phone);

  await expectOneSos({ mariner, phone });
  expect(requestsOf(phone)).toHaveLength(1);
});

test('updates go every minute, and every 5 minutes below 15% battery, also with no location permission', async () => {
  const { mariner, phone } = await atSea({ batteryPct: 15, locationPermitted: false });
  await sendSos(phone);
  await phone.advance(150 * SECOND);
  phone.hardware.batteryPct = 14;
  await phone.advance(11 * MINUTE);

  expect(secondsOf(requestsOf(phone))).toEqual([0, 60, 120, 180, 480, 780]);
  expect((await expectOneSos({ mariner, phone })).battery_pct).toBe(14);
});

test('an SOS whose id another account holds goes under a new one', async () => {
  const [{ mariner, phone }, other] = await Promise.all([atSea(), createPerson()]);
  phone.app.sos.press();
  const { id } = phone.state().countdown;
  await sendAlert(other, alertRequest({ id, battery_pct: 9 }));
  await phone.advance(20 * SECOND);

  expect((await expectOneSos({ mariner, phone })).id).not.toBe(id);
  expect(await recordsOf(other)).toMatchObject([{ id, battery_pct: 9 }]);
});

describe('a real SOS during a test', () => {
  async function sendTest(phone) {
    phone.app.sos.pressTest();
    phone.app.sos.sendNow();
    await phone.advance(0);
  }

  test('takes over the countdown', async () => {
    const { mariner, phone } = await atSea();
    phone.app.sos.pressTest();
    await phone.advance(10 * SECOND);
    phone.app.sos.press();
    expect(phone.app.sos.pressTest()).toBe(false);
    await phone.advance(20 * SECOND);

    await expectOneSos({ mariner, phone });
  });

  test.each([
    ['for a link', { mode: 'offline', only: ALERT_REQUESTS }],
    ['for a token', { mode: 'late', delayMs: 5 * SECOND }],
  ])('drops the test that waits %s, so that the family gets no TEST beside it', async (_what, fault) => {
    const { mariner, phone } = await atSea();
    await phone.advance(2 * HOUR);
    phone.link.add({ ...fault, times: 1 });
    await sendTest(phone);
    await sendSos(phone);
    await phone.advance(30 * SECOND);

    await expectOneSos({ mariner, phone });
  });

  test('is real, and the test that was sent stays a test', async () => {
    const { mariner, phone } = await atSea();
    await sendTest(phone);
    await sendSos(phone);

    expect(await recordsOf(mariner)).toMatchObject([{ kind: 'test' }, { kind: 'sos', state: 'sent' }]);
  });
});

test('a test left out of coverage lets the receiver rest after 10 minutes, and still goes', async () => {
  const { mariner, phone } = await atSea({ airplaneMode: true });
  phone.app.sos.pressTest();
  await phone.advance(9 * MINUTE);
  expect(phone.hardware.locationUpdates).not.toBeNull();
  await phone.advance(2 * MINUTE);
  expect(phone.hardware.locationUpdates).toBeNull();

  phone.setAirplaneMode(false);
  await phone.advance(0);
  expect(await recordsOf(mariner)).toMatchObject([{ kind: 'test' }]);
});
