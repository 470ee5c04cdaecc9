import { type LatLon, RADIANS_PER_DEGREE, wrapBearing } from '../domain/geo.ts';
import { boxAround } from './box.ts';
import { type Field, FIELDS } from './fields.ts';
import type { Grid, Sea } from './grid.ts';
import { isOnLand } from './land.ts';
import { loadField, type Snapshot } from './sampler.ts';

const ENERGY_PERIOD_PER_PEAK_PERIOD = 0.9;

type Scalar = Exclude<Field, 'current' | 'wind'>;
export type PointValues = Record<
  Scalar | `${'current' | 'wind'}_${'u' | 'v'}` | 'wave_energy',
  number | null
>;

/** In kW per metre of crest. */
export function waveEnergy(
  height: number | null,
  peakPeriod: number | null,
  energyPeriod: number | null,
): number | null {
  const period = energyPeriod ?? (peakPeriod === null ? null : ENERGY_PERIOD_PER_PEAK_PERIOD * peakPeriod);
  return height === null || period === null ? null : 0.49 * height ** 2 * period;
}

function valuesOf(found: Map<Field, Snapshot>): PointValues {
  const value = (field: Field, part: 'u' | 'v' = 'u'): number | null => found.get(field)?.[part] ?? null;
  const waves = found.get('wave_direction');
  return {
    current_u: value('current'),
    current_v: value('current', 'v'),
    wind_u: value('wind'),
    wind_v: value('wind', 'v'),
    wave_height: value('wave_height'),
    wave_direction: waves ? wrapBearing(Math.atan2(waves.u, waves.v) / RADIANS_PER_DEGREE) : null,
    wave_period: value('wave_period'),
    wave_energy_period: value('wave_energy_period'),
    wave_energy: waveEnergy(value('wave_height'), value('wave_period'), value('wave_energy_period')),
    temperature: value('temperature'),
    salinity: value('salinity'),
    oxygen: value('oxygen'),
    chlorophyll: value('chlorophyll'),
    tide: value('tide'),
    depth: value('depth'),
  };
}

const isAshore = async (sea: Sea, position: LatLon): Promise<boolean> =>
  isOnLand(await sea.land(boxAround(position, 1)), position);

interface PointSeries {
  values: PointValues[];
  grids: Grid[];
}

/** Every field at one position for each of some times, and the grids that gave them. */
export async function readValues(sea: Sea, position: LatLon, times: number[]): Promise<PointSeries> {
  const query = { box: boxAround(position, 1), from: Math.min(...times), to: Math.max(...times) };
  const windows = await Promise.all(FIELDS.map((field) => loadField(sea.grids, field, query)));
  const sampled = times.map((time) =>
    FIELDS.map((field, index) => [field, windows[index].at(time)] as const).filter(
      ([, snapshot]) =>
        snapshot.sample(position.lat, position.lon) && !(snapshot.borrowed && snapshot.onEmptyNode),
    ),
  );
  // Only a wet point may borrow. In open water none does, so the coast is not loaded.
  const isDry = sampled.flat().some(([, { borrowed }]) => borrowed) && (await isAshore(sea, position));
  const found = sampled.map((samples) => samples.filter(([, { borrowed }]) => !(borrowed && isDry)));
  return {
    values: found.map((samples) => valuesOf(new Map(samples))),
    grids: [...new Set(found.flat().flatMap(([, { used }]) => used))],
  };
}

export async function readPoint(
  sea: Sea,
  position: LatLon,
  times: number[],
): Promise<PointSeries & { onLand: boolean }> {
  const [series, onLand] = await Promise.all([readValues(sea, position, times), isAshore(sea, position)]);
  return { ...series, onLand };
}
