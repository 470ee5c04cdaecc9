import { z } from 'zod';

import { alertFixSchema, alertSummarySchema, closeReasonSchema } from './alert.ts';
import { toldContactSchema } from './alert-status.ts';
import { deliverySchema } from './delivery.ts';
import { healthSchema } from './health.ts';
import { languageSchema } from './language.ts';
import { LIMITS } from './limits.ts';
import { timelineSchema } from './timeline.ts';
import { idSchema, instantSchema, textSchema } from './wire.ts';

export const incidentSchema = alertSummarySchema.extend({
  /** Since when it has waited for an acknowledgement: its arrival, or its reopening. */
  waiting_since: instantSchema,
  /** When the phone last reached the server about it. */
  heard_at: instantSchema,
  /** The operator who owns it. */
  ack_by: idSchema.nullable(),
  dismissed_at: instantSchema.nullable(),
  /** The closed incident after which the mariner said "I still need help". */
  follows: idSchema.nullable(),
  /** Past the hourly limit: vessels and pending contacts were not told. */
  limited: z.boolean(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** Waiting SOS, waiting reports, acknowledged SOS and reports, then cancelled ones; each oldest first. */
export const consoleQueueSchema = z.object({
  server_time: instantSchema,
  incidents: z.array(incidentSchema),
  health: healthSchema,
});
export type ConsoleQueue = z.infer<typeof consoleQueueSchema>;

/** Closed and dismissed incidents, latest first. Pass `next` as `after` for the following page. */
export const consoleHistorySchema = z.object({
  incidents: z.array(incidentSchema),
  next: idSchema.nullable(),
});
export type ConsoleHistory = z.infer<typeof consoleHistorySchema>;

export const toldVesselSchema = z.object({
  user_id: idSchema,
  name: z.string(),
  vessel_name: z.string().nullable(),
  phone: z.string().nullable(),
  /** Where it last was, while both its trip and the incident are open. */
  fix: alertFixSchema.nullable(),
  delivery: deliverySchema,
});
export type ToldVessel = z.infer<typeof toldVesselSchema>;

export const incidentDetailSchema = incidentSchema.extend({
  server_time: instantSchema,
  raised_fix: alertFixSchema.nullable(),
  mariner_email: z.string().nullable(),
  mariner_language: languageSchema.nullable(),
  /** The mariner's contacts, for an SOS. The delivery is null for one who was not told. */
  contacts: z.array(
    toldContactSchema.extend({ phone: z.string().nullable(), delivery: deliverySchema.nullable() }),
  ),
  vessels: z.array(toldVesselSchema),
  timeline: timelineSchema,
});
export type IncidentDetail = z.infer<typeof incidentDetailSchema>;

export const acknowledgeFormSchema = z.object({ message: textSchema(LIMITS.noteCharacters) });
export type AcknowledgeForm = z.infer<typeof acknowledgeFormSchema>;

export const closeFormSchema = z
  .object({ reason: closeReasonSchema, note: textSchema(LIMITS.noteCharacters) })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', { path: ['note'], error: 'required' });
export type CloseForm = z.infer<typeof closeFormSchema>;
