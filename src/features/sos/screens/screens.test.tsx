import { randomUUID } from 'node:crypto';

import { refusalBody } from '@domain/refusal';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { navigator } from '@/shared/navigation/navigator';
import { useSessionStore } from '@/store/useSessionStore';
import { useSosStore } from '@/store/useSosStore';

import { emitWindowFocus } from '../../../../dev/device/app-state';
import { fakeAudio } from '../../../../dev/device/expo-audio';
import { fakeHaptics } from '../../../../dev/device/expo-haptics';
import { fakeGps, reading, receive } from '../../../../dev/device/expo-location';
import { fakeNotifications } from '../../../../dev/device/expo-notifications';
import {
  button,
  describeOnAndroid,
  happen,
  heading,
  launchApp,
  pass,
  press,
  signInEarlier,
} from '../../../../test/jest/app';
import { sos } from '../service';

const mockDrawMap = jest.fn();
jest.mock('@/features/map', () => ({ MapScreen: () => mockDrawMap() }));
jest.useFakeTimers();

const offVigo = () => reading(42.180667, -9.0385, { accuracy: 6 });
const lastOpened = () => decodeURIComponent(jest.mocked(Linking.openURL).mock.lastCall[0]);

async function raise() {
  await launchApp();
  await press('SOS');
  await press('Send now');
}

async function startTest() {
  await launchApp();
  await happen(() => navigator.navigate('TestSos'));
  await press('Start the test');
}

function serverSays(news) {
  const now = new Date().toISOString();
  const { id } = useSosStore.getState().emergency;
  const times = { raised_at: now, received_at: now, server_time: now };
  const sent = { id, kind: 'sos', state: 'sent', unanswered: false, acknowledgement: null, ending: null };
  return happen(() => sos.learn({ ...sent, ...times, ...news }));
}

beforeEach(async () => {
  mockDrawMap.mockReturnValue(null);
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  Object.assign(fakeGps, { background: 'granted', precise: true, servicesEnabled: true, last: offVigo() });
  fakeHaptics.reset();
  fakeNotifications.reset();
  await signInEarlier({ vessel_name: 'Gaivota' });
});

describe('the countdown', () => {
  test('sounds on silent, is felt each second, and raises the SOS at zero', async () => {
    await launchApp();
    await press('SOS');
    expect(screen.getByRole('timer')).toHaveAccessibleName('20 seconds left');
    expect(fakeAudio).toMatchObject({
      playing: true,
      loop: true,
      onLockScreen: Platform.OS === 'android',
      mode: { playsInSilentMode: true, shouldPlayInBackground: true },
    });

    for (let second = 0; second < 3; second += 1) await pass(1000);
    expect(screen.getByRole('timer')).toHaveAccessibleName('17 seconds left');
    expect(fakeHaptics.felt).toEqual(['heavy', 'heavy', 'heavy', 'heavy']);

    await pass(17_000);
    expect(heading('SOS not sent yet')).toBeVisible();
    expect(screen.getByText(/^No signal\..* Next try in \d+ s\. Call on VHF 16 now\.$/)).toBeVisible();
    expect(fakeAudio.playing).toBe(true);
  });

  test('is left by Cancel, and neither by going back nor by a link', async () => {
    await launchApp();
    await press('SOS');
    expect(navigator.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
    await happen(() => navigator.goBack());
    await happen(() => navigator.navigate('Settings'));
    expect(screen.getByRole('timer')).toBeVisible();

    await press('Cancel');
    await pass(30_000);
    expect(button('SOS')).toBeVisible();
    expect(fakeAudio).toMatchObject({ playing: false, onLockScreen: false });
    expect(await sos.history()).toEqual([]);
  });

  test('is back in front when the screens are mounted again', async () => {
    await launchApp();
    await press('SOS');
    screen.unmount();
    await pass(5000);
    await launchApp();
    expect(screen.getByRole('timer')).toHaveAccessibleName('15 seconds left');
  });

  test('starts although the tab has crashed', async () => {
    const reported = jest.spyOn(console, 'error').mockImplementation();
    mockDrawMap.mockImplementation(() => {
      throw new Error('The chart broke');
    });
    await launchApp();
    expect(screen.getByText('This screen stopped working')).toBeVisible();
    await press('SOS');
    expect(heading('Sending SOS in')).toBeVisible();
    reported.mockRestore();
  });
});

describe('the emergency', () => {
  test('gives the ways to call for help with no data, filled in', async () => {
    await raise();
    expect(screen.getByText('42° 10.84′ N 009° 02.31′ W')).toBeVisible();
    expect(screen.getByText(/^Raised \d\d:\d\d · Battery 64%$/)).toBeVisible();
    await press(/Call maritime emergency/);
    expect(lastOpened()).toBe('tel:900202202');
    await press('Send by text');
    expect(lastOpened()).toMatch(/^sms:[?&]body=SOS\. Test mariner \(Gaivota\) .* 42 10\.84 N 009 02\.31 W/);

    await press('Mayday script');
    expect(screen.getByText('This is Gaivota, Gaivota, Gaivota')).toBeVisible();
    expect(screen.getByText(/^My position is 42 degrees 10.84 minutes North/)).toBeVisible();
    expect(fakeAudio.playing).toBe(false);
    await press('Back');
    await press('Sound siren');
    expect(fakeAudio.playing).toBe(true);
    await press('Mute siren');
    expect(fakeAudio.playing).toBe(false);
  });

  test('stays silent after a phone call during which the siren was muted', async () => {
    await raise();
    fakeAudio.beginInterruption();
    await press('Mute siren');
    fakeAudio.endInterruption();
    expect(fakeAudio.playing).toBe(false);
  });

  test('does not promise to send an SOS from a deleted account', async () => {
    const refusal = refusalBody({ code: 'account_gone', status: 403, limit: null });
    await launchApp();
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async () => new Response(JSON.stringify(refusal), { status: 403 }));
    await press('SOS');
    await press('Send now');
    fetchSpy.mockRestore();
    expect(screen.getByText('This account no longer exists. Call on VHF 16 now.')).toBeVisible();
  });

  test('calls an old position old, until a new one comes', async () => {
    jest.setSystemTime(Date.now() + 3 * 3600_000);
    await raise();
    expect(screen.getByText(/^This position is 3 h old/)).toBeVisible();
    await press('Mayday script');
    expect(screen.getByText(/^My position 3 h ago was/)).toBeVisible();
    await press('Back');

    await happen(() => receive(offVigo()));
    expect(screen.queryByText(/^This position is/)).toBeNull();
  });

  test('follows the rescue team to the closing, and can ask again', async () => {
    await raise();
    const at = new Date().toISOString();
    await serverSays({ unanswered: true });
    expect(screen.getByText('Nobody has acknowledged yet: call now.')).toBeVisible();
    expect(screen.getByText(/^No link to the server/)).toBeVisible();

    fakeHaptics.reset();
    const acknowledgement = { at, operator_name: 'Day operator', message: 'Stay with the boat.' };
    await serverSays({ state: 'acknowledged', acknowledgement });
    expect(heading('Rescue team has it')).toBeVisible();
    expect(screen.getByText(/“Stay with the boat\.”/)).toBeVisible();
    expect(fakeHaptics.felt).toEqual(['success']);

    const ending = { at, by: 'operator', operator_name: 'Day operator', reason: 'search_ended', note: null };
    await serverSays({ state: 'closed', ending });
    expect(
      screen.getByText(/Day operator.* search has ended.* not mean that everyone is safe/),
    ).toBeVisible();
    expect(fakeAudio.playing).toBe(false);
    await press('I still need help');
    expect(heading('SOS not sent yet')).toBeVisible();
    expect(fakeAudio.playing).toBe(true);
  });

  test('ends only on a hold of a full 3 s, and says that nobody knows yet', async () => {
    await raise();
    const hold = button('Hold 3 s: I’m safe');
    fireEvent(hold, 'pressIn');
    await pass(2900);
    fireEvent(hold, 'pressOut');
    await pass(1000);
    expect(heading('SOS not sent yet')).toBeVisible();

    fireEvent(hold, 'pressIn');
    await pass(3000);
    expect(heading('“I’m safe” not sent yet')).toBeVisible();
    expect(fakeAudio.playing).toBe(false);
  });

  test('stays in sight on the tabs, and keeps the account on the phone', async () => {
    await raise();
    await happen(() => navigator.goBack());
    await press('Back');
    await press(/SOS not sent yet/);
    await press('Back');
    await press('SOS');
    expect(heading('SOS not sent yet')).toBeVisible();
    expect(await sos.history()).toHaveLength(1);

    await happen(() => navigator.navigate('Settings'));
    await press('Sign out');
    await press(/sign out/i, -1);
    expect(screen.getByText(/^Your SOS is still open/)).toBeVisible();
    expect(useSessionStore.getState().status).toBe('signed_in');
    expect(fakeNotifications.token).toBe('device-token');
  });
});

describe.each([
  [{ servicesEnabled: false }, /^Location is switched off/, 'Switched off on this phone'],
  [{ precise: false }, /^Precise location is off/, 'Only approximate'],
])('with location permitted and %j', (gpsSettings, emergencyWarning, testDetail) => {
  beforeEach(() => void Object.assign(fakeGps, gpsSettings));

  test('the emergency names the setting', async () => {
    await raise();
    expect(screen.getByText(emergencyWarning)).toBeVisible();
  });

  test('a test names the setting', async () => {
    await startTest();
    await press('Send now');
    expect(screen.getByText(testDetail)).toBeVisible();
  });
});

describeOnAndroid('an SOS raised with location services disabled', () => {
  test('starts background updates once they are enabled in the quick settings', async () => {
    fakeGps.servicesEnabled = false;
    await raise();
    expect(fakeGps.updates).toBeNull();

    fakeGps.servicesEnabled = true;
    await happen(emitWindowFocus);
    expect(fakeGps.updates).toMatchObject({ options: { timeInterval: 5000 } });
  });
});

describe('a test', () => {
  test('dials nobody, and offers to mend a missing permission', async () => {
    fakeGps.background = 'undetermined';
    await startTest();
    expect(fakeAudio.playing).toBe(true);
    await press('Send now');
    expect(heading('TEST not sent yet')).toBeVisible();
    await press(/Call maritime emergency/);
    expect(Linking.openURL).not.toHaveBeenCalled();

    expect(screen.getByText('Allowed only while using the app')).toBeVisible();
    await press('Fix', -1);
    expect(screen.getByText('Allowed')).toBeVisible();
  });

  test('passes this phone only once its own push has arrived', async () => {
    await startTest();
    await press('Send now');
    const pushAbout = (id: string) => ({
      ...{ notice_id: id, user_id: id, kind: 'alert_raised', audience: 'mariner', path: `/alert/${id}` },
      alert: { id, kind: 'test', raised_at: new Date().toISOString(), fix: null, battery_pct: null },
    });
    await happen(() => fakeNotifications.receive(pushAbout(randomUUID())));
    expect(screen.queryByText('Notification received')).toBeNull();
    await happen(() => fakeNotifications.receive(pushAbout(useSosStore.getState().test.id)));
    expect(screen.getByText('Notification received')).toBeVisible();
  });

  test('gives way to a real SOS', async () => {
    await startTest();
    expect(heading('Sending TEST in')).toBeVisible();
    await press('SOS');
    expect(heading('Sending SOS in')).toBeVisible();
    expect(fakeAudio.playing).toBe(true);
    await press('Send now');
    expect(await sos.history()).toMatchObject([{ kind: 'sos' }]);
  });
});

test('a report asks before its note is lost, and is made once at the boat’s position', async () => {
  await launchApp();
  await happen(() => navigator.navigate('ReportDanger'));
  fireEvent.changeText(screen.getByLabelText(/^What you see/), 'Swimmer waving');
  await press('Back');
  expect(heading('Leave without saving?')).toBeVisible();
  await press('Cancel');

  await press('Send report');
  expect(heading('Report not sent yet')).toBeVisible();
  expect(await sos.history()).toMatchObject([
    { report: { targetType: 'person', note: 'Swimmer waving' }, fix: { lat: expect.closeTo(42.1807, 3) } },
  ]);
});

describe('a report while the last fix is 3 hours old', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.now() + 3 * 3600_000);
    await launchApp();
    await happen(() => navigator.navigate('ReportDanger'));
  });

  test('keeps the timestamp and accuracy of that fix by default', async () => {
    await press('Send report');
    expect(await sos.history()).toMatchObject([{ fix: { at: fakeGps.last.timestamp, accuracyM: 6 } }]);
  });

  test('timestamps a typed position with the time of sending', async () => {
    fireEvent.changeText(screen.getByLabelText(/^Where/), '42.3, -9.1');
    await press('Send report');
    const [{ fix, raisedAt }] = await sos.history();
    expect(fix).toMatchObject({ lat: 42.3, at: raisedAt, accuracyM: null });
  });
});
