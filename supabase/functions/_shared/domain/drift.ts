import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { idSchema, instantSchema } from './wire.ts';

export const DRIFT_OBJECTS = ['person', 'raft', 'boat', 'debris'] as const;
export const driftObjectSchema = z.enum(DRIFT_OBJECTS);
export type DriftObject = z.infer<typeof driftObjectSchema>;

export const MIN_DRIFT_HOURS = 6;
export const MAX_DRIFT_HOURS = 72;

export const driftOutcomeSchema = z.enum(['complete', 'ashore', 'no_data']);

/** Why a drift was not run. None of them counts against the daily limit. */
export const DRIFT_REFUSALS = [
  'drift_not_in_plan',
  'drift_daily_limit',
  'drift_start_outside_plan',
  'drift_start_on_land',
  'drift_no_current',
  'drift_no_wind',
] as const;
export type DriftRefusal = (typeof DRIFT_REFUSALS)[number];

export const driftRequestSchema = z.object({
  /** Chosen by the caller, so that a repeated request gives the stored run and counts once. */
  id: idSchema,
  start_lat: latLonSchema.shape.lat,
  start_lon: latLonSchema.shape.lon,
  start_at: instantSchema.regex(/^[12]/),
  object_type: driftObjectSchema,
  hours: z.int().min(MIN_DRIFT_HOURS).max(MAX_DRIFT_HOURS),
  /** The incident that an operator runs it for. */
  alert_id: idSchema.nullish(),
});
export type DriftRequest = z.infer<typeof driftRequestSchema>;

export const driftPointSchema = z.object({ t: instantSchema, ...latLonSchema.shape });
export type DriftPoint = z.infer<typeof driftPointSchema>;

/** A convex outline, anticlockwise, whose first corner is not repeated. It may overlap land. */
const ringSchema = z.array(latLonSchema).min(3);

export const timedAreaSchema = z.object({ t: instantSchema, ring: ringSchema });
export type TimedArea = z.infer<typeof timedAreaSchema>;

export const driftDataSchema = z.object({
  field: z.enum(['current', 'wind']),
  name: z.string(),
  imported_at: instantSchema,
  demo: z.boolean(),
});
export type DriftData = z.infer<typeof driftDataSchema>;

export const driftResultSchema = z.object({
  outcome: driftOutcomeSchema,
  /** The start, then a point an hour. When `ashore`, the last is the landfall at its own time. */
  path: z.array(driftPointSchema).min(2),
  /** Where to search at each hour. They outlast a line that is `ashore`: the object may still be afloat. */
  areas: z.array(timedAreaSchema).min(2),
  /** Holds the line and every hour's area. */
  search_area: ringSchema,
  /** Part of the search area ran out of data, so the true one may be larger. */
  area_cut_short: z.boolean(),
  data: z.array(driftDataSchema),
  demo: z.boolean(),
});
export type DriftResult = z.infer<typeof driftResultSchema>;

/** A row of `drift_runs`, and the reply of the `drift` function. */
export const driftRunSchema = z.object({
  ...driftRequestSchema.shape,
  ...driftResultSchema.shape,
  alert_id: idSchema.nullable(),
  owner_id: idSchema,
  source: z.enum(['user', 'rescue']),
  created_at: instantSchema,
});
export type DriftRun = z.infer<typeof driftRunSchema>;
