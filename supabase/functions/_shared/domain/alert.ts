import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { idSchema, instantSchema } from './wire.ts';

export const alertKindSchema = z.enum(['sos', 'report', 'test']);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** The states that the server knows. Before these, an alert is queued on the phone. */
export const alertStateSchema = z.enum(['sent', 'acknowledged', 'closed', 'cancelled']);
export type AlertState = z.infer<typeof alertStateSchema>;

export function isOpen(state: AlertState): boolean {
  return state === 'sent' || state === 'acknowledged';
}

export const targetTypeSchema = z.enum(['self', 'person', 'vessel']);

/** Only `rescued` and `false_alarm` mean that nobody is in danger. `handed_over` is to a rescue centre. */
export const CLOSE_REASONS = [
  'rescued',
  'false_alarm',
  'handed_over',
  'duplicate',
  'search_ended',
  'other',
] as const;
export const closeReasonSchema = z.enum(CLOSE_REASONS);
export type CloseReason = z.infer<typeof closeReasonSchema>;

export const alertFixSchema = latLonSchema.extend({ at: instantSchema, accuracy_m: z.number().nullable() });
export type AlertFix = z.infer<typeof alertFixSchema>;

/** How far an alert has come, by the server's clock. */
export const alertProgressSchema = z.object({
  id: idSchema,
  kind: alertKindSchema,
  state: alertStateSchema,
  raised_at: instantSchema,
  received_at: instantSchema,
  /** "Nobody has acknowledged yet: call now". */
  unanswered: z.boolean(),
  /** The message is for the mariner and the operators; others get null. */
  acknowledgement: z
    .object({ at: instantSchema, operator_name: z.string().nullable(), message: z.string().nullable() })
    .nullable(),
  /** A mariner cancels; an operator closes, with a reason. Vessels get neither name nor note. */
  ending: z
    .object({
      at: instantSchema,
      by: z.enum(['mariner', 'operator']),
      operator_name: z.string().nullable(),
      reason: closeReasonSchema.nullable(),
      note: z.string().nullable(),
    })
    .nullable(),
});
export type AlertProgress = z.infer<typeof alertProgressSchema>;

/** An alert's progress and its latest facts, as far as the reader may see them. */
export const alertSummarySchema = alertProgressSchema.extend({
  fix: alertFixSchema.nullable(),
  battery_pct: z.number().nullable(),
  vessel_name: z.string().nullable(),
  aboard: z.number().nullable(),
  target_type: targetTypeSchema,
  note: z.string().nullable(),
  /** Null for a nearby vessel, and once the account is deleted. */
  mariner: z.object({ id: idSchema, name: z.string(), phone: z.string().nullable() }).nullable(),
});
