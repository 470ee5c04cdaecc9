import '@/shared/i18n';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeDisk } from '../../../dev/device/expo-file-system';
import { fakeMap, getOverlayOrder } from '../../../dev/device/react-native-maps';
import { layOutChart, setMapsKey, tileFile } from '../../../test/jest/chart';
import { Chart } from './Chart';

const VIGO = { lat: 42.2, lon: -8.9 };
const CALLAO = { lat: -12.1, lon: -77.2 };
const PATIENT = { timeout: 30_000 };

function expectCentre({ lat, lon }) {
  const { center = fakeMap.destination } = fakeMap.destination as { center?: object };
  expect(center).toMatchObject({ latitude: expect.closeTo(lat, 1), longitude: expect.closeTo(lon, 1) });
}

beforeEach(() => setMapsKey(true));
afterEach(() => jest.useRealTimers());

test("the coast is drawn into the files that the native map reads, in place of the vendor's map", async () => {
  render(<Chart own={{ ...VIGO, accuracyM: 30 }} />);
  const base = () => screen.getByTestId(/^chart-tiles-base/).props;
  const unread = base().urlTemplate;
  layOutChart();

  await waitFor(() => expect(base().urlTemplate).not.toBe(unread), PATIENT);
  expect(Buffer.from(tileFile('base', VIGO, 10)).toString('latin1', 1, 4)).toBe('PNG');
  expect(base()).toMatchObject({ offlineMode: true, shouldReplaceMapContent: true });
  expect(screen.getByTestId('chart-map').props.mapType).toBe(Platform.OS === 'ios' ? 'standard' : 'none');
  expect(screen.getByTestId('chart-accuracy').props.radius).toBe(30);
  expectCentre(VIGO);
});

test('the first fix centres the chart, and later ones leave it where the user put it', () => {
  render(<Chart own={null} />);
  layOutChart();
  screen.rerender(<Chart own={VIGO} />);
  screen.rerender(<Chart own={CALLAO} />);
  expectCentre(VIGO);
});

test('a tap gives its position, unless it was on a marker', () => {
  const onPress = jest.fn();
  render(<Chart onPress={onPress} />);
  const coordinate = { latitude: VIGO.lat, longitude: VIGO.lon };
  for (const action of ['marker-press', 'press']) {
    fireEvent.press(screen.getByTestId('chart-map'), { nativeEvent: { action, coordinate } });
  }
  expect(onPress.mock.calls).toEqual([[VIGO]]);
});

test('a track across 180° is cut there, and framed the short way round', () => {
  const points = [
    { lat: -44, lon: 179.9 },
    { lat: -44, lon: -179.5 },
  ];
  render(<Chart lines={[{ id: 'track', kind: 'track', points }]} fit={{ key: 1, points }} />);
  layOutChart();
  const pieces = screen.getAllByTestId('chart-line-track');
  expect(pieces.map(({ props }) => props.coordinates.map(({ longitude }) => longitude))).toEqual([
    [179.9, 180],
    [-180, -179.5],
  ]);
  expectCentre({ lat: -44, lon: -179.8 });
});

test('contours and lines stay above a layer that changes to another time', () => {
  const createSource = (id, time) => ({
    id,
    folder: `${id}/${time}`,
    version: time,
    maxZoom: 13,
    tileSize: 512,
  });
  const createChart = (time) => (
    <Chart
      overlays={[createSource('wind', time), createSource('contours', 0)]}
      lines={[{ id: 'track', kind: 'track', points: [VIGO, CALLAO] }]}
    />
  );
  render(createChart(1));
  screen.rerender(createChart(2));
  expect(getOverlayOrder()).toEqual([
    'chart-tiles-base',
    'chart-tiles-wind',
    'chart-tiles-contours',
    'chart-line-track',
  ]);
});

test('with a full disk the chart says that the coast is missing, and draws it once there is room', async () => {
  fakeDisk.full = true;
  render(<Chart own={CALLAO} />);
  layOutChart();
  jest.useFakeTimers({ advanceTimers: true });
  await screen.findByRole('status', {}, PATIENT);
  expect(tileFile('base', CALLAO, 10)).toBeUndefined();

  fakeDisk.full = false;
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await waitFor(() => expect(tileFile('base', CALLAO, 10)).toBeDefined(), PATIENT);
  expect(screen.queryByRole('status')).toBeNull();
});

test('only Android needs a Maps key, and without one it mounts no map view', () => {
  setMapsKey(false);
  render(<Chart own={VIGO} />);
  expect(screen.queryAllByTestId('chart-map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
