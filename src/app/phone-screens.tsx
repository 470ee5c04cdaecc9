import { SignInAgainScreen } from '@/features/auth';
import { ContactsScreen } from '@/features/contacts';
import { OwnDetailsScreen, SettingsScreen } from '@/features/settings';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** Everything that a signed-in user can reach. */
export const phoneScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="OwnDetails" component={OwnDetailsScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
  </>
);
