/** How many numbers each field has at a node. Two are a vector's east and north parts. */
export const FIELD_WIDTHS = {
  current: 2,
  wind: 2,
  wave_height: 1,
  /** A unit vector towards where the waves come from. */
  wave_direction: 2,
  wave_period: 1,
  wave_energy_period: 1,
  temperature: 1,
  salinity: 1,
  oxygen: 1,
  chlorophyll: 1,
  tide: 1,
  /** Positive down, and so negative on land. */
  depth: 1,
} as const;

export type Field = keyof typeof FIELD_WIDTHS;
export const FIELDS = Object.keys(FIELD_WIDTHS) as Field[];
