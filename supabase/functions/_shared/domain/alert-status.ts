import { z } from 'zod';

import { alertSummarySchema } from './alert.ts';
import { deliverySchema } from './delivery.ts';
import { healthSchema } from './health.ts';
import { idSchema, instantSchema } from './wire.ts';

export const toldContactSchema = z.object({
  link_id: idSchema,
  /** Null, like the name, for someone who has no account yet. */
  user_id: idSchema.nullable(),
  name: z.string().nullable(),
  email: z.string(),
  /** Of the latest notice: the alert while it is open, and then its end. */
  delivery: deliverySchema,
});
export type ToldContact = z.infer<typeof toldContactSchema>;

/** The reply of `alert_status`: what the Emergency screen and the test's checklist show. */
export const alertStatusSchema = alertSummarySchema.extend({
  server_time: instantSchema,
  contacts: z.array(toldContactSchema),
  /** `told` have it in their inbox; of those, `sent` had a push handed over or opened it. */
  vessels: z.object({ told: z.number(), sent: z.number(), opened: z.number() }),
  /** Past the hourly limit: vessels and pending contacts were not told. */
  limited: z.boolean(),
  /** A test's push to the mariner's own phone. */
  own_delivery: deliverySchema.nullable(),
  health: healthSchema,
});
export type AlertStatus = z.infer<typeof alertStatusSchema>;
