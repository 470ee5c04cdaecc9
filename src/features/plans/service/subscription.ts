import { type Subscription, subscriptionSchema } from '@domain/subscription';
import { z } from 'zod';

import { PROFILE_QUERY } from '@/features/account';
import { queryClient } from '@/shared/query';
import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';

const replySchema = z.object({ subscription: subscriptionSchema.nullable() });

/** The profile holds the plan, and is read again so that it is never older than the subscription. */
export async function loadSubscription(call: CallOptions): Promise<Subscription | null> {
  const { subscription } = await server.rpc('load_subscription', {}, replySchema, call);
  await queryClient.refetchQueries({ queryKey: [PROFILE_QUERY] }, { throwOnError: true });
  return subscription;
}
