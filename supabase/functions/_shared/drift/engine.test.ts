import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formulaGrid } from '../../../../dev/sea/formula-grid';
import { isSea } from '../../../../test/support/seas';
import { landIn } from '../../../../tools/sea/coastline';
import { driftResultSchema } from '../domain/drift.ts';
import { distanceMetres, wrapLongitude } from '../domain/geo.ts';
import { evenAxis } from '../sea/axis.ts';
import { outlineOf } from '../sea/land.ts';
import { HOUR_MS } from '../sea/series.ts';
import { computeDrift } from './engine.ts';
import { LEEWAYS } from './leeway.ts';

const START = Date.UTC(2024, 2, 1);
/** A degree at the equator on WGS84, in metres. */
const DEGREE = { east: 111_319.491, north: 110_574.276 };

const grid = (field, flow, changes = {}) =>
  formulaGrid(
    {
      field,
      lats: evenAxis(-80, 80, 161),
      lons: evenAxis(-180, 179, 360),
      times: evenAxis(START, START + 72 * HOUR_MS, 4),
      ...changes,
    },
    typeof flow === 'function' ? flow : () => flow,
  );

function drift({
  current = [0, 0],
  wind = [0, 0],
  grids,
  land = async () => [],
  object = 'person',
  ...start
}) {
  const sea = { grids: grids ?? [grid('current', current), grid('wind', wind)], land };
  return computeDrift(sea, { lat: 0, lon: 0, time: START, hours: 24, leeway: LEEWAYS[object], ...start });
}

const after = (hours, east, north) => ({
  lat: (north * hours * 3600) / DEGREE.north,
  lon: (east * hours * 3600) / DEGREE.east,
});
const hourOf = ({ t }) => (Date.parse(t) - START) / HOUR_MS;
const island = (box) => async () => [outlineOf(box)];

const isInside = (ring, point) =>
  ring.every((from, at) => {
    const to = ring[(at + 1) % ring.length];
    return (
      wrapLongitude(to.lon - from.lon) * (point.lat - from.lat) -
        (to.lat - from.lat) * wrapLongitude(point.lon - from.lon) >=
      0
    );
  });

describe('the line', () => {
  test.each([
    ['person', 0.03],
    ['raft', 0.04],
    ['boat', 0.03],
    ['debris', 0.02],
  ])('of a %s goes with the current and %f of the wind', async (object, leeway) => {
    const { outcome, path } = driftResultSchema.parse(
      await drift({ object, current: [0.2, -0.1], wind: [10, 5] }),
    );
    expect(outcome).toBe('complete');
    expect(path.map(hourOf)).toEqual([...Array(25).keys()]);
    expect(distanceMetres(path[24], after(24, 0.2 + 10 * leeway, -0.1 + 5 * leeway))).toBeLessThan(1);
  });

  test('takes the data at the start of each hour', async () => {
    const { path } = await drift({
      hours: 6,
      current: (_lat, _lon, time) => [(time - START) / HOUR_MS / 10, 0],
    });
    expect(distanceMetres(path[6], after(1, 0 + 0.1 + 0.2 + 0.3 + 0.4 + 0.5, 0))).toBeLessThan(1);
  });

  test('follows the ellipsoid at 60°, where a degree is 55,800 m east and 111,412 m north', async () => {
    expect((await drift({ lat: 60, current: [1, 0] })).path[1].lon).toBeCloseTo(3600 / 55_800, 5);
    expect((await drift({ lat: 60, current: [0, 1] })).path[1].lat).toBeCloseTo(60 + 3600 / 111_412, 5);
  });

  test('keeps its data for 72 hours in the fastest of currents', async () => {
    const result = await drift({ hours: 72, current: [3, 0], wind: [30, 0] });
    expect(result).toMatchObject({ outcome: 'complete', area_cut_short: false });
    expect(distanceMetres(result.path[72], after(72, 3.9, 0))).toBeLessThan(1);
  });
});

describe('where the data ends', () => {
  const calm = grid('wind', [0, 0]);
  const eastwards = grid('current', [1, 0]);
  const small = { lons: evenAxis(-1, 0.3, 14) };

  test.each([
    ["the current's area", [grid('current', [1, 0], small), calm], 10],
    ["the wind's area", [eastwards, grid('wind', [0, 0], small)], 10],
    [
      "the wind's period",
      [eastwards, grid('wind', [0, 0], { times: evenAxis(START, START + 6 * HOUR_MS, 3) })],
      7,
    ],
  ])('the drift stops on leaving %s', async (_, grids, hours) => {
    const result = await drift({ grids });
    expect(result).toMatchObject({ outcome: 'no_data', area_cut_short: true });
    expect([result.path.at(-1), result.areas.at(-1)].map(hourOf)).toEqual([hours, hours]);
  });

  test('empty nodes borrow from two cells away, and no further', async () => {
    const masked = grid('current', (_lat, lon) => (lon < 0.15 ? [1, 0] : []), { lons: evenAxis(-1, 1, 21) });
    const { outcome, path } = await drift({ grids: [masked, calm] });
    expect(outcome).toBe('no_data');
    expect(path.at(-2).lon).toBeLessThan(0.3);
    expect(path.at(-1).lon).toBeGreaterThan(0.3);
  });

  test('the next import takes over, and each that was used is named', async () => {
    const regional = grid('current', [1, 0], { ...small, name: 'Regional' });
    const grids = [
      regional,
      grid('current', [0.5, 0], { name: 'Invented', demo: true }),
      { ...calm, name: 'Calm' },
    ];
    const [short, long] = await Promise.all([6, 24].map((hours) => drift({ grids, hours })));
    expect([short.demo, ...short.data.map(({ name }) => name)]).toEqual([false, 'Regional', 'Calm']);
    expect([long.demo, ...long.data.map(({ name }) => name)]).toEqual([true, 'Regional', 'Calm', 'Invented']);
    expect(distanceMetres(long.path[24], after(1, 10 + 14 * 0.5, 0))).toBeLessThan(1);
  });

  test.each([
    ['drift_no_wind', { grids: [eastwards] }],
    ['drift_no_current', { grids: [calm] }],
    ['drift_no_current', { time: START - 1000 }],
    ['drift_start_on_land', { land: island({ south: -1, north: 1, west: -1, east: 1 }) }],
  ])('a start is refused as %s', (code, changes) => expect(drift(changes)).rejects.toMatchObject({ code }));
});

describe('the coast', () => {
  test('an islet of 20 m stops a step of 3,600 m, at the time that it is met', async () => {
    const { lon } = after(2.5, 1, 0);
    const land = island({ south: -0.0001, north: 0.0001, west: lon, east: lon + 0.0002 });
    const { outcome, path, areas } = await drift({ current: [1, 0], land });
    expect(outcome).toBe('ashore');
    expect(path.map(hourOf)).toEqual([0, 1, 2, expect.closeTo(2.5, 3)]);
    expect(path[3].lon).toBeCloseTo(lon, 5);
    expect(isInside(areas[24].ring, after(24, 1, 0.05))).toBe(true);
  });

  // The straight beach south of Aveiro, which faces west.
  const lat = 40.4;
  let beach = -9;
  while (isSea({ lat, lon: beach })) beach += 0.0001;
  const offBeach = (metres) => ({ lat, lon: beach - metres / 84_900, land: landIn });
  const modelled = (east) => (_lat, lon) => (lon < -9.5 ? [east, 0] : []);

  test('from 200 m off a beach, where the model has no nodes, an ebb carries out to sea', async () => {
    const { outcome, path } = await drift({ ...offBeach(200), current: modelled(-0.2) });
    expect(outcome).toBe('complete');
    expect(distanceMetres(path[0], path[24]) / 1000).toBeCloseTo(17.25, 1);
  });

  test('from there, a flood lands it within the hour', async () => {
    const { outcome, path } = await drift({ ...offBeach(200), current: modelled(0.2) });
    expect(outcome).toBe('ashore');
    expect(path.map(hourOf)).toEqual([0, expect.closeTo(1000 / 3600, 1)]);
  });

  test('a start just inside the drawn coast counts as afloat, and one well inland does not', async () => {
    expect((await drift({ ...offBeach(-100), current: [-0.2, 0] })).outcome).toBe('complete');
    await expect(drift(offBeach(-1000))).rejects.toMatchObject({ code: 'drift_start_on_land' });
  });

  test.each([
    ['180° eastwards', { lat: -25, lon: 179.9, current: [1, 0] }],
    ['180° westwards', { lat: 45, lon: -179.9, current: [-1, 0] }],
    ['180° from on it', { lat: -25, lon: 180, current: [1, 0] }],
    ['Greenwich and the equator', { lat: -0.1, lon: -0.1, current: [0.8, 0.6] }],
  ])('nothing stands in the way across %s', async (_, start) => {
    const { outcome, path, areas, search_area } = driftResultSchema.parse(
      await drift({ ...start, land: landIn }),
    );
    expect(outcome).toBe('complete');
    expect(Math.sign(path[24].lon)).toBe(-Math.sign(start.lon));
    expect(distanceMetres(path[0], path[24]) / 86_400).toBeCloseTo(1, 2);
    expect(path.filter((point) => !isInside(search_area, point))).toEqual([]);
    expect(isInside(areas[24].ring, path[6])).toBe(false);
  });

  test('the Río de la Plata is water, up to its shores', async () => {
    const inwards = await drift({ lat: -35.6, lon: -55.7, hours: 72, current: [-1, 0], land: landIn });
    expect([inwards.outcome, inwards.path.at(-1).lon]).toEqual(['ashore', expect.closeTo(-57.25, 1)]);
    const offMontevideo = await drift({ lat: -35, lon: -56.2, current: [0, -0.2], land: landIn });
    expect(offMontevideo.outcome).toBe('complete');
  });

  test('among the islands and rías of Galicia, no line crosses land', () => {
    const between = (from, to) =>
      fc.noBias(fc.integer({ min: from * 1000, max: to * 1000 })).map((each) => each / 1000);
    const starts = fc.record({ lat: between(42, 42.75), lon: between(-9.125, -8.75) }).filter(isSea);
    const staysWet = async (start, east, north) => {
      const { path } = await drift({ ...start, hours: 6, current: [east, north], land: landIn });
      const track = path.slice(1).flatMap((to, at) =>
        [0.1, 0.3, 0.5, 0.7, 0.9].map((part) => ({
          lat: path[at].lat + part * (to.lat - path[at].lat),
          lon: path[at].lon + part * (to.lon - path[at].lon),
        })),
      );
      expect(track.filter((point) => !isSea(point))).toEqual([]);
    };
    return fc.assert(fc.asyncProperty(starts, between(-0.5, 1), between(-1, 1), staysWet), {
      seed: 1,
      numRuns: 40,
    });
  });
});

describe('the search area', () => {
  test.each([
    ['person', 0.005, 0.03, 0.0054],
    ['raft', 0.012, 0.053, 0.0198],
    ['boat', 0.016, 0.065, 0.0129],
    ['debris', 0.01, 0.03, 0.0036],
  ])(
    'of a %s spans its leeways and an error of 0.1 m/s, and little more',
    async (object, least, most, crosswind) => {
      const { ring } = (await drift({ object, wind: [10, 0] })).areas[24];
      for (const [downwind, outwards] of [
        [least, -1],
        [most, 1],
      ]) {
        for (const side of [-1, 1]) {
          for (let angle = 0; angle < Math.PI / 2; angle += 0.1) {
            const erring = (error) =>
              after(
                24,
                10 * downwind + outwards * error * Math.cos(angle),
                side * (10 * crosswind + error * Math.sin(angle)),
              );
            expect([0.1, 0.105].map((error) => isInside(ring, erring(error)))).toEqual([true, false]);
          }
        }
      }
    },
  );

  const eddies = {
    lat: 55,
    hours: 72,
    object: 'raft',
    current: (lat, lon) => [Math.sin(2 * lat), Math.cos(2 * lon)],
    wind: (_lat, _lon, time) => [15 * Math.sin(time), 15 * Math.cos(time)],
  };

  test('holds the line at every hour, through eddies and a turning wind', async () => {
    const { path, areas, search_area } = await drift(eddies);
    expect(areas.map(hourOf)).toEqual(path.map(hourOf));
    expect(
      path.filter((point, at) => !isInside(areas[at].ring, point) || !isInside(search_area, point)),
    ).toEqual([]);
  });

  test('is the same for the same request', async () => {
    expect((await drift(eddies)).areas).toEqual((await drift(eddies)).areas);
  });
});
