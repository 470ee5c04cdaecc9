import { openBilling } from '@billing-adapter';
import { screen } from '@testing-library/react-native';

import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { navigator } from '@/shared/navigation/navigator';
import { queryClient } from '@/shared/query';

import { button, happen, heading, launchApp, pass, press, signInEarlier } from '../../../test/jest/app';

jest.mock('@billing-adapter');
jest.useFakeTimers();

const MINUTE = 60_000;
const MONTHLY = 'Pro for €5 a month';
const after = (ms: number) => new Date(Date.now() + ms).toISOString();
const openPlans = () => happen(() => navigator.navigate('Plans'));

async function launchWithStore(changes = {}) {
  const accountId = await signInEarlier();
  jest.mocked(openBilling).mockReturnValue({
    getProducts: async () => [
      { id: 'pro_m', price: '€5' },
      { id: 'pro_y', price: '€40' },
    ],
    restore: async () => undefined,
    currentEntitlement: async () => null,
    ...changes,
  });
  await launchApp();
  await openPlans();
  return accountId;
}

test('with no signal, the plan is known after a restart, and ends on time, as the trial then does', async () => {
  await signInEarlier({ plan: 'pro_plus', plan_expires_at: after(MINUTE), trial_ends_at: after(2 * MINUTE) });
  queryClient.clear();
  await launchApp();
  await openPlans();
  expect(heading('Pro trial')).toBeNull();
  expect(screen.getAllByRole('heading', { name: 'Pro+' })).toHaveLength(2);
  expect(screen.getByText(/your plan as last known/)).toBeOnTheScreen();

  await pass(MINUTE);
  expect(heading('Pro trial')).toBeOnTheScreen();
  expect(screen.getByText('1 day left')).toBeOnTheScreen();

  await pass(MINUTE);
  expect(heading('Free')).toBeOnTheScreen();
});

test('a slow purchase cannot be placed twice, and is not called active before the server knows of it', async () => {
  let finish;
  let owned = null;
  const accountId = await launchWithStore({
    purchase: () => new Promise((resolve) => (finish = resolve)),
    currentEntitlement: async () => owned,
  });
  await press(MONTHLY);
  await happen(() => navigator.goBack());
  await openPlans();
  await pass(6000);
  expect(screen.getByText(/store is taking a while/)).toBeOnTheScreen();
  for (const name of [MONTHLY, /a year/, 'Restore purchases']) expect(button(name)).toBeDisabled();

  owned = 'pro_m';
  await happen(() => finish('purchased'));
  expect(screen.getByText(/store has your payment/)).toBeOnTheScreen();
  expect(heading('Free')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: MONTHLY })).toBeNull();

  await happen(() =>
    replaceAnswer('subscription', accountId, { product: owned, status: 'active', period_end: after(MINUTE) }),
  );
  expect(screen.getByText(/Your plan is active/)).toBeOnTheScreen();
});

test('a store that fails says so, and can be asked again for its prices and to restore', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const failingOnce = (answer) =>
    jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(answer);
  await launchWithStore({
    getProducts: failingOnce([{ id: 'pro_m', price: '€5' }]),
    restore: failingOnce(undefined),
  });
  expect(screen.getByText(/did not give its prices/)).toBeOnTheScreen();
  await press('Try again');
  expect(button(MONTHLY)).toBeEnabled();

  await press('Restore purchases');
  expect(screen.getByText(/store did not answer/)).toBeOnTheScreen();
  await press('Restore purchases');
  expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
});
