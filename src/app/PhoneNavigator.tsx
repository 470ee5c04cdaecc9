import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { navigator } from '@/shared/navigation/navigator';

import { screenLayout } from './screen-layout';
import { navigationTheme, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function PhoneNavigator(): ReactElement {
  return (
    <NavigationContainer ref={navigator} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
