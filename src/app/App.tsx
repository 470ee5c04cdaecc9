import '@/shared/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchCover } from '@/shared/components/LaunchCover';
import { queryClient } from '@/shared/query';
import { useBundledFonts } from '@/shared/theme/useBundledFonts';

import { Entrance } from './Entrance';
import { keepQueriesFresh } from './keep-queries-fresh';

export function App(): ReactElement {
  const canDraw = useBundledFonts();
  useEffect(() => keepQueriesFresh(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          {canDraw ? <Entrance /> : <LaunchCover />}
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
