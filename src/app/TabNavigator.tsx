import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRescueCentres } from '@/features/centres';
import { DriftsScreen } from '@/features/drift';
import { FamilyScreen } from '@/features/family';
import { LogbookScreen } from '@/features/logbook';
import { MapScreen } from '@/features/map';
import type { TabRoutes } from '@/shared/navigation/routes';

import { screenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  // The operator's corrections must arrive while there is signal, before any emergency.
  useRescueCentres();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={{
          title: t('common.tabs.map'),
          tabBarIcon: ({ color, size }) => <MapIcon color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="Family"
        component={FamilyScreen}
        options={{
          title: t('common.tabs.family'),
          tabBarIcon: ({ color, size }) => <Users color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="Drifts"
        component={DriftsScreen}
        options={{
          title: t('common.tabs.drift'),
          tabBarIcon: ({ color, size }) => <Waves color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="Logbook"
        component={LogbookScreen}
        options={{
          title: t('common.tabs.logbook'),
          tabBarIcon: ({ color, size }) => <BookOpen color={color} size={size} />,
        }}
      />
    </Tabs.Navigator>
  );
}
