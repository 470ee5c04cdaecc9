import { expect, test } from 'vitest';

import { formatBearing, formatPosition } from './notation.ts';

test.each([
  [42.1807, -9.0385, '42° 10.84′ N 009° 02.31′ W'],
  [-33.99999, 151.99999, '34° 00.00′ S 152° 00.00′ E'],
  [-0.000001, 190, '00° 00.00′ N 170° 00.00′ W'],
])('%d, %d reads %s', (lat, lon, text) => {
  expect(formatPosition({ lat, lon })).toBe(text);
});

test('bearings have three digits and never read 360°', () => {
  expect([7.2, 359.7].map(formatBearing)).toEqual(['007°', '000°']);
});
