import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { idSchema, instantSchema, textSchema } from './wire.ts';

export const WAYPOINT_NAME_CHARACTERS = 40;

/** A name as typed or pasted, on one line. */
export const waypointNameSchema = z
  .string()
  .overwrite((typed) => typed.normalize().replace(/[\s\p{Cc}\p{Cs}]+/gu, ' '))
  .pipe(textSchema(WAYPOINT_NAME_CHARACTERS).min(1, 'required'));

export const waypointSchema = latLonSchema.extend({
  id: idSchema,
  name: z.string(),
  created_at: instantSchema,
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** The argument of `save_waypoint`. A time is null for what this phone has not changed. */
export const waypointEditSchema = waypointSchema.extend({
  renamed_at: instantSchema.nullable(),
  moved_at: instantSchema.nullable(),
});
export type WaypointEdit = z.infer<typeof waypointEditSchema>;

/** The waypoint as it stands after a request, null once deleted, and its part of the logbook. */
export const waypointReceiptSchema = z.object({ part: z.string(), waypoint: waypointSchema.nullable() });
