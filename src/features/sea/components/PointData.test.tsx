import '@/shared/i18n';

import { FORECAST_LAYERS } from '@domain/sea-layers';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { queryClient } from '@/shared/query';
import { server } from '@/shared/supabase/client';

import { PointData } from './PointData';

const PATIENT = { timeout: 30_000 };
const ROW = /^09:00; Wind \(kn · from\) 12 · 000°; Current \(kn · to\) –;.* Tide \(m\) 0\.00;/;

function tap(lat) {
  render(
    <QueryClientProvider client={queryClient}>
      <PointData position={{ lat, lon: -9.2 }}>{null}</PointData>
    </QueryClientProvider>,
  );
}

test('a missing value is a dash, and with no signal a table serves only within 5 NM of its point', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9) });
  const empty = Object.fromEntries([...FORECAST_LAYERS, 'current_to', 'wave_from'].map((key) => [key, null]));
  const row = { ...empty, at: new Date().toISOString(), wind: 12.2, wind_from: 359.8, tide: -0.001 };
  jest.spyOn(server, 'post').mockResolvedValueOnce({ on_land: false, depth: null, rows: [row], sources: [] });
  tap(42);
  await screen.findByLabelText(ROW, {}, PATIENT);

  tap(42.05);
  await screen.findByLabelText(ROW, {}, PATIENT);
  expect(screen.getByText('Saved for a point 3.0 NM from here.')).toBeOnTheScreen();

  tap(42.1);
  await screen.findByText('Try again', {}, PATIENT);
  expect(screen.queryByLabelText(ROW)).toBeNull();
});
