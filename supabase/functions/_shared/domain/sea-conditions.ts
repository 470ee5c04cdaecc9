// What the app and the `sea` function say to each other.
import { z } from 'zod';

import { PLAN_LIMITS } from './entitlement.ts';
import { latLonSchema } from './geo.ts';
import { FORECAST_LAYERS, isForecast, SEABED_LAYERS } from './sea-layers.ts';
import { instantSchema } from './wire.ts';

export const SEA_REFUSALS = ['sea_time_not_in_plan', 'depth_not_in_plan'] as const;

export const SEA_TILE_PIXELS = 512;
export const CLOSEST_SEA_ZOOM = 13;
export const STEPS_PER_DAY = 8;
const MOST_STEPS = STEPS_PER_DAY * (PLAN_LIMITS.pro_plus.past_days + PLAN_LIMITS.pro_plus.forecast_days);

/** The reply of `sea_access`. An operator's period has no ends. */
export const seaAccessSchema = z.object({
  from: instantSchema.nullable(),
  until: instantSchema.nullable(),
  depth: z.boolean(),
  editions: z.object({ forecast: z.string(), seabed: z.string() }),
});
export type SeaAccess = z.infer<typeof seaAccessSchema>;

export const tileRequestSchema = z
  .object({
    layer: z.enum([...FORECAST_LAYERS, ...SEABED_LAYERS]),
    /** The seabed needs none. */
    at: instantSchema.optional(),
    z: z.int().min(0).max(CLOSEST_SEA_ZOOM),
    x: z.int().min(0),
    y: z.int().min(0),
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z)
  .refine(({ layer, at }) => at !== undefined || !isForecast(layer));
export type TileRequest = z.infer<typeof tileRequestSchema>;

/** How much of a tile's sea has data. */
const coverageSchema = z.enum(['none', 'part', 'all']);
export type Coverage = z.infer<typeof coverageSchema>;

/** The picture travels inside JSON, so a reply that is cut short, or is not ours, cannot be taken for one. */
export const tileReplySchema = z.object({
  png: z.base64().transform(z.util.base64ToUint8Array),
  coverage: coverageSchema,
  demo: z.boolean(),
});
export type SeaTile = z.infer<typeof tileReplySchema>;

export const pointRequestSchema = latLonSchema.extend({
  times: z.array(instantSchema).min(1).max(MOST_STEPS),
});
export type PointRequest = z.infer<typeof pointRequestSchema>;

const reading = z.number().nullable();

/** Null is missing. Speeds are in knots, and directions in degrees true. */
const conditionsSchema = z.object({
  at: instantSchema,
  wind: reading,
  wind_from: reading,
  current: reading,
  current_to: reading,
  /** m, s and kW/m */
  wave_height: reading,
  wave_period: reading,
  wave_energy: reading,
  wave_from: reading,
  /** m, °C, PSU, mmol/m³ and mg/m³ */
  tide: reading,
  temperature: reading,
  salinity: reading,
  oxygen: reading,
  chlorophyll: reading,
});
export type SeaConditions = z.infer<typeof conditionsSchema>;

export const pointTableSchema = z.object({
  on_land: z.boolean(),
  depth: reading,
  /** Those of the times asked for that the plan covers. */
  rows: z.array(conditionsSchema),
  sources: z.array(z.object({ name: z.string(), imported_at: instantSchema, demo: z.boolean() })),
});
export type PointTable = z.infer<typeof pointTableSchema>;
