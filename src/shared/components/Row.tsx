import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette, space, touch } from '@/shared/theme';

import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** Shown at the right. A row that can be pressed has a chevron there by default. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  icon: Icon,
  iconColor = palette.navy,
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {Icon && <Icon size={22} color={iconColor} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={palette.muted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touch.regular + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  pressed: { opacity: 0.6 },
});
