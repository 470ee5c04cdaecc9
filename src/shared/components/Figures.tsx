import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme';

import { Text } from './Text';

/** A few readings side by side, large enough for a glance. */
export function Figures({ figures }: { figures: { label: string; value: string }[] }): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Text variant="figure" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  figure: { flexGrow: 1, flexShrink: 1 },
});
