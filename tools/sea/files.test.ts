import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import {
  AXES,
  current,
  grib,
  hour,
  lats,
  lons,
  MIDDLE,
  near,
  netcdf,
  newPath,
  times,
  valuesIn,
  wind,
} from '../../test/support/sea-files';

const windOver = (hours, east, attributes) =>
  netcdf(wind(east, 0, attributes), { ...AXES, time: times(...hours) });
const windAt = async (paths, hours) => (await valuesIn(await Promise.all(paths), MIDDLE, hour(hours))).wind_u;

function fileOf(bytes) {
  const path = newPath();
  writeFileSync(path, bytes);
  return path;
}

describe('several files', () => {
  test('a split series is joined in any order, each file with its own packing', async () => {
    const later = windOver([12, 18], 800, { type: Int16Array, scale_factor: 0.01 });
    const earlier = windOver([0, 6], 2, { type: Int16Array, scale_factor: 2 });
    expect(await windAt([later, earlier], 9)).toBeCloseTo(6);
  });

  test('nothing is interpolated over a missing file', async () => {
    const paths = [windOver([0, 1, 2], 4), windOver([24, 25, 26], 8)];
    expect(await windAt(paths, 12)).toBeUndefined();
    expect(await windAt(paths, 25)).toBe(8);
  });

  test('a forecast may widen its steps', async () => {
    expect(await windAt([windOver([0, 1, 2, 5, 8, 14, 20], ({ time }) => time)], 11)).toBeCloseTo(11);
  });

  test('where runs overlap, the later one is read', async () => {
    expect(await windAt([windOver([6, 12, 18], 8), windOver([0, 6, 12], 4)], 6)).toBe(8);
  });

  test("a vector's parts are paired across files", async () => {
    const { uo, vo } = current(0.2, 0.3);
    expect(await valuesIn([await netcdf({ vo }), await netcdf({ uo })])).toEqual(
      near({ current_u: 0.2, current_v: 0.3 }),
    );
  });

  test("the surface current wins over another file's depth mean", async () => {
    const mean = (way) => ({ at: 1, units: 'm/s', standard_name: `barotropic_${way}_sea_water_velocity` });
    const paths = [
      await netcdf(current(0.2, 0.3)),
      await netcdf({ ubar: mean('eastward'), vbar: mean('northward') }),
    ];
    expect((await valuesIn(paths)).current_u).toBeCloseTo(0.2);
  });

  test('the finer grid wins, and the coarser serves around it', async () => {
    const fine = await netcdf(wind(8, 0), { ...AXES, lat: lats(30.9, 31.1), lon: lons(-41.1, -40.9) });
    const paths = [await netcdf(wind(4, 0)), fine];
    expect((await valuesIn(paths)).wind_u).toBeCloseTo(8);
    expect((await valuesIn(paths, { lat: 31.5, lon: -41 })).wind_u).toBeCloseTo(4);
  });
});

describe('a bad file is named, and spoils the whole set', () => {
  const expectRefusal = async (path, reason) =>
    expect(valuesIn([await netcdf(current(0, 0)), path])).rejects.toThrow(reason.replace('FILE', path));

  test.each([
    ['NetCDF-3', () => netcdf(wind(1, 1))],
    ['NetCDF-3 in records', () => netcdf(wind(1, 1), AXES, { record: 'time' })],
    ['NetCDF-4', () => netcdf(wind(1, 1), AXES, { version: 4 })],
    [
      'GRIB',
      () => grib([0, 6].map((step) => ({ shortName: 'swh', step, values: [1, 2, 3, 4, 5, 6, 7, 8, 9] }))),
    ],
  ])('%s cut short anywhere', async (_, write) => {
    const bytes = readFileSync(await write());
    for (const length of [20, 100, bytes.length / 2 + 2, bytes.length * 0.8, bytes.length - 1])
      await expectRefusal(fileOf(bytes.subarray(0, length)), 'FILE is truncated or damaged');
  });

  test.each([
    ['an empty file', '', 'FILE is not a NetCDF or GRIB file'],
    [
      "a portal's sign-in page",
      '<html>Sign in to download GRIB files</html>',
      'FILE is not a NetCDF or GRIB file',
    ],
    ['a zip archive', 'PK\x03\x04', 'FILE is compressed. Unpack it'],
    ['a bzip2 archive', 'BZh91AY', 'FILE is compressed. Unpack it'],
  ])('%s', (_, text, reason) => expectRefusal(fileOf(text), reason));

  test('a path with no file', () => expectRefusal(newPath(), 'There is no file at FILE'));

  test('a file of other things', async () =>
    expectRefusal(await netcdf({ msl: { at: 101_300, units: 'Pa' } }), 'Nothing in FILE can be used'));

  test('a file over 2 GB', async () => {
    const path = await netcdf(wind(1, 1));
    truncateSync(path, 2e9 + 1);
    await expectRefusal(path, 'FILE is over the limit of 2 GB');
  });
});
