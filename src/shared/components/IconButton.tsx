import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { floatingShadow, palette, radius, touch } from '@/shared/theme';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** A white disc with a shadow, for use over the chart. */
  floating?: boolean;
  color?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  floating,
  color = palette.navy,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, floating && styles.floating, pressed && styles.pressed]}
    >
      <Icon size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touch.regular,
    height: touch.regular,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: palette.white, ...floatingShadow },
  pressed: { opacity: 0.7 },
});
