import { z } from 'zod';

import { deliverySchema } from './delivery.ts';
import { driftPointSchema, driftRunSchema } from './drift.ts';
import { idSchema, instantSchema, textSchema } from './wire.ts';

export const DRIFT_NOTICE_KIND = 'drift_shared';

export const SHARE_LIMITS = { recipients: 50, messageCharacters: 1000, found: 20 } as const;
/** How many drifts `list_drifts` gives at a time. */
export const DRIFT_PAGE = 50;

/** Someone with whom an operator can share a drift. */
export const recipientSchema = z.object({
  /** An account's id, or the contact link's for someone who has no account. */
  id: idSchema,
  /** Null for someone who has no account. */
  name: z.string().nullable(),
  email: z.string(),
  vessel_name: z.string().nullable(),
  /** Their part in the incident. Null for someone found by a search. */
  relation: z.enum(['contact', 'vessel', 'mariner']).nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;
export const recipientsSchema = z.array(recipientSchema);

/** The error messages are keys for the app to translate. */
export const shareFormSchema = z.object({
  recipient_ids: z.array(idSchema).min(1, 'required'),
  message: textSchema(SHARE_LIMITS.messageCharacters),
});
export type ShareForm = z.infer<typeof shareFormSchema>;

/** The body of the `drift-share` function. The database holds the limits, so that a refusal names them. */
export const shareRequestSchema = z.union([
  z.object({ drift_id: idSchema, recipient_ids: z.array(idSchema), message: z.string().default('') }),
  z.object({ resend: idSchema }),
]);
export type ShareRequest = z.input<typeof shareRequestSchema>;

/** One drift with one message to one person. Sharing the same again makes no second one. */
export const driftShareSchema = z.object({
  id: idSchema,
  drift_id: idSchema,
  recipient_id: idSchema,
  name: z.string().nullable(),
  email: z.string(),
  message: z.string().nullable(),
  operator_name: z.string().nullable(),
  shared_at: instantSchema,
  delivery: deliverySchema,
});
export type DriftShare = z.infer<typeof driftShareSchema>;
export const driftSharesSchema = z.array(driftShareSchema);

/** A share as its recipient sees it. */
export const rescueNoteSchema = driftShareSchema
  .pick({ message: true, operator_name: true, shared_at: true })
  .extend({ notice_id: idSchema, opened: z.boolean() });
export type RescueNote = z.infer<typeof rescueNoteSchema>;

/** A run, with what the rescue team wrote to the reader about it, latest first. */
export const driftDetailSchema = driftRunSchema.extend({ notes: z.array(rescueNoteSchema) });
export type DriftDetail = z.infer<typeof driftDetailSchema>;

/** A drift in a list. */
export const driftSummarySchema = driftDetailSchema
  .omit({ path: true, areas: true, search_area: true, area_cut_short: true, data: true })
  .extend({
    end: driftPointSchema,
    /** When it was last shared with the reader, or else when it was run. Lists put the latest first. */
    listed_at: instantSchema,
  });
export type DriftSummary = z.infer<typeof driftSummarySchema>;
export const driftSummariesSchema = z.array(driftSummarySchema);
