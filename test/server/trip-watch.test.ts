import { distanceMetres } from '@domain/geo';
import { extendTrack } from '@domain/watch';
import { beforeEach, expect, test } from 'vitest';

import { rpc } from '../../dev/stack';
import { clearTheSea, family, minutesAgo, refusalOf, SPOT } from '../support/alerts';
import { ageTrip, passage, pollTrack, setSail, watchedBy } from '../support/watch';

let mariner, contact, pending;

beforeEach(async () => {
  await clearTheSea();
  ({ mariner, contact, pending } = await family());
});

test('the list follows a trip without waiting for the sweep, and keeps its end for a day', async () => {
  const shown = async () => (await watchedBy(contact))[0].trip;
  expect(await watchedBy(contact)).toMatchObject([{ mariner: { id: mariner.id }, trip: null }]);
  expect(await watchedBy(mariner)).toEqual([]);

  const trip = await setSail(mariner, [contact.email], { expected_return_at: minutesAgo(-60) });
  expect(await shown()).toMatchObject({ id: trip.id, fix: null, silent: false, overdue: false });
  await trip.report();
  await ageTrip(trip, '11 minutes');
  expect(await shown()).toMatchObject({ fix: SPOT, battery_pct: 41, silent: true, overdue: false });
  await ageTrip(trip, '80 minutes');
  expect(await shown()).toMatchObject({ silent: true, overdue: true });

  await trip.change({ ended_at: minutesAgo(0) });
  await ageTrip(trip, '23 hours');
  expect(await shown()).toMatchObject({
    fix: SPOT,
    ended_at: expect.any(String),
    silent: false,
    overdue: false,
  });
  await ageTrip(trip, '1 hour');
  expect(await shown()).toBeNull();
});

test('a poll brings only what is new, and a late upload falls into place', async () => {
  const fixes = passage(5, 60);
  const trip = await setSail(mariner, [contact.email], { started_at: fixes[0].at });
  await trip.report([fixes[0], fixes[3]]);
  const known = extendTrack(null, await pollTrack(contact, trip));
  expect(await pollTrack(contact, trip, known.cursor)).toMatchObject({ fixes: [], cursor: known.cursor });

  await trip.report(fixes);
  const news = await pollTrack(contact, trip, known.cursor);
  expect(news.fixes.map(([seq]) => seq)).toEqual([2, 3, 5]);
  expect(extendTrack(known, news).points.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5]);
});

test('a track of 20,000 fixes comes whole, to the metre', async () => {
  const fixes = passage(20_000, 15);
  const trip = await setSail(mariner, [contact.email], { started_at: fixes[0].at, interval_s: 15 });
  await trip.report(fixes);
  let track;
  do track = extendTrack(track, await pollTrack(contact, trip, track?.cursor));
  while (track.more);

  expect(track.points).toHaveLength(20_000);
  expect(track.points.filter((point, n) => distanceMetres(point, fixes[n]) > 1)).toEqual([]);
});

test.each([
  ['was not chosen', () => [pending], async () => {}],
  [
    'is revoked during the trip, even once invited again,',
    () => [contact.email],
    async (trip) => {
      expect((await pollTrack(contact, trip)).fixes).toHaveLength(1);
      const [{ link_id }] = (await rpc(contact, 'list_contacts')).mariners;
      await rpc(mariner, 'end_contact_link', { link_id });
      expect(await watchedBy(contact)).toEqual([]);
      await rpc(mariner, 'invite_contact', { email: contact.email });
    },
  ],
])('a contact who %s sees nothing of it', async (_who, chosen, meanwhile) => {
  const trip = await setSail(mariner, chosen());
  await trip.report();
  await meanwhile(trip);
  expect(await watchedBy(contact)).toMatchObject([{ trip: null }]);
  expect(await refusalOf(pollTrack(contact, trip))).toMatchObject({ code: 'not_found' });
  for (const table of ['trips', 'fixes'])
    expect((await contact.client.from(table).select()).data ?? []).toEqual([]);
});
