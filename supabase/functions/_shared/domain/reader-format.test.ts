import { expect, test } from 'vitest';

import { readerFormat } from './reader-format.ts';

test.each([
  ['UTC', '2027-01-07T00:05Z', 'Thu 7 Jan 00:05', 'UTC'],
  ['Europe/Madrid', '2027-01-31T23:30Z', 'Mon 1 Feb 00:30', 'UTC+1'],
  ['America/St_Johns', '2027-01-01T01:00Z', 'Thu 31 Dec 21:30', 'UTC-3:30'],
  ['Pacific/Kiritimati', '2027-01-07T11:00Z', 'Fri 8 Jan 01:00', 'UTC+14'],
])('in %s, %s is %s %s', (timeZone, at, dayTime, zone) => {
  const format = readerFormat('en', timeZone);
  expect([format.dayTime(at), format.zone(at)]).toEqual([dayTime, zone]);
});

test('a drift over which the clocks change names both offsets', () => {
  expect(readerFormat('es', 'Europe/Madrid').zone('2027-03-27T12:00Z', '2027-03-28T12:00Z')).toBe(
    'UTC+1 / UTC+2',
  );
});
