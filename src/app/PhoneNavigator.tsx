import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileSync } from '@/features/account';
import { useDeletionWatch } from '@/features/settings';
import { LaunchCover } from '@/shared/components/LaunchCover';
import { navigator } from '@/shared/navigation/navigator';
import { useSessionStore } from '@/store/useSessionStore';

import { authScreens } from './auth-screens';
import { links } from './links';
import { phoneScreens } from './phone-screens';
import { screenLayout } from './screen-layout';
import { navigationTheme, Stack } from './stack';

const WITHOUT_ACCOUNT = {
  restoring: <Stack.Screen name="Launch" component={LaunchCover} />,
  signed_out: authScreens,
};

export function PhoneNavigator(): ReactElement {
  const session = useSessionStore();
  useProfileSync();
  useDeletionWatch();
  return (
    <NavigationContainer
      ref={navigator}
      linking={links}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
        // A link still opens after the launch or the sign-in that it led to.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {session.account ? phoneScreens : WITHOUT_ACCOUNT[session.status]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
