import { z } from 'zod';

import { alertFixSchema, alertKindSchema } from './alert.ts';
import { audienceSchema } from './delivery.ts';
import { idSchema, instantSchema } from './wire.ts';

/** Android's notification channels, which the app creates. `sos` plays the siren. */
export const PUSH_CHANNELS = { sos: 'sos', updates: 'updates' } as const;
export type PushChannel = keyof typeof PUSH_CHANNELS;
export const SIREN_SOUND = 'siren.wav';

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const ALERT_NOTICE_KINDS = [
  'alert_raised',
  /** The first current position of an SOS that went out without one. */
  'alert_located',
  'alert_unanswered',
  'alert_acknowledged',
  'alert_cancelled',
  'alert_closed',
  'alert_reopened',
] as const;
export type AlertNoticeKind = (typeof ALERT_NOTICE_KINDS)[number];

/** A notification's `content.data`. */
export const pushDataSchema = z.object({
  notice_id: idSchema,
  /** One of ALERT_NOTICE_KINDS, or another subject's. */
  kind: z.string(),
  /** The account that it is for, which may no longer be the one signed in. */
  user_id: idSchema,
  /** `mariner` is news of one's own alert or trip. */
  audience: audienceSchema,
  /** What a tap opens, such as `/alert/ID`. */
  path: z.string(),
  alert: z
    .object({
      id: idSchema,
      kind: alertKindSchema,
      raised_at: instantSchema,
      fix: alertFixSchema.nullable(),
      battery_pct: z.number().nullable(),
    })
    .optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushPayload {
  title: string;
  body: string;
  channel: PushChannel;
  data: PushData;
}
