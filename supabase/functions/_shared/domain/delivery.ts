import { z } from 'zod';

import { instantSchema } from './wire.ts';

/** `sent` means handed to the gateway or the mail server. Only `opened` means that someone saw it. */
export const deliveryStateSchema = z.enum(['queued', 'sent', 'failed', 'not_configured', 'opened']);

export const deliveryProblemSchema = z.enum([
  /** The server has no push gateway, or no SMTP server. */
  'unset',
  /** The recipient has no phone registered for push. */
  'no_device',
  /** The gateway or mail server gave no answer, or asked us to wait. */
  'unreachable',
  /** It turned down this address or token. */
  'rejected',
  /** The notice no longer applied when its turn came. */
  'withdrawn',
]);

/** One notice by one channel. A queued one with a problem is being retried. */
export const channelDeliverySchema = z.object({
  state: deliveryStateSchema.exclude(['opened']),
  problem: deliveryProblemSchema.nullable(),
  sent_at: instantSchema.nullable(),
});
export type ChannelDelivery = z.infer<typeof channelDeliverySchema>;

/** One notice to one person: the best of its channels, then each. A channel that is not used is null. */
export const deliverySchema = z.object({
  state: deliveryStateSchema,
  opened_at: instantSchema.nullable(),
  push: channelDeliverySchema.nullable(),
  mail: channelDeliverySchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const audienceSchema = z.enum(['contact', 'vessel', 'operator', 'mariner']);
export type Audience = z.infer<typeof audienceSchema>;
