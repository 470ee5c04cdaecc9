import type { Measure } from './units';

/** What a file's variable can be: its kind of unit, and the values past which it can only be a fill. */
export const QUANTITIES = {
  current_u: { measure: 'speed', limits: [-9.5, 9.5] },
  current_v: { measure: 'speed', limits: [-9.5, 9.5] },
  current_speed: { measure: 'speed', limits: [-0.01, 9.5] },
  current_to: { measure: 'angle', limits: [-361, 361] },
  current_from: { measure: 'angle', limits: [-361, 361] },
  wind_u: { measure: 'speed', limits: [-98, 98] },
  wind_v: { measure: 'speed', limits: [-98, 98] },
  wind_speed: { measure: 'speed', limits: [-0.1, 98] },
  wind_to: { measure: 'angle', limits: [-361, 361] },
  wind_from: { measure: 'angle', limits: [-361, 361] },
  wave_height: { measure: 'length', limits: [-0.1, 40] },
  wave_from: { measure: 'angle', limits: [-361, 361] },
  wave_to: { measure: 'angle', limits: [-361, 361] },
  wave_period: { measure: 'period', limits: [-0.1, 90] },
  wave_frequency: { measure: 'frequency', limits: [0.011, 10] },
  wave_energy_period: { measure: 'period', limits: [-0.1, 90] },
  temperature: { measure: 'temperature', limits: [-8, 60] },
  salinity: { measure: 'salinity', limits: [-0.1, 90] },
  oxygen: { measure: 'oxygen', limits: [-500, 2000] },
  chlorophyll: { measure: 'chlorophyll', limits: [-0.1, 990] },
  tide: { measure: 'length', limits: [-30, 30] },
  depth: { measure: 'length', limits: [-9000, 11_500] },
  elevation: { measure: 'length', limits: [-11_500, 9000] },
} as const satisfies Record<string, { measure: Measure; limits: readonly [number, number] }>;

export type Quantity = keyof typeof QUANTITIES;

/** Each quantity's names, best first. */
export type Names = Partial<Record<Quantity, string[]>>;

export interface Match {
  quantity: Quantity;
  rank: number;
}

export function lookUp(table: Names, name: string): Match | null {
  for (const [quantity, names] of Object.entries(table)) {
    if (names.includes(name)) return { quantity: quantity as Quantity, rank: names.indexOf(name) };
  }
  return null;
}

export const isWind = (quantity: Quantity): boolean => quantity.startsWith('wind_');
export const isSeabed = (quantity: Quantity): boolean => quantity === 'depth' || quantity === 'elevation';

export const WIND_HEIGHT_M = 10;
/** The deepest top level that still stands for the surface. */
export const SURFACE_DEPTH_M = 15;
