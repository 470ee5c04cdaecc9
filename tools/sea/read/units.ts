import { KNOTS_PER_MS, RADIANS_PER_DEGREE } from '@domain/geo';
import { Unusable } from './reading';

const OXYGEN_GRAMS_PER_MOLE = 31.998;
const OXYGEN_MICROMOLES_PER_ML = 44.661;
const SEA_WATER_KG_PER_LITRE = 1.025;

type Spellings = [unit: RegExp, factor: number, offset?: number][];

const UNITS = {
  speed: [
    [/^m\/s$/, 1],
    [/^cm\/s$/, 0.01],
    [/^mm\/s$/, 0.001],
    [/^km\/h$/, 1 / 3.6],
    [/^(knots?|kts?|kn)$/, 1 / KNOTS_PER_MS],
    [/^mph$/, 0.44704],
  ],
  length: [
    [/^m$/, 1],
    [/^cm$/, 0.01],
    [/^mm$/, 0.001],
    [/^km$/, 1000],
    [/^(ft|feet|foot)$/, 0.3048],
    [/^fathoms?$/, 1.8288],
  ],
  angle: [
    [/^(deg(true|t|(clockwise)?from(true)?north)?|)$/, 1],
    [/^rad(ians?)?$/, 1 / RADIANS_PER_DEGREE],
  ],
  period: [[/^s$/, 1]],
  frequency: [[/^(hz|1?\/s)$/, 1]],
  temperature: [
    [/^(deg)?(c|celsius|celcius|centigrade)$/, 1],
    [/^(deg)?(k|kelvins?)$/, 1, -273.15],
    [/^(deg)?(f|fahrenheit)$/, 5 / 9, -160 / 9],
  ],
  salinity: [
    [/^(|1|1\.?0?e-0?3|0?\.001|numeric|psu|pss(-?78)?|ppt|g\/kg|practicalsalinityunits?)$/, 1],
    [/^kg\/kg$/, 1000],
  ],
  oxygen: [
    [/^(mmol\/m3|umol\/l)$/, 1],
    [/^(mol\/m3|mmol\/l)$/, 1000],
    [/^umol\/kg$/, SEA_WATER_KG_PER_LITRE],
    [/^mol\/kg$/, SEA_WATER_KG_PER_LITRE * 1e6],
    [/^ml\/l$/, OXYGEN_MICROMOLES_PER_ML],
    [/^(mg\/l|g\/m3)$/, 1000 / OXYGEN_GRAMS_PER_MOLE],
    [/^kg\/m3$/, 1e6 / OXYGEN_GRAMS_PER_MOLE],
  ],
  chlorophyll: [
    [/^(mg\/m3|ug\/l)$/, 1],
    [/^(g\/m3|mg\/l)$/, 1000],
    [/^kg\/m3$/, 1e6],
  ],
} satisfies Record<string, Spellings>;

export type Measure = keyof typeof UNITS;

const SHORTER: [RegExp, string][] = [
  [/−/g, '-'],
  [/[_\s]per[_\s]/g, '/'],
  [/cubic[_\s]met(er|re)/g, 'm3'],
  [/met(er|re)s?/g, 'm'],
  [/sec(ond)?s?/g, 's'],
  [/hours?|hr/g, 'h'],
  [/lit(er|re)s?/g, 'l'],
  [/grams?/g, 'g'],
  [/moles?/g, 'mol'],
  [/deg(rees?)?\.?|°/g, 'deg'],
  [/kilo/g, 'k'],
  [/centi(?=m)/g, 'c'],
  [/milli/g, 'm'],
  [/micro|μ/g, 'u'],
  [/[_\s]?(oxygen|o2|chlorophyll|chla?)/g, ''],
  [/\*\*|[\^(){}]/g, ''],
  [/[\s._*]*(kg|[mslh])-1/g, '/$1'],
  [/[\s._*]*m-3/g, '/m3'],
  [/[\s_]/g, ''],
];

export interface Conversion {
  factor: number;
  offset: number;
}

/** How to get from a file's unit, in any usual spelling, to ours. An unknown unit is never guessed at. */
export function conversionFrom(unit: string, measure: Measure): Conversion {
  // NFKC converts superscripts to digits. It would convert the ordinal indicator, typed for degrees, to "o".
  const normalized = unit.replaceAll('º', '°').normalize('NFKC').toLowerCase();
  const short = SHORTER.reduce((text, [long, symbol]) => text.replace(long, symbol), normalized);
  const spellings: Spellings = UNITS[measure];
  const [, factor, offset = 0] = spellings.find(([spelling]) => spelling.test(short)) ?? [];
  if (factor === undefined)
    throw new Unusable(unit ? `"${unit}" is not a known unit of ${measure}` : 'it has no unit');
  return { factor, offset };
}
