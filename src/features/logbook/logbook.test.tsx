import { randomUUID } from 'node:crypto';

import { KNOTS_PER_MS } from '@domain/geo';
import { fireEvent, screen } from '@testing-library/react-native';

import { waypointBook } from '@/features/waypoints';
import { database } from '@/shared/database';

import { fakeGps, reading, receive } from '../../../dev/device/expo-location';
import { button, happen, launchApp, pass, press, signInEarlier } from '../../../test/jest/app';
import { layOutChart, setMapsKey } from '../../../test/jest/chart';

jest.useFakeTimers();

const DAY_MS = 86_400_000;
const HERE = { lat: 42.200037, lon: -9.050041 };

async function openSection(name) {
  fireEvent.press(screen.getByRole('tab', { name: 'Logbook' }));
  await pass();
  fireEvent.press(screen.getByRole('radio', { name }));
  await pass(100);
}

async function saveAs(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await press('Save');
  await pass(100);
}

beforeEach(() => {
  setMapsKey(true);
  fakeGps.last = reading(HERE.lat, HERE.lon);
});

test('a waypoint keeps the exact position where it was marked, also when it is renamed', async () => {
  const accountId = await signInEarlier({ plan: 'pro' });
  await launchApp();
  await openSection('Waypoints');
  await press('Add waypoint');
  await press(/^Use my position/);
  await saveAs('x'.repeat(41));
  expect(screen.getByText('Give it a name of up to 40 characters.')).toBeOnTheScreen();
  await saveAs(' Reef ');
  await press('Reef');
  await press('Edit waypoint');
  await saveAs('Wreck');
  expect(await waypointBook.newest(accountId, 5)).toMatchObject([{ name: 'Wreck', ...HERE, moved_at: null }]);
});

test('the search finds a waypoint beyond the first page, ignoring case, accents and word order', async () => {
  const accountId = await signInEarlier({ plan: 'pro_plus' });
  await waypointBook.add(accountId, 'Baixo de Cíes', HERE);
  jest.setSystemTime(Date.now() + 1000);
  for (let index = 0; index < 50; index++) await waypointBook.add(accountId, `Mark ${index}`, HERE);
  await launchApp();
  await openSection('Waypoints');

  fireEvent.changeText(screen.getByLabelText('Search by name'), ' CIES baixo');
  await pass(100);

  expect(button(/Baixo de Cíes/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Mark \d/)).toBeNull();
});

test('a waypoint added during a search shows in the list', async () => {
  const accountId = await signInEarlier({ plan: 'pro' });
  for (let index = 0; index < 10; index++) await waypointBook.add(accountId, `Mark ${index}`, HERE);
  await launchApp();
  await openSection('Waypoints');
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'Mark 3');

  await press('Add waypoint');
  await press(/^Use my position/);
  await saveAs('Reef');

  expect(button(/Reef/)).toBeOnTheScreen();
});

test('Navigate gives bearing and distance, and an ETA only at a speed that is known to be current', async () => {
  const accountId = await signInEarlier({ plan: 'pro' });
  await waypointBook.add(accountId, 'Bank', { lat: HERE.lat - 0.2, lon: HERE.lon });
  await launchApp();
  layOutChart();
  await openSection('Waypoints');
  await press('Bank');
  await press('Navigate');
  await pass(100);
  for (const words of ['180°', '12.0 NM', 'Stopped: no ETA'])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByTestId('chart-line-passage')).toBeOnTheScreen();

  await happen(() => receive(reading(HERE.lat - 0.1, HERE.lon, { speed: 4 / KNOTS_PER_MS })));
  expect(screen.getByText(/^ETA .* · 1 h 30 min at 4.0 kn$/)).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + 120_000);
  await pass(1000);
  expect(screen.getByText('From your position 2 min ago: no ETA')).toBeOnTheScreen();

  await press('Stop navigating');
  expect(screen.queryByTestId('chart-line-passage')).toBeNull();
});

test('when the trial ends with no signal, older trips and the waypoints are hidden and not deleted', async () => {
  const accountId = await signInEarlier({ trial_ends_at: new Date(Date.now() + 30_000).toISOString() });
  await waypointBook.add(accountId, 'Bank', HERE);
  for (const days of [1, 8, 31]) {
    const end = Date.now() - days * DAY_MS;
    await database.run(
      'INSERT INTO trips (id, account_id, started_at, ended_at, interval_s, distance_m) VALUES (?, ?, ?, ?, 60, ?)',
      [randomUUID(), accountId, end - 3_600_000, end, days * 1852],
    );
  }
  const shown = () => screen.getAllByText(/NM · 1 h/).map(({ children }) => children[0]);
  await launchApp();
  await openSection('Trips');
  expect(shown()).toEqual(['1.0 NM · 1 h', '8.0 NM · 1 h']);

  await pass(60_000);
  expect(shown()).toEqual(['1.0 NM · 1 h']);
  await openSection('Waypoints');
  expect(screen.queryByRole('button', { name: /Bank|Add waypoint/ })).toBeNull();
  expect(button('See plans')).toBeOnTheScreen();
  expect(await waypointBook.newest(accountId, 5)).toHaveLength(1);
});
