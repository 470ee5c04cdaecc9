import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { savedValues } from '@/shared/database';
import { queryClient } from '@/shared/query';

import { useLayerChoice } from './useLayerChoice';

jest.useFakeTimers();

const READ_DELAY_MS = 500;

test('a choice made while the stored one is still being read is kept', async () => {
  jest
    .spyOn(savedValues, 'read')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS, null)));
  const { result } = renderHook(useLayerChoice, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });

  const [, choose] = result.current;
  act(() => choose({ layer: 'wind' }));
  await act(() => jest.advanceTimersByTimeAsync(2 * READ_DELAY_MS));

  const [choice] = result.current;
  expect(choice).toEqual({ layer: 'wind', depth: false });
});
