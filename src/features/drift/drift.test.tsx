import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { GifReader } from 'omggif';
import { Platform } from 'react-native';

import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { navigator } from '@/shared/navigation/navigator';
import { server } from '@/shared/supabase/client';

import { fakeDisk } from '../../../dev/device/expo-file-system';
import { fakeGps, reading } from '../../../dev/device/expo-location';
import { fakeShareSheet } from '../../../dev/device/expo-sharing';
import { fakePickerDialogs } from '../../../dev/device/react-native-community__datetimepicker';
import { FAKE_CAPTURE } from '../../../dev/device/react-native-view-shot';
import { button, happen, launchApp, pass, press, signInEarlier } from '../../../test/jest/app';
import { readKmz } from '../../../test/support/kmz';
import { sampleDrift } from '../../../test/support/sample-drift';
import { DRIFTS_QUERY } from './hooks/useDriftList';
import { keepDrift } from './service/kept-drifts';

jest.useFakeTimers();
const OFF_SCREEN = { includeHiddenElements: true };

/** Opens, with no signal, a drift that the rescue team's share left on the phone. */
async function openReceived(changes = {}) {
  const accountId = await signInEarlier();
  const shared_at = new Date().toISOString();
  const note = {
    notice_id: randomUUID(),
    message: 'Orange jacket',
    operator_name: null,
    shared_at,
    opened: true,
  };
  const drift = sampleDrift({ hours: 6, source: 'rescue', notes: [note], ...changes });
  await keepDrift(accountId, drift);
  await replaceAnswer(DRIFTS_QUERY, accountId, [{ ...drift, end: drift.path.at(-1), listed_at: shared_at }]);
  await launchApp();
  await happen(() => navigator.navigate('Drift', { id: drift.id }));
  await press('Pause');
}

async function passUntil(done: () => unknown) {
  for (let turn = 0; turn < 100 && !done(); turn++) await pass();
}

async function sharedFile() {
  await passUntil(() => fakeShareSheet.length > 0);
  expect(fakeShareSheet).toHaveLength(1);
  return fakeShareSheet.pop();
}

test('a received drift reaches the share sheet as KMZ, PNG and GIF with no signal', async () => {
  await openReceived();

  await press('KMZ');
  const kmz = await sharedFile();
  expect(kmz).toMatchObject({
    uri: 'file:///cache/shared/drift-20270107T0442Z-3f2a.kmz',
    options: { mimeType: 'application/vnd.google-earth.kmz', UTI: 'com.google.earth.kmz' },
  });
  expect(readKmz(kmz.bytes).lines[0].geometry.coordinates).toHaveLength(7);

  await press('PNG');
  await passUntil(() => screen.queryByTestId('poster-picture', OFF_SCREEN));
  const picture = screen.getByTestId('poster-picture', OFF_SCREEN);
  expect(picture.props.source.uri).toMatch(/^data:image\/png;base64,iVBORw0KGgo/);
  expect(fakeShareSheet).toEqual([]);
  fireEvent(picture, 'load');
  const png = await sharedFile();
  expect(png.options).toMatchObject({ mimeType: 'image/png' });
  expect([...png.bytes]).toEqual([...FAKE_CAPTURE]);

  await press('GIF');
  await passUntil(() => screen.queryByText(/^Making the GIF: [1-9]\d%$/));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  const gif = await sharedFile();
  expect(gif.options).toMatchObject({ mimeType: 'image/gif' });
  expect(new GifReader(gif.bytes).numFrames()).toBe(8);
});

test('a cancelled GIF is not shared, and a full disk is reported and can be tried again', async () => {
  await openReceived();
  await press('GIF');
  await press('Cancel');
  await passUntil(() => !screen.queryByRole('progressbar'));
  expect(button('KMZ')).toBeEnabled();

  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  fakeDisk.full = true;
  await press('KMZ');
  fakeDisk.full = false;
  expect(screen.getByText(/could not be made or shared/)).toBeOnTheScreen();
  expect(fakeShareSheet).toEqual([]);

  await press('KMZ');
  expect((await sharedFile()).uri).toMatch(/\.kmz$/);
  expect(screen.queryByText(/could not be made or shared/)).toBeNull();
});

test('a GIF in progress does not open the share sheet over another screen', async () => {
  await openReceived();
  await press('GIF');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await happen(() => navigator.navigate('Settings'));
  await passUntil(() => !screen.queryByText(/^Making the GIF/, OFF_SCREEN));
  expect(fakeShareSheet).toEqual([]);
});

test('“Now” gives the course from the phone to where the drift is at this moment', async () => {
  const start_at = new Date(Date.now() - 3 * 3_600_000).toISOString();
  const { lat, lon } = sampleDrift().path[3];
  fakeGps.last = reading(lat - 2 / 60, lon);
  await openReceived({ start_at });
  await press('Now');
  expect(screen.getByText(/^2.0 NM from your position .*, bearing 000°$/)).toBeOnTheScreen();
});

test('the form takes its time from the phone’s picker, and a second try is the same request', async () => {
  const post = jest.spyOn(server, 'post');
  await signInEarlier({ plan: 'pro' });
  await launchApp();
  await happen(() => navigator.navigate('NewDrift'));
  fireEvent.changeText(screen.getByLabelText('Start point'), '42 30 N 9 15 O');
  const start = new Date('2027-01-07T04:42:00Z');
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Start time'), 'valueChange', {}, start);
  } else {
    await press(/\d\d:\d\d$/);
    while (fakePickerDialogs.length > 0)
      await happen(() => fakePickerDialogs.shift().onValueChange({}, start));
  }

  await press('Calculate');
  expect(screen.getByText(/^No answer from the server/)).toBeOnTheScreen();
  await press('Calculate');
  const [first, second] = post.mock.calls.filter(([path]) => path === 'drift').map(([, request]) => request);
  expect(first).toMatchObject({
    start_lat: 42.5,
    start_lon: -9.25,
    start_at: start.toISOString(),
    hours: 24,
  });
  expect(second).toEqual(first);
});

test('the error of a failed calculation survives a blur and clears on an edit', async () => {
  await signInEarlier({ plan: 'pro' });
  await launchApp();
  await happen(() => navigator.navigate('NewDrift', { lat: 42.5, lon: -9.25 }));
  await press('Calculate');

  await happen(() => fireEvent(screen.getByLabelText('Start point'), 'blur'));
  expect(screen.getByText(/^No answer from the server/)).toBeOnTheScreen();

  await happen(() => fireEvent.changeText(screen.getByLabelText('Start point'), '42 30 N 9 20 O'));
  expect(screen.queryByText(/^No answer from the server/)).toBeNull();
});
