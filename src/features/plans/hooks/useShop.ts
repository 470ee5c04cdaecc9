import type { ProductId } from '@domain/subscription';
import {
  type MutationState,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { PROFILE_QUERY } from '@/features/account';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { POLL_MS } from '@/shared/query';
import { warn } from '@/shared/warn';

import type { Billing, Product } from '../service/billing';
import { SUBSCRIPTION_QUERY } from './useSubscription';

export type Order = ProductId | 'restore';
export type Outcome =
  'purchased' | 'cancelled' | 'failed' | 'restored' | 'nothingToRestore' | 'restoreFailed';

export interface Shop {
  products: UseQueryResult<Product[]>;
  /** What the store says is paid for, which the server may not know yet. */
  owned: ProductId | null;
  place: (order: Order) => void;
  /** Also one that was placed before the screen was last left. */
  underWay: { order?: Order; since: number } | undefined;
  outcome: Outcome | undefined;
}

interface Ending {
  outcome: Outcome;
  at: number;
}

const OWNED = ['billing', 'owned'];
const CHANGED_BY_AN_ORDER = [OWNED, [SUBSCRIPTION_QUERY], [PROFILE_QUERY]];

async function carryOut(billing: Billing, order: Order): Promise<Outcome> {
  try {
    if (order !== 'restore') return await billing.purchase(order);
    await billing.restore();
    return (await billing.currentEntitlement()) ? 'restored' : 'nothingToRestore';
  } catch (cause) {
    warn('The store failed')(cause);
    return order === 'restore' ? 'restoreFailed' : 'failed';
  }
}

export function useShop(billing: Billing): Shop {
  const client = useQueryClient();
  const products = useQuery({ queryKey: ['billing', 'products'], queryFn: () => billing.getProducts() });
  const owned =
    useQuery({ queryKey: OWNED, queryFn: () => billing.currentEntitlement(), refetchInterval: POLL_MS })
      .data ?? null;
  const mutationKey = ['billing', useAccountId()];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async (order: Order): Promise<Ending> => {
      const outcome = await carryOut(billing, order);
      await Promise.all(CHANGED_BY_AN_ORDER.map((queryKey) => client.refetchQueries({ queryKey })));
      return { outcome, at: Date.now() };
    },
  });
  const latest = useMutationState<MutationState<Ending, Error, Order>>({ filters: { mutationKey } }).at(-1);
  const [openedAt] = useState(Date.now);
  return {
    products,
    owned,
    place: mutate,
    underWay:
      latest?.status === 'pending' ? { order: latest.variables, since: latest.submittedAt } : undefined,
    outcome: latest?.data && latest.data.at >= openedAt ? latest.data.outcome : undefined,
  };
}
