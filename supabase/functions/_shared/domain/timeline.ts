import { z } from 'zod';

import { closeReasonSchema } from './alert.ts';
import { audienceSchema } from './delivery.ts';
import { idSchema, instantSchema } from './wire.ts';

export const TIMELINE_KINDS = [
  'raised',
  'received',
  /** Notices were queued for `contacts` and `vessels`. */
  'told',
  /** Someone of `audience` opened it. */
  'opened',
  /** Two minutes passed with no acknowledgement. */
  'unanswered',
  'acknowledged',
  'cancelled',
  'closed',
  'reopened',
  'dismissed',
  /** "I still need help": `alert_id` is the other alert of the pair. */
  'still_needs_help',
  /** `drift_id` went to `recipients` people. */
  'drift_shared',
] as const;
export type TimelineKind = (typeof TIMELINE_KINDS)[number];

export const timelineEventSchema = z.object({
  id: z.number(),
  kind: z.enum(TIMELINE_KINDS),
  at: instantSchema,
  operator_name: z.string().nullable(),
  /** What the operator wrote. */
  message: z.string().nullable(),
  details: z
    .object({
      contacts: z.number(),
      vessels: z.number(),
      audience: audienceSchema,
      reason: closeReasonSchema,
      alert_id: idSchema,
      drift_id: idSchema,
      recipients: z.number(),
    })
    .partial(),
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

/** Oldest first. */
export const timelineSchema = z.array(timelineEventSchema);
