// The app's side of the fake store. `npm run dev` and the browser tests name it as BILLING_ADAPTER.
import type { OpenBilling } from '@/features/plans';

import { askStore } from './ask-store';

const STORE = process.env.EXPO_PUBLIC_FAKE_STORE_URL;

export const openBilling: OpenBilling = (accountId) => ({
  getProducts: () => askStore(STORE, accountId, 'products'),
  purchase: (productId) => askStore(STORE, accountId, 'purchase', productId),
  restore: () => askStore(STORE, accountId, 'restore'),
  currentEntitlement: () => askStore(STORE, accountId, 'entitlement'),
});
