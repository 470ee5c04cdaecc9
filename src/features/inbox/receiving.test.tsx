import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { navigator } from '@/shared/navigation/navigator';
import { queryClient } from '@/shared/query';

import { setAppState } from '../../../dev/device/app-state';
import { fakeAudio } from '../../../dev/device/expo-audio';
import { fakeGps, reading } from '../../../dev/device/expo-location';
import { fakeNotifications } from '../../../dev/device/expo-notifications';
import {
  button,
  describeOnAndroid,
  happen,
  heading,
  launchApp,
  pass,
  press,
  signInAsSomeoneNew,
  signInEarlier,
} from '../../../test/jest/app';
import { alertFrom, inboxHolds, minutesAgo, pushAbout } from '../../../test/jest/inbox';

jest.useFakeTimers();
const requests = jest.spyOn(globalThis, 'fetch');

const bodiesSentTo = (path: string) =>
  requests.mock.calls
    .filter(([url]) => String(url).endsWith(`/${path}`))
    .map(([, { body }]) => JSON.parse(String(body)));

beforeEach(async () => {
  setAppState('active');
  fakeGps.last = reading(42.2, -9);
  fakeNotifications.reset();
  await signInEarlier();
  requests.mockClear();
});

describe('an incoming alert', () => {
  test('takes the screen and sounds until a person has seen it', async () => {
    const alert = alertFrom('Lone fisher');
    await launchApp();
    await inboxHolds([alert]);
    expect(heading('SOS from Lone fisher')).toBeVisible();
    expect(screen.getByText('42° 18.00′ N 009° 00.00′ W')).toBeVisible();
    expect(screen.getByText(/Battery 41%$/)).toBeVisible();
    expect(screen.getByText('6.0 NM from you, bearing 000° true')).toBeVisible();
    expect(fakeAudio).toMatchObject({ playing: true, mode: { playsInSilentMode: true } });
    expect(bodiesSentTo('open_alert')).toEqual([]);

    await press(/seen it/);
    expect(fakeAudio.playing).toBe(false);
    expect(bodiesSentTo('open_alert')).toEqual([{ alert_id: alert.id }]);
    await press(/Call maritime emergency/);
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:900202202');
    await press(/Call Lone fisher/);
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+34600000001');
    await press('Back');
    expect(button(/SOS from Lone fisher/)).toBeVisible();
  });

  test('sounds when a poll finds it while the app is in the background', async () => {
    await launchApp();
    await happen(() => setAppState('background'));
    await inboxHolds([alertFrom('Lone fisher')]);
    expect(fakeAudio.playing).toBe(true);
  });

  test('gives family abroad a number that works from there', async () => {
    const offMarDelPlata = { lat: -38.1, lon: -57.3, at: minutesAgo(0), accuracy_m: 6 };
    await launchApp();
    await inboxHolds([alertFrom('Lone fisher', { fix: offMarDelPlata })]);
    await press(/^Call /, 0);
    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^tel:\+54/));
  });

  test('is aged by the server’s clock, since the phone’s may be wrong', async () => {
    const fix = { lat: 42.3, lon: -9, at: minutesAgo(0), accuracy_m: null };
    await launchApp();
    await inboxHolds([alertFrom('Lone fisher', { fix })], minutesAgo(-40.5));
    expect(screen.getByText(/^This position is 40 min old/)).toBeVisible();
  });

  test('comes before a test, and waits for the end of one’s own countdown', async () => {
    await launchApp();
    await press('SOS');
    await inboxHolds([alertFrom('Lone fisher'), alertFrom('Testing sailor', { kind: 'test' })]);
    await press('Cancel');
    expect(heading('SOS from Lone fisher')).toBeVisible();
    await press('Back');
    expect(heading('TEST from Testing sailor')).toBeVisible();
    await press('Done');
    expect(button('SOS')).toBeVisible();
  });

  test('is hidden neither by one’s own ended SOS nor by a question left open', async () => {
    await launchApp();
    await press('SOS');
    await press('Send now');
    fireEvent(button(/I’m safe/), 'pressIn');
    await pass(3000);
    await inboxHolds([alertFrom('Lone fisher')]);
    expect(heading('SOS from Lone fisher')).toBeVisible();
    await press('Back');

    await happen(() => navigator.navigate('Settings'));
    await press('Sign out');
    await inboxHolds([alertFrom('Night sailor')]);
    expect(heading('SOS from Night sailor')).toBeVisible();
    expect(screen.queryByText('Sign out of this phone?', { includeHiddenElements: true })).toBeNull();
    await press('Back');
    expect(heading('Sign out of this phone?')).toBeVisible();
  });

  test('has its banner above those of later endings', async () => {
    await launchApp();
    await inboxHolds([alertFrom('Night sailor', { state: 'cancelled' }), alertFrom('Lone fisher')]);
    await press('Back');
    const banners = screen.getAllByRole('button', { name: /Night sailor|Lone fisher/ });
    expect(banners).toHaveLength(2);
    expect(banners[0]).toHaveTextContent(/Lone fisher/);
  });

  test('can still be read after a restart with no signal, marked as old news', async () => {
    await launchApp();
    await inboxHolds([alertFrom('Lone fisher')]);
    screen.unmount();
    queryClient.clear();

    await launchApp();
    expect(fakeAudio.playing).toBe(false);
    await press(/SOS from Lone fisher/);
    expect(screen.getByText(/^No link to the server\. This is as of/)).toBeVisible();
    expect(screen.getByText('42° 18.00′ N 009° 00.00′ W')).toBeVisible();
  });

  test('stays with its account when the phone changes hands', async () => {
    await launchApp();
    await inboxHolds([alertFrom('Lone fisher')]);
    await press('Back');
    await happen(() => navigator.navigate('Settings'));
    await press('Sign out');
    await press(/sign out/i, -1);
    await happen(signInAsSomeoneNew);
    expect(button('SOS')).toBeVisible();
    expect(screen.queryByText(/Lone fisher/)).toBeNull();
  });

  test('is asked for at a push, every 10 s without one, and less often in a pocket', async () => {
    await launchApp();
    requests.mockClear();
    await happen(() => fakeNotifications.receive(pushAbout(alertFrom('Lone fisher'))));
    expect(bodiesSentTo('inbox')).toHaveLength(1);
    await pass(30_000);
    expect(bodiesSentTo('inbox')).toHaveLength(4);

    await happen(() => setAppState('background'));
    await pass(130_000);
    expect(bodiesSentTo('inbox')).toHaveLength(7);
  });
});

describe('a tapped push', () => {
  test('opens its alert from a cold start, with what it carried if the server is out of reach', async () => {
    const push = pushAbout(alertFrom('Lone fisher'));
    fakeNotifications.tap(push);
    await launchApp();
    expect(screen.getByText(/^This is what the notification said/)).toBeVisible();
    expect(screen.getByText('42° 18.00′ N 009° 00.00′ W')).toBeVisible();
    expect(button(/Call maritime emergency/)).toBeVisible();
    expect(bodiesSentTo('open_notice')).toEqual([{ notice_id: push.notice_id }]);

    await inboxHolds([push.alert]);
    expect(heading('SOS from Lone fisher')).toBeVisible();
    expect(fakeAudio.playing).toBe(false);
    await press('Back');
    expect(button('SOS')).toBeVisible();
  });

  test('opens its alert during one’s own emergency, which an alert that merely arrives leaves in front', async () => {
    const alert = alertFrom('Lone fisher');
    await launchApp();
    await press('SOS');
    await press('Send now');
    await inboxHolds([alert]);
    expect(heading('SOS not sent yet')).toBeVisible();

    await happen(() => fakeNotifications.tap(pushAbout(alert)));
    expect(heading('SOS from Lone fisher')).toBeVisible();
    await press('Back');
    expect(heading('SOS not sent yet')).toBeVisible();
  });

  test('shows nothing to another account', async () => {
    await launchApp();
    await happen(() => fakeNotifications.tap(pushAbout(alertFrom('Lone fisher'), randomUUID())));
    expect(navigator.getCurrentRoute().name).toBe('Map');
    expect(bodiesSentTo('open_notice')).toEqual([]);
  });
});

describeOnAndroid('with the SOS notification channel disabled', () => {
  test('Settings says that alerts cannot arrive', async () => {
    fakeNotifications.blockedChannels = ['sos'];
    await launchApp();
    await happen(() => navigator.navigate('Settings'));
    expect(screen.getByText(/Notifications are not allowed/)).toBeVisible();
  });
});

describe('the push token', () => {
  test('is registered at launch and when it changes, and Android gets the siren’s channel', async () => {
    await launchApp();
    await happen(() => fakeNotifications.changeToken('rotated'));
    expect(bodiesSentTo('push-token')).toEqual([
      { token: 'device-token', platform: Platform.OS },
      { token: 'rotated', platform: Platform.OS },
    ]);
    expect(fakeNotifications.channels.get('sos')?.sound).toBe(Platform.select({ android: 'siren.wav' }));
  });

  test.each([
    [{ token: null }, /notification service has not registered it/],
    [{ status: 'denied' }, /Notifications are not allowed/],
  ])('is of no use with %j, and Settings says so', async (phone, cause) => {
    Object.assign(fakeNotifications, phone);
    await launchApp();
    await happen(() => navigator.navigate('Settings'));
    expect(screen.getByText(/cannot receive alerts while the app is closed/)).toBeVisible();
    expect(screen.getByText(cause)).toBeVisible();
  });

  test('is given up at sign-out, even with no signal', async () => {
    await launchApp();
    await happen(() => navigator.navigate('Settings'));
    await press('Sign out');
    await press(/sign out/i, -1);
    expect(navigator.getCurrentRoute().name).toBe('SignIn');
    expect(bodiesSentTo('forget_push_token')).toEqual([{ token: 'device-token' }]);
    expect(fakeNotifications.token).not.toBe('device-token');
  });
});
