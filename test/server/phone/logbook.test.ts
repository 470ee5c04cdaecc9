import { PLAN_LIMITS } from '@domain/entitlement';
import { METRES_PER_NM } from '@domain/geo';
import { historySince } from '@domain/logbook';
import { describe, expect, test, vi } from 'vitest';

import { createLogbookCopy } from '@/shared/logbook/logbook-copy';

import {
  buyPlan,
  changeSubscription,
  createOperator,
  createPersonOn,
  rpc,
  sql,
  uniqueEmail,
} from '../../../dev/stack';
import { addPastTrips, addTrack, addWaypoints, everyDay } from '../../../dev/stack/logbook';
import { northOf, onIncident, SPOT } from '../../support/alerts';
import { logbookPhone, setPlan } from '../../support/logbook';
import { MINUTE, requestsOf, sendSos } from '../../support/phone';

const SECTIONS = ['trips', 'alerts', 'waypoints'];
const READINGS = /rpc\/read_logbook/;
const ids = (entries) => entries.map(({ id }) => id);

async function addAlerts({ id }, daysAgo, { kind = 'sos', state = 'cancelled' } = {}) {
  return ids(
    await sql(
      `insert into alerts (id, user_id, kind, state, raised_at, dismissed_at)
       select gen_random_uuid(), $1, $2, $3, now() - days * interval '24 hours', now() from unnest($4::float8[]) days
       returning id`,
      [id, kind, state, daysAgo],
    ),
  );
}

describe('history', () => {
  const DAYS = [6.99, 7.01, 29.99, 30.01, 400];

  test.each([
    ['free', 1, 0],
    ['pro', 3, 3],
    ['pro_plus', 5, 5],
  ])('on %s, the server and a phone with no signal show the same', async (plan, tripCount, alertCount) => {
    const mariner = await createPersonOn('pro_plus');
    const [underWay] = ids(
      await sql(
        `insert into trips (user_id, started_at) values ($1, now() - interval '500 days') returning id`,
        [mariner.id],
      ),
    );
    const trips = await addPastTrips(mariner, DAYS);
    const [open] = await addAlerts(mariner, [500], { state: 'acknowledged' });
    const alerts = [
      ...(await addAlerts(mariner, DAYS.slice(0, -1))),
      ...(await addAlerts(mariner, DAYS.slice(-1), { kind: 'test', state: 'sent' })),
    ];
    const expected = {
      trips: [underWay, ...trips.slice(0, tripCount)],
      alerts: [open, ...alerts.slice(0, alertCount)],
    };
    const { sync, read } = await logbookPhone(mariner);
    await Promise.all([sync('trips'), sync('alerts')]);
    await setPlan(mariner, plan);

    for (const [section, shown] of Object.entries(expected)) {
      expect(ids(await read(section, historySince(section, PLAN_LIMITS[plan], Date.now())))).toEqual(shown);
      expect(ids(await sync(section))).toEqual(shown);
      const { data: rows } = await mariner.client.from(section).select('id');
      expect(ids(rows).sort()).toEqual([...shown].sort());
    }
    const tracks = await Promise.all(
      trips.map((trip_id) => mariner.client.rpc('logbook_track', { trip_id })),
    );
    expect(tracks.map(({ status }) => status)).toEqual(
      trips.map((_, index) => (index < tripCount ? 200 : 404)),
    );
  });

  test('a downgrade and then an upgrade shows everything again', async () => {
    const mariner = await createPersonOn('free');
    await Promise.all([addPastTrips(mariner, DAYS), addAlerts(mariner, DAYS), addWaypoints(mariner, 70)]);
    const { sync } = await logbookPhone(mariner);
    const shown = () => Promise.all(SECTIONS.map((section) => sync(section)));
    const counts = (lists) => lists.map(({ length }) => length);

    await buyPlan(mariner, 'proplus_m');
    const all = await shown();
    expect(counts(all)).toEqual([5, 5, 70]);
    await changeSubscription(mariner, 'expire');
    expect(counts(await shown())).toEqual([1, 0, 0]);
    await buyPlan(mariner, 'pro_m');
    expect(counts(await shown())).toEqual([3, 3, 50]);
    await buyPlan(mariner, 'proplus_y');
    expect(await shown()).toEqual(all);
  });
});

describe('a new phone', () => {
  test('restores 2,000 trips and 5,000 waypoints whole, and goes on from where the link broke', async () => {
    const mariner = await createPersonOn('pro_plus');
    const [trips] = await Promise.all([addPastTrips(mariner, everyDay(2000)), addWaypoints(mariner, 5000)]);
    const { phone, read, sync } = await logbookPhone(mariner);

    const cutOff = createLogbookCopy({ ...phone.app, onChange: () => phone.setAirplaneMode(true) });
    await expect(cutOff.refresh(mariner.id, 'trips')).rejects.toMatchObject({ kind: 'unreachable' });
    const arrived = ids(await read('trips'));
    expect(arrived.length).toBeGreaterThanOrEqual(1000);
    expect(arrived).toEqual(trips.slice(0, arrived.length));

    phone.setAirplaneMode(false);
    expect(ids(await sync('trips'))).toEqual(trips);
    expect(requestsOf(phone, READINGS)).toHaveLength(2);
    expect((await sync('waypoints')).map(({ created_at, ...waypoint }) => waypoint)).toEqual(
      await sql('select id, name, lat, lon from waypoints where user_id = $1 order by created_at desc', [
        mariner.id,
      ]),
    );
  });

  test('fetches a track once, and again only while some of it is missing', async () => {
    const mariner = await createPersonOn('pro');
    const [id] = await addPastTrips(mariner, [1]);
    await addTrack(id, 1500);
    await sql('update trips set last_seq = 1501 where id = $1', [id]);
    const { phone, trips, sync } = await logbookPhone(mariner);
    const [trip] = await sync('trips');
    expect(await trips.track(mariner.id, trip)).toHaveLength(1500);

    await sql('insert into fixes (trip_id, seq, lat, lon, recorded_at) values ($1, 1501, 42, -9, now())', [
      id,
    ]);
    const whole = await trips.track(mariner.id, trip);
    expect([whole.length, whole.at(-1)]).toEqual([1501, { lat: 42, lon: -9 }]);
    phone.setAirplaneMode(true);
    expect(await trips.track(mariner.id, trip)).toEqual(whole);
  });
});

test('a trip sailed with no signal is in the logbook at once, and later on the other phone', async () => {
  const mariner = await createPersonOn('free');
  const { contacts } = await rpc(mariner, 'invite_contact', { email: uniqueEmail() });
  const { phone, trips, read, sync } = await logbookPhone(mariner, { position: SPOT, airplaneMode: true });
  await phone.app.trips.begin({
    contactIds: [contacts[0].link_id],
    intervalS: 300,
    returnAt: null,
    aboard: 2,
  });
  for (const miles of [0, 1, 2]) {
    phone.hardware.position = northOf(SPOT, miles);
    await phone.advance(10 * MINUTE);
  }
  await phone.app.trips.end();
  const [trip] = await read('trips');
  expect(trip.distance_m / METRES_PER_NM).toBeCloseTo(2);
  expect(Date.parse(trip.ended_at) - Date.parse(trip.started_at)).toBe(30 * MINUTE);
  const track = await trips.track(mariner.id, trip);
  expect([track.length, track[0], track.at(-1)]).toEqual([trip.fixes, SPOT, northOf(SPOT, 2)]);

  phone.setAirplaneMode(false);
  expect(await sync('trips')).toEqual([trip]);
  const other = await logbookPhone(mariner);
  const [restored] = await other.sync('trips');
  expect(restored).toMatchObject({ id: trip.id, aboard: 2, distance_m: expect.closeTo(trip.distance_m, 0) });
  expect(await other.trips.track(mariner.id, restored)).toHaveLength(track.length);
});

test('a check fetches only the part that has changed', async () => {
  const mariner = await createPersonOn('pro_plus');
  const [, changed] = await addPastTrips(mariner, [1, 100, 200]);
  const partsFor = async (held) => (await rpc(mariner, 'read_logbook', { section: 'trips', held })).parts;
  const held = Object.fromEntries((await partsFor({})).map(({ name, digest }) => [name, digest]));
  expect(await partsFor(held)).toEqual([]);
  await sql('update trips set distance_m = 5 where id = $1', [changed]);
  expect(await partsFor(held)).toMatchObject([{ entries: [{ id: changed, distance_m: 5 }] }]);
});

test('a reading that the server made before a deletion does not bring the waypoint back', async () => {
  const mariner = await createPersonOn('pro');
  await addWaypoints(mariner, 1);
  const [{ id }] = await sql('select id from waypoints where user_id = $1', [mariner.id]);
  const { phone, waypoints, sync } = await logbookPhone(mariner);
  const { rpc: ask } = phone.app.server;
  vi.spyOn(phone.app.server, 'rpc').mockImplementationOnce(async (...call) => {
    const reply = await ask(...call);
    await waypoints.remove(mariner.id, id);
    await phone.advance(0);
    return reply;
  });
  expect(await sync('waypoints')).toEqual([]);
});

test('nor does the late reply to a try that a reconnection overtook', async () => {
  const mariner = await createPersonOn('pro');
  const { phone, waypoints, read } = await logbookPhone(mariner);
  const { rpc: ask } = phone.app.server;
  let deliver;
  vi.spyOn(phone.app.server, 'rpc').mockImplementationOnce((...call) =>
    ask(...call).then((reply) => new Promise((resolve) => (deliver = () => resolve(reply)))),
  );
  const id = await waypoints.add(mariner.id, 'Reef', SPOT);
  await phone.advance(0);
  await waypoints.remove(mariner.id, id);
  phone.reportLink();
  await phone.advance(0);
  deliver();
  await phone.advance(0);
  expect(await read('waypoints')).toEqual([]);
});

test('an alert is in the logbook from when it is queued, always with the latest that is known', async () => {
  const [mariner, operator] = await Promise.all([createPersonOn('pro'), createOperator()]);
  const { phone, read, sync } = await logbookPhone(mariner);
  phone.setAirplaneMode(true);
  const id = await sendSos(phone);
  expect(await read('alerts', Infinity)).toMatchObject([{ id, phase: 'queued', timeline: [] }]);

  phone.setAirplaneMode(false);
  expect(await sync('alerts')).toMatchObject([{ phase: 'sent', ongoing: true }]);
  await onIncident(operator, 'acknowledge_incident', { id }, { message: 'Lifeboat leaving' });
  const [{ phase, timeline }] = await sync('alerts');
  expect(phase).toBe('acknowledged');
  expect(timeline.at(-1)).toMatchObject({ kind: 'acknowledged', message: 'Lifeboat leaving' });

  phone.setAirplaneMode(true);
  phone.app.sos.imSafe();
  expect(await read('alerts')).toMatchObject([{ phase: 'cancelling', timeline }]);
  phone.setAirplaneMode(false);
  await phone.advance(0);
  expect(await read('alerts')).toMatchObject([{ phase: 'cancelled', ongoing: false }]);
  expect(await read('alerts', Infinity)).toEqual([]);
});
