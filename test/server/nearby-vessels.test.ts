import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { distanceMetres, wrapLongitude } from '@domain/geo';
import { NEARBY_RANGE_NM } from '@domain/limits';

import { createPerson, sql, sweep } from '../../dev/stack';
import {
  clearTheSea,
  family,
  fixAt,
  inboxOf,
  northOf,
  pushedKinds,
  raise,
  sendAlert,
  SPOT,
  statusOf,
  tried,
  vesselAt,
} from '../support/alerts';

const TOLD = ['alert_raised'];
let mariner;

beforeEach(async () => {
  await clearTheSea();
  mariner = await createPerson();
});

const pushedTo = (vessels) => Promise.all(vessels.map(pushedKinds));
const move = ({ id }, { lat, lon }) =>
  sql(`update trips set last_lat = $2, last_lon = $3, last_fix_at = now() where user_id = $1`, [
    id,
    lat,
    lon,
  ]);
const eastOf = ({ lat, lon }, nm) => ({
  lat,
  lon: wrapLongitude(lon + nm / 60.0405 / Math.cos((lat * Math.PI) / 180)),
});

test.each([
  ['to the north', SPOT, northOf],
  ['to the east, at 70° N', { lat: 70, lon: 20 }, eastOf],
  ['eastward across 180°', { lat: -17, lon: 179.9 }, eastOf],
  ['westward across 180°', { lat: -17, lon: -179.9 }, (from, nm) => eastOf(from, -nm)],
  [
    'across the pole',
    { lat: 89.9, lon: 10 },
    (from, nm) => ({ lat: 180 - northOf(from, nm).lat, lon: -170 }),
  ],
])('a vessel at 19.9 NM is told and one at 20.1 NM is not, %s', async (_where, spot, away) => {
  const vessels = await Promise.all([-0.1, 0.1].map((nm) => vesselAt(away(spot, NEARBY_RANGE_NM + nm))));
  await raise(mariner, { fix: fixAt(spot) });
  expect(await pushedTo(vessels)).toEqual([TOLD, []]);
});

test("the search agrees with the app's distance anywhere on the globe", async () => {
  await vesselAt(SPOT, { account: mariner });
  const thousandths = (most) => fc.integer({ min: -most * 1000, max: most * 1000 }).map((n) => n / 1000);
  const property = fc.asyncProperty(...[89, 180, 25, 25].map(thousandths), async (lat, lon, north, east) => {
    const there = eastOf(northOf({ lat, lon }, north), east);
    await move(mariner, there);
    const found = await sql(`select private.vessels_near($1, $2, now())`, [lat, lon]);
    expect(found.length).toBe(distanceMetres({ lat, lon }, there) <= NEARBY_RANGE_NM * 1852 ? 1 : 0);
  });
  await fc.assert(property, { seed: 16, numRuns: 150 });
});

test('a fix 14 minutes old counts, also on a trip just gone silent; one of 16, or an ended trip, does not', async () => {
  const vessels = await Promise.all(
    [{ ageMinutes: 14 }, { ageMinutes: 14, state: 'silent' }, { ageMinutes: 16 }, { state: 'ended' }].map(
      (trip) => vesselAt(SPOT, trip),
    ),
  );
  await raise(mariner);
  expect(await pushedTo(vessels)).toEqual([TOLD, TOLD, [], []]);
});

test('a vessel that comes within range of an open SOS is told once, and of an ended one never', async () => {
  const [first, late] = await Promise.all([30, 40].map((nm) => vesselAt(northOf(SPOT, nm))));
  const sos = await raise(mariner);
  expect(await pushedKinds(first)).toEqual([]);

  for (const nm of [19, 25, 10]) {
    await move(first, northOf(SPOT, nm));
    await sweep();
    expect(await pushedKinds(first)).toEqual(TOLD);
  }

  await sendAlert(mariner, { ...sos, state: 'cancelled' });
  await move(late, SPOT);
  await sweep();
  expect([await pushedKinds(late), await inboxOf(late)]).toEqual([[], []]);
});

test('an SOS with no position tells vessels when its first fix comes, and others as it drifts', async () => {
  const vessels = await Promise.all([0, 30].map((nm) => vesselAt(northOf(SPOT, nm))));
  const sos = await raise(mariner, { fix: null });
  expect(await pushedTo(vessels)).toEqual([[], []]);

  await sendAlert(mariner, { ...sos, seq: 2, fix: fixAt(SPOT) });
  await tried(sos);
  expect(await pushedTo(vessels)).toEqual([TOLD, []]);

  await sendAlert(mariner, { ...sos, seq: 3, fix: fixAt(northOf(SPOT, 12)) });
  await tried(sos);
  expect(await pushedTo(vessels)).toEqual([TOLD, TOLD]);
});

test('the sender is no nearby vessel, a contact nearby is told as a contact, and two trips are one vessel', async () => {
  const { mariner: sender, contact } = await family();
  const vessel = await vesselAt(SPOT);
  await Promise.all([sender, contact, vessel].map((account) => vesselAt(SPOT, { account })));
  const sos = await raise(sender);
  await sweep();

  expect((await statusOf(sender, sos)).vessels.told).toBe(1);
  expect(await inboxOf(sender)).toEqual([]);
  expect(await inboxOf(contact)).toMatchObject([{ audience: 'contact' }]);
  expect(await pushedTo([contact, vessel])).toEqual([TOLD, TOLD]);
});
