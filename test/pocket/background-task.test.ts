import { sql, until } from '../../dev/stack';
import { ANCHORAGE, handset, pressAndPocket } from './handset';

const ADRIFT = { lat: 42.26, lon: -9.51 };
const DAY_MS = 86_400_000;

let phone;

beforeEach(async () => {
  phone = await handset();
});

const untilSent = () => until('the SOS to be sent', () => phone.phase() === 'sent');

test('at anchor, with while-in-use permission, the countdown ends and an update goes each minute', async () => {
  phone.fakeGps.background = 'denied';
  await pressAndPocket(phone);
  await phone.float(15);
  expect([phone.phase(), phone.tries()]).toEqual(['countdown', []]);
  await phone.float(5);
  expect(phone.phase()).toBe('sent');
  expect(await phone.records()).toMatchObject([{ state: 'sent', ...ANCHORAGE, battery_pct: 64 }]);
  expect(phone.reminders()).toEqual([]);

  await phone.float(120, ADRIFT);
  expect(phone.tries()).toEqual([20, 80, 140]);
  expect(await phone.records()).toMatchObject([ADRIFT]);

  await phone.setLocked(false);
  phone.sos.imSafe();
  await until('the receiver to stop', () => phone.fakeGps.updates === null);
  expect(await phone.records()).toMatchObject([{ state: 'cancelled' }]);
});

test('below 15% battery, an update goes every 5 minutes', async () => {
  phone.fakeBattery.level = 0.14;
  await pressAndPocket(phone);
  await phone.float(650);

  expect(phone.tries()).toEqual([20, 320, 620]);
  expect(await phone.records()).toMatchObject([{ battery_pct: 14 }]);
});

test('retries carry on, and get through while NetInfo still says offline', async () => {
  phone.setLink('none');
  phone.fakeLink.carries = true;
  phone.link.add({ mode: 'offline' });
  await pressAndPocket(phone);
  await phone.float(220);
  expect(phone.tries()).toEqual([20, 30, 50, 90, 150, 210]);
  expect(phone.reminders()).toHaveLength(1);

  phone.link.heal();
  await phone.float(10);
  expect([phone.phase(), phone.fakeLink.reported]).toEqual(['sent', 'none']);
  expect(await phone.records()).toHaveLength(1);
});

test('a request that hangs is timed out by a later run of the task', async () => {
  phone.link.add({ mode: 'hang', times: 1 });
  await pressAndPocket(phone);
  phone.sleep(20);
  const hungRun = phone.fix();
  await until('the first try', () => phone.tries().length === 1);
  phone.sleep(15);
  await Promise.all([phone.fix(), hungRun]);
  await phone.float(10);

  expect(phone.phase()).toBe('sent');
});

test('killed in the countdown and woken hours later, locked and with an expired token, it sends', async () => {
  await pressAndPocket(phone);
  const deadline = Date.now() + 20_000;
  phone.sleep(8 * 3600);
  phone.restart();
  await phone.receive(
    phone.reading(ADRIFT.lat, ADRIFT.lon),
    phone.reading(42.255, -9.505, { at: Date.now() - 60_000 }),
  );

  expect(phone.phase()).toBe('sent');
  const [record] = await phone.records();
  expect(record).toMatchObject({ ...ADRIFT, raised_fix: ANCHORAGE });
  expect(record.received_at - record.raised_at).toBeCloseTo(Date.now() - deadline, -1);
  await phone.float(60);
  expect(await phone.records()).toMatchObject([ANCHORAGE]);
});

test('woken before the keychain can be read, it keeps its updates and sends later', async () => {
  await pressAndPocket(phone);
  phone.fakeKeychain.broken = true;
  phone.restart();
  await phone.float(60);
  expect([phone.phase(), phone.tries()]).toEqual(['queued', []]);

  phone.fakeKeychain.broken = false;
  await phone.float(10);
  expect(phone.phase()).toBe('sent');
});

test('a run that brings only an error still ends the countdown', async () => {
  await pressAndPocket(phone);
  phone.sleep(20);
  await phone.runTask(phone.fakeGps.updates.task, { data: null, error: { message: 'Location unknown' } });

  expect(phone.phase()).toBe('sent');
});

test.each([
  ['a report from the siren', () => phone.fakeAudio.reportStatus()],
  ['a change of link', () => phone.setLink('wifi')],
])('if the fixes stop once the phone is locked, %s ends the countdown', async (_what, wake) => {
  await phone.startSiren();
  await pressAndPocket(phone);
  phone.sleep(20);
  wake();
  await untilSent();

  expect(await phone.records()).toMatchObject([ANCHORAGE]);
});

describe('on a trip', () => {
  const everySo = (seconds, last) => Array.from({ length: last / seconds + 1 }, (_, n) => n * seconds);

  test.each([15, 60, 300])(
    'check 7: locked for 10 minutes at anchor, it records every %i s',
    async (intervalS) => {
      await phone.beginTrip({ intervalS });
      expect(phone.fakeGps.updates.options.timeInterval).toBe(intervalS * 1000);
      await phone.setLocked(true);
      await phone.fix();
      await phone.float(600);

      const times = everySo(intervalS, 600);
      expect(await phone.recorded()).toEqual(times);
      expect(await phone.track()).toMatchObject(
        times.map((_, n) => ({ seq: n + 1, ...ANCHORAGE, battery_pct: 64 })),
      );
    },
  );

  test('killed and woken by a fix, locked and with an expired token, it carries on recording', async () => {
    await phone.beginTrip();
    await phone.fix();
    await phone.setLocked(true);
    phone.sleep(7200);
    phone.restart();
    await phone.fix(ADRIFT);
    await phone.float(60, ADRIFT);

    expect(await phone.recorded()).toEqual([0, 7200, 7260]);
    expect(await phone.track()).toMatchObject([ANCHORAGE, ADRIFT, ADRIFT]);
  });

  test('the system holds a reminder for the return time, which moves with it and goes at the end', async () => {
    phone.showLanguage('pt');
    await phone.beginTrip({ returnAt: Date.now() + 3_600_000 });
    expect(phone.reminders()).toMatchObject([
      { content: { title: 'Já regressou?' }, trigger: { seconds: 3600 } },
    ]);
    await phone.trips.setReturn(Date.now() + 7_200_000);
    expect(phone.reminders()).toMatchObject([{ trigger: { seconds: 7200 } }]);

    await phone.trips.end();
    expect(phone.reminders()).toEqual([]);
  });

  test('the last fix before the return time schedules the reminder again', async () => {
    await phone.beginTrip({ returnAt: Date.now() + 3_600_000 });
    await phone.fix();
    await phone.setLocked(true);
    phone.sleep(3570);
    await phone.fix();

    expect(phone.reminders()).toMatchObject([{ trigger: { seconds: 30 } }]);
  });

  describe('that is ended offline, with the phone then locked', () => {
    beforeEach(async () => {
      await phone.beginTrip();
      await phone.fix();
      phone.link.add({ mode: 'offline' });
      await phone.trips.end();
      await phone.setLocked(true);
      await phone.float(60);
    });

    test('the end uploads when coverage returns, and location updates then stop', async () => {
      phone.restart();
      phone.link.heal();
      await phone.float(60);

      const [{ trip_id }] = await phone.track();
      expect(await sql('select state from trips where id = $1', [trip_id])).toEqual([{ state: 'ended' }]);
      expect(phone.fakeGps.updates).toBeNull();
    });

    test('no further fix is recorded', async () => {
      expect(await phone.recorded()).toEqual([0]);
    });

    test('location updates stop after two hours without coverage', async () => {
      expect(phone.fakeGps.updates).not.toBeNull();
      phone.sleep(7200);
      await phone.fix();

      expect(phone.fakeGps.updates).toBeNull();
    });
  });

  test('an SOS quickens the one stream of fixes, and its end leaves the trip recording', async () => {
    await phone.beginTrip({ aboard: 3 });
    await pressAndPocket(phone);
    expect(phone.fakeGps.updates.options.timeInterval).toBe(5000);
    await phone.float(60);
    expect(await phone.records()).toMatchObject([{ state: 'sent', aboard: 3 }]);

    await phone.setLocked(false);
    phone.sos.imSafe();
    await until('the trip’s own interval', () => phone.fakeGps.updates.options.timeInterval === 60_000);
    await phone.setLocked(true);
    await phone.float(60);
    expect(await phone.recorded()).toEqual([0, 60, 120]);
  });

  test('ending the trip leaves an SOS reporting', async () => {
    await phone.beginTrip();
    await phone.fix();
    await phone.pressSos();
    await phone.trips.end();
    await phone.setLocked(true);
    await phone.float(80, ADRIFT);

    expect([phone.tries(), await phone.recorded()]).toEqual([[20, 80], [0]]);
    expect(await phone.records()).toMatchObject([ADRIFT]);
  });
});

test('battery −1, a fix at 0° 0° and one with an absurd date are left out, and the SOS goes', async () => {
  phone.fakeBattery.level = -1;
  await phone.pressSos();
  await phone.fix(ANCHORAGE, { at: Date.now() * 1e6 });
  await phone.float(20, { lat: 0, lon: 0 });

  expect(await phone.records()).toMatchObject([{ state: 'sent', lat: null, lon: null, battery_pct: null }]);
});

describe.each([
  ['a day ahead of', DAY_MS],
  ['a day behind', -DAY_MS],
  ['a GPS week rollover behind', -1024 * 7 * DAY_MS],
])('with satellite timestamps %s the phone clock', (_description, offsetMs) => {
  test('satellite fixes replace an earlier network fix, and reach the server as current', async () => {
    await pressAndPocket(phone);
    for (let elapsedS = 0; elapsedS < 20; elapsedS += 5) {
      phone.sleep(5);
      await phone.fix(ADRIFT, { at: Date.now() + offsetMs });
    }

    const [record] = await phone.records();
    expect(record).toMatchObject(ADRIFT);
    expect(record.received_at - record.fix_at).toBeLessThan(60_000);
  });
});

describe('with nothing to wake the app', () => {
  test.each([
    ['no location permission', 'denied'],
    ['no reception', 'granted'],
  ])('(%s), locking the phone in the countdown sends at once', async (_why, permission) => {
    phone.fakeGps.foreground = permission;
    await phone.pressSos();
    await phone.setLocked(true);
    await untilSent();

    expect(phone.tries()).toEqual([0]);
  });

  test('and no signal, the system is left a reminder in the user’s language, and NetInfo sends it', async () => {
    phone.fakeGps.foreground = 'denied';
    phone.showLanguage('es');
    phone.setLink('none');
    await phone.pressSos();
    await phone.setLocked(true);
    expect(phone.phase()).toBe('queued');
    expect(phone.reminders()).toMatchObject([
      { content: { title: 'SOS aún sin enviar' }, trigger: { seconds: 30 } },
    ]);

    phone.setLink('cellular');
    await untilSent();
    expect(phone.reminders()).toEqual([]);
  });
});
