import { textOf, type Variable } from './container';
import { isSeabed, lookUp, type Match, type Names, type Quantity } from './quantities';

const currentNames = (way: string, axis: string): string[] => [
  `${way}_sea_water_velocity`,
  `surface_${way}_sea_water_velocity`,
  `sea_water_${axis}_velocity`,
  `${axis}_sea_water_velocity`,
  `surface_sea_water_${axis}_velocity`,
  `${way}_sea_water_velocity_assuming_no_tide`,
  `baroclinic_${way}_sea_water_velocity`,
  `barotropic_${way}_sea_water_velocity`,
  `barotropic_sea_water_${axis}_velocity`,
  `surface_geostrophic_${way}_sea_water_velocity`,
];

/** After the plain spellings above, and before the currents that are only a part of the surface's. */
const RANK_WITH_NO_STANDARD_NAME = 4.5;

const STANDARD_NAMES: Names = {
  current_u: currentNames('eastward', 'x'),
  current_v: currentNames('northward', 'y'),
  current_speed: ['sea_water_speed'],
  current_to: [
    'sea_water_velocity_to_direction',
    'sea_water_to_direction',
    'direction_of_sea_water_velocity',
  ],
  current_from: ['sea_water_velocity_from_direction', 'sea_water_from_direction'],
  wind_u: ['eastward_wind', 'x_wind', 'grid_eastward_wind'],
  wind_v: ['northward_wind', 'y_wind', 'grid_northward_wind'],
  wind_speed: ['wind_speed'],
  wind_from: ['wind_from_direction'],
  wind_to: ['wind_to_direction'],
  wave_height: ['sea_surface_wave_significant_height', 'significant_height_of_wind_and_swell_waves'],
  wave_from: [
    'sea_surface_wave_from_direction',
    'sea_surface_wave_mean_from_direction',
    'sea_surface_wave_from_direction_at_variance_spectral_density_maximum',
  ],
  wave_to: ['sea_surface_wave_to_direction'],
  wave_period: [
    'sea_surface_wave_period_at_variance_spectral_density_maximum',
    'sea_surface_wave_peak_period',
  ],
  wave_frequency: [
    'sea_surface_wave_frequency_at_variance_spectral_density_maximum',
    'sea_surface_wave_peak_frequency',
  ],
  wave_energy_period: [
    'sea_surface_wave_mean_period_from_variance_spectral_density_inverse_frequency_moment',
  ],
  temperature: [
    'sea_surface_temperature',
    'sea_water_temperature',
    'sea_water_potential_temperature',
    'sea_water_conservative_temperature',
    'sea_surface_foundation_temperature',
    'sea_surface_subskin_temperature',
    'sea_surface_skin_temperature',
  ],
  salinity: [
    'sea_surface_salinity',
    'sea_water_salinity',
    'sea_water_practical_salinity',
    'sea_water_absolute_salinity',
  ],
  oxygen: [
    'mole_concentration_of_dissolved_molecular_oxygen_in_sea_water',
    'moles_of_oxygen_per_unit_mass_in_sea_water',
    'mass_concentration_of_oxygen_in_sea_water',
    'volume_fraction_of_oxygen_in_sea_water',
  ],
  chlorophyll: [
    'mass_concentration_of_chlorophyll_a_in_sea_water',
    'mass_concentration_of_chlorophyll_in_sea_water',
    'mass_concentration_of_phytoplankton_expressed_as_chlorophyll_in_sea_water',
  ],
  tide: [
    'sea_surface_height_above_geoid',
    'sea_surface_height_above_mean_sea_level',
    'sea_surface_height_above_sea_level',
    'sea_surface_height',
    'sea_surface_elevation',
    'tidal_sea_surface_height_above_mean_sea_level',
  ],
  depth: [
    'sea_floor_depth_below_geoid',
    'sea_floor_depth_below_mean_sea_level',
    'sea_floor_depth_below_sea_level',
    'sea_floor_depth_below_sea_surface',
    'sea_floor_depth',
  ],
  elevation: [
    'height_above_mean_sea_level',
    'bedrock_altitude',
    'height_above_reference_ellipsoid',
    'height',
    'altitude',
  ],
};

/** For files with no standard names: those of the large centres, and of their GRIB converters. */
const VARIABLE_NAMES: Names = {
  current_u: [
    'uo',
    'water_u',
    'ucur',
    'ucurr',
    'uoe',
    'ssu',
    'u_eastward',
    'current_u',
    'u_current',
    'vozocrtx',
    'u_velocity',
    'usurf',
    'utotal',
  ],
  current_v: [
    'vo',
    'water_v',
    'vcur',
    'vcurr',
    'von',
    'ssv',
    'v_northward',
    'current_v',
    'v_current',
    'vomecrty',
    'v_velocity',
    'vsurf',
    'vtotal',
  ],
  current_speed: ['current_speed', 'cspd'],
  current_to: ['current_direction', 'current_dir', 'cdir'],
  wind_u: [
    'u10',
    'u10m',
    '10u',
    'u_10m',
    'uwnd',
    'uwind',
    'wind_u',
    'u_wind',
    'ugrd10m',
    'ugrd_10maboveground',
    'u-component_of_wind_height_above_ground',
    'ugrdsfc',
    'ugrd_surface',
    'u-component_of_wind_surface',
  ],
  wind_v: [
    'v10',
    'v10m',
    '10v',
    'v_10m',
    'vwnd',
    'vwind',
    'wind_v',
    'v_wind',
    'vgrd10m',
    'vgrd_10maboveground',
    'v-component_of_wind_height_above_ground',
    'vgrdsfc',
    'vgrd_surface',
    'v-component_of_wind_surface',
  ],
  wind_speed: ['si10', 'ws10', 'wind_speed', 'wspd'],
  wind_from: ['wdir10', 'wind_direction', 'wind_dir', 'wdir'],
  wave_height: [
    'vhm0',
    'swh',
    'hs',
    'hm0',
    'htsgwsfc',
    'htsgw_surface',
    'significant_height_of_combined_wind_waves_and_swell_surface',
    'wave_height',
  ],
  wave_from: [
    'vmdr',
    'mwd',
    'dirpw',
    'dirpwsfc',
    'dirpw_surface',
    'primary_wave_direction_surface',
    'wave_direction',
  ],
  wave_period: ['vtpk', 'pp1d', 'perpw', 'perpwsfc', 'perpw_surface', 'primary_wave_mean_period_surface'],
  wave_energy_period: ['vtm10', 't0m1', 'mwp'],
  temperature: ['thetao', 'sst', 'tos', 'water_temp', 'analysed_sst', 'votemper'],
  salinity: ['so', 'sss', 'sos', 'salinity', 'salt', 'vosaline'],
  oxygen: ['o2', 'oxygen', 'doxy'],
  chlorophyll: ['chl', 'chla', 'chlor_a', 'chlorophyll'],
  tide: ['zos', 'ssh', 'surf_el', 'zeta', 'sossheig'],
  depth: ['deptho', 'bathymetry', 'bathy', 'depth'],
  elevation: ['elevation', 'topo'],
};

/** Names that mean other things in other files, and what the description must say for each meaning. */
const VAGUE_NAMES: [description: RegExp, names: Names][] = [
  [
    /current|water|ocean/,
    { current_u: ['u'], current_v: ['v'], current_speed: ['speed'], current_to: ['dir', 'direction'] },
  ],
  [/wave|period/, { wave_period: ['tp'], wave_frequency: ['fp'], wave_from: ['dir', 'dp'] }],
  [
    /wind/,
    { wind_u: ['u'], wind_v: ['v'], wind_speed: ['ws', 'speed'], wind_from: ['wd', 'dir', 'direction'] },
  ],
  [/sea|water|ocean|potential/, { temperature: ['temp', 'temperature'] }],
  [/bathymetry|depth/, { depth: ['h'] }],
  [/^z?$|elevation|topography|relief/, { elevation: ['z'] }],
];

/** ERA5 writes the first for none, and EMODnet misuses the second for its seabed. */
const EMPTY_STANDARD_NAME = /^(unknown|geoid_height_above_reference_ellipsoid)$/;

function byName(name: string, description: string): Match | null {
  const tables = [
    VARIABLE_NAMES,
    ...VAGUE_NAMES.flatMap(([says, names]) => (says.test(description) ? [names] : [])),
  ];
  const match = tables.map((table) => lookUp(table, name)).find(Boolean);
  if (!match) return null;
  const sense = /towards?|going to|to which|oceanographic/.test(description)
    ? '_to'
    : /coming from|from which/.test(description)
      ? '_from'
      : '$&';
  return { ...match, quantity: match.quantity.replace(/_(from|to)$/, sense) as Quantity };
}

/** What a variable holds: by its CF standard name, and by its own name only where it has none. */
export function identify(variable: Variable): Match | null {
  const standardName = textOf(variable, 'standard_name').toLowerCase().replace(EMPTY_STANDARD_NAME, '');
  const description = textOf(variable, 'long_name').toLowerCase();
  const named = byName(variable.name.toLowerCase(), description);
  const standard = lookUp(STANDARD_NAMES, standardName || variable.name.toLowerCase());
  // Some writers repeat the name or description as the standard name. A real one has underscores.
  const match = standard ?? (/^\w+_\w+( \w+)?$/.test(standardName) ? null : named);
  if (!match) return null;

  const rank = (standard?.rank ?? RANK_WITH_NO_STANDARD_NAME) * 100 + (named?.rank ?? 50);
  if (!isSeabed(match.quantity))
    return /bottom|sea ?floor/.test(description) ? null : { quantity: match.quantity, rank };
  const positive = textOf(variable, 'positive').toLowerCase();
  return { quantity: positive === 'up' ? 'elevation' : positive === 'down' ? 'depth' : match.quantity, rank };
}
