import { LIMITS } from '@domain/limits';
import { TRIP_INTERVALS_S } from '@domain/profile';
import { readRefusal } from '@domain/refusal';
import { silentAfterS } from '@domain/trip';
import { beforeEach, describe, expect, test } from 'vitest';

import { createPerson, linkContact, rpc, sql } from '../../dev/stack';
import { reportedFix, tripReport } from '../../dev/stack/trips';
import { minutesAgo, northOf, SPOT } from '../support/alerts';

let mariner;
beforeEach(async () => {
  mariner = await createPerson();
});

const sendReport = (trip, fixes = []) => rpc(mariner, 'report_trip', tripReport(trip, fixes));
const readTripRow = async ({ id }) => (await sql('select * from trips where id = $1', [id]))[0];
const createFixes = (length) => Array.from({ length }, (_, index) => reportedFix(index + 1, SPOT));

test('a late request undoes no later fix, return time or end', async () => {
  const { id } = await sendReport({});
  const [sooner, later] = [minutesAgo(-60), minutesAgo(-120)];
  await sendReport(
    { id, revision: 3, expected_return_at: later, ended_at: minutesAgo(0), distance_m: 900 },
    createFixes(2),
  );
  await sendReport({ id, revision: 2, expected_return_at: sooner }, [reportedFix(1, northOf(SPOT, 1))]);

  expect(await readTripRow({ id })).toMatchObject({
    state: 'ended',
    expected_return_at: new Date(later),
    last_lat: SPOT.lat,
    distance_m: 900,
  });
});

describe('a trip left open on another phone', () => {
  let lastFixAt, abandoned;
  beforeEach(async () => {
    lastFixAt = minutesAgo(300);
    abandoned = await sendReport({ started_at: minutesAgo(400) }, [reportedFix(1, SPOT, { at: lastFixAt })]);
    await sendReport({});
  });

  test('is ended at its last fix by a new trip', async () => {
    expect(await readTripRow(abandoned)).toMatchObject({ state: 'ended', ended_at: new Date(lastFixAt) });
  });

  test('reopens if that phone reports again', async () => {
    await sendReport({ id: abandoned.id }, [reportedFix(2, SPOT)]);

    expect(await readTripRow(abandoned)).toMatchObject({ state: 'active', ended_at: null });
  });
});

test('an earlier trip that uploads late leaves the current one active', async () => {
  const current = await sendReport({});
  await sendReport({ started_at: minutesAgo(400), ended_at: minutesAgo(300), revision: 2 });

  expect(await readTripRow(current)).toMatchObject({ state: 'active' });
});

test('someone else’s contact cannot be chosen', async () => {
  const other = await createPerson();
  await linkContact(other, await createPerson());
  const [{ link_id }] = (await rpc(other, 'list_contacts')).contacts;
  const receipt = await sendReport({ contact_ids: [link_id] });

  expect([receipt.contacts, (await readTripRow(receipt)).contact_ids]).toEqual([0, []]);
});

const TOO_MANY = { code: 'too_many_fixes', limit: LIMITS.fixesPerRequest };
const INVALID = { code: 'invalid_request' };

test.each([
  ['one fix too many', tripReport({}, createFixes(LIMITS.fixesPerRequest + 1)), TOO_MANY],
  ['a latitude of 91°', tripReport({}, [reportedFix(1, { lat: 91, lon: 0 })]), INVALID],
  ['a last fix with no time', tripReport({ last_fix: reportedFix(1, SPOT, { at: null }) }), INVALID],
  ['an interval that is not offered', tripReport({ interval_s: 7 }), INVALID],
  ['a start that is not a timestamp', tripReport({ started_at: 'at dawn' }), INVALID],
  ['an infinite return time', tripReport({ expected_return_at: 'infinity' }), INVALID],
  ['a return in the year 20270', tripReport({ expected_return_at: '20270-01-01T00:00:00Z' }), INVALID],
  ['no clock', { ...tripReport(), clock: null }, INVALID],
  ['fixes that are not an array', { ...tripReport(), fixes: {} }, INVALID],
])('%s is refused with its code, and nothing is stored', async (_what, report, refusal) => {
  const { error } = await mariner.client.rpc('report_trip', report);

  expect(readRefusal(error)).toMatchObject(refusal);
  expect(await readTripRow(report.trip)).toBeUndefined();
});

test.each(TRIP_INTERVALS_S)('at %i s, the app’s silence timeout equals the server’s', async (interval_s) => {
  const { id } = await sendReport({ interval_s });
  const timeoutS = silentAfterS(interval_s);
  const rows = await sql(
    `select private.is_silent(t, t.started_at + make_interval(secs => s)) as silent
     from trips t, unnest($2::int[]) s where t.id = $1 order by s`,
    [id, [timeoutS, timeoutS + 1]],
  );

  expect(rows).toEqual([{ silent: false }, { silent: true }]);
});
