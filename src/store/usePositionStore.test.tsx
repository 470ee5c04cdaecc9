import { act, renderHook, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../dev/device/app-state';
import { fakeGps, reading, receive } from '../../dev/device/expo-location';
import { useOwnFix, usePositionStore } from './usePositionStore';

test('own position appears once permission is given in the settings, and skips what is no fix', async () => {
  fakeGps.foreground = 'denied';
  fakeGps.last = reading(42.2, -8.9, { at: Date.now() - 5000 });
  const { result } = renderHook(() => useOwnFix());
  await waitFor(() => expect(usePositionStore.getState().access?.level).toBe('denied'));
  expect(result.current).toBeNull();

  fakeGps.foreground = 'granted';
  await act(async () => setAppState('active'));
  await waitFor(() => expect(result.current).toMatchObject({ lat: 42.2, lon: -8.9 }));

  await act(() => receive(reading(42.3, -8.9, { speed: -1 })));
  await act(() => receive(reading(0, 0), reading(42.9, -8.1, { accuracy: 3000 })));
  expect(result.current).toMatchObject({ lat: 42.3, speedMs: null });
});
