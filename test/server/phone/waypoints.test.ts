import { expect, test } from 'vitest';

import { openLogbook } from '../../../dev/phone/logbook';
import { createPersonOn } from '../../../dev/stack';
import { addWaypoints } from '../../../dev/stack/logbook';
import { northOf, SPOT } from '../../support/alerts';
import { logbookPhone, setPlan } from '../../support/logbook';
import { HOUR, MINUTE, SECOND } from '../../support/phone';

const names = (waypoints) => waypoints.map(({ name }) => name);

/** Two phones with no signal, which both have the account's waypoints. */
async function twoPhones(count = 1, secondOptions = {}) {
  const mariner = await createPersonOn('pro');
  await addWaypoints(mariner, count);
  const both = [await logbookPhone(mariner), await logbookPhone(mariner, secondOptions)];
  const [[mark]] = await Promise.all(both.map(({ sync }) => sync('waypoints')));
  for (const { phone } of both) phone.setAirplaneMode(true);

  /** Gives signal back in that order, and gives what both then show. */
  async function reunite(...order) {
    for (const { phone } of order) {
      phone.setAirplaneMode(false);
      await phone.advance(0);
    }
    const [first, second] = await Promise.all(both.map(({ sync }) => sync('waypoints')));
    return { first, second };
  }
  const pass = (ms) => Promise.all(both.map(({ phone }) => phone.advance(ms)));
  return { id: mariner.id, mariner, one: both[0], other: both[1], mark, reunite, pass };
}

test('changes made without signal show at once, outlast a restart, and reach the other phone', async () => {
  const { id, one, other, mark } = await twoPhones(2);
  await one.waypoints.add(id, 'Reef', SPOT);
  await one.waypoints.edit(id, (await one.read('waypoints'))[0], { name: 'North reef' });
  await one.waypoints.remove(id, mark.id);
  await one.waypoints.remove(id, await one.waypoints.add(id, 'Mistake', SPOT));
  expect(await one.read('waypoints')).toMatchObject([
    { name: 'North reef', unsent: { refusal: null } },
    { name: 'Mark 2' },
  ]);

  await one.phone.launch();
  const relaunched = openLogbook(one.phone);
  for (const { phone } of [one, other]) phone.setAirplaneMode(false);
  await one.phone.advance(0);
  const shown = await other.sync('waypoints');
  expect(shown).toMatchObject([{ name: 'North reef', ...SPOT }, { name: 'Mark 2' }]);
  expect(await relaunched.waypoints.newest(id, 10)).toEqual(shown);
});

test('a new name on one phone and a new position on the other both stand', async () => {
  const { id, one, other, mark, reunite } = await twoPhones();
  await one.waypoints.edit(id, mark, { name: 'Wreck' });
  await other.waypoints.edit(id, mark, { position: SPOT });
  const { first, second } = await reunite(one, other);
  expect(first).toEqual([{ ...mark, name: 'Wreck', ...SPOT }]);
  expect(second).toEqual(first);
});

test('two unsent edits of one waypoint both arrive', async () => {
  const { id, one, other, mark, reunite } = await twoPhones();
  await one.waypoints.edit(id, mark, { position: SPOT });
  await one.waypoints.edit(id, (await one.read('waypoints'))[0], { name: 'Wreck' });
  expect((await reunite(one, other)).second).toMatchObject([{ name: 'Wreck', ...SPOT }]);
});

test('the later name wins, though it arrives first and from a phone whose clock is a day slow', async () => {
  const { id, one, other, mark, reunite, pass } = await twoPhones(1, { clockSkewMs: -24 * HOUR });
  await one.waypoints.edit(id, mark, { name: 'Earlier' });
  await pass(5 * MINUTE);
  await other.waypoints.edit(id, mark, { name: 'Later' });
  const { first, second } = await reunite(other, one);
  expect([names(first), names(second)]).toEqual([['Later'], ['Later']]);
});

test('a deletion wins over an edit on the other phone', async () => {
  const { id, one, other, mark, reunite } = await twoPhones();
  await one.waypoints.remove(id, mark.id);
  await other.waypoints.edit(id, mark, { name: 'Wreck' });
  expect(await reunite(one, other)).toEqual({ first: [], second: [] });
});

test('when both phones take the last place, the second keeps its waypoint until there is room', async () => {
  const { id, one, other, mark, reunite } = await twoPhones(49);
  await one.waypoints.add(id, 'Reef', SPOT);
  await other.waypoints.add(id, 'Wreck', northOf(SPOT, 1));
  await reunite(one, other);
  const shown = await other.waypoints.newest(id, 50);
  expect(shown).toHaveLength(51);
  expect(shown.filter(({ unsent }) => unsent)).toMatchObject([
    { name: 'Wreck', unsent: { refusal: { code: 'too_many_waypoints', limit: 50 } } },
  ]);

  await other.waypoints.remove(id, mark.id);
  const { first, second } = await reunite(other);
  expect(names(first)).toEqual(expect.arrayContaining(['Reef', 'Wreck']));
  expect(first).toHaveLength(50);
  expect(second).toEqual(first);
});

test.each([{ mode: 'lose-reply' }, { mode: 'duplicate' }, { mode: 'portal', status: 200 }])(
  'a waypoint is stored once through a link that is in mode $mode',
  async (fault) => {
    const { id, one, other, reunite, pass } = await twoPhones(0);
    one.phone.link.add({ ...fault, only: /save_waypoint/, times: 1 });
    await one.waypoints.add(id, 'Reef', SPOT);
    await reunite(one, other);
    await pass(MINUTE);
    const { first, second } = await reunite();
    expect(names(second)).toEqual(['Reef']);
    expect(first).toEqual(second);
  },
);

test('a slow request that arrives after a later edit undoes nothing', async () => {
  const { id, one, other, mark, reunite, pass } = await twoPhones();
  await reunite(one, other);
  one.phone.link.add({ mode: 'late', delayMs: 5 * SECOND, only: /save_waypoint/, times: 1 });
  await one.waypoints.add(id, 'Reef', SPOT);
  await pass(SECOND);
  await one.waypoints.edit(id, (await one.read('waypoints'))[0], { name: 'North reef' });
  one.phone.reportLink();
  await pass(10 * SECOND);
  expect(names(await one.read('waypoints'))).toEqual(['North reef', mark.name]);
  expect(names(await other.sync('waypoints'))).toEqual(['North reef', mark.name]);
});

test('a smaller plan shows the newest, and a deletion then brings up the next', async () => {
  const mariner = await createPersonOn('pro_plus');
  await addWaypoints(mariner, 60);
  const { waypoints, sync } = await logbookPhone(mariner);
  const all = await sync('waypoints');
  await setPlan(mariner, 'pro');
  expect(await waypoints.newest(mariner.id, 50)).toEqual(all.slice(0, 50));
  expect(await sync('waypoints')).toEqual(all.slice(0, 50));
  await waypoints.remove(mariner.id, all[0].id);
  expect(await sync('waypoints')).toEqual(all.slice(1, 51));
});
