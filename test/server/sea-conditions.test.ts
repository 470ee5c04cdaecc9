import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { PLAN_LIMITS } from '@domain/entitlement';
import { pointTableSchema, tileReplySchema } from '@domain/sea-conditions';

import { forecastTimes } from '@/features/sea/forecast-times';

import { callFunction, createPersonOn, rpc } from '../../dev/stack';
import { getMiddayTimeZone } from '../support/calendar';
import { OPEN_WATER, publishFlatSea, removeFlatSeas } from '../support/flat-sea';
import { locate, rangeOf, readPicture } from '../support/sea-tiles';

const HOUR = 3_600_000;
const { tile } = locate(OPEN_WATER, 9);
const iso = (time) => new Date(time).toISOString();

async function onPlan(plan) {
  const hour = Math.floor(Date.now() / HOUR);
  const person = await createPersonOn(plan, { time_zone: getMiddayTimeZone(hour * HOUR) });
  return { ...person, midnight: (hour - 12) * HOUR };
}

async function ask({ token }, path, body) {
  const reply = await callFunction(`sea/${path}`, { token, body });
  return { status: reply.status, ...(await reply.json()) };
}

beforeAll(() => publishFlatSea({ wind: [0, -5], tide: [0], depth: [4100] }));
afterAll(removeFlatSeas);

test.each([
  ['free', 0, 1, null],
  ['pro', 0, 3, 4100],
  ['pro_plus', 7, 5, 4100],
])('%s opens %d local days back and %d ahead, and a depth of %s', async (plan, back, ahead, depth) => {
  const person = await onPlan(plan);
  const [from, until] = [-back, ahead].map((days) => person.midnight + days * 24 * HOUR);
  const times = [from - 1, from, until - 1, until].map(iso);

  const tiles = await Promise.all(times.map((at) => ask(person, 'tile', { layer: 'wind', at, ...tile })));
  const refused = { status: 403, message: 'sea_time_not_in_plan' };
  expect(tiles).toMatchObject([refused, { coverage: 'all' }, { coverage: 'all' }, refused]);

  const table = pointTableSchema.parse(await ask(person, 'point', { ...OPEN_WATER, times }));
  const row = { wind: 9.719, wind_from: 0, tide: 0, current: null, current_to: null, wave_energy: null };
  expect(table).toMatchObject({ depth, rows: times.slice(1, 3).map((at) => ({ at, ...row })) });
  expect(await ask(person, 'point', { ...OPEN_WATER, times: [times[3]] })).toMatchObject(refused);

  for (const layer of ['depth', 'contours']) {
    expect(await ask(person, 'tile', { layer, ...tile })).toMatchObject(
      depth ? { coverage: 'all' } : { status: 403, message: 'depth_not_in_plan' },
    );
  }
});

test("the slider's steps span the server's window, eight to a local day also when the clocks change", async () => {
  const time_zone = 'America/Santiago';
  vi.stubEnv('TZ', time_zone);
  onTestFinished(() => vi.unstubAllEnvs());
  const { from, until } = await rpc(await createPersonOn('pro', { time_zone }), 'sea_access');
  const times = forecastTimes(PLAN_LIMITS.pro, Date.parse(from));
  expect([times[0], times.at(-1) + 3 * HOUR]).toEqual([from, until].map(Date.parse));

  // Chile's clocks skip midnight itself.
  const hours = forecastTimes(PLAN_LIMITS.pro, Date.parse('2024-09-07T15:00Z')).map((time) =>
    new Date(time).getHours(),
  );
  const later = [3, 6, 9, 12, 15, 18, 21];
  expect(hours).toEqual([0, ...later, 1, ...later, 0, ...later]);
});

test('a request for no such tile or for too many times is refused', async () => {
  const person = await onPlan('pro_plus');
  const at = iso(Date.now());
  const faults = [
    { layer: 'fish' },
    { at: undefined },
    { at: 'noon' },
    { z: 14 },
    { x: 512 },
    { y: -1 },
    { x: 0.5 },
  ];
  const replies = await Promise.all([
    ...faults.map((fault) => ask(person, 'tile', { layer: 'wind', at, ...tile, ...fault })),
    ask(person, 'point', { lat: 91, lon: 0, times: [at] }),
    ask(person, 'point', { ...OPEN_WATER, times: Array(97).fill(at) }),
  ]);
  for (const reply of replies) expect(reply).toMatchObject({ status: 400, message: 'invalid_request' });
});

test("a new forecast is served at once under a new edition, and leaves the seabed's as it was", async () => {
  const person = await onPlan('pro');
  async function look() {
    const reply = await ask(person, 'tile', { layer: 'wind', at: iso(Date.now()), ...tile });
    const { editions } = await rpc(person, 'sea_access');
    return { ...editions, knots: rangeOf('wind', readPicture(tileReplySchema.parse(reply).png)(0, 0)).low };
  }
  const before = await look();
  await publishFlatSea({ wind: [0, -10] });
  const after = await look();
  expect([before.knots, after.knots]).toEqual([9, 19]);
  expect(after.forecast).not.toBe(before.forecast);
  expect(after.seabed).toBe(before.seabed);
});
