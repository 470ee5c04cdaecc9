import { serviceClient } from '../../../dev/stack';
import { billingEvent } from '../../support/billing';

export async function prepare({ owner }) {
  await serviceClient()
    .rpc('record_billing_event', { event: billingEvent(owner) })
    .throwOnError();
}

export const tables = {
  subscriptions: { row: ({ owner }) => ({ user_id: owner.id }), readBy: [] },
};

export const rpcs = {
  load_subscription: { allowed: ['owner'], shows: () => 'pro_m' },
  record_billing_event: { args: ({ owner }) => ({ event: billingEvent(owner) }), allowed: [] },
};

export const functions = {
  'POST billing': { body: ({ owner }) => billingEvent(owner), allowed: [] },
};
