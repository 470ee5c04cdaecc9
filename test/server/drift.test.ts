import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { addDays, startOfDay } from 'date-fns';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { driftRunSchema } from '@domain/drift';
import { distanceMetres } from '@domain/geo';

import { formulaGrid } from '../../dev/sea/formula-grid';
import {
  callFunction,
  createOperator,
  createPerson,
  createPersonOn,
  serviceClient,
  sql,
} from '../../dev/stack';
import { evenAxis } from '../../supabase/functions/_shared/sea/axis.ts';
import { DAY_MS } from '../../supabase/functions/_shared/sea/series.ts';
import { publish } from '../../tools/sea/publish';
import { refusalOf } from '../support/alerts';
import { getMiddayTimeZone, waitIfNearUtcMidnight } from '../support/calendar';
import { removeSeaData } from '../support/published-sea';

const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

beforeAll(async () => {
  await removeSeaData();
  const axes = {
    lats: evenAxis(41, 44, 4),
    times: evenAxis(Date.now() - 20 * DAY_MS, Date.now() + 20 * DAY_MS, 41),
  };
  await publish(serviceClient(), [
    formulaGrid({ ...axes, field: 'current', name: 'Steady current', lons: evenAxis(-16, -7, 10) }, () => [
      -0.2, 0,
    ]),
    formulaGrid({ ...axes, field: 'wind', name: 'Steady wind', lons: evenAxis(-13, -7, 7) }, () => [-10, 0]),
  ]);
});
afterAll(removeSeaData);

const request = (changes = {}) => ({
  id: randomUUID(),
  start_lat: 42.2,
  start_lon: -9.5,
  start_at: inDays(0),
  object_type: 'person',
  hours: 6,
  ...changes,
});
const send = ({ token }, changes) => callFunction('drift', { token, body: request(changes) });

/** The outcome, or the refusal's code. */
async function answerTo(caller, changes) {
  const response = await send(caller, changes);
  return response.ok ? (await response.json()).outcome : (await refusalOf(Promise.resolve(response))).code;
}
const atOnce = async (count, caller, changes) =>
  (await Promise.all(Array.from({ length: count }, () => answerTo(caller, changes)))).sort();
const storedBy = async ({ client }) => (await client.from('drift_runs').select().throwOnError()).data;

test('a run is computed, names its data and is kept for its owner', async () => {
  const mariner = await createPerson();
  const run = driftRunSchema.parse(await (await send(mariner, { hours: 24, object_type: 'raft' })).json());
  expect(run).toMatchObject({ owner_id: mariner.id, source: 'user', outcome: 'complete', demo: false });
  expect(run.data).toMatchObject([
    { field: 'current', name: 'Steady current' },
    { field: 'wind', name: 'Steady wind' },
  ]);
  expect(run.path).toHaveLength(25);
  expect(distanceMetres(run.path[0], run.path[24]) / 86_400).toBeCloseTo(0.6, 2);
  expect(await storedBy(mariner)).toMatchObject([run]);
});

describe('the daily limit', () => {
  beforeEach(waitIfNearUtcMidnight);

  test.each([
    ['free', 0, 'drift_not_in_plan'],
    ['pro', 3, 'drift_daily_limit'],
    ['pro_plus', 20, 'drift_daily_limit'],
  ])('of %s is %i under parallel requests', async (plan, limit, code) => {
    const mariner = await createPersonOn(plan);
    expect(await atOnce(limit + 5, mariner)).toEqual([
      ...Array(limit).fill('complete'),
      ...Array(5).fill(code),
    ]);
    expect(await storedBy(mariner)).toHaveLength(limit);
  });

  test('is named in the refusal, and starts again at midnight UTC', async () => {
    const mariner = await createPersonOn('pro', { time_zone: 'Pacific/Auckland' });
    const backdate = (shift) =>
      sql(`update drift_runs set created_at = date_trunc('day', now(), 'UTC') + $2 where owner_id = $1`, [
        mariner.id,
        shift,
      ]);
    await atOnce(3, mariner);
    await backdate('0 seconds');
    expect(await refusalOf(send(mariner))).toMatchObject({ code: 'drift_daily_limit', limit: 3 });
    await backdate('-1 second');
    expect(await answerTo(mariner)).toBe('complete');
  });

  test('does not count refused starts', async () => {
    const mariner = await createPersonOn('pro');
    expect(await Promise.all([-7.5, -14, -18].map((start_lon) => answerTo(mariner, { start_lon })))).toEqual([
      'drift_start_on_land',
      'drift_no_wind',
      'drift_no_current',
    ]);
    expect(await atOnce(3, mariner)).toEqual(Array(3).fill('complete'));
  });

  test('counts a repeated request once', async () => {
    const mariner = await createPersonOn('pro');
    const repeated = request();
    expect(await atOnce(5, mariner, repeated)).toEqual(Array(5).fill('complete'));
    expect(await answerTo(mariner, { ...repeated, hours: 12 })).toBe('id_taken');
    expect(await storedBy(mariner)).toHaveLength(1);
  });
});

test.each([
  ['pro', 0, 3],
  ['pro_plus', -7, 5],
])('%s may start from local day %i until day %i', async (plan, first, end) => {
  const time_zone = getMiddayTimeZone();
  const mariner = await createPersonOn(plan, { time_zone });
  const midnight = (day) => addDays(startOfDay(TZDate.tz(time_zone)), day).getTime();
  const starts = [midnight(first) - 1000, midnight(first), midnight(end) - 1000, midnight(end)];
  expect(
    await Promise.all(starts.map((time) => answerTo(mariner, { start_at: new Date(time).toISOString() }))),
  ).toEqual(['drift_start_outside_plan', 'complete', 'complete', 'drift_start_outside_plan']);
});

test('an operator has no limit, and may start at any time that the data covers', async () => {
  const operator = await createOperator();
  expect(await atOnce(22, operator, { start_at: inDays(-15) })).toEqual(Array(22).fill('complete'));
  expect(await (await send(operator, { start_at: inDays(15) })).json()).toMatchObject({ source: 'rescue' });
  expect(await answerTo(operator, { start_at: inDays(-30) })).toBe('drift_no_current');
});

test('a malformed request is refused and stores nothing', async () => {
  const mariner = await createPersonOn('pro');
  const faults = [
    { hours: 5 },
    { hours: 73 },
    { hours: 6.5 },
    { start_lat: 91 },
    { object_type: 'whale' },
    { start_at: 'today' },
  ];
  for (const fault of faults) expect((await send(mariner, fault)).status).toBe(400);
  expect(await storedBy(mariner)).toEqual([]);
});
