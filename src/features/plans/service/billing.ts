import type { ProductId } from '@domain/subscription';

export interface Product {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

/**
 * A store, as one account sees it. Each call rejects if the store fails. None of them changes the plan: the
 * server does that when the store's webhook reaches it.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Replaces any subscription that the account has in this store. */
  purchase(productId: ProductId): Promise<'purchased' | 'cancelled'>;
  /** Has the store tell the server again of what was bought. */
  restore(): Promise<void>;
  /** The product that the store holds to be paid for now. */
  currentEntitlement(): Promise<ProductId | null>;
}

/** What the module that BILLING_ADAPTER names exports as `openBilling`. Null where nothing can be bought. */
export type OpenBilling = (accountId: string) => Billing | null;
