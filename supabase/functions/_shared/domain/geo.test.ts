import { expect, test } from 'vitest';

import { distanceNm, trueBearing, wrapLongitude } from './geo.ts';

test('a degree of the equator is 60 NM, also across 180°', () => {
  expect(distanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(60.04, 2);
});

test.each([
  [{ lat: 1, lon: 179.5 }, 0],
  [{ lat: 0, lon: -179.5 }, 90],
  [{ lat: -1, lon: 179.5 }, 180],
  [{ lat: 0, lon: 178 }, 270],
])('the bearing to %o is %d°', (to, bearing) => {
  expect(trueBearing({ lat: 0, lon: 179.5 }, to)).toBeCloseTo(bearing, 6);
});

test('longitudes wrap, and one in range is untouched', () => {
  expect([190, -190, 180, -9.0385].map(wrapLongitude)).toEqual([-170, 170, -180, -9.0385]);
});
