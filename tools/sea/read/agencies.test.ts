// Files laid out and named as each producer does it, with the look-alike variables that they also hold.
import { expect, test } from 'vitest';

import { AXES, axis, lats, lons, near, netcdf, valuesIn } from '../../../test/support/sea-files';

const named = (standard_name, units, at, more = {}) => ({ standard_name, units, at, ...more });
const described = (long_name, units, at, more = {}) => ({ long_name, units, at, ...more });
const EAST_360 = lons(318, 319, 320);
const SEABED = { lat: AXES.lat, lon: AXES.lon };
const HYCOM = { type: Int16Array, scale_factor: 0.001, _FillValue: Int16Array.of(-30_000) };

const RTOFS_AXES = {
  MT: axis([44_986], 'days since 1900-12-31 00:00:00'),
  Layer: axis([1], 'layer', { positive: 'down' }),
  Y: axis([1, 2, 3], ''),
  X: axis([1, 2, 3], ''),
};
const rtofs = (bend) => ({
  Latitude: named('latitude', 'degrees_north', ({ Y, X }) => 29 + Y + bend * X, { over: ['Y', 'X'] }),
  Longitude: named('longitude', 'degrees_east', ({ X }) => 317 + X, { over: ['Y', 'X'] }),
  u_velocity: named('eastward_sea_water_velocity', 'm/s', ({ Y, X }) => Y / 10 + X),
  v_velocity: named('northward_sea_water_velocity', 'm/s', 0.3),
});

test.each([
  [
    'Copernicus physics',
    {
      ubar: named('barotropic_eastward_sea_water_velocity', 'm s-1', 1),
      vbar: named('barotropic_northward_sea_water_velocity', 'm s-1', 1),
      vsdx: named('sea_surface_wave_stokes_drift_x_velocity', 'm s-1', 2),
      uo: named('eastward_sea_water_velocity', 'm s-1', 0.2),
      vo: named('northward_sea_water_velocity', 'm s-1', 0.3),
      thetao: named('sea_water_potential_temperature', 'degrees_C', 18),
      bottomT: named('sea_water_potential_temperature_at_sea_floor', 'degrees_C', 3),
    },
    AXES,
    { current_u: 0.2, current_v: 0.3, temperature: 18 },
  ],
  [
    'HYCOM',
    {
      tau: described('Tau', 'hours since analysis', 3, { over: ['time'] }),
      water_u_bottom: named('eastward_sea_water_velocity_at_bottom', 'm/s', 10, HYCOM),
      water_u: named('eastward_sea_water_velocity', 'm/s', ({ depth }) => 200 - 50 * depth, HYCOM),
      water_v: named('northward_sea_water_velocity', 'm/s', 300, HYCOM),
      salinity: named('sea_water_salinity', 'psu', 16_000, { ...HYCOM, add_offset: 20 }),
      surf_el: named('sea_surface_elevation', 'm', -400, { ...HYCOM, over: ['time', 'lat', 'lon'] }),
    },
    {
      time: axis([211_824], 'hours since 2000-01-01 00:00:00'),
      depth: axis([0, 2], 'm'),
      lat: AXES.lat,
      lon: EAST_360,
    },
    { current_u: 0.2, current_v: 0.3, salinity: 36, tide: -0.4 },
  ],
  ['RTOFS, south of its polar patch', rtofs(0), RTOFS_AXES, { current_u: 2.2, current_v: 0.3 }],
  [
    'GFS from NOMADS',
    {
      ugrd100m: { at: 20, long_name: '** 100 m above ground u-component of wind [m/s] ' },
      ugrd10m: { at: 5, long_name: '** 10 m above ground u-component of wind [m/s] ' },
      vgrd10m: { at: 6, long_name: '** 10 m above ground v-component of wind [m/s] ' },
    },
    { time: axis([738_947], 'days since 1-1-1 00:00:0.0'), lat: AXES.lat, lon: EAST_360 },
    { wind_u: 5, wind_v: 6 },
  ],
  [
    'RTOFS from NOMADS',
    {
      u_velocity: { at: 0.2, long_name: 'eastward_sea_water_velocity (m/s) ' },
      v_velocity: { at: 0.3, long_name: 'northward_sea_water_velocity (m/s) ' },
      sst: { at: 18, long_name: 'sea_surface_temperature (degc) ' },
    },
    AXES,
    { current_u: 0.2, current_v: 0.3, temperature: 18 },
  ],
  [
    'GFS-Wave from NOMADS',
    {
      ugrdsfc: { at: 5, long_name: '** surface u-component of wind [m/s] ' },
      vgrdsfc: { at: 6, long_name: '** surface v-component of wind [m/s] ' },
    },
    AXES,
    { wind_u: 5, wind_v: 6 },
  ],
  [
    'GFS-Wave from THREDDS',
    {
      Significant_height_of_wind_waves_surface: { at: 1, units: 'm' },
      Significant_height_of_combined_wind_waves_and_swell_surface: { at: 2, units: 'm' },
      Primary_wave_direction_surface: { at: 300, units: 'degree.true' },
      Primary_wave_mean_period_surface: { at: 10, units: 's' },
    },
    AXES,
    { wave_height: 2, wave_direction: 300, wave_period: 10, wave_energy: 0.49 * 4 * 9 },
  ],
  [
    'CDO with an absolute time axis',
    { sst: { at: ({ time }) => (time === 20_240_301 ? 18 : 19), units: 'degC' } },
    { ...AXES, time: axis([20_240_229.5, 20_240_301], 'day as %Y%m%d.%f') },
    { temperature: 18 },
  ],
  [
    'WAVEWATCH III',
    {
      phs0: named('sea_surface_wave_significant_height_partition_0', 'm', 1),
      hs: named('sea_surface_wave_significant_height', 'm', 1000, { type: Int16Array, scale_factor: 0.002 }),
      dir: named('sea_surface_wave_from_direction', 'degree', 300),
      fp: described('wave peak frequency', 's-1', 0.1),
    },
    AXES,
    { wave_height: 2, wave_direction: 300, wave_period: 10, wave_energy: 0.49 * 4 * 9 },
  ],
  [
    'ERA5',
    {
      u100: described('100 metre U wind component', 'm s**-1', 20, { standard_name: 'unknown' }),
      u10: described('10 metre U wind component', 'm s**-1', 5, { standard_name: 'unknown' }),
      v10: described('10 metre V wind component', 'm s**-1', 6, { standard_name: 'unknown' }),
      sst: described('Sea surface temperature', 'K', 291.15),
      t2m: described('2 metre temperature', 'K', 280),
      tp: described('Total precipitation', 'm', 0.01),
      z: named('geopotential', 'm**2 s**-2', 3),
    },
    {
      valid_time: axis([1_709_251_200], 'seconds since 1970-01-01'),
      latitude: lats(32, 31, 30),
      longitude: EAST_360,
    },
    { wind_u: 5, wind_v: 6, temperature: 18 },
  ],
  [
    'GEBCO',
    { elevation: named('height_above_mean_sea_level', 'm', -3200, { type: Int16Array }) },
    SEABED,
    { depth: 3200 },
  ],
  [
    'EMODnet',
    {
      elevation_max: described('Max elevation value over a cell', 'm', -3100),
      elevation: named('geoid_height_above_reference_ellipsoid', 'm', -3200),
    },
    SEABED,
    { depth: 3200 },
  ],
  ['a survey that counts upwards', { depth: { at: -40, units: 'm', positive: 'up' } }, SEABED, { depth: 40 }],
])('%s gives its surface values and no others', async (_, variables, axes, expected) => {
  expect(await valuesIn(await netcdf(variables, axes, { version: 4 }))).toEqual(near(expected));
});

test.each([
  ['a curvilinear grid', rtofs(0.2), RTOFS_AXES, 'projected or curvilinear'],
  [
    'a rotated pole',
    { uas: named('x_wind', 'm/s', 1), vas: named('y_wind', 'm/s', 1) },
    {
      time: AXES.time,
      lat: axis([30, 31], 'degrees', { standard_name: 'grid_latitude' }),
      lon: axis([-41, -40], 'degrees', { standard_name: 'grid_longitude' }),
    },
    'projected or curvilinear',
  ],
  [
    'depths that count upwards unannounced',
    { bathymetry: { at: -40, units: 'm' } },
    SEABED,
    '"positive" to "up"',
  ],
  ['elevations that count downwards', { elevation: { at: 40, units: 'm' } }, SEABED, '"positive" to "down"'],
])('%s: refused with the reason', async (_, variables, axes, reason) => {
  await expect(valuesIn(await netcdf(variables, axes))).rejects.toThrow(reason);
});
