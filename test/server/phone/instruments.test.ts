import { describe, expect, test } from 'vitest';

import { takeReading } from '../../../dev/phone/hardware';
import { inboxOf, northOf, SPOT, vesselAt } from '../../support/alerts';
import { atSea, expectOneSos, HOUR, MINUTE, requestsOf, SECOND, sendSos } from '../../support/phone';

const minutesBefore = (later, earlier) => Math.round((later - earlier) / MINUTE);

describe('position', () => {
  test.each([
    ['no fix ever', { position: null }],
    ['permission denied', { locationPermitted: false }],
  ])('with %s, the SOS goes at once and has none', async (_why, hardware) => {
    const { mariner, phone } = await atSea(hardware);
    await sendSos(phone);

    expect(await expectOneSos({ mariner, phone })).toMatchObject({ lat: null, lon: null, battery_pct: 64 });
  });

  test('the first fix follows without waiting for the minute', async () => {
    const { mariner, phone } = await atSea({ position: null });
    await sendSos(phone);
    phone.hardware.position = SPOT;
    await phone.advance(5 * SECOND);

    expect(await expectOneSos({ mariner, phone })).toMatchObject({
      ...SPOT,
      accuracy_m: 8,
      raised_fix: null,
    });
  });

  test('a fix that is 3 hours old goes with its own time', async () => {
    const { mariner, phone } = await atSea({ position: SPOT });
    takeReading(phone.hardware, phone.clock.now() - 3 * HOUR);
    phone.hardware.position = null;
    await sendSos(phone);

    const record = await expectOneSos({ mariner, phone });
    expect(record).toMatchObject(SPOT);
    expect(minutesBefore(record.received_at, record.fix_at)).toBe(180);
  });

  test('the last fix that the app saw serves after a reboot in which the system forgot it', async () => {
    const { mariner, phone } = await atSea({ position: SPOT });
    phone.app.sos.takeFix(takeReading(phone.hardware, phone.clock.now()));
    await phone.advance(10 * MINUTE);
    Object.assign(phone.hardware, { position: null, lastKnown: null });
    await phone.launch();
    await sendSos(phone);

    expect(await expectOneSos({ mariner, phone })).toMatchObject(SPOT);
  });

  test('a boat that moved 30 NM while its SOS waited is sought where it is now', async () => {
    const origin = { lat: -35.5, lon: -52.25 };
    const now = northOf(origin, 30);
    const [{ mariner, phone }, behind, near] = await Promise.all([
      atSea({ airplaneMode: true, position: origin }),
      vesselAt(origin),
      vesselAt(now),
    ]);
    const id = await sendSos(phone);
    Object.assign(phone.hardware, { position: now, batteryPct: 31 });
    await phone.advance(2 * HOUR);
    phone.setAirplaneMode(false);
    await phone.advance(0);

    const record = await expectOneSos({ mariner, phone });
    expect(record).toMatchObject({ lat: expect.closeTo(now.lat, 5), raised_fix: origin, battery_pct: 31 });
    expect(minutesBefore(record.received_at, record.raised_at)).toBe(120);
    expect(minutesBefore(record.received_at, record.fix_at)).toBe(0);
    expect(requestsOf(phone)).toHaveLength(1);
    expect((await inboxOf(near)).map((alert) => alert.id)).toContain(id);
    expect((await inboxOf(behind)).map((alert) => alert.id)).not.toContain(id);
  });
});

test('an unknown battery level goes as none', async () => {
  const { mariner, phone } = await atSea({ batteryPct: null });
  await sendSos(phone);

  expect((await expectOneSos({ mariner, phone })).battery_pct).toBeNull();
});

test('bad optional fields are dropped, and the SOS is accepted', async () => {
  const { mariner, phone } = await atSea({ position: SPOT, batteryPct: -100, accuracyM: 1e12 });
  phone.app.sos.setAboard(0);
  await sendSos(phone);

  expect(await expectOneSos({ mariner, phone })).toMatchObject({
    ...SPOT,
    accuracy_m: null,
    battery_pct: null,
    aboard: null,
  });
});

describe.each([
  ['fast', 24 * HOUR],
  ['slow', -24 * HOUR],
])('a clock that is a day %s', (_way, clockSkewMs) => {
  test('gives the server the true times', async () => {
    const { mariner, phone } = await atSea({ clockSkewMs, airplaneMode: true });
    await sendSos(phone);
    await phone.advance(10 * MINUTE);
    phone.setAirplaneMode(false);
    await phone.advance(0);

    const record = await expectOneSos({ mariner, phone });
    expect(minutesBefore(record.received_at, record.raised_at)).toBe(10);
    expect(minutesBefore(record.received_at, record.fix_at)).toBe(0);
    expect(phone.link.exchanges).toHaveLength(1);
  });

  test.each([
    ['open', true],
    ['in the pocket', false],
  ])(
    'from the middle of the countdown, and later put right, stops nothing with the app %s',
    async (_where, inForeground) => {
      const { mariner, phone } = await atSea({ position: SPOT });
      phone.app.sos.press();
      await phone.advance(10 * SECOND);
      phone.setForeground(inForeground);
      phone.hardware.clockSkewMs = clockSkewMs;
      await phone.advance(30 * SECOND);
      expect(phone.phase()).toBe('sent');

      Object.assign(phone.hardware, { clockSkewMs: 0, position: northOf(SPOT, 1) });
      await phone.advance(65 * SECOND);
      expect((await expectOneSos({ mariner, phone })).lat).toBeCloseTo(northOf(SPOT, 1).lat, 5);
    },
  );
});
