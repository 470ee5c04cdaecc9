import { z } from 'zod';

import { alertProgressSchema } from './alert.ts';
import { latLonSchema } from './geo.ts';
import { LIMITS } from './limits.ts';
import { idSchema, instantSchema } from './wire.ts';

/** A field that may be left out, and is dropped when it is bad: no detail is worth losing an SOS for. */
function droppable<T extends z.ZodType>(schema: T): z.ZodCatch<z.ZodOptional<z.ZodNullable<T>>> {
  return schema.nullish().catch(undefined);
}

const phoneTimeSchema = instantSchema.refine((time) => Date.parse(time) >= 0);

// Postgres refuses a number too small for its column.
const accuracySchema = z
  .number()
  .min(0)
  .max(1e7)
  .overwrite((metres) => Math.round(metres * 10) / 10);

// 0° 0° is what a receiver reports when it has no fix.
const sentFixSchema = latLonSchema
  .extend({ at: phoneTimeSchema, accuracy_m: droppable(accuracySchema) })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0);
export type SentFix = z.infer<typeof sentFixSchema>;

const common = z.object({
  id: idSchema,
  /** `cancelled` is "I'm safe". Anything else asks for help. */
  state: z.enum(['open', 'cancelled']).catch('open'),
  /** Rises whenever the phone changes the fix or battery, so that a late request replaces nothing newer. */
  seq: droppable(z.int32().min(0)),
  /** The phone's clock at this try. Every time in the request is by that clock; the server corrects them. */
  clock: droppable(phoneTimeSchema),
  raised_at: droppable(phoneTimeSchema),
  raised_fix: droppable(sentFixSchema),
  battery_pct: droppable(z.number().min(0).max(100)),
});

/** One idempotent request raises an alert, updates it and cancels it. An SOS takes under 512 bytes. */
export const alertRequestSchema = z.discriminatedUnion('kind', [
  common.extend({
    kind: z.enum(['sos', 'test']),
    fix: droppable(sentFixSchema),
    aboard: droppable(z.int().min(1).max(LIMITS.aboard)),
    /** "I still need help" is a new SOS that names the closed one. */
    follows: droppable(idSchema),
  }),
  common.extend({
    kind: z.literal('report'),
    /** Where the danger is, and when it was seen there. */
    fix: sentFixSchema,
    target_type: z.enum(['person', 'vessel']),
    note: droppable(z.string().trim()),
  }),
]);
export type AlertRequest = z.infer<typeof alertRequestSchema>;

/** The request's body, with numbers cut to six decimals (0.1 m) and nulls left out. */
export function encodeAlertRequest(request: AlertRequest): string {
  return JSON.stringify(request, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : (value ?? undefined),
  );
}

export const alertReplySchema = alertProgressSchema.extend({ server_time: instantSchema });
export type AlertReply = z.infer<typeof alertReplySchema>;

/** What `GET /functions/v1/alerts` answers to anyone, and a harbour's login page does not. */
export const probeReplySchema = z.object({ vigiamar: z.literal(true) });
export type ProbeReply = z.infer<typeof probeReplySchema>;
