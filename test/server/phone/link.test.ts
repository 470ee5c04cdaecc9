import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { refusalBody } from '@domain/refusal';

import { ALERT_REQUESTS, SATELLITE_LINK } from '../../../dev/link/faults';
import { alertRequest, sendAlert } from '../../support/alerts';
import {
  atSea,
  expectOneSos,
  HOUR,
  MINUTE,
  recordsOf,
  requestsOf,
  SECOND,
  secondsOf,
  sendSos,
} from '../../support/phone';

describe('what NetInfo says', () => {
  test.each([3, 47, 200])(
    'Wi-Fi that gets its internet back after %i s is noticed with no event',
    async (seconds) => {
      const { mariner, phone } = await atSea();
      phone.link.add({ mode: 'hang' });
      await sendSos(phone);
      await phone.advance(seconds * SECOND);
      expect(phone.phase()).toBe('queued');

      phone.link.heal();
      await phone.advance(20 * SECOND);
      await expectOneSos({ mariner, phone });
    },
  );

  test('a reconnection tries at once, and starts the series of retries anew', async () => {
    const { phone } = await atSea();
    phone.link.add({ mode: 'offline' });
    await sendSos(phone);
    await phone.advance(200 * SECOND);
    phone.reportLink();
    await phone.advance(35 * SECOND);
    phone.setForeground(true);
    await phone.advance(10 * SECOND);

    expect(secondsOf(requestsOf(phone))).toEqual([0, 10, 30, 70, 130, 190, 200, 210, 230, 235, 245]);
  });

  test('the server is probed every 10 s while an SOS waits, and not otherwise', async () => {
    const { phone } = await atSea();
    phone.link.add({ mode: 'offline' });
    await sendSos(phone);
    await phone.advance(45 * SECOND);
    phone.link.heal();
    await phone.advance(3 * MINUTE);

    expect(secondsOf(requestsOf(phone, /^GET/))).toEqual([0, 10, 20, 30, 40]);
  });
});

describe.each([200, 302, 403])('a login page that answers %i', (status) => {
  test.each([
    ['a live', 0],
    ['an expired', 8 * HOUR],
  ])('neither confirms an SOS nor ends the sign-in, with %s token', async (_token, idleMs) => {
    const { mariner, phone } = await atSea();
    await phone.advance(idleMs);
    phone.link.add({ mode: 'portal', status });
    await sendSos(phone);
    await phone.advance(MINUTE);
    expect(phone.phase()).toBe('queued');
    expect(phone.app.outbox.state.getState().sos).toMatchObject({
      trying: false,
      problem: { kind: 'unreachable' },
    });
    expect(phone.app.session.state.getState().status).toBe('signed_in');

    phone.link.heal();
    await phone.advance(10 * SECOND);
    await expectOneSos({ mariner, phone });
  });
});

describe('replies', () => {
  test.each(['lose-reply', 'cut-reply', 'hang-reply'])(
    '%s: the stored SOS is not shown as sent, nor stored twice',
    async (mode) => {
      const { mariner, phone } = await atSea();
      phone.link.add({ mode, only: ALERT_REQUESTS, times: 1 });
      await sendSos(phone);
      expect(phone.phase()).toBe('queued');
      expect(await recordsOf(mariner)).toHaveLength(1);

      await phone.advance(25 * SECOND);
      await expectOneSos({ mariner, phone });
    },
  );

  test('our own server’s reply about another alert confirms nothing', async () => {
    const { mariner, phone } = await atSea();
    const body = await sendAlert(mariner, alertRequest({ id: randomUUID() }));
    phone.link.add({ mode: 'status', status: 200, body });
    await sendSos(phone);

    expect(phone.phase()).toBe('queued');
  });

  test.each([
    [400, refusalBody({ code: 'invalid_request', status: 400, limit: null })],
    [401, undefined],
    [429, undefined],
    [500, undefined],
  ])(
    'after a %i, an SOS is never failed: it retries after 10, 20, 40, then every 60 s',
    async (status, body) => {
      const { mariner, phone } = await atSea();
      phone.link.add({ mode: 'status', status, body, only: ALERT_REQUESTS });
      await sendSos(phone);
      await phone.advance(200 * SECOND);
      // A 401 is followed at once by the same try with a new token.
      expect([...new Set(secondsOf(requestsOf(phone)))]).toEqual([0, 10, 30, 70, 130, 190]);
      expect(phone.phase()).toBe('queued');

      phone.link.heal();
      await phone.advance(50 * SECOND);
      await expectOneSos({ mariner, phone });
    },
  );
});

describe('a connection that hangs for good', () => {
  test('is given up after 15, 30, then 60 s', async () => {
    const { phone } = await atSea();
    phone.link.add({ mode: 'hang' });
    await sendSos(phone);
    await phone.advance(5 * MINUTE);

    expect(secondsOf(requestsOf(phone))).toEqual([0, 15 + 10, 25 + 30 + 20, 75 + 60 + 40, 175 + 60 + 60]);
  });

  test.each([
    ['the SOS', 0],
    ['the token’s refresh', 8 * HOUR],
  ])('in %s does not hold back the try that a reconnection starts', async (_request, idleMs) => {
    const { mariner, phone } = await atSea();
    await phone.advance(idleMs);
    phone.link.add({ mode: 'hang', times: 1 });
    await sendSos(phone);
    expect(phone.phase()).toBe('queued');

    phone.reportLink();
    await phone.advance(0);
    await expectOneSos({ mariner, phone });
  });
});

describe('a link of 2.4 kbit/s with a 3 s round trip', () => {
  test('carries an SOS on the first try, and then each update in one try', async () => {
    const { mariner, phone } = await atSea();
    phone.link.add(SATELLITE_LINK);
    await sendSos(phone);
    await phone.advance(15 * SECOND);
    expect(await recordsOf(mariner)).toHaveLength(1);
    await phone.advance(45 * SECOND);
    await expectOneSos({ mariner, phone });

    const tries = requestsOf(phone).length;
    await phone.advance(5 * MINUTE);
    expect(requestsOf(phone)).toHaveLength(tries + 5);
  });

  test('carries it with an expired token, while NetInfo flickers', async () => {
    const { mariner, phone } = await atSea();
    await phone.advance(8 * HOUR);
    phone.link.add(SATELLITE_LINK);
    await sendSos(phone);
    for (let flicker = 0; flicker < 10; flicker += 1) {
      await phone.advance(12 * SECOND);
      phone.reportLink();
    }

    await expectOneSos({ mariner, phone });
  });
});
