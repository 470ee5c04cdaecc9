import type { ProductId } from '@domain/subscription';

import type { Outcome, Shop } from './hooks/useShop';

const SLOW_MS = 5000;

/**
 * What to say of the latest order. `confirmed` is the product that our server holds to be paid for, and is
 * undefined until it has answered. A plan is not called active on the store's word alone.
 */
export function orderNews(
  { underWay, outcome, owned }: Shop,
  confirmed: ProductId | null | undefined,
  now: number,
): Outcome | 'slow' | 'confirming' | undefined {
  if (underWay) return now - underWay.since >= SLOW_MS ? 'slow' : undefined;
  const paid = outcome ? outcome === 'purchased' || outcome === 'restored' : owned && confirmed !== undefined;
  const serverAgrees = confirmed && confirmed === (owned ?? confirmed);
  return paid && !serverAgrees ? 'confirming' : outcome;
}
