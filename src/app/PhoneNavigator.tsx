import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileSync } from '@/features/account';
import { useOnboarding, WelcomeScreen } from '@/features/onboarding';
import { LaunchCover } from '@/shared/components/LaunchCover';
import { navigator } from '@/shared/navigation/navigator';
import { useSessionStore } from '@/store/useSessionStore';

import { authScreens } from './auth-screens';
import { links } from './links';
import { phoneScreens } from './phone-screens';
import { screenLayout } from './screen-layout';
import { navigationTheme, Stack } from './stack';

const launch = <Stack.Screen name="Launch" component={LaunchCover} />;

const SCREENS = {
  restoring: launch,
  signed_out: authScreens,
  reading: launch,
  due: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  done: phoneScreens,
};

export function PhoneNavigator(): ReactElement {
  const session = useSessionStore();
  const onboarding = useOnboarding();
  const stage = session.account ? onboarding.status : session.status;
  useProfileSync();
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
        {SCREENS[stage]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
