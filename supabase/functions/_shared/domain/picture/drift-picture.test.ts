import { convertIndexedToRgb, decode } from 'fast-png';
import { expect, test } from 'vitest';

import { sampleDrift } from '../../../../../test/support/sample-drift';
import { landOfCell } from '../../../../../tools/sea/coastline';
import { gatherLand } from '../../sea/coast-cells.ts';
import { DRIFT_WORDS } from '../drift-words.ts';
import { distanceNm } from '../geo.ts';
import { readerFormat } from '../reader-format.ts';
import { drawBackdrop, scaleOf } from './backdrop.ts';
import { drawDrift, footnotes } from './drift-picture.ts';
import { CHART, frameDrift, INKS, STILL_PIXELS_PER_POINT } from './frame.ts';
import { GLYPHS } from './glyphs.ts';

const square = (west, south, east, north) =>
  Float64Array.of(west, south, east, south, east, north, west, north);

/** Gives the colour that the PNG has at a spot. */
function draw(drift, { land = [], time } = {}) {
  const backdrop = drawBackdrop(frameDrift(drift), { encloses: 'land', pieces: [land] }, 2);
  const png = decode(drawDrift(backdrop, drift, readerFormat('en', 'UTC'), time).png());
  const rgb = convertIndexedToRgb(png);
  return ({ x, y }) => {
    const at = 3 * (Math.floor(2 * y) * png.width + Math.floor(2 * x));
    return [...rgb.subarray(at, at + 3)];
  };
}

test.each([-8.98, -179.93])('from longitude %d the line is drawn as far as the time given', (start_lon) => {
  const drift = sampleDrift({ start_lon });
  const frame = frameDrift(drift);
  const spots = frame.spots(drift.path);
  const [whole, early] = [draw(drift), draw(drift, { time: Date.parse(drift.path[10].t) })];

  expect(frame.box.east - frame.box.west).toBeLessThan(1);
  expect([0, 9, 21].map((hour) => whole(spots[hour]))).toEqual([INKS.red, INKS.navy, INKS.navy]);
  expect([0, 9, 21].map((hour) => early(spots[hour]))).toEqual([INKS.red, INKS.navy, INKS.sea]);
});

test('land is drawn where it lies, and no shore where the stored coast was cut in open water', () => {
  const drift = sampleDrift();
  const [cell, itsSea, island] = [
    square(-9.23, 41, -8, 43),
    square(-9.23, 41, -8, 43),
    square(-8.92, 42.1, -8.88, 42.14),
  ];
  const colourAt = draw(drift, { land: [cell, itsSea, island] });
  const spots = frameDrift(drift).spots([-8.9, -9.23].map((lon) => ({ lat: 42.12, lon })));
  expect(spots.map(colourAt)).toEqual([INKS.land, INKS.sea]);
});

test('an island within the search area is not shaded, so that it cannot pass for water', () => {
  const drift = sampleDrift();
  const colourAt = draw(drift, { land: [square(-9.08, 41.98, -9.05, 42)] });
  const [island, water] = frameDrift(drift).spots([-9.065, -9.13].map((lon) => ({ lat: 41.99, lon })));
  expect(colourAt(island)).toEqual(INKS.land);
  expect([INKS.land, INKS.sea]).not.toContainEqual(colourAt(water));
});

test('the footnotes name each field’s oldest import, and an area that was cut short', () => {
  const { data } = sampleDrift();
  const older = { field: 'wind', name: 'Older wind', imported_at: '2027-01-05T10:00:00Z', demo: false };
  const drift = sampleDrift({ area_cut_short: true, data: [...data, older] });
  expect(footnotes(drift, readerFormat('en', 'UTC'))).toEqual([
    DRIFT_WORDS.en.areaCutShort,
    'Currents: Sample currents · Imported: Thu 7 Jan 04:42',
    'Wind: Older wind (+1) · Imported: Tue 5 Jan 10:00',
  ]);
});

test('among the fjords of Chile the picture still leaves room in a mail of 300 kB', async () => {
  const search_area = [
    { lat: -49, lon: -74.6 },
    { lat: -51, lon: -76 },
    { lat: -51, lon: -73 },
  ];
  const drift = sampleDrift({ start_lat: -50, start_lon: -74.6, hours: 72, search_area });
  const frame = frameDrift(drift);
  const land = await gatherLand(frame.box, async (cell) => landOfCell(cell));
  const backdrop = drawBackdrop(frame, { encloses: 'land', pieces: [land] }, STILL_PIXELS_PER_POINT);
  expect(land.length).toBeGreaterThan(100);
  expect(drawDrift(backdrop, drift, readerFormat('en', 'UTC')).png().length).toBeLessThan(170_000);
});

test('only demo data carries the DEMO badge', () => {
  const badge = { x: 347, y: 11 };
  expect([true, false].map((demo) => draw(sampleDrift({ demo }))(badge))).toEqual([INKS.amber, INKS.navy]);
});

test.each([0, 42, -70])('at latitude %d the scale bar is as long as it says', (start_lat) => {
  const frame = frameDrift(sampleDrift({ start_lat }));
  const { south, north, west, east } = frame.box;
  const lat = (south + north) / 2;
  const { miles, length } = scaleOf(frame);
  expect((distanceNm({ lat, lon: west }, { lat, lon: east }) * length) / CHART.width).toBeCloseTo(miles, 2);
});

test.each(Object.entries(DRIFT_WORDS))(
  'every letter of the words and dates in %s can be drawn',
  (language, words) => {
    const { objects, outcomes, captions, start, localTime, miles } = words;
    const days = Array.from({ length: 40 }, (_, step) =>
      readerFormat(language, 'UTC').dayTime(Date.UTC(2027, 0, 10 * step)),
    );
    const text = [
      ...[objects, outcomes, captions].flatMap(Object.values),
      start,
      localTime,
      miles,
      ...days,
      ...footnotes(sampleDrift({ area_cut_short: true }), readerFormat(language, 'UTC')),
    ].join('');
    expect([...text].filter((letter) => !GLYPHS[letter])).toEqual([]);
  },
);
