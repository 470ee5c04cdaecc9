import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { palette, touch } from '@/shared/theme';

import { Text } from './Text';

interface Props {
  label: string;
  icon: (color: string) => ReactNode;
  selected: boolean;
  onPress: () => void;
}

export function DockTab({ label, icon, selected, onPress }: Props): ReactElement {
  const scale = useSharedValue(1);
  const squeeze = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = selected ? palette.blue : palette.muted;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.86))}
      onPressOut={() => scale.set(withSpring(1))}
      style={styles.tab}
    >
      <Animated.View style={[styles.content, squeeze]}>
        {icon(color)}
        <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: touch.regular + 8, justifyContent: 'center' },
  content: { alignItems: 'center', gap: 2 },
  label: { fontSize: 12 },
});
