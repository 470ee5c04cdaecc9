import { randomUUID } from 'node:crypto';

import { PLAN_LIMITS } from '@domain/entitlement';
import { WAYPOINT_NAME_CHARACTERS, waypointNameSchema } from '@domain/waypoint';
import { expect, test } from 'vitest';

import { createPerson, createPersonOn, rpc, sql } from '../../dev/stack';
import { addWaypoints } from '../../dev/stack/logbook';
import { minutesAgo, refusalOf, SPOT } from '../support/alerts';

const save = ({ client }, changes = {}) =>
  client.rpc('save_waypoint', { waypoint: { id: randomUUID(), name: 'Reef', ...SPOT, ...changes } });
const storedFor = ({ id }) => sql('select * from waypoints where user_id = $1 and name is not null', [id]);

test('Pro stops at its limit under parallel requests, and a deletion makes room for one', async () => {
  const limit = PLAN_LIMITS.pro.waypoints;
  const mariner = await createPersonOn('pro');
  await addWaypoints(mariner, limit - 5);
  const race = async () =>
    (await Promise.all(Array.from({ length: 30 }, () => save(mariner)))).filter(({ data }) => data);

  const taken = await race();
  expect(taken).toHaveLength(5);
  expect(await refusalOf(save(mariner).throwOnError())).toMatchObject({ code: 'too_many_waypoints', limit });

  const { id } = taken[0].data.waypoint;
  expect((await save(mariner, { id, name: 'Wreck', renamed_at: minutesAgo(0) })).data.waypoint.name).toBe(
    'Wreck',
  );
  await rpc(mariner, 'delete_waypoint', { waypoint_id: id });
  expect(await race()).toHaveLength(1);
  expect(await storedFor(mariner)).toHaveLength(limit);
});

test('Free has none, the trial has Pro’s, and Pro+ has no limit', async () => {
  const [free, trial, plus] = await Promise.all([
    createPersonOn('free'),
    createPerson(),
    createPersonOn('pro_plus'),
  ]);
  await addWaypoints(plus, 200);
  expect(await refusalOf(save(free).throwOnError())).toMatchObject({ code: 'waypoints_not_in_plan' });
  expect([(await save(trial)).error, (await save(plus)).error]).toEqual([null, null]);
});

test('the form and the server agree on names', async () => {
  const mariner = await createPerson();
  const longest = '🐟'.repeat(WAYPOINT_NAME_CHARACTERS);
  for (const [typed, kept] of [
    ['  Baixo \t da\r\nMula ', 'Baixo da Mula'],
    [`<b>'; --{{name}}`, `<b>'; --{{name}}`],
    [longest, longest],
    [`${longest}s`, undefined],
    [' \n', undefined],
  ]) {
    expect(waypointNameSchema.safeParse(typed).data).toBe(kept);
    expect((await save(mariner, { name: typed })).data?.waypoint.name).toBe(kept);
  }
});

test('a waypoint with no real position is refused', async () => {
  const mariner = await createPerson();
  for (const bad of [
    { lat: 91 },
    { lon: -181 },
    { lat: 'NaN' },
    { lon: null },
    { id: 'x' },
    { created_at: 'soon' },
  ]) {
    expect(await refusalOf(save(mariner, bad).throwOnError())).toMatchObject({ code: 'invalid_request' });
  }
  expect(await storedFor(mariner)).toEqual([]);
});

test('no late request brings a deleted waypoint back, even one that the server never had', async () => {
  const mariner = await createPerson();
  for (const id of [(await save(mariner)).data.waypoint.id, randomUUID()]) {
    await rpc(mariner, 'delete_waypoint', { waypoint_id: id });
    const { data } = await save(mariner, { id, renamed_at: minutesAgo(0), moved_at: minutesAgo(0) });
    expect(data.waypoint).toBeNull();
  }
  expect(await storedFor(mariner)).toEqual([]);
});
