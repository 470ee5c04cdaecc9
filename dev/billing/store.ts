import { setTimeout as sleep } from 'node:timers/promises';

import {
  type BillingEvent,
  isPaidUp,
  type ProductId,
  PRODUCTS,
  type Subscription,
} from '@domain/subscription';
import { addMonths } from 'date-fns/addMonths';

import type { Product } from '@/features/plans/service/billing';

import { postBillingEvent } from './webhook';

export const MODES = ['complete', 'cancel', 'fail', 'slow'] as const;
export type Mode = (typeof MODES)[number];

export const CHANGES = ['renew', 'past_due', 'cancel', 'expire'] as const;
export type Change = (typeof CHANGES)[number];

/** In place of an account's id, for the mode of every account that has none of its own. */
export const EVERYONE = 'everyone';

const SLOW_MS = 15_000;
const PRICES: Product[] = [
  { id: 'pro_m', price: '€4.99' },
  { id: 'pro_y', price: '€39.99' },
  { id: 'proplus_m', price: '€9.99' },
  { id: 'proplus_y', price: '€79.99' },
];

function paidFor(product: ProductId): Subscription {
  const months = PRODUCTS[product].period === 'year' ? 12 : 1;
  return { product, status: 'active', period_end: addMonths(Date.now(), months).toISOString() };
}

/** A store that takes no money. It keeps one subscription an account, and tells the server of each change. */
export class FakeStore {
  readonly modes = new Map<string, Mode>();
  readonly subscriptions = new Map<string, BillingEvent>();

  modeOf(account: string): Mode {
    return this.modes.get(account) ?? this.modes.get(EVERYONE) ?? 'complete';
  }

  products(): Product[] {
    return PRICES;
  }

  entitlement(account: string): ProductId | null {
    const held = this.subscriptions.get(account);
    return held && isPaidUp(held, Date.now()) ? held.product : null;
  }

  async purchase(account: string, product: ProductId): Promise<'purchased' | 'cancelled'> {
    await this.misbehave(account);
    if (this.modeOf(account) === 'cancel') return 'cancelled';
    await this.record(account, paidFor(product));
    return 'purchased';
  }

  async restore(account: string): Promise<void> {
    await this.misbehave(account);
    const held = this.subscriptions.get(account);
    if (held) await this.record(account, held);
  }

  /** What happens to a subscription outside the app. */
  async change(account: string, change: Change): Promise<void> {
    const held = this.subscriptions.get(account);
    if (!held) throw new Error('That account has bought nothing.');
    const changes: Record<Change, Partial<Subscription>> = {
      renew: paidFor(held.product),
      past_due: { status: 'past_due' },
      cancel: { status: 'canceled' },
      expire: { status: 'canceled', period_end: new Date().toISOString() },
    };
    await this.record(account, { ...held, ...changes[change] });
  }

  /** A slow answer comes early if the mode changes. */
  private async misbehave(account: string): Promise<void> {
    const patience = Date.now() + SLOW_MS;
    while (this.modeOf(account) === 'slow' && Date.now() < patience) await sleep(50);
    if (this.modeOf(account) === 'fail') throw new Error('The store is set to fail.');
  }

  private async record(user_id: string, subscription: Subscription): Promise<void> {
    const event = {
      ...subscription,
      user_id,
      provider_ref: `fake-${user_id}`,
      occurred_at: new Date().toISOString(),
    };
    this.subscriptions.set(user_id, event);
    const reply = await postBillingEvent(event);
    if (!reply.ok) throw new Error(`The webhook answered ${reply.status}: ${await reply.text()}`);
  }
}
