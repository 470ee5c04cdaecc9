import { expect, test } from 'vitest';

import { runOpsWith } from '../../../test/support/ops';
import { AXES, current, lats, lons, netcdf, times, wind } from '../../../test/support/sea-files';

const run = async (line, ...files) =>
  runOpsWith(
    {},
    ...line.split(' '),
    ...(await Promise.all(files)).flatMap((file) => ['--from', file]),
    '--json',
  );

async function lastLine(running) {
  const { code, stdout, stderr } = await running;
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  return JSON.parse(stdout.trim().split('\n').at(-1));
}

test('sea point gives each field in its unit', async () => {
  const water = netcdf({
    swh: { at: 2, units: 'm' },
    mwd: { at: 270, units: 'degree' },
    pp1d: { at: 9, units: 's' },
    sst: { at: 291.15, units: 'K', type: Float64Array },
    so: { at: 36, units: '1e-3' },
    o2: { at: 0.25, units: 'mol m-3' },
    chl: { at: 0.3, units: 'mg m-3' },
    zos: { at: 0, units: 'm' },
    elevation: { at: -3200, units: 'm', over: ['lat', 'lon'] },
  });
  const flows = netcdf({ ...current(20, -30, { units: 'cm/s' }), ...wind(({ time }) => time, 6) });
  expect(await lastLine(run('sea point --at=31,-41 --time 2024-03-01T03:00:00Z', water, flows))).toEqual({
    current_u: 0.2,
    current_v: -0.3,
    wind_u: 3,
    wind_v: 6,
    wave_height: 2,
    wave_direction: 270,
    wave_period: 9,
    temperature: 18,
    salinity: 36,
    oxygen: 250,
    chlorophyll: 0.3,
    tide: 0,
    depth: 3200,
  });
});

test('sea point defaults to the first time that all fields share', async () => {
  const windFile = netcdf(wind(({ time }) => time, 0));
  const laterCurrentFile = netcdf(current(0.5, 0), { ...AXES, time: times(3, 9) });
  expect(await lastLine(run('sea point --at=31,-41', windFile, laterCurrentFile))).toMatchObject({
    wind_u: 3,
    current_u: 0.5,
  });
});

test('sea point gives only what the files hold, and null where that is missing', async () => {
  const file = netcdf({ ...current(NaN, NaN), ...wind(5, 6) });
  expect(await lastLine(run('sea point --at=31,-41', file))).toEqual({
    current_u: null,
    current_v: null,
    wind_u: 5,
    wind_v: 6,
  });
});

const OFF_PORTUGAL = { ...AXES, lat: lats(40, 41), lon: lons(-11, -8) };
const drift = (options) =>
  run(
    `drift --start 2024-03-01T00:00:00Z --object raft ${options}`,
    netcdf(current(0.6, 0), OFF_PORTUGAL),
    netcdf(wind(10, 0), OFF_PORTUGAL),
  );

test.each([
  ['complete', -10, 6, 7],
  ['no_data', -10, 24, 14],
  ['ashore', -8.9, 6, 3],
])('drift prints a path that ends %s, and exits 0', async (outcome, lon, hours, points) => {
  const printed = await lastLine(drift(`--at=40.4,${lon} --hours ${hours}`));
  expect(printed).toEqual({ outcome, path: expect.any(Array) });
  expect(printed.path).toHaveLength(points);
  expect(printed.path.slice(0, 2)).toEqual([
    { t: '2024-03-01T00:00:00.000Z', lat: 40.4, lon },
    { t: '2024-03-01T01:00:00.000Z', lat: expect.closeTo(40.4, 4), lon: expect.closeTo(lon + 0.0424, 4) },
  ]);
});

test.each([
  ['--at=40.4,-8.2 --hours 6', 'The start is on land'],
  ['--at=40.4,-10 --hours 73', 'from 6 to 72'],
])('drift %s fails with the reason', async (options, reason) => {
  expect(await drift(options)).toEqual({ code: 1, stdout: '', stderr: expect.stringContaining(reason) });
});
