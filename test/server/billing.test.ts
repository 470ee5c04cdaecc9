import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { entitlementAt } from '@domain/entitlement';
import { isPaidUp, PRODUCTS, subscriptionSchema } from '@domain/subscription';

import { postBillingEvent, signatureOf } from '../../dev/billing/webhook';
import {
  buyPlan,
  callFunction,
  changeSubscription,
  createPerson,
  createPersonOn,
  rpc,
  sql,
  sweep,
} from '../../dev/stack';
import { refusalOf } from '../support/alerts';
import { billingEvent, inDays } from '../support/billing';
import { storeDrift } from '../support/shares';

const send = async (event) => (await (await postBillingEvent(event)).json()).applied;
const subscriptionOf = async (account) => (await rpc(account, 'load_subscription')).subscription;

/** The plan by the server's rule, which must be what a phone works out from the profile. */
async function planOf(account, at = Date.now()) {
  const [{ plan }] = await sql('select private.entitlement(p, $2) as plan from profiles p where id = $1', [
    account.id,
    new Date(at),
  ]);
  expect(entitlementAt(await rpc(account, 'load_profile'), at)).toBe(plan);
  return plan;
}

test.each(Object.entries(PRODUCTS))(
  '%s gives its plan up to the end of its period',
  async (product, { plan }) => {
    const buyer = await createPersonOn('free');
    const event = billingEvent(buyer, { product });
    const end = Date.parse(event.period_end);

    expect(await send(event)).toBe(true);
    expect([await planOf(buyer, end - 1), await planOf(buyer, end)]).toEqual([plan, 'free']);
  },
);

test.each([
  ['canceled', 5, 'pro_plus'],
  ['canceled', -1, 'free'],
  ['past_due', 5, 'free'],
  ['active', -1, 'free'],
])('a subscription that is %s with %i days left gives %s', async (status, days, plan) => {
  const buyer = await createPersonOn('free');
  await send(billingEvent(buyer, { product: 'proplus_y', occurred_at: inDays(-2) }));
  await send(billingEvent(buyer, { product: 'proplus_y', status, period_end: inDays(days) }));

  const subscription = subscriptionSchema.strict().parse(await subscriptionOf(buyer));
  expect([await planOf(buyer), subscription.status]).toEqual([plan, status]);
  expect(isPaidUp(subscription, Date.now())).toBe(plan !== 'free');
});

test('a failed payment during the trial leaves the rest of the trial', async () => {
  const buyer = await createPerson();
  await buyPlan(buyer, 'proplus_m');
  await changeSubscription(buyer, 'past_due');
  const end = Date.parse((await rpc(buyer, 'load_profile')).trial_ends_at);

  expect([await planOf(buyer, end - 1), await planOf(buyer, end + 1)]).toEqual(['pro', 'free']);
});

test('a downgrade hides data, and an upgrade shows it again', async () => {
  const buyer = await createPersonOn('free');
  await buyPlan(buyer, 'pro_m');
  const { id } = await storeDrift(buyer);

  await changeSubscription(buyer, 'expire');
  expect(await rpc(buyer, 'list_drifts')).toEqual([]);
  await changeSubscription(buyer, 'renew');
  expect(await rpc(buyer, 'list_drifts')).toMatchObject([{ id }]);
});

test('the better of two subscriptions counts, and the other takes over when it ends', async () => {
  const buyer = await createPersonOn('free');
  await send(billingEvent(buyer, { product: 'proplus_m', period_end: inDays(1) }));
  await send(billingEvent(buyer, { product: 'pro_y', provider_ref: `other-${buyer.id}` }));
  expect(await planOf(buyer)).toBe('pro_plus');

  await sql(
    `with s as (update subscriptions set period_end = period_end - interval '2 days' where user_id = $1)
     update profiles set plan_expires_at = plan_expires_at - interval '2 days' where id = $1`,
    [buyer.id],
  );
  await sweep();
  expect(await planOf(buyer)).toBe('pro');
});

test('a purchase restored under another account serves only that one', async () => {
  const [first, second] = await Promise.all([createPersonOn('free'), createPersonOn('free')]);
  const bought = billingEvent(first, { occurred_at: inDays(-1) });
  await send(bought);
  await send(billingEvent(second, { provider_ref: bought.provider_ref }));
  await send(bought);

  expect([await planOf(first), await planOf(second)]).toEqual(['free', 'pro']);
});

describe('the webhook grants nothing for an event that is', () => {
  test.each([
    ['unsigned', () => ({})],
    [
      'signed with another secret',
      (body) => signatureOf(body, { secret: randomBytes(32).toString('base64') }),
    ],
    ['changed after it was signed', (body) => signatureOf(body.replace('proplus_y', 'pro_m'))],
    ['signed too long ago', (body) => signatureOf(body, { at: Date.now() - 6 * 60_000 })],
  ])('%s', async (_how, sign) => {
    const buyer = await createPersonOn('free');
    const body = JSON.stringify(billingEvent(buyer, { product: 'proplus_y' }));

    expect((await callFunction('billing', { body, headers: sign(body), token: buyer.token })).status).toBe(
      401,
    );
    expect(await planOf(buyer)).toBe('free');
  });

  test.each([{ product: 'gold' }, { status: 'trialing' }, { period_end: null }, { occurred_at: inDays(1) }])(
    'invalid: %j',
    async (changes) => {
      const buyer = await createPersonOn('free');

      expect(await refusalOf(postBillingEvent(billingEvent(buyer, changes)))).toMatchObject({ status: 400 });
      expect(await planOf(buyer)).toBe('free');
    },
  );

  test('repeated', async () => {
    const buyer = await createPersonOn('free');
    const event = billingEvent(buyer);

    expect((await Promise.all([event, event, event].map(send))).filter(Boolean)).toHaveLength(1);
    expect(await planOf(buyer, Date.parse(event.period_end))).toBe('free');
  });

  test('out of order, even where a refund has the same time as the upgrade that it undoes', async () => {
    const [monthAgo, yesterday] = [inDays(-31), inDays(-1)];
    const life = [
      { occurred_at: monthAgo, period_end: inDays(-2) },
      { occurred_at: inDays(-2), status: 'past_due' },
      { occurred_at: yesterday, product: 'proplus_y', period_end: inDays(364) },
      { occurred_at: yesterday, product: 'proplus_y', period_end: inDays(364), status: 'canceled' },
      { occurred_at: yesterday, product: 'proplus_y', period_end: yesterday, status: 'canceled' },
    ];
    const twiceInAnyOrder = fc.shuffledSubarray([...life, ...life], { minLength: life.length * 2 });

    await fc.assert(
      fc.asyncProperty(twiceInAnyOrder, fc.boolean(), async (arrivals, atOnce) => {
        const buyer = await createPersonOn('free');
        const events = arrivals.map((changes) => billingEvent(buyer, changes));
        if (atOnce) await Promise.all(events.map(send));
        else for (const event of events) await send(event);

        expect([await planOf(buyer), (await subscriptionOf(buyer)).status]).toEqual(['free', 'canceled']);
      }),
      { seed: 7, numRuns: 10, endOnFailure: true },
    );
  });
});
