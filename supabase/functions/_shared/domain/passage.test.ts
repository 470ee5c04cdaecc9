import { expect, test } from 'vitest';

import { KNOTS_PER_MS, METRES_PER_NM } from './geo.ts';
import { passageTo } from './passage.ts';

const boat = (knots, changes = {}) => ({
  lat: 42,
  lon: -9,
  speedMs: knots / KNOTS_PER_MS,
  at: 0,
  ...changes,
});

test('a degree of latitude at 6 knots takes 10 hours', () => {
  const { bearing, metres, eta } = passageTo({ lat: 41, lon: -9 }, boat(6), 0);
  expect(bearing).toBeCloseTo(180);
  expect(metres / METRES_PER_NM).toBeCloseTo(60, 1);
  expect(eta.knots).toBeCloseTo(6);
  expect(eta.inMs / 3_600_000).toBeCloseTo(10, 1);
});

test('the way across the antimeridian is the short one', () => {
  const { bearing, metres } = passageTo({ lat: 0, lon: -179.5 }, boat(6, { lat: 0, lon: 179.5 }), 0);
  expect(bearing).toBeCloseTo(90);
  expect(metres / METRES_PER_NM).toBeCloseTo(60, 1);
});

test.each([
  ['stopped', boat(0)],
  ['stopped', boat(0.4)],
  ['no_speed', boat(0, { speedMs: null })],
  ['old_fix', boat(6, { at: -61_000 })],
])('there is no ETA: %s', (reason, fix) => {
  expect(passageTo({ lat: 41, lon: -9 }, fix, 0).eta).toBe(reason);
});
