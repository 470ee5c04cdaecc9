import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { queryClient } from '@/shared/query';
import { useTripStore } from '@/store/useTripStore';

import { emitWindowFocus, setAppState } from '../../../dev/device/app-state';
import { fakeGps, reading, receive } from '../../../dev/device/expo-location';
import { fakeNotifications } from '../../../dev/device/expo-notifications';
import { fakePickerDialogs } from '../../../dev/device/react-native-community__datetimepicker';
import { button, happen, launchApp, pass, press, signInEarlier } from '../../../test/jest/app';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

const HOUR = 3_600_000;
const FULL_LOCATION_ACCESS = { background: 'granted', precise: true, servicesEnabled: true };
const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeVisible();

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(fakeGps, FULL_LOCATION_ACCESS);
  fakeNotifications.reset();
  const accountId = await signInEarlier({ default_interval_s: 300 });
  const contact = {
    link_id: randomUUID(),
    status: 'pending',
    user_id: null,
    email: 'home@example.org',
    name: null,
    created_at: new Date().toISOString(),
    invitation: null,
  };
  await replaceAnswer('contacts', accountId, { contacts: [contact], mariners: [] });
  await launchApp();
  await press('Start trip');
});

/** Assigns `settings` to `fakeDevice` while the app is in the background. */
async function changePhoneSettings(fakeDevice, settings) {
  await happen(() => setAppState('background'));
  Object.assign(fakeDevice, settings);
  await happen(() => setAppState('active'));
}

function updateDefaultInterval(default_interval_s) {
  return happen(() =>
    queryClient.setQueriesData({ queryKey: ['profile'] }, (profile: object) => ({
      ...profile,
      default_interval_s,
    })),
  );
}

async function pickReturnTime(timestamp) {
  await press(/Choose/);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Expected return (optional)'), 'valueChange', {}, new Date(timestamp));
  }
  while (fakePickerDialogs.length > 0) {
    await happen(() => fakePickerDialogs.shift().onValueChange({}, new Date(timestamp)));
  }
}

describe('the form', () => {
  test.each([
    [{ background: 'denied' }, /your track stops when the screen goes off/],
    [{ precise: false }, /Turn on precise location/],
    [{ servicesEnabled: false }, /Location is switched off/],
  ])('is blocked while the location settings are %j', async (settings, expectedMessage) => {
    await changePhoneSettings(fakeGps, settings);
    expectText(expectedMessage);
    expect(button('Start trip')).toBeDisabled();

    await changePhoneSettings(fakeGps, FULL_LOCATION_ACCESS);
    expect(button('Start trip')).toBeEnabled();
  });

  test('links to the phone’s settings when blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await changePhoneSettings(fakeGps, { background: 'denied' });
    await press('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('starts location updates at the profile’s default interval', async () => {
    await press('Start trip');

    expect(fakeGps.updates.options.timeInterval).toBe(300_000);
  });

  test('follows a default interval that is updated while it is open', async () => {
    await updateDefaultInterval(900);
    await press('Start trip');

    expect(useTripStore.getState().trip.intervalS).toBe(900);
  });

  test('keeps a chosen interval when the default is updated', async () => {
    await happen(() => fireEvent.press(screen.getByRole('radio', { name: '15 s' })));
    await updateDefaultInterval(900);
    await press('Start trip');

    expect(useTripStore.getState().trip.intervalS).toBe(15);
  });

  test('promises no reminder when notifications are denied', async () => {
    expectText(/You are reminded then/);
    await changePhoneSettings(fakeNotifications, { status: 'denied' });

    expectText(/only the map reminds you/);
  });

  test('asks before discarding typed input', async () => {
    await happen(() => fireEvent.changeText(screen.getByLabelText('People aboard (optional)'), '3'));
    await press('Back');

    expect(button(/Discard/)).toBeVisible();
  });
});

describe('the banner', () => {
  test('shows an unsent start and the count of queued fixes', async () => {
    await press('Start trip');
    await happen(() => receive(reading(42.2, -9)));
    await pass(4000);

    expectText('Family cannot see this trip yet · 1 waiting');
  });

  test('warns when background location is revoked during the trip', async () => {
    await press('Start trip');
    await changePhoneSettings(fakeGps, { background: 'denied' });

    expectText('Location is restricted');
  });

  test('stops the trip on a hold, and not on a tap', async () => {
    await press('Start trip');
    for (const event of ['pressIn', 'pressOut', 'press']) fireEvent(button('Stop'), event);
    await pass(3000);
    expectText('Hold for 3 s to stop');

    fireEvent(button('Stop'), 'pressIn');
    await pass(3000);
    expectText('Trip ended');
  });

  test('extends a past return time from the current time', async () => {
    await pickReturnTime(Date.now() + HOUR);
    await press('Start trip');
    jest.setSystemTime(Date.now() + 1.25 * HOUR);
    await pass(1000);
    await press(/Due back/);
    await press('+1 h');

    expect(useTripStore.getState().trip.returnAt).toBeCloseTo(Date.now() + HOUR, -3);
    expect(screen.queryByText(/Due back/)).toBeNull();
  });

  test('warns when no fix has arrived for two intervals', async () => {
    await press('Start trip');
    jest.setSystemTime(Date.now() + 600_000);
    await pass(1000);

    expectText('No GPS fix');
  });
});

test('recording resumes when location services are switched back on', async () => {
  await press('Start trip');
  await changePhoneSettings(fakeGps, { servicesEnabled: false });
  if (Platform.OS === 'android') {
    fakeGps.servicesEnabled = true;
    await happen(emitWindowFocus);
  } else {
    await changePhoneSettings(fakeGps, { servicesEnabled: true });
  }
  await happen(() => receive(reading(42.2, -9)));

  expect(useTripStore.getState().trip.lastFix).toMatchObject({ lat: 42.2, lon: -9 });
});
