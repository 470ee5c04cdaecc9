import { z } from 'zod';

import type { Plan } from './entitlement.ts';
import { idSchema, instantSchema } from './wire.ts';

export type PaidPlan = Exclude<Plan, 'free'>;

export const productIdSchema = z.enum(['pro_m', 'pro_y', 'proplus_m', 'proplus_y']);
export type ProductId = z.infer<typeof productIdSchema>;

export const PRODUCTS: Record<ProductId, { plan: PaidPlan; period: 'month' | 'year' }> = {
  pro_m: { plan: 'pro', period: 'month' },
  pro_y: { plan: 'pro', period: 'year' },
  proplus_m: { plan: 'pro_plus', period: 'month' },
  proplus_y: { plan: 'pro_plus', period: 'year' },
};

export const subscriptionSchema = z.object({
  product: productIdSchema,
  status: z.enum(['active', 'past_due', 'canceled']),
  period_end: instantSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The webhook's body: the whole of one subscription as it stood at `occurred_at`. */
export const billingEventSchema = subscriptionSchema.extend({
  provider_ref: z.string().min(1).max(500),
  user_id: idSchema,
  occurred_at: instantSchema,
});
export type BillingEvent = z.infer<typeof billingEventSchema>;

/** A canceled subscription runs to the end of what was paid for. One that is past due was not paid for. */
export function isPaidUp({ status, period_end }: Subscription, now: number): boolean {
  return status !== 'past_due' && now < Date.parse(period_end);
}
