import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setAppState } from '../../../dev/device/app-state';
import { fakeGps, reading } from '../../../dev/device/expo-location';
import { fakeNotifications } from '../../../dev/device/expo-notifications';
import { button, happen, heading, launchApp, pass, press, signInEarlier } from '../../../test/jest/app';
import { minutesAgo } from '../../../test/jest/inbox';
import { layOutChart, setMapsKey } from '../../../test/jest/chart';

jest.useFakeTimers();
const fetchSpy = jest.spyOn(globalThis, 'fetch');
let accountId: string;

/** `handlers` maps RPC names to their replies. Any other request fails as a network error. */
function mockRpcs(handlers) {
  fetchSpy.mockImplementation(async (url, { body }) => {
    const handler = handlers[String(url).split('/').at(-1)];
    if (!handler) throw new TypeError('Network request failed');
    const reply = handler(JSON.parse(String(body)));
    return reply instanceof Response ? reply : Response.json({ server_time: minutesAgo(0), ...reply });
  });
}

const disconnectNetwork = () => mockRpcs({});

const createMariner = (name: string) => ({
  id: randomUUID(),
  name,
  phone: '+34600000001',
  vessel_name: null,
});

function createVoyage(name: string, { fixAgeMinutes = 0, ...overrides } = {}) {
  const at = minutesAgo(fixAgeMinutes);
  const trip = {
    id: randomUUID(),
    started_at: minutesAgo(90),
    ended_at: null,
    expected_return_at: null,
    interval_s: 60,
    aboard: null,
    battery_pct: 41,
    reported_at: at,
    silent: false,
    overdue: false,
    fix: { lat: 42.3, lon: -9, at, accuracy_m: 6 },
    ...overrides,
  };
  return { mariner: createMariner(name), trip };
}

beforeEach(async () => {
  setAppState('active');
  setMapsKey(true);
  fakeGps.last = reading(42.2, -9);
  fakeNotifications.reset();
  accountId = await signInEarlier();
});

describe('the Family tab', () => {
  async function openFamilyTab(mariners) {
    mockRpcs({ watched_mariners: () => ({ mariners }) });
    await launchApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Family' }));
    await pass();
  }

  test('sorts mariners by urgency', async () => {
    await openFamilyTab([
      { mariner: createMariner('Ashore skipper'), trip: null },
      createVoyage('Active skipper'),
      createVoyage('Overdue skipper', { overdue: true, expected_return_at: minutesAgo(40) }),
    ]);

    const names = screen.getAllByText(/ skipper$/).map(({ children }) => children[0]);
    expect(names).toEqual(['Overdue skipper', 'Active skipper', 'Ashore skipper']);
  });

  test('shows a silence in the list, without repeating it in a banner', async () => {
    await openFamilyTab([createVoyage('Lone fisher', { silent: true, fixAgeMinutes: 11 })]);

    expect(screen.getByText(/^No signal since/)).toBeVisible();
    expect(screen.queryByText('No signal from Lone fisher')).toBeNull();
  });

  test('shows a failed poll as a connection error, not as a silence', async () => {
    await openFamilyTab([createVoyage('Active skipper')]);
    disconnectNetwork();
    jest.setSystemTime(Date.now() + 20 * 60_000);
    await pass(10_000);

    expect(screen.getByText(/^No link to the server/)).toBeVisible();
    expect(button(/Active skipper/)).toHaveTextContent(/At seaPosition 20 min ago · Battery 41%/);
  });
});

test('a silence banner opens the last position and the emergency number, also offline', async () => {
  const voyage = createVoyage('Lone fisher', { silent: true, fixAgeMinutes: 11 });
  mockRpcs({ watched_mariners: () => ({ mariners: [voyage] }) });
  await launchApp();
  disconnectNetwork();
  await press(/No signal from Lone fisher/);

  expect(screen.getByText('42° 18.00′ N 009° 00.00′ W')).toBeVisible();
  expect(screen.getByText(/^Last position · 11 min ago/)).toBeVisible();
  await press(/Call maritime emergency/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:900202202');
});

describe('a track of 20,000 fixes, opened from a push', () => {
  const PAGE_SIZE = 5000;
  const fixes = Array.from({ length: 20_000 }, (_, index) => [index + 1, 42 + index / 1e5, -9]);
  let requestedCursors: number[];

  beforeEach(async () => {
    const voyage = createVoyage('Lone fisher');
    requestedCursors = [];
    mockRpcs({
      watch_trip({ after }) {
        requestedCursors.push(after);
        const page = fixes.slice(after, after + PAGE_SIZE);
        return { ...voyage, fixes: page, cursor: after + page.length, more: page.length === PAGE_SIZE };
      },
    });
    await launchApp();
    await happen(() =>
      fakeNotifications.tap({
        notice_id: randomUUID(),
        kind: 'trip_silent',
        user_id: accountId,
        audience: 'contact',
        path: `/track/${voyage.trip.id}`,
      }),
    );
    layOutChart();
    await pass(1000);
  });

  test('is drawn in full', () => {
    expect(screen.getByTestId('chart-line-track').props.coordinates).toHaveLength(20_000);
  });

  test('is polled from the last cursor', async () => {
    requestedCursors = [];
    await pass(10_000);

    expect(requestedCursors).toEqual([20_000]);
  });

  test('stays hidden after access is revoked, even if later polls fail', async () => {
    mockRpcs({
      watch_trip: () => Response.json({ code: 'PT404', message: 'not_found', details: '' }, { status: 404 }),
    });
    await pass(10_000);
    disconnectNetwork();
    await pass(10_000);

    expect(heading('This trip is not available')).toBeVisible();
    expect(screen.queryByTestId('chart-line-track')).toBeNull();
  });
});
