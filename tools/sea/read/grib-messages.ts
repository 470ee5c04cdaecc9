import { filterGrib } from './eccodes';
import { isWind, lookUp, type Match, type Names, SURFACE_DEPTH_M, WIND_HEIGHT_M } from './quantities';

const GRID_KEYS = [
  'gridType',
  'Ni',
  'Nj',
  'latitudeOfFirstGridPointInDegrees',
  'latitudeOfLastGridPointInDegrees',
  'longitudeOfFirstGridPointInDegrees',
  'longitudeOfLastGridPointInDegrees',
  'iScansNegatively',
  'jPointsAreConsecutive',
  'alternativeRowScanning',
] as const;

const KEYS = [
  ...GRID_KEYS,
  'countTotal',
  'edition',
  'shortName',
  'units',
  'parameterUnits',
  'stepType',
  'productDefinitionTemplateNumber',
  'derivedForecast',
  'perturbationNumber',
  'discipline',
  'parameterCategory',
  'parameterNumber',
  'typeOfLevel',
  'level',
  'dataDate',
  'dataTime',
  'validityDate',
  'validityTime',
  'centreDescription',
] as const;

export type Message = Record<(typeof KEYS)[number], string>;

/** By ecCodes' short name, or by the WMO's discipline, category and number where names vary by centre. */
const PARAMETERS: Names = {
  wind_u: ['10u', 'u', '0.2.2'],
  wind_v: ['10v', 'v', '0.2.3'],
  wind_speed: ['10si', 'ws', 'wind', '0.2.1'],
  wind_from: ['10wdir', 'wdir', 'dwi', '0.2.0'],
  current_u: ['ucurr', 'uoe', 'ocu', 'sve', '10.1.2'],
  current_v: ['vcurr', 'von', 'ocv', 'svn', '10.1.3'],
  current_speed: ['spc', '10.1.1'],
  current_to: ['dirc', '10.1.0'],
  wave_height: ['swh', '10.0.3'],
  wave_from: ['mwd', '10.0.14', 'dirpw', '10.0.10', 'mdps', '10.0.46'],
  wave_period: ['pp1d', '10.0.34', 'perpw', '10.0.11', 'mpps'],
  wave_energy_period: ['mwp'],
  temperature: ['sst', 'wtmp', '10.3.0', '10.4.15', '10.4.18', 'wtmpc'],
  salinity: ['s', '10.3.3', '10.4.3', '10.4.21'],
  tide: ['zos', 'dslm', 'sshg', '10.3.1'],
  depth: ['10.4.14'],
};

export const gridOf = (message: Message): string => GRID_KEYS.map((key) => message[key]).join();

/** A rule that runs on one message. Unlike `count`, this number tells apart fields that are packed together. */
export const ruleFor = ({ countTotal }: Message, actions: string): string =>
  `if (countTotal == ${Number(countTotal)}) { ${actions} }`;

export const memberOf = (message: Message): number => Number(message.perturbationNumber) || 0;

const codeOf = ({ edition, discipline, parameterCategory, parameterNumber }: Message): string =>
  edition === '2' ? `${discipline}.${parameterCategory}.${parameterNumber}` : '';

export const nameOf = (message: Message): string =>
  message.shortName === 'unknown' ? `parameter ${codeOf(message)}` : message.shortName;

/** A maximum, a spread or a probability goes by the name of the quantity that it is about. */
function isPlainValue({ stepType, productDefinitionTemplateNumber, derivedForecast }: Message): boolean {
  const isEnsembleMean = /^[01]$/.test(derivedForecast);
  return (
    /^(instant|avg)$/.test(stepType) &&
    (isEnsembleMean || /^(undef|0|1|8|11|60|61)$/.test(productDefinitionTemplateNumber))
  );
}

/** What a message holds, if we use it. The nearer to the surface, the better its rank. */
export function identifyMessage(message: Message): Match | null {
  const { typeOfLevel } = message;
  const match = lookUp(PARAMETERS, message.shortName) ?? lookUp(PARAMETERS, codeOf(message));
  if (!match || !isPlainValue(message)) return null;
  const level = /^(surface|meanSea)$/.test(typeOfLevel) ? 0 : Number(message.level);
  if (!isWind(match.quantity))
    return level <= SURFACE_DEPTH_M ? { ...match, rank: level * 100 + match.rank } : null;
  const isAt10m = /^heightAbove/.test(typeOfLevel)
    ? level === WIND_HEIGHT_M
    : /^(surface|meanSea)$/.test(typeOfLevel);
  return isAt10m ? match : null;
}

export async function listMessages(path: string): Promise<Message[]> {
  const format = KEYS.map((key) => `[${key}]`);
  const messages: Message[] = [];
  await filterGrib(path, `print "${format.join('|')}";`, (line) => {
    const values = line.split('|');
    messages.push(Object.fromEntries(KEYS.map((key, index) => [key, values[index]])) as Message);
  });
  return messages;
}
