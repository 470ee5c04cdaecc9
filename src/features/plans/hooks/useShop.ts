import type { ProductId } from '@domain/subscription';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { POLL_MS } from '@/shared/query';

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
  underWay: { order: Order; since: number } | undefined;
  outcome: Outcome | undefined;
}

const OWNED = ['billing', 'owned'];
const ORDER = ['billing', 'order'];

export function useShop(billing: Billing): Shop {
  const client = useQueryClient();
  const products = useQuery({ queryKey: ['billing', 'products'], queryFn: () => billing.getProducts() });
  const owned =
    useQuery({ queryKey: OWNED, queryFn: () => billing.currentEntitlement(), refetchInterval: POLL_MS })
      .data ?? null;
  const { mutate, data, isError, variables } = useMutation({
    mutationKey: ORDER,
    mutationFn: async (order: Order): Promise<Outcome> => {
      if (order !== 'restore') return billing.purchase(order);
      await billing.restore();
      return (await billing.currentEntitlement()) ? 'restored' : 'nothingToRestore';
    },
    onSettled: () =>
      Promise.all([OWNED, [SUBSCRIPTION_QUERY]].map((queryKey) => client.refetchQueries({ queryKey }))),
  });
  const [underWay] = useMutationState({
    filters: { mutationKey: ORDER, status: 'pending' },
    select: ({ state }) => ({ order: state.variables as Order, since: state.submittedAt }),
  });
  const failure = variables === 'restore' ? 'restoreFailed' : 'failed';
  return { products, owned, place: mutate, underWay, outcome: isError ? failure : data };
}
