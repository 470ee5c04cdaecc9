import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type TextProps,
  View,
  type ViewStyle,
} from 'react-native';

import { palette, radius, space, touch } from '@/shared/theme';

import { Text } from './Text';

const LOOKS = {
  primary: { fill: palette.navy, border: palette.navy, ink: palette.white },
  secondary: { fill: palette.card, border: palette.card, ink: palette.navy },
  outline: { fill: palette.white, border: palette.line, ink: palette.navy },
  danger: { fill: palette.red, border: palette.red, ink: palette.white },
  link: { fill: 'transparent', border: 'transparent', ink: palette.blue },
  light: { fill: palette.white, border: palette.white, ink: palette.navy },
  lightOutline: { fill: 'transparent', border: palette.white, ink: palette.white },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `light` and `lightOutline` are for dark or coloured grounds. */
  variant?: keyof typeof LOOKS;
  /** A second, smaller line. */
  detail?: string;
  icon?: LucideIcon;
  color?: string;
  /** The size of a main emergency action. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  lettering?: Pick<TextProps, 'style' | 'maxFontSizeMultiplier'>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  detail,
  icon: Icon,
  color,
  large,
  busy,
  disabled,
  style,
  lettering,
}: Props): ReactElement {
  const look = LOOKS[variant];
  const ink = color ?? look.ink;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: look.fill, borderColor: look.border },
        large && styles.large,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={20} color={ink} style={styles.icon} />
      )}
      <View style={styles.words}>
        <Text variant={large ? 'heading' : 'strong'} color={ink} centred={!detail} {...lettering}>
          {label}
        </Text>
        {detail ? <Text color={ink}>{detail}</Text> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.regular + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 2,
  },
  large: { minHeight: touch.emergency },
  icon: { flexShrink: 0 },
  words: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
