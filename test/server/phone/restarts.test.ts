import { describe, expect, test, vi } from 'vitest';

import { ALERT_REQUESTS } from '../../../dev/link/faults';
import { northOf, SPOT } from '../../support/alerts';
import { atSea, expectOneSos, HOUR, MINUTE, recordsOf, SECOND, sendSos } from '../../support/phone';

async function killedInCountdown(deadMs) {
  const { mariner, phone } = await atSea();
  phone.app.sos.press();
  const pressed = phone.state().countdown;
  await phone.advance(0);
  phone.kill();
  await phone.advance(deadMs);
  return { mariner, phone, pressed };
}

describe('killed in the countdown', () => {
  test('and opened at once, the app keeps the deadline', async () => {
    const { mariner, phone, pressed } = await killedInCountdown(5 * SECOND);
    await phone.launch();
    expect(phone.state().countdown).toEqual(pressed);

    await phone.advance(15 * SECOND);
    await expectOneSos({ mariner, phone });
  });

  test.each([
    ['opened 9 minutes later', 9 * MINUTE, 'foreground'],
    ['woken by the system 3 hours later', 3 * HOUR, 'background'],
  ])('and %s, it sends at once', async (_when, deadMs, where) => {
    const { mariner, phone, pressed } = await killedInCountdown(deadMs);
    await phone.launch(where);
    await phone.advance(0);

    expect((await expectOneSos({ mariner, phone })).id).toBe(pressed.id);
    expect(phone.state().emergency.raisedAt).toBe(pressed.deadline);
  });

  test('and opened 11 minutes later, it counts down once more, and only once', async () => {
    const { mariner, phone, pressed } = await killedInCountdown(11 * MINUTE);
    await phone.launch();
    await phone.advance(19 * SECOND);
    expect(phone.state().countdown.id).toBe(pressed.id);
    expect(await recordsOf(mariner)).toEqual([]);

    phone.kill();
    await phone.advance(11 * MINUTE);
    await phone.launch();
    await phone.advance(0);
    await expectOneSos({ mariner, phone });
  });
});

test('a cancelled countdown sends nothing, also after a restart', async () => {
  const { phone } = await atSea();
  phone.app.sos.press();
  await phone.advance(19 * SECOND);
  phone.app.sos.cancelCountdown();
  await phone.advance(MINUTE);
  await phone.launch();
  await phone.advance(MINUTE);

  expect(phone.link.exchanges).toEqual([]);
  expect(await phone.app.sos.history()).toEqual([]);
  expect(phone.hardware).toMatchObject({ locationUpdates: null, reminderAt: null });
});

test.each([
  ['after storing', { mode: 'offline' }],
  ['before its request arrives', { mode: 'late', delayMs: 2 * MINUTE }],
  ['before the reply arrives', { mode: 'hang-reply' }],
])('killed %s, the app sends the same SOS at its next start', async (_when, fault) => {
  const { mariner, phone } = await atSea();
  phone.link.add({ ...fault, only: ALERT_REQUESTS, times: 1 });
  const id = await sendSos(phone);
  phone.kill();
  await phone.advance(MINUTE);
  await phone.launch();
  await phone.advance(0);
  expect(phone.phase()).toBe('sent');

  await phone.advance(MINUTE);
  expect((await expectOneSos({ mariner, phone })).id).toBe(id);
});

describe('a press before the disk has been read', () => {
  /** Starts the app on a disk that cannot give its alerts for now. */
  async function launchBlind(phone) {
    const { all } = phone.disk;
    const blind = vi
      .spyOn(phone.disk, 'all')
      .mockImplementation((query, values) => all(query.replace('own_alerts', 'unreadable'), values));
    await phone.launch();
    blind.mockRestore();
  }

  test('joins the SOS that is already open', async () => {
    const { mariner, phone } = await atSea();
    await sendSos(phone);
    await launchBlind(phone);
    phone.app.sos.press();
    expect(phone.phase()).toBe('countdown');

    await phone.advance(30 * SECOND);
    await expectOneSos({ mariner, phone });
  });

  test('with Send now, replaces the countdown that a killed app left', async () => {
    const { mariner, phone } = await killedInCountdown(0);
    await launchBlind(phone);
    await sendSos(phone);

    await phone.advance(30 * SECOND);
    await expectOneSos({ mariner, phone });
  });
});

describe('when SQLite refuses to write', () => {
  test('the SOS, and "I’m safe", go from memory', async () => {
    const { mariner, phone } = await atSea();
    await phone.disk.exec('PRAGMA query_only = ON');
    await sendSos(phone);
    await expectOneSos({ mariner, phone });
    phone.app.sos.imSafe();
    await phone.advance(0);

    await expectOneSos({ mariner, phone }, 'cancelled');
    expect(await phone.disk.all('SELECT id FROM own_alerts')).toEqual([]);
  });

  test('a waiting SOS is stored as soon as it can be', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    await phone.disk.exec('PRAGMA query_only = ON');
    await sendSos(phone);
    await phone.disk.exec('PRAGMA query_only = OFF');
    await phone.advance(5 * SECOND);

    await phone.launch();
    phone.setAirplaneMode(false);
    await phone.advance(0);
    await expectOneSos({ mariner, phone });
  });

  test('updates still count after a restart that lost the latest of them', async () => {
    const { mariner, phone } = await atSea({ position: SPOT });
    await sendSos(phone);
    await phone.disk.exec('PRAGMA query_only = ON');
    await phone.advance(3 * MINUTE);
    phone.kill();
    phone.hardware.position = northOf(SPOT, 1);
    await phone.advance(10 * SECOND);
    await phone.launch();
    await phone.advance(0);

    expect((await expectOneSos({ mariner, phone })).lat).toBeCloseTo(northOf(SPOT, 1).lat, 5);
  });
});

test('when SQLite hangs, the SOS still goes from the pocket, though a trip is stuck storing its fix', async () => {
  const { mariner, phone } = await atSea();
  vi.spyOn(phone.disk, 'run').mockReturnValue(new Promise(() => {}));
  phone.app.backgroundLocation.join({
    need: async () => null,
    onFixes: () => phone.app.database.run('SELECT 1'),
  });
  phone.app.sos.press();
  await phone.advance(SECOND);
  phone.setForeground(false);
  await phone.advance(24 * SECOND);

  await expectOneSos({ mariner, phone });
});
