import { alertKindSchema, type AlertState } from '@domain/alert';
import { alertReplySchema } from '@domain/alert-request';
import { z } from 'zod';

import { deviceFixSchema } from '@/shared/device/fix';

/** An alert raised on this phone. Its times are by the phone's clock, but for those in `progress`. */
export const ownAlertSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  kind: alertKindSchema,
  /** Set until the alert is raised. `repeated` once it has been run again for a user who came back late. */
  countdown: z.object({ deadline: z.number(), repeated: z.boolean() }).nullable().default(null),
  raisedAt: z.number(),
  raisedFix: deviceFixSchema.nullable().default(null).catch(null),
  /** The boat's latest position or, in a report, where the danger is. */
  fix: deviceFixSchema.nullable().default(null).catch(null),
  batteryPct: z.number().nullable().default(null).catch(null),
  aboard: z.number().nullable().default(null).catch(null),
  report: z
    .object({ targetType: z.enum(['person', 'vessel']), note: z.string() })
    .nullable()
    .default(null),
  /** The closed alert after which the mariner still needed help. */
  follows: z.string().nullable().default(null),
  /** When "I'm safe" was held. */
  safeAt: z.number().nullable().default(null),
  /** Rises with each change that the server must hear. The alert waits while `confirmedSeq` is behind. */
  seq: z.number().default(0),
  confirmedSeq: z.number().default(0),
  /** When the server first, and last, confirmed it. */
  sentAt: z.number().nullable().default(null),
  confirmedAt: z.number().nullable().default(null),
  progress: alertReplySchema.nullable().default(null).catch(null),
  /** Why the server refused a test or a report. An SOS is never marked so. */
  refusal: z.object({ code: z.string(), limit: z.number().nullable() }).nullable().default(null),
  /** The user has put it away. It stays for the logbook. */
  dismissed: z.boolean().default(false),
});
export type OwnAlert = z.infer<typeof ownAlertSchema>;

/** `cancelling`: the mariner is safe, and the server has not heard so yet. */
export type AlertPhase = 'countdown' | 'queued' | 'failed' | 'cancelling' | AlertState;

/** Whether the server has yet to hear the alert, or its latest change. */
export function isWaiting(alert: OwnAlert): boolean {
  return alert.seq > alert.confirmedSeq && !alert.refusal;
}

export function phaseOf(alert: OwnAlert): AlertPhase {
  if (alert.countdown) return 'countdown';
  if (alert.refusal) return 'failed';
  if (alert.safeAt !== null && isWaiting(alert)) return 'cancelling';
  return alert.progress?.state ?? 'queued';
}

/** Whether it is raised and still asks for help. */
export function isLive(alert: OwnAlert): boolean {
  return ['queued', 'sent', 'acknowledged'].includes(phaseOf(alert));
}
