import { expect, test } from 'vitest';

import { areaAt, driftDays } from './drift-days.ts';

const START = Date.parse('2027-03-27T20:30:00Z');
const at = (hour) => new Date(START + hour * 3_600_000).toISOString();
const hourly = (hours, make) => Array.from({ length: hours + 1 }, (_, h) => ({ t: at(h), ...make(h) }));
const course = {
  path: hourly(30, (h) => ({ lat: h, lon: 0 })),
  areas: hourly(30, (h) => ({ ring: [{ lat: h, lon: 0 }] })),
};

test.each([
  ['UTC', { '2027-03-27': 3, '2027-03-28': 27, '2027-03-29': 30 }],
  // The clocks go forward on the 28th, which has 23 hours.
  ['Europe/Madrid', { '2027-03-27': 2, '2027-03-28': 25, '2027-03-29': 30 }],
  ['Asia/Kolkata', { '2027-03-28': 21, '2027-03-29': 30 }],
])('a card shows the last hour of each date in %s', (zone, hours) => {
  expect(driftDays(course, zone)).toEqual(
    Object.entries(hours).map(([date, h]) => ({
      date,
      t: at(h),
      point: course.path[h],
      area: course.areas[h].ring,
    })),
  );
});

test('after a landfall the cards keep that point while the area goes on', () => {
  const landfall = { t: at(1.4), lat: 1.4, lon: 0 };
  const days = driftDays({ ...course, path: [...course.path.slice(0, 2), landfall] }, 'UTC');
  expect(days.map((day) => [day.point, day.area[0].lat])).toEqual([3, 27, 30].map((h) => [landfall, h]));
});

test('between two hours the later area applies, and past the end the last', () => {
  expect(areaAt(course, Date.parse(at(1.2))).t).toBe(at(2));
  expect(areaAt(course, Date.parse(at(99))).t).toBe(at(30));
});
