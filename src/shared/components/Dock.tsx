import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/shared/theme';

import { DockTab } from './DockTab';

interface Props extends BottomTabBarProps {
  /** The round button that rises from the middle of the bar. */
  centre: ReactNode;
}

/** The tab bar: half of the tabs on each side of the SOS button. */
export function Dock({ state, descriptors, navigation, insets, centre }: Props): ReactElement {
  const tabs = state.routes.map((route, index) => {
    const { title = route.name, tabBarIcon } = descriptors[route.key].options;
    const focused = index === state.index;
    return (
      <DockTab
        key={route.key}
        label={title}
        icon={(color) => tabBarIcon?.({ color, focused, size: 22 })}
        selected={focused}
        onPress={() => navigation.navigate(route.name)}
      />
    );
  });
  const half = Math.ceil(tabs.length / 2);
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.side}>
        {tabs.slice(0, half)}
      </View>
      <View style={styles.centre}>{centre}</View>
      <View role="tablist" style={styles.side}>
        {tabs.slice(half)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
  side: { flex: 1, flexDirection: 'row' },
  centre: { marginTop: -space.xl },
});
