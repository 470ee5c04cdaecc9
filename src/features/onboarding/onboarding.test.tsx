import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/shared/query';
import { session } from '@/shared/supabase/client';

import { fakeAudio } from '../../../dev/device/expo-audio';
import { fakeGps } from '../../../dev/device/expo-location';
import { fakeNotifications } from '../../../dev/device/expo-notifications';
import {
  button,
  happen,
  heading,
  launchApp,
  press,
  signInAsSomeoneNew,
  signInFirstTime,
} from '../../../test/jest/app';
import { alertFrom, inboxHolds, minutesAgo, pushAbout } from '../../../test/jest/inbox';

jest.useFakeTimers();

const signUp = () =>
  signInFirstTime({ disclaimer_accepted_at: null, trial_ends_at: minutesAgo(-14 * 24 * 60) });

async function restart() {
  screen.unmount();
  queryClient.clear();
  await launchApp();
}

beforeEach(() => {
  Object.assign(fakeGps, { foreground: 'undetermined', background: 'undetermined' });
  fakeNotifications.reset();
  fakeNotifications.status = 'undetermined';
});

test('signing in with no signal says so and keeps what was typed, and a sign-in leads to onboarding', async () => {
  await session.replace(null);
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('Email'), 'mariner@example.org');
  fireEvent.changeText(screen.getByLabelText('Password'), 'following seas');
  await press('Sign in');
  expect(screen.getByText(/^No answer from the server/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('following seas');

  await happen(signInAsSomeoneNew);
  expect(heading('A support tool, not a lifeline')).toBeVisible();
  expect(button('SOS')).toBeVisible();
});

test('a new account accepts the disclaimer, gives both permissions and sees its trial, once', async () => {
  await signUp();
  await launchApp();
  expect(screen.getAllByRole('button')).toEqual([button('I understand and accept')]);
  await press('I understand and accept');
  expect(button('SOS')).toBeVisible();
  await press('Allow location');
  await press('Allow notifications');
  expect([fakeGps.background, fakeNotifications.status]).toEqual(['granted', 'granted']);
  expect(heading('You have 14 days of Pro')).toBeVisible();
  await press('Get started');

  await restart();
  expect(button('Settings')).toBeVisible();
});

describe('onboarding gives way, and is where it was afterwards,', () => {
  test('to an incoming SOS, which keeps a banner there', async () => {
    await signInFirstTime();
    await launchApp();
    await press('Not now');
    await inboxHolds([alertFrom('Lone fisher')]);
    expect(heading('SOS from Lone fisher')).toBeVisible();
    expect(fakeAudio.playing).toBe(true);

    await press('Back');
    expect(button('Allow notifications')).toBeVisible();
    await press(/SOS from Lone fisher/);
    expect(button(/Call Lone fisher/)).toBeVisible();
  });

  test('to a tapped push, even before the disclaimer', async () => {
    await signUp();
    fakeNotifications.tap(pushAbout(alertFrom('Lone fisher')));
    await launchApp();
    expect(screen.getByText('42° 18.00′ N 009° 00.00′ W')).toBeVisible();
    await press('Back');
    expect(button('I understand and accept')).toBeVisible();
  });

  test('to one’s own SOS, also after a restart', async () => {
    fakeGps.foreground = 'granted';
    await signInFirstTime();
    await launchApp();
    await press('SOS');
    await press('Send now');
    await restart();
    expect(heading('SOS not sent yet')).toBeVisible();

    await press('Back');
    expect(button('Allow notifications')).toBeVisible();
    expect(button(/SOS not sent yet/)).toBeVisible();
  });
});
