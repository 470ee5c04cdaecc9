import '@/shared/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Chart } from '@/shared/chart';
import { regionOf } from '@/shared/chart/phone/region';
import { savedValues } from '@/shared/database';
import { queryClient } from '@/shared/query';
import { server, session } from '@/shared/supabase/client';
import { unreachable } from '@/shared/supabase/server-error';
import { ownAlertSchema } from '@/store/own-alert';
import { useSosStore } from '@/store/useSosStore';

import { fakeDisk } from '../../../dev/device/expo-file-system';
import { fakeLink, setLink } from '../../../dev/device/react-native-community__netinfo';
import { layOutChart, setMapsKey, tileFile } from '../../../test/jest/chart';
import { SeaPanel, useSeaLayers } from '.';
import { clearSavedSea, savedSeaBytes } from './service/storage';

// The coast has its own tests, and is slow to draw under Jest.
jest.mock('@/shared/chart/base/source', () => ({
  baseFolder: () => 'coast',
  loadBaseTile: async () => null,
}));

const AT_SEA = { lat: 30, lon: -40 };
const PATIENT = { timeout: 30_000 };
const hour = (hours) => new Date(2027, 0, 7, hours);

let edition;

/** Stands in for the function, whose own tests run on the real stack. Each picture names what it is of. */
async function answer(path, request, schema) {
  if (!fakeLink.carries || !['sea_access', 'sea/tile'].includes(path)) throw unreachable();
  return schema.parse(
    path === 'sea_access'
      ? { from: null, until: null, depth: false, editions: { forecast: edition, seabed: '' } }
      : { png: btoa(`${edition} ${request.at}`), coverage: 'all', demo: false },
  );
}

function SeaMap() {
  const sea = useSeaLayers(true);
  return (
    <>
      <Chart own={AT_SEA} overlays={sea.overlays} onViewChange={sea.onViewChange} />
      <SeaPanel sea={sea} />
    </>
  );
}

function launch() {
  queryClient.clear();
  render(
    <QueryClientProvider client={queryClient}>
      <SeaMap />
    </QueryClientProvider>,
  );
  layOutChart();
}

function expectOnMap(ofEdition, hours) {
  const picture = () => Buffer.from(tileFile('wind', AT_SEA, 10)).toString();
  return waitFor(() => expect(picture()).toBe(`${ofEdition} ${hour(hours).toISOString()}`), PATIENT);
}

const hoursAskedFor = () => [
  ...new Set(jest.mocked(server.post).mock.calls.map(([, { at }]) => new Date(at).getHours())),
];

beforeEach(async () => {
  jest.useFakeTimers({ now: hour(9) });
  jest.spyOn(server, 'rpc').mockImplementation(answer);
  jest.spyOn(server, 'post').mockClear().mockImplementation(answer);
  edition = 'first';
  setMapsKey(true);
  setLink('cellular');
  session.state.setState({ account: { id: 'mariner', email: 'mariner@example.org' } });
  await savedValues.write('mariner', 'sea-layers', { layer: 'wind', depth: false });
  await clearSavedSea();
});
afterEach(() => jest.clearAllTimers());

test('a layer reaches the native map as files, shows with its age after a restart at sea, and is then renewed', async () => {
  launch();
  await expectOnMap('first', 9);
  expect(screen.queryByText(/^Data from/)).toBeNull();
  act(() => setLink('none'));
  await screen.findByText('Data from 09:00', {}, PATIENT);

  screen.unmount();
  jest.setSystemTime(hour(18));
  launch();
  await expectOnMap('first', 9);
  expect(screen.getByText('Today 09:00')).toBeOnTheScreen();
  expect(screen.getByText('Data from 09:00')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Forecast time'), 'valueChange', 3);
  const read = screen.getByTestId('chart-tiles-wind').props.urlTemplate;
  edition = 'second';
  setLink('cellular');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await expectOnMap('second', 9);
  await waitFor(
    () => expect(screen.getByTestId('chart-tiles-wind').props.urlTemplate).not.toBe(read),
    PATIENT,
  );
  expect(screen.queryByText(/^Data from/)).toBeNull();
});

test('playback loads the next time before it shows it, and stops at the end of the day', async () => {
  launch();
  await expectOnMap('first', 9);
  fireEvent.press(screen.getByLabelText('Play the forecast'));
  await waitFor(() => expect(hoursAskedFor()).toEqual([9, 12]));
  expect(screen.getByText('Today 09:00')).toBeOnTheScreen();

  await expectOnMap('first', 21);
  expect(screen.getByLabelText('Play the forecast')).toBeOnTheScreen();
  expect(hoursAskedFor()).toEqual([9, 12, 15, 18, 21]);
});

test('offline, a viewed layer still shows after zooming out', async () => {
  launch();
  await waitFor(() => expect(tileFile('wind', AT_SEA, 6)).toBeDefined(), PATIENT);
  act(() => setLink('none'));

  const region = regionOf({ centre: AT_SEA, zoom: 6 }, { width: 390, height: 700 });
  fireEvent(screen.getByTestId('chart-map'), 'regionChangeComplete', region);
  await screen.findByText('No signal. Only what you viewed before can be shown.', {}, PATIENT);
  expect(tileFile('wind', AT_SEA, 6)).toBeDefined();
  expect(screen.getByText('Data from 09:00')).toBeOnTheScreen();
});

test('the time slider has a native accessibility label and value', async () => {
  launch();
  const slider = await screen.findByLabelText('Forecast time', {}, PATIENT);
  expect(slider.props).toMatchObject({
    accessibilityLabel: 'Forecast time',
    accessibilityValue: { text: 'Today 09:00' },
  });
});

test('nothing is downloaded while an SOS waits to be sent', async () => {
  const sos = ownAlertSchema.parse({ id: 'sos', accountId: 'mariner', kind: 'sos', raisedAt: 0, seq: 1 });
  useSosStore.setState({ emergency: sos });
  launch();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await screen.findByText('Downloads wait until your alert is sent');
  expect(hoursAskedFor()).toEqual([]);

  act(() => useSosStore.setState({ emergency: { ...sos, confirmedSeq: 1 } }));
  await expectOnMap('first', 9);
});

test('a full disk leaves no half-written tile, and the layer comes once there is room', async () => {
  fakeDisk.full = true;
  launch();
  await screen.findByText(/went wrong on this device/, {}, PATIENT);
  expect([...fakeDisk.files.keys()].filter((file) => /\/sea\/.*\d$/.test(file))).toEqual([]);
  expect(await savedSeaBytes()).toBe(0);

  fakeDisk.full = false;
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  await expectOnMap('first', 9);
});
