import { describe, expect, test } from 'vitest';

import {
  AXES,
  axis,
  current,
  hour,
  lats,
  lons,
  MIDDLE,
  near,
  netcdf,
  times,
  valuesIn,
  wind,
} from '../../../test/support/sea-files';
import { decodeTimes } from './cf-time';
import { conversionFrom } from './units';

const slope = ({ time, lat, lon }) => time / 12 + (lat - 30) * 2 + ((lon + 42) % 360) * 5;
const steps = (first, step) => Array.from({ length: 20 }, (_, at) => first + at * step);
const BETWEEN = [{ lat: 30.25, lon: -40.5 }, hour(9)];
const ON_SLOPE = near({ wind_u: 0.75 + 0.5 + 7.5, wind_v: 1 });

describe.each([
  { name: 'NetCDF-3', version: 3 },
  { name: 'NetCDF-3 in records', version: 3, record: 'time' },
  { name: 'NetCDF-4', version: 4 },
])('$name', (format) => {
  const read = async (variables, axes, ...where) => valuesIn(await netcdf(variables, axes, format), ...where);

  test.each([
    ['plain axes', AXES],
    ['north to south', { ...AXES, lat: lats(32, 31, 30) }],
    ['east to west', { ...AXES, lon: lons(-40, -41, -42) }],
    ['0–360°', { ...AXES, lon: lons(318, 319, 320) }],
    [
      'a window inside a larger grid',
      { time: times(...steps(-30, 6)), lat: lats(...steps(40, -1)), lon: lons(...steps(-42, 0.2)) },
    ],
    ['uneven rows', { ...AXES, lat: lats(30, 30.1, 30.2, 30.3, 32) }],
    ['longitude before latitude', { time: AXES.time, lon: AXES.lon, lat: AXES.lat }],
  ])('is interpolated in space and time: %s', async (_, axes) => {
    expect(await read(wind(slope, 1), axes, ...BETWEEN)).toEqual(ON_SLOPE);
  });

  test('packed values are unpacked', async () => {
    const packing = { type: Int16Array, scale_factor: 0.001, add_offset: 10 };
    const packed = wind((node) => Math.round((slope(node) - 10) * 1000), -9000, packing);
    expect(await read(packed, AXES, ...BETWEEN)).toEqual(ON_SLOPE);
  });

  test('unsigned bytes go past 127', async () => {
    const sst = { at: 200, type: Int8Array, _Unsigned: 'true', scale_factor: 0.1, units: 'degC' };
    expect(await read({ sst })).toEqual(near({ temperature: 20 }));
  });

  test.each([
    ['_FillValue', 7, { type: Int16Array, _FillValue: Int16Array.of(7) }],
    ['missing_value', 7.1, { missing_value: 7.1 }],
    ['valid_max', 30, { valid_max: 25 }],
    ['an unpacked valid_range', 30, { type: Int16Array, valid_range: Float32Array.of(0, 25) }],
    ['NaN', NaN, {}],
    ['the default fill', 9.96921e36, {}],
    ['an undeclared fill', -999, {}],
  ])('a node marked by %s is missing, and left out beside it', async (_, fill, attributes) => {
    const sst = { at: ({ lon }) => (lon === -41 ? fill : 20), units: 'degC', ...attributes };
    expect(await read({ sst })).toEqual({});
    expect(await read({ sst }, AXES, ...BETWEEN)).toEqual(near({ temperature: 20 }));
  });

  test.each([
    ['the globe from 0°', [0, 90, 180, 270], -45, 1.5],
    ['the globe with 180° twice', [-180, -90, 0, 90, 180], 135, 1.5],
    ['the Pacific in signed degrees', [90, 135, -180, -135], -157.5, 2.25],
    ['Greenwich in 0–360°', [0, 9, 342, 351], -4.5, 1.95],
  ])('longitudes join up: %s', async (_, values, lon, expected) => {
    const quarters = wind((node) => ((node.lon + 360) % 360) / 90, 0);
    const found = await read(quarters, { ...AXES, lon: lons(...values) }, { lat: 31, lon });
    expect(found.wind_u).toBeCloseTo(expected);
  });

  test('nothing is given outside the area or the period', async () => {
    expect(await read(wind(1, 1), AXES, { lat: 32.1, lon: -41 })).toEqual({});
    expect(await read(wind(1, 1), AXES, MIDDLE, hour(12.1))).toEqual({});
  });

  const layered = (name, level) => ({ time: AXES.time, [name]: level, lat: AXES.lat, lon: AXES.lon });

  test.each([[[0.5, 10, 50]], [[50, 10, 0.5]], [[-50, -10, -0.5]]])(
    'of the depths %j the top is read',
    async (depths) => {
      const sheared = current(({ depth }) => Math.abs(depth) / 10, 0);
      expect(await read(sheared, layered('depth', axis(depths, 'm')))).toEqual(
        near({ current_u: 0.05, current_v: 0 }),
      );
    },
  );

  test('of several heights, the wind at 10 m is read', async () => {
    const axes = layered('height', axis([2, 10, 80], 'm'));
    expect(
      (
        await read(
          wind(({ height }) => height, 0),
          axes,
        )
      ).wind_u,
    ).toBe(10);
  });

  test('a speed and a direction make a vector', async () => {
    expect(
      await read({
        a: { at: 10, units: 'knots', standard_name: 'wind_speed' },
        b: { at: 270, units: 'degree', standard_name: 'wind_from_direction' },
        c: { at: 50, units: 'cm/s', standard_name: 'sea_water_speed' },
        d: { at: 180, units: 'degree', standard_name: 'sea_water_velocity_to_direction' },
      }),
    ).toEqual(near({ wind_u: 5.144, wind_v: 0, current_u: 0, current_v: -0.5 }));
  });

  test('directions are interpolated through north', async () => {
    const mwd = { at: ({ lon }) => (lon === -41 ? 350 : 20), units: 'Degree true' };
    expect(await read({ mwd }, AXES, ...BETWEEN)).toEqual(near({ wave_direction: 5 }));
  });

  test.each([
    ['a deep layer', current(1, 1), layered('depth', axis([100, 200], 'm')), '100 m below the surface'],
    ['wind aloft', wind(1, 1), layered('level', axis([850], 'millibars')), 'not the wind at 10 m'],
    ['wind at 100 m', wind(1, 1, { long_name: '100 metre wind' }), AXES, 'not the wind at 10 m'],
    ['an ensemble', wind(1, 1), layered('number', axis([0, 1], '1')), '2 values along "number"'],
    ['an unknown unit', wind(1, 1, { units: 'Beaufort' }), AXES, '"Beaufort" is not a known unit'],
    ['a bare u', { u: { at: 1, units: 'm/s' } }, AXES, 'u: it is not identified as wind or current'],
    ['no unit', { sst: { at: 20 } }, AXES, 'it has no unit'],
    ['half a vector', { uo: current(1, 1).uo }, AXES, 'the other component'],
    ['months', wind(1, 1), { ...AXES, time: axis([0, 1], 'months since 2024-03-01') }, 'not a fixed unit'],
    ['cm/s called m/s', current((node) => 5 * slope(node), 1), AXES, 'uo are impossible in "m s-1"'],
  ])('%s is refused with the reason', async (_, variables, axes, reason) => {
    await expect(read(variables, axes)).rejects.toThrow(reason);
  });
});

test.each([
  ['m s**-1', 'speed', 2, 2],
  ['meter second-1', 'speed', 2, 2],
  ['centimeters per second', 'speed', 200, 2],
  ['km h-1', 'speed', 36, 10],
  ['K', 'temperature', 293.15, 20],
  ['degrees_Celsius', 'temperature', 20, 20],
  ['degF', 'temperature', 68, 20],
  ['1e-3', 'salinity', 35, 35],
  ['kg kg**-1', 'salinity', 0.035, 35],
  ['mol m-3', 'oxygen', 0.25, 250],
  ['ml l-1', 'oxygen', 1, 44.661],
  ['mg/L', 'oxygen', 8, 250.016],
  ['kg m-3', 'chlorophyll', 2e-6, 2],
  ['milligram m-3', 'chlorophyll', 2, 2],
  ['m s⁻¹', 'speed', 2, 2],
  ['mg/m³', 'chlorophyll', 2, 2],
  ['µmol/l', 'oxygen', 250, 250],
  ['deg. C', 'temperature', 20, 20],
  ['ºC', 'temperature', 20, 20],
  ['degrees clockwise from north', 'angle', 90, 90],
  ['fathoms', 'length', 10, 18.288],
])('the unit "%s" is converted', (unit, measure, value, expected) => {
  const { factor, offset } = conversionFrom(unit, measure);
  expect(value * factor + offset).toBeCloseTo(expected);
});

test.each([
  ['hours since 1950-1-1 00:00:00', '', 629_462.125, '2021-10-22T14:07:30Z'],
  ['hours since 1900-01-01 00:00:00.0', 'gregorian', 1_028_328, '2017-04-24T00:00Z'],
  ['seconds since 1970-01-01 00:00:00 +00:00', '', 1_452_729_600, '2016-01-14T00:00Z'],
  ['Hour since 2024-03-01T06:00:00Z', 'proleptic_gregorian', 3, '2024-03-01T09:00Z'],
  ['hours since 2024-03-01 12:00:00.000 UTC', '', 3, '2024-03-01T15:00Z'],
  ['minutes since 2024-03-01 00:00 -03:30', '', 30, '2024-03-01T04:00Z'],
  ['days since 1-1-1 00:00:0.0', '', 738_947, '2024-03-01T00:00Z'],
  ['hours since 2024-03-01_06:00:00', '', 3, '2024-03-01T09:00Z'],
  ['days since 0001-01-01', 'gregorian_proleptic', 738_945, '2024-03-01T00:00Z'],
  ['day as %Y%m%d.%f', 'proleptic_gregorian', 20_240_301 + 1 / 24, '2024-03-01T01:00Z'],
  ['days since 2024-01-01', 'noleap', 59, '2024-03-01T00:00Z'],
])('the time unit "%s" is decoded', (units, calendar, value, expected) => {
  expect(decodeTimes(Float64Array.of(value), units, calendar)[0]).toBe(Date.parse(expected));
});
