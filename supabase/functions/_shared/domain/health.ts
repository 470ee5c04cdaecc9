import { z } from 'zod';

import { instantSchema } from './wire.ts';

/** `failing`: the last try did not reach the service. `unknown`: the functions have not run yet. */
export const senderHealthSchema = z.enum(['ok', 'unset', 'failing', 'unknown']);
export type SenderHealth = z.infer<typeof senderHealthSchema>;

export const healthSchema = z.object({
  /** When a sweep last ran all its steps. */
  sweep_at: instantSchema.nullable(),
  /** That was within the last minute. */
  sweep_running: z.boolean(),
  /** A console polled its queue within the last 90 s. */
  console_on_watch: z.boolean(),
  push: senderHealthSchema,
  mail: senderHealthSchema,
});
export type Health = z.infer<typeof healthSchema>;
