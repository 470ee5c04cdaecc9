import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette, radius, space, touch } from '@/shared/theme';

import { Text } from './Text';

interface Props<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among a few. */
export function Chips<Value extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" color={palette.muted}>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.chip, chosen && styles.chosen, pressed && styles.pressed]}
            >
              <Text variant="strong" color={chosen ? palette.white : palette.navy} style={styles.name}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: touch.regular,
    minWidth: touch.regular,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  name: { fontSize: 14 },
  chosen: { backgroundColor: palette.navy },
  pressed: { opacity: 0.7 },
});
