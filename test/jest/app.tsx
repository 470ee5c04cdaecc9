// The whole app on a phone with no signal. Its timers are Jest's, so time passes only through `pass`.
import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { markOnboarded } from '@/features/onboarding/service/steps';
import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { queryClient } from '@/shared/query';
import { session } from '@/shared/supabase/client';
import { ServerError } from '@/shared/supabase/server-error';

// With no signal, these warnings are expected.
const { warn } = console;
console.warn = (...parts) => void (parts[1] instanceof ServerError || warn(...parts));

/** Declares tests under the Android preset only. */
export function describeOnAndroid(name: string, declareTests: () => void) {
  if (Platform.OS === 'android') describe(name, declareTests);
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const heading = (name: string | RegExp) => screen.queryByRole('heading', { name });

/** Lets that much time go by, and then the renders that it set off. */
export async function pass(ms = 0) {
  for (const step of [ms, 1, 1, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
}

/** Does something to the phone, and lets the app react. */
export async function happen(event: () => unknown) {
  await act(async () => void event());
  await pass();
}

/** `nth` chooses among several buttons of that name. */
export async function press(name: string | RegExp, nth?: number) {
  fireEvent.press(nth === undefined ? button(name) : screen.getAllByRole('button', { name }).at(nth));
  await pass();
}

/** Takes the auth service's tokens, and then loses the signal. */
export async function signInAsSomeoneNew() {
  const account = { id: randomUUID(), email: 'mariner@example.org' };
  await session.replace({
    account,
    refreshToken: 'refresh',
    access: { token: 'access', expiresAt: Date.now() + 86_400_000 },
  });
  return account;
}

/** Leaves the phone as an account's first sign-in on it would, and gives the account's id. */
export async function signInFirstTime(profile = {}) {
  const now = new Date().toISOString();
  queryClient.clear();
  const account = await signInAsSomeoneNew();
  await replaceAnswer('profile', account.id, {
    ...account,
    display_name: 'Test mariner',
    language: 'en',
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    phone: null,
    vessel_name: null,
    default_interval_s: 60,
    role: 'mariner',
    plan: 'free',
    plan_expires_at: null,
    trial_ends_at: now,
    disclaimer_accepted_at: now,
    ...profile,
  });
  return account.id;
}

/** The same, with onboarding done. */
export async function signInEarlier(profile = {}) {
  const accountId = await signInFirstTime(profile);
  await markOnboarded(accountId);
  return accountId;
}

export async function launchApp() {
  render(<App />);
  await pass();
}
