import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ConsoleScreen, DeskBar, prepareConsole } from '@/features/console';
import { LaunchCover } from '@/shared/components/LaunchCover';
import type { Routes } from '@/shared/navigation/routes';
import { useSessionStore } from '@/store/useSessionStore';

import { authScreens } from './auth-screens';
import { navigationTheme } from './stack';

const Stack = createNativeStackNavigator<Routes & { Console: undefined }>();

prepareConsole();

export function ConsoleNavigator(): ReactElement {
  const { status, account } = useSessionStore();
  if (status === 'restoring') return <LaunchCover />;
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ header: () => <DeskBar /> }}>
        {/* A lapsed sign-in has both, so the desk keeps what it shows and what was typed. */}
        {account && (
          <Stack.Screen
            name="Console"
            navigationKey={account.id}
            component={ConsoleScreen}
            options={{ headerShown: false }}
          />
        )}
        {status !== 'signed_in' && authScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
