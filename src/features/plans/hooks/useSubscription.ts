import { type Subscription, subscriptionSchema } from '@domain/subscription';

import { type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';
import { POLL_MS } from '@/shared/query';

import { loadSubscription } from '../service/subscription';

export const SUBSCRIPTION_QUERY = 'subscription';

/** It polls, since the store's word can reach the server well after it reaches the phone. */
export function useSubscription(): SavedQuery<Subscription | null> {
  return useSavedQuery({
    name: SUBSCRIPTION_QUERY,
    schema: subscriptionSchema.nullable(),
    ask: loadSubscription,
    refetchInterval: POLL_MS,
  });
}
