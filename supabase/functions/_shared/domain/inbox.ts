import { z } from 'zod';

import { alertSummarySchema } from './alert.ts';
import { idSchema, instantSchema } from './wire.ts';

/** Someone else's alert. Once it has ended, a vessel sees only that it has, and why. */
export const receivedAlertSchema = alertSummarySchema.extend({
  audience: z.enum(['contact', 'vessel']),
  /** When the reader was last told of it: raised, ended or reopened. */
  told_at: instantSchema,
  /** Null until `open_alert` is called after `told_at`. An open alert with null here sounds the alarm. */
  opened_at: instantSchema.nullable(),
});
export type ReceivedAlert = z.infer<typeof receivedAlertSchema>;

/** An unopened notice about something other than an alert, such as a trip or a shared drift. */
export const inboxNoticeSchema = z.object({
  id: idSchema,
  kind: z.string(),
  subject_id: idSchema.nullable(),
  about_name: z.string().nullable(),
  created_at: instantSchema,
});

/** Newest first: every open alert, those that ended within a day, and the last hour's tests. */
export const inboxSchema = z.object({
  server_time: instantSchema,
  alerts: z.array(receivedAlertSchema),
  notices: z.array(inboxNoticeSchema),
});
export type Inbox = z.infer<typeof inboxSchema>;
