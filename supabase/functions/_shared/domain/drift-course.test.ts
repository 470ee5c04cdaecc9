import { expect, test } from 'vitest';

import { sampleDrift, strandedDrift } from '../../../../test/support/sample-drift';
import { HOUR_MS, pointsPastLandfall, searchPointAt, searchRadiusNm } from './drift-course.ts';
import { distanceNm } from './geo.ts';

test.each([-8.98, -179.93])('from longitude %d a search follows the line, and then the area', (start_lon) => {
  const [stranded, afloat] = [strandedDrift({ start_lon }), sampleDrift({ start_lon })];
  for (const hour of [0, 10, 14, 24]) {
    const point = searchPointAt(stranded, Date.parse(stranded.start_at) + hour * HOUR_MS);
    expect(distanceNm(point, afloat.path[hour])).toBeLessThan(0.001);
    expect(Math.abs(point.lon)).toBeLessThanOrEqual(180);
    for (const corner of stranded.areas[hour].ring) {
      expect(distanceNm(point, corner)).toBeLessThanOrEqual(searchRadiusNm(stranded, point));
    }
  }
});

test('a line that stays at sea has no points past a landfall', () => {
  expect(pointsPastLandfall(sampleDrift(), 3)).toEqual([]);
});
