import { expect, test } from 'vitest';

import { readKmz } from '../../../../test/support/kmz';
import { sampleDrift, strandedDrift } from '../../../../test/support/sample-drift';
import { driftKmz } from './drift-kmz.ts';
import { readerFormat } from './reader-format.ts';

const inGdal = (drift) => readKmz(driftKmz(drift, readerFormat('en', 'Europe/Madrid')));

test('GDAL reads 24 hours as one line of 25 points, timed marks and the search area', () => {
  const drift = sampleDrift();
  const { lines, areas, marks } = inGdal(drift);
  const near = ({ lon, lat }) => [expect.closeTo(lon, 5), expect.closeTo(lat, 5)];

  expect(lines.map(({ geometry }) => geometry.coordinates)).toEqual([drift.path.map(near)]);
  expect(lines[0].geometry.coordinates).toHaveLength(25);
  expect(areas.map(({ geometry }) => geometry.coordinates)).toEqual([
    [[...drift.search_area, drift.search_area[0]].map(near)],
  ]);
  expect(marks).toHaveLength(9);
  expect(marks[1]).toMatchObject({
    properties: { Name: 'Thu 08:42 UTC+1', timestamp: '2027-01-07T07:42:00Z' },
    geometry: { coordinates: near(drift.path[3]) },
  });
});

test('the last mark of a drift that goes ashore is its landfall', () => {
  expect(inGdal(strandedDrift()).marks.at(-1).properties.timestamp).toBe('2027-01-07T15:12:00Z');
});

test('across 180° the line stays whole, and the area does not go round the world', () => {
  const { lines, areas } = inGdal(sampleDrift({ start_lat: -17, start_lon: -179.93 }));
  expect(lines.map(({ geometry }) => geometry.coordinates.length)).toEqual([25]);
  const sides = areas[0].geometry.coordinates.map(([ring]) => ring.map(([lon]) => lon));
  expect(sides).toHaveLength(2);
  for (const lons of sides) expect(Math.max(...lons) - Math.min(...lons)).toBeLessThan(1);
});
