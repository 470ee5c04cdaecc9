import { describe, expect, test } from 'vitest';

import { isConfirmed } from '@/store/useTripStore';

import { SATELLITE_LINK } from '../../../dev/link/faults';
import { startBackdatedTrip } from '../../../dev/phone/backdated-trip';
import { createPerson, linkContact, rpc, sql, sweep } from '../../../dev/stack';
import { northOf, SPOT } from '../../support/alerts';
import { atSea, HOUR, MINUTE, requestsOf, SECOND } from '../../support/phone';

const REPORT_REQUESTS = /rpc\/report_trip/;
const WEEK = 7 * 24 * HOUR;

async function setUpPhone(options = {}) {
  const { mariner, phone } = await atSea(options);
  return {
    mariner,
    phone,
    beginTrip: (plan = {}) =>
      phone.app.trips.begin({ contactIds: [], intervalS: 60, returnAt: null, aboard: null, ...plan }),
    getState: () => ({ ...phone.app.tripStore.getState(), ...phone.app.outbox.state.getState() }),
    readTripRows: () => sql('select * from trips where user_id = $1 order by last_seq', [mariner.id]),
    readFixRows: () =>
      sql('select f.* from fixes f join trips t on t.id = f.trip_id where t.user_id = $1 order by f.id', [
        mariner.id,
      ]),
  };
}

const createNorthboundTrack = (length) => Array.from({ length }, (_, index) => northOf(SPOT, index / 50));
const createSequence = (length) => Array.from({ length }, (_, index) => ({ seq: index + 1 }));

test('two trips recorded offline, across a restart, upload complete and ended', async () => {
  const { phone, beginTrip, getState, readTripRows, readFixRows } = await setUpPhone({ airplaneMode: true });
  await beginTrip({ aboard: 3 });
  await phone.advance(2 * MINUTE);
  await phone.app.trips.end();
  await beginTrip();
  await phone.advance(2 * MINUTE);
  await phone.launch();
  await phone.advance(MINUTE);
  await phone.app.trips.end();
  expect([isConfirmed(getState().ended), getState().waiting['trip-fix']]).toEqual([false, 5]);

  phone.setAirplaneMode(false);
  await phone.advance(0);
  expect([isConfirmed(getState().ended), getState().waiting]).toEqual([true, {}]);
  expect(await readTripRows()).toMatchObject([
    { state: 'ended', aboard: 3, last_seq: 2 },
    { state: 'ended', aboard: null, last_seq: 3 },
  ]);
  expect(await readFixRows()).toMatchObject([...createSequence(2), ...createSequence(3)]);
});

describe('a backlog', () => {
  test('uploads oldest first, in batches of 500, with the recorded timestamps', async () => {
    const { phone, readFixRows } = await setUpPhone({ position: null });
    const track = createNorthboundTrack(1200);
    await startBackdatedTrip(phone, track);
    const startedAt = phone.clock.now() - 1199 * 15 * SECOND;
    phone.setAirplaneMode(false);
    await phone.advance(0);

    const batchSizes = requestsOf(phone, REPORT_REQUESTS).map(({ body }) => JSON.parse(body).fixes.length);
    expect(batchSizes).toEqual([0, 500, 500, 200]);
    expect((await readFixRows()).map(({ recorded_at }) => recorded_at - startedAt)).toEqual(
      track.map((_, index) => index * 15 * SECOND),
    );
  });

  test('sends the latest position and return time in its first request', async () => {
    const { phone, readTripRows, readFixRows } = await setUpPhone({ position: null });
    const track = createNorthboundTrack(1200);
    await startBackdatedTrip(phone, track);
    const lastFixAt = phone.clock.now();
    await phone.app.trips.setReturn(lastFixAt + HOUR);
    phone.link.add({ mode: 'lose-reply', only: REPORT_REQUESTS });
    phone.setAirplaneMode(false);
    await phone.advance(0);

    expect(await readFixRows()).toEqual([]);
    expect(await readTripRows()).toMatchObject([
      {
        last_lat: expect.closeTo(track.at(-1).lat, 5),
        last_fix_at: new Date(lastFixAt),
        expected_return_at: new Date(lastFixAt + HOUR),
        distance_m: expect.closeTo((1199 / 50) * 1852, -3),
      },
    ]);
  });

  test.each([
    { mode: 'lose-reply', times: 4 },
    { mode: 'duplicate' },
    { mode: 'portal', status: 200, times: 3 },
    { mode: 'status', status: 503, times: 3 },
    SATELLITE_LINK,
  ])('is stored once over a link that is $mode', async (fault) => {
    const { phone, getState, beginTrip, readFixRows } = await setUpPhone();
    await beginTrip({ intervalS: 15 });
    await phone.advance(0);
    phone.setAirplaneMode(true);
    await phone.advance(HOUR);
    await phone.app.trips.end();
    phone.link.add({ ...fault, only: REPORT_REQUESTS });
    phone.setAirplaneMode(false);
    await phone.advance(15 * MINUTE);

    expect(getState().waiting).toEqual({});
    expect(await readFixRows()).toMatchObject(createSequence(240));
  });
});

test.each([
  ['a GPS date 1,024 weeks old', 0, -1024 * WEEK],
  ['a phone and its fixes 3 hours behind', -3 * HOUR, -3 * HOUR],
  ['a phone and its fixes 3 hours ahead', 3 * HOUR, 3 * HOUR],
  ['a phone 3 hours behind the satellites', -3 * HOUR, 0],
  ['a phone 3 hours ahead of the satellites', 3 * HOUR, 0],
])('%s causes no false silence, and moves no return time', async (_what, clockSkewMs, gpsSkewMs) => {
  const { phone, beginTrip, readTripRows } = await setUpPhone({ clockSkewMs, position: null });
  await beginTrip({ returnAt: phone.app.clock.now() + HOUR });
  for (let minute = 0; minute < 3; minute += 1) {
    await phone.advance(MINUTE);
    phone.app.system.emit('fixes', [
      { ...SPOT, accuracyM: 8, speedMs: 0, courseDeg: 0, at: phone.clock.now() + gpsSkewMs },
    ]);
  }
  await phone.advance(0);
  const [{ id, expected_return_at, started_at }] = await readTripRows();
  expect(expected_return_at - started_at).toBeCloseTo(HOUR, -1);

  await sql(`update trips set started_at = now() - interval '1 hour' where id = $1`, [id]);
  await sweep();
  expect(await readTripRows()).toMatchObject([{ state: 'active', last_lat: SPOT.lat }]);
});

test('a fix with an out-of-range speed or accuracy is still stored', async () => {
  const { phone, beginTrip, readFixRows } = await setUpPhone({ position: null });
  await beginTrip();
  phone.app.system.emit('fixes', [
    { ...SPOT, accuracyM: 1e-60, speedMs: 4e38, courseDeg: 0, at: phone.clock.now() },
  ]);
  await phone.advance(0);

  expect(await readFixRows()).toMatchObject([{ ...SPOT, accuracy_m: 0, speed_ms: null }]);
});

test('refused fixes are kept with the refusal code until a retry uploads them', async () => {
  const { mariner, phone, beginTrip, getState, readFixRows } = await setUpPhone();
  await beginTrip();
  await phone.advance(MINUTE);
  const setTripOwner = ({ id }) =>
    sql('update trips set user_id = $1 where id = $2', [id, getState().trip.id]);
  await setTripOwner(await createPerson());
  await phone.advance(2 * MINUTE);
  await setTripOwner(mariner);
  await phone.advance(MINUTE);
  expect(getState().failed).toMatchObject([{ code: 'id_taken', count: 2 }]);

  await phone.app.trips.retryRefused();
  await phone.advance(0);
  expect(getState().failed).toEqual([]);
  expect((await readFixRows()).map(({ seq }) => seq)).toEqual([1, 4, 2, 3]);
});

describe('when SQLite refuses writes', () => {
  test('the failure is shown until recording resumes, with no gap in the sequence', async () => {
    const { phone, beginTrip, getState, readFixRows } = await setUpPhone();
    await beginTrip();
    await phone.advance(MINUTE);
    await phone.disk.exec('PRAGMA query_only = ON');
    await phone.advance(MINUTE);
    expect(getState().diskRefused).toBe(true);

    await phone.disk.exec('PRAGMA query_only = OFF');
    await phone.advance(MINUTE);
    expect(getState().diskRefused).toBe(false);
    expect(await readFixRows()).toMatchObject(createSequence(2));
  });

  test('ending the trip rejects and leaves it active', async () => {
    const { phone, beginTrip, getState } = await setUpPhone();
    await beginTrip();
    await phone.advance(0);
    await phone.disk.exec('PRAGMA query_only = ON');

    await expect(phone.app.trips.end()).rejects.toThrow();
    expect(getState().trip).toMatchObject({ endedAt: null });
  });
});

test('the receipt counts no contacts once the last chosen one is revoked', async () => {
  const { mariner, phone, beginTrip, getState } = await setUpPhone();
  const contact = await createPerson();
  await linkContact(mariner, contact);
  const [{ link_id }] = (await rpc(mariner, 'list_contacts')).contacts;
  await beginTrip({ contactIds: [link_id] });
  await phone.advance(MINUTE);
  expect(getState().trip.receipt.contacts).toBe(1);

  await rpc(contact, 'end_contact_link', { link_id });
  await phone.advance(MINUTE);
  expect(getState().trip.receipt.contacts).toBe(0);
});

test('two concurrent starts create one trip', async () => {
  const { phone, beginTrip, readTripRows } = await setUpPhone();
  await Promise.all([beginTrip(), beginTrip()]);
  await phone.advance(0);

  expect(await readTripRows()).toHaveLength(1);
});

test('signing out is refused until the server has the trip’s end', async () => {
  const { phone, beginTrip, readTripRows } = await setUpPhone({ airplaneMode: true });
  await beginTrip();
  await expect(phone.app.auth.signOut()).rejects.toMatchObject({ code: 'trip_open' });
  await phone.app.trips.end();
  await expect(phone.app.auth.signOut()).rejects.toMatchObject({ code: 'trip_open' });

  phone.setAirplaneMode(false);
  await phone.advance(0);
  await phone.app.auth.signOut();
  expect(await readTripRows()).toMatchObject([{ state: 'ended' }]);
});
