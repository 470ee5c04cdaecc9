import { describe, expect, test } from 'vitest';

import { ALERT_REQUESTS } from '../../../dev/link/faults';
import { createOperator } from '../../../dev/stack';
import { family, onIncident, pushedKinds, statusOf, tried } from '../../support/alerts';
import {
  atSea,
  expectOneSos,
  MINUTE,
  phoneOf,
  recordsOf,
  requestsOf,
  SECOND,
  sendSos,
} from '../../support/phone';

describe('"I’m safe"', () => {
  test.each([
    ['before the first try gets out', { mode: 'offline' }, []],
    ['overtaking the first try', { mode: 'late', delayMs: 12 * SECOND }, []],
    ['during the first try', { mode: 'hang-reply' }, ['alert_raised', 'alert_cancelled']],
    ['after a lost reply', { mode: 'lose-reply' }, ['alert_raised', 'alert_cancelled']],
  ])('%s ends the SOS, and tells just those who were told', async (_when, fault, told) => {
    const { mariner, contact } = await family();
    const phone = await phoneOf(mariner);
    phone.link.add({ ...fault, only: ALERT_REQUESTS, times: 1 });
    const id = await sendSos(phone);
    await tried({ id });
    phone.app.sos.imSafe();
    await phone.advance(0);
    expect(phone.phase()).toBe('cancelled');

    await phone.advance(3 * MINUTE);
    await expectOneSos({ mariner, phone }, 'cancelled');
    await tried({ id });
    expect(await pushedKinds(contact)).toEqual(told);
    expect(requestsOf(phone)).toHaveLength(2);
    expect(phone.hardware).toMatchObject({ locationUpdates: null, reminderAt: null });
  });

  test('is not undone by the first try’s reply, when that comes last', async () => {
    const { mariner, phone } = await atSea();
    phone.link.add({ mode: 'slow', bitsPerSecond: 1e6, roundTripMs: 4 * SECOND, times: 1 });
    await sendSos(phone);
    await phone.advance(11 * SECOND);
    expect(await recordsOf(mariner)).toMatchObject([{ state: 'sent' }]);
    expect(phone.phase()).toBe('queued');
    phone.app.sos.imSafe();
    await phone.advance(2 * SECOND);

    await expectOneSos({ mariner, phone }, 'cancelled');
  });

  test('is queued like the SOS, through a restart', async () => {
    const { mariner, phone } = await atSea();
    await sendSos(phone);
    phone.setAirplaneMode(true);
    phone.app.sos.imSafe();
    await phone.advance(MINUTE);
    await phone.launch();
    expect(phone.phase()).toBe('cancelling');

    phone.setAirplaneMode(false);
    await phone.advance(0);
    await expectOneSos({ mariner, phone }, 'cancelled');
  });

  test('that is never confirmed does not hold up a new SOS', async () => {
    const { mariner, phone } = await atSea();
    const first = await sendSos(phone);
    phone.link.add({ mode: 'lose-reply' });
    phone.app.sos.imSafe();
    await phone.advance(0);
    const second = await sendSos(phone);

    expect(await recordsOf(mariner)).toMatchObject([
      { id: first, state: 'cancelled' },
      { id: second, state: 'sent' },
    ]);
  });
});

describe('a queued "I’m safe" followed by a new SOS', () => {
  async function queueCancellation() {
    const { mariner, phone } = await atSea();
    await sendSos(phone);
    phone.setAirplaneMode(true);
    phone.app.sos.imSafe();
    await phone.advance(0);
    return { mariner, phone };
  }

  test('is sent only after the server has confirmed the new SOS', async () => {
    const { mariner, phone } = await queueCancellation();
    await sendSos(phone);
    phone.link.add({ mode: 'offline', only: ALERT_REQUESTS, times: 1 });
    phone.setAirplaneMode(false);
    await phone.advance(10 * SECOND);

    const statesAfterReconnect = requestsOf(phone)
      .slice(1)
      .map(({ body }) => JSON.parse(body).state);
    expect(statesAfterReconnect).toEqual(['open', 'open', 'cancelled']);
    expect(await recordsOf(mariner)).toMatchObject([{ state: 'cancelled' }, { state: 'sent' }]);
  });

  test('waits during the countdown, and is sent when that is cancelled', async () => {
    const { mariner, phone } = await queueCancellation();
    phone.app.sos.press();
    phone.setAirplaneMode(false);
    await phone.advance(SECOND);
    expect(await recordsOf(mariner)).toMatchObject([{ state: 'sent' }]);

    phone.app.sos.cancelCountdown();
    await phone.advance(0);
    expect(await recordsOf(mariner)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('is still shown as unsent after the countdown is cancelled offline', async () => {
    const { phone } = await queueCancellation();
    phone.app.sos.press();
    phone.app.sos.cancelCountdown();

    expect(phone.phase()).toBe('cancelling');
  });
});

describe('an SOS that an operator has closed', () => {
  async function closedSos() {
    const [{ mariner, phone }, operator] = await Promise.all([atSea(), createOperator()]);
    phone.app.sos.setAboard(12);
    const id = await sendSos(phone);
    await onIncident(operator, 'close_incident', { id }, { reason: 'false_alarm' });
    await phone.advance(5 * MINUTE);
    return { mariner, phone, operator, id };
  }

  test('is not reopened by the next update, which is the last', async () => {
    const { mariner, phone } = await closedSos();

    await expectOneSos({ mariner, phone }, 'closed');
    expect(requestsOf(phone)).toHaveLength(2);
    expect(phone.hardware.locationUpdates).toBeNull();
  });

  test('is followed by a new one at "I still need help", the longest request that an SOS makes', async () => {
    const { mariner, phone, id } = await closedSos();
    phone.hardware.position = { lat: -54.123456789, lon: -179.123456789 };
    phone.app.sos.stillNeedHelp();
    await phone.advance(0);

    expect(phone.phase()).toBe('sent');
    expect(await recordsOf(mariner)).toMatchObject([
      { state: 'closed' },
      { state: 'sent', follows: id, aboard: 12, lat: -54.123457 },
    ]);
    expect(requestsOf(phone).at(-1).body.length).toBeLessThanOrEqual(512);
  });

  test('sends updates again once reopened, though it was put away before a restart', async () => {
    const { mariner, phone, operator, id } = await closedSos();
    phone.app.sos.dismiss(id);
    await phone.advance(0);
    await phone.launch();
    expect(phone.phase()).toBeNull();

    await onIncident(operator, 'reopen_incident', { id });
    phone.hardware.batteryPct = 40;
    phone.app.sos.learn(await statusOf(mariner, { id }));
    await phone.advance(0);
    expect((await expectOneSos({ mariner, phone })).battery_pct).toBe(40);
  });
});
