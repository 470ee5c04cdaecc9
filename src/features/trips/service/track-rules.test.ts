import { createFixDater } from '@/shared/device/fix-times';
import { ownTripSchema } from '@/store/useTripStore';

import { thin, withFix } from './track-rules';

const START = Date.UTC(2027, 0, 7);
const METRES_PER_DEGREE = 111_195;

const createTrip = (intervalS) =>
  ownTripSchema.parse({
    id: '',
    accountId: '',
    contactIds: [],
    intervalS,
    aboard: null,
    startedAt: START,
    returnAt: null,
  });

const createFix = (seconds, northM = 0, accuracyM = 8) => ({
  lat: 42 + northM / METRES_PER_DEGREE,
  lon: -9,
  accuracyM,
  speedMs: null,
  courseDeg: null,
  at: START + seconds * 1000,
});

const createRange = (length, step) => Array.from({ length }, (_, index) => index * step);

/** Runs `deliveries` through timestamp correction and thinning. All times are seconds from START. */
function getKeptTimes(intervalS, deliveries) {
  const correctTimestamps = createFixDater();
  let trip = createTrip(intervalS);
  let previousFixAt = -Infinity;
  return deliveries.flatMap(({ deliveredAt, times }) => {
    const now = START + deliveredAt * 1000;
    const fixes = correctTimestamps(
      times.map((time) => createFix(time)),
      now,
    );
    const keptFixes = thin(trip, fixes, previousFixAt, now);
    previousFixAt = fixes.at(-1).at;
    trip = keptFixes.reduce(withFix, trip);
    return keptFixes.map(({ at }) => (at - START) / 1000);
  });
}

const deliverOnTime = (times) => times.map((time) => ({ deliveredAt: time, times: [time] }));

describe.each([15, 60, 300, 900])('at %i s', (interval) => {
  test('fixes every second are thinned to the interval', () => {
    expect(getKeptTimes(interval, deliverOnTime(createRange(4 * interval, 1)))).toEqual(
      createRange(4, interval),
    );
  });

  test.each([1, interval / 5])('fixes that each come %i s early are all kept', (early) => {
    const times = createRange(50, interval - early);
    expect(getKeptTimes(interval, deliverOnTime(times))).toEqual(times);
  });
});

test('a late batch is thinned by its own times, and adds nothing when it comes again', () => {
  const times = createRange(40, 5);
  expect(
    getKeptTimes(60, [
      { deliveredAt: 900, times },
      { deliveredAt: 901, times },
    ]),
  ).toEqual([0, 60, 120, 180]);
});

test('late fixes delivered one at a time keep their timestamps', () => {
  expect(
    getKeptTimes(
      60,
      createRange(150, 1).map((time) => ({ deliveredAt: 900 + time / 100, times: [time] })),
    ),
  ).toEqual([0, 60, 120]);
});

test('a cached fix from before the trip is dropped', () => {
  expect(
    getKeptTimes(60, [
      { deliveredAt: 0, times: [-86_400] },
      { deliveredAt: 20, times: [-86_400] },
      { deliveredAt: 30, times: [30] },
    ]),
  ).toEqual([30]);
});

test('recording continues when the clock is set back an hour', () => {
  expect(getKeptTimes(60, deliverOnTime([0, 60, -3530, -3525, -3470]))).toEqual([0, 60, -3530, -3470]);
});

describe('the distance', () => {
  const measureDistance = (fixes) => fixes.reduce(withFix, createTrip(15)).distanceM;

  test('of a night at anchor is zero, despite GPS noise and low-accuracy outliers', () => {
    const fixes = createRange(2880, 15).map((time, index) =>
      index % 100 === 50 ? createFix(time, 1500, 900) : createFix(time, 35 * Math.sin(index * 2.4)),
    );
    expect(measureDistance(fixes)).toBe(0);
  });

  test.each([0.5, 6, 30])('of ten hours at %f knots is accurate to 100 m', (knots) => {
    const fixes = createRange(2401, 15).map((time) => createFix(time, (time * knots * 1852) / 3600));
    expect(Math.abs(measureDistance(fixes) - 10 * knots * 1852)).toBeLessThan(100);
  });
});
