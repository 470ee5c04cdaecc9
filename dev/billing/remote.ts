// The fake store lives in the process that started the stack. Any other process reaches it through these.
import type { ProductId } from '@domain/subscription';

import { localUrl, ports } from '../stack/ports';
import { askStore } from './ask-store';
import type { Change, Mode } from './store';

interface Buyer {
  id: string;
}

export const storeUrl = (): string => localUrl(ports().store);

/** The settings that build the fake store into the app. */
export function fakeStoreSettings(url = storeUrl()): Record<string, string> {
  return { BILLING_ADAPTER: 'dev/billing/adapter.ts', EXPO_PUBLIC_FAKE_STORE_URL: url };
}

export function setStoreMode({ id }: Buyer, mode: Mode): Promise<void> {
  return askStore(storeUrl(), id, 'mode', mode);
}

export function buyPlan({ id }: Buyer, product: ProductId): Promise<void> {
  return askStore(storeUrl(), id, 'purchase', product);
}

export function changeSubscription({ id }: Buyer, change: Change): Promise<void> {
  return askStore(storeUrl(), id, 'change', change);
}
