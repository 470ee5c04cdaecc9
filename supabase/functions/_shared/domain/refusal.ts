import { z } from 'zod';

import { DRIFT_REFUSALS } from './drift.ts';
import { SEA_REFUSALS } from './sea-conditions.ts';

/** Every reason for which our server says no. The app translates each. */
export const REFUSAL_CODES = [
  'refused',
  'not_signed_in',
  'account_gone',
  'sos_open',
  'sos_ending',
  'trip_open',
  'operators_only',
  'not_found',
  'invalid_request',
  'request_too_large',
  'text_too_long',
  'id_taken',
  'too_many_tests',
  'too_many_reports',
  'too_many_fixes',
  'invalid_email',
  'own_email',
  'too_many_contacts',
  'too_many_invitations',
  'alert_ended',
  'alert_open',
  'too_many_recipients',
  'recipient_gone',
  'waypoints_not_in_plan',
  'too_many_waypoints',
  ...DRIFT_REFUSALS,
  ...SEA_REFUSALS,
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export interface Refusal {
  code: RefusalCode;
  /** The HTTP status, always 4xx. A limit gives 422, since 429 would mean "try again". */
  status: number;
  /** The limit that was passed, where there is one. */
  limit: number | null;
}

// This is PostgREST's error body. The functions answer with it too, so that one reader serves both.
const refusalBodySchema = z.object({
  code: z.string().regex(/^PT4\d\d$/),
  message: z.enum(REFUSAL_CODES).catch('refused'),
  details: z.string().regex(/^\d+$/).nullable().catch(null),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;

export function refusalBody({ code, status, limit }: Refusal): RefusalBody {
  return { code: `PT${status}`, message: code, details: limit === null ? null : String(limit) };
}

/** The refusal in an RPC's `error` or a function's JSON body; null if that is not one of ours. */
export function readRefusal(body: unknown): Refusal | null {
  const { data } = refusalBodySchema.safeParse(body);
  if (!data) return null;
  return {
    code: data.message,
    status: Number(data.code.slice(2)),
    limit: data.details === null ? null : Number(data.details),
  };
}
