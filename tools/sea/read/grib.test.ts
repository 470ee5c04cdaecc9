import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { grib, hour, MIDDLE, near, valuesIn } from '../../../test/support/sea-files';

const RISING = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const around = (middle) => RISING.map((value) => middle + (value - 5) / 100);
const winds = (keys = {}, values = RISING) =>
  ['10u', '10v'].map((shortName) => ({ shortName, ...keys, values }));
const wmo = (code, middle, keys = {}) => {
  const [discipline, parameterCategory, parameterNumber] = code.split('.').map(Number);
  return { centre: 7, discipline, parameterCategory, parameterNumber, ...keys, values: around(middle) };
};
const NORTH_EAST = { lat: 32, lon: -40 };

test.each([
  ['edition 1', 'regular_ll_sfc_grib1', {}, 3],
  ['edition 2', undefined, {}, 3],
  ['CCSDS packing', undefined, { values: RISING, packingType: 'grid_ccsds' }, 3],
  [
    'rows from the south',
    undefined,
    { jScansPositively: 1, latitudeOfFirstGridPointInDegrees: 30, latitudeOfLastGridPointInDegrees: 32 },
    9,
  ],
  [
    'columns from the east',
    undefined,
    { iScansNegatively: 1, longitudeOfFirstGridPointInDegrees: 320, longitudeOfLastGridPointInDegrees: 318 },
    1,
  ],
  ['column by column', undefined, { jPointsAreConsecutive: 1 }, 7],
])('each value is in its place: %s', async (_, sample, keys, expected) => {
  expect(await valuesIn(grib(winds(keys), { sample }), NORTH_EAST)).toEqual(
    near({ wind_u: expected, wind_v: expected }),
  );
});

test.each([
  [0, 12 * 20 + 9],
  [1, 9 * 20 + 12],
])('a window inside a larger grid is read from its own place (%i)', async (jPointsAreConsecutive, index) => {
  const keys = {
    Ni: 20,
    Nj: 20,
    latitudeOfLastGridPointInDegrees: 13,
    longitudeOfLastGridPointInDegrees: 337,
  };
  const values = Array.from({ length: 400 }, (_, at) => at / 10);
  const path = grib(winds({ ...keys, jPointsAreConsecutive }, values));
  expect((await valuesIn(path, { lat: 20, lon: -33 })).wind_u).toBeCloseTo(index / 10);
});

test('a global grid that starts at 180°, as ECMWF publishes it, joins up', async () => {
  const keys = {
    longitudeOfFirstGridPointInDegrees: 180,
    longitudeOfLastGridPointInDegrees: 60,
    iDirectionIncrementInDegrees: 120,
  };
  const path = grib(winds(keys));
  expect((await valuesIn(path, { lat: 32, lon: -60 })).wind_u).toBeCloseTo(2);
  expect((await valuesIn(path, { lat: 32, lon: 150 })).wind_u).toBeCloseTo(1.5);
});

test('nodes that the bitmap leaves out are missing', async () => {
  const path = grib([{ shortName: 'swh', bitmapPresent: 1, values: RISING.with(4, 9999) }]);
  expect(await valuesIn(path)).toEqual({});
  expect(await valuesIn(path, NORTH_EAST)).toEqual(near({ wave_height: 3 }));
});

test('steps in separate files make one series, in any order', async () => {
  const paths = [6, 0, 3].map((step) => grib(winds({ step }, around(step))));
  expect((await valuesIn(paths, MIDDLE, hour(4))).wind_u).toBeCloseTo(4);
});

test('any two steps are picked from a file of many', async () => {
  const path = grib([12, 0, 3, 9, 6, 15].flatMap((step) => winds({ step }, around(step))));
  expect((await valuesIn(path, MIDDLE, hour(7))).wind_u).toBeCloseTo(7);
});

test('a message may hold both components, as NCEP packs them', async () => {
  const path = grib([{ shortName: '10u', values: around(3) }]);
  const [u, v] = [path, grib([{ shortName: '10v', values: around(4) }])].map((each) => readFileSync(each));
  let product = 16;
  while (v[product + 4] !== 4) product += v.readUInt32BE(product);
  const both = Buffer.concat([u.subarray(0, -4), v.subarray(product)]);
  both.writeUInt32BE(both.length, 12);
  writeFileSync(path, both);
  expect(await valuesIn(path)).toEqual(near({ wind_u: 3, wind_v: 4 }));
});

test('a Gaussian grid has its own latitudes', async () => {
  const rows = Array.from({ length: 64 * 128 }, (_, at) => Math.floor(at / 128));
  const path = grib([{ shortName: 'sst', values: rows.map((row) => 273.15 + row / 2) }], {
    sample: 'regular_gg_sfc_grib1',
    grid: {},
  });
  expect((await valuesIn(path, { lat: 85.0965, lon: 0 })).temperature).toBeCloseTo(0.5, 3);
});

test('of two runs in a file, the newer is read', async () => {
  const path = grib([...winds({ step: 6 }, around(1)), ...winds({ dataTime: 600, step: 0 }, around(2))]);
  expect((await valuesIn(path, MIDDLE, hour(6))).wind_u).toBeCloseTo(2);
});

test('the wind at 10 m is picked from a whole atmosphere', async () => {
  const levels = [
    ['isobaricInhPa', 10, 40],
    ['heightAboveGround', 10, 5],
    ['heightAboveGround', 80, 12],
  ];
  const path = grib(
    levels.flatMap(([typeOfLevel, level, speed]) =>
      ['0.2.2', '0.2.3'].map((code) => wmo(code, speed, { typeOfLevel, level })),
    ),
  );
  expect(await valuesIn(path)).toEqual(near({ wind_u: 5, wind_v: 5 }));
});

test("an ocean model is read at its top level, by the WMO's numbers", async () => {
  const layer = (level, speed) =>
    ['10.1.2', '10.1.3'].map((code) => wmo(code, speed, { typeOfLevel: 'depthBelowSea', level }));
  const path = grib([wmo('10.3.0', 291.15), wmo('10.3.1', 0.4), ...layer(10, 0.1), ...layer(0, 0.5)]);
  expect(await valuesIn(path)).toEqual(near({ current_u: 0.5, current_v: 0.5, temperature: 18, tide: 0.4 }));
});

const ensemble = (keys) =>
  winds({ productDefinitionTemplateNumber: 'derivedForecast' in keys ? 2 : 1, ...keys });

test("an ensemble's mean is read", async () => {
  expect((await valuesIn(grib(ensemble({ derivedForecast: 0 })))).wind_u).toBeCloseTo(5);
});

test.each([
  ["an ensemble's spread", ensemble({ derivedForecast: 2 }), {}, 'it has no wind'],
  [
    'several members',
    [1, 2].flatMap((perturbationNumber) => ensemble({ perturbationNumber })),
    {},
    'ensemble members',
  ],
  ['Celsius called kelvin', [wmo('10.3.0', 18)], {}, 'impossible in "K"'],
  ['a rotated grid', winds(), { sample: 'rotated_ll_sfc_grib2' }, 'it is rotated_ll'],
  ['a polar grid', winds({}, null), { sample: 'polar_stereographic_sfc_grib2', grid: {} }, 'projected'],
])('%s: refused with the reason', async (_, messages, options, reason) => {
  await expect(valuesIn(grib(messages, options))).rejects.toThrow(reason);
});

test('without ecCodes, the error says what to install', async ({ onTestFinished }) => {
  const path = grib(winds());
  vi.stubEnv('PATH', '');
  onTestFinished(() => vi.unstubAllEnvs());
  await expect(valuesIn(path)).rejects.toThrow('install libeccodes-tools');
});
